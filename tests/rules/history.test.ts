import { getAllowedActors, NOBODY, UNIT_MEMBERS } from './support/access';
import { HISTORY_START_AT, seedInCollection, setUpEstate, UNIT_ID } from './support/estate';
import { type Filter, getDocumentAs, listDocumentsAs } from './support/requests';

setUpEstate();

const BEFORE_HISTORY = new Date(HISTORY_START_AT.getTime() - 1);

describe.each([
  ['vehicleVisits', 'entryAt', { unitId: UNIT_ID }],
  ['repairRequests', 'createdAt', { unitId: UNIT_ID }],
  ['packages', 'collectedAt', { unitId: UNIT_ID, status: 'collected' }],
])('%s, by %s', (collectionId, timeField, fields) => {
  const unitFilters = Object.entries(fields).map(([field, value]): Filter => [field, '==', value]);

  test('unit members get a record from the moment their history starts', async () => {
    const { path } = await seedInCollection(collectionId, { ...fields, [timeField]: HISTORY_START_AT });

    expect(await getAllowedActors((actor) => getDocumentAs(actor, path))).toEqual(UNIT_MEMBERS);
  });

  test('nobody gets a record from one millisecond earlier', async () => {
    const { path } = await seedInCollection(collectionId, { ...fields, [timeField]: BEFORE_HISTORY });

    expect(await getAllowedActors((actor) => getDocumentAs(actor, path))).toEqual(NOBODY);
  });

  test('unit members list from historyStartAt', async () => {
    const filters: Filter[] = [...unitFilters, [timeField, '>=', HISTORY_START_AT]];

    expect(await getAllowedActors((actor) => listDocumentsAs(actor, collectionId, filters))).toEqual(UNIT_MEMBERS);
  });

  test('nobody lists from one millisecond earlier', async () => {
    const filters: Filter[] = [...unitFilters, [timeField, '>=', BEFORE_HISTORY]];

    expect(await getAllowedActors((actor) => listDocumentsAs(actor, collectionId, filters))).toEqual(NOBODY);
  });

  test('nobody lists without a time bound', async () => {
    expect(await getAllowedActors((actor) => listDocumentsAs(actor, collectionId, unitFilters))).toEqual(NOBODY);
  });
});

test('unit members get a waiting package that arrived before their history starts', async () => {
  const { path } = await seedInCollection('packages', {
    unitId: UNIT_ID,
    status: 'waiting',
    arrivedAt: BEFORE_HISTORY,
  });

  expect(await getAllowedActors((actor) => getDocumentAs(actor, path))).toEqual(UNIT_MEMBERS);
});

test('nobody gets a collected package that has no collectedAt', async () => {
  const { path } = await seedInCollection('packages', { unitId: UNIT_ID, status: 'collected', collectedAt: null });

  expect(await getAllowedActors((actor) => getDocumentAs(actor, path))).toEqual(NOBODY);
});
