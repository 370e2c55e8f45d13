import { getRoomChatId } from '@chaikha/domain';
import { serverTimestamp } from 'firebase/firestore';

import { type Actor, actors, PROJECT_ID, seedInCollection } from './estate';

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

/** Resolves to the id of a new post by the owner. */
export async function seedPost(overrides = {}) {
  return (await seedInCollection('posts', buildPost(actors.owner, overrides))).id;
}
