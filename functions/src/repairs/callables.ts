import { type CallableInput, REPAIR_STATUS_TRANSITIONS, repairRequestSchema } from '@chaikha/domain';
import { FieldValue } from 'firebase-admin/firestore';

import { requireMembership } from '../core/access';
import type { CallContext } from '../core/callable';
import { consumeDailyQuota } from '../core/counter';
import { firestore } from '../core/database';
import { parseSnapshotOrSkip } from '../core/malformed-documents';
import { createRefusal } from '../core/refusal';
import { hasMatchingMedia } from '../media/media-record';

const MAX_DAILY_REQUEST_COUNT = 20;

export function getRepairCounterReference(userId: string) {
  return firestore.doc(`repairCounters/${userId}`);
}

async function countRequest({ transaction, caller, currentTime }: CallContext): Promise<void> {
  const reference = getRepairCounterReference(caller.userId);
  if (!(await consumeDailyQuota(transaction, reference, MAX_DAILY_REQUEST_COUNT, currentTime))) {
    throw createRefusal('repair_quota_exceeded', `The limit is ${MAX_DAILY_REQUEST_COUNT} repair requests a day.`);
  }
}

async function requireOwnPhoto(photoKey: string, unitId: string, { transaction, caller }: CallContext): Promise<void> {
  if (!(await hasMatchingMedia(transaction, photoKey, { ownerId: caller.userId, kind: 'repair', unitId }))) {
    throw createRefusal('not_owner', `${photoKey} is not a repair photo that the caller uploaded for ${unitId}.`);
  }
}

async function requireOwnRepairRequest(repairId: string, { transaction, caller }: CallContext) {
  const snapshot = await transaction.get(firestore.doc(`repairRequests/${repairId}`));
  const repair = parseSnapshotOrSkip(repairRequestSchema, snapshot);
  if (!repair) throw createRefusal('not_found', `Repair request ${repairId} does not exist.`);
  if (repair.userId !== caller.userId) throw createRefusal('not_owner', `The caller did not request ${repairId}.`);
  await requireMembership(transaction, caller.userId, repair.unitId);
  return { repair, reference: snapshot.ref };
}

export async function createRepairRequest(input: CallableInput<'createRepairRequest'>, context: CallContext) {
  const { repairId, unitId, category, location, description } = input;
  const { transaction, caller, currentTime } = context;
  const { projectId } = await requireMembership(transaction, caller.userId, unitId);

  const reference = firestore.doc(`repairRequests/${repairId}`);
  const existingRequest = await transaction.get(reference);
  if (existingRequest.exists) {
    if (existingRequest.get('userId') === caller.userId && existingRequest.get('unitId') === unitId) {
      return { repairId };
    }
    throw createRefusal('id_conflict', `repairId ${repairId} belongs to a different request.`);
  }

  const project = await transaction.get(firestore.doc(`projects/${projectId}`));
  if (project.get('isRepairEnabled') !== true) {
    throw createRefusal('repairs_not_enabled', `Project ${projectId} does not have isRepairEnabled set.`);
  }

  const photoKeys = [...new Set(input.photoKeys)];
  for (const photoKey of photoKeys) await requireOwnPhoto(photoKey, unitId, context);
  await countRequest(context);

  transaction.create(reference, {
    projectId,
    unitId,
    userId: caller.userId,
    category,
    location,
    description,
    photoKeys,
    status: 'submitted',
    timeline: [{ status: 'submitted', changedAt: currentTime }],
    createdAt: currentTime,
  });
  return { repairId };
}

export async function cancelRepairRequest({ repairId }: CallableInput<'cancelRepairRequest'>, context: CallContext) {
  const { repair, reference } = await requireOwnRepairRequest(repairId, context);
  if (repair.status === 'cancelled') return;
  if (!REPAIR_STATUS_TRANSITIONS[repair.status].includes('cancelled')) {
    throw createRefusal('repair_not_cancellable', `Repair request ${repairId} has status ${repair.status}.`);
  }

  context.transaction.update(reference, {
    status: 'cancelled',
    timeline: FieldValue.arrayUnion({ status: 'cancelled', changedAt: context.currentTime }),
  });
}

/** A later rating replaces an earlier one, so that a mistaken tap can be corrected. */
export async function rateRepairRequest(
  { repairId, rating }: CallableInput<'rateRepairRequest'>,
  context: CallContext,
) {
  const { repair, reference } = await requireOwnRepairRequest(repairId, context);
  if (repair.status !== 'done') {
    throw createRefusal('repair_not_rateable', `Repair request ${repairId} has status ${repair.status}.`);
  }

  context.transaction.update(reference, { rating });
}
