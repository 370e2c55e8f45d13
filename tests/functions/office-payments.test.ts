import { createEstate, createResidentWithHome, getDocument, listDocuments, office, reportPayment } from '../support';
import { expectRaceOutcome, expectRefusal } from './support/refusals';

async function createSubmittedReport() {
  const resident = await createResidentWithHome();
  const { id: invoiceId } = await office.issueInvoice({ unitId: resident.unitId, total: 1500 });
  const { reportId } = await reportPayment(resident, { invoiceIds: [invoiceId] });
  return { resident, invoiceId, reportId };
}

describe('payment decisions', () => {
  test('an approval issues a PDF receipt that the resident can download', async () => {
    const { resident, reportId } = await createSubmittedReport();

    const { receiptId } = await office.approvePaymentReport({ reportId });

    const receipt = await resident.getDocument(`receipts/${receiptId}`);
    const pdf = await resident.downloadMedia(receipt.pdfKey);
    expect(pdf.subarray(0, 5).toString()).toBe('%PDF-');
  });

  test('the receipt carries the approved amount, not the reported one', async () => {
    const { reportId } = await createSubmittedReport();

    const { receiptId } = await office.approvePaymentReport({ reportId, approvedAmount: 500.1 });

    expect(await getDocument(`receipts/${receiptId}`)).toMatchObject({ amount: 500.1 });
  });

  test('an approved report cannot be rejected', async () => {
    const { reportId } = await createSubmittedReport();
    await office.approvePaymentReport({ reportId });

    await expectRefusal(office.rejectPaymentReport({ reportId }), 'already_decided');
  });

  test('a rejected report cannot be approved', async () => {
    const { reportId } = await createSubmittedReport();
    await office.rejectPaymentReport({ reportId });

    await expectRefusal(office.approvePaymentReport({ reportId }), 'already_decided');
  });

  test('two simultaneous approvals leave one receipt and one PDF', async () => {
    const { resident, reportId } = await createSubmittedReport();

    const requests = [office.approvePaymentReport({ reportId }), office.approvePaymentReport({ reportId })];

    await expectRaceOutcome(requests, 1, 'already_decided');
    expect(await listDocuments('receipts', { unitId: resident.unitId })).toHaveLength(1);
    expect(await listDocuments('media', { unitId: resident.unitId, kind: 'receipt' })).toHaveLength(1);
  });
});

describe('invoices', () => {
  let unitId: string;

  beforeAll(async () => {
    ({ unitId } = await createEstate());
  });

  test('the total is the exact sum of the items', async () => {
    const items = [
      { desc: 'Water', amount: 0.1 },
      { desc: 'Interest', amount: 0.2 },
    ];

    const { id } = await office.issueInvoice({ unitId, items });

    expect(await getDocument(`invoices/${id}`)).toMatchObject({ total: 0.3 });
  });

  test('cash for part of an invoice leaves it unpaid', async () => {
    const { id: invoiceId } = await office.issueInvoice({ unitId, total: 1500 });

    await office.recordCashPayment({ invoiceId, amount: 500 });

    expect(await getDocument(`invoices/${invoiceId}`)).toMatchObject({ status: 'unpaid', paidAmount: 500 });
  });

  test('cash for the remainder pays the invoice and links the receipt', async () => {
    const { id: invoiceId } = await office.issueInvoice({ unitId, total: 1500, paidAmount: 500 });

    const { receiptId } = await office.recordCashPayment({ invoiceId });

    expect(await getDocument(`invoices/${invoiceId}`)).toMatchObject({
      status: 'paid',
      paidAmount: 1500,
      receiptIds: [receiptId],
    });
  });

  test('cash above the remainder is refused', async () => {
    const { id: invoiceId } = await office.issueInvoice({ unitId, total: 1500 });

    await expectRefusal(office.recordCashPayment({ invoiceId, amount: 1500.01 }), 'amount_invalid');
  });

  test('a paid invoice cannot be edited', async () => {
    const { id: invoiceId } = await office.issueInvoice({ unitId, total: 1500, paidAmount: 1500, status: 'paid' });

    await expectRefusal(office.editInvoice({ invoiceId, total: 2000 }), 'invoice_already_paid');
  });

  test('editing a pending invoice keeps its report', async () => {
    const { invoiceId, reportId } = await createSubmittedReport();

    await office.editInvoice({ invoiceId, total: 1200 });

    expect(await getDocument(`invoices/${invoiceId}`)).toMatchObject({
      total: 1200,
      status: 'pending',
      activeReportId: reportId,
    });
  });
});
