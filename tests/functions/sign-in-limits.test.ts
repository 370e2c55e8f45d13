import './accounts-support/isolated-project';

import { DAY_MS, MINUTE_MS } from '@chaikha/domain';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

import { getAddressRecords } from '../../functions/src/auth/address-records';
import { requestSignInCode, verifySignInCode } from '../../functions/src/auth/sign-in-codes';
import { firestore } from '../../functions/src/core/database';
import type { Mailer, ServerServices } from '../../functions/src/core/services';
import { createSmtpMailer } from '../../functions/src/mail/smtp-mailer';
import { createEmail, createId } from '../support';
import { createDevice, expectRefusal } from './accounts-support/requests';

const START_TIME = Date.parse('2027-01-10T03:00:00Z');
const LIMITS = { dailyRequestsPerAddressAndIp: 2, dailyRequestsPerAddress: 3, dailyRequestsPerIp: 4 };
const FAILING_MAILER: Mailer = { send: () => Promise.reject(new Error('SMTP is unavailable.')) };

afterAll(() => firestore.terminate());

/** Returns the two handlers for a new address and network, with times as offsets from START_TIME. */
function createSignIn() {
  const defaults = { email: createEmail(), clientNetwork: createId() };
  const sentCodes: string[] = [];
  const services = {
    mailer: { send: async ({ subject }) => void sentCodes.push(subject.slice(0, 6)) },
    getSignInLimits: () => LIMITS,
    getHashKey: () => 'test-hash-key',
  } as ServerServices;

  return {
    email: defaults.email,
    sentCodes,
    requestAt: (offsetMs: number, { mailer = services.mailer, ...overrides } = {}) =>
      requestSignInCode(
        { ...services, mailer },
        { ...defaults, locale: 'en', ...overrides },
        new Date(START_TIME + offsetMs),
      ),
    verifyAt: (offsetMs: number, signInCode = sentCodes.at(-1)!) =>
      verifySignInCode(
        services,
        { email: defaults.email, signInCode, device: createDevice() },
        new Date(START_TIME + offsetMs),
      ),
  };
}

async function startSilentServer() {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { server, mailer: createSmtpMailer(() => ({ url, senderAddress: 'chaikha@example.com' })) };
}

describe('rate limits', () => {
  test('refuses a resend within 30 seconds, with the remaining wait', async () => {
    const { requestAt } = createSignIn();
    await requestAt(0);

    await expectRefusal(requestAt(10_000), 'sign_in_rate_limited', { retryAfterSeconds: 20 });
  });

  test('sends again after 30 seconds', async () => {
    const { requestAt, sentCodes } = createSignIn();
    await requestAt(0);

    await requestAt(30_000);

    expect(sentCodes).toHaveLength(2);
  });

  test('sends one mail for two simultaneous requests', async () => {
    const { requestAt, sentCodes } = createSignIn();

    await Promise.allSettled([requestAt(0), requestAt(0)]);

    expect(sentCodes).toHaveLength(1);
  });

  test('limits one address on one network until its oldest request is a day old', async () => {
    const { requestAt } = createSignIn();
    await requestAt(0);
    await requestAt(MINUTE_MS);

    await expectRefusal(requestAt(DAY_MS - 5000), 'sign_in_rate_limited', { retryAfterSeconds: 5 });
    await expect(requestAt(DAY_MS)).resolves.toBeUndefined();
  });

  test('limits one address across networks', async () => {
    const { requestAt } = createSignIn();
    for (let index = 0; index < LIMITS.dailyRequestsPerAddress; index++)
      await requestAt(index, { clientNetwork: createId() });

    await expectRefusal(requestAt(MINUTE_MS), 'sign_in_rate_limited');
  });

  test('limits one network across addresses for a day', async () => {
    const { requestAt } = createSignIn();
    for (let index = 0; index < LIMITS.dailyRequestsPerIp; index++) await requestAt(0, { email: createEmail() });

    await expectRefusal(requestAt(MINUTE_MS), 'sign_in_rate_limited');
    await expect(requestAt(DAY_MS)).resolves.toBeUndefined();
  });
});

describe('codes', () => {
  test('accepts a code until it is 10 minutes old', async () => {
    const { requestAt, verifyAt } = createSignIn();
    await requestAt(0);

    await expect(verifyAt(10 * MINUTE_MS - 1)).resolves.toHaveProperty('customToken');
  });

  test('refuses a code that is 10 minutes old', async () => {
    const { requestAt, verifyAt } = createSignIn();
    await requestAt(0);

    await expectRefusal(verifyAt(10 * MINUTE_MS), 'sign_in_code_expired');
  });

  test('gives a resent code five new attempts', async () => {
    const { requestAt, verifyAt } = createSignIn();
    await requestAt(0);
    for (let index = 0; index < 5; index++) await verifyAt(0, 'wrong').catch(() => null);

    await requestAt(MINUTE_MS);

    await expect(verifyAt(MINUTE_MS)).resolves.toHaveProperty('customToken');
  });

  test('stores neither the code nor the address', async () => {
    const { requestAt, sentCodes, email } = createSignIn();

    await requestAt(0);

    const storedValues = Object.values((await getAddressRecords(email).code.get()).data()!);
    expect(storedValues).not.toContain(sentCodes[0]);
    expect(storedValues).not.toContain(email);
  });
});

describe('mail failures', () => {
  beforeAll(() => {
    const loggerPath = require.resolve('firebase-functions/logger', { paths: [`${__dirname}/../../functions`] });
    jest.spyOn(jest.requireActual(loggerPath), 'error').mockImplementation();
  });

  test('reports a stopped SMTP server', async () => {
    const { server, mailer } = await startSilentServer();
    await once(server.close(), 'close');

    await expectRefusal(createSignIn().requestAt(0, { mailer }), 'mail_unavailable');
  });

  test('reports an SMTP server that never answers', async () => {
    const { server, mailer } = await startSilentServer();

    await expectRefusal(createSignIn().requestAt(0, { mailer }), 'mail_unavailable').finally(() => server.close());
  });

  test('allows an immediate retry', async () => {
    const { requestAt, sentCodes } = createSignIn();
    await expectRefusal(requestAt(0, { mailer: FAILING_MAILER }), 'mail_unavailable');

    await requestAt(1000);

    expect(sentCodes).toHaveLength(1);
  });

  test('keeps the previous code valid', async () => {
    const { requestAt, verifyAt } = createSignIn();
    await requestAt(0);

    await expectRefusal(requestAt(MINUTE_MS, { mailer: FAILING_MAILER }), 'mail_unavailable');

    await expect(verifyAt(2 * MINUTE_MS)).resolves.toHaveProperty('customToken');
  });
});
