import { type ContentType, getContentReportId, getOfficeChatId, getRoomChatId } from '@chaikha/domain';

import { allowConsoleMessage } from '../support/console-guard';
import { createId } from '../support/ids';
import { PHOTO_JPEG } from '../support/images';
import { createDocument, findDocuments, readDocument, removeDocument, writeDocument } from './support/documents';
import { blobs, runTrigger } from './support/handlers';
import { createMember, type Member } from './support/members';
import { listNotifications } from './support/records';

async function createContent(collectionPath: string, author: Member, fields = {}, id = createId()) {
  const content = { projectId: author.projectId, authorId: author.userId, text: 'Hello', hidden: false, ...fields };
  return { ...(await createDocument(collectionPath, content, id)), projectId: author.projectId };
}

type Content = Awaited<ReturnType<typeof createContent>>;

async function createPost(fields = {}) {
  const author = await createMember();
  return { author, post: await createContent('posts', author, { commentCount: 0, ...fields }) };
}

async function reportContent(targetType: ContentType, target: Content, reporterId = createId()) {
  const fields = { targetType, targetId: target.id, projectId: target.projectId, reporterId };
  const report = await createDocument('contentReports', fields, getContentReportId(targetType, target.id, reporterId));
  await runTrigger('onContentReportCreated', report.change);
  return report;
}

async function reportPost(post: Content, reportCount: number) {
  const reports = [];
  while (reports.length < reportCount) reports.push(await reportContent('post', post));
  return reports;
}

describe('commentCount', () => {
  test('counts each visible comment once, however often its event is delivered', async () => {
    const { author, post } = await createPost();
    const comment = await createContent('comments', author, { postId: post.id });
    await createContent('comments', author, { postId: post.id });

    await runTrigger('onCommentWritten', comment.change);
    await runTrigger('onCommentWritten', comment.change);

    expect(await readDocument(post.path)).toMatchObject({ commentCount: 2 });
  });

  test.each([
    ['hidden', (path: string) => writeDocument(path, { hidden: true })],
    ['deleted', removeDocument],
  ])('excludes a %s comment, also when its creation event arrives again', async (_description, removeComment) => {
    const { author, post } = await createPost({ commentCount: 1 });
    const comment = await createContent('comments', author, { postId: post.id });

    await runTrigger('onCommentWritten', await removeComment(comment.path));
    const postAfterRemoval = await readDocument(post.path);
    await runTrigger('onCommentWritten', comment.change);

    expect([postAfterRemoval, await readDocument(post.path)]).toMatchObject([{ commentCount: 0 }, { commentCount: 0 }]);
  });

  test('a late comment event does not recreate a deleted post', async () => {
    const { author, post } = await createPost();
    const comment = await createContent('comments', author, { postId: post.id });
    await removeDocument(post.path);

    await runTrigger('onCommentWritten', comment.change);

    expect(await readDocument(post.path)).toBeUndefined();
  });
});

describe('auto-hide', () => {
  test.each([
    [2, false],
    [3, true],
  ])('after %i distinct reports hidden is %s', async (reportCount, hidden) => {
    const { post } = await createPost();

    await reportPost(post, reportCount);

    expect(await readDocument(post.path)).toMatchObject({ hidden });
  });

  test('one user who reports three times does not hide the post', async () => {
    const { post } = await createPost();

    for (const reporterId of ['reporter', 'reporter', 'reporter']) await reportContent('post', post, reporterId);

    expect(await readDocument(post.path)).toMatchObject({ hidden: false });
  });

  test('three reports do not hide a comment', async () => {
    const { author, post } = await createPost();
    const comment = await createContent('comments', author, { postId: post.id });

    for (const reporterId of ['a', 'b', 'c']) await reportContent('comment', comment, reporterId);

    expect(await readDocument(comment.path)).toMatchObject({ hidden: false });
  });

  test.each(['reviewedAt', 'reporterId'])('reports with a null %s count', async (field) => {
    const { post } = await createPost();
    for (const report of await reportPost(post, 2)) await writeDocument(report.path, { [field]: null });

    await reportPost(post, 1);

    expect(await readDocument(post.path)).toMatchObject({ hidden: true });
  });

  test.each([
    [2, false],
    [3, true],
  ])('after a restore, an old event and %i new reports, hidden is %s', async (newReportCount, hidden) => {
    const { post } = await createPost();
    const reviewedReports = await reportPost(post, 3);
    for (const report of reviewedReports) await writeDocument(report.path, { reviewedAt: new Date() });
    await writeDocument(post.path, { hidden: false });

    await runTrigger('onContentReportCreated', reviewedReports[2]!.change);
    await reportPost(post, newReportCount);

    expect(await readDocument(post.path)).toMatchObject({ hidden });
  });
});

