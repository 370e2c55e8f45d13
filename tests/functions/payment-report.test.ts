import { DAY_MS, MINUTE_MS } from '@chaikha/domain';

import { allowConsoleMessage } from '../support/console-guard';
import { createSlipJpeg } from '../support/images';
import { findDocuments, readDocument, removeDocument, writeDocument } from './support/documents';
import { blobs, blobStore } from './support/handlers';
import { createMember, createNeighbour } from './support/members';
import { decideReport, submitReport } from './support/payment-reports';
import { createInvoice } from './support/records';
import { expectRaceOutcome, expectRefusal } from './support/refusals';

async function createMemberWithInvoice(invoiceFields = {}) {
  const member = await createMember();
  const invoice = await createInvoice(member, invoiceFields);
  return { member, invoice, invoiceIds: [invoice.id] };
}

function getOffsetTime(offsetMs: number): string {
  return new Date(Date.now() + offsetMs).toISOString();
}

test('stores a submitted report and makes its invoice pending', async () => {
  const { member, invoice, invoiceIds } = await createMemberWithInvoice();

  const report = await submitReport(member, { invoiceIds });

  expect(await readDocument(report.path)).toMatchObject({ status: 'submitted', userId: member.userId, amount: 1500 });
  expect(await readDocument(invoice.path)).toMatchObject({ status: 'pending', activeReportId: report.id });
});

test('stores each invoice and its period once, oldest due date first', async () => {
  const { member, invoice } = await createMemberWithInvoice();
  const overdueInvoice = await createInvoice(member, { period: '2020-01', dueDate: '2020-01-15', status: 'overdue' });

  const report = await submitReport(member, { invoiceIds: [invoice.id, overdueInvoice.id, invoice.id] });

  expect(await readDocument(report.path)).toMatchObject({
    invoiceIds: [overdueInvoice.id, invoice.id],
    periods: ['2020-01', '2027-01'],
  });
});

test('a transfer time a few seconds ahead is stored as no later than the current time', async () => {
  const { member, invoiceIds } = await createMemberWithInvoice();

  const report = await submitReport(member, { invoiceIds, transferAt: getOffsetTime(25_000) });

  expect((await readDocument(report.path))!.transferAt.toMillis()).toBeLessThanOrEqual(Date.now());
});

describe('refusals', () => {
  test.each([
    [{ amount: 0 }, 'amount_invalid'],
    [{ amount: -5 }, 'amount_invalid'],
    [{ amount: 1.234 }, 'amount_invalid'],
    [{ amount: 1e300 }, 'amount_invalid'],
    [{ amount: '1500' }, 'invalid_input'],
    [{ transferAt: getOffsetTime(30 * MINUTE_MS) }, 'transfer_in_future'],
    [{ transferAt: getOffsetTime(-91 * DAY_MS) }, 'transfer_too_old'],
    [{ invoiceIds: [] }, 'invalid_input'],
    [{ invoiceIds: ['missing'] }, 'invoice_not_found'],
    [{ slipKey: 'missing' }, 'slip_invalid'],
    [{ previousReportId: 'missing' }, 'not_found'],
    [{ unitId: 'another-unit' }, 'not_a_member'],
  ])('input with %j is %s', async (input, reason) => {
    const { member, invoice, invoiceIds } = await createMemberWithInvoice();

    await expectRefusal(submitReport(member, { invoiceIds, ...input }), reason);

    expect(await readDocument(invoice.path)).toMatchObject({ status: 'unpaid' });
  });

  test.each([
    [{ status: 'paid' }, 'invoice_already_paid'],
    [{ paidAmount: 1500 }, 'invoice_already_paid'],
    [{ status: 'pending', activeReportId: 'other' }, 'invoice_already_reported'],
    [{ unitId: 'another-unit' }, 'invoice_not_found'],
    [{ total: 'malformed' }, 'invoice_not_found'],
  ])('an invoice with %j is %s', async (invoiceFields, reason) => {
    allowConsoleMessage(/is malformed/);
    const { member, invoiceIds } = await createMemberWithInvoice(invoiceFields);

    await expectRefusal(submitReport(member, { invoiceIds }), reason);
  });

  test.each([{ ownerId: 'another-user' }, { kind: 'post' }, { unitId: 'another-unit' }])(
    'a slip with %j is invalid',
    async (mediaFields) => {
      const { member, invoiceIds } = await createMemberWithInvoice();
      const slipKey = await member.uploadMedia('slip', createSlipJpeg(), mediaFields);

      await expectRefusal(submitReport(member, { invoiceIds, slipKey }), 'slip_invalid');
    },
  );

  test('a slip whose content is missing is invalid', async () => {
    const { member, invoiceIds } = await createMemberWithInvoice();
    const slipKey = await member.uploadMedia('slip', createSlipJpeg());
    blobs.delete(slipKey);

    await expectRefusal(submitReport(member, { invoiceIds, slipKey }), 'slip_invalid');
  });

  test('an ended session is session_ended', async () => {
    const { member, invoiceIds } = await createMemberWithInvoice();
    await removeDocument(`sessions/${member.sessionId}`);

    await expectRefusal(submitReport(member, { invoiceIds }), 'session_ended');
  });
});

