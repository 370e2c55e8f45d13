import type { Post } from '@chaikha/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack, QueryContent } from '@/components';
import { ContentActions } from '@/features/moderation/ContentActions';
import { HomeDetailScreen } from '@/session';

import { PostSkeleton } from '../PostSkeleton';
import { usePost } from '../queries';
import { PostThread } from './PostThread';

export function PostScreen() {
  const { t } = useTranslation();
  const { postId } = useLocalSearchParams<{ postId: string }>();
  const query = usePost(postId);
  // Held here, because the listener can report a deletion before the dialog that requested it has finished.
  const [selectedPost, setSelectedPost] = useState<Post | null>(null);

  return (
    <HomeDetailScreen title={t('community.post.title')} updatedAt={query.updatedAt}>
      {query.data ? (
        <PostThread key={postId} post={query.data} onOpenActions={setSelectedPost} />
      ) : (
        <QueryContent query={query} skeleton={<PostSkeleton />} />
      )}
      {selectedPost && (
        <ContentActions type="post" content={selectedPost} onRemoved={goBack} onDismiss={() => setSelectedPost(null)} />
      )}
    </HomeDetailScreen>
  );
}
