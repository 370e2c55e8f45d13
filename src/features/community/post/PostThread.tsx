import type { Comment, Post } from '@chaikha/domain';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Button,
  QueryPlaceholder,
  SectionTitle,
  SkeletonRows,
  StaleDataNotice,
  useContentPadding,
} from '@/components';
import { ComposerLayout } from '@/features/chat/composer/ComposerLayout';
import { ContentActions } from '@/features/moderation/ContentActions';
import { spacing } from '@/theme';

import { PostCard } from '../PostCard';
import { useComments } from '../queries';
import { CommentComposer } from './CommentComposer';
import { CommentRow } from './CommentRow';

function NoComments({ canComment }: { canComment: boolean }) {
  const { t } = useTranslation();
  return (
    <View style={styles.noComments}>
      <AppText variant="bodyStrong" align="center">
        {t('community.comments.emptyTitle')}
      </AppText>
      {canComment && (
        <AppText color="muted" align="center">
          {t('community.comments.emptyMessage')}
        </AppText>
      )}
    </View>
  );
}

/** A post above its latest comments, oldest first, and the comment field. */
export function PostThread({ post, onOpenActions }: { post: Post; onOpenActions(post: Post): void }) {
  const { t } = useTranslation();
  const padding = useContentPadding();
  const query = useComments(post.id);
  const listRef = useRef<FlashListRef<Comment>>(null);
  const [selectedComment, setSelectedComment] = useState<Comment | null>(null);
  const comments = [...(query.data ?? [])].reverse();
  const canComment = !post.hidden;

  const [sentCommentId, setSentCommentId] = useState<string>();
  const listedSentCommentId = comments.find(({ id }) => id === sentCommentId)?.id;
  useEffect(() => {
    if (listedSentCommentId) listRef.current?.scrollToEnd();
  }, [listedSentCommentId]);

  const header = (
    <View style={styles.header}>
      <PostCard post={post} onOpenActions={onOpenActions} />
      <SectionTitle title={t('community.comments.title')} />
      <StaleDataNotice query={query} />
      {query.hasMore && comments.length > 0 && (
        <Button
          variant="text"
          label={t('community.comments.earlier')}
          isDisabled={!query.isLive}
          onPress={query.loadMore}
        />
      )}
    </View>
  );

  return (
    <ComposerLayout
      composer={canComment && <CommentComposer post={post} comments={comments} onSent={setSentCommentId} />}
    >
      <FlashList
        ref={listRef}
        data={comments}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <CommentRow comment={item} onOpenActions={setSelectedComment} />}
        ListHeaderComponent={header}
        ListEmptyComponent={
          query.data && !query.hasMore ? (
            <NoComments canComment={canComment} />
          ) : (
            <QueryPlaceholder query={query} skeleton={<SkeletonRows rowCount={2} leadingSize={36} />} />
          )
        }
        // Earlier comments open under their button; anchoring would push them and the post off the screen.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ ...padding, paddingBottom: canComment ? spacing.lg : padding.paddingBottom }}
      />
      {selectedComment && (
        <ContentActions type="comment" content={selectedComment} onDismiss={() => setSelectedComment(null)} />
      )}
    </ComposerLayout>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  noComments: { paddingVertical: spacing.xl },
});
