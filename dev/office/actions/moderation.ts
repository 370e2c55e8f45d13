import { documentIdSchema } from '@chaikha/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { defineAction } from '../action';
import { type ContentTarget, getContentPath } from '../content-path';
import { requireDocument } from '../documents';

const targetSchema = z.object({
  projectId: documentIdSchema,
  targetType: z.enum(['post', 'comment', 'message']),
  targetId: documentIdSchema,
});

// One transaction, so that auto-hide never sees restored content together with its unreviewed reports.
function reviewContent(firestore: Firestore, target: ContentTarget, hidden: boolean) {
  return firestore.runTransaction(async (transaction) => {
    const content = requireDocument(await transaction.get(firestore.doc(getContentPath(target))));
    const reports = await transaction.get(
      firestore
        .collection('contentReports')
        .where('projectId', '==', target.projectId)
        .where('targetType', '==', target.targetType)
        .where('targetId', '==', target.targetId),
    );

    transaction.update(content.ref, { hidden });
    for (const report of reports.docs) {
      if (!report.get('reviewedAt')) transaction.update(report.ref, { reviewedAt: new Date() });
    }
  });
}

/** Hides the content and marks its reports reviewed. */
export const hideContent = defineAction(targetSchema, (target, { firestore }) =>
  reviewContent(firestore, target, true),
);

/** Makes or keeps the content visible and marks its reports reviewed. */
export const restoreContent = defineAction(targetSchema, (target, { firestore }) =>
  reviewContent(firestore, target, false),
);
