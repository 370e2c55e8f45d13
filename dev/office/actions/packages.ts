import { documentIdSchema, PICKUP_TOKEN_LENGTH } from '@chaikha/domain';
import { randomBytes } from 'node:crypto';
import { z } from 'zod';

import { defineAction } from '../action';
import { isImportedSchema, newIdSchema, photosSchema, requiredTextSchema, timeOrNowSchema } from '../input-schemas';
import { OfficeError } from '../office-error';

export const logPackage = defineAction(
  z.object({
    id: newIdSchema,
    unitId: documentIdSchema,
    carrier: requiredTextSchema.default('Flash Express'),
    photos: photosSchema,
    arrivedAt: timeOrNowSchema,
    isImported: isImportedSchema,
  }),
  async ({ id, photos, ...record }, { firestore, media }) => {
    const photoKeys = await media.uploadFiles(photos, { kind: 'package', unitId: record.unitId, recordId: id });
    const pickupToken = randomBytes(PICKUP_TOKEN_LENGTH / 2).toString('hex');
    await firestore
      .doc(`packages/${id}`)
      .create({ ...record, photoKeys, pickupToken, status: 'waiting', collectedAt: null });
    return { id, pickupToken, photoKeys };
  },
);

export const collectPackage = defineAction(
  z.object({ pickupToken: requiredTextSchema, collectedAt: timeOrNowSchema }),
  ({ pickupToken, collectedAt }, { firestore }) =>
    firestore.runTransaction(async (transaction) => {
      const matches = await transaction.get(
        firestore.collection('packages').where('pickupToken', '==', pickupToken).limit(1),
      );
      const [snapshot] = matches.docs;
      if (!snapshot) throw new OfficeError('pickup_token_invalid', 'No waiting package has this pickup token.');

      transaction.update(snapshot.ref, { status: 'collected', collectedAt, pickupToken: null });
      return { id: snapshot.id };
    }),
);
