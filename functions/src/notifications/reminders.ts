import { addDays, DAY_MS, getDateKey, isInvoicePayable, type NotificationEventType } from '@chaikha/domain';

import { firestore } from '../core/database';
import { processEachDocument } from '../core/pages';
import { notifyInvoiceEvent, notifyPackageEvent } from './record-events';

const DUE_SOON_DAYS = 3;
const UNCOLLECTED_PACKAGE_DAYS = 3;
/** Older packages were reminded by an earlier run; the bound keeps abandoned ones from being read every day. */
const MAX_REMINDED_PACKAGE_AGE_DAYS = 7;

function sendInvoiceReminders(dueDate: string, eventType: NotificationEventType): Promise<void> {
  return processEachDocument(
    firestore.collection('invoices').where('status', 'in', ['unpaid', 'overdue']).where('dueDate', '==', dueDate),
    (snapshot) =>
      notifyInvoiceEvent(snapshot, eventType, (invoice) => isInvoicePayable(invoice) && invoice.dueDate === dueDate),
  );
}

function sendPackageReminders(currentTime: Date): Promise<void> {
  return processEachDocument(
    firestore
      .collection('packages')
      .where('status', '==', 'waiting')
      .where('arrivedAt', '>', new Date(currentTime.getTime() - MAX_REMINDED_PACKAGE_AGE_DAYS * DAY_MS))
      .where('arrivedAt', '<=', new Date(currentTime.getTime() - UNCOLLECTED_PACKAGE_DAYS * DAY_MS))
      .orderBy('arrivedAt'),
    (snapshot) => notifyPackageEvent(snapshot, 'package_uncollected'),
  );
}

export async function sendReminders(currentTime: Date): Promise<void> {
  const currentDateKey = getDateKey(currentTime);
  await sendInvoiceReminders(addDays(currentDateKey, DUE_SOON_DAYS), 'invoice_due_soon');
  await sendInvoiceReminders(addDays(currentDateKey, -1), 'invoice_overdue');
  await sendPackageReminders(currentTime);
}
