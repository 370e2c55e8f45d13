import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi } from '@/api';
import { useSubmission } from '@/components';
import type { ContentDraft, ContentInput } from '@/features/chat/composer/useContentDraft';
import { createContent } from '@/features/moderation/content';
import { useHome, useSession } from '@/session';

import { usePosts } from '../queries';

export function usePostSubmission(draft: ContentDraft) {
  const { t } = useTranslation();
  const api = useApi();
  const { userId: authorId } = useSession();
  const { id: membershipId, projectId } = useHome();
  const posts = usePosts().data ?? [];
  const [uploadedKeys, setUploadedKeys] = useState<string[]>([]);

  const submission = useSubmission({
    async sendRequest({ id, text, photoKeys }: ContentInput) {
      for (const key of photoKeys.filter((photoKey) => !uploadedKeys.includes(photoKey))) {
        await api.mediaStore.upload(key, 'post', membershipId);
        setUploadedKeys((keys) => [...keys, key]);
      }
      await createContent(api, `posts/${id}`, { authorId, projectId, text, photoKeys, commentCount: 0 });
    },
    isCommitted: posts.some(({ id }) => id === draft.id),
    successMessage: t('community.newPost.published'),
    onDone() {
      draft.discard();
      router.dismissTo({ pathname: '/community', params: { tab: 'feed', publishedPostId: draft.id } });
    },
  });

  return { ...submission, uploadedCount: draft.photoKeys.filter((key) => uploadedKeys.includes(key)).length };
}
