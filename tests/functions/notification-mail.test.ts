import { DAY_MS, HOUR_MS } from '@chaikha/domain';

import { allowConsoleMessage } from '../support/console-guard';
import { captureChange, readDocument, removeDocument, writeDocument } from './support/documents';
import { runTrigger, sendMail } from './support/handlers';
import { createMember, type Member } from './support/members';
import { decideReport, submitReport } from './support/payment-reports';
import { createAnnouncement, createInvoice, createPackage, listNotifications } from './support/records';

const EMAIL_OFF = { isAlertEnabled: true, isEmailEnabled: false };
const EMAIL_ON = { isAlertEnabled: true, isEmailEnabled: true };
const CONNECTION_ERROR = Object.assign(new Error('connect ECONNREFUSED'), { code: 'ESOCKET' });

async function getMailJob(refId: string) {
  const [notification] = await listNotifications(refId);
  const path = `mailJobs/${notification!.id}`;
  const event = await captureChange(path, async () => {});
  return { path, notificationId: notification!.id, deliverEvent: () => runTrigger('onMailJobCreated', event) };
}

async function queueInvoiceMail(member: Member) {
  const invoice = await createInvoice(member);
  await runTrigger('onInvoiceCreated', invoice.change);
  return { invoice, ...(await getMailJob(invoice.id)) };
}

async function queueAnnouncementMail(member: Member) {
  const announcement = await createAnnouncement(member);
  await runTrigger('onAnnouncementCreated', announcement.change);
  return getMailJob(announcement.id);
}

test.each([
  ['en', 'New invoice: January 2027 (Baan Suan A-1203)', 'Settings > Notifications'],
  ['th', 'ใบแจ้งหนี้ใหม่: มกราคม 2570 (Baan Suan A-1203)', 'การตั้งค่า > การแจ้งเตือน'],
])('an e-mail in %s names the home and how to turn it off', async (locale, subject, settingsPath) => {
  const member = await createMember(undefined, { locale });
  const job = await queueInvoiceMail(member);

  await job.deliverEvent();

  expect(sendMail.mock.calls).toEqual([[{ to: member.email, subject, text: expect.stringContaining(settingsPath) }]]);
});

test('line breaks in a title do not reach the subject', async () => {
  const { id, change } = await createPackage(await createMember(), { carrier: 'Kerry\r\nBcc: a@example.com' });
  await runTrigger('onPackageCreated', change);

  await (await getMailJob(id)).deliverEvent();

  expect(sendMail.mock.calls[0][0].subject).toBe('A package has arrived: Kerry Bcc: a@example.com (Baan Suan A-1203)');
});

describe('preferences', () => {
  test('a kind that is turned off queues no job', async () => {
    const member = await createMember(undefined, { notificationPreferences: { invoice: EMAIL_OFF } });

    const job = await queueInvoiceMail(member);

    expect(await readDocument(job.path)).toBeUndefined();
  });

  test('an announcement queues no job by default', async () => {
    const job = await queueAnnouncementMail(await createMember());

    expect(await readDocument(job.path)).toBeUndefined();
  });

  test('an announcement is e-mailed when turned on', async () => {
    const member = await createMember(undefined, { notificationPreferences: { announcement: EMAIL_ON } });

    await (await queueAnnouncementMail(member)).deliverEvent();

    expect(sendMail.mock.calls).toMatchObject([[{ subject: 'New announcement: Lift repairs (Baan Suan)' }]]);
  });
});

describe('delivery', () => {
  test('repeating the record event and the job event sends one e-mail', async () => {
    const job = await queueInvoiceMail(await createMember());
    await job.deliverEvent();

    await runTrigger('onInvoiceCreated', job.invoice.change);
    await job.deliverEvent();

    expect(sendMail).toHaveBeenCalledTimes(1);
  });

  test('a run during the send fails, to be retried, and sends nothing', async () => {
    const job = await queueInvoiceMail(await createMember());
    sendMail.mockImplementationOnce(() => expect(job.deliverEvent()).rejects.toThrow('holds the lease'));

    await job.deliverEvent();

    expect(sendMail).toHaveBeenCalledTimes(1);
  });

  test("a crashed run's expired lease is taken over", async () => {
    const job = await queueInvoiceMail(await createMember());
    await writeDocument(job.path, { leaseExpiresAt: new Date(Date.now() - HOUR_MS) });

    await job.deliverEvent();

    expect(sendMail).toHaveBeenCalledTimes(1);
  });

  test('a job that failed while SMTP was unavailable is sent by its retry', async () => {
    const job = await queueInvoiceMail(await createMember());
    sendMail.mockRejectedValueOnce(CONNECTION_ERROR);
    await expect(job.deliverEvent()).rejects.toBe(CONNECTION_ERROR);

    await job.deliverEvent();

    expect(sendMail).toHaveBeenCalledTimes(2);
    expect(await readDocument(job.path)).toBeUndefined();
  });

  test('the settlement and its inbox document are stored while SMTP is unavailable', async () => {
    sendMail.mockRejectedValue(CONNECTION_ERROR);
    const member = await createMember();
    const invoice = await createInvoice(member);
    const report = await submitReport(member, { invoiceIds: [invoice.id] });

    await decideReport(report, { status: 'approved' });
    await expect((await getMailJob(report.id)).deliverEvent()).rejects.toBe(CONNECTION_ERROR);

    expect(await readDocument(invoice.path)).toMatchObject({ status: 'paid' });
    expect(await listNotifications(report.id)).toHaveLength(1);
  });

  test('an address that the server refuses permanently is not retried', async () => {
    allowConsoleMessage(/Dropped mailJobs/);
    const job = await queueInvoiceMail(await createMember());
    sendMail.mockRejectedValue(Object.assign(new Error('No such user'), { code: 'EENVELOPE', responseCode: 550 }));

    await job.deliverEvent();

    expect(await readDocument(job.path)).toBeUndefined();
  });

  type MailJob = Awaited<ReturnType<typeof queueInvoiceMail>>;

  test.each<[string, (member: Member, job: MailJob) => Promise<unknown>]>([
    ['the user is deleted', (member) => removeDocument(`users/${member.userId}`)],
    ['the user has left the home', (member) => removeDocument(`memberships/${member.membershipId}`)],
    ['the notification is deleted', (_member, job) => removeDocument(`notifications/${job.notificationId}`)],
    ['it is a day old', (_member, job) => writeDocument(job.path, { createdAt: new Date(Date.now() - DAY_MS) })],
    [
      'the user has turned e-mail off',
      (member) => writeDocument(`users/${member.userId}`, { notificationPreferences: { invoice: EMAIL_OFF } }),
    ],
  ])('a job is dropped when %s', async (_description, changeState) => {
    allowConsoleMessage(/Dropped mailJobs/);
    const member = await createMember();
    const job = await queueInvoiceMail(member);
    await changeState(member, job);

    await job.deliverEvent();

    expect(sendMail).not.toHaveBeenCalled();
    expect(await readDocument(job.path)).toBeUndefined();
  });
});
