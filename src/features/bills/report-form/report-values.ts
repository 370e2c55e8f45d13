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

export interface ReportValues {
  previousReportId: string | null;
  invoiceIds: string[];
  /** Null until the resident edits it; the amount then follows the selected invoices. */
  amountText: string | null;
  transferAt: number;
  slipKey: string | null;
}

/** An invoice that stopped being payable while the form was open drops out of the selection. */
export function getSelectedInvoices(invoiceIds: readonly string[], payableInvoices: readonly Invoice[]): Invoice[] {
  return payableInvoices.filter(({ id }) => invoiceIds.includes(id));
}

export function getAmountText(amountText: string | null, selectedInvoices: readonly Invoice[]): string {
  return amountText ?? (selectedInvoices.length > 0 ? formatAmount(calculateOutstandingSatang(selectedInvoices)) : '');
}

/** The slip is not carried over: it is the usual reason for a rejection, and a housemate cannot read it. */
export function getResubmissionValues(report: PaymentReport): Omit<ReportValues, 'slipKey'> {
  return {
    previousReportId: report.id,
    invoiceIds: report.invoiceIds,
    amountText: formatAmount(convertToSatang(report.amount)),
    transferAt: report.transferAt,
  };
}

export interface ReportSubmission {
  previousReportId: string | null;
  invoiceIds: string[];
  amountSatang: number;
  transferAt: number;
  slipKey: string;
}

/** Validates the form against the invoices that are payable now; each issue's message is ready to show. */
export function createReportSchema(payableInvoices: readonly Invoice[], t: TFunction) {
  return z.custom<ReportValues>().transform((values, context): ReportSubmission => {
    const addIssue = (field: keyof ReportValues, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });

    const invoices = getSelectedInvoices(values.invoiceIds, payableInvoices);
    const amount = validateAmountInput(getAmountText(values.amountText, invoices));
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
      ...values,
      invoiceIds: invoices.map(({ id }) => id),
      amountSatang: amount.satang,
      slipKey: values.slipKey,
    };
  });
}
