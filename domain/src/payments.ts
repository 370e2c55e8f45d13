import { z } from 'zod';

import { DAY_MS } from './dates';
import { timestampSchema } from './fields';
import { convertToSatang } from './money';

export const MAX_TRANSFER_AGE_DAYS = 90;
export const MAX_REPORT_INVOICE_COUNT = 60;

export const paymentReportSchema = z.object({
  id: z.string(),
  unitId: z.string(),
  /** Null after the reporter has deleted their account. */
  userId: z.string().nullish(),
  invoiceIds: z.array(z.string()),
  /** The invoices' periods at submission, so that a list of reports reads no invoice. */
  periods: z.array(z.string()).default([]),
  amount: z.number(),
  transferAt: timestampSchema,
  slipKey: z.string(),
  status: z.enum(['submitted', 'approved', 'rejected']),
  rejectReason: z.string().nullish(),
  receiptId: z.string().nullish(),
  previousReportId: z.string().nullish(),
  /** The report that replaced this rejected one. */
  resubmittedAsId: z.string().nullish(),
  approvedAmount: z.number().nullish(),
  decidedAt: timestampSchema.nullish(),
  /** Written once by settlement, in baht; absent until then. */
  allocations: z.array(z.object({ invoiceId: z.string(), amount: z.number() })).nullish(),
  createdAt: timestampSchema,
});
export type PaymentReport = z.infer<typeof paymentReportSchema>;

export const receiptSchema = z.object({
  id: z.string(),
  unitId: z.string(),
  number: z.string(),
  amount: z.number(),
  issuedAt: timestampSchema,
  pdfKey: z.string(),
});
export type Receipt = z.infer<typeof receiptSchema>;

export function getTransferTimeError(
  transferAt: number,
  currentTime: Date,
): 'transfer_in_future' | 'transfer_too_old' | null {
  const ageMs = currentTime.getTime() - transferAt;
  if (ageMs < 0) return 'transfer_in_future';
  return ageMs > MAX_TRANSFER_AGE_DAYS * DAY_MS ? 'transfer_too_old' : null;
}

/** Returns the approved amount that no invoice needed; 0 until the report is settled. */
export function calculateExcessSatang(
  report: Pick<PaymentReport, 'amount' | 'approvedAmount' | 'allocations'>,
): number {
  if (!report.allocations) return 0;
  const allocatedSatang = report.allocations.reduce((sum, allocation) => sum + convertToSatang(allocation.amount), 0);
  return convertToSatang(report.approvedAmount ?? report.amount) - allocatedSatang;
}
