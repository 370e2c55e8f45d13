import { commentSchema, type Post, postSchema } from '@chaikha/domain';

import type { QueryResult } from '@/api';
import { useBlocks } from '@/features/moderation';
import { HIDDEN_CONTENT_LIMIT, useContentPages, useUnblockedContent } from '@/features/moderation/content-queries';
import { useHome, useProjectDocument, useSession } from '@/session';

/** Newest first. */
export function usePosts() {
  const { userId } = useSession();
  const { projectId } = useHome();
  const query = useContentPages(
    {
      scopeId: projectId,
      path: 'posts',
      name: 'visible',
      filters: [
        ['projectId', '==', projectId],
        ['hidden', '==', false],
      ],
      orderBy: ['createdAt', 'desc'],
      schema: postSchema,
      isPersisted: true,
    },
    {
      scopeId: projectId,
      path: 'posts',
      name: 'hidden',
      filters: [
        ['projectId', '==', projectId],
        ['authorId', '==', userId],
        ['hidden', '==', true],
      ],
      orderBy: ['createdAt', 'desc'],
      limit: HIDDEN_CONTENT_LIMIT,
      schema: postSchema,
      isPersisted: true,
    },
  );
  return useUnblockedContent(query);
}

/** Newest first. */
export function useComments(postId: string) {
  const { userId } = useSession();
  const { projectId } = useHome();
  const query = useContentPages(
    {
      scopeId: projectId,
      path: 'comments',
      name: `visible:${postId}`,
      filters: [
        ['projectId', '==', projectId],
        ['postId', '==', postId],
        ['hidden', '==', false],
      ],
      orderBy: ['createdAt', 'desc'],
      schema: commentSchema,
    },
    {
      scopeId: projectId,
      path: 'comments',
      name: `hidden:${postId}`,
      filters: [
        ['projectId', '==', projectId],
        ['postId', '==', postId],
        ['authorId', '==', userId],
        ['hidden', '==', true],
      ],
      orderBy: ['createdAt', 'desc'],
      limit: HIDDEN_CONTENT_LIMIT,
      schema: commentSchema,
    },
  );
  return useUnblockedContent(query);
}

/** A blocked user's post counts as missing. */
export function usePost(postId: string): QueryResult<Post | null> {
  const query = useProjectDocument('posts', postId, postSchema);
  const blocks = useBlocks();
  if (!blocks.data) return { ...blocks, data: undefined };
  return blocks.data.some(({ blockedId }) => blockedId === query.data?.authorId) ? { ...query, data: null } : query;
}