describe('retries and races', () => {
  test('a retry after a lost response succeeds with one report', async () => {
    const { member, invoiceIds } = await createMemberWithInvoice();
    const report = await submitReport(member, { invoiceIds });

    const retriedReport = await submitReport(member, report.input);

    expect(retriedReport.id).toBe(report.id);
    expect(await findDocuments('paymentReports', 'unitId', member.unitId)).toHaveLength(1);
  });

  test('a retry after the approval leaves the invoice paid', async () => {
    const { member, invoice, invoiceIds } = await createMemberWithInvoice();
    const report = await submitReport(member, { invoiceIds });
    await decideReport(report, { status: 'approved' });

    await submitReport(member, report.input);

    expect(await readDocument(invoice.path)).toMatchObject({ status: 'paid' });
  });

  test('the same reportId with another amount is a conflict', async () => {
    const { member, invoiceIds } = await createMemberWithInvoice();
    const report = await submitReport(member, { invoiceIds });

    await expectRefusal(submitReport(member, { ...report.input, amount: 900 }), 'id_conflict');
  });

  test("another user's reportId is a conflict", async () => {
    const { member, invoiceIds } = await createMemberWithInvoice();
    const report = await submitReport(member, { invoiceIds });

    await expectRefusal(submitReport(await createMember(member), report.input), 'id_conflict');
  });

  test('a sign-out while the slip is being read creates no report', async () => {
    const { member, invoiceIds } = await createMemberWithInvoice();
    jest.spyOn(blobStore, 'read').mockImplementationOnce(async (key) => {
      await removeDocument(`sessions/${member.sessionId}`);
      return blobs.get(key);
    });

    await expectRefusal(submitReport(member, { invoiceIds }), 'session_ended');

    expect(await findDocuments('paymentReports', 'unitId', member.unitId)).toEqual([]);
  });

  test('an owner and a tenant who report one invoice at once create one report', async () => {
    const { member, invoiceIds } = await createMemberWithInvoice();
    const tenant = await createMember(member);

    const requests = [member, tenant].map((payer) => submitReport(payer, { invoiceIds }));

    await expectRaceOutcome(requests, 1, 'invoice_already_reported');
    expect(await findDocuments('paymentReports', 'unitId', member.unitId)).toHaveLength(1);
  });
});

describe('resubmission', () => {
  test('reuses the slip and links both reports', async () => {
    const { member, invoiceIds } = await createMemberWithInvoice();
    const rejectedReport = await submitReport(member, { invoiceIds });
    await decideReport(rejectedReport, { status: 'rejected' });

    const { slipKey } = rejectedReport.input;
    const report = await submitReport(member, { invoiceIds, slipKey, previousReportId: rejectedReport.id });

    expect(await readDocument(report.path)).toMatchObject({ slipKey, previousReportId: rejectedReport.id });
    expect(await readDocument(rejectedReport.path)).toMatchObject({ resubmittedAsId: report.id });
  });

  test('refuses a previous report that was not rejected', async () => {
    const { member, invoiceIds } = await createMemberWithInvoice();
    const { id: previousReportId } = await submitReport(member, { invoiceIds: [(await createInvoice(member)).id] });

    await expectRefusal(submitReport(member, { invoiceIds, previousReportId }), 'not_found');
  });

  test("refuses another unit's rejected report", async () => {
    const { member, invoiceIds } = await createMemberWithInvoice();
    const neighbour = await createNeighbour(member);
    const previousReport = await submitReport(neighbour, { invoiceIds: [(await createInvoice(neighbour)).id] });
    await writeDocument(previousReport.path, { status: 'rejected' });

    await expectRefusal(submitReport(member, { invoiceIds, previousReportId: previousReport.id }), 'not_found');
  });
});
