import { messageSchema } from '@chaikha/domain';

import { HIDDEN_CONTENT_LIMIT, useContentPages } from '@/features/moderation/content-queries';
import { useSession } from '@/session';

import type { Chat } from './chats';

/** Newest first. */
export function useMessages({ id: chatId, scopeId }: Chat) {
  const { userId } = useSession();
  const path = `chats/${chatId}/messages`;
  return useContentPages(
    {
      scopeId,
      path,
      name: 'visible',
      filters: [['hidden', '==', false]],
      orderBy: ['createdAt', 'desc'],
      schema: messageSchema,
      isPersisted: true,
    },
    {
      scopeId,
      path,
      name: 'hidden',
      filters: [
        ['authorId', '==', userId],
        ['hidden', '==', true],
      ],
      orderBy: ['createdAt', 'desc'],
      limit: HIDDEN_CONTENT_LIMIT,
      schema: messageSchema,
      isPersisted: true,
    },
  );
}
