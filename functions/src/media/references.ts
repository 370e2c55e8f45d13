import { getOfficeChatId, getRoomChatId, type ResidentMediaKind } from '@chaikha/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { firestore } from '../core/database';

function getMessageQuery(chatId: string, photoKey: string) {
  return firestore
    .doc(`chats/${chatId}`)
    .collection('messages')
    .where('photoKeys', 'array-contains', photoKey)
    .limit(1);
}

/** Returns the query for a document that references the resident's upload `media`. */
export function getReferenceQuery(media: DocumentSnapshot) {
  const kind: ResidentMediaKind = media.get('kind');
  switch (kind) {
    case 'slip':
      return firestore.collection('paymentReports').where('slipKey', '==', media.id).limit(1);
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
