import { documentIdSchema, getDateKey, getInvoiceStatus, invoiceSchema } from '@chaikha/domain';

import { firestore, parseSnapshot } from '../core/database';
import { processEachDocument } from '../core/pages';
import { applyReportDecision } from './report-decision';

function markOverdueInvoices(currentTime: Date): Promise<void> {
  return processEachDocument(
    firestore
      .collection('invoices')
      .where('status', '==', 'unpaid')
      .where('dueDate', '<', getDateKey(currentTime))
      .orderBy('dueDate'),
    ({ ref }) =>
      firestore.runTransaction(async (transaction) => {
        const invoice = parseSnapshot(invoiceSchema, await transaction.get(ref));
        if (invoice && getInvoiceStatus(invoice, currentTime) === 'overdue') {
          transaction.update(ref, { status: 'overdue' });
        }
      }),
  );
}

/** Applies the decisions that their trigger skipped because of a malformed document, once that has been corrected. */
function applyMissedDecisions(currentTime: Date): Promise<void> {
  return processEachDocument(firestore.collection('invoices').where('status', '==', 'pending'), async (invoice) => {
    const reportId = documentIdSchema.parse(invoice.get('activeReportId'));
    await applyReportDecision(firestore.doc(`paymentReports/${reportId}`), currentTime);
  });
}

export async function updateInvoiceStatuses(currentTime: Date): Promise<void> {
  await markOverdueInvoices(currentTime);
  await applyMissedDecisions(currentTime);
}
