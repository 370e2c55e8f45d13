import { getMembershipId, getProjectMemberId, getRoomChatId } from '@chaikha/domain';
import type { DecodedIdToken } from 'firebase-admin/auth';
import type { Timestamp, Transaction } from 'firebase-admin/firestore';

import { firestore, parseSnapshot } from '../core/database';
import { createRefusal } from '../core/refusal';
import type { BlobStore } from '../core/services';
import { getMediaReference, type MediaRecord, mediaRecordSchema, OFFICE_OWNER_ID } from './media-record';
import { requireRequesterId } from './requester';

/** Matches the author too: someone else's content that names the key must not decide who sees the photo. */
function getHiddenContentQuery({ id, kind, ownerId, projectId }: MediaRecord) {
  if (kind === 'post') {
    return firestore
      .collection('posts')
      .where('photoKeys', 'array-contains', id)
      .where('authorId', '==', ownerId)
      .where('hidden', '==', true)
      .limit(1);
  }
  return firestore
    .doc(`chats/${getRoomChatId(projectId)}`)
    .collection('messages')
    .where('photoKeys', 'array-contains', id)
    .where('authorId', '==', ownerId)
    .where('hidden', '==', true)
    .limit(1);
}

/** Mirrors the rules of the documents that show each kind of file. */
async function canResidentRead(transaction: Transaction, userId: string, media: MediaRecord): Promise<boolean> {
  const readDocument = (path: string) => transaction.get(firestore.doc(path));

  /** `eventTime`, in epoch milliseconds, must be within the member's history. */
  async function isUnitMember(unitId: string | null | undefined, eventTime = Infinity): Promise<boolean> {
    if (!unitId) return false;
    const membership = await readDocument(`memberships/${getMembershipId(userId, unitId)}`);
    const historyStartAt: Timestamp | undefined = membership.get('historyStartAt');
    return historyStartAt !== undefined && historyStartAt.toMillis() <= eventTime;
  }

  switch (media.kind) {
    case 'slip':
      return media.ownerId === userId && isUnitMember(media.unitId);
    case 'receipt':
      return isUnitMember(media.unitId);
    case 'repair':
      return isUnitMember(media.unitId, media.createdAt);
    case 'office_chat':
      return (await readDocument(`memberships/${media.membershipId}`)).get('userId') === userId;
    case 'package': {
      const record = await readDocument(`packages/${media.recordId}`);
      const eventTime = record.get('status') === 'waiting' ? Infinity : (record.get('collectedAt')?.toMillis() ?? 0);
      return isUnitMember(record.get('unitId'), eventTime);
    }
    case 'vehicle': {
      const record = await readDocument(`vehicleVisits/${media.recordId}`);
      return isUnitMember(record.get('unitId'), record.get('entryAt')?.toMillis() ?? 0);
    }
    case 'post':
    case 'room_chat': {
      const projectMember = await readDocument(`projectMembers/${getProjectMemberId(userId, media.projectId)}`);
      if (!projectMember.exists) return false;
      return media.ownerId === userId || (await transaction.get(getHiddenContentQuery(media))).empty;
    }
  }
}

export async function downloadMedia(blobStore: BlobStore, token: DecodedIdToken, key: string) {
  const readableMedia = await firestore.runTransaction(
    async (transaction) => {
      const requesterId = await requireRequesterId(transaction, token);
      const media = parseSnapshot(mediaRecordSchema, await transaction.get(getMediaReference(key)));
      if (!media || requesterId === OFFICE_OWNER_ID) return media;
      return (await canResidentRead(transaction, requesterId, media)) ? media : null;
    },
    { readOnly: true },
  );

  const content = readableMedia && (await blobStore.read(key));
  if (!content) throw createRefusal('not_found', `Key ${key} does not exist or is not readable by the caller.`);
  return { content, contentType: readableMedia.contentType };
}
