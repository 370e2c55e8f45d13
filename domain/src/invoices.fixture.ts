import type { Invoice } from './invoices';

export function buildInvoice(fields: Partial<Invoice> = {}): Invoice {
  return {
    id: 'invoice',
    unitId: 'unit',
    period: '2027-01',
    items: [],
    total: 1500,
    paidAmount: 0,
    dueDate: '2027-01-15',
    status: 'unpaid',
    ...fields,
  };
}
