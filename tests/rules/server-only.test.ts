import { createId } from '../support/ids';
import { getAllowedActors, NOBODY } from './support/access';
import { actors, PROJECT_ID, seedInCollection, setUpEstate, UNIT_ID } from './support/estate';
import { deleteDocumentAs, getDocumentAs, listDocumentsAs, setDocumentAs, updateDocumentAs } from './support/requests';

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
  'repairCounters',
  'accountDeletions',
  'slipChecks',
  'mailJobs',
  'chats',
  'unknownCollection',
])('%s', (collectionPath) => {
  const buildRecord = () => ({ userId: actors.owner.userId, unitId: UNIT_ID, projectId: PROJECT_ID });

  test.each([
    ['gets', getDocumentAs],
    ['lists', (actor) => listDocumentsAs(actor, collectionPath, [['userId', '==', actor.userId]])],
    ['creates', (actor) => setDocumentAs(actor, `${collectionPath}/${createId()}`, buildRecord())],
    ['updates', (actor, path) => updateDocumentAs(actor, path, { count: 0 })],
    ['deletes', deleteDocumentAs],
  ])('nobody %s', async (_operation, sendRequest) => {
    const { path } = await seedInCollection(collectionPath, buildRecord());

    expect(await getAllowedActors((actor) => sendRequest(actor, path))).toEqual(NOBODY);
  });
});
