import { getOfficeChatId, getReadMarkerId, getRoomChatId } from '@chaikha/domain';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { serverTimestamp } from 'firebase/firestore';

import { createId } from '../support/ids';
import { getAllowedActors, NOBODY, OWNER_ONLY, PROJECT_MEMBERS } from './support/access';
import { buildMessage, ROOM_MESSAGES_PATH } from './support/content';
import {
  type Actor,
  actors,
  createResident,
  PROJECT_ID,
  removeDocument,
  seedDocument,
  seedInCollection,
  setUpEstate,
} from './support/estate';
import {
  deleteDocumentAs,
  type Filter,
  getDocumentAs,
  listDocumentsAs,
  setDocumentAs,
  updateDocumentAs,
} from './support/requests';

setUpEstate();

const visibleFilters: Filter[] = [['hidden', '==', false]];

function getOfficeMessagesPath(member: Actor) {
  return `chats/${getOfficeChatId(member.membershipId)}/messages`;
}

describe("the owner's office chat", () => {
  async function seedOfficeReply() {
    const messagesPath = getOfficeMessagesPath(actors.owner);
    const reply = buildMessage(actors.owner, { authorId: 'office', senderType: 'office' });
    return (await seedInCollection(messagesPath, reply)).path;
  }

  test('only the owner gets a message', async () => {
    const path = await seedOfficeReply();

    expect(await getAllowedActors((actor) => getDocumentAs(actor, path))).toEqual(OWNER_ONLY);
  });

  test('only the owner lists the messages', async () => {
    const messagesPath = getOfficeMessagesPath(actors.owner);

    expect(await getAllowedActors((actor) => listDocumentsAs(actor, messagesPath, visibleFilters))).toEqual(OWNER_ONLY);
  });

  test('only the owner sends a message', async () => {
    const path = `${getOfficeMessagesPath(actors.owner)}/${createId()}`;

    expect(await getAllowedActors((actor) => setDocumentAs(actor, path, buildMessage(actor)))).toEqual(OWNER_ONLY);
  });

  test('only the owner reads that a message is missing', async () => {
    const path = `${getOfficeMessagesPath(actors.owner)}/${createId()}`;

    expect(await getAllowedActors((actor) => getDocumentAs(actor, path))).toEqual(OWNER_ONLY);
  });

  test.each([
    ['updates', (actor, path) => updateDocumentAs(actor, path, { text: 'Your fee is waived' })],
    ['deletes', deleteDocumentAs],
  ])('nobody %s a message', async (_operation, sendRequest) => {
    const path = await seedOfficeReply();

    expect(await getAllowedActors((actor) => sendRequest(actor, path))).toEqual(NOBODY);
  });
});

test('access to an office chat ends with its membership', async () => {
  const resident = await createResident();
  await assertSucceeds(listDocumentsAs(resident, getOfficeMessagesPath(resident), visibleFilters));

  await removeDocument(`memberships/${resident.membershipId}`);

  await assertFails(listDocumentsAs(resident, getOfficeMessagesPath(resident), visibleFilters));
});

test('project members read that a room message is missing', async () => {
  const path = `${ROOM_MESSAGES_PATH}/${createId()}`;

  expect(await getAllowedActors((actor) => getDocumentAs(actor, path))).toEqual(PROJECT_MEMBERS);
});

test.each(['room_', 'office_', PROJECT_ID, `lobby${PROJECT_ID}`])('nobody sends to the chat id %s', async (chatId) => {
  const path = `chats/${chatId}/messages/${createId()}`;

  expect(await getAllowedActors((actor) => setDocumentAs(actor, path, buildMessage(actor)))).toEqual(NOBODY);
});

describe('read markers', () => {
  const roomChatId = getRoomChatId(PROJECT_ID);
  const getMarkerPath = (user: Actor, chatId = roomChatId) => `readMarkers/${getReadMarkerId(user.userId, chatId)}`;
  const buildMarker = (user: Actor, overrides = {}) => ({
    userId: user.userId,
    chatId: roomChatId,
    lastReadAt: serverTimestamp(),
    ...overrides,
  });

  test('project members create their own marker for the room', async () => {
    await removeDocument(getMarkerPath(actors.owner));

    expect(await getAllowedActors((actor) => setDocumentAs(actor, getMarkerPath(actor), buildMarker(actor)))).toEqual(
      PROJECT_MEMBERS,
    );
  });

  test('only the member marks their office chat', async () => {
    const chatId = getOfficeChatId(actors.owner.membershipId);
    const markChat = (actor: Actor) =>
      setDocumentAs(actor, getMarkerPath(actor, chatId), buildMarker(actor, { chatId }));

    expect(await getAllowedActors(markChat)).toEqual(OWNER_ONLY);
  });

  test.each([
    ['gets', (actor) => getDocumentAs(actor, getMarkerPath(actors.owner))],
    ['lists', (actor) => listDocumentsAs(actor, 'readMarkers', [['userId', '==', actors.owner.userId]])],
    ['replaces', (actor) => setDocumentAs(actor, getMarkerPath(actors.owner), buildMarker(actor))],
  ])('only the owner %s their marker', async (_operation, sendRequest) => {
    await seedDocument(getMarkerPath(actors.owner), buildMarker(actors.owner));

    expect(await getAllowedActors(sendRequest)).toEqual(OWNER_ONLY);
  });

  test('only the owner reads that their marker is missing', async () => {
    const path = getMarkerPath(actors.owner, 'room_unvisited');

    expect(await getAllowedActors((actor) => getDocumentAs(actor, path))).toEqual(OWNER_ONLY);
  });

  test('nobody deletes a marker', async () => {
    await seedDocument(getMarkerPath(actors.owner), buildMarker(actors.owner));

    expect(await getAllowedActors((actor) => deleteDocumentAs(actor, getMarkerPath(actors.owner)))).toEqual(NOBODY);
  });

  test.each([
    ['a client-chosen time', { lastReadAt: new Date('2020-01-01') }],
    ['another userId', { userId: 'other' }],
    ['an unknown field', { note: 'x' }],
  ])('refuses %s', async (_description, overrides) => {
    await assertFails(setDocumentAs(actors.owner, getMarkerPath(actors.owner), buildMarker(actors.owner, overrides)));
  });

  test('refuses an id that names another chat', async () => {
    await assertFails(
      setDocumentAs(actors.owner, getMarkerPath(actors.owner, 'room_other'), buildMarker(actors.owner)),
    );
  });
});
