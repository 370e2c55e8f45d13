import pRetry from 'p-retry';

import { type Api, isTransientError } from '@/api';
import { createContent } from '@/features/moderation/content';
import type { QueuedMessage } from '@/store';

import type { Chat } from '../chats';

const BACKOFF_OPTIONS = { forever: true, minTimeout: 1000, maxTimeout: 30_000 };

interface Delivery {
  chat: Chat;
  message: QueuedMessage;
  authorId: string;
  signal: AbortSignal;
}

/** Retries until the message exists on the server. Rejects when the server refuses it or `signal` aborts. */
export async function sendMessage(api: Api, { chat, message, authorId, signal }: Delivery) {
  const { id, text, photoKeys, membershipId } = message;
  const retryOptions = { ...BACKOFF_OPTIONS, signal, shouldRetry: isTransientError };

  for (const key of photoKeys) await pRetry(() => api.mediaStore.upload(key, chat.kind, membershipId), retryOptions);
  const fields = { authorId, senderType: 'resident', text, photoKeys };
  await pRetry(() => createContent(api, `chats/${chat.id}/messages/${id}`, fields), retryOptions);
}
