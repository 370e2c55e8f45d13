import { announcementSchema, documentIdSchema } from '@chaikha/domain';
import { z } from 'zod';

import { defineAction } from '../action';
import { isImportedSchema, newIdSchema, requiredTextSchema, timeOrNowSchema } from '../input-schemas';

export const publishAnnouncement = defineAction(
  z.object({
    id: newIdSchema,
    projectId: documentIdSchema,
    type: announcementSchema.shape.type.default('news'),
    title: requiredTextSchema.default('Water supply maintenance'),
    body: requiredTextSchema.default('The water will be off from 09:00 to 12:00.'),
    publishedAt: timeOrNowSchema,
    isImported: isImportedSchema,
  }),
  async ({ id, ...announcement }, { firestore }) => {
    await firestore.doc(`announcements/${id}`).create(announcement);
    return { id };
  },
);
