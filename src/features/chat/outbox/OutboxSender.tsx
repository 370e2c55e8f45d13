import type { Membership } from '@chaikha/domain';
import { useEffect, useEffectEvent } from 'react';

import { convertToAppError, useIsOnline } from '@/api';
import { useRuntime, useSession } from '@/session';
import { messageDequeued, messageRefused, type QueuedMessage, useClientSelector } from '@/store';

import { getOfficeChat, getRoomChat } from '../chats';
import { sendMessage } from './send-message';
import { recordSentMessage } from './sent-messages';

/** Sends one message while mounted. */
function MessageSender({ message, home }: { message: QueuedMessage; home: Membership }) {
  const { api, store, persistor, queryClient } = useRuntime();
  const { userId: authorId } = useSession();
  const officeChat = getOfficeChat(home);
  const chat = message.chatId === officeChat.id ? officeChat : getRoomChat(home);

  const deliverMessage = useEffectEvent(async (signal: AbortSignal) => {
    try {
      // Stored first, so that a restart in the middle resumes with the same id instead of restoring the draft.
      await persistor.flush();
      if (signal.aborted) return;
      await sendMessage(api, { chat, message, authorId, signal });
      recordSentMessage(queryClient, chat, message);
      store.dispatch(messageDequeued(message.id));
    } catch (error) {
      if (!signal.aborted) store.dispatch(messageRefused({ id: message.id, reason: convertToAppError(error).reason }));
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    void deliverMessage(controller.signal);
    return () => controller.abort();
  }, []);

  return null;
}

/** The oldest message of each chat that has not been refused. */
function getNextMessages(outbox: QueuedMessage[]): QueuedMessage[] {
  const messages = outbox.filter(({ refusalReason }) => refusalReason === null);
  return messages.filter((message) => message === messages.find(({ chatId }) => chatId === message.chatId));
}

/** Sends the queued messages of every home while mounted, one at a time per chat. */
export function OutboxSender() {
  const { memberships } = useSession();
  const outbox = useClientSelector((state) => state.outbox);
  const messages = useIsOnline() ? getNextMessages(outbox) : [];

  return messages.map((message) => {
    const home = memberships.find(({ id }) => id === message.membershipId);
    return home && <MessageSender key={message.id} message={message} home={home} />;
  });
}
