import {
  calculateRemainingSatang,
  type CallableInput,
  compareDueDates,
  convertToBaht,
  convertToSatang,
  getTransferTimeError,
  type Invoice,
  invoiceSchema,
  MAX_AMOUNT_SATANG,
} from '@chaikha/domain';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import { requireMembership } from '../core/access';
import type { CallContext } from '../core/callable';
import { firestore } from '../core/database';
import { parseSnapshotOrSkip } from '../core/malformed-documents';
import { createRefusal } from '../core/refusal';
import { hasMatchingMedia } from '../media/media-record';

export type ReportInput = CallableInput<'submitPaymentReport'>;

/** The form defaults to the phone's current time, and a phone's clock can be a few seconds ahead of the server's. */
const MAX_CLOCK_SKEW_MS = 30_000;

interface ValidatedReport {
  projectId: string;
  /** Oldest due date first. */
  invoices: Invoice[];
  transferAt: Date;
}

function validateAmount(amount: number): void {
  const satang = convertToSatang(amount);
  if (satang <= 0 || satang > MAX_AMOUNT_SATANG || convertToBaht(satang) !== amount) {
    throw createRefusal(
      'amount_invalid',
      `amount ${amount} baht is not an integer of 1 to ${MAX_AMOUNT_SATANG} satang.`,
    );
  }
}

/** Returns a time that is never after `currentTime`. */
function validateTransferTime(transferAt: string, currentTime: Date): Date {
  const reportedTime = Date.parse(transferAt);
  const isWithinSkew = reportedTime <= currentTime.getTime() + MAX_CLOCK_SKEW_MS;
  const transferTime = isWithinSkew ? Math.min(reportedTime, currentTime.getTime()) : reportedTime;

  const reason = getTransferTimeError(transferTime, currentTime);
  if (reason) throw createRefusal(reason, `transferAt ${transferAt} is outside the accepted range.`);
  return new Date(transferTime);
}

function validateInvoice(snapshot: DocumentSnapshot, unitId: string): Invoice {
  const invoice = parseSnapshotOrSkip(invoiceSchema, snapshot);
  if (invoice?.unitId !== unitId) {
    throw createRefusal('invoice_not_found', `Unit ${unitId} has no invoice ${snapshot.id}.`);
  }
  if (calculateRemainingSatang(invoice) === 0) {
    throw createRefusal('invoice_already_paid', `Nothing remains due on invoice ${invoice.id}.`);
  }
  if (invoice.status === 'pending' || invoice.activeReportId) {
    throw createRefusal('invoice_already_reported', `Invoice ${invoice.id} already has a submitted report.`);
  }
  return invoice;
}

async function validateSlip(transaction: Transaction, { slipKey, unitId }: ReportInput, userId: string) {
  if (!(await hasMatchingMedia(transaction, slipKey, { ownerId: userId, kind: 'slip', unitId }))) {
    throw createRefusal('slip_invalid', `slipKey ${slipKey} is not a slip that the caller uploaded for ${unitId}.`);
  }
}

async function validatePreviousReport(transaction: Transaction, { previousReportId, unitId }: ReportInput) {
  if (!previousReportId) return;
  const previousReport = await transaction.get(firestore.doc(`paymentReports/${previousReportId}`));
  if (previousReport.get('unitId') !== unitId || previousReport.get('status') !== 'rejected') {
    throw createRefusal('not_found', `Unit ${unitId} has no rejected report ${previousReportId}.`);
  }
}

function isSameReport(report: DocumentSnapshot, input: ReportInput, userId: string): boolean {
  if (report.get('userId') !== userId || report.get('unitId') !== input.unitId) return false;
  const storedInvoiceIds: string[] = report.get('invoiceIds');
  return (
    report.get('amount') === input.amount &&
    storedInvoiceIds.length === new Set(input.invoiceIds).size &&
    storedInvoiceIds.every((invoiceId) => input.invoiceIds.includes(invoiceId))
  );
}

/** Throws the refusal that applies to `input`. Returns null when it is a retry of a report that already exists. */
export async function validateReport(
  input: ReportInput,
  { transaction, caller, currentTime }: CallContext,
): Promise<ValidatedReport | null> {
  const { projectId } = await requireMembership(transaction, caller.userId, input.unitId);

  const existingReport = await transaction.get(firestore.doc(`paymentReports/${input.reportId}`));
  if (existingReport.exists) {
    if (isSameReport(existingReport, input, caller.userId)) return null;
    throw createRefusal('id_conflict', `reportId ${input.reportId} belongs to a different report.`);
  }

  validateAmount(input.amount);
  const transferAt = validateTransferTime(input.transferAt, currentTime);
  const invoiceSnapshots = await transaction.getAll(
    ...[...new Set(input.invoiceIds)].map((invoiceId) => firestore.doc(`invoices/${invoiceId}`)),
  );
  const invoices = invoiceSnapshots.map((snapshot) => validateInvoice(snapshot, input.unitId)).sort(compareDueDates);
  await validateSlip(transaction, input, caller.userId);
  await validatePreviousReport(transaction, input);

  return { projectId, invoices, transferAt };
}
