import { type CallableInput, type CallableOutput, MINUTE_MS, SIGN_IN_CODE_LENGTH } from '@chaikha/domain';
import * as logger from 'firebase-functions/logger';
import { randomInt } from 'node:crypto';

import { type Caller, getSessionReference } from '../core/access';
import { runRequestTransaction } from '../core/callable';
import { computeKeyedHash } from '../core/hash';
import { createRefusal } from '../core/refusal';
import type { ServerServices } from '../core/services';
import { getAddressRecords } from './address-records';
import { createSession, createSessionToken, getDeviceId } from './sessions';
import { releaseCodeRequest, reserveCodeRequest } from './sign-in-limits';
import { composeSignInMail } from './sign-in-mail';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

function computeCodeHash(services: ServerServices, email: string, signInCode: string): string {
  return computeKeyedHash(services.getHashKey(), `${email} ${signInCode}`);
}

/** Never reads the account, so neither the response nor its timing reveals whether one exists. */
export async function requestSignInCode(
  services: ServerServices,
  { email, locale, clientNetwork }: CallableInput<'requestSignInCode'> & { clientNetwork: string },
  currentTime: Date,
): Promise<void> {
  const request = {
    networkHash: computeKeyedHash(services.getHashKey(), clientNetwork),
    requestedAt: currentTime.getTime(),
  };
  await reserveCodeRequest(services.getSignInLimits(), email, request);

  const signInCode = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  try {
    await services.mailer.send({ to: email, ...composeSignInMail(locale, signInCode, CODE_LIFETIME_MINUTES) });
  } catch (error) {
    logger.error('Sending a sign-in code failed.', error);
    await releaseCodeRequest(email, request);
    throw createRefusal('mail_unavailable', 'The SMTP server did not accept the message.');
  }

  // Stored after the mail is accepted, so that a failed resend leaves the previous code valid.
  await getAddressRecords(email).code.set({
    codeHash: computeCodeHash(services, email, signInCode),
    locale,
    failureCount: 0,
    expiresAt: new Date(currentTime.getTime() + CODE_LIFETIME_MINUTES * MINUTE_MS),
  });
}

export async function verifySignInCode(
  services: ServerServices,
  { email, signInCode, device }: CallableInput<'verifySignInCode'>,
  currentTime: Date,
): Promise<CallableOutput<'verifySignInCode'>> {
  const caller = await runRequestTransaction<Caller>(async (transaction) => {
    const code = await transaction.get(getAddressRecords(email).code);
    if (!code.exists || code.get('expiresAt').toDate() <= currentTime) {
      throw createRefusal('sign_in_code_expired', 'The address has no current sign-in code.');
    }
    if (code.get('failureCount') >= MAX_ATTEMPT_COUNT) {
      throw createRefusal('sign_in_attempts_exhausted', `The code has had ${MAX_ATTEMPT_COUNT} failed attempts.`);
    }

    if (code.get('codeHash') !== computeCodeHash(services, email, signInCode)) {
      const failureCount = code.get('failureCount') + 1;
      transaction.update(code.ref, { failureCount });
      const reason = failureCount < MAX_ATTEMPT_COUNT ? 'sign_in_code_invalid' : 'sign_in_attempts_exhausted';
      return createRefusal(reason, 'signInCode does not match.');
    }

    const usedBy: Caller | undefined = code.get('usedBy');
    if (!usedBy) {
      const newCaller = await createSession(transaction, { email, locale: code.get('locale'), device });
      transaction.update(code.ref, { usedBy: newCaller });
      return newCaller;
    }

    // The first response may have been lost, so the same installation gets the same session again while it is live.
    const isRetry =
      usedBy.deviceId === getDeviceId(device) && (await transaction.get(getSessionReference(usedBy.sessionId))).exists;
    if (!isRetry) throw createRefusal('sign_in_code_expired', 'signInCode was already used.');
    return usedBy;
  });

  return { customToken: await createSessionToken(caller) };
}
