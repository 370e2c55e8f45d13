import type { Member } from './residents';

/** The fields that messages, posts and comments share. */
export function createAuthoredFields(author: Member, text: string, createdAt: number) {
  return {
    authorId: author.userId,
    authorName: author.displayName,
    text,
    hidden: false,
    createdAt: new Date(createdAt),
  };
}
