import { DAY_MS } from '@chaikha/domain';
import type { DocumentReference } from 'firebase-admin/firestore';

import { firestore } from '../core/database';
import { processEachDocument } from '../core/pages';
import type { BlobStore } from '../core/services';
import { replaceWithTombstone } from './deletion';
import { getReferenceQuery } from './references';

const UNREFERENCED_RETENTION_DAYS = 30;

/** Returns the `referenceCheckAt` of a file that a resident uploads, or uploads again, at `uploadTime`. */
export function getReferenceCheckTime(uploadTime: Date): Date {
  return new Date(uploadTime.getTime() + UNREFERENCED_RETENTION_DAYS * DAY_MS);
}

function deleteIfUnreferenced(blobStore: BlobStore, reference: DocumentReference, currentTime: Date): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const record = await transaction.get(reference);
    const referenceCheckAt: Date | undefined = record.get('referenceCheckAt')?.toDate();
    if (!referenceCheckAt || referenceCheckAt > currentTime) return;

    if ((await transaction.get(getReferenceQuery(record))).empty) {
      // Inside the transaction, whose lock on the record delays a repeated upload until these bytes are deleted.
      await blobStore.remove(record.id);
      replaceWithTombstone(transaction, record);
    } else {
      transaction.update(reference, { referenceCheckAt: null });
    }
  });
}

/**
 * Checks each upload whose `referenceCheckAt` has passed, once, and deletes it unless a document references it. A draft
 * or a queued message loses nothing: the app keeps its own copy of each photo, and repeats the upload when it sends.
 */
export function deleteUnreferencedUploads(blobStore: BlobStore, currentTime: Date): Promise<void> {
  return processEachDocument(
    firestore.collection('media').where('referenceCheckAt', '<=', currentTime).orderBy('referenceCheckAt'),
    ({ ref }) => deleteIfUnreferenced(blobStore, ref, currentTime),
  );
}
