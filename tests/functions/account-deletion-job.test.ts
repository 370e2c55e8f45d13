import './support/isolated-project';

import { FORMER_RESIDENT_NAME } from '@chaikha/domain';
import { getAuth } from 'firebase-admin/auth';

import { runDeletionJob } from '../../functions/src/accounts/deletion-job';
import { createId } from '../support';
import { allowConsoleMessage } from '../support/console-guard';
import { firestore, readDocument, writeDocument } from './support/documents';
import { blobStore } from './support/handlers';

afterEach(() => {
  jest.restoreAllMocks();
});

async function createJob() {
  const userId = createId();
  await getAuth().createUser({ uid: userId });
  await firestore.doc(`accountDeletions/${userId}`).set({ shouldDeleteContent: false, createdAt: new Date() });
  return userId;
}

async function createDocuments(collectionPath: string, documentCount: number, fields: object) {
  const batch = firestore.batch();
  for (let index = 0; index < documentCount; index++) batch.create(firestore.collection(collectionPath).doc(), fields);
  await batch.commit();
}

async function countDocuments(collectionId: string, field: string, value: string) {
  return (await firestore.collectionGroup(collectionId).where(field, '==', value).count().get()).data().count;
}

async function isJobPending(userId: string) {
  return (await firestore.doc(`accountDeletions/${userId}`).get()).exists;
}

test('completes for a user with 2,000 documents', async () => {
  const userId = await createJob();
  const content = { authorId: userId, authorName: userId };
  await createDocuments('posts', 400, content);
  await createDocuments('comments', 400, content);
  await createDocuments(`chats/room_${userId}/messages`, 400, content);
  await createDocuments('notifications', 400, { userId });
  await createDocuments('blocks', 400, { blockedId: userId, blockedName: userId });

  await runDeletionJob(blobStore, userId);

  expect({
    posts: await countDocuments('posts', 'authorName', userId),
    comments: await countDocuments('comments', 'authorName', userId),
    messages: await countDocuments('messages', 'authorName', userId),
    notifications: await countDocuments('notifications', 'userId', userId),
    blocks: await countDocuments('blocks', 'blockedName', userId),
  }).toEqual({ posts: 0, comments: 0, messages: 0, notifications: 0, blocks: 0 });
  expect(await isJobPending(userId)).toBe(false);
});

test('resumes after an interruption between two pages', async () => {
  const userId = await createJob();
  await createDocuments('comments', 250, { authorId: userId, authorName: 'Mali', postId: userId });
  jest
    .spyOn(firestore, 'runTransaction')
    .mockImplementationOnce(firestore.constructor.prototype.runTransaction)
    .mockRejectedValueOnce(new Error('Interrupted'));
  await expect(runDeletionJob(blobStore, userId)).rejects.toThrow('Interrupted');
  expect(await countDocuments('comments', 'authorId', userId)).toBe(150);

  await runDeletionJob(blobStore, userId);

  const comments = await firestore.collection('comments').where('postId', '==', userId).get();
  expect(comments.docs.map((comment) => comment.get('authorName'))).toEqual(Array(250).fill(FORMER_RESIDENT_NAME));
});

test('removes a file on the next run after the blob store failed', async () => {
  const userId = await createJob();
  const key = createId();
  await firestore.doc(`media/${key}`).set({ ownerId: userId, kind: 'slip' });
  const remove = jest.fn().mockRejectedValueOnce(new Error('Interrupted'));
  await expect(runDeletionJob({ remove }, userId)).rejects.toThrow('Interrupted');

  await runDeletionJob({ remove }, userId);

  expect(remove.mock.calls).toEqual([[key], [key]]);
  expect(await countDocuments('media', 'ownerId', userId)).toBe(0);
});

test('deletes the Auth user', async () => {
  const userId = await createJob();

  await runDeletionJob(blobStore, userId);

  await expect(getAuth().getUser(userId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

test("keeps the user's content reports for the office, without the reporter", async () => {
  const userId = await createJob();
  const report = await firestore.collection('contentReports').add({ reporterId: userId, reason: 'spam' });

  await runDeletionJob(blobStore, userId);

  expect((await report.get()).data()).toEqual({ reporterId: null, reason: 'spam' });
});

test('completes for a user with a malformed booking', async () => {
  allowConsoleMessage(/is malformed/);
  const userId = await createJob();
  await createDocuments('bookings', 1, { userId, start: '18:00' });

  await runDeletionJob(blobStore, userId);

  expect(await countDocuments('bookings', 'userId', userId)).toBe(0);
});

test.each(['uploadCounters', 'inviteFailureCounters', 'repairCounters'])(
  "deletes the user's %s",
  async (collectionId) => {
    const userId = await createJob();
    await writeDocument(`${collectionId}/${userId}`, { count: 1 });

    await runDeletionJob(blobStore, userId);

    expect(await readDocument(`${collectionId}/${userId}`)).toBeUndefined();
  },
);

test('completes when the trigger runs twice at once', async () => {
  const userId = await createJob();
  await createDocuments('notifications', 3, { userId });

  await Promise.all([runDeletionJob(blobStore, userId), runDeletionJob(blobStore, userId)]);

  expect(await countDocuments('notifications', 'userId', userId)).toBe(0);
  expect(await isJobPending(userId)).toBe(false);
});

test('succeeds when the trigger runs again after completion', async () => {
  const userId = await createJob();
  await runDeletionJob(blobStore, userId);

  await expect(runDeletionJob(blobStore, userId)).resolves.toBeUndefined();
});
