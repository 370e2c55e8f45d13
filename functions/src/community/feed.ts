import { documentIdSchema, photoKeysSchema } from '@chaikha/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { firestore } from '../core/database';
import { deleteEachDocument } from '../core/pages';
import type { BlobStore } from '../core/services';
import type { DocumentChange } from '../core/trigger';
import { deleteOwnedMedia } from '../media/deletion';
import { deleteContentReports } from './content-reports';

/** Counts instead of incrementing, so that a repeated or late event cannot skew `commentCount`. */
function recountComments(postId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const post = await transaction.get(firestore.doc(`posts/${postId}`));
    if (!post.exists) return;

    const visibleComments = await transaction.get(
      firestore.collection('comments').where('postId', '==', postId).where('hidden', '==', false).count(),
    );
    const commentCount = visibleComments.data().count;
    if (commentCount !== post.get('commentCount')) transaction.update(post.ref, { commentCount });
  });
}

export async function handleCommentChange({ before, after }: DocumentChange): Promise<void> {
  if (before.exists && after.exists && before.get('hidden') === after.get('hidden')) return;

  const comment = after.exists ? after : before;
  await recountComments(documentIdSchema.parse(comment.get('postId')));
  if (!after.exists) {
    await deleteContentReports(documentIdSchema.parse(comment.get('projectId')), 'comment', comment.id);
  }
}

export async function handlePostDeletion(blobStore: BlobStore, post: DocumentSnapshot): Promise<void> {
  // The app may have retried the creation under the same id since this event.
  if ((await post.ref.get()).exists) return;

  // Each deleted comment's own trigger deletes that comment's reports.
  await deleteEachDocument(firestore.collection('comments').where('postId', '==', post.id));
  await deleteContentReports(documentIdSchema.parse(post.get('projectId')), 'post', post.id);
  await deleteOwnedMedia(blobStore, {
    keys: photoKeysSchema.parse(post.get('photoKeys')),
    ownerId: post.get('authorId'),
    kind: 'post',
  });
}
