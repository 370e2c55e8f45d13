import { type Invoice, invoiceSchema, type NotificationEventType, packageSchema } from '@chaikha/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { notifyUnit } from './inbox';

export function notifyInvoiceEvent(
  { ref }: DocumentSnapshot,
  eventType: NotificationEventType,
  isRelevant: (invoice: Invoice) => boolean = () => true,
): Promise<void> {
  return notifyUnit(ref, invoiceSchema, (invoice) =>
    isRelevant(invoice) ? { eventType, unitId: invoice.unitId, refId: invoice.id, title: invoice.period } : null,
  );
}

/** Does nothing once the package has been collected. */
export function notifyPackageEvent({ ref }: DocumentSnapshot, eventType: NotificationEventType): Promise<void> {
  return notifyUnit(ref, packageSchema, ({ id, unitId, carrier, status }) =>
    status === 'waiting' ? { eventType, unitId, refId: id, title: carrier } : null,
  );
}
