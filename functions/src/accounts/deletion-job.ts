import { bookingSchema, FORMER_RESIDENT_NAME } from '@chaikha/domain';
import { getAuth } from 'firebase-admin/auth';

import { firestore } from '../core/database';
import { parseSnapshotOrSkip } from '../core/malformed-documents';
import { deleteEachDocument, updateEachDocument, writeEachDocument } from '../core/pages';
import type { BlobStore } from '../core/services';
import { getUploadCounterReference } from '../media/upload';
import { getInviteFailuresReference } from '../memberships/invite-codes';
import { getRepairCounterReference } from '../repairs/callables';
import { anonymizeOrDeleteUploads } from './uploads';

async function anonymizeOrDeleteContent(userId: string, shouldDeleteContent: boolean): Promise<void> {
  const contentQueries = [
    firestore.collection('comments').where('authorId', '==', userId),
    firestore.collection('posts').where('authorId', '==', userId),
    firestore.collectionGroup('messages').where('authorId', '==', userId),
  ];
  for (const query of contentQueries) {
    if (shouldDeleteContent) await deleteEachDocument(query);
    else await updateEachDocument(query, { authorId: null, authorName: FORMER_RESIDENT_NAME });
  }
  await updateEachDocument(firestore.collection('blocks').where('blockedId', '==', userId), {
    blockedName: FORMER_RESIDENT_NAME,
  });
  // The office still has to review what the user reported.
  await updateEachDocument(firestore.collection('contentReports').where('reporterId', '==', userId), {
    reporterId: null,
  });
}

async function anonymizeUnitRecords(userId: string, deletedAt: Date): Promise<void> {
  await updateEachDocument(firestore.collection('paymentReports').where('userId', '==', userId), { userId: null });
  await updateEachDocument(firestore.collection('repairRequests').where('userId', '==', userId), { userId: null });
  await writeEachDocument(firestore.collection('bookings').where('userId', '==', userId), (transaction, booking) => {
    const start = parseSnapshotOrSkip(bookingSchema, booking)?.start;
    if (start && start > deletedAt.getTime()) transaction.delete(booking.ref);
    else transaction.update(booking.ref, { userId: null });
  });
}

async function deletePrivateRecords(userId: string): Promise<void> {
  await deleteEachDocument(firestore.collection('notifications').where('userId', '==', userId));
  await deleteEachDocument(firestore.collection('readMarkers').where('userId', '==', userId));
  await deleteEachDocument(firestore.collection('blocks').where('blockerId', '==', userId));
  await getUploadCounterReference(userId).delete();
  await getInviteFailuresReference(userId).delete();
  await getRepairCounterReference(userId).delete();
}

/** A rerun resumes an interrupted job: each step selects by `userId`, and the job document is deleted last. */
export async function runDeletionJob(blobStore: BlobStore, userId: string): Promise<void> {
  const job = await firestore.doc(`accountDeletions/${userId}`).get();
  if (!job.exists) return;
  const shouldDeleteContent: boolean = job.get('shouldDeleteContent');

  await anonymizeOrDeleteContent(userId, shouldDeleteContent);
  await anonymizeUnitRecords(userId, job.get('createdAt').toDate());
  await deletePrivateRecords(userId);
  await anonymizeOrDeleteUploads(blobStore, userId, shouldDeleteContent);
  await getAuth()
    .deleteUser(userId)
    .catch((error: { code?: unknown }) => {
      if (error.code !== 'auth/user-not-found') throw error;
    });
  await job.ref.delete();
}
