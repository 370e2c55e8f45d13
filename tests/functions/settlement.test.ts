import { calculateExcessSatang, type PaymentReport } from '@chaikha/domain';

import { allowConsoleMessage } from '../support/console-guard';
import { findDocuments, readDocument, removeDocument, writeDocument } from './support/documents';
import { runTrigger } from './support/handlers';
import { createMember } from './support/members';
import { decideReport, submitReport } from './support/payment-reports';
import { createInvoice, listNotifications } from './support/records';

const APPROVAL = { status: 'approved', receiptId: 'receipt' };
const REJECTION = { status: 'rejected', rejectReason: 'The slip is not readable.' };
const CASH_PAYMENT = { status: 'paid', paidAmount: 1500 };

async function createPendingInvoice(invoiceFields = {}) {
  const member = await createMember();
  const invoice = await createInvoice(member, invoiceFields);
  return { member, invoice, report: await submitReport(member, { invoiceIds: [invoice.id] }) };
}

async function createTwoPendingInvoices(totals: number[], amount: number) {
  const member = await createMember();
  const olderInvoice = await createInvoice(member, { total: totals[0] });
  const newerInvoice = await createInvoice(member, { total: totals[1], dueDate: '2099-02-15' });
  const report = await submitReport(member, { invoiceIds: [olderInvoice.id, newerInvoice.id], amount });
  return { member, olderInvoice, newerInvoice, report };
}

async function readExcessSatang(report: { path: string }): Promise<number> {
  return calculateExcessSatang((await readDocument(report.path)) as PaymentReport);
}

test('an approval pays the invoice, links the receipt and records the allocation', async () => {
  const { invoice, report } = await createPendingInvoice();

  await decideReport(report, APPROVAL);

  expect(await readDocument(invoice.path)).toMatchObject({ status: 'paid', paidAmount: 1500, receiptIds: ['receipt'] });
  expect(await readDocument(report.path)).toMatchObject({ allocations: [{ invoiceId: invoice.id, amount: 1500 }] });
});

test('0.30 baht pays invoices of 0.10 and 0.20', async () => {
  const { member, report } = await createTwoPendingInvoices([0.1, 0.2], 0.3);

  await decideReport(report, APPROVAL);

  expect(await findDocuments('invoices', 'unitId', member.unitId)).toMatchObject([
    { status: 'paid' },
    { status: 'paid' },
  ]);
});

test('500 approved against 1,500 leaves 1,000 due', async () => {
  const { invoice, report } = await createPendingInvoice();

  await decideReport(report, { ...APPROVAL, approvedAmount: 500 });

  expect(await readDocument(invoice.path)).toMatchObject({ status: 'unpaid', paidAmount: 500, activeReportId: null });
});

test('an approval delivered three times, twice at once, is applied and notified once', async () => {
  const { invoice, report } = await createPendingInvoice();
  const change = await writeDocument(report.path, { ...APPROVAL, approvedAmount: 500 });

  // A run that loses a lock may fail. The last delivery is the platform's retry.
  await Promise.allSettled([
    runTrigger('onPaymentReportWritten', change),
    runTrigger('onPaymentReportWritten', change),
  ]);
  await runTrigger('onPaymentReportWritten', change);

  expect(await readDocument(invoice.path)).toMatchObject({ paidAmount: 500 });
  expect(await listNotifications(report.id)).toMatchObject([
    { kind: 'payment', eventType: 'payment_approved', title: '฿500.00' },
  ]);
});

test.each([
  ['2099-01-15', 'unpaid'],
  ['2020-01-15', 'overdue'],
])('a rejection returns an invoice due on %s to %s', async (dueDate, status) => {
  const { invoice, report } = await createPendingInvoice({ dueDate });

  await decideReport(report, REJECTION);

  expect(await readDocument(invoice.path)).toMatchObject({ status, paidAmount: 0, activeReportId: null });
});

test('a decision notifies the housemates too', async () => {
  const { member, report } = await createPendingInvoice();
  await createMember(member);

  await decideReport(report, REJECTION);

  expect(await listNotifications(report.id)).toMatchObject(Array(2).fill({ eventType: 'payment_rejected' }));
});

test('a later edit of a decided report notifies no new member', async () => {
  const { member, report } = await createPendingInvoice();
  await decideReport(report, REJECTION);
  await createMember(member);

  await runTrigger('onPaymentReportWritten', await writeDocument(report.path, { userId: null }));

  expect(await listNotifications(report.id)).toHaveLength(1);
});

test('a rejection delivered again after the resubmission leaves the invoice pending', async () => {
  const { member, invoice, report } = await createPendingInvoice();
  const rejection = await decideReport(report, REJECTION);
  const newReport = await submitReport(member, { invoiceIds: [invoice.id], previousReportId: report.id });

  await runTrigger('onPaymentReportWritten', rejection);

  expect(await readDocument(invoice.path)).toMatchObject({ status: 'pending', activeReportId: newReport.id });
});

test('an invoice paid in cash stays paid when its report is rejected', async () => {
  const { invoice, report } = await createPendingInvoice();
  await writeDocument(invoice.path, CASH_PAYMENT);

  await decideReport(report, REJECTION);

  expect(await readDocument(invoice.path)).toMatchObject({ ...CASH_PAYMENT, activeReportId: null });
});

test('approving a report whose invoice was paid in cash leaves the whole transfer as excess', async () => {
  const { invoice, report } = await createPendingInvoice();
  await writeDocument(invoice.path, CASH_PAYMENT);

  await decideReport(report, APPROVAL);

  expect(await readDocument(invoice.path)).toMatchObject(CASH_PAYMENT);
  expect(await readExcessSatang(report)).toBe(150000);
});

test('settles the edited total of a pending invoice and releases the other', async () => {
  const { olderInvoice, newerInvoice, report } = await createTwoPendingInvoices([1000, 500], 1500);
  await writeDocument(olderInvoice.path, { total: 1500 });

  await decideReport(report, APPROVAL);

  expect(await readDocument(olderInvoice.path)).toMatchObject({ status: 'paid', paidAmount: 1500 });
  expect(await readDocument(newerInvoice.path)).toMatchObject({ status: 'unpaid', activeReportId: null });
});

test('settles the remaining invoice when a pending one was deleted', async () => {
  const { olderInvoice, newerInvoice, report } = await createTwoPendingInvoices([1000, 500], 1500);
  await removeDocument(olderInvoice.path);

  await decideReport(report, APPROVAL);

  expect(await readDocument(newerInvoice.path)).toMatchObject({ status: 'paid', paidAmount: 500 });
  expect(await readExcessSatang(report)).toBe(100000);
});

test('an imported report with allocations changes no invoice and notifies nobody', async () => {
  const { invoice, report } = await createPendingInvoice();

  await decideReport(report, { ...APPROVAL, isImported: true, allocations: [{ invoiceId: invoice.id, amount: 500 }] });

  expect(await readDocument(invoice.path)).toMatchObject({ paidAmount: 0 });
  expect(await listNotifications(report.id)).toEqual([]);
});

test.each([{ approvedAmount: '500' }, { invoiceIds: ['a/b'] }])(
  'a decision with %j is dropped without an error',
  async (malformedFields) => {
    allowConsoleMessage(/is malformed/);
    const { invoice, report } = await createPendingInvoice();

    await decideReport(report, { ...APPROVAL, ...malformedFields });

    expect(await readDocument(invoice.path)).toMatchObject({ status: 'pending', paidAmount: 0 });
  },
);
