import {
  type CallableInput,
  documentIdSchema,
  getMembershipId,
  getProjectMemberId,
  INVITE_CODE_LENGTH,
  inviteCodeInputSchema,
  MINUTE_MS,
  projectSchema,
  type RefusalReason,
  roleSchema,
  timestampSchema,
  unitSchema,
} from '@chaikha/domain';
import { z } from 'zod';

import type { CallContext } from '../core/callable';
import { getSecondsUntil, readCounter } from '../core/counter';
import { firestore } from '../core/database';
import { parseSnapshotOrSkip } from '../core/malformed-documents';
import { createRefusal } from '../core/refusal';

const MAX_FAILURE_COUNT = 5;
const LOCKOUT_MS = 15 * MINUTE_MS;

const inviteSchema = z.object({
  unitId: documentIdSchema,
  role: roleSchema,
  expiresAt: timestampSchema,
  moveInAt: timestampSchema.nullish(),
  usedBy: z.string().nullish(),
  requestId: z.string().nullish(),
});

const invitedUnitSchema = unitSchema.extend({ projectId: documentIdSchema });
const invitedProjectSchema = projectSchema.pick({ name: true, enabled: true });

export function getInviteFailuresReference(userId: string) {
  return firestore.doc(`inviteFailureCounters/${userId}`);
}

export async function redeemInviteCode(
  { inviteCode, requestId }: CallableInput<'redeemInviteCode'>,
  { transaction, caller: { userId }, currentTime }: CallContext,
) {
  const { data: normalizedCode } = inviteCodeInputSchema.safeParse(inviteCode);
  if (!normalizedCode) {
    throw createRefusal('invite_code_malformed', `inviteCode must be ${INVITE_CODE_LENGTH} letters or digits.`);
  }

  const failuresReference = getInviteFailuresReference(userId);
  const failures = await readCounter(transaction, failuresReference, currentTime, LOCKOUT_MS);
  if (failures.count >= MAX_FAILURE_COUNT) {
    throw createRefusal('invite_attempts_exhausted', `${MAX_FAILURE_COUNT} invite codes failed in a row.`, {
      retryAfterSeconds: getSecondsUntil(failures.expiresAt, currentTime),
    });
  }

  function countFailure(reason: RefusalReason, message: string) {
    const expiresAt = new Date(currentTime.getTime() + LOCKOUT_MS);
    transaction.set(failuresReference, { count: failures.count + 1, expiresAt });
    return createRefusal(reason, message);
  }

  const inviteReference = firestore.doc(`inviteCodes/${normalizedCode}`);
  const invite = parseSnapshotOrSkip(inviteSchema, await transaction.get(inviteReference));
  if (!invite) return countFailure('invite_code_not_found', 'inviteCode does not exist.');

  const membershipId = getMembershipId(userId, invite.unitId);
  const membership = await transaction.get(firestore.doc(`memberships/${membershipId}`));
  if (invite.usedBy === userId && invite.requestId === requestId && membership.exists) return { membershipId };
  if (invite.usedBy) return countFailure('invite_code_used', 'inviteCode was already used.');

  const unit = parseSnapshotOrSkip(invitedUnitSchema, await transaction.get(firestore.doc(`units/${invite.unitId}`)));
  const project =
    unit &&
    parseSnapshotOrSkip(invitedProjectSchema, await transaction.get(firestore.doc(`projects/${unit.projectId}`)));
  if (!unit || !project?.enabled) {
    return countFailure('project_not_supported', 'The unit of inviteCode is not in an enabled project.');
  }
  if (invite.expiresAt < currentTime.getTime()) return countFailure('invite_code_expired', 'inviteCode has expired.');
  if (membership.exists) throw createRefusal('already_a_member', `The caller is already a member of unit ${unit.id}.`);

  const { projectId } = unit;
  transaction.create(membership.ref, {
    userId,
    unitId: unit.id,
    projectId,
    role: invite.role,
    projectName: project.name,
    unitLabel: unit.label,
    joinedAt: currentTime,
    historyStartAt: new Date(Math.min(invite.moveInAt ?? Infinity, currentTime.getTime())),
  });
  transaction.set(firestore.doc(`projectMembers/${getProjectMemberId(userId, projectId)}`), { userId, projectId });
  transaction.update(inviteReference, { usedBy: userId, usedAt: currentTime, requestId });
  transaction.delete(failuresReference);
  return { membershipId };
}
