import { documentIdSchema, REPAIR_STATUS_TRANSITIONS, repairRequestSchema } from '@chaikha/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';

import { defineAction } from '../action';
import { parseDocument } from '../documents';
import { requiredTextSchema, timeSchema } from '../input-schemas';
import { OfficeError } from '../office-error';

const repairChangeSchema = z.object({ repairId: documentIdSchema });

export const setRepairStatus = defineAction(
  z.discriminatedUnion('status', [
    repairChangeSchema.extend({ status: z.literal('scheduled'), scheduledAt: timeSchema }),
    repairChangeSchema.extend({ status: z.literal('declined'), declineReason: requiredTextSchema }),
    repairChangeSchema.extend({ status: z.enum(['in_progress', 'done']) }),
  ]),
  ({ repairId, ...change }, { firestore }) =>
    firestore.runTransaction(async (transaction) => {
      const snapshot = await transaction.get(firestore.doc(`repairRequests/${repairId}`));
      const { status } = parseDocument(repairRequestSchema, snapshot);
      if (!REPAIR_STATUS_TRANSITIONS[status].includes(change.status))
        throw new OfficeError('transition_invalid', `A request that is ${status} cannot become ${change.status}.`);

      transaction.update(snapshot.ref, {
        status: change.status,
        timeline: FieldValue.arrayUnion({ ...change, changedAt: new Date() }),
      });
    }),
);
