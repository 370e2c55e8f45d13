import { ACTIVE_BOOKING_STATUSES, getBangkokTime, getFacilityAvailabilityId, type Interval } from '@chaikha/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { firestore } from '../core/database';

export interface FacilityDay {
  projectId: string;
  facilityId: string;
  dateKey: string;
}

/** Reads the bookings themselves: the availability document lags behind a booking that the office has just written. */
export async function readBusyIntervals(
  transaction: Transaction,
  { facilityId, dateKey }: FacilityDay,
): Promise<Interval[]> {
  const bookings = await transaction.get(
    firestore
      .collection('bookings')
      .where('facilityId', '==', facilityId)
      .where('status', 'in', ACTIVE_BOOKING_STATUSES)
      .where('end', '>', new Date(getBangkokTime(dateKey)))
      .where('start', '<', new Date(getBangkokTime(dateKey, '24:00')))
      .orderBy('end')
      .orderBy('start'),
  );
  return bookings.docs.map((booking) => ({
    start: booking.get('start').toMillis(),
    end: booking.get('end').toMillis(),
  }));
}

export function writeAvailability(
  transaction: Transaction,
  { projectId, facilityId, dateKey }: FacilityDay,
  busyIntervals: readonly Interval[],
): void {
  transaction.set(firestore.doc(`facilityAvailability/${getFacilityAvailabilityId(facilityId, dateKey)}`), {
    projectId,
    busyIntervals: busyIntervals
      .toSorted((first, second) => first.start - second.start)
      .map(({ start, end }) => ({ start: new Date(start), end: new Date(end) })),
  });
}

export function rebuildAvailability(facilityDay: FacilityDay): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    writeAvailability(transaction, facilityDay, await readBusyIntervals(transaction, facilityDay));
  });
}
