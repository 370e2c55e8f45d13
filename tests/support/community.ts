import { createDocuments } from './documents';
import { createId } from './ids';

interface Author {
  userId: string;
  displayName: string;
  projectId: string;
}

/** Writes `items` without the security rules, oldest first and one second apart, and resolves to their ids. */
async function createContent(collectionPath: string, author: Author, defaultFields: object, items: object[]) {
  const documents = items.map((item, index) => ({
    id: createId(),
    authorId: author.userId,
    authorName: author.displayName,
    hidden: false,
    createdAt: new Date(Date.now() - (items.length - index) * 1000),
    ...defaultFields,
    ...item,
  }));
  await createDocuments(collectionPath, documents);
  return documents.map(({ id }) => id);
}

export function createMessages(chatId: string, author: Author, messages: object[]) {
  return createContent(`chats/${chatId}/messages`, author, { senderType: 'resident', photoKeys: [] }, messages);
}

export function createPosts(author: Author, posts: object[]) {
  return createContent('posts', author, { projectId: author.projectId, photoKeys: [], commentCount: 0 }, posts);
}

export function createComments(postId: string, author: Author, comments: object[]) {
  return createContent('comments', author, { projectId: author.projectId, postId }, comments);
}
