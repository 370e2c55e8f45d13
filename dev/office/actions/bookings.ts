import {
  ACTIVE_BOOKING_STATUSES,
  type Booking,
  bookingSchema,
  documentIdSchema,
  facilitySchema,
  MINUTE_MS,
} from '@chaikha/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { defineAction } from '../action';
import { parseDocument } from '../documents';
import { isImportedSchema, newIdSchema, requiredTextSchema, timeSchema } from '../input-schemas';
import { OfficeError } from '../office-error';

export const createFacility = defineAction(
  z
    .object({
      id: newIdSchema,
      projectId: documentIdSchema,
      name: requiredTextSchema.default('Badminton court'),
      slotMinutes: facilitySchema.shape.slotMinutes.default(60),
      openFrom: facilitySchema.shape.openFrom.default('06:00'),
      openTo: facilitySchema.shape.openTo.default('22:00'),
      maxAdvanceDays: facilitySchema.shape.maxAdvanceDays.default(14),
      maxActivePerUnit: facilitySchema.shape.maxActivePerUnit.default(2),
    })
    .refine(({ openFrom, openTo }) => openFrom < openTo, 'The closing time must be after the opening time.'),
  async ({ id, ...facility }, { firestore }) => {
    await firestore.doc(`facilities/${id}`).create(facility);
    return { id };
  },
);

/** Staff may book outside the slot grid, the opening hours and the unit's limit, but never over another booking. */
export const createBooking = defineAction(
  z.object({
    id: newIdSchema,
    facilityId: documentIdSchema,
    unitId: documentIdSchema,
    userId: documentIdSchema.nullable().default(null),
    start: timeSchema,
    /** Defaults to one slot after `start`. */
    end: timeSchema.optional(),
    status: z.enum(ACTIVE_BOOKING_STATUSES).default('approved'),
    isImported: isImportedSchema,
  }),
  async ({ id, ...booking }, { firestore }) => {
    const facility = parseDocument(facilitySchema, await firestore.doc(`facilities/${booking.facilityId}`).get());
    const end = booking.end ?? new Date(booking.start.getTime() + facility.slotMinutes * MINUTE_MS);
    if (end <= booking.start) throw new OfficeError('invalid_input', 'The end must be after the start.');

    await firestore.runTransaction(async (transaction) => {
      const laterBookings = await transaction.get(
        firestore
          .collection('bookings')
          .where('facilityId', '==', facility.id)
          .where('status', 'in', ACTIVE_BOOKING_STATUSES)
          .where('end', '>', booking.start),
      );
      if (laterBookings.docs.some((snapshot) => snapshot.get('start').toDate() < end))
        throw new OfficeError('booking_overlap', 'This time overlaps another booking.');
      transaction.create(firestore.doc(`bookings/${id}`), { ...booking, end, projectId: facility.projectId });
    });
    return { id };
  },
);

function decideBooking(firestore: Firestore, bookingId: string, decision: Pick<Booking, 'status' | 'rejectReason'>) {
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(firestore.doc(`bookings/${bookingId}`));
    const { status } = parseDocument(bookingSchema, snapshot);
    if (status !== 'pending') throw new OfficeError('already_decided', `This booking is already ${status}.`);
    transaction.update(snapshot.ref, decision);
  });
}

export const approveBooking = defineAction(z.object({ bookingId: documentIdSchema }), ({ bookingId }, { firestore }) =>
  decideBooking(firestore, bookingId, { status: 'approved' }),
);

export const rejectBooking = defineAction(
  z.object({ bookingId: documentIdSchema, rejectReason: requiredTextSchema.default('Closed for maintenance.') }),
  ({ bookingId, rejectReason }, { firestore }) =>
    decideBooking(firestore, bookingId, { status: 'rejected', rejectReason }),
);
