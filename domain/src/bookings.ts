import { z } from 'zod';

import { timestampSchema } from './fields';

export const ACTIVE_BOOKING_STATUSES = ['pending', 'approved'] as const;

const clockTimeSchema = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/);

export const facilitySchema = z.object({
  id: z.string(),
  projectId: z.string(),
  name: z.string(),
  slotMinutes: z.int().positive(),
  openFrom: clockTimeSchema,
  openTo: clockTimeSchema,
  maxAdvanceDays: z.int().nonnegative(),
  maxActivePerUnit: z.int().nonnegative(),
});
export type Facility = z.infer<typeof facilitySchema>;

export const bookingSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  facilityId: z.string(),
  unitId: z.string(),
  /** Null for a booking that the office made, or after the booker has deleted their account. */
  userId: z.string().nullish(),
  start: timestampSchema,
  end: timestampSchema,
  status: z.enum([...ACTIVE_BOOKING_STATUSES, 'rejected', 'cancelled']),
  rejectReason: z.string().nullish(),
});
export type Booking = z.infer<typeof bookingSchema>;

export const facilityAvailabilitySchema = z.object({
  id: z.string(),
  projectId: z.string(),
  busyIntervals: z.array(z.object({ start: timestampSchema, end: timestampSchema })),
});

export function getFacilityAvailabilityId(facilityId: string, dateKey: string): string {
  return `${facilityId}_${dateKey}`;
}
