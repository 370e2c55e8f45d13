import { type DecodedIdToken, getAuth } from 'firebase-admin/auth';
import type { Transaction } from 'firebase-admin/firestore';

import { requireSession } from '../core/access';
import { createRefusal } from '../core/refusal';
import { OFFICE_OWNER_ID } from './media-record';

export function verifyBearerToken(authorization = ''): Promise<DecodedIdToken> {
  return getAuth()
    .verifyIdToken(authorization.replace(/^Bearer /i, ''))
    .catch(() => {
      throw createRefusal('session_ended', 'The Authorization header has no valid ID token.');
    });
}

/** Returns OFFICE_OWNER_ID for the office's token, and the uid for a resident's with a live session. */
export async function requireRequesterId(transaction: Transaction, token: DecodedIdToken): Promise<string> {
  return token.isOffice === true ? OFFICE_OWNER_ID : (await requireSession(transaction, token)).userId;
}
