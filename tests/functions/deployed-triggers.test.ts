// Goes through the Functions emulator, the office and SMTP, to check that each trigger is deployed on its collection.
import { addDays, getBangkokTime, getDateKey } from '@chaikha/domain';

import {
  createDocuments,
  createEstate,
  createId,
  createResidentWithHome,
  deleteDocument,
  getDocument,
  office,
  reportPayment,
  type ResidentWithHome,
  waitForDeletion,
  waitForDocument,
  waitForDocuments,
  waitForMail,
} from '../support';
import { createComments, createPosts } from '../support/community';
import { buildRepairInput } from './support/requests';

let resident: ResidentWithHome;

beforeAll(async () => {
  resident = await createResidentWithHome(await createEstate({ isRepairEnabled: true }));
});

async function waitForNotification(eventType: string, refId: string) {
  const [notification] = await waitForDocuments('notifications', { userId: resident.userId, eventType, refId });
  return notification;
}

test('an issued invoice is e-mailed', async () => {
  await office.issueInvoice({ unitId: resident.unitId, period: '2026-03' });

  const mail = await waitForMail(resident.email, ({ subject }) => subject.includes('March 2026'));

  expect(mail.text).toContain('Settings > Notifications');
});

test('an approved report pays its invoice and is notified', async () => {
  const invoice = await office.issueInvoice({ unitId: resident.unitId });
  const { reportId } = await reportPayment(resident, { invoiceIds: [invoice.id] });

  const { receiptId } = await office.approvePaymentReport({ reportId });

  expect(await waitForNotification('payment_approved', reportId)).toMatchObject({ title: '฿1,500.00' });
  expect(await getDocument(`invoices/${invoice.id}`)).toMatchObject({ status: 'paid', receiptIds: [receiptId] });
});

test('a logged package is notified', async () => {
  const { id } = await office.logPackage({ unitId: resident.unitId, carrier: 'Flash' });

  expect(await waitForNotification('package_arrived', id)).toMatchObject({ title: 'Flash' });
});

test('an announcement is notified', async () => {
  const { id } = await office.publishAnnouncement({ projectId: resident.projectId, title: 'Lift repairs' });

  expect(await waitForNotification('announcement_published', id)).toMatchObject({ title: 'Lift repairs' });
});

test('an office message is notified', async () => {
  const { chatId } = await office.sendOfficeMessage({ membershipId: resident.membershipId, text: 'Hello' });

  expect(await waitForNotification('office_message_received', chatId)).toMatchObject({ title: 'Hello' });
});

test('an approved booking is notified', async () => {
  const { id: facilityId } = await office.createFacility({ projectId: resident.projectId, name: 'Pool' });
  const start = new Date(getBangkokTime(addDays(getDateKey(Date.now()), 2), '18:00')).toISOString();
  const input = { bookingId: createId(), facilityId, unitId: resident.unitId, start };
  const { bookingId } = await resident.createBooking(input);

  await office.approveBooking({ bookingId });

  expect(await waitForNotification('booking_approved', bookingId)).toMatchObject({ title: 'Pool' });
});

test('a finished repair is notified', async () => {
  const { repairId } = await resident.createRepairRequest(buildRepairInput(resident.unitId));

  await office.setRepairStatus({ repairId, status: 'done' });

  expect(await waitForNotification('repair_done', repairId)).toMatchObject({ title: 'The tap leaks' });
});

test('a comment is counted', async () => {
  const [postId] = await createPosts(resident, [{}]);

  await createComments(postId, resident, [{}]);

  expect(await waitForDocument(`posts/${postId}`, (post) => post.commentCount)).toMatchObject({ commentCount: 1 });
});

test('three reports hide a post', async () => {
  const [targetId] = await createPosts(resident, [{}]);
  const report = { projectId: resident.projectId, targetType: 'post', targetId };

  await createDocuments(
    'contentReports',
    ['a', 'b', 'c'].map((reporterId) => ({ ...report, reporterId })),
  );

  expect(await waitForDocument(`posts/${targetId}`, (post) => post.hidden)).toMatchObject({ hidden: true });
});

test("deleting a post deletes its comments' reports", async () => {
  const [postId] = await createPosts(resident, [{}]);
  const [targetId] = await createComments(postId, resident, [{}]);
  const report = { projectId: resident.projectId, targetType: 'comment', targetId };
  const [reportId] = await createDocuments('contentReports', [report]);

  await deleteDocument(`posts/${postId}`);

  await expect(waitForDeletion(`contentReports/${reportId}`)).resolves.toBeUndefined();
});
