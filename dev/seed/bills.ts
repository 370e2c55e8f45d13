import {
  addMonths,
  convertToSatang,
  DAY_MS,
  formatBaht,
  getBangkokTime,
  getDateKey,
  HOUR_MS,
  type Invoice,
  MINUTE_MS,
} from '@chaikha/domain';

import { issueReceipt } from '../office/receipts';
import { getTimeMinutesAgo, getTimeOnDay, SEED_TIME } from './clock';
import { drawSlip } from './images/slip';
import { createNotification } from './notifications';
import { CONDOMINIUM_PAYEE_NAME, UNITS } from './projects';
import type { Member, SeedContext } from './residents';

const DUE_DAY = '15';
const WATER_RATE_BAHT = 20;
// Newest first, starting two periods ago.
const PAST_WATER_VOLUMES = [27, 24, 18, 21, 26, 33, 38, 31, 22, 17];
const REPORTED_INVOICE_COUNT = 2;
const VILLAGE_ITEMS = [
  { desc: 'ค่าส่วนกลาง', amount: 850 },
  { desc: 'ค่าเก็บขยะ', amount: 40 },
];

/** `periodIndex` 0 is the earliest period that is not yet overdue; 1 is the one before it. */
function getBillingDates(periodIndex: number) {
  const today = getDateKey(SEED_TIME);
  const period = addMonths(today.slice(0, 7), (today.slice(8) > DUE_DAY ? 1 : 0) - periodIndex);
  return { period, dueDate: `${period}-${DUE_DAY}` };
}

function createCondominiumItems(waterVolume: number): Invoice['items'] {
  return [
    { desc: 'Common-area fee', amount: 1200 },
    { desc: `Water, ${waterVolume} units`, amount: waterVolume * WATER_RATE_BAHT },
  ];
}

function uploadSlip(member: Member, amount: number, transferAt: number, isBlurred = false) {
  const slip = { payerName: member.displayName, payeeName: CONDOMINIUM_PAYEE_NAME, amount, transferAt, isBlurred };
  return member.uploadPhoto('slip', drawSlip(slip));
}

async function createReportFields(member: Member, amount: number, transferAt: number, isBlurred?: boolean) {
  return {
    unitId: member.unitId,
    userId: member.userId,
    amount,
    slipKey: await uploadSlip(member, amount, transferAt, isBlurred),
    transferAt: new Date(transferAt),
    createdAt: new Date(transferAt + 2 * MINUTE_MS),
    isImported: true,
  };
}

async function seedPaidInvoice(
  context: SeedContext,
  member: Member,
  { periodIndex, items, hasReport }: { periodIndex: number; items: Invoice['items']; hasReport?: boolean },
) {
  const { unitId } = member;
  const { period, dueDate } = getBillingDates(periodIndex);
  const recordName = `${unitId}-paid-${periodIndex}`;
  const [invoiceId, receiptId] = [`invoice-${recordName}`, `receipt-${recordName}`];
  const amount = items.reduce((sum, item) => sum + item.amount, 0);
  const transferAt = getBangkokTime(dueDate, '19:20') - (2 + (periodIndex % 5)) * DAY_MS;
  const issuedAt = new Date(transferAt + 14 * HOUR_MS);

  await context.office.issueInvoice({
    id: invoiceId,
    unitId,
    period,
    dueDate,
    items,
    paidAmount: amount,
    status: 'paid',
    receiptIds: [receiptId],
    isImported: true,
  });
  const reportFields = hasReport && (await createReportFields(member, amount, transferAt));
  await issueReceipt(
    context,
    { id: receiptId, unitId, amount, issuedAt, periods: [period], paymentMethod: 'transfer', isImported: true },
    async (transaction) => {
      if (!reportFields) return;
      transaction.create(context.firestore.doc(`paymentReports/report-${recordName}`), {
        ...reportFields,
        invoiceIds: [invoiceId],
        periods: [period],
        status: 'approved',
        receiptId,
        decidedAt: issuedAt,
        allocations: [{ invoiceId, amount }],
      });
    },
  );
}

