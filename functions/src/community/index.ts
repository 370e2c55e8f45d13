import type { ServerServices } from '../core/services';
import { defineCreateTrigger, defineDeleteTrigger, defineWriteTrigger } from '../core/trigger';
import { hideReportedPost } from './content-reports';
import { handleCommentChange, handlePostDeletion } from './feed';
import { handleMessageChange } from './messages';

export function createCommunityFunctions({ blobStore }: ServerServices) {
  return {
    onPostDeleted: defineDeleteTrigger('posts/{postId}', (post) => handlePostDeletion(blobStore, post)),
    onCommentWritten: defineWriteTrigger('comments/{commentId}', handleCommentChange),
    onContentReportCreated: defineCreateTrigger('contentReports/{reportId}', hideReportedPost),
    onMessageWritten: defineWriteTrigger('chats/{chatId}/messages/{messageId}', (change) =>
      handleMessageChange(blobStore, change),
    ),
  };
}
