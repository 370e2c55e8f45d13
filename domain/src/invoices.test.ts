import { calculateBalance, calculateOutstandingSatang, getInvoiceStatus, invoiceSchema } from './invoices';
import { buildInvoice } from './invoices.fixture';

test.each([
  ['2027-01-15T23:59:59+07:00', 'unpaid'],
  ['2027-01-16T00:00:00+07:00', 'overdue'],
])('an invoice due on 15 January is, at %s, %s', (time, expectedStatus) => {
  expect(getInvoiceStatus(buildInvoice(), new Date(time))).toBe(expectedStatus);
});

test.each(['pending', 'paid'] as const)('a %s invoice never becomes overdue', (status) => {
  expect(getInvoiceStatus(buildInvoice({ status }), new Date('2028-01-01'))).toBe(status);
});

test('an overdue invoice is unpaid again once its due date is extended', () => {
  const invoice = buildInvoice({ status: 'overdue', dueDate: '2027-03-01' });

  expect(getInvoiceStatus(invoice, new Date('2027-02-01'))).toBe('unpaid');
});

test('the balance is what remains on each invoice', () => {
  const invoices = [buildInvoice(), buildInvoice({ total: 2000, paidAmount: 500 })];

  expect(calculateOutstandingSatang(invoices)).toBe(300000);
});

test('the balance excludes a paid invoice whatever its paidAmount', () => {
  expect(calculateOutstandingSatang([buildInvoice({ status: 'paid' })])).toBe(0);
});

test('an overpaid invoice does not reduce the balance', () => {
  expect(calculateOutstandingSatang([buildInvoice(), buildInvoice({ paidAmount: 2000 })])).toBe(150000);
});

test('a pending invoice is outstanding but not payable', () => {
  const balance = calculateBalance([buildInvoice({ status: 'pending' })], new Date('2027-02-01'));

  expect(balance).toEqual({
    outstandingSatang: 150000,
    pendingSatang: 150000,
    overdueSatang: 0,
    payableInvoices: [],
    overdueInvoices: [],
  });
});

test('an overdue invoice is payable, before a later one', () => {
  const laterInvoice = buildInvoice({ id: 'a', dueDate: '2027-02-15' });
  const overdueInvoice = buildInvoice({ id: 'b', total: 700 });

  const balance = calculateBalance([laterInvoice, overdueInvoice], new Date('2027-02-01'));

  expect(balance).toMatchObject({ overdueSatang: 70000, payableInvoices: [overdueInvoice, laterInvoice] });
});

test.each([{ total: '1500' }, { total: -1 }, { paidAmount: NaN }, { dueDate: '15/01/2027' }, { period: '2027-13' }])(
  'an invoice with %j is malformed',
  (fields) => {
    expect(invoiceSchema.safeParse({ ...buildInvoice(), ...fields }).success).toBe(false);
  },
);
