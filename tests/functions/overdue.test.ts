import './support/isolated-project';

import { updateInvoiceStatuses } from '../../functions/src/bills/invoice-statuses';
import { allowConsoleMessage } from '../support/console-guard';
import { findDocuments, readDocument, writeDocument } from './support/documents';
import { createHome, createMember } from './support/members';
import { decideReport, submitReport } from './support/payment-reports';
import { createInvoice } from './support/records';

// The job covers the whole project, so it also logs the malformed invoices of other tests in this file.
beforeEach(() => allowConsoleMessage(/is malformed/));

const DUE_DATE = '2027-01-15';
const NEXT_MIDNIGHT = '2027-01-16T00:00:00+07:00';

test.each([
  ['2027-01-15T23:59:00+07:00', 'unpaid'],
  [NEXT_MIDNIGHT, 'overdue'],
])('at %s an invoice due on 15 January is stored as %s', async (time, status) => {
  const invoice = await createInvoice(await createHome(), { dueDate: DUE_DATE });

  await updateInvoiceStatuses(new Date(time));

  expect(await readDocument(invoice.path)).toMatchObject({ status });
});

test('leaves a paid invoice unchanged', async () => {
  const invoice = await createInvoice(await createHome(), { dueDate: DUE_DATE, status: 'paid' });

  await updateInvoiceStatuses(new Date(NEXT_MIDNIGHT));

  expect(await readDocument(invoice.path)).toMatchObject({ status: 'paid' });
});

test('leaves a reported invoice pending', async () => {
  const member = await createMember();
  const invoice = await createInvoice(member, { dueDate: DUE_DATE });
  await submitReport(member, { invoiceIds: [invoice.id] });

  await updateInvoiceStatuses(new Date(NEXT_MIDNIGHT));

  expect(await readDocument(invoice.path)).toMatchObject({ status: 'pending' });
});

test('marks more than a page of invoices, past a malformed one', async () => {
  const home = await createHome();
  await createInvoice(home, { dueDate: '2027-01-01', total: 'malformed' });
  await Promise.all(Array.from({ length: 110 }, () => createInvoice(home, { dueDate: DUE_DATE })));

  await updateInvoiceStatuses(new Date(NEXT_MIDNIGHT));

  const invoices = await findDocuments('invoices', 'unitId', home.unitId);
  expect(invoices.filter((invoice) => invoice.status === 'overdue')).toHaveLength(110);
});

test('applies an approval that a malformed invoice had blocked, once the invoice is repaired', async () => {
  const member = await createMember();
  const invoice = await createInvoice(member);
  const report = await submitReport(member, { invoiceIds: [invoice.id] });
  await writeDocument(invoice.path, { total: 'malformed' });
  await decideReport(report, { status: 'approved' });
  await writeDocument(invoice.path, { total: 1500 });

  await updateInvoiceStatuses(new Date(NEXT_MIDNIGHT));

  expect(await readDocument(invoice.path)).toMatchObject({ status: 'paid', paidAmount: 1500 });
});
