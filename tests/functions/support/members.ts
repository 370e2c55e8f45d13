import { getMembershipId, getProjectMemberId } from '@chaikha/domain';

import { createId } from '../../support/ids';
import { firestore } from './documents';
import { blobs, functions } from './handlers';

/** Creates a unit, in a new project unless `projectId` is given. */
export async function createHome(projectId?: string) {
  const home = { projectId: projectId ?? createId(), unitId: `unit_${createId()}` };
  if (!projectId) await firestore.doc(`projects/${home.projectId}`).set({ name: 'Baan Suan', isRepairEnabled: true });
  return home;
}

export type Home = Awaited<ReturnType<typeof createHome>>;

export async function addMembership(userId: string, { projectId, unitId }: Home, historyStartAt = new Date(0)) {
  const membershipId = getMembershipId(userId, unitId);
  await firestore
    .batch()
    .set(firestore.doc(`projectMembers/${getProjectMemberId(userId, projectId)}`), { userId, projectId })
    .set(firestore.doc(`memberships/${membershipId}`), {
      userId,
      unitId,
      projectId,
      role: 'owner',
      projectName: 'Baan Suan',
      unitLabel: 'A-1203',
      joinedAt: historyStartAt,
      historyStartAt,
    })
    .commit();
  return membershipId;
}

/** Creates a signed-in member of `home`, by default of a new one. */
export async function createMember(home?: Home, userFields = {}) {
  const { projectId, unitId } = home ?? (await createHome());
  const userId = createId();
  const sessionId = createId();
  const email = `${userId}@example.com`;
  const [membershipId] = await Promise.all([
    addMembership(userId, { projectId, unitId }),
    firestore.doc(`users/${userId}`).set({ email, locale: 'en', ...userFields }),
    firestore.doc(`sessions/${sessionId}`).set({ userId, deviceId: createId() }),
  ]);

  return {
    projectId,
    unitId,
    userId,
    sessionId,
    email,
    membershipId,
    callFunction: async (name: string, data: object) =>
      functions[name].run({ data, auth: { uid: userId, token: { uid: userId, sessionId } } }),
    async uploadMedia(kind: string, content: Buffer, fields = {}): Promise<string> {
      const key = createId();
      blobs.set(key, content);
      await firestore.doc(`media/${key}`).set({ ownerId: userId, kind, projectId, unitId, membershipId, ...fields });
      return key;
    },
  };
}

export type Member = Awaited<ReturnType<typeof createMember>>;

export async function createNeighbour({ projectId }: Home): Promise<Member> {
  return createMember(await createHome(projectId));
}
