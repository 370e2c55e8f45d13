import { z } from 'zod';

import { getDateKey } from './dates';
import { dateKeySchema } from './fields';
import { convertToSatang } from './money';

export const OPEN_INVOICE_STATUSES = ['unpaid', 'pending', 'overdue'] as const;

export const invoiceSchema = z.object({
  id: z.string(),
  unitId: z.string(),
  period: z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/),
  items: z.array(z.object({ desc: z.string(), amount: z.number() })),
  total: z.number().nonnegative(),
  paidAmount: z.number().nonnegative(),
  dueDate: dateKeySchema,
  status: z.enum([...OPEN_INVOICE_STATUSES, 'paid']),
  activeReportId: z.string().nullish(),
  receiptIds: z.array(z.string()).nullish(),
});
export type Invoice = z.infer<typeof invoiceSchema>;
export type InvoiceStatus = Invoice['status'];

type InvoiceAmounts = Pick<Invoice, 'status' | 'total' | 'paidAmount'>;

/** Derives overdue from `dueDate`, because the daily job that stores it may not have run yet. */
export function getInvoiceStatus(invoice: Pick<Invoice, 'status' | 'dueDate'>, currentTime: Date): InvoiceStatus {
  if (invoice.status === 'paid' || invoice.status === 'pending') return invoice.status;
  return getDateKey(currentTime) > invoice.dueDate ? 'overdue' : 'unpaid';
}

export function calculateRemainingSatang(invoice: InvoiceAmounts): number {
  if (invoice.status === 'paid') return 0;
  return Math.max(0, convertToSatang(invoice.total) - convertToSatang(invoice.paidAmount));
}

export function calculateOutstandingSatang(invoices: readonly InvoiceAmounts[]): number {
  return invoices.reduce((sum, invoice) => sum + calculateRemainingSatang(invoice), 0);
}

export function isInvoicePayable(invoice: InvoiceAmounts): boolean {
  return invoice.status !== 'pending' && calculateRemainingSatang(invoice) > 0;
}

/** Orders invoices oldest due date first, the order in which a payment settles them. */
export function compareDueDates(first: Pick<Invoice, 'id' | 'dueDate'>, second: Pick<Invoice, 'id' | 'dueDate'>) {
  return first.dueDate.localeCompare(second.dueDate) || first.id.localeCompare(second.id);
}

export interface Balance {
  outstandingSatang: number;
  /** The part of `outstandingSatang` on invoices whose payment report awaits verification. */
  pendingSatang: number;
  overdueSatang: number;
  /** Oldest due date first. */
  payableInvoices: Invoice[];
  /** Oldest due date first. */
  overdueInvoices: Invoice[];
}

export function calculateBalance(invoices: readonly Invoice[], currentTime: Date): Balance {
  const payableInvoices = invoices.filter(isInvoicePayable).sort(compareDueDates);
  const overdueInvoices = payableInvoices.filter((invoice) => getInvoiceStatus(invoice, currentTime) === 'overdue');
  return {
    outstandingSatang: calculateOutstandingSatang(invoices),
    pendingSatang: calculateOutstandingSatang(invoices.filter((invoice) => invoice.status === 'pending')),
    overdueSatang: calculateOutstandingSatang(overdueInvoices),
    payableInvoices,
    overdueInvoices,
  };
}
