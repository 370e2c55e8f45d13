import {
  calculateRemainingSatang,
  convertToBaht,
  convertToSatang,
  documentIdSchema,
  invoiceSchema,
  paymentReportSchema,
} from '@chaikha/domain';
import { type DocumentSnapshot, FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';

import { defineAction } from '../action';
import { parseDocument } from '../documents';
import { isImportedSchema, newIdSchema, requiredTextSchema, timeOrNowSchema } from '../input-schemas';
import { OfficeError } from '../office-error';
import { issueReceipt } from '../receipts';

const amountSchema = z.number().positive().multipleOf(0.01);

function parseSubmittedReport(snapshot: DocumentSnapshot) {
  const report = parseDocument(paymentReportSchema, snapshot);
  if (report.status !== 'submitted')
    throw new OfficeError('already_decided', `This payment report is already ${report.status}. Decisions are final.`);
  return report;
}

export const approvePaymentReport = defineAction(
  z.object({ reportId: documentIdSchema, approvedAmount: amountSchema.optional(), receiptId: newIdSchema }),
  async ({ reportId, approvedAmount, receiptId }, context) => {
    const reportReference = context.firestore.doc(`paymentReports/${reportId}`);
    const { unitId, periods, amount } = parseSubmittedReport(await reportReference.get());
    const decidedAt = new Date();

    await issueReceipt(
      context,
      {
        id: receiptId,
        unitId,
        periods,
        amount: approvedAmount ?? amount,
        issuedAt: decidedAt,
        paymentMethod: 'transfer',
      },
      async (transaction) => {
        parseSubmittedReport(await transaction.get(reportReference));
        transaction.update(reportReference, { status: 'approved', approvedAmount, receiptId, decidedAt });
      },
    );
    return { receiptId };
  },
);

export const rejectPaymentReport = defineAction(
  z.object({ reportId: documentIdSchema, rejectReason: requiredTextSchema.default('The slip is not readable.') }),
  ({ reportId, rejectReason }, { firestore }) =>
    firestore.runTransaction(async (transaction) => {
      const snapshot = await transaction.get(firestore.doc(`paymentReports/${reportId}`));
      parseSubmittedReport(snapshot);
      transaction.update(snapshot.ref, { status: 'rejected', rejectReason, decidedAt: new Date() });
    }),
);

export const recordCashPayment = defineAction(
  z.object({
    invoiceId: documentIdSchema,
    /** Defaults to all that remains on the invoice. */
    amount: amountSchema.optional(),
    receiptId: newIdSchema,
    issuedAt: timeOrNowSchema,
    isImported: isImportedSchema,
  }),
  async ({ invoiceId, amount: enteredAmount, receiptId, ...receipt }, context) => {
    const invoiceReference = context.firestore.doc(`invoices/${invoiceId}`);
    const invoice = parseDocument(invoiceSchema, await invoiceReference.get());
    const amount = enteredAmount ?? convertToBaht(calculateRemainingSatang(invoice));
    const cashSatang = convertToSatang(amount);

    await issueReceipt(
      context,
      { ...receipt, id: receiptId, unitId: invoice.unitId, periods: [invoice.period], amount, paymentMethod: 'cash' },
      async (transaction) => {
        const currentInvoice = parseDocument(invoiceSchema, await transaction.get(invoiceReference));
        const remainingSatang = calculateRemainingSatang(currentInvoice);
        if (remainingSatang === 0) throw new OfficeError('invoice_already_paid', 'This invoice is already paid.');
        if (cashSatang > remainingSatang)
          throw new OfficeError('amount_invalid', 'The amount is more than what remains on this invoice.');

        transaction.update(invoiceReference, {
          paidAmount: convertToBaht(convertToSatang(currentInvoice.paidAmount) + cashSatang),
          status: cashSatang === remainingSatang ? 'paid' : undefined,
          receiptIds: FieldValue.arrayUnion(receiptId),
        });
      },
    );
    return { receiptId };
  },
);
