import './support/isolated-project';

import { DAY_MS } from '@chaikha/domain';

import { cleanUpMembership } from '../../functions/src/memberships/deletion';
import { createId } from '../support';
import { firestore } from './support/documents';

const CURRENT_TIME = new Date();
const TOMORROW = new Date(CURRENT_TIME.getTime() + DAY_MS);
const YESTERDAY = new Date(CURRENT_TIME.getTime() - DAY_MS);

/** Creates the state just after a membership was deleted. */
async function createEndedMembership() {
  const membership = { userId: createId(), unitId: createId(), projectId: createId() };
  const projectMember = firestore.doc(`projectMembers/${membership.userId}_${membership.projectId}`);
  await projectMember.set({ userId: membership.userId, projectId: membership.projectId });
  return {
    projectMember,
    addDocument: (collectionId: string, fields = {}) =>
      firestore.collection(collectionId).add({ ...membership, ...fields }),
    runCleanup: () => cleanUpMembership(membership, CURRENT_TIME),
  };
}

test.each([
  ['cancels a future pending booking', { status: 'pending' }, 'cancelled'],
  ['cancels a future approved booking', { status: 'approved' }, 'cancelled'],
  ['keeps a rejected booking', { status: 'rejected' }, 'rejected'],
  ['keeps a past booking', { status: 'approved', start: YESTERDAY }, 'approved'],
  ["keeps a housemate's booking", { status: 'approved', userId: 'housemate' }, 'approved'],
  ["keeps a booking of the user's other home", { status: 'approved', unitId: 'other-unit' }, 'approved'],
])('%s', async (_description, fields, expectedStatus) => {
  const { addDocument, runCleanup } = await createEndedMembership();
  const booking = await addDocument('bookings', { start: TOMORROW, ...fields });

  await runCleanup();

  expect((await booking.get()).get('status')).toBe(expectedStatus);
});

test.each([
  ["deletes the unit's notification", {}, false],
  ["deletes the project's announcement notification", { unitId: null }, false],
  ["keeps another project's notification", { projectId: 'other-project', unitId: 'other-unit' }, true],
  ["keeps a housemate's notification", { userId: 'housemate' }, true],
])('%s', async (_description, fields, shouldExist) => {
  const { addDocument, runCleanup } = await createEndedMembership();
  const notification = await addDocument('notifications', fields);

  await runCleanup();

  expect((await notification.get()).exists).toBe(shouldExist);
});

test("deletes only the unit's notifications while the user has another unit in the project", async () => {
  const { addDocument, runCleanup, projectMember } = await createEndedMembership();
  await addDocument('memberships', { unitId: 'other-unit' });
  const unitNotification = await addDocument('notifications');
  const announcementNotification = await addDocument('notifications', { unitId: null });

  await runCleanup();

  const snapshots = await firestore.getAll(unitNotification, announcementNotification, projectMember);
  expect(snapshots.map(({ exists }) => exists)).toEqual([false, true, true]);
});

test('writes nothing on a second run', async () => {
  const { addDocument, runCleanup } = await createEndedMembership();
  const booking = await addDocument('bookings', { start: TOMORROW, status: 'approved' });
  await runCleanup();
  const { updateTime } = await booking.get();

  await runCleanup();

  expect((await booking.get()).updateTime).toEqual(updateTime);
});

test('changes nothing when the event arrives after a rejoin', async () => {
  const { addDocument, runCleanup, projectMember } = await createEndedMembership();
  await addDocument('memberships');
  const booking = await addDocument('bookings', { start: TOMORROW, status: 'approved' });
  const notification = await addDocument('notifications');

  await runCleanup();

  expect((await booking.get()).get('status')).toBe('approved');
  expect((await firestore.getAll(notification, projectMember)).map(({ exists }) => exists)).toEqual([true, true]);
});
