import type { CallableOutput } from '@chaikha/domain';
import { FieldValue } from 'firebase-admin/firestore';
import type { CallableRequest } from 'firebase-functions/https';

import { type CallContext, runSessionTransaction } from '../core/callable';
import { firestore } from '../core/database';
import { createRefusal } from '../core/refusal';
import type { BlobStore } from '../core/services';
import { findDuplicateReports } from './duplicate-slips';
import { type ReportInput, validateReport } from './report-validation';
import { getSlipFingerprint } from './slip-fingerprint';

async function createReport(input: ReportInput, fingerprint: string, context: CallContext): Promise<void> {
  const validatedReport = await validateReport(input, context);
  if (!validatedReport) return;

  const { projectId, invoices, transferAt } = validatedReport;
  const { reportId, unitId, previousReportId } = input;
  const { transaction, caller } = context;

  // A match in another unit changes only the slipChecks document, which no resident can read.
  const duplicateReports = await findDuplicateReports(transaction, projectId, fingerprint);
  if (!input.isDuplicateConfirmed && duplicateReports.some((report) => report.get('unitId') === unitId)) {
    throw createRefusal('slip_already_reported', `Unit ${unitId} has already reported this slip.`);
  }

  transaction.create(firestore.doc(`paymentReports/${reportId}`), {
    unitId,
    userId: caller.userId,
    invoiceIds: invoices.map((invoice) => invoice.id),
    periods: invoices.map((invoice) => invoice.period),
    amount: input.amount,
    transferAt,
    slipKey: input.slipKey,
    status: 'submitted',
    previousReportId: previousReportId ?? null,
    createdAt: FieldValue.serverTimestamp(),
  });
  transaction.set(firestore.doc(`slipChecks/${reportId}`), {
    projectId,
    unitId,
    fingerprint,
    duplicateOfReportIds: duplicateReports.map((report) => report.id),
  });
  for (const invoice of invoices) {
    transaction.update(firestore.doc(`invoices/${invoice.id}`), { status: 'pending', activeReportId: reportId });
  }
  if (previousReportId) {
    transaction.update(firestore.doc(`paymentReports/${previousReportId}`), { resubmittedAsId: reportId });
  }
}

/** Validates in two transactions, so that only an acceptable request's slip is decoded, and with no lock held. */
export async function submitPaymentReport(
  blobStore: BlobStore,
  input: ReportInput,
  request: CallableRequest,
): Promise<CallableOutput<'submitPaymentReport'>> {
  const validatedReport = await runSessionTransaction(request, (context) => validateReport(input, context));
  if (validatedReport) {
    const slipImage = await blobStore.read(input.slipKey);
    if (!slipImage) throw createRefusal('slip_invalid', `slipKey ${input.slipKey} has no content.`);
    const fingerprint = await getSlipFingerprint(slipImage);
    await runSessionTransaction(request, (context) => createReport(input, fingerprint, context));
  }
  return { reportId: input.reportId };
}
