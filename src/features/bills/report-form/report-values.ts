import {
  calculateOutstandingSatang,
  convertToSatang,
  formatAmount,
  getTransferTimeError,
  type Invoice,
  MAX_REPORT_INVOICE_COUNT,
  type PaymentReport,
  validateAmountInput,
} from '@chaikha/domain';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import { getSelectedInvoices } from '../invoice-selection';

export interface ReportValues {
  previousReportId: string | null;
  invoiceIds: string[];
  amountText: string;
  /** Whether `amountText` is what the resident transferred. Until then it follows the invoices that they select. */
  isAmountFixed: boolean;
  transferAt: number;
  slipKey: string | null;
}

export function formatAmountDue(invoices: readonly Invoice[]): string {
  return invoices.length > 0 ? formatAmount(calculateOutstandingSatang(invoices)) : '';
}

/** The slip is not carried over: it is the usual reason for a rejection, and a housemate cannot read it. */
export function getResubmissionValues(report: PaymentReport): Omit<ReportValues, 'slipKey'> {
  return {
    previousReportId: report.id,
    invoiceIds: report.invoiceIds,
    amountText: formatAmount(convertToSatang(report.amount)),
    isAmountFixed: true,
    transferAt: report.transferAt,
  };
}

export interface ReportInput {
  previousReportId: string | null;
  invoiceIds: string[];
  amountSatang: number;
  transferAt: number;
  slipKey: string;
  isDuplicateConfirmed?: boolean;
}

/** Validates the form against the invoices that are payable now; each issue's message is ready to show. */
export function createReportSchema(payableInvoices: readonly Invoice[], t: TFunction) {
  return z.custom<ReportValues>().transform((values, context): ReportInput => {
    const addIssue = (field: keyof ReportValues, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });

    const invoices = getSelectedInvoices(values.invoiceIds, payableInvoices);
    const amount = validateAmountInput(values.amountText);
    const transferError = getTransferTimeError(values.transferAt, new Date());

    if (invoices.length === 0) addIssue('invoiceIds', t('paymentReports.form.noInvoiceSelected'));
    if (invoices.length > MAX_REPORT_INVOICE_COUNT) {
      addIssue('invoiceIds', t('paymentReports.form.tooManyInvoices', { limit: MAX_REPORT_INVOICE_COUNT }));
    }
    if ('error' in amount) addIssue('amountText', t(`paymentReports.form.amountError.${amount.error}`));
    if (transferError) addIssue('transferAt', t(`errors.${transferError}`));
    if (values.slipKey === null) addIssue('slipKey', t('paymentReports.form.slipMissing'));
    if ('error' in amount || values.slipKey === null) return z.NEVER;

    return {
      previousReportId: values.previousReportId,
      transferAt: values.transferAt,
      invoiceIds: invoices.map(({ id }) => id),
      amountSatang: amount.satang,
      slipKey: values.slipKey,
    };
  });
}
