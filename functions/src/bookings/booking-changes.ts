import {
  addDays,
  bookingSchema,
  DAY_MS,
  documentIdSchema,
  getBangkokTime,
  getDateKey,
  isSlotHeld,
} from '@chaikha/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';

import { firestore } from '../core/database';
import { parseSnapshotOrSkip } from '../core/malformed-documents';
import type { DocumentChange } from '../core/trigger';
import { notifyUnit } from '../notifications/inbox';
import { type FacilityDay, rebuildAvailability } from './availability';

/** Bounds the work for an office booking whose `end` is mistyped, for example with a Buddhist year. */
const MAX_BOOKING_SPAN_DAYS = 366;

const changedBookingSchema = bookingSchema.extend({ facilityId: documentIdSchema });

function getHeldInterval(snapshot: DocumentSnapshot) {
  const booking = parseSnapshotOrSkip(changedBookingSchema, snapshot);
  if (!booking || !isSlotHeld(booking)) return null;
  return { projectId: booking.projectId, facilityId: booking.facilityId, start: booking.start, end: booking.end };
}

/** Omits days before today, which cannot be booked. */
function listHeldDays(heldInterval: ReturnType<typeof getHeldInterval>, currentTime: Date): FacilityDay[] {
  if (!heldInterval) return [];
  const { projectId, facilityId, start, end } = heldInterval;
  const firstDateKey = getDateKey(Math.max(start, currentTime.getTime()));
  const dayCount = Math.ceil((end - getBangkokTime(firstDateKey)) / DAY_MS);

  return Array.from({ length: Math.min(dayCount, MAX_BOOKING_SPAN_DAYS) }, (_, index) => ({
    projectId,
    facilityId,
    dateKey: addDays(firstDateKey, index),
  }));
}

async function rebuildChangedDays({ before, after }: DocumentChange, currentTime: Date): Promise<void> {
  const previousInterval = getHeldInterval(before);
  const currentInterval = getHeldInterval(after);
  if (isDeepStrictEqual(previousInterval, currentInterval)) return;

  for (const facilityDay of [
    ...listHeldDays(previousInterval, currentTime),
    ...listHeldDays(currentInterval, currentTime),
  ]) {
    await rebuildAvailability(facilityDay);
  }
}

async function notifyBookingDecision({ before, after }: DocumentChange): Promise<void> {
  const status = after.get('status');
  if (!before.exists || status === before.get('status') || (status !== 'approved' && status !== 'rejected')) return;

  const facility = await firestore.doc(`facilities/${documentIdSchema.parse(after.get('facilityId'))}`).get();
  const title = String(facility.get('name') ?? '');
  const eventType = status === 'approved' ? 'booking_approved' : 'booking_rejected';
  await notifyUnit(after.ref, bookingSchema, ({ id, unitId, userId, status: currentStatus }) => {
    if (currentStatus !== status) return null;
    // A booking that the office made has no booker, and concerns the whole unit.
    return {
      eventType,
      unitId,
      refId: id,
      title,
      isRecipient: (membership) => !userId || membership.userId === userId,
    };
  });
}

export async function handleBookingChange(change: DocumentChange): Promise<void> {
  await rebuildChangedDays(change, new Date());
  await notifyBookingDecision(change);
}
