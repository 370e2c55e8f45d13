import { getOfficeChatId, getRoomChatId, type ResidentMediaKind } from '@chaikha/domain';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { firestore } from '../core/database';
import { forEachPage } from '../core/pages';
import type { BlobStore } from '../core/services';
import { deleteOwnedMedia, getSlipReportQuery } from '../media/deletion';

const UNIT_RECORD_KINDS: readonly ResidentMediaKind[] = ['slip', 'repair'];

function getMessageQuery(chatId: string, photoKey: string) {
  return firestore
    .doc(`chats/${chatId}`)
    .collection('messages')
    .where('photoKeys', 'array-contains', photoKey)
    .limit(1);
}

function getReferenceQuery(kind: ResidentMediaKind, media: QueryDocumentSnapshot) {
  switch (kind) {
    case 'slip':
      return getSlipReportQuery(media.id);
    case 'repair':
      return firestore.collection('repairRequests').where('photoKeys', 'array-contains', media.id).limit(1);
    case 'post':
      return firestore.collection('posts').where('photoKeys', 'array-contains', media.id).limit(1);
    case 'office_chat':
      return getMessageQuery(getOfficeChatId(media.get('membershipId')), media.id);
    case 'room_chat':
      return getMessageQuery(getRoomChatId(media.get('projectId')), media.id);
  }
}

/** Keeps, without an owner, the uploads that a remaining document shows, and deletes the others. */
export function anonymizeOrDeleteUploads(
  blobStore: BlobStore,
  userId: string,
  shouldDeleteContent: boolean,
): Promise<void> {
  async function anonymizeOrDeleteUpload(media: QueryDocumentSnapshot) {
    const kind: ResidentMediaKind = media.get('kind');
    const canRemain = !shouldDeleteContent || UNIT_RECORD_KINDS.includes(kind);
    if (canRemain && !(await getReferenceQuery(kind, media).get()).empty) await media.ref.update({ ownerId: null });
    else await deleteOwnedMedia(blobStore, { keys: [media.id], ownerId: userId, kind });
  }

  return forEachPage(firestore.collection('media').where('ownerId', '==', userId), (uploads) =>
    Promise.all(uploads.map(anonymizeOrDeleteUpload)),
  );
}
