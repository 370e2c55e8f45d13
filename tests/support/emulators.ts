import { getPorts, LOOPBACK_HOST, TEST_PORT_OFFSET } from '../../dev/environment';
import { createEmulatorClient } from '../../dev/office/emulator-client';

export { postJson, readJson } from '../../dev/office/emulator-client';

export const ports = getPorts(Number(process.env.CHAIKHA_PORT_OFFSET ?? TEST_PORT_OFFSET));

export const OFFICE_URL = `http://${LOOPBACK_HOST}:${ports.office}`;

export const {
  functionsUrl: FUNCTIONS_URL,
  callFunction,
  exchangeCustomToken,
} = createEmulatorClient({ host: LOOPBACK_HOST, ports });
