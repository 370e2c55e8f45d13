import { membershipSchema } from '@chaikha/domain';
import { onDocumentDeleted } from 'firebase-functions/firestore';

import { defineSessionCallable } from '../core/callable';
import { listHomeMembers } from './home-members';
import { redeemInviteCode } from './invite-codes';
import { cleanUpMembership, deleteMembership } from './leaving';

const endedMembershipSchema = membershipSchema.pick({ userId: true, unitId: true, projectId: true });

export function createMembershipFunctions() {
  return {
    redeemInviteCode: defineSessionCallable('redeemInviteCode', redeemInviteCode),
    deleteMembership: defineSessionCallable('deleteMembership', deleteMembership),
    listHomeMembers: defineSessionCallable('listHomeMembers', listHomeMembers),
    onMembershipDeleted: onDocumentDeleted({ document: 'memberships/{membershipId}', retry: true }, (event) =>
      cleanUpMembership(endedMembershipSchema.parse(event.data?.data()), new Date()),
    ),
  };
}
