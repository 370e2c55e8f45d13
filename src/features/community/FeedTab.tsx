import type { Post } from '@chaikha/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '@/api';
import { Button, QueryList } from '@/components';
import { ContentActions } from '@/features/moderation/ContentActions';
import { shadows, size, spacing } from '@/theme';

import { CommunityFrame } from './CommunityFrame';
import { PostCard } from './PostCard';
import { PostSkeleton } from './PostSkeleton';
import { usePosts } from './queries';

function openPost({ id: postId }: Post) {
  router.navigate({ pathname: '/posts/[postId]', params: { postId } });
}

export function FeedTab() {
  const { t } = useTranslation();
  const { publishedPostId } = useLocalSearchParams<{ publishedPostId?: string }>();
  const query = usePosts();
  const isOnline = useIsOnline();
  const [selectedPost, setSelectedPost] = useState<Post | null>(null);

  return (
    <CommunityFrame updatedAt={query.updatedAt}>
      <QueryList
        // Other people's posts leave the list where it is; the resident's own starts it again from the top.
        key={publishedPostId}
        query={query}
        layout="separate"
        renderItem={(post) => <PostCard post={post} onOpen={openPost} onOpenActions={setSelectedPost} />}
        skeleton={<PostSkeleton postCount={3} />}
        empty={{
          icon: 'people-outline',
          title: t('community.feed.emptyTitle'),
          message: t('community.feed.emptyMessage'),
        }}
        bottomPadding={size.control}
      />
      <Button
        icon="create-outline"
        label={t('community.newPost.title')}
        isDisabled={!isOnline}
        onPress={() => router.navigate('/new-post')}
        style={[styles.newPostButton, isOnline && styles.raised]}
      />
      {selectedPost && <ContentActions type="post" content={selectedPost} onDismiss={() => setSelectedPost(null)} />}
    </CommunityFrame>
  );
}

const styles = StyleSheet.create({
  newPostButton: { position: 'absolute', right: spacing.lg, bottom: spacing.lg, paddingHorizontal: 20 },
  raised: { boxShadow: shadows.raised },
});
