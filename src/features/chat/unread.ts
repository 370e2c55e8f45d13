import { getReadMarkerId, type Message, messageSchema, readMarkerSchema } from '@chaikha/domain';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { useEffect } from 'react';

import { type QueryResult, useApi, useLiveDocument, useLiveQuery } from '@/api';
import { BADGE_QUERY_LIMIT } from '@/components';
import { useHome, useIsScreenVisible, useSession } from '@/session';

import { type Chat, getOfficeChat } from './chats';

const END_OF_TIME = Date.UTC(9999, 0);

/** Until the read marker is known, no message is newer than the result, so none is read or counted in vain. */
function useLastReadTime(chat: Chat): number {
  const { userId } = useSession();
  const marker = useLiveDocument({
    scopeId: chat.scopeId,
    path: 'readMarkers',
    id: getReadMarkerId(userId, chat.id),
    schema: readMarkerSchema,
    isPersisted: true,
  }).data;
  return marker === undefined ? END_OF_TIME : (marker?.lastReadAt ?? 0);
}

/** The selected home's unread office messages, up to `BADGE_QUERY_LIMIT`. */
export function useOfficeChatUnreadCount(): number {
  const chat = getOfficeChat(useHome());
  const lastReadAt = useLastReadTime(chat);
  const { data: messages = [] } = useLiveQuery({
    scopeId: chat.scopeId,
    path: `chats/${chat.id}/messages`,
    name: 'unread',
    filters: [
      ['hidden', '==', false],
      ['senderType', '==', 'office'],
      ['createdAt', '>', new Date(lastReadAt)],
    ],
    orderBy: ['createdAt', 'desc'],
    limit: BADGE_QUERY_LIMIT,
    schema: messageSchema,
    isPersisted: true,
  });
  // The cached result can be that of an earlier marker.
  return messages.filter(({ createdAt }) => createdAt > lastReadAt).length;
}

/** Moves the read marker of `chat` while the resident can see an unread office message in `messages`. */
export function useReadMarkerUpdate(chat: Chat, messages: QueryResult<Message[]>) {
  const { firestore } = useApi();
  const { userId } = useSession();
  const lastReadAt = useLastReadTime(chat);
  // The marker takes the server's time, so one written from a cached list would cover messages that were never shown.
  const isReading = useIsScreenVisible() && messages.isLive;
  const unreadId = messages.data?.find(
    ({ senderType, createdAt }) => senderType === 'office' && createdAt > lastReadAt,
  )?.id;

  useEffect(() => {
    if (!isReading || !unreadId) return;
    const reference = doc(firestore, 'readMarkers', getReadMarkerId(userId, chat.id));
    setDoc(reference, { userId, chatId: chat.id, lastReadAt: serverTimestamp() }).catch((error) =>
      console.warn(`The read marker of chat ${chat.id} could not be written.`, error),
    );
  }, [isReading, unreadId, firestore, userId, chat.id]);
}
