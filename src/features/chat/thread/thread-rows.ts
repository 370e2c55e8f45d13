import { getDateKey, type Message, MINUTE_MS, type User } from '@chaikha/domain';

import type { QueuedMessage } from '@/store';

import type { SentMessage } from '../outbox/sent-messages';

const MAX_GROUP_GAP_MS = 5 * MINUTE_MS;
/** A list that was current this long after a message was sent, and lacks it, will not receive it. */
const MAX_LISTENER_DELAY_MS = 10_000;

interface ThreadEntry {
  message: Message;
  /** Set while the message is in the outbox. */
  queuedMessage?: QueuedMessage;
}

export interface ThreadRow extends ThreadEntry {
  isDayStart: boolean;
  isGroupStart: boolean;
  isGroupEnd: boolean;
}

interface ThreadSources {
  /** From the listener or its cache, newest first. */
  messages: Message[];
  /** When `messages` was last current, by the phone's clock. */
  updatedAt: number;
  sentMessages: SentMessage[];
  queuedMessages: QueuedMessage[];
  author: Pick<User, 'id' | 'displayName'>;
}

/** Returns each message once, newest first: the outbox, then what was just sent, then the server's list. */
function mergeEntries({ messages, updatedAt, sentMessages, queuedMessages, author }: ThreadSources): ThreadEntry[] {
  const createMessage = ({ id, text, photoKeys }: QueuedMessage, createdAt: number): Message => ({
    id,
    text,
    photoKeys,
    createdAt,
    authorId: author.id,
    authorName: author.displayName,
    senderType: 'resident',
    hidden: false,
  });
  const localEntries = [
    ...sentMessages
      .filter(({ sentAt }) => sentAt + MAX_LISTENER_DELAY_MS > updatedAt)
      .map((sentMessage) => ({ message: createMessage(sentMessage, sentMessage.sentAt) })),
    ...queuedMessages.map((queuedMessage) => ({
      message: createMessage(queuedMessage, queuedMessage.queuedAt),
      queuedMessage,
    })),
  ];

  const knownIds = new Set(messages.map(({ id }) => id));
  const entries: ThreadEntry[] = messages.map((message) => ({ message }));
  for (const entry of localEntries) {
    if (!knownIds.has(entry.message.id)) entries.unshift(entry);
    knownIds.add(entry.message.id);
  }
  return entries;
}

/** A hidden or refused message has a status line of its own. */
function canJoinGroup({ message, queuedMessage }: ThreadEntry): boolean {
  return !message.hidden && !queuedMessage?.refusalReason;
}

/** An unsent message can be older than the rows above it, and must not bring back an earlier day's separator. */
function isOnLaterDay(newer: ThreadEntry, older: ThreadEntry): boolean {
  return getDateKey(newer.message.createdAt) > getDateKey(older.message.createdAt);
}

function isSameGroup(newer: ThreadEntry | undefined, older: ThreadEntry | undefined): boolean {
  if (!newer || !older || !canJoinGroup(newer) || !canJoinGroup(older)) return false;
  return (
    newer.message.authorId !== null &&
    newer.message.authorId === older.message.authorId &&
    !newer.queuedMessage === !older.queuedMessage &&
    newer.message.createdAt - older.message.createdAt <= MAX_GROUP_GAP_MS &&
    !isOnLaterDay(newer, older)
  );
}

/** The rows of a chat, newest first. A group is one author's run of messages, under one name and above one time. */
export function createThreadRows(sources: ThreadSources): ThreadRow[] {
  const entries = mergeEntries(sources);
  return entries.map((entry, index) => {
    const olderEntry = entries[index + 1];
    return {
      ...entry,
      isDayStart: !olderEntry || isOnLaterDay(entry, olderEntry),
      isGroupStart: !isSameGroup(entry, olderEntry),
      isGroupEnd: !isSameGroup(entries[index - 1], entry),
    };
  });
}
