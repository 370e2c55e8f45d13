import { type QueryClient, skipToken, useQuery } from '@tanstack/react-query';

import { type CacheKey, PAGE_SIZE } from '@/api';
import type { QueuedMessage } from '@/store';

import type { Chat } from '../chats';

/**
 * A message that has left the outbox. The commit's response and the listener's snapshot arrive in either order, so the
 * thread shows this copy in between.
 */
export interface SentMessage extends QueuedMessage {
  /** By the phone's clock. */
  sentAt: number;
}

function getSentMessagesKey(chat: Chat): CacheKey {
  return [chat.scopeId, `chats/${chat.id}/messages`, { name: 'sent', isPersisted: true }];
}

export function recordSentMessage(queryClient: QueryClient, chat: Chat, message: QueuedMessage) {
  queryClient.setQueryData<SentMessage[]>(getSentMessagesKey(chat), (messages = []) =>
    [...messages, { ...message, sentAt: Date.now() }].slice(-PAGE_SIZE),
  );
}

/** The latest messages that this phone has sent to `chat`, oldest first. */
export function useSentMessages(chat: Chat): SentMessage[] {
  return useQuery<SentMessage[]>({ queryKey: getSentMessagesKey(chat), queryFn: skipToken }).data ?? [];
}
