import { AUTO_HIDE_REPORT_COUNT, type ContentType, documentIdSchema } from '@chaikha/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { firestore } from '../core/database';
import { deleteEachDocument } from '../core/pages';

/** Filters by project because clients choose content ids, and messages in different rooms can share one. */
function getReportsQuery(projectId: string, targetType: ContentType, targetId: string) {
  return firestore
    .collection('contentReports')
    .where('projectId', '==', projectId)
    .where('targetType', '==', targetType)
    .where('targetId', '==', targetId);
}

export async function hideReportedPost(report: DocumentSnapshot): Promise<void> {
  if (report.get('targetType') !== 'post') return;
  const postReference = firestore.doc(`posts/${documentIdSchema.parse(report.get('targetId'))}`);

  await firestore.runTransaction(async (transaction) => {
    const post = await transaction.get(postReference);
    if (!post.exists || post.get('hidden')) return;

    // Filtered here because no query matches a missing reviewedAt field.
    const reports = await transaction.get(
      getReportsQuery(documentIdSchema.parse(post.get('projectId')), 'post', post.id),
    );
    const unreviewedReports = reports.docs.filter((postReport) => !postReport.get('reviewedAt'));
    // reporterId is null once the reporter has deleted their account.
    const reporterIds = new Set(unreviewedReports.map((postReport) => postReport.get('reporterId') ?? postReport.id));
    if (reporterIds.size >= AUTO_HIDE_REPORT_COUNT) transaction.update(postReference, { hidden: true });
  });
}

export function deleteContentReports(projectId: string, targetType: ContentType, targetId: string): Promise<void> {
  return deleteEachDocument(getReportsQuery(projectId, targetType, targetId));
}
