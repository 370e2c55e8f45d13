import {
  ACTIVE_BOOKING_STATUSES,
  addDays,
  type Booking,
  bookingSchema,
  facilityAvailabilitySchema,
  facilitySchema,
  getBangkokTime,
  getDateKey,
  getFacilityAvailabilityId,
  type Interval,
  isBookingActive,
} from '@chaikha/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type PagedQueryResult, type QueryResult, useLiveDocument, useLiveQuery, usePagedQuery } from '@/api';
import { useCurrentTime } from '@/i18n';
import { useHome, useProjectDocument, useUnitDocument } from '@/session';

export function useFacilities() {
  const { projectId } = useHome();
  return usePagedQuery({
    scopeId: projectId,
    path: 'facilities',
    name: 'all',
    filters: [['projectId', '==', projectId]],
    orderBy: ['name', 'asc'],
    schema: facilitySchema,
    isPersisted: true,
  });
}

export function useFacility(facilityId: string) {
  return useProjectDocument('facilities', facilityId, facilitySchema);
}

/** Reads and persists one facility, so that a booking is named offline without the facility list. */
export function useFacilityName(facilityId: string): string {
  const { t } = useTranslation();
  const { projectId } = useHome();
  const query = useLiveDocument({
    scopeId: projectId,
    path: 'facilities',
    id: facilityId,
    schema: facilitySchema,
    isPersisted: true,
  });
  return query.data?.name ?? t('bookings.facilities.unknownName');
}

/** Reads one document. It does not exist for a day on which the facility was never booked. */
export function useBusyIntervals(facilityId: string, dateKey: string): QueryResult<Interval[]> {
  const availabilityId = getFacilityAvailabilityId(facilityId, dateKey);
  const query = useProjectDocument('facilityAvailability', availabilityId, facilityAvailabilitySchema);
  return { ...query, data: query.data === null ? [] : query.data?.busyIntervals };
}

/** A time filter that changed every minute would restart its listener, and read every document again. */
function useMountTime(): Date {
  const [mountTime] = useState(useCurrentTime());
  return mountTime;
}

/** The unit's pending and approved bookings at one facility. Some may have ended since the listener started. */
export function useActiveBookings(facilityId: string) {
  const { unitId } = useHome();
  const mountTime = useMountTime();
  return useLiveQuery({
    scopeId: unitId,
    path: 'bookings',
    name: `active:${facilityId}`,
    filters: [
      ['unitId', '==', unitId],
      ['facilityId', '==', facilityId],
      ['status', 'in', ACTIVE_BOOKING_STATUSES],
      ['end', '>', mountTime],
    ],
    schema: bookingSchema,
  });
}

/** The selected unit's active bookings today, earliest first. */
export function useTodayBookings(): QueryResult<Booking[]> {
  const { unitId } = useHome();
  const currentTime = useCurrentTime();
  const today = getDateKey(currentTime);
  const query = useLiveQuery({
    scopeId: unitId,
    path: 'bookings',
    name: 'today',
    filters: [
      ['unitId', '==', unitId],
      ['status', 'in', ACTIVE_BOOKING_STATUSES],
      ['end', '>', new Date(getBangkokTime(today))],
      // Tomorrow is included so that the persisted result is still complete on an offline launch the next morning.
      ['start', '<', new Date(getBangkokTime(addDays(today, 1), '24:00'))],
    ],
    orderBy: ['end', 'asc'],
    schema: bookingSchema,
    isPersisted: true,
  });
  const isToday = (booking: Booking) => isBookingActive(booking, currentTime) && getDateKey(booking.start) <= today;
  return { ...query, data: query.data?.filter(isToday) };
}

export function useUpcomingBookings(): PagedQueryResult<Booking> {
  const { unitId } = useHome();
  const currentTime = useCurrentTime();
  const mountTime = useMountTime();
  const query = usePagedQuery({
    scopeId: unitId,
    path: 'bookings',
    name: 'upcoming',
    filters: [
      ['unitId', '==', unitId],
      ['end', '>', mountTime],
    ],
    orderBy: ['end', 'asc'],
    schema: bookingSchema,
    isPersisted: true,
  });
  return { ...query, data: query.data?.filter(({ end }) => end > currentTime.getTime()) };
}

export function usePastBookings() {
  const { unitId } = useHome();
  const mountTime = useMountTime();
  return usePagedQuery({
    scopeId: unitId,
    path: 'bookings',
    name: 'past',
    filters: [
      ['unitId', '==', unitId],
      ['end', '<=', mountTime],
    ],
    orderBy: ['end', 'desc'],
    schema: bookingSchema,
    isPersisted: true,
  });
}

export function useBooking(bookingId: string) {
  return useUnitDocument('bookings', bookingId, bookingSchema);
}
