import { z } from 'zod';

import { photoKeysSchema, timestampSchema } from './fields';

export const vehicleVisitSchema = z.object({
  id: z.string(),
  unitId: z.string(),
  plate: z.string(),
  entryAt: timestampSchema,
  exitAt: timestampSchema.nullish(),
  photoKeys: photoKeysSchema,
});
export type VehicleVisit = z.infer<typeof vehicleVisitSchema>;
