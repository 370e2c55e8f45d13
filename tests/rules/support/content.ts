import { getRoomChatId } from '@chaikha/domain';
import { serverTimestamp } from 'firebase/firestore';

import { createId } from '../../support/ids';
import { type Actor, actors, PROJECT_ID, seedDocument } from './estate';

export const ROOM_MESSAGES_PATH = `chats/${getRoomChatId(PROJECT_ID)}/messages`;

function buildContent(author: Actor) {
  return {
    authorId: author.userId,
    authorName: author.displayName,
    text: 'สวัสดีค่ะ',
    createdAt: serverTimestamp(),
    hidden: false,
  };
}

export function buildMessage(author: Actor, overrides = {}) {
  return { ...buildContent(author), senderType: 'resident', photoKeys: [], ...overrides };
}

export function buildPost(author: Actor, overrides = {}) {
  return { ...buildContent(author), projectId: PROJECT_ID, photoKeys: [], commentCount: 0, ...overrides };
}

export function buildComment(author: Actor, postId: string, overrides = {}) {
  return { ...buildContent(author), projectId: PROJECT_ID, postId, ...overrides };
}

/** Stores `data` under a new id, which it resolves to. */
export async function seedInCollection(collectionPath: string, data: object): Promise<string> {
  const documentId = createId();
  await seedDocument(`${collectionPath}/${documentId}`, data);
  return documentId;
}

export function seedPost(overrides = {}) {
  return seedInCollection('posts', buildPost(actors.owner, overrides));
}
