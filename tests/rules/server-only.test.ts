import { createId } from '../support/ids';
import { seedInCollection } from './support/content';
import { actors, getAllowedActors, NOBODY, PROJECT_ID, setUpEstate, UNIT_ID } from './support/estate';
import { deleteAs, getAs, listAs, setAs, updateAs } from './support/requests';

setUpEstate();

describe.each([
  'inviteCodes',
  'inviteFailureCounters',
  'signInAddresses',
  'signInCodes',
  'signInRequests',
  'signInNetworkCounters',
  'media',
  'mediaBlobs',
  'mediaBlobs/photo/chunks',
  'mediaTombstones',
  'uploadCounters',
  'accountDeletions',
  'slipChecks',
  'mailJobs',
  'chats',
  'unknownCollection',
])('%s', (collectionPath) => {
  const buildRecord = () => ({ userId: actors.owner.userId, unitId: UNIT_ID, projectId: PROJECT_ID });

  test.each([
    ['gets', getAs],
    ['lists', (actor) => listAs(actor, collectionPath, [['userId', '==', actor.userId]])],
    ['creates', (actor) => setAs(actor, `${collectionPath}/${createId()}`, buildRecord())],
    ['updates', (actor, path) => updateAs(actor, path, { count: 0 })],
    ['deletes', deleteAs],
  ])('nobody %s', async (_operation, sendRequest) => {
    const path = `${collectionPath}/${await seedInCollection(collectionPath, buildRecord())}`;

    expect(await getAllowedActors((actor) => sendRequest(actor, path))).toEqual(NOBODY);
  });
});
