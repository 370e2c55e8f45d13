import type { Comment, Post } from '@chaikha/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi, useIsOnline } from '@/api';
import { ErrorNotice } from '@/components';
import { Composer } from '@/features/chat/composer/Composer';
import { type ContentSubmission, useContentDraft } from '@/features/chat/composer/useContentDraft';
import { createContent } from '@/features/moderation/content-writes';
import { useSession } from '@/session';

interface CommentComposerProps {
  post: Post;
  comments: Comment[];
  onSent(commentId: string | undefined): void;
}

export function CommentComposer({ post: { id: postId, projectId }, comments, onSent }: CommentComposerProps) {
  const { t } = useTranslation();
  const api = useApi();
  const { userId: authorId } = useSession();
  const isOnline = useIsOnline();
  const draft = useContentDraft(`comment:${postId}`);

  const mutation = useMutation({
    mutationFn: ({ id, text }: ContentSubmission) =>
      createContent(api, `comments/${id}`, { authorId, projectId, postId, text }),
  });

  // The list shows the commit even when the response was lost.
  const isSent = mutation.isSuccess || comments.some(({ id }) => id === draft.id);
  const finishComment = useEffectEvent(() => {
    draft.discard();
    mutation.reset();
    onSent(draft.id);
  });
  useEffect(() => {
    if (isSent) finishComment();
  }, [isSent]);

  return (
    <Composer
      draft={draft}
      label={t('community.comments.placeholder')}
      placeholder={isOnline ? undefined : t('community.comments.offline')}
      isSending={mutation.isPending}
      isSendDisabled={!isOnline}
      onSend={mutation.mutate}
    >
      <ErrorNotice error={mutation.error} />
    </Composer>
  );
}
