import { convertToBaht, convertToSatang } from '@chaikha/domain';
import fc from 'fast-check';

import { findDocuments, removeDocument, writeDocument } from './support/documents';
import { runTrigger } from './support/handlers';
import { addMembership, createMember, type Member } from './support/members';
import { decideReport, submitReport } from './support/payment-reports';
import { createInvoice } from './support/records';
import { expectRefusal } from './support/refusals';

const INVOICE_TOTALS_SATANG = [150_000, 80_010, 30];

interface ModelInvoice {
  id: string;
  path: string;
  totalSatang: number;
  paidSatang: number;
}

interface ModelReport {
  id: string;
  path: string;
  invoices: ModelInvoice[];
  satang: number;
}

/** The expected state of the unit, computed without the code under test. `invoices` is ordered by due date. */
interface Model {
  member: Member;
  isMember: boolean;
  invoices: ModelInvoice[];
  submittedReports: ModelReport[];
  rejectedReports: ModelReport[];
  decisionEvents: Awaited<ReturnType<typeof decideReport>>[];
  receivedSatang: number;
}

interface Step {
  action: keyof typeof ACTIONS;
  index: number;
  invoiceIndexes: number[];
  satang: number;
}

function getRemainingSatang(invoice: ModelInvoice): number {
  return invoice.totalSatang - invoice.paidSatang;
}

function isReported(model: Model, invoice: ModelInvoice): boolean {
  return model.submittedReports.some((report) => report.invoices.includes(invoice));
}

function getExpectedRefusal(model: Model, invoices: ModelInvoice[]): string | null {
  if (!model.isMember) return 'not_a_member';
  const blockedInvoice = invoices.find((invoice) => getRemainingSatang(invoice) === 0 || isReported(model, invoice));
  if (!blockedInvoice) return null;
  return getRemainingSatang(blockedInvoice) === 0 ? 'invoice_already_paid' : 'invoice_already_reported';
}

async function reportTransfer(model: Model, invoices: ModelInvoice[], satang: number, previousReportId?: string) {
  const invoiceIds = invoices.map((invoice) => invoice.id);
  const submission = submitReport(model.member, { invoiceIds, amount: convertToBaht(satang), previousReportId });
  const expectedRefusal = getExpectedRefusal(model, invoices);
  if (expectedRefusal) await expectRefusal(submission, expectedRefusal);
  else model.submittedReports.push({ ...(await submission), invoices, satang });
}

function takeReport(reports: ModelReport[], index: number): ModelReport | undefined {
  return reports.splice(index % reports.length, 1)[0];
}

const ACTIONS = {
  async reportPayment(model: Model, { invoiceIndexes, satang }: Step): Promise<void> {
    const invoices = model.invoices.filter((_, index) => invoiceIndexes.includes(index));
    await reportTransfer(model, invoices, satang);
  },
  async approveReport(model: Model, { index }: Step): Promise<void> {
    const report = takeReport(model.submittedReports, index);
    if (!report) return;
    model.decisionEvents.push(await decideReport(report, { status: 'approved', receiptId: report.id }));
    model.receivedSatang += report.satang;
    let availableSatang = report.satang;
    for (const invoice of report.invoices) {
      const appliedSatang = Math.min(availableSatang, getRemainingSatang(invoice));
      invoice.paidSatang += appliedSatang;
      availableSatang -= appliedSatang;
    }
  },
  async rejectReport(model: Model, { index }: Step): Promise<void> {
    const report = takeReport(model.submittedReports, index);
    if (!report) return;
    model.decisionEvents.push(await decideReport(report, { status: 'rejected' }));
    model.rejectedReports.push(report);
  },
  async resubmitReport(model: Model, { index }: Step): Promise<void> {
    const report = takeReport(model.rejectedReports, index);
    if (report) await reportTransfer(model, report.invoices, report.satang, report.id);
  },
  async payCash(model: Model, { index, satang }: Step): Promise<void> {
    const invoice = model.invoices[index % model.invoices.length]!;
    const cashSatang = Math.min(satang, getRemainingSatang(invoice));
    invoice.paidSatang += cashSatang;
    model.receivedSatang += cashSatang;
    const statusFields = getRemainingSatang(invoice) === 0 ? { status: 'paid' } : {};
    await writeDocument(invoice.path, { paidAmount: convertToBaht(invoice.paidSatang), ...statusFields });
  },
  async toggleMembership(model: Model): Promise<void> {
    if (model.isMember) await removeDocument(`memberships/${model.member.membershipId}`);
    else await addMembership(model.member.userId, model.member);
    model.isMember = !model.isMember;
  },
  async redeliverDecision({ decisionEvents }: Model, { index }: Step): Promise<void> {
    const event = decisionEvents[index % decisionEvents.length];
    if (event) await runTrigger('onPaymentReportWritten', event);
  },
};

