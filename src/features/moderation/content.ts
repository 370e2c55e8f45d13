import type { Comment, Message, Post } from '@chaikha/domain';
import { useTranslation } from 'react-i18next';

export type Content = Post | Comment | Message;

export function isFromOffice(content: Content): boolean {
  return 'senderType' in content && content.senderType === 'office';
}

/** The name to show for the author of `content`, in the reader's language where it is not a person's own. */
export function useAuthorName(content: Content): string {
  const { t } = useTranslation();
  if (isFromOffice(content)) return t('moderation.office');
  return content.authorId === null ? t('moderation.formerResident') : content.authorName;
}
