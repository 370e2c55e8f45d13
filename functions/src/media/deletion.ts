import { documentIdSchema, type MediaKind } from '@chaikha/domain';
import type { DecodedIdToken } from 'firebase-admin/auth';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import { runRequestTransaction } from '../core/callable';
import { firestore } from '../core/database';
import { createRefusal } from '../core/refusal';
import type { BlobStore } from '../core/services';
import { getMediaReference, getTombstoneReference, OFFICE_OWNER_ID } from './media-record';
import { getReferenceQuery } from './references';
import { requireRequesterId } from './requester';

export function replaceWithTombstone(transaction: Transaction, record: DocumentSnapshot): void {
  transaction.set(getTombstoneReference(record.id), {
    ownerId: record.get('ownerId'),
    contentHash: record.get('contentHash') ?? null,
  });
  transaction.delete(record.ref);
}

/** Deletes a file for its owner or the office. Repeating the request succeeds. */
export async function deleteRequestedMedia(blobStore: BlobStore, token: DecodedIdToken, key: string): Promise<void> {
  // The record is deleted first, so that no payment report can reference the slip after the check.
  await runRequestTransaction(async (transaction) => {
    const requesterId = await requireRequesterId(transaction, token);
    const record = await transaction.get(getMediaReference(key));
    const recordOrTombstone = record.exists ? record : await transaction.get(getTombstoneReference(key));
    if (!recordOrTombstone.exists || ![recordOrTombstone.get('ownerId'), OFFICE_OWNER_ID].includes(requesterId)) {
      throw createRefusal('not_found', `Key ${key} does not exist or is not the caller's.`);
    }

    if (record.get('kind') === 'slip' && !(await transaction.get(getReferenceQuery(record))).empty) {
      throw createRefusal('media_in_use', `A payment report references slip ${key}.`);
    }
    if (record.exists) replaceWithTombstone(transaction, record);
  });
  await blobStore.remove(key);
}

/** Deletes those of `keys` that have this owner and kind. Content may name any key, so the others are skipped. */
export async function deleteOwnedMedia(
  blobStore: BlobStore,
  { keys, ownerId, kind }: { keys: readonly string[]; ownerId: string | null; kind: MediaKind },
): Promise<void> {
  const validKeys = keys.filter((key) => documentIdSchema.safeParse(key).success);
  await Promise.all(
    validKeys.map(async (key) => {
      const record = await getMediaReference(key).get();
      if (record.get('ownerId') !== ownerId || record.get('kind') !== kind) return;
      // The bytes are deleted first, so that a retried trigger still finds the record.
      await blobStore.remove(key);
      await firestore.runTransaction(async (transaction) => replaceWithTombstone(transaction, record));
    }),
  );
}
