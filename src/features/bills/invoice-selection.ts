import type { Invoice } from '@chaikha/domain';

/** An invoice that has stopped being payable drops out of the selection. */
export function getSelectedInvoices(invoiceIds: readonly string[], payableInvoices: readonly Invoice[]): Invoice[] {
  return payableInvoices.filter(({ id }) => invoiceIds.includes(id));
}
