import { notificationSchema } from '@chaikha/domain';

import { allowConsoleMessage } from '../support/console-guard';
import { createId } from '../support/ids';
import { firestore, removeDocument, writeDocument } from './support/documents';
import { runTrigger } from './support/handlers';
import { addMembership, createHome, createMember, createNeighbour } from './support/members';
import { createAnnouncement, createInvoice, createPackage, listNotifications } from './support/records';

describe.each([
  { trigger: 'onInvoiceCreated', createRecord: createInvoice, eventType: 'invoice_issued', title: '2027-01' },
  { trigger: 'onPackageCreated', createRecord: createPackage, eventType: 'package_arrived', title: 'Kerry Express' },
  {
    trigger: 'onAnnouncementCreated',
    createRecord: createAnnouncement,
    eventType: 'announcement_published',
    title: 'Lift repairs',
  },
])('$trigger', ({ trigger, createRecord, eventType, title }) => {
  test('writes an unread notification that the app can parse', async () => {
    const member = await createMember();
    const record = await createRecord(member);

    await runTrigger(trigger, record.change);

    expect(notificationSchema.array().parse(await listNotifications(record.id))).toMatchObject([
      { userId: member.userId, projectId: member.projectId, eventType, title, read: false },
    ]);
  });

  test('a second run keeps the notification read', async () => {
    const record = await createRecord(await createMember());
    await runTrigger(trigger, record.change);
    const [notification] = await listNotifications(record.id);
    await writeDocument(`notifications/${notification!.id}`, { read: true });

    await runTrigger(trigger, record.change);

    expect(await listNotifications(record.id)).toEqual([{ ...notification, read: true }]);
  });

  test.each([
    ['an imported record', { isImported: true }],
    ['a malformed record', { unitId: 7, projectId: 7 }],
  ])('skips %s', async (_description, fields) => {
    allowConsoleMessage(/is malformed/);
    const record = await createRecord(await createMember(), fields);

    await runTrigger(trigger, record.change);

    expect(await listNotifications(record.id)).toEqual([]);
  });

  test('skips a record deleted before the event arrives', async () => {
    const record = await createRecord(await createMember());
    await removeDocument(record.path);

    await runTrigger(trigger, record.change);

    expect(await listNotifications(record.id)).toEqual([]);
  });
});

test("an invoice notifies the unit's members and no neighbour", async () => {
  const owner = await createMember();
  const [tenant] = await Promise.all([createMember(owner), createNeighbour(owner)]);
  const invoice = await createInvoice(owner);

  await runTrigger('onInvoiceCreated', invoice.change);

  expect(await listNotifications(invoice.id)).toMatchObject(
    [owner.userId, tenant.userId].sort().map((userId) => ({ userId, unitId: owner.unitId })),
  );
});

test('a package collected before its event arrives notifies nobody', async () => {
  const { id, path, change } = await createPackage(await createMember());
  await writeDocument(path, { status: 'collected' });

  await runTrigger('onPackageCreated', change);

  expect(await listNotifications(id)).toEqual([]);
});

test('a long title is truncated between Thai syllables', async () => {
  const announcement = await createAnnouncement(await createMember(), { title: 'ที่'.repeat(200) });

  await runTrigger('onAnnouncementCreated', announcement.change);

  expect(await listNotifications(announcement.id)).toMatchObject([{ title: `${'ที่'.repeat(120)}…` }]);
});

test('a user with two units in the project gets one announcement', async () => {
  const member = await createMember();
  await addMembership(member.userId, await createHome(member.projectId));
  const announcement = await createAnnouncement(member);

  await runTrigger('onAnnouncementCreated', announcement.change);

  expect(await listNotifications(announcement.id)).toMatchObject([{ userId: member.userId, unitId: null }]);
});

test('an announcement delivered twice notifies each of 5,000 members once', async () => {
  const home = await createHome();
  const userIds = Array.from({ length: 5000 }, createId).sort();
  const batch = firestore.batch();
  for (const userId of userIds) {
    batch.set(firestore.doc(`projectMembers/${userId}_${home.projectId}`), { userId, projectId: home.projectId });
  }
  await batch.commit();
  const announcement = await createAnnouncement(home);

  await runTrigger('onAnnouncementCreated', announcement.change);
  await runTrigger('onAnnouncementCreated', announcement.change);

  expect((await listNotifications(announcement.id)).map((notification) => notification.userId)).toEqual(userIds);
});
