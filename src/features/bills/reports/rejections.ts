import type { Invoice, PaymentReport } from '@chaikha/domain';

import { getSelectedInvoices } from '../invoice-selection';

export interface Rejection {
  report: PaymentReport;
  /** The payable invoices whose latest report is `report`. */
  invoices: Invoice[];
}

export function canResubmitReport(report: PaymentReport, payableInvoices: readonly Invoice[]): boolean {
  const hasPayableInvoice = getSelectedInvoices(report.invoiceIds, payableInvoices).length > 0;
  return report.status === 'rejected' && !report.resubmittedAsId && hasPayableInvoice;
}

/** Newest first. A later report on an invoice resolves its rejection, whether or not it was made with Resubmit. */
export function findUnresolvedRejections(
  reports: readonly PaymentReport[],
  payableInvoices: readonly Invoice[],
): Rejection[] {
  const newestFirst = [...reports].sort((first, second) => second.createdAt - first.createdAt);
  const findLatestReport = ({ id }: Invoice) => newestFirst.find(({ invoiceIds }) => invoiceIds.includes(id));

  return newestFirst
    .map((report) => ({ report, invoices: payableInvoices.filter((invoice) => findLatestReport(invoice) === report) }))
    .filter(({ report, invoices }) => canResubmitReport(report, invoices));
}

export function hasRejection(invoice: Invoice, rejections: readonly Rejection[]): boolean {
  return rejections.some(({ invoices }) => invoices.some(({ id }) => id === invoice.id));
}
