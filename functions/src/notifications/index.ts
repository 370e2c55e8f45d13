import type { ServerServices } from '../core/services';
import { defineCreateTrigger, defineDailyJob } from '../core/trigger';
import { notifyAnnouncementPublished } from './announcements';
import { sendMailJob } from './mail-jobs';
import { notifyInvoiceEvent, notifyPackageEvent } from './record-events';
import { sendReminders } from './reminders';

export function createNotificationFunctions({ mailer }: ServerServices) {
  return {
    onInvoiceCreated: defineCreateTrigger('invoices/{invoiceId}', (snapshot) =>
      notifyInvoiceEvent(snapshot, 'invoice_issued'),
    ),
    onPackageCreated: defineCreateTrigger('packages/{packageId}', (snapshot) =>
      notifyPackageEvent(snapshot, 'package_arrived'),
    ),
    onAnnouncementCreated: defineCreateTrigger('announcements/{announcementId}', notifyAnnouncementPublished),
    onMailJobCreated: defineCreateTrigger('mailJobs/{notificationId}', ({ ref }) =>
      sendMailJob(mailer, ref, new Date()),
    ),
    sendDailyReminders: defineDailyJob('09:00', sendReminders),
  };
}
