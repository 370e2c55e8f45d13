import { getOfficeChatId, getRoomChatId, photoKeysSchema } from '@chaikha/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';

import { firestore } from '../core/database';
import type { BlobStore } from '../core/services';
import type { DocumentChange } from '../core/trigger';
import { deleteOwnedMedia } from '../media/deletion';
import { createNotifications } from '../notifications/inbox';
import { deleteContentReports } from './content-reports';

const OFFICE_CHAT_PREFIX = getOfficeChatId('');
const ROOM_CHAT_PREFIX = getRoomChatId('');

async function notifyOfficeMessage(chatId: string, { ref }: DocumentSnapshot): Promise<void> {
  const membershipReference = firestore.doc(`memberships/${chatId.slice(OFFICE_CHAT_PREFIX.length)}`);

  await firestore.runTransaction(async (transaction) => {
    const [message, membership] = await Promise.all([transaction.get(ref), transaction.get(membershipReference)]);
    if (!message.exists || !membership.exists || message.get('isImported') || message.get('hidden')) return;

    await createNotifications(transaction, [membership], {
      eventType: 'office_message_received',
      refId: chatId,
      occurrenceId: message.id,
      title: z.string().parse(message.get('text')),
    });
  });
}

async function handleMessageDeletion(blobStore: BlobStore, chatId: string, message: DocumentSnapshot): Promise<void> {
  // The outbox may have sent the message again under the same id since this event.
  if ((await message.ref.get()).exists) return;

  const isRoomMessage = chatId.startsWith(ROOM_CHAT_PREFIX);
  if (isRoomMessage) await deleteContentReports(chatId.slice(ROOM_CHAT_PREFIX.length), 'message', message.id);
  await deleteOwnedMedia(blobStore, {
    keys: photoKeysSchema.parse(message.get('photoKeys')),
    ownerId: message.get('authorId'),
    kind: isRoomMessage ? 'room_chat' : 'office_chat',
  });
}

export async function handleMessageChange(blobStore: BlobStore, { before, after }: DocumentChange): Promise<void> {
  const chatId = after.ref.parent.parent?.id ?? '';

  if (!after.exists) {
    await handleMessageDeletion(blobStore, chatId, before);
  } else if (!before.exists && chatId.startsWith(OFFICE_CHAT_PREFIX) && after.get('senderType') === 'office') {
    await notifyOfficeMessage(chatId, after);
  }
}
