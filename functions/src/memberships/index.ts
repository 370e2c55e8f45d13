import { membershipSchema } from '@chaikha/domain';

import { defineSessionCallable } from '../core/callable';
import { defineDeleteTrigger } from '../core/trigger';
import { cleanUpMembership, deleteMembership } from './deletion';
import { listHomeMembers } from './home-members';
import { redeemInviteCode } from './invite-codes';

const endedMembershipSchema = membershipSchema.pick({ userId: true, unitId: true, projectId: true });

export function createMembershipFunctions() {
  return {
    redeemInviteCode: defineSessionCallable('redeemInviteCode', redeemInviteCode),
    deleteMembership: defineSessionCallable('deleteMembership', deleteMembership),
    listHomeMembers: defineSessionCallable('listHomeMembers', listHomeMembers),
    onMembershipDeleted: defineDeleteTrigger('memberships/{membershipId}', (membership) =>
      cleanUpMembership(endedMembershipSchema.parse(membership.data()), new Date()),
    ),
  };
}
