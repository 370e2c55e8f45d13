import { z } from 'zod';

import { photoKeysSchema, timestampSchema } from './fields';

export const REPAIR_CATEGORIES = ['plumbing', 'electrical', 'air_conditioning', 'building', 'lift', 'other'] as const;
export const REPAIR_LOCATIONS = ['home', 'common_area'] as const;
export const OPEN_REPAIR_STATUSES = ['submitted', 'scheduled', 'in_progress'] as const;
export const MAX_REPAIR_RATING = 5;

const repairStatusSchema = z.enum([...OPEN_REPAIR_STATUSES, 'done', 'declined', 'cancelled']);
export type RepairStatus = z.infer<typeof repairStatusSchema>;

export const REPAIR_STATUS_TRANSITIONS: Record<RepairStatus, readonly RepairStatus[]> = {
  submitted: ['scheduled', 'in_progress', 'done', 'declined', 'cancelled'],
  scheduled: ['scheduled', 'in_progress', 'done', 'declined'],
  in_progress: ['scheduled', 'done', 'declined'],
  done: [],
  declined: [],
  cancelled: [],
};

export const repairRequestSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  unitId: z.string(),
  /** Null after the requester has deleted their account. */
  userId: z.string().nullish(),
  category: z.enum(REPAIR_CATEGORIES),
  location: z.enum(REPAIR_LOCATIONS),
  description: z.string(),
  photoKeys: photoKeysSchema,
  status: repairStatusSchema,
  /** Every status so far, oldest first. The writer of `status` appends the entry in the same write. */
  timeline: z.array(
    z.object({
      status: repairStatusSchema,
      changedAt: timestampSchema,
      scheduledAt: timestampSchema.nullish(),
      declineReason: z.string().nullish(),
    }),
  ),
  rating: z.int().nullish(),
  createdAt: timestampSchema,
});
export type RepairRequest = z.infer<typeof repairRequestSchema>;
