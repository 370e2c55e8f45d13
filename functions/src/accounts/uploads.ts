import type { ResidentMediaKind } from '@chaikha/domain';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { firestore } from '../core/database';
import { forEachPage } from '../core/pages';
import type { BlobStore } from '../core/services';
import { deleteOwnedMedia } from '../media/deletion';
import { getReferenceQuery } from '../media/references';

const UNIT_RECORD_KINDS: readonly ResidentMediaKind[] = ['slip', 'repair'];

/** Keeps, without an owner, the uploads that a remaining document references, and deletes the others. */
export function anonymizeOrDeleteUploads(
  blobStore: BlobStore,
  userId: string,
  shouldDeleteContent: boolean,
): Promise<void> {
  async function anonymizeOrDeleteUpload(media: QueryDocumentSnapshot) {
    const kind: ResidentMediaKind = media.get('kind');
    const canRemain = !shouldDeleteContent || UNIT_RECORD_KINDS.includes(kind);
    if (canRemain && !(await getReferenceQuery(media).get()).empty) await media.ref.update({ ownerId: null });
    else await deleteOwnedMedia(blobStore, { keys: [media.id], ownerId: userId, kind });
  }

  return forEachPage(firestore.collection('media').where('ownerId', '==', userId), (uploads) =>
    Promise.all(uploads.map(anonymizeOrDeleteUpload)),
  );
}
