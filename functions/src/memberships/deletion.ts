import { ACTIVE_BOOKING_STATUSES, type CallableInput, getProjectMemberId, type Membership } from '@chaikha/domain';
import type { Transaction } from 'firebase-admin/firestore';

import type { CallContext } from '../core/callable';
import { firestore } from '../core/database';
import { deleteEachDocument, writeEachDocument } from '../core/pages';
import { createRefusal } from '../core/refusal';

type EndedMembership = Pick<Membership, 'userId' | 'unitId' | 'projectId'>;

async function listUnitIds(transaction: Transaction, userId: string, projectId: string): Promise<string[]> {
  const memberships = await transaction.get(
    firestore.collection('memberships').where('userId', '==', userId).where('projectId', '==', projectId),
  );
  return memberships.docs.map((membership) => membership.get('unitId'));
}

function deleteProjectMember(transaction: Transaction, userId: string, projectId: string): void {
  transaction.delete(firestore.doc(`projectMembers/${getProjectMemberId(userId, projectId)}`));
}

/** Succeeds for a membership that is already gone, so that a retry is safe. */
export async function deleteMembership(
  { membershipId }: CallableInput<'deleteMembership'>,
  { transaction, caller: { userId } }: CallContext,
): Promise<void> {
  const membership = await transaction.get(firestore.doc(`memberships/${membershipId}`));
  if (!membership.exists) return;
  if (membership.get('userId') !== userId) {
    throw createRefusal('not_owner', `Membership ${membershipId} belongs to another user.`);
  }

  const projectId: string = membership.get('projectId');
  const unitIds = await listUnitIds(transaction, userId, projectId);
  if (unitIds.length === 1) deleteProjectMember(transaction, userId, projectId);
  transaction.delete(membership.ref);
}

/** Applies the consequences of a deleted membership, whether the resident or the office deleted it. */
export async function cleanUpMembership({ userId, unitId, projectId }: EndedMembership, currentTime: Date) {
  const remainingUnitIds = await firestore.runTransaction(async (transaction) => {
    const unitIds = await listUnitIds(transaction, userId, projectId);
    if (unitIds.length === 0) deleteProjectMember(transaction, userId, projectId);
    return unitIds;
  });
  // The user has rejoined since the event, so the bookings and notifications there are current.
  if (remainingUnitIds.includes(unitId)) return;

  await writeEachDocument(
    firestore
      .collection('bookings')
      .where('userId', '==', userId)
      .where('unitId', '==', unitId)
      .where('start', '>', currentTime),
    (transaction, booking) => {
      if (ACTIVE_BOOKING_STATUSES.includes(booking.get('status'))) {
        transaction.update(booking.ref, { status: 'cancelled' });
      }
    },
  );

  // Announcements have no unitId, and are deleted with the user's last home in the project.
  await deleteEachDocument(
    remainingUnitIds.length === 0
      ? firestore.collection('notifications').where('userId', '==', userId).where('projectId', '==', projectId)
      : firestore.collection('notifications').where('userId', '==', userId).where('unitId', '==', unitId),
  );
}
