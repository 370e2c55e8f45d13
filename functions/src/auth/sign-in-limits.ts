import { DAY_MS, SIGN_IN_RESEND_SECONDS } from '@chaikha/domain';
import { FieldValue } from 'firebase-admin/firestore';

import { runRequestTransaction } from '../core/callable';
import { getSecondsUntil, readCounter } from '../core/counter';
import { firestore } from '../core/database';
import { createRefusal } from '../core/refusal';
import type { SignInLimits } from '../core/services';
import { getAddressRecords } from './address-records';

interface CodeRequest {
  networkHash: string;
  /** Epoch milliseconds. */
  requestedAt: number;
}

/** Returns the time from which fewer than `limit` of `requests` (oldest first) lie within the last `windowMs`. */
function getNextAllowedTime(requests: CodeRequest[], limit: number, windowMs: number): number {
  const limitingRequest = requests.at(-limit);
  return limitingRequest ? limitingRequest.requestedAt + windowMs : 0;
}

/** Counts `request` against every limit, or refuses it with the time to wait. */
export function reserveCodeRequest(limits: SignInLimits, email: string, request: CodeRequest): Promise<void> {
  const currentTime = new Date(request.requestedAt);
  const { requestLog } = getAddressRecords(email);
  const networkCounterReference = firestore.doc(`signInNetworkCounters/${request.networkHash}`);

  return runRequestTransaction(async (transaction) => {
    const loggedRequests: CodeRequest[] = (await transaction.get(requestLog)).get('requests') ?? [];
    const networkCounter = await readCounter(transaction, networkCounterReference, currentTime, DAY_MS);
    const addressRequests = loggedRequests.filter(({ requestedAt }) => requestedAt > request.requestedAt - DAY_MS);
    const sameNetworkRequests = addressRequests.filter(({ networkHash }) => networkHash === request.networkHash);

    const nextAllowedTime = Math.max(
      getNextAllowedTime(sameNetworkRequests, 1, SIGN_IN_RESEND_SECONDS * 1000),
      getNextAllowedTime(sameNetworkRequests, limits.dailyRequestsPerAddressAndIp, DAY_MS),
      getNextAllowedTime(addressRequests, limits.dailyRequestsPerAddress, DAY_MS),
      networkCounter.count >= limits.dailyRequestsPerIp ? networkCounter.expiresAt.getTime() : 0,
    );
    if (nextAllowedTime > request.requestedAt) {
      throw createRefusal('sign_in_rate_limited', 'Too many sign-in codes were requested.', {
        retryAfterSeconds: getSecondsUntil(nextAllowedTime, currentTime),
      });
    }

    transaction.set(requestLog, {
      requests: [...addressRequests, request],
      expiresAt: new Date(request.requestedAt + DAY_MS),
    });
    transaction.set(networkCounterReference, { ...networkCounter, count: networkCounter.count + 1 });
  });
}

/** Removes `request` from the address's log. The network's count stays, which bounds the failed deliveries. */
export async function releaseCodeRequest(email: string, request: CodeRequest): Promise<void> {
  await getAddressRecords(email).requestLog.update({ requests: FieldValue.arrayRemove(request) });
}
