import type { Comment, Message, Post } from '@chaikha/domain';
import { useTranslation } from 'react-i18next';

import type { Api } from '@/api';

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

/** Creates a post, comment or message once. The rules require the author's name as it is at that moment. */
export async function createContent(
  { restClient }: Api,
  path: string,
  fields: Record<string, unknown> & { authorId: string },
) {
  const author = await restClient.getDocument(`users/${fields.authorId}`);
  await restClient.createDocumentOnce(path, { ...fields, authorName: author.get('displayName'), hidden: false });
}
