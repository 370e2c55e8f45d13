import { DAY_MS, type Invoice, MINUTE_MS, type PaymentReport } from '@chaikha/domain';

import { createTranslator } from '@/i18n/instance';

import { calculateAxisValues, calculateMonthlyFees } from './history/monthly-fees';
import { createReportSchema, type ReportValues } from './report-form/report-values';
import { findUnresolvedRejections } from './reports/rejections';

function createInvoice(fields: Partial<Invoice> = {}) {
  return { id: 'invoice', period: '2027-01', total: 1500, paidAmount: 0, status: 'unpaid', ...fields } as Invoice;
}

describe('report validation', () => {
  function validateReport(values: Partial<ReportValues>, invoices = [createInvoice()]) {
    return createReportSchema(invoices, createTranslator('en').t).safeParse({
      previousReportId: null,
      invoiceIds: invoices.map(({ id }) => id),
      amountText: '1,500.00',
      transferAt: Date.now(),
      slipKey: 'slip',
      ...values,
    });
  }

  test.each(['1,500.50', '฿1500.5', ' ๑๕๐๐.๕๐ '])('the amount "%s" is 150050 satang', (amountText) => {
    expect(validateReport({ amountText }).data?.amountSatang).toBe(150_050);
  });

  test.each([
    [{ amountText: '' }, 'Enter the amount'],
    [{ amountText: '0' }, 'more than zero'],
    [{ amountText: '-5' }, 'more than zero'],
    [{ amountText: '1.234' }, 'at most two decimals'],
    [{ amountText: '1e3' }, 'Use digits only'],
    [{ amountText: '12abc' }, 'Use digits only'],
    [{ amountText: '10000000.01' }, 'more than ฿10,000,000'],
    [{ transferAt: Date.now() + DAY_MS }, 'can’t be in the future'],
    [{ transferAt: Date.now() - 90 * DAY_MS - MINUTE_MS }, 'within the last 90 days'],
    [{ invoiceIds: [] }, 'at least one invoice'],
    [{ slipKey: null }, 'Attach the transfer slip'],
  ])('%j is refused with "%s"', (values, expectedMessage) => {
    expect(validateReport(values).error?.issues).toMatchObject([
      { path: Object.keys(values), message: expect.stringContaining(expectedMessage) },
    ]);
  });

  test('61 invoices are refused', () => {
    const invoices = Array.from({ length: 61 }, (_, index) => createInvoice({ id: `invoice-${index}` }));

    expect(validateReport({}, invoices).error?.issues).toMatchObject([{ message: expect.stringContaining('60') }]);
  });
});

describe('unresolved rejections', () => {
  const invoices = [createInvoice({ id: 'first' }), createInvoice({ id: 'second' })];
  const rejected = { id: 'old', status: 'rejected', invoiceIds: ['first', 'second'], createdAt: 1 } as PaymentReport;

  test('a later report resolves the rejection only for its own invoices', () => {
    const approved = { id: 'new', status: 'approved', invoiceIds: ['first'], createdAt: 2 } as PaymentReport;

    expect(findUnresolvedRejections([rejected, approved], invoices)).toEqual([
      { report: rejected, invoices: [invoices[1]] },
    ]);
  });

  test('of two rejections on the same invoices, only the later one counts', () => {
    const laterRejected = { ...rejected, id: 'new', createdAt: 2 };

    expect(findUnresolvedRejections([rejected, laterRejected], invoices)).toEqual([
      { report: laterRejected, invoices },
    ]);
  });

  test('a resubmitted report is resolved', () => {
    expect(findUnresolvedRejections([{ ...rejected, resubmittedAsId: 'new' }], invoices)).toEqual([]);
  });
});

describe('fee history', () => {
  test('the invoices of one month are summed in satang', () => {
    const invoices = [createInvoice({ total: 0.1, status: 'paid' }), createInvoice({ total: 0.2 })];

    expect(calculateMonthlyFees(invoices, '2026-02').at(-1)).toEqual({
      period: '2027-01',
      invoiceCount: 2,
      totalSatang: 30,
      outstandingSatang: 20,
    });
  });

  test.each([
    [2000, [2000, 1500, 1000, 500, 0]],
    [2001, [3000, 2000, 1000, 0]],
    [890, [1000, 500, 0]],
    [0, [1, 0]],
  ])('the axis for %d baht is %j', (maxBaht, expectedValues) => {
    expect(calculateAxisValues(maxBaht)).toEqual(expectedValues);
  });
});
