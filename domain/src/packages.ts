import { z } from 'zod';

import { photoKeysSchema, timestampSchema } from './fields';

export const PICKUP_TOKEN_LENGTH = 32;

export const packageSchema = z.object({
  id: z.string(),
  unitId: z.string(),
  carrier: z.string(),
  photoKeys: photoKeysSchema,
  arrivedAt: timestampSchema,
  pickupToken: z.string().nullish(),
  status: z.enum(['waiting', 'collected']),
  collectedAt: timestampSchema.nullish(),
});
export type Package = z.infer<typeof packageSchema>;
