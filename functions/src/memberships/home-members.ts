import { type CallableInput, type CallableOutput, membershipSchema } from '@chaikha/domain';

import { requireMembership } from '../core/access';
import type { CallContext } from '../core/callable';
import { firestore, parseSnapshot } from '../core/database';

/** Returns names and roles only, in order of joining: housemates learn neither uids nor addresses. */
export async function listHomeMembers(
  { unitId }: CallableInput<'listHomeMembers'>,
  { transaction, caller }: CallContext,
): Promise<CallableOutput<'listHomeMembers'>> {
  await requireMembership(transaction, caller.userId, unitId);
  const { docs } = await transaction.get(firestore.collection('memberships').where('unitId', '==', unitId));
  const memberships = docs.flatMap((snapshot) => parseSnapshot(membershipSchema, snapshot) ?? []);

  const members = await Promise.all(
    memberships.map(async ({ userId, role, joinedAt }) => {
      const user = await transaction.get(firestore.doc(`users/${userId}`));
      return { displayName: user.get('displayName') ?? '', role, joinedAt, isCurrentUser: userId === caller.userId };
    }),
  );
  return { members: members.sort((first, second) => first.joinedAt - second.joinedAt) };
}
