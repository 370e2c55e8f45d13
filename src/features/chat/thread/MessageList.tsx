import type { Message } from '@chaikha/domain';
import { type RefObject, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type NativeScrollEvent, type NativeSyntheticEvent, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { PAGE_SIZE, type PagedQueryResult } from '@/api';
import { Button, IconButton, QueryPlaceholder } from '@/components';
import { useSession } from '@/session';
import { createStyles, radius, shadows, spacing } from '@/theme';

import { MessageRow } from './MessageRow';
import type { ThreadRow } from './thread-rows';
import { ThreadSkeleton } from './ThreadSkeleton';

/** Within this distance of the latest message the list follows new ones; beyond it, it holds still. */
const FOLLOW_DISTANCE = 120;
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_DISTANCE };

interface MessageListProps {
  listRef: RefObject<FlatList<ThreadRow> | null>;
  rows: ThreadRow[];
  query: PagedQueryResult<Message>;
  isRoom: boolean;
  onOpenActions(message: Message): void;
  onJumpToLatest(): void;
}

/**
 * An inverted FlatList, which FlashList 2.0 has no counterpart of. Offset 0 is the latest message, so neither an older
 * page nor the keyboard moves what is being read.
 */
export function MessageList({ listRef, rows, query, isRoom, onOpenActions, onJumpToLatest }: MessageListProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { userId } = useSession();
  /** The time of the latest message when the resident scrolled away from it; null while it is in view. */
  const [lastSeenAt, setLastSeenAt] = useState<number | null>(null);

  const latestCreatedAt = query.data?.[0]?.createdAt ?? 0;
  const newCount = rows.filter(
    ({ message }) => lastSeenAt !== null && message.createdAt > lastSeenAt && message.authorId !== userId,
  ).length;
  const loadMore = query.hasMore && query.isLive ? query.loadMore : undefined;

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    setLastSeenAt(nativeEvent.contentOffset.y > FOLLOW_DISTANCE ? (lastSeenAt ?? latestCreatedAt) : null);
  }

  return (
    <>
      <FlatList
        ref={listRef}
        testID="message-list"
        inverted
        data={rows}
        keyExtractor={({ message }) => message.id}
        renderItem={({ item }) => (
          <MessageRow
            {...item}
            isOwn={item.message.authorId === userId}
            isInRoom={isRoom}
            onOpenActions={onOpenActions}
          />
        )}
        ListFooterComponent={
          <View>
            {!query.data && <QueryPlaceholder query={query} skeleton={<ThreadSkeleton />} />}
            {query.data && loadMore && <ActivityIndicator aria-label={t('common.loading')} style={styles.spinner} />}
          </View>
        }
        initialNumToRender={PAGE_SIZE}
        onEndReached={loadMore}
        onEndReachedThreshold={0.3}
        onScroll={handleScroll}
        scrollEventThrottle={100}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {lastSeenAt !== null && (
        <View style={styles.jumpButton}>
          {newCount > 0 ? (
            <Button
              isCompact
              icon="arrow-down"
              label={t('chat.newMessages', { count: newCount })}
              onPress={onJumpToLatest}
            />
          ) : (
            <IconButton
              icon="arrow-down"
              variant="tinted"
              accessibilityLabel={t('chat.jumpToLatest')}
              onPress={onJumpToLatest}
            />
          )}
        </View>
      )}
    </>
  );
}

const useStyles = createStyles(() => ({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  spinner: { padding: spacing.lg },
  jumpButton: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    borderRadius: radius.full,
    boxShadow: shadows.raised,
  },
}));
