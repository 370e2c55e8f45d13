import './support/isolated-project';

import { DAY_MS, MINUTE_MS } from '@chaikha/domain';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

import { LOOPBACK_HOST } from '../../dev/environment';
import { getAddressRecords } from '../../functions/src/auth/address-records';
import { requestSignInCode, verifySignInCode } from '../../functions/src/auth/sign-in-codes';
import type { Mailer } from '../../functions/src/core/services';
import { createSmtpMailer } from '../../functions/src/mail/smtp-mailer';
import { createEmail, createId } from '../support';
import { allowConsoleMessage } from '../support/console-guard';
import { readDocument } from './support/documents';
import { services, SIGN_IN_LIMITS } from './support/handlers';
import { expectRaceOutcome, expectRefusal } from './support/refusals';
import { buildDevice } from './support/requests';

const START_TIME = Date.parse('2027-01-10T03:00:00Z');
const FAILING_MAILER: Mailer = { send: () => Promise.reject(new Error('SMTP is unavailable.')) };

/** Returns the two handlers for a new address and network, with times as offsets from START_TIME. */
function bindSignInHandlers() {
  const defaults = { email: createEmail(), clientNetwork: createId() };
  const sentCodes: string[] = [];
  const recordingMailer: Mailer = { send: async ({ subject }) => void sentCodes.push(subject.slice(0, 6)) };

  return {
    email: defaults.email,
    sentCodes,
    requestCodeAt: (offsetMs: number, { mailer = recordingMailer, ...overrides } = {}) =>
      requestSignInCode(
        { ...services, mailer },
        { ...defaults, locale: 'en', ...overrides },
        new Date(START_TIME + offsetMs),
      ),
    verifyCodeAt: (offsetMs: number, signInCode = sentCodes.at(-1)!) =>
      verifySignInCode(
        services,
        { email: defaults.email, signInCode, device: buildDevice() },
        new Date(START_TIME + offsetMs),
      ),
  };
}

async function startUnresponsiveServer() {
  const server = createServer();
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  const url = `smtp://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
  return { server, mailer: createSmtpMailer(() => ({ url, senderAddress: 'chaikha@example.com' })) };
}

describe('rate limits', () => {
  test('refuses a resend within 30 seconds, with the remaining wait', async () => {
    const { requestCodeAt } = bindSignInHandlers();
    await requestCodeAt(0);

    await expectRefusal(requestCodeAt(10_000), 'sign_in_rate_limited', { retryAfterSeconds: 20 });
  });

  test('sends again after 30 seconds', async () => {
    const { requestCodeAt, sentCodes } = bindSignInHandlers();
    await requestCodeAt(0);

    await requestCodeAt(30_000);

    expect(sentCodes).toHaveLength(2);
  });

  test('sends one mail for two simultaneous requests', async () => {
    const { requestCodeAt, sentCodes } = bindSignInHandlers();

    await expectRaceOutcome([requestCodeAt(0), requestCodeAt(0)], 1, 'sign_in_rate_limited');

    expect(sentCodes).toHaveLength(1);
  });

  test('limits one address on one network until its oldest request is a day old', async () => {
    const { requestCodeAt } = bindSignInHandlers();
    await requestCodeAt(0);
    await requestCodeAt(MINUTE_MS);

    await expectRefusal(requestCodeAt(DAY_MS - 5000), 'sign_in_rate_limited', { retryAfterSeconds: 5 });
    await expect(requestCodeAt(DAY_MS)).resolves.toBeUndefined();
  });

  test('limits one address across networks', async () => {
    const { requestCodeAt } = bindSignInHandlers();
    for (let index = 0; index < SIGN_IN_LIMITS.dailyRequestsPerAddress; index++) {
      await requestCodeAt(index, { clientNetwork: createId() });
    }

    await expectRefusal(requestCodeAt(MINUTE_MS), 'sign_in_rate_limited');
  });

  test('limits one network across addresses for a day', async () => {
    const { requestCodeAt } = bindSignInHandlers();
    for (let index = 0; index < SIGN_IN_LIMITS.dailyRequestsPerIp; index++)
      await requestCodeAt(0, { email: createEmail() });

    await expectRefusal(requestCodeAt(MINUTE_MS), 'sign_in_rate_limited');
    await expect(requestCodeAt(DAY_MS)).resolves.toBeUndefined();
  });
});

describe('codes', () => {
  test('accepts a code until it is 10 minutes old', async () => {
    const { requestCodeAt, verifyCodeAt } = bindSignInHandlers();
    await requestCodeAt(0);

    await expect(verifyCodeAt(10 * MINUTE_MS - 1)).resolves.toHaveProperty('customToken');
  });

  test('refuses a code that is 10 minutes old', async () => {
    const { requestCodeAt, verifyCodeAt } = bindSignInHandlers();
    await requestCodeAt(0);

    await expectRefusal(verifyCodeAt(10 * MINUTE_MS), 'sign_in_code_expired');
  });

  test('gives a resent code five new attempts', async () => {
    const { requestCodeAt, verifyCodeAt } = bindSignInHandlers();
    await requestCodeAt(0);
    for (let index = 0; index < 5; index++) await verifyCodeAt(0, 'wrong').catch(() => null);

    await requestCodeAt(MINUTE_MS);

    await expect(verifyCodeAt(MINUTE_MS)).resolves.toHaveProperty('customToken');
  });

  test('stores neither the code nor the address', async () => {
    const { requestCodeAt, sentCodes, email } = bindSignInHandlers();

    await requestCodeAt(0);

    const storedValues = Object.values((await readDocument(getAddressRecords(email).code.path))!);
    expect(storedValues).not.toContain(sentCodes[0]);
    expect(storedValues).not.toContain(email);
  });
});

describe('mail failures', () => {
  beforeEach(() => allowConsoleMessage(/Sending a sign-in code failed/));

  test('reports a stopped SMTP server', async () => {
    const { server, mailer } = await startUnresponsiveServer();
    await once(server.close(), 'close');

    await expectRefusal(bindSignInHandlers().requestCodeAt(0, { mailer }), 'mail_unavailable');
  });

  test('reports an SMTP server that never responds', async () => {
    const { server, mailer } = await startUnresponsiveServer();

    await expectRefusal(bindSignInHandlers().requestCodeAt(0, { mailer }), 'mail_unavailable').finally(() =>
      server.close(),
    );
  });

  test('allows an immediate retry', async () => {
    const { requestCodeAt, sentCodes } = bindSignInHandlers();
    await expectRefusal(requestCodeAt(0, { mailer: FAILING_MAILER }), 'mail_unavailable');

    await requestCodeAt(1000);

    expect(sentCodes).toHaveLength(1);
  });

  test('keeps the previous code valid', async () => {
    const { requestCodeAt, verifyCodeAt } = bindSignInHandlers();
    await requestCodeAt(0);

    await expectRefusal(requestCodeAt(MINUTE_MS, { mailer: FAILING_MAILER }), 'mail_unavailable');

    await expect(verifyCodeAt(2 * MINUTE_MS)).resolves.toHaveProperty('customToken');
  });
});