async function createModel(): Promise<Model> {
  const member = await createMember();
  const invoices = await Promise.all(
    INVOICE_TOTALS_SATANG.map(async (totalSatang, index) => ({
      ...(await createInvoice(member, { total: convertToBaht(totalSatang), dueDate: `2099-0${index + 1}-15` })),
      totalSatang,
      paidSatang: 0,
    })),
  );
  const emptyLists = { submittedReports: [], rejectedReports: [], decisionEvents: [] };
  return { member, invoices, isMember: true, receivedSatang: 0, ...emptyLists };
}

function sumSatang(amounts: number[]): number {
  return amounts.reduce((sum, amount) => sum + convertToSatang(amount), 0);
}

async function expectStoredStateToMatchModel(model: Model): Promise<void> {
  const invoices = await findDocuments('invoices', 'unitId', model.member.unitId);
  const reports = await findDocuments('paymentReports', 'unitId', model.member.unitId);

  const approvedReports = reports.filter((report) => report.status === 'approved');
  const allocatedAmounts = approvedReports.flatMap((report) => report.allocations.map(({ amount }) => amount));
  const excessSatang = sumSatang(approvedReports.map((report) => report.amount)) - sumSatang(allocatedAmounts);
  expect(sumSatang(invoices.map((invoice) => invoice.paidAmount)) + excessSatang).toBe(model.receivedSatang);

  for (const modelInvoice of model.invoices) {
    const openStatus = isReported(model, modelInvoice) ? 'pending' : 'unpaid';
    expect(invoices.find(({ id }) => id === modelInvoice.id)).toMatchObject({
      paidAmount: convertToBaht(modelInvoice.paidSatang),
      status: getRemainingSatang(modelInvoice) === 0 ? 'paid' : openStatus,
    });
  }
  for (const invoice of invoices.filter(({ status }) => status === 'pending')) {
    expect(reports.find(({ id }) => id === invoice.activeReportId)).toMatchObject({ status: 'submitted' });
  }
}

test('any sequence of reports, decisions, cash and membership changes keeps invoices and reports consistent', async () => {
  const stepArbitrary = fc.record({
    // Reports are weighted, because most other actions need one.
    action: fc.constantFrom(
      ...([
        'reportPayment',
        'reportPayment',
        'approveReport',
        'rejectReport',
        ...Object.keys(ACTIONS),
      ] as Step['action'][]),
    ),
    index: fc.nat(20),
    invoiceIndexes: fc.subarray([0, 1, 2], { minLength: 1 }),
    satang: fc.oneof(fc.integer({ min: 1, max: 40_000 }), fc.integer({ min: 1, max: 160_000 })),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 20, maxLength: 25 }), async (steps) => {
      const model = await createModel();
      for (const step of steps) {
        await ACTIONS[step.action](model, step);
        await expectStoredStateToMatchModel(model);
      }
    }),
    { seed: 8, numRuns: 12, endOnFailure: true },
  );
});
