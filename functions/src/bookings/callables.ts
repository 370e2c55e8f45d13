import {
  ACTIVE_BOOKING_STATUSES,
  bookingSchema,
  type CallableInput,
  facilitySchema,
  getBookingDateRefusal,
  getBookingRefusal,
  getDateKey,
  getSlotInterval,
  isBookingCancellable,
} from '@chaikha/domain';

import { requireMembership } from '../core/access';
import type { CallContext } from '../core/callable';
import { firestore } from '../core/database';
import { parseSnapshotOrSkip } from '../core/malformed-documents';
import { createRefusal } from '../core/refusal';
import { readBusyIntervals, writeAvailability } from './availability';

async function readActiveBookingCount(
  { facilityId, unitId }: CallableInput<'createBooking'>,
  { transaction, currentTime }: CallContext,
): Promise<number> {
  const activeBookings = await transaction.get(
    firestore
      .collection('bookings')
      .where('facilityId', '==', facilityId)
      .where('unitId', '==', unitId)
      .where('status', 'in', ACTIVE_BOOKING_STATUSES)
      .where('end', '>', currentTime),
  );
  return activeBookings.size;
}

export async function createBooking(input: CallableInput<'createBooking'>, context: CallContext) {
  const { bookingId, facilityId, unitId } = input;
  const { transaction, caller, currentTime } = context;
  const start = Date.parse(input.start);
  const { projectId } = await requireMembership(transaction, caller.userId, unitId);

  const bookingReference = firestore.doc(`bookings/${bookingId}`);
  const existingBooking = await transaction.get(bookingReference);
  if (existingBooking.exists) {
    const isRetry =
      existingBooking.get('userId') === caller.userId &&
      existingBooking.get('unitId') === unitId &&
      existingBooking.get('facilityId') === facilityId &&
      existingBooking.get('start').toMillis() === start;
    if (isRetry) return { bookingId };
    throw createRefusal('id_conflict', `bookingId ${bookingId} belongs to a different booking.`);
  }

  const facilitySnapshot = await transaction.get(firestore.doc(`facilities/${facilityId}`));
  const facility = parseSnapshotOrSkip(facilitySchema, facilitySnapshot);
  if (facility?.projectId !== projectId) {
    throw createRefusal('not_found', `Project ${projectId} has no facility ${facilityId}.`);
  }

  // ISO 8601 allows years that a Firestore query does not, so the date range is checked before any booking is read.
  const dateRefusal = getBookingDateRefusal(facility, start, currentTime);
  if (dateRefusal) throw createRefusal(dateRefusal, `start ${input.start} is outside the bookable days.`);

  const facilityDay = { projectId, facilityId, dateKey: getDateKey(start) };
  const busyIntervals = await readBusyIntervals(transaction, facilityDay);
  const activeBookingCount = await readActiveBookingCount(input, context);
  const reason = getBookingRefusal({ facility, start, busyIntervals, activeBookingCount, currentTime });
  if (reason) throw createRefusal(reason, `Facility ${facilityId} cannot be booked at ${input.start}.`);

  const slot = getSlotInterval(facility, start);
  transaction.create(bookingReference, {
    projectId,
    facilityId,
    unitId,
    userId: caller.userId,
    start: new Date(slot.start),
    end: new Date(slot.end),
    status: 'pending',
  });
  writeAvailability(transaction, facilityDay, [...busyIntervals, slot]);
  return { bookingId };
}

export async function cancelBooking(
  { bookingId }: CallableInput<'cancelBooking'>,
  { transaction, caller, currentTime }: CallContext,
): Promise<void> {
  const snapshot = await transaction.get(firestore.doc(`bookings/${bookingId}`));
  const booking = parseSnapshotOrSkip(bookingSchema, snapshot);
  if (!booking) throw createRefusal('not_found', `Booking ${bookingId} does not exist.`);
  if (booking.userId !== caller.userId) throw createRefusal('not_owner', `The caller did not book ${bookingId}.`);
  if (booking.status === 'cancelled') return;
  if (!isBookingCancellable(booking, currentTime)) {
    throw createRefusal('booking_not_cancellable', `Booking ${bookingId} has started or was rejected.`);
  }

  transaction.update(snapshot.ref, { status: 'cancelled' });
}
