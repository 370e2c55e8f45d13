import {
  calculateSettlement,
  convertToSatang,
  documentIdSchema,
  formatBaht,
  invoiceSchema,
  paymentReportSchema,
} from '@chaikha/domain';
import type { DocumentReference } from 'firebase-admin/firestore';

import { firestore, parseSnapshot } from '../core/database';
import type { DocumentChange } from '../core/trigger';
import { notifyUnit } from '../notifications/inbox';

const decidedReportSchema = paymentReportSchema.extend({ invoiceIds: documentIdSchema.array() });

/** Idempotent: `allocations` marks an applied approval, and a rejection changes only invoices that it still holds. */
async function settleReport(reportReference: DocumentReference, currentTime: Date): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const report = parseSnapshot(decidedReportSchema, await transaction.get(reportReference));
    if (!report || report.status === 'submitted' || report.allocations) return;

    const invoiceSnapshots = await Promise.all(
      [...new Set(report.invoiceIds)].map((invoiceId) => transaction.get(firestore.doc(`invoices/${invoiceId}`))),
    );
    // A malformed invoice aborts the settlement: skipping it would record its share as an excess.
    const invoices = invoiceSnapshots.flatMap((snapshot) => parseSnapshot(invoiceSchema, snapshot) ?? []);
    const { allocations, invoiceUpdates } = calculateSettlement(report, invoices, currentTime);

    for (const { id, ...fields } of invoiceUpdates) transaction.update(firestore.doc(`invoices/${id}`), fields);
    if (report.status === 'approved') transaction.update(reportReference, { allocations });
  });
}

export async function applyReportDecision(reportReference: DocumentReference, currentTime: Date): Promise<void> {
  await settleReport(reportReference, currentTime);
  await notifyUnit(reportReference, paymentReportSchema, ({ id, unitId, status, amount, approvedAmount }) => {
    if (status === 'submitted') return null;
    const title = formatBaht(convertToSatang(approvedAmount ?? amount));
    return { eventType: `payment_${status}`, unitId, refId: id, title };
  });
}

export async function handlePaymentReportChange({ before, after }: DocumentChange): Promise<void> {
  const status = after.get('status');
  if (!after.exists || status === 'submitted' || status === before.get('status')) return;
  await applyReportDecision(after.ref, new Date());
}
