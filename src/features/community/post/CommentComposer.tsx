import type { Comment, Post } from '@chaikha/domain';
import { useTranslation } from 'react-i18next';

import { useApi, useIsOnline } from '@/api';
import { ErrorNotice, useSubmission } from '@/components';
import { Composer } from '@/features/chat/composer/Composer';
import { type ContentInput, useContentDraft } from '@/features/chat/composer/useContentDraft';
import { createContent } from '@/features/moderation/content';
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

  const submission = useSubmission({
    sendRequest: ({ id, text }: ContentInput) =>
      createContent(api, `comments/${id}`, { authorId, projectId, postId, text }),
    isCommitted: comments.some(({ id }) => id === draft.id),
    onDone() {
      draft.discard();
      submission.reset();
      onSent(draft.id);
    },
  });

  return (
    <Composer
      draft={draft}
      label={t('community.comments.placeholder')}
      placeholder={isOnline ? undefined : t('community.comments.offline')}
      isSending={submission.isBusy}
      isSendDisabled={!isOnline}
      onSend={submission.submit}
    >
      <ErrorNotice error={submission.error} />
    </Composer>
  );
}
