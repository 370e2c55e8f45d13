import { ACTIVE_BOOKING_STATUSES, type Booking, type Facility } from './bookings';
import { addDays, getBangkokTime, getDateKey, MINUTE_MS } from './dates';
import type { RefusalReason } from './refusals';

/** Half-open, in epoch milliseconds: `end` is not part of it. */
export interface Interval {
  start: number;
  end: number;
}

export interface Slot extends Interval {
  isTaken: boolean;
}

export type BookingRefusalReason = Exclude<Extract<RefusalReason, `booking_${string}`>, 'booking_not_cancellable'>;

function isOverlapping(first: Interval, second: Interval): boolean {
  return first.start < second.end && second.start < first.end;
}

function getOpeningInterval(facility: Facility, dateKey: string): Interval {
  return { start: getBangkokTime(dateKey, facility.openFrom), end: getBangkokTime(dateKey, facility.openTo) };
}

export function getSlotInterval(facility: Facility, start: number): Interval {
  return { start, end: start + facility.slotMinutes * MINUTE_MS };
}

export function getLastBookableDateKey(facility: Facility, currentTime: Date): string {
  return addDays(getDateKey(currentTime), facility.maxAdvanceDays);
}

/** True for the statuses with which a booking makes its interval unavailable. */
export function isSlotHeld(booking: Pick<Booking, 'status'>): boolean {
  return ACTIVE_BOOKING_STATUSES.some((status) => status === booking.status);
}

export function isBookingActive(booking: Pick<Booking, 'status' | 'end'>, currentTime: Date): boolean {
  return isSlotHeld(booking) && booking.end > currentTime.getTime();
}

export function isBookingCancellable(booking: Pick<Booking, 'status' | 'start'>, currentTime: Date): boolean {
  return isSlotHeld(booking) && booking.start > currentTime.getTime();
}

/** Counts toward `maxActivePerUnit`. `unitBookings` may include other facilities and past bookings. */
export function countActiveBookings(
  unitBookings: readonly Pick<Booking, 'facilityId' | 'status' | 'end'>[],
  facilityId: string,
  currentTime: Date,
): number {
  return unitBookings.filter((booking) => booking.facilityId === facilityId && isBookingActive(booking, currentTime))
    .length;
}

export function getBookingDateRefusal(
  facility: Facility,
  start: number,
  currentTime: Date,
): BookingRefusalReason | null {
  if (start < currentTime.getTime()) return 'booking_in_past';
  if (start >= getBangkokTime(getLastBookableDateKey(facility, currentTime), '24:00')) return 'booking_too_far_ahead';
  return null;
}

interface FacilityState {
  facility: Facility;
  busyIntervals: readonly Interval[];
  currentTime: Date;
}

/** Returns why the slot that begins at `start` cannot be booked, or null when it can. */
export function getBookingRefusal({
  facility,
  start,
  busyIntervals,
  activeBookingCount,
  currentTime,
}: FacilityState & { start: number; activeBookingCount: number }): BookingRefusalReason | null {
  const dateRefusal = getBookingDateRefusal(facility, start, currentTime);
  if (dateRefusal) return dateRefusal;

  const slot = getSlotInterval(facility, start);
  const opening = getOpeningInterval(facility, getDateKey(start));
  if (slot.start < opening.start || slot.end > opening.end) return 'booking_outside_hours';
  if (busyIntervals.some((interval) => isOverlapping(interval, slot))) return 'booking_overlap';
  if ((start - opening.start) % (slot.end - slot.start) !== 0) return 'booking_off_grid';
  if (activeBookingCount >= facility.maxActivePerUnit) return 'booking_limit_reached';
  return null;
}

/** Lists the slots of `dateKey` that have not started, earliest first. A day beyond the last bookable one has none. */
export function listSlots({
  facility,
  dateKey,
  busyIntervals,
  currentTime,
}: FacilityState & { dateKey: string }): Slot[] {
  if (dateKey > getLastBookableDateKey(facility, currentTime)) return [];

  const opening = getOpeningInterval(facility, dateKey);
  const slotMs = facility.slotMinutes * MINUTE_MS;
  const slotCount = Math.max(0, Math.floor((opening.end - opening.start) / slotMs));

  return Array.from({ length: slotCount }, (_, index) => getSlotInterval(facility, opening.start + index * slotMs))
    .filter((slot) => slot.start >= currentTime.getTime())
    .map((slot) => ({ ...slot, isTaken: busyIntervals.some((interval) => isOverlapping(interval, slot)) }));
}
