import { z } from 'zod';

import { photoKeysSchema, timestampSchema } from './fields';

export const AUTO_HIDE_REPORT_COUNT = 3;

const authoredContentSchema = z.object({
  id: z.string(),
  /** Null after the author has deleted their account. */
  authorId: z.string().nullable(),
  authorName: z.string(),
  text: z.string(),
  hidden: z.boolean(),
  createdAt: timestampSchema,
});

/** The `authorName` and `blockedName` stored in place of a deleted account's name. The app translates it. */
export const FORMER_RESIDENT_NAME = 'Former resident';

export const messageSchema = authoredContentSchema.extend({
  senderType: z.enum(['resident', 'office']),
  photoKeys: photoKeysSchema,
});
export type Message = z.infer<typeof messageSchema>;

export const postSchema = authoredContentSchema.extend({
  projectId: z.string(),
  photoKeys: photoKeysSchema,
  commentCount: z.int().nonnegative(),
});
export type Post = z.infer<typeof postSchema>;

export const commentSchema = authoredContentSchema.extend({ projectId: z.string(), postId: z.string() });
export type Comment = z.infer<typeof commentSchema>;

export type ContentType = 'post' | 'comment' | 'message';

export const blockSchema = z.object({
  id: z.string(),
  blockerId: z.string(),
  blockedId: z.string(),
  blockedName: z.string(),
});
export type Block = z.infer<typeof blockSchema>;

export const readMarkerSchema = z.object({ id: z.string(), lastReadAt: timestampSchema });

export function getOfficeChatId(membershipId: string): string {
  return `office_${membershipId}`;
}

export function getRoomChatId(projectId: string): string {
  return `room_${projectId}`;
}

export function getContentReportId(targetType: ContentType, targetId: string, reporterId: string): string {
  return `${targetType}_${targetId}_${reporterId}`;
}

export function getBlockId(blockerId: string, blockedId: string): string {
  return `${blockerId}_${blockedId}`;
}

export function getReadMarkerId(userId: string, chatId: string): string {
  return `${userId}_${chatId}`;
}
