import { getMembershipId, getProjectMemberId } from '@chaikha/domain';
import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, type DocumentData, type Firestore, setDoc, setLogLevel } from 'firebase/firestore';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { LOOPBACK_HOST } from '../../../dev/environment';
import { ports } from '../../support/emulators';
import { createId } from '../../support/ids';

// Unit and project ids contain underscores, so that a rule that splits a composite id fails.
export const PROJECT_ID = 'river_park';
export const OTHER_PROJECT_ID = 'hill_view';
export const UNIT_ID = 'river_park_a1';
export const HISTORY_START_AT = new Date('2026-03-01T00:00:00.000Z');

export interface Actor {
  userId: string;
  sessionId: string;
  deviceId: string;
  displayName: string;
  membershipId: string;
  firestore: Firestore;
}

export type ActorName = 'owner' | 'housemate' | 'otherUnit' | 'otherProject' | 'signedOut' | 'revokedSession';

/** `signedOut` and `revokedSession` have the owner's ids, so only their token differs from the owner's. */
export const actors = {} as Record<ActorName, Actor>;

let testEnvironment: RulesTestEnvironment;

export function seedDocument(documentPath: string, data: DocumentData) {
  return testEnvironment.withSecurityRulesDisabled((context) => setDoc(doc(context.firestore(), documentPath), data));
}

export async function seedInCollection(collectionPath: string, data: DocumentData) {
  const id = createId();
  const documentPath = `${collectionPath}/${id}`;
  await seedDocument(documentPath, data);
  return { id, path: documentPath };
}

export function removeDocument(documentPath: string) {
  return testEnvironment.withSecurityRulesDisabled((context) => deleteDoc(doc(context.firestore(), documentPath)));
}

export function connectWithClaims(userId: string, claims: object) {
  return testEnvironment.authenticatedContext(userId, claims).firestore();
}

/** Creates a signed-in user with one device and one home. */
export async function createResident({ projectId = PROJECT_ID, unitId = UNIT_ID, displayName = 'มะลิ S.' } = {}) {
  const [userId, sessionId, deviceId] = [createId(), createId(), createId()];
  const membershipId = getMembershipId(userId, unitId);
  await Promise.all([
    seedDocument(`users/${userId}`, { email: `${userId}@example.com`, displayName, locale: 'th', lockMode: 'off' }),
    seedDocument(`sessions/${sessionId}`, { userId, deviceId }),
    seedDocument(`devices/${deviceId}`, { userId, sessionId, name: 'Phone', lastSeen: HISTORY_START_AT }),
    seedDocument(`memberships/${membershipId}`, { userId, unitId, projectId, historyStartAt: HISTORY_START_AT }),
    seedDocument(`projectMembers/${getProjectMemberId(userId, projectId)}`, { userId, projectId }),
  ]);
  return {
    userId,
    sessionId,
    deviceId,
    displayName,
    membershipId,
    firestore: connectWithClaims(userId, { sessionId }),
  };
}

/** Loads firestore.rules into a project of the test file's own, in which no trigger fires, and fills `actors`. */
export function setUpEstate(): void {
  beforeAll(async () => {
    // The SDK logs every denied write.
    setLogLevel('silent');
    const rules = readFileSync(path.join(__dirname, '../../../firestore.rules'), 'utf8');
    testEnvironment = await initializeTestEnvironment({
      projectId: `demo-rules-${createId()}`,
      firestore: { host: LOOPBACK_HOST, port: ports.firestore, rules },
    });

    const owner = await createResident();
    Object.assign(actors, {
      owner,
      housemate: await createResident({ displayName: 'Housemate' }),
      otherUnit: await createResident({ displayName: 'Neighbour', unitId: 'river_park_b2' }),
      otherProject: await createResident({
        displayName: 'Outsider',
        unitId: 'hill_view_1',
        projectId: OTHER_PROJECT_ID,
      }),
      signedOut: { ...owner, firestore: testEnvironment.unauthenticatedContext().firestore() },
      revokedSession: { ...owner, firestore: connectWithClaims(owner.userId, { sessionId: createId() }) },
    });
  });

  afterAll(() => testEnvironment.cleanup());
}