describe('deletion', () => {
  test("deletes a post's comments and reports, also when the event repeats", async () => {
    const { author, post } = await createPost();
    await createContent('comments', author, { postId: post.id });
    await reportPost(post, 1);
    const deletion = await removeDocument(post.path);

    await runTrigger('onPostDeleted', deletion);
    await runTrigger('onPostDeleted', deletion);

    expect(await findDocuments('comments', 'postId', post.id)).toEqual([]);
    expect(await findDocuments('contentReports', 'targetId', post.id)).toEqual([]);
  });

  test('a late event keeps the comments of a post created again under the same id', async () => {
    const { author, post } = await createPost();
    const deletion = await removeDocument(post.path);
    await createContent('posts', author, {}, post.id);
    const comment = await createContent('comments', author, { postId: post.id });

    await runTrigger('onPostDeleted', deletion);

    expect(await readDocument(comment.path)).toBeDefined();
  });

  test("deletes a comment's reports", async () => {
    const { author, post } = await createPost();
    const comment = await createContent('comments', author, { postId: post.id });
    const report = await reportContent('comment', comment);

    await runTrigger('onCommentWritten', await removeDocument(comment.path));

    expect(await readDocument(report.path)).toBeUndefined();
  });

  test("deletes a room message's reports", async () => {
    const author = await createMember();
    const message = await createContent(`chats/${getRoomChatId(author.projectId)}/messages`, author);
    const report = await reportContent('message', message);

    await runTrigger('onMessageWritten', await removeDocument(message.path));

    expect(await readDocument(report.path)).toBeUndefined();
  });

  test('an office chat message leaves the reports of a room message with the same id', async () => {
    const author = await createMember();
    const roomMessage = await createContent(`chats/${getRoomChatId(author.projectId)}/messages`, author);
    const report = await reportContent('message', roomMessage);
    const officeChatPath = `chats/${getOfficeChatId(author.membershipId)}/messages`;
    const officeChatMessage = await createContent(officeChatPath, author, {}, roomMessage.id);

    await runTrigger('onMessageWritten', await removeDocument(officeChatMessage.path));

    expect(await readDocument(report.path)).toBeDefined();
  });

  test.each([
    ['post', 'posts', 'onPostDeleted'],
    ['room_chat', 'chats/room_project/messages', 'onMessageWritten'],
    ['office_chat', 'chats/office_membership/messages', 'onMessageWritten'],
  ])("%s content deletes only its author's photos of that kind", async (kind, collectionPath, trigger) => {
    const author = await createMember();
    const photoKeys = [
      await author.uploadMedia(kind, PHOTO_JPEG),
      await author.uploadMedia('slip', PHOTO_JPEG),
      await author.uploadMedia(kind, PHOTO_JPEG, { ownerId: 'another-user' }),
    ];
    const content = await createContent(collectionPath, author, { photoKeys });

    await runTrigger(trigger, await removeDocument(content.path));

    expect(photoKeys.map((key) => blobs.has(key))).toEqual([false, true, true]);
  });
});

describe('office messages', () => {
  async function createOfficeChat() {
    const member = await createMember();
    const chatId = getOfficeChatId(member.membershipId);
    const writeMessage = async (fields = {}) =>
      (await createContent(`chats/${chatId}/messages`, member, { senderType: 'office', ...fields })).change;
    return { member, chatId, writeMessage };
  }

  test("each message notifies the chat's member once, and no housemate", async () => {
    const { member, chatId, writeMessage } = await createOfficeChat();
    await createMember(member);
    const events = [await writeMessage(), await writeMessage()];

    for (const event of [...events, ...events]) await runTrigger('onMessageWritten', event);

    const { userId, unitId } = member;
    expect(await listNotifications(chatId)).toMatchObject(
      Array(2).fill({ userId, unitId, kind: 'office_message', title: 'Hello' }),
    );
  });

  test('a message with photos only has an empty title', async () => {
    const { chatId, writeMessage } = await createOfficeChat();

    await runTrigger('onMessageWritten', await writeMessage({ text: '', photoKeys: ['photo'] }));

    expect(await listNotifications(chatId)).toMatchObject([{ title: '' }]);
  });

  test.each([{ senderType: 'resident' }, { isImported: true }, { text: 7 }])(
    'a message with %j notifies nobody',
    async (fields) => {
      allowConsoleMessage(/is malformed/);
      const { chatId, writeMessage } = await createOfficeChat();

      await runTrigger('onMessageWritten', await writeMessage(fields));

      expect(await listNotifications(chatId)).toEqual([]);
    },
  );

  test('a message in the room notifies nobody', async () => {
    const member = await createMember();
    const chatId = getRoomChatId(member.projectId);
    const message = await createContent(`chats/${chatId}/messages`, member, { senderType: 'office' });

    await runTrigger('onMessageWritten', message.change);

    expect(await listNotifications(chatId)).toEqual([]);
  });

  test('a resident who has left is not notified', async () => {
    const { member, chatId, writeMessage } = await createOfficeChat();
    const event = await writeMessage();
    await removeDocument(`memberships/${member.membershipId}`);

    await runTrigger('onMessageWritten', event);

    expect(await listNotifications(chatId)).toEqual([]);
  });
});
