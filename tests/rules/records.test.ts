import { createId } from '../support/ids';
import { getAllowedActors, NOBODY, OWNER_ONLY, PROJECT_MEMBERS, SIGNED_IN_USERS, UNIT_MEMBERS } from './support/access';
import {
  actors,
  HISTORY_START_AT,
  PROJECT_ID,
  seedDocument,
  seedInCollection,
  setUpEstate,
  UNIT_ID,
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

const getUnitFields = () => ({ unitId: UNIT_ID });
const getProjectFields = () => ({ projectId: PROJECT_ID });
const getUserFields = () => ({ userId: actors.owner.userId });

describe.each([
  ['invoices', UNIT_MEMBERS, getUnitFields],
  ['paymentReports', UNIT_MEMBERS, getUnitFields],
  ['receipts', UNIT_MEMBERS, getUnitFields],
  ['bookings', UNIT_MEMBERS, getUnitFields],
  ['packages', UNIT_MEMBERS, () => ({ unitId: UNIT_ID, status: 'waiting' })],
  ['vehicleVisits', UNIT_MEMBERS, () => ({ unitId: UNIT_ID, entryAt: HISTORY_START_AT })],
  ['repairRequests', UNIT_MEMBERS, () => ({ unitId: UNIT_ID, createdAt: HISTORY_START_AT })],
  ['announcements', PROJECT_MEMBERS, getProjectFields],
  ['facilities', PROJECT_MEMBERS, getProjectFields],
  ['facilityAvailability', PROJECT_MEMBERS, getProjectFields],
  ['memberships', OWNER_ONLY, getUserFields],
  ['projectMembers', OWNER_ONLY, getUserFields],
  ['devices', OWNER_ONLY, getUserFields],
  ['notifications', OWNER_ONLY, getUserFields],
])('%s, read by %j', (collectionId, readers, getScopeFields) => {
  // The record names the owner, so that a denied write shows that even the record's own user cannot write it.
  const buildRecord = () => ({ ...getUserFields(), ...getScopeFields() });
  const seedRecord = async () => (await seedInCollection(collectionId, buildRecord())).path;

  test('only its readers get a record', async () => {
    const path = await seedRecord();

    expect(await getAllowedActors((actor) => getDocumentAs(actor, path))).toEqual(readers);
  });

  test('only its readers list the records in their scope', async () => {
    const filters = Object.entries(getScopeFields()).map(([field, value]): Filter => [field, '==', value]);

    expect(await getAllowedActors((actor) => listDocumentsAs(actor, collectionId, filters))).toEqual(readers);
  });

  test('nobody lists the whole collection', async () => {
    expect(await getAllowedActors((actor) => listDocumentsAs(actor, collectionId))).toEqual(NOBODY);
  });

  test('nobody creates a record', async () => {
    const path = `${collectionId}/${createId()}`;

    expect(await getAllowedActors((actor) => setDocumentAs(actor, path, buildRecord()))).toEqual(NOBODY);
  });

  test('nobody changes a status or a role', async () => {
    const path = await seedRecord();

    expect(await getAllowedActors((actor) => updateDocumentAs(actor, path, { status: 'paid', role: 'owner' }))).toEqual(
      NOBODY,
    );
  });

  test('nobody deletes a record', async () => {
    const path = await seedRecord();

    expect(await getAllowedActors((actor) => deleteDocumentAs(actor, path))).toEqual(NOBODY);
  });
});

describe.each([
  ['units', UNIT_MEMBERS, UNIT_ID],
  ['projects', PROJECT_MEMBERS, PROJECT_ID],
])('%s, read by %j', (collectionId, readers, documentId) => {
  const path = `${collectionId}/${documentId}`;

  beforeAll(() => seedDocument(path, { name: 'River Park' }));

  test('only its readers get the document', async () => {
    expect(await getAllowedActors((actor) => getDocumentAs(actor, path))).toEqual(readers);
  });

  test.each([
    ['lists', (actor) => listDocumentsAs(actor, collectionId)],
    ['creates', (actor) => setDocumentAs(actor, `${collectionId}/${createId()}`, { name: 'New' })],
    ['updates', (actor) => updateDocumentAs(actor, path, { name: 'Renamed' })],
    ['deletes', (actor) => deleteDocumentAs(actor, path)],
  ])('nobody %s', async (_operation, sendRequest) => {
    expect(await getAllowedActors(sendRequest)).toEqual(NOBODY);
  });
});

test('a day without a facilityAvailability document can be read by signed-in users', async () => {
  const path = 'facilityAvailability/pool_2026-03-01';

  expect(await getAllowedActors((actor) => getDocumentAs(actor, path))).toEqual(SIGNED_IN_USERS);
});