/** 1,500 unpaid, and 2,000 overdue with 500 paid in cash and a rejected report for the rest. */
async function seedOutstandingBalance({ office, firestore, mali }: SeedContext) {
  const invoice = { unitId: mali.unitId, isImported: true };
  const [unpaid, overdue] = [getBillingDates(0), getBillingDates(1)];
  await office.issueInvoice({ ...invoice, ...unpaid, id: 'invoice-unpaid', items: createCondominiumItems(15) });
  await office.issueInvoice({
    ...invoice,
    ...overdue,
    id: 'invoice-overdue',
    items: createCondominiumItems(40),
    status: 'overdue',
  });
  await office.recordCashPayment({
    invoiceId: 'invoice-overdue',
    receiptId: 'receipt-cash',
    amount: 500,
    issuedAt: getBangkokTime(overdue.dueDate, '11:05') - 2 * DAY_MS,
    isImported: true,
  });

  const amount = 1500;
  const decidedAt = getTimeOnDay(-1, '09:30');
  await firestore.doc('paymentReports/report-rejected').create({
    ...(await createReportFields(mali, amount, getTimeOnDay(-2, '19:04'), true)),
    invoiceIds: ['invoice-overdue'],
    periods: [overdue.period],
    status: 'rejected',
    rejectReason: 'The slip is too blurred to read. Please attach it again.',
    decidedAt: new Date(decidedAt),
  });

  await createNotification(firestore, mali, {
    eventType: 'invoice_issued',
    refId: 'invoice-unpaid',
    title: unpaid.period,
    read: true,
    createdAt: getTimeOnDay(-6, '09:00'),
  });
  await createNotification(firestore, mali, {
    eventType: 'payment_rejected',
    refId: 'report-rejected',
    title: formatBaht(convertToSatang(amount)),
    read: true,
    createdAt: decidedAt,
  });
}

/** Gives the office page a slip to verify. */
async function seedSubmittedReport({ office, niran }: SeedContext) {
  const { unitId } = niran;
  const amount = 1640;
  const transferAt = getTimeMinutesAgo(40);
  const invoice = await office.issueInvoice({
    ...getBillingDates(0),
    unitId,
    items: createCondominiumItems(22),
    isImported: true,
  });
  await niran.callFunction('submitPaymentReport', {
    reportId: 'report-submitted',
    unitId,
    invoiceIds: [invoice.id],
    amount,
    transferAt: new Date(transferAt).toISOString(),
    slipKey: await uploadSlip(niran, amount, transferAt),
  });
}

export async function seedBills(context: SeedContext): Promise<void> {
  const { office, mali, maliInVillage } = context;
  await Promise.all([
    seedOutstandingBalance(context),
    seedSubmittedReport(context),
    ...PAST_WATER_VOLUMES.map((waterVolume, index) =>
      seedPaidInvoice(context, mali, {
        periodIndex: index + 2,
        items: createCondominiumItems(waterVolume),
        hasReport: index < REPORTED_INVOICE_COUNT,
      }),
    ),
    office.issueInvoice({
      ...getBillingDates(0),
      id: 'invoice-village-unpaid',
      unitId: maliInVillage.unitId,
      items: VILLAGE_ITEMS,
      isImported: true,
    }),
    ...[1, 2, 3].map((periodIndex) => seedPaidInvoice(context, maliInVillage, { periodIndex, items: VILLAGE_ITEMS })),
    ...[15, 9].map((waterVolume, periodIndex) =>
      office.issueInvoice({
        ...getBillingDates(periodIndex),
        unitId: UNITS.vacant.id,
        items: createCondominiumItems(waterVolume),
        isImported: true,
      }),
    ),
  ]);
}
