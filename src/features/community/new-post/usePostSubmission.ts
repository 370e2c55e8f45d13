import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useApi } from '@/api';
import type { ContentDraft, ContentSubmission } from '@/features/chat/composer/useContentDraft';
import { createContent } from '@/features/moderation/content-writes';
import { useHome, useSession } from '@/session';

import { usePosts } from '../queries';

export function usePostSubmission(draft: ContentDraft) {
  const api = useApi();
  const { userId: authorId } = useSession();
  const { id: membershipId, projectId } = useHome();
  const [uploadedKeys, setUploadedKeys] = useState<string[]>([]);

  const mutation = useMutation({
    async mutationFn({ id, text, photoKeys }: ContentSubmission) {
      for (const key of photoKeys.filter((photoKey) => !uploadedKeys.includes(photoKey))) {
        await api.mediaStore.upload(key, 'post', membershipId);
        setUploadedKeys((keys) => [...keys, key]);
      }
      await createContent(api, `posts/${id}`, { authorId, projectId, text, photoKeys, commentCount: 0 });
    },
  });

  // The feed shows the commit even when the response was lost, or the app was closed before it came.
  const posts = usePosts().data ?? [];

  return {
    mutation,
    uploadedCount: draft.photoKeys.filter((key) => uploadedKeys.includes(key)).length,
    isPublished: mutation.isSuccess || posts.some(({ id }) => id === draft.id),
  };
}
