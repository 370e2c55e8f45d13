import { getReadMarkerId, type Message, messageSchema, readMarkerSchema } from '@chaikha/domain';
import { useQuery } from '@tanstack/react-query';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { useEffect } from 'react';

import { getCacheKey, type ListDefinition, type QueryResult, useApi, useLiveDocument, useLiveQuery } from '@/api';
import { BADGE_QUERY_LIMIT } from '@/components';
import { useHome, useIsScreenVisible, useSession } from '@/session';

import { type Chat, getOfficeChat } from './chats';

const MAX_TIMESTAMP = Date.UTC(9999, 0);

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
  return marker === undefined ? MAX_TIMESTAMP : (marker?.lastReadAt ?? 0);
}

/** The selected home's unread office messages, up to `BADGE_QUERY_LIMIT`. */
export function useOfficeChatUnreadCount(): number {
  const { restClient } = useApi();
  const chat = getOfficeChat(useHome());
  const lastReadAt = useLastReadTime(chat);
  const definition: ListDefinition<Message> = {
    scopeId: chat.scopeId,
    path: `chats/${chat.id}/messages`,
    name: 'newestUnread',
    filters: [
      ['hidden', '==', false],
      ['senderType', '==', 'office'],
      ['createdAt', '>', new Date(lastReadAt)],
    ],
    orderBy: ['createdAt', 'desc'],
    limit: 1,
    schema: messageSchema,
    isPersisted: true,
  };
  const { data: messages, isLive } = useLiveQuery(definition);
  // The cached result can be that of an earlier marker.
  const newestUnreadId = messages?.find(({ createdAt }) => createdAt > lastReadAt)?.id;

  // The server bills a count as one read, where a listener would deliver every unread message.
  const { data: countResult, refetch } = useQuery({
    queryKey: getCacheKey({ ...definition, name: 'unreadCount' }),
    queryFn: async () => ({ lastReadAt, count: await restClient.countDocuments(definition, BADGE_QUERY_LIMIT) }),
    enabled: false,
    // `refetch` replaces a request in flight only when the query has data.
    initialData: { lastReadAt, count: 1 },
  });
  useEffect(() => {
    if (isLive && newestUnreadId) void refetch();
  }, [isLive, newestUnreadId, refetch]);

  if (!newestUnreadId) return 0;
  return countResult.lastReadAt === lastReadAt ? countResult.count : 1;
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
