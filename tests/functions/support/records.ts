import { createDocument, findDocuments } from './documents';
import type { Home } from './members';

export function createInvoice({ unitId }: Home, fields = {}) {
  return createDocument('invoices', {
    unitId,
    period: '2027-01',
    items: [],
    total: 1500,
    paidAmount: 0,
    dueDate: '2099-01-15',
    status: 'unpaid',
    ...fields,
  });
}

export function createPackage({ unitId }: Home, fields = {}) {
  const record = { unitId, carrier: 'Kerry Express', arrivedAt: new Date(), status: 'waiting' };
  return createDocument('packages', { ...record, ...fields });
}

export function createAnnouncement({ projectId }: Home, fields = {}) {
  const record = { projectId, type: 'news', title: 'Lift repairs', body: '', publishedAt: new Date() };
  return createDocument('announcements', { ...record, ...fields });
}

export function listNotifications(refId: string) {
  return findDocuments('notifications', 'refId', refId);
}
