import { type ContentType, getRoomChatId } from '@chaikha/domain';

export interface ContentTarget {
  projectId: string;
  targetType: ContentType;
  targetId: string;
}

export function getContentPath({ projectId, targetType, targetId }: ContentTarget): string {
  const collectionPaths = { post: 'posts', comment: 'comments', message: `chats/${getRoomChatId(projectId)}/messages` };
  return `${collectionPaths[targetType]}/${targetId}`;
}
