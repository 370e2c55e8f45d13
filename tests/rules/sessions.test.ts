import { getProjectMemberId } from '@chaikha/domain';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { createId } from '../support/ids';
import { getAllowedActors, NOBODY, OWNER_ONLY } from './support/access';
import {
  actors,
  connectWithClaims,
  createResident,
  PROJECT_ID,
  removeDocument,
  seedDocument,
  seedInCollection,
  setUpEstate,
  UNIT_ID,
} from './support/estate';
import { deleteDocumentAs, getDocumentAs, listDocumentsAs, setDocumentAs, updateDocumentAs } from './support/requests';

setUpEstate();

async function seedInvoice() {
  return (await seedInCollection('invoices', { unitId: UNIT_ID })).path;
}

describe('session documents', () => {
  const getOwnerSessionPath = () => `sessions/${actors.owner.sessionId}`;

  test('only the token that names a session gets it', async () => {
    expect(await getAllowedActors((actor) => getDocumentAs(actor, getOwnerSessionPath()))).toEqual(OWNER_ONLY);
  });

  test('a signed-out device reads that its session is gone', async () => {
    const resident = await createResident();
    await removeDocument(`sessions/${resident.sessionId}`);

    const snapshot = await getDocumentAs(resident, `sessions/${resident.sessionId}`);

    expect(snapshot.exists()).toBe(false);
  });

  test('a signed-out device cannot recreate its session', async () => {
    const resident = await createResident();
    await removeDocument(`sessions/${resident.sessionId}`);

    await assertFails(setDocumentAs(resident, `sessions/${resident.sessionId}`, { userId: resident.userId }));
  });

  test.each([
    ['lists', (actor) => listDocumentsAs(actor, 'sessions', [['userId', '==', actor.userId]])],
    ['creates', (actor) => setDocumentAs(actor, `sessions/${createId()}`, { userId: actor.userId })],
    ['updates', (actor) => updateDocumentAs(actor, getOwnerSessionPath(), { deviceId: 'other' })],
    ['deletes', (actor) => deleteDocumentAs(actor, getOwnerSessionPath())],
  ])('nobody %s', async (_operation, sendRequest) => {
    expect(await getAllowedActors(sendRequest)).toEqual(NOBODY);
  });
});

describe('access with a valid token', () => {
  test('ends when the session is deleted', async () => {
    const [resident, invoicePath] = await Promise.all([createResident(), seedInvoice()]);
    await assertSucceeds(getDocumentAs(resident, invoicePath));

    await removeDocument(`sessions/${resident.sessionId}`);

    await assertFails(getDocumentAs(resident, invoicePath));
  });

  test.each([
    ['no sessionId claim', () => ({})],
    ["another user's sessionId", () => ({ sessionId: actors.housemate.sessionId })],
    ['only the isOffice claim', () => ({ isOffice: true })],
  ])('is denied with %s', async (_description, getClaims) => {
    const actor = { ...actors.owner, firestore: connectWithClaims(actors.owner.userId, getClaims()) };

    await assertFails(getDocumentAs(actor, await seedInvoice()));
  });

  test("to a unit's records ends when the membership is deleted", async () => {
    const [resident, invoicePath] = await Promise.all([createResident(), seedInvoice()]);
    await assertSucceeds(getDocumentAs(resident, invoicePath));

    await removeDocument(`memberships/${resident.membershipId}`);

    await assertFails(getDocumentAs(resident, invoicePath));
  });

  test("to a project's records ends when the project membership is deleted", async () => {
    const resident = await createResident();
    await assertSucceeds(listDocumentsAs(resident, 'announcements', [['projectId', '==', PROJECT_ID]]));

    await removeDocument(`projectMembers/${getProjectMemberId(resident.userId, PROJECT_ID)}`);

    await assertFails(listDocumentsAs(resident, 'announcements', [['projectId', '==', PROJECT_ID]]));
  });

  test("is denied when the membership under the caller's id names another user", async () => {
    const resident = await createResident();
    await seedDocument(`memberships/${resident.membershipId}`, { userId: 'other', unitId: UNIT_ID });

    await assertFails(getDocumentAs(resident, await seedInvoice()));
  });
});
