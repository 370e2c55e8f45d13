import {
  type Balance,
  calculateBalance,
  compareDueDates,
  type Invoice,
  invoiceSchema,
  type Membership,
  type PaymentAccount,
  paymentReportSchema,
  receiptSchema,
  unitSchema,
} from '@chaikha/domain';

import { type PagedQueryResult, type QueryResult, useLiveDocument, useLiveQuery, usePagedQuery } from '@/api';
import { useCurrentTime } from '@/i18n';
import { useHome, useProject, useUnitDocument } from '@/session';

import { findUnresolvedRejections, type Rejection } from './reports/rejections';

/** Firestore's limit for `array-contains-any`. */
const MAX_FILTER_VALUE_COUNT = 30;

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
  if (!query.data && openInvoices.length === 0) return query;

  // The open invoices come last because Home keeps them current, while the page may be from an earlier visit.
  const invoicesById = new Map([...(query.data ?? []), ...openInvoices].map((invoice) => [invoice.id, invoice]));
  return { ...query, data: [...invoicesById.values()].sort((first, second) => compareDueDates(second, first)) };
}

export function useReceipts({ isDisabled }: { isDisabled: boolean }) {
  const { unitId } = useHome();
  return usePagedQuery({
    scopeId: unitId,
    path: 'receipts',
    name: 'all',
    filters: [['unitId', '==', unitId]],
    orderBy: ['issuedAt', 'desc'],
    schema: receiptSchema,
    isPersisted: true,
    isDisabled,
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

/** Reads only the reports on invoices that are payable now, so a rejection of any age is found at a bounded cost. */
export function useUnresolvedRejections(): QueryResult<Rejection[]> {
  const home = useHome();
  const payableInvoices = useBalance(home).data?.payableInvoices ?? [];
  // The filter needs at least one value, and no invoice has an empty id.
  const invoiceIds = payableInvoices.length > 0 ? payableInvoices.map(({ id }) => id) : [''];
  const query = useLiveQuery({
    scopeId: home.unitId,
    path: 'paymentReports',
    name: 'onPayableInvoices',
    filters: [
      ['unitId', '==', home.unitId],
      invoiceIds.length <= MAX_FILTER_VALUE_COUNT
        ? ['invoiceIds', 'array-contains-any', invoiceIds]
        : ['status', '==', 'rejected'],
    ],
    schema: paymentReportSchema,
    isPersisted: true,
  });
  return { ...query, data: query.data && findUnresolvedRejections(query.data, payableInvoices) };
}

/** The invoices of the periods from `firstPeriod` to `lastPeriod`, inclusive. */
export function useInvoicesInPeriods(firstPeriod: string, lastPeriod: string) {
  const { unitId } = useHome();
  return useLiveQuery({
    scopeId: unitId,
    path: 'invoices',
    name: 'history',
    filters: [
      ['unitId', '==', unitId],
      ['period', '>=', firstPeriod],
      ['period', '<=', lastPeriod],
    ],
    schema: invoiceSchema,
    isStrict: true,
    isPersisted: true,
  });
}

/** `data` is null when the office has given neither a bank account nor a PromptPay id. */
export function usePaymentAccount(): QueryResult<PaymentAccount | null> {
  const query = useProject(useHome());
  if (query.data === undefined) return { ...query, data: undefined };
  const account = query.data?.paymentAccount;
  return { ...query, data: account?.accountNumber || account?.promptPay ? account : null };
}

export function useUnit() {
  const { unitId } = useHome();
  return useLiveDocument({ scopeId: unitId, path: 'units', id: unitId, schema: unitSchema });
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
