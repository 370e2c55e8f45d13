import type { Message } from '@chaikha/domain';
import { useRef, useState } from 'react';
import { type FlatList, ScrollView, StyleSheet, View } from 'react-native';

import type { PagedQueryResult } from '@/api';
import { EmptyState, type EmptyStateProps, QueryPlaceholder, StaleDataNotice } from '@/components';
import { ContentActions } from '@/features/moderation/ContentActions';
import { useSession } from '@/session';
import { useClientSelector } from '@/store';
import { spacing } from '@/theme';

import type { Chat } from '../chats';
import { ComposerLayout } from '../composer/ComposerLayout';
import { MessageComposer } from '../composer/MessageComposer';
import { useSentMessages } from '../outbox/sent-messages';
import { MessageList } from './MessageList';
import { createThreadRows, type ThreadRow } from './thread-rows';
import { ThreadSkeleton } from './ThreadSkeleton';

interface ChatThreadProps {
  chat: Chat;
  query: PagedQueryResult<Message>;
  empty: EmptyStateProps;
  /** Fills the composer when it has no text. */
  initialText?: string;
}

/** The messages of the office chat or the room, with the resident's unsent ones, above the composer. */
export function ChatThread({ chat, query, empty, initialText }: ChatThreadProps) {
  const { user } = useSession();
  const outbox = useClientSelector((state) => state.outbox);
  const sentMessages = useSentMessages(chat);
  const listRef = useRef<FlatList<ThreadRow>>(null);
  const [selectedMessage, setSelectedMessage] = useState<Message | null>(null);

  const isRoom = chat.kind === 'room_chat';
  const rows = createThreadRows({
    messages: query.data ?? [],
    updatedAt: query.updatedAt ?? 0,
    sentMessages,
    queuedMessages: outbox.filter(({ chatId }) => chatId === chat.id),
    author: user,
  });
  const scrollToLatest = () => listRef.current?.scrollToOffset({ offset: 0 });

  return (
    <ComposerLayout
      hasTabBar={isRoom}
      composer={<MessageComposer chat={chat} initialText={initialText} onQueued={scrollToLatest} />}
    >
      {query.error && query.data && (
        <View style={styles.notice}>
          <StaleDataNotice query={query} />
        </View>
      )}
      {rows.length > 0 ? (
        <MessageList
          listRef={listRef}
          rows={rows}
          query={query}
          isRoom={isRoom}
          onOpenActions={setSelectedMessage}
          onJumpToLatest={scrollToLatest}
        />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.placeholder}>
          {query.data && !query.hasMore ? (
            <EmptyState {...empty} />
          ) : (
            <QueryPlaceholder query={query} skeleton={<ThreadSkeleton />} />
          )}
        </ScrollView>
      )}
      {selectedMessage && (
        <ContentActions
          type="message"
          content={selectedMessage}
          isPrivate={!isRoom}
          onDismiss={() => setSelectedMessage(null)}
        />
      )}
    </ComposerLayout>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  placeholder: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
});
