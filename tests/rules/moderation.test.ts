import {
  getBlockId,
  getContentReportId,
  getOfficeChatId,
  getRoomChatId,
  MAX_DISPLAY_NAME_LENGTH,
} from '@chaikha/domain';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { serverTimestamp } from 'firebase/firestore';

import { createId } from '../support/ids';
import { getAllowedActors, NOBODY, OWNER_ONLY, PROJECT_MEMBERS } from './support/access';
import { buildMessage, seedPost } from './support/content';
import { type Actor, actors, OTHER_PROJECT_ID, PROJECT_ID, seedInCollection, setUpEstate } from './support/estate';
import { deleteDocumentAs, getDocumentAs, listDocumentsAs, setDocumentAs, updateDocumentAs } from './support/requests';

setUpEstate();

describe('content reports', () => {
  const getReportPath = (reporter: Actor, targetType, targetId: string) =>
    `contentReports/${getContentReportId(targetType, targetId, reporter.userId)}`;

  function buildReport(reporter: Actor, targetType, targetId: string) {
    return {
      targetType,
      targetId,
      reporterId: reporter.userId,
      projectId: PROJECT_ID,
      reason: 'spam',
      createdAt: serverTimestamp(),
    };
  }

  function createReport(reporter: Actor, targetType, targetId: string, overrides = {}) {
    const report = { ...buildReport(reporter, targetType, targetId), ...overrides };
    return setDocumentAs(reporter, getReportPath(reporter, targetType, targetId), report);
  }

  async function createOwnerReport() {
    const postId = await seedPost();
    await createReport(actors.owner, 'post', postId);
    return getReportPath(actors.owner, 'post', postId);
  }

  describe.each([
    ['post', (projectId) => seedInCollection('posts', { projectId })],
    ['comment', (projectId) => seedInCollection('comments', { projectId })],
    ['message', (projectId) => seedInCollection(`chats/${getRoomChatId(projectId)}/messages`, { hidden: false })],
  ])('of a %s', (targetType, seedTarget) => {
    test('project members create one', async () => {
      const { id: targetId } = await seedTarget(PROJECT_ID);

      expect(await getAllowedActors((actor) => createReport(actor, targetType, targetId))).toEqual(PROJECT_MEMBERS);
    });

    test('a target in another project is refused', async () => {
      const { id: targetId } = await seedTarget(OTHER_PROJECT_ID);

      await assertFails(createReport(actors.owner, targetType, targetId));
    });

    test('a missing target is refused', async () => {
      await assertFails(createReport(actors.owner, targetType, createId()));
    });
  });

  test('an office chat message cannot be reported', async () => {
    const messagesPath = `chats/${getOfficeChatId(actors.owner.membershipId)}/messages`;
    const { id: messageId } = await seedInCollection(messagesPath, buildMessage(actors.owner));

    await assertFails(createReport(actors.owner, 'message', messageId));
  });

  test('a user cannot report the same target twice', async () => {
    const postId = await seedPost();
    await createReport(actors.owner, 'post', postId);

    await assertFails(createReport(actors.owner, 'post', postId));
  });

  test('a report under a freely chosen id is refused', async () => {
    const report = buildReport(actors.owner, 'post', await seedPost());

    await assertFails(setDocumentAs(actors.owner, getReportPath(actors.owner, 'post', createId()), report));
  });

  test('an unknown target type is refused', async () => {
    await assertFails(createReport(actors.owner, 'posts', await seedPost()));
  });

  test('a reason of 500 characters is accepted', async () => {
    await assertSucceeds(createReport(actors.owner, 'post', await seedPost(), { reason: 'x'.repeat(500) }));
  });

  test.each([
    ['a forged reporter', { reporterId: 'other' }],
    ['a blank reason', { reason: ' ' }],
    ['a reason of 501 characters', { reason: 'x'.repeat(501) }],
    ['a client-chosen time', { createdAt: new Date('2020-01-01') }],
    ['a review time', { reviewedAt: serverTimestamp() }],
  ])('%s is refused', async (_description, overrides) => {
    await assertFails(createReport(actors.owner, 'post', await seedPost(), overrides));
  });

  test.each([
    ['gets their report', getDocumentAs],
    [
      'lists their reports',
      (actor) => listDocumentsAs(actor, 'contentReports', [['reporterId', '==', actors.owner.userId]]),
    ],
    [
      'reads that their report is missing',
      (actor) => getDocumentAs(actor, getReportPath(actors.owner, 'post', 'unreported')),
    ],
  ])('only the reporter %s', async (_operation, sendRequest) => {
    const path = await createOwnerReport();

    expect(await getAllowedActors((actor) => sendRequest(actor, path))).toEqual(OWNER_ONLY);
  });

  test.each([
    ['updates', (actor, path) => updateDocumentAs(actor, path, { reviewedAt: serverTimestamp() })],
    ['deletes', deleteDocumentAs],
  ])('nobody %s a report', async (_operation, sendRequest) => {
    const path = await createOwnerReport();

    expect(await getAllowedActors((actor) => sendRequest(actor, path))).toEqual(NOBODY);
  });
});

describe('blocks', () => {
  const getOwnerBlockPath = (blockedId: string) => `blocks/${getBlockId(actors.owner.userId, blockedId)}`;

  function writeOwnerBlock(writer: Actor, blockedId: string, overrides = {}) {
    const block = { blockerId: actors.owner.userId, blockedId, blockedName: 'Neighbour', ...overrides };
    return setDocumentAs(writer, getOwnerBlockPath(blockedId), block);
  }

  test('only the blocker creates their block', async () => {
    const blockedId = createId();

    expect(await getAllowedActors((actor) => writeOwnerBlock(actor, blockedId))).toEqual(OWNER_ONLY);
  });

  test.each([
    ['gets', (actor, blockedId) => getDocumentAs(actor, getOwnerBlockPath(blockedId))],
    ['lists', (actor) => listDocumentsAs(actor, 'blocks', [['blockerId', '==', actors.owner.userId]])],
    ['repeats', writeOwnerBlock],
    ['deletes', (actor, blockedId) => deleteDocumentAs(actor, getOwnerBlockPath(blockedId))],
  ])('only the blocker %s their block', async (_operation, sendRequest) => {
    const blockedId = actors.otherUnit.userId;
    await writeOwnerBlock(actors.owner, blockedId);

    expect(await getAllowedActors((actor) => sendRequest(actor, blockedId))).toEqual(OWNER_ONLY);
  });

  test('nobody lists who has blocked them', async () => {
    expect(
      await getAllowedActors((actor) => listDocumentsAs(actor, 'blocks', [['blockedId', '==', actor.userId]])),
    ).toEqual(NOBODY);
  });

  test('only the blocker reads that a block is missing', async () => {
    const path = getOwnerBlockPath(actors.housemate.userId);

    expect(await getAllowedActors((actor) => getDocumentAs(actor, path))).toEqual(OWNER_ONLY);
  });

  test('a user cannot block themselves', async () => {
    await assertFails(writeOwnerBlock(actors.owner, actors.owner.userId));
  });

  test.each([
    ['a forged blocker', { blockerId: 'other' }],
    ['a blockedId that differs from the document id', { blockedId: 'other' }],
    ['a name over the maximum length', { blockedName: 'x'.repeat(MAX_DISPLAY_NAME_LENGTH + 1) }],
    ['an unknown field', { note: 'x' }],
  ])('%s is refused', async (_description, overrides) => {
    await assertFails(writeOwnerBlock(actors.owner, createId(), overrides));
  });
});
