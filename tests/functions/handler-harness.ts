// Runs functions in the test's process, on a Firestore project of the test file's own. No trigger fires there, so a
// test decides when, how often and in which order each event is delivered. Import this before any file of functions/.
import './accounts-support/isolated-project';

import { getMembershipId, getProjectMemberId, MINUTE_MS } from '@chaikha/domain';

import { createBillFunctions } from '../../functions/src/bills';
import { createBookingFunctions } from '../../functions/src/bookings';
import { createCommunityFunctions } from '../../functions/src/community';
import { firestore } from '../../functions/src/core/database';
import type { ServerServices } from '../../functions/src/core/services';
import type { DocumentChange } from '../../functions/src/core/trigger';
import { createNotificationFunctions } from '../../functions/src/notifications';
import { createRepairFunctions } from '../../functions/src/repairs';
import { createId } from '../support/ids';
import { createSlipJpeg } from '../support/images';

export { createId, firestore };

type Fields = Record<string, any>;

export const blobs = new Map<string, Buffer>();
export const sendMail = jest.fn();

const services = {
  mailer: { send: sendMail },
  blobStore: {
    write: async (key, content) => void blobs.set(key, content),
    read: async (key) => blobs.get(key) ?? null,
    remove: async (key) => void blobs.delete(key),
  },
} satisfies Partial<ServerServices> as unknown as ServerServices;

const functions: Record<string, { run(event: any): any }> = {
  ...createBillFunctions(services),
  ...createBookingFunctions(),
  ...createCommunityFunctions(services),
  ...createNotificationFunctions(services),
  ...createRepairFunctions(),
};

beforeEach(() => {
  sendMail.mockReset();
});

afterAll(() => firestore.terminate());

export async function readDocument(path: string): Promise<Fields | undefined> {
  return (await firestore.doc(path).get()).data();
}

export async function findDocuments(collectionPath: string, field: string, value: unknown): Promise<Fields[]> {
  const { docs } = await firestore.collection(collectionPath).where(field, '==', value).get();
  return docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
}

export function listNotifications(refId: string): Promise<Fields[]> {
  return findDocuments('notifications', 'refId', refId);
}

/** Runs `write` and returns the change event that it would raise for `path`. */
export async function captureChange(path: string, write: () => Promise<unknown>): Promise<DocumentChange> {
  const before = await firestore.doc(path).get();
  await write();
  return { before, after: await firestore.doc(path).get() };
}

/** Merges `fields` into the document, creating it if necessary. */
export function writeDocument(path: string, fields: Fields): Promise<DocumentChange> {
  return captureChange(path, () => firestore.doc(path).set(fields, { merge: true }));
}

export function removeDocument(path: string): Promise<DocumentChange> {
  return captureChange(path, () => firestore.doc(path).delete());
}

export async function runTrigger(name: string, change: DocumentChange): Promise<void> {
  const snapshot = change.after.exists ? change.after : change.before;
  await functions[name]!.run({ data: name.endsWith('Written') ? change : snapshot, document: snapshot.ref.path });
}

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
export async function createMember(home?: Home, userFields: Fields = {}) {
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
    call: async (name: string, data: Fields) =>
      functions[name]!.run({ data, auth: { uid: userId, token: { uid: userId, sessionId } } }),
    async uploadMedia(kind: string, content: Buffer, fields: Fields = {}): Promise<string> {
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

export async function createInvoice({ unitId }: Home, fields: Fields = {}) {
  const id = createId();
  const path = `invoices/${id}`;
  const change = await writeDocument(path, {
    unitId,
    period: '2027-01',
    items: [],
    total: 1500,
    paidAmount: 0,
    dueDate: '2099-01-15',
    status: 'unpaid',
    ...fields,
  });
  return { id, path, change };
}

export async function createPackage({ unitId }: Home, fields: Fields = {}) {
  const id = createId();
  const path = `packages/${id}`;
  const record = { unitId, carrier: 'Kerry Express', arrivedAt: new Date(), status: 'waiting', ...fields };
  return { id, path, change: await writeDocument(path, record) };
}

/** Reports 1,500 baht, transferred a minute ago, with a new slip unless `slipKey` is given. */
export async function submitReport(member: Member, input: Fields) {
  const fullInput = {
    reportId: createId(),
    unitId: member.unitId,
    amount: 1500,
    transferAt: new Date(Date.now() - MINUTE_MS).toISOString(),
    slipKey: input.slipKey ?? (await member.uploadMedia('slip', createSlipJpeg())),
    ...input,
  };
  const { reportId } = await member.call('submitPaymentReport', fullInput);
  return { id: reportId as string, path: `paymentReports/${reportId}`, input: fullInput };
}

/** Writes the office's decision and delivers its event. */
export async function decideReport(report: { path: string }, decision: Fields): Promise<DocumentChange> {
  const change = await writeDocument(report.path, decision);
  await runTrigger('onPaymentReportWritten', change);
  return change;
}

export async function expectRefusal(call: Promise<unknown>, reason: string): Promise<void> {
  await expect(call).rejects.toMatchObject({ details: { reason } });
}
