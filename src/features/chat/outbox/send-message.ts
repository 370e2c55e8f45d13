import { FirebaseError } from 'firebase/app';
import pRetry from 'p-retry';

import { type Api, getErrorReason, isTransientError } from '@/api';
import { createContent } from '@/features/moderation/content-writes';
import type { QueuedMessage } from '@/store';

import type { Chat } from '../chats';

const BACKOFF_OPTIONS = { forever: true, minTimeout: 1000, maxTimeout: 30_000 };

/** Firestore's codes without a reason of their own, such as `aborted` and `deadline-exceeded`, can pass too. */
function canRetry(error: unknown): boolean {
  if (isTransientError(error)) return true;
  return error instanceof FirebaseError && getErrorReason(error) === 'unknown' && error.code !== 'invalid-argument';
}

interface Delivery {
  chat: Chat;
  message: QueuedMessage;
  authorId: string;
  signal: AbortSignal;
}

/** Retries until the message exists on the server. Rejects when the server refuses it or `signal` aborts. */
export async function sendMessage({ firestore, mediaStore }: Api, { chat, message, authorId, signal }: Delivery) {
  const { id, text, photoKeys, membershipId } = message;
  const retryOptions = { ...BACKOFF_OPTIONS, signal, shouldRetry: canRetry };

  for (const key of photoKeys) await pRetry(() => mediaStore.upload(key, chat.kind, membershipId), retryOptions);
  const fields = { authorId, senderType: 'resident', text, photoKeys };
  await pRetry(() => createContent(firestore, `chats/${chat.id}/messages/${id}`, fields), retryOptions);
}
