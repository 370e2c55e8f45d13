import fc from 'fast-check';

import { addDays } from './dates';
import { calculateOutstandingSatang, type Invoice } from './invoices';
import { buildInvoice } from './invoices.fixture';
import { convertToBaht, convertToSatang } from './money';
import { calculateExcessSatang } from './payments';
import { calculateSettlement } from './settlement';

const CURRENT_TIME = new Date('2027-01-10T12:00:00+07:00');
const REPORT = { id: 'report', unitId: 'unit', status: 'approved', amount: 1500, receiptId: 'receipt' } as const;

function buildReportedInvoice(fields: Partial<Invoice> = {}): Invoice {
  return buildInvoice({ status: 'pending', activeReportId: REPORT.id, ...fields });
}

function settleInvoices(reportFields: object, invoices: Invoice[]) {
  const report = { ...REPORT, ...reportFields };
  const { allocations, invoiceUpdates } = calculateSettlement(report, invoices, CURRENT_TIME);
  return {
    allocations,
    excessSatang: calculateExcessSatang({ ...report, allocations }),
    invoices: invoices.map((invoice) => ({ ...invoice, ...invoiceUpdates.find(({ id }) => id === invoice.id) })),
  };
}

test('a covered invoice becomes paid and links the receipt after its earlier ones', () => {
  const { invoices } = settleInvoices({ amount: 1000 }, [
    buildReportedInvoice({ paidAmount: 500, receiptIds: ['earlier'] }),
  ]);

  expect(invoices).toMatchObject([
    { status: 'paid', paidAmount: 1500, activeReportId: null, receiptIds: ['earlier', 'receipt'] },
  ]);
});

test('0.30 baht pays invoices of 0.10 and 0.20 exactly', () => {
  const { invoices, excessSatang } = settleInvoices({ amount: 0.3 }, [
    buildReportedInvoice({ id: 'a', total: 0.1 }),
    buildReportedInvoice({ id: 'b', total: 0.2 }),
  ]);

  expect(invoices).toMatchObject([{ status: 'paid' }, { status: 'paid' }]);
  expect(excessSatang).toBe(0);
});

test.each([
  ['2027-01-15', 'unpaid'],
  ['2027-01-09', 'overdue'],
])('a short transfer returns an invoice due on %s to %s', (dueDate, status) => {
  const { invoices } = settleInvoices({ approvedAmount: 500 }, [buildReportedInvoice({ dueDate })]);

  expect(invoices).toMatchObject([{ status, paidAmount: 500, activeReportId: null }]);
});

test('pays the oldest due date first', () => {
  const { allocations } = settleInvoices({ amount: 2000 }, [
    buildReportedInvoice({ id: 'february', dueDate: '2027-02-15' }),
    buildReportedInvoice({ id: 'january' }),
  ]);

  expect(allocations).toEqual([
    { invoiceId: 'january', amount: 1500 },
    { invoiceId: 'february', amount: 500 },
  ]);
});

test('an invoice that receives nothing is released without the receipt', () => {
  const { invoices } = settleInvoices({}, [
    buildReportedInvoice(),
    buildReportedInvoice({ id: 'later', dueDate: '2027-02-15' }),
  ]);

  expect(invoices[1]).toMatchObject({ status: 'unpaid', activeReportId: null, receiptIds: [] });
});

test('a rejection allocates nothing', () => {
  const { allocations, invoices } = settleInvoices({ status: 'rejected' }, [buildReportedInvoice()]);

  expect(allocations).toEqual([]);
  expect(invoices).toMatchObject([{ status: 'unpaid', paidAmount: 0, activeReportId: null }]);
});

test('an invoice that another report holds stays pending', () => {
  const { invoices } = settleInvoices({ amount: 500 }, [buildReportedInvoice({ activeReportId: 'other' })]);

  expect(invoices).toMatchObject([{ status: 'pending', paidAmount: 500, activeReportId: 'other' }]);
});

test('an invoice moved to another unit is released unpaid', () => {
  const { invoices } = settleInvoices({}, [buildReportedInvoice({ unitId: 'other' })]);

  expect(invoices).toMatchObject([{ status: 'unpaid', paidAmount: 0, activeReportId: null }]);
});

test('conserves money for any invoices and amount', () => {
  const satangArbitrary = fc.oneof(fc.nat(50), fc.nat(5_000_000));
  const invoicesArbitrary = fc
    .array(fc.tuple(satangArbitrary, satangArbitrary, fc.nat(60), fc.constantFrom('pending', 'paid')), { maxLength: 8 })
    .map((rows) =>
      rows.map(([totalSatang, paidSatang, dayCount, status], index) =>
        buildReportedInvoice({
          id: `invoice${index}`,
          total: convertToBaht(totalSatang),
          paidAmount: convertToBaht(paidSatang),
          dueDate: addDays('2026-12-15', dayCount),
          status: status as Invoice['status'],
        }),
      ),
    );
  const sumPaidSatang = (invoices: Invoice[]) =>
    invoices.reduce((sum, invoice) => sum + convertToSatang(invoice.paidAmount), 0);

  fc.assert(
    fc.property(invoicesArbitrary, satangArbitrary, (initialInvoices, approvedSatang) => {
      const initialOutstandingSatang = calculateOutstandingSatang(initialInvoices);
      const expectedAppliedSatang = Math.min(approvedSatang, initialOutstandingSatang);

      const { invoices, excessSatang } = settleInvoices({ amount: convertToBaht(approvedSatang) }, initialInvoices);

      expect(sumPaidSatang(invoices) - sumPaidSatang(initialInvoices)).toBe(expectedAppliedSatang);
      expect(calculateOutstandingSatang(invoices)).toBe(initialOutstandingSatang - expectedAppliedSatang);
      expect(excessSatang).toBe(approvedSatang - expectedAppliedSatang);
      expect(invoices.filter((invoice) => invoice.status === 'pending' || invoice.activeReportId)).toEqual([]);
    }),
    { seed: 2, numRuns: 2000 },
  );
});
