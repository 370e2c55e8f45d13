import { MAX_DAILY_UPLOAD_COUNT } from '@chaikha/domain';
import type { DecodedIdToken } from 'firebase-admin/auth';
import type { Transaction } from 'firebase-admin/firestore';

import { runRequestTransaction } from '../core/callable';
import { consumeDailyQuota } from '../core/counter';
import { firestore } from '../core/database';
import { computeHash } from '../core/hash';
import { createRefusal } from '../core/refusal';
import type { BlobStore } from '../core/services';
import { requireContentType } from './content-type';
import { getMediaReference, getTombstoneReference, OFFICE_OWNER_ID } from './media-record';
import { requireRequesterId } from './requester';
import { getReferenceCheckTime } from './unreferenced-uploads';
import { getUploadScope } from './upload-scope';

interface Upload {
  key: string;
  query: unknown;
  content: Buffer;
}

export function getUploadCounterReference(userId: string) {
  return firestore.doc(`uploadCounters/${userId}`);
}

async function countUpload(transaction: Transaction, userId: string, currentTime: Date): Promise<void> {
  if (!(await consumeDailyQuota(transaction, getUploadCounterReference(userId), MAX_DAILY_UPLOAD_COUNT, currentTime))) {
    throw createRefusal('media_quota_exceeded', `The limit is ${MAX_DAILY_UPLOAD_COUNT} uploads a day.`);
  }
}

export async function uploadMedia(blobStore: BlobStore, token: DecodedIdToken, { key, query, content }: Upload) {
  const reference = getMediaReference(key);
  const contentHash = computeHash(content);

  // The record claims the key before any byte is stored, so the bytes under a key can only be rewritten identically.
  await runRequestTransaction(async (transaction) => {
    const ownerId = await requireRequesterId(transaction, token);
    const scope = await getUploadScope(transaction, ownerId, query);
    const contentType = requireContentType(scope.kind, content);
    const identity = { ownerId, contentHash, ...scope };

    const record = await transaction.get(reference);
    const tombstone = await transaction.get(getTombstoneReference(key));
    const isConflict = record.exists
      ? Object.entries(identity).some(([field, value]) => record.get(field) !== value)
      : tombstone.exists && (tombstone.get('ownerId') !== ownerId || tombstone.get('contentHash') !== contentHash);
    if (isConflict) throw createRefusal('id_conflict', `Key ${key} was used for another file.`);

    const currentTime = new Date();
    const isResident = ownerId !== OFFICE_OWNER_ID;
    const referenceCheckAt = isResident ? getReferenceCheckTime(currentTime) : null;
    if (record.exists) {
      transaction.update(reference, { referenceCheckAt });
      return;
    }

    if (isResident) await countUpload(transaction, ownerId, currentTime);
    transaction.create(reference, {
      ...identity,
      contentType,
      size: content.length,
      createdAt: currentTime,
      referenceCheckAt,
    });
  });
  await blobStore.write(key, content);

  // A deletion that ran during the write found no bytes to remove.
  if (!(await reference.get()).exists) {
    await blobStore.remove(key);
    throw createRefusal('not_found', `Key ${key} was deleted during the upload.`);
  }
}
