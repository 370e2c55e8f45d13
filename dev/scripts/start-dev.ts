import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { LOOPBACK_HOST, type Ports } from '../environment';
import { DEMO_INVITE_CODES, DEMO_RESIDENTS } from '../seed/accounts';
import { warmWebBundle } from './stack/expo';
import { runStack } from './stack/run-stack';
import { readPortOffset, runScript, waitForStop } from './stack/script';

function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) throw new Error('--lan needs a network connection, but this machine has no IPv4 address.');
  return lanInterface.address;
}

function formatSummary(ports: Ports, emulatorLogPath: string, lanAddress: string | undefined): string {
  const { unused, used, expired, unsupported } = DEMO_INVITE_CODES;
  const phoneAddress = lanAddress
    ? `exp://${lanAddress}:${ports.preview} in Expo Go (anyone on this network can reach the emulators)`
    : 'restart with: npm run dev -- --lan';
  return `
Chaikha is running. Ctrl-C stops it and discards its data.

  Browser preview  http://${LOOPBACK_HOST}:${ports.preview}
  Office page      http://${LOOPBACK_HOST}:${ports.office} (sign-in codes arrive in its mail inbox)
  Phone            ${phoneAddress}
  Demo login       ${DEMO_RESIDENTS.map((resident) => resident.email).join(', ')}
  Invite codes     ${unused} (unused), ${used} (used), ${expired} (expired), ${unsupported} (unsupported project)
  Emulator log     ${emulatorLogPath}
`;
}

runScript(async () => {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });
  const lanAddress = values.lan ? getLanAddress() : undefined;

  return runStack(
    { portOffset: readPortOffset(0), shouldWatchFunctions: true, preview: 'terminal', lanAddress },
    async ({ ports, paths, stopSignal }) => {
      console.log('Compiling the browser preview, which takes about a minute the first time...');
      // Metro shows a compile error itself, and serves the bundle once the file is fixed.
      await warmWebBundle(ports.preview).catch(() => undefined);
      stopSignal.throwIfAborted();
      console.log(formatSummary(ports, paths.emulatorLogPath, lanAddress));
      return waitForStop(stopSignal);
    },
  );
});
