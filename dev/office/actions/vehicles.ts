import { documentIdSchema, vehicleVisitSchema } from '@chaikha/domain';
import { z } from 'zod';

import { defineAction } from '../action';
import { parseDocument } from '../documents';
import { newIdSchema, photosSchema, requiredTextSchema, timeOrNowSchema, timeSchema } from '../input-schemas';
import { OfficeError } from '../office-error';

export const logVehicleEntry = defineAction(
  z.object({
    id: newIdSchema,
    unitId: documentIdSchema,
    plate: requiredTextSchema.default('1กข 2345'),
    photos: photosSchema,
    entryAt: timeOrNowSchema,
    exitAt: timeSchema.nullable().default(null),
  }),
  async ({ id, photos, ...visit }, { firestore, media }) => {
    const photoKeys = await media.uploadFiles(photos, { kind: 'vehicle', unitId: visit.unitId, recordId: id });
    await firestore.doc(`vehicleVisits/${id}`).create({ ...visit, photoKeys });
    return { id, photoKeys };
  },
);

export const logVehicleExit = defineAction(
  z.object({ visitId: documentIdSchema, exitAt: timeOrNowSchema }),
  ({ visitId, exitAt }, { firestore }) =>
    firestore.runTransaction(async (transaction) => {
      const snapshot = await transaction.get(firestore.doc(`vehicleVisits/${visitId}`));
      if (parseDocument(vehicleVisitSchema, snapshot).exitAt)
        throw new OfficeError('vehicle_already_exited', 'This vehicle has already left.');
      transaction.update(snapshot.ref, { exitAt });
    }),
);
