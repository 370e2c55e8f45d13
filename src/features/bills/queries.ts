import {
  type Balance,
  calculateBalance,
  compareDueDates,
  type Invoice,
  invoiceSchema,
  type Membership,
  type PaymentReport,
  paymentReportSchema,
  receiptSchema,
} from '@chaikha/domain';

import { type PagedQueryResult, type QueryResult, useLiveQuery, usePagedQuery } from '@/api';
import { useCurrentTime } from '@/i18n';
import { useHome, useUnitDocument } from '@/session';

const RECENT_REJECTION_COUNT = 5;

/** Every invoice that is not paid; the balance never depends on a page. */
export function useOpenInvoices({ unitId }: Membership) {
  return useLiveQuery({
    scopeId: unitId,
    path: 'invoices',
    name: 'open',
    // "!=" also returns an invoice with an unknown status, which then fails the balance instead of lowering it.
    filters: [
      ['unitId', '==', unitId],
      ['status', '!=', 'paid'],
    ],
    schema: invoiceSchema,
    isStrict: true,
    isPersisted: true,
  });
}

export function useBalance(home: Membership): QueryResult<Balance> {
  const query = useOpenInvoices(home);
  const currentTime = useCurrentTime();
  return { ...query, data: query.data && calculateBalance(query.data, currentTime) };
}

/** Newest first. Open invoices older than the loaded pages are included, so that the list explains the balance. */
export function useInvoices(): PagedQueryResult<Invoice> {
  const home = useHome();
  const openInvoices = useOpenInvoices(home).data ?? [];
  const query = usePagedQuery({
    scopeId: home.unitId,
    path: 'invoices',
    name: 'all',
    filters: [['unitId', '==', home.unitId]],
    orderBy: ['dueDate', 'desc'],
    schema: invoiceSchema,
    isPersisted: true,
  });
  if (!query.data) return query;

  const invoicesById = new Map([...openInvoices, ...query.data].map((invoice) => [invoice.id, invoice]));
  return { ...query, data: [...invoicesById.values()].sort((first, second) => compareDueDates(second, first)) };
}

export function useReceipts() {
  const { unitId } = useHome();
  return usePagedQuery({
    scopeId: unitId,
    path: 'receipts',
    name: 'all',
    filters: [['unitId', '==', unitId]],
    orderBy: ['issuedAt', 'desc'],
    schema: receiptSchema,
    isPersisted: true,
  });
}

export function usePaymentReports() {
  const { unitId } = useHome();
  return usePagedQuery({
    scopeId: unitId,
    path: 'paymentReports',
    name: 'all',
    filters: [['unitId', '==', unitId]],
    orderBy: ['createdAt', 'desc'],
    schema: paymentReportSchema,
    isPersisted: true,
  });
}

/** The recent rejected reports that were not resubmitted and still have an invoice to pay. */
export function useUnresolvedRejections(): QueryResult<PaymentReport[]> {
  const home = useHome();
  const payableInvoices = useBalance(home).data?.payableInvoices ?? [];
  const query = useLiveQuery({
    scopeId: home.unitId,
    path: 'paymentReports',
    name: 'rejected',
    filters: [
      ['unitId', '==', home.unitId],
      ['status', '==', 'rejected'],
    ],
    orderBy: ['createdAt', 'desc'],
    limit: RECENT_REJECTION_COUNT,
    schema: paymentReportSchema,
    isPersisted: true,
  });
  return { ...query, data: query.data?.filter((report) => canResubmitReport(report, payableInvoices)) };
}

export function canResubmitReport(report: PaymentReport, payableInvoices: readonly Invoice[]): boolean {
  const hasPayableInvoice = payableInvoices.some(({ id }) => report.invoiceIds.includes(id));
  return report.status === 'rejected' && !report.resubmittedAsId && hasPayableInvoice;
}

export function useInvoice(invoiceId: string) {
  return useUnitDocument('invoices', invoiceId, invoiceSchema);
}

export function useReceipt(receiptId: string) {
  return useUnitDocument('receipts', receiptId, receiptSchema);
}

export function usePaymentReport(reportId: string) {
  return useUnitDocument('paymentReports', reportId, paymentReportSchema);
}
