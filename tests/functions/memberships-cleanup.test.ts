import './accounts-support/isolated-project';

import { DAY_MS } from '@chaikha/domain';

import { firestore } from '../../functions/src/core/database';
import { cleanUpMembership } from '../../functions/src/memberships/deletion';
import { createId } from '../support';

const CURRENT_TIME = new Date();
const TOMORROW = new Date(CURRENT_TIME.getTime() + DAY_MS);
const YESTERDAY = new Date(CURRENT_TIME.getTime() - DAY_MS);

afterAll(() => firestore.terminate());

/** Arranges the state just after a membership was deleted. */
async function arrangeEndedMembership() {
  const membership = { userId: createId(), unitId: createId(), projectId: createId() };
  const projectMember = firestore.doc(`projectMembers/${membership.userId}_${membership.projectId}`);
  await projectMember.set({ userId: membership.userId, projectId: membership.projectId });
  return {
    projectMember,
    addDocument: (collectionId: string, fields = {}) =>
      firestore.collection(collectionId).add({ ...membership, ...fields }),
    runTrigger: () => cleanUpMembership(membership, CURRENT_TIME),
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
  const { addDocument, runTrigger } = await arrangeEndedMembership();
  const booking = await addDocument('bookings', { start: TOMORROW, ...fields });

  await runTrigger();

  expect((await booking.get()).get('status')).toBe(expectedStatus);
});

test.each([
  ["deletes the unit's notification", {}, false],
  ["deletes the project's announcement notification", { unitId: null }, false],
  ["keeps another project's notification", { projectId: 'other-project', unitId: 'other-unit' }, true],
  ["keeps a housemate's notification", { userId: 'housemate' }, true],
])('%s', async (_description, fields, shouldExist) => {
  const { addDocument, runTrigger } = await arrangeEndedMembership();
  const notification = await addDocument('notifications', fields);

  await runTrigger();

  expect((await notification.get()).exists).toBe(shouldExist);
});

test("deletes only the unit's notifications while the user has another unit in the project", async () => {
  const { addDocument, runTrigger, projectMember } = await arrangeEndedMembership();
  await addDocument('memberships', { unitId: 'other-unit' });
  const unitNotification = await addDocument('notifications');
  const announcementNotification = await addDocument('notifications', { unitId: null });

  await runTrigger();

  const snapshots = await firestore.getAll(unitNotification, announcementNotification, projectMember);
  expect(snapshots.map(({ exists }) => exists)).toEqual([false, true, true]);
});

test('writes nothing on a second run', async () => {
  const { addDocument, runTrigger } = await arrangeEndedMembership();
  const booking = await addDocument('bookings', { start: TOMORROW, status: 'approved' });
  await runTrigger();
  const { updateTime } = await booking.get();

  await runTrigger();

  expect((await booking.get()).updateTime).toEqual(updateTime);
});

test('changes nothing when the event arrives after a rejoin', async () => {
  const { addDocument, runTrigger, projectMember } = await arrangeEndedMembership();
  await addDocument('memberships');
  const booking = await addDocument('bookings', { start: TOMORROW, status: 'approved' });
  const notification = await addDocument('notifications');

  await runTrigger();

  expect((await booking.get()).get('status')).toBe('approved');
  expect((await firestore.getAll(notification, projectMember)).map(({ exists }) => exists)).toEqual([true, true]);
});
