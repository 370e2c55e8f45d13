import { getMembershipId, type Membership, membershipSchema } from '@chaikha/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { firestore, parseSnapshot } from './database';
import { createRefusal } from './refusal';

export interface Caller {
  userId: string;
  sessionId: string;
  deviceId: string;
}

interface TokenClaims {
  uid: string;
  sessionId?: unknown;
}

export function getSessionReference(sessionId: string) {
  return firestore.doc(`sessions/${sessionId}`);
}

/** An ID token stays valid for an hour after sign-out, so the session document decides. */
export async function requireSession(transaction: Transaction, claims: TokenClaims | undefined): Promise<Caller> {
  if (typeof claims?.sessionId !== 'string') {
    throw createRefusal('session_ended', 'The request has no sessionId claim.');
  }

  const session = await transaction.get(getSessionReference(claims.sessionId));
  if (session.get('userId') !== claims.uid) throw createRefusal('session_ended', 'The session no longer exists.');
  return { userId: claims.uid, sessionId: session.id, deviceId: session.get('deviceId') };
}

export async function requireMembership(transaction: Transaction, userId: string, unitId: string): Promise<Membership> {
  const snapshot = await transaction.get(firestore.doc(`memberships/${getMembershipId(userId, unitId)}`));
  const membership = parseSnapshot(membershipSchema, snapshot);
  if (membership?.userId !== userId) {
    throw createRefusal('not_a_member', `The caller is not a member of unit ${unitId}.`);
  }
  return membership;
}
