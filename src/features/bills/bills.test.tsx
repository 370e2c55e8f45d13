import { addMonths, formatPeriod, getBangkokTime, getDateKey } from '@chaikha/domain';
import { screen, waitFor } from '@testing-library/react-native';

import {
  createDocuments,
  createResidentWithHome,
  office,
  reportPayment,
  updateDocument,
  type ResidentWithHome,
} from '@tests/support';
import {
  allowConsoleMessage,
  getDeliveredCount,
  launchAs,
  openLink,
  pressControl,
  scrollListTo,
  setAppState,
  setPhoneClock,
} from '@tests/support/phone';

const CURRENT_PERIOD = getDateKey(Date.now()).slice(0, 7);

/** One invoice a month, going back from the current month. */
function createPaidInvoices(unitId: string, count: number) {
  const invoices = Array.from({ length: count }, (_, index) => {
    const period = addMonths(CURRENT_PERIOD, -index);
    const amounts = { items: [], total: 1000, paidAmount: 1000 };
    return { ...amounts, unitId, period, dueDate: `${period}-15`, status: 'paid', isImported: true };
  });
  return createDocuments('invoices', invoices);
}

describe('balance', () => {
  test('a malformed invoice replaces the balance with its error state until the office corrects it', async () => {
    allowConsoleMessage(/Malformed document invoices/);
    const resident = await createResidentWithHome();
    await office.issueInvoice({ unitId: resident.unitId, total: 1500, isImported: true });
    const invoice = await office.issueInvoice({ unitId: resident.unitId, total: 200, isImported: true });
    await launchAs(resident);
    await screen.findByText('฿1,700.00');

    await updateDocument(`invoices/${invoice.id}`, { total: '200 baht' });
    await screen.findByText('Balance unavailable');
    expect(screen.queryByText(/฿1,[57]00/)).toBeNull();

    await updateDocument(`invoices/${invoice.id}`, { total: 250 });
    expect(await screen.findByText('฿1,750.00')).toBeOnTheScreen();
  });

  test('an invoice turns overdue at midnight in Bangkok', async () => {
    const resident = await createResidentWithHome();
    const dueDate = getDateKey(Date.now());
    await office.issueInvoice({ unitId: resident.unitId, dueDate, isImported: true });
    await launchAs(resident);
    await pressControl('Bills', 'tab');
    await screen.findByText('Unpaid');

    setPhoneClock(getBangkokTime(dueDate, '23:59'));
    setAppState('active');
    expect(screen.getByText('Unpaid')).toBeOnTheScreen();

    setPhoneClock(getBangkokTime(dueDate, '24:00'));
    setAppState('active');
    expect(screen.getByText('Overdue')).toBeOnTheScreen();
  });

  test('offline, Bills lists the unpaid invoices although it was never opened online', async () => {
    const resident = await createResidentWithHome();
    const invoice = await office.issueInvoice({ unitId: resident.unitId, isImported: true });
    const phone = await launchAs(resident);
    await phone.waitForStoredText(invoice.id);

    phone.setOnline(false);
    await pressControl('Bills', 'tab');

    expect(await screen.findByText('Unpaid')).toBeOnTheScreen();
  });
});

describe('the Receipts tab', () => {
  async function openBills() {
    const resident = await createResidentWithHome();
    const invoice = await office.issueInvoice({ unitId: resident.unitId, isImported: true });
    const { receiptId } = await office.recordCashPayment({ invoiceId: invoice.id, isImported: true });
    await updateDocument(`receipts/${receiptId}`, { number: 'RC-0042' });
    await launchAs(resident);
    await pressControl('Bills', 'tab');
    await screen.findByText('Paid');
  }

  test('reads its list only once it is selected', async () => {
    await openBills();
    expect(getDeliveredCount('receipts')).toBe(0);

    await pressControl('Receipts', 'tab');

    expect(await screen.findByText('RC-0042')).toBeOnTheScreen();
  });

  test('replaces the rows without remounting the list, which would reset its scroll position', async () => {
    await openBills();
    const list = screen.getByTestId('query-list');

    await pressControl('Receipts', 'tab');

    await screen.findByText('RC-0042');
    expect(list).toBeOnTheScreen();
  });
});

describe('with 45 paid invoices', () => {
  let resident: ResidentWithHome;

  beforeAll(async () => {
    resident = await createResidentWithHome();
    await createPaidInvoices(resident.unitId, 45);
    await office.issueInvoice({ unitId: resident.unitId, total: 250.5, isImported: true });
  });

  test('Home reads only the unpaid invoice, and Bills one page more', async () => {
    await launchAs(resident);
    await screen.findByText('฿250.50');
    expect(getDeliveredCount('invoices')).toBe(1);

    await pressControl('Bills', 'tab');
    await screen.findAllByText('Paid');

    expect(getDeliveredCount('invoices')).toBe(1 + 20);
  });

  test('scrolling loads the older pages', async () => {
    await launchAs(resident);
    await pressControl('Bills', 'tab');
    await screen.findAllByText('Paid');

    for (const [offset, monthCount] of [
      [1500, 20],
      [3500, 40],
    ] as const) {
      await waitFor(() => {
        scrollListTo(offset);
        expect(screen.getByText(formatPeriod(addMonths(CURRENT_PERIOD, -monthCount), 'en'))).toBeOnTheScreen();
      });
    }
  });

  test('the fee history reads twelve months, and lists a month’s invoices as one sum', async () => {
    await launchAs(resident);
    await pressControl('Bills', 'tab');
    await screen.findAllByText('Paid');
    const initialReadCount = getDeliveredCount('invoices');

    await pressControl(/Fee history/);

    expect(await screen.findByText('฿12,250.50')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /The highest is ฿1,250.50/ })).toBeOnTheScreen();
    expect(screen.getByText('2 invoices · ฿250.50 outstanding')).toBeOnTheScreen();
    expect(getDeliveredCount('invoices') - initialReadCount).toBe(13);
  });
});

describe('a report’s slip', () => {
  async function createReport() {
    const resident = await createResidentWithHome();
    const invoice = await office.issueInvoice({ unitId: resident.unitId, isImported: true });
    return { resident, ...(await reportPayment(resident, { invoiceIds: [invoice.id] })) };
  }

  test('is not offered to a housemate', async () => {
    const { resident, reportId } = await createReport();
    await launchAs(await createResidentWithHome({ unitId: resident.unitId, role: 'tenant' }));

    await openLink(`chaikha://payment-reports/${reportId}`);

    expect(await screen.findByText('Transferred')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'View slip' })).toBeNull();
  });

  test('shows a placeholder when its file is missing', async () => {
    const { resident, reportId } = await createReport();
    await updateDocument(`paymentReports/${reportId}`, { slipKey: 'missing-slip' });
    await launchAs(resident);

    await openLink(`chaikha://payment-reports/${reportId}`);

    expect(await screen.findByLabelText('Photo unavailable')).toBeOnTheScreen();
  });
});

describe('a receipt', () => {
  async function openReceipt(fields: object) {
    const resident = await createResidentWithHome();
    const invoice = await office.issueInvoice({ unitId: resident.unitId, isImported: true });
    const { receiptId } = await office.recordCashPayment({ invoiceId: invoice.id, isImported: true });
    await updateDocument(`receipts/${receiptId}`, { ...fields });
    const phone = await launchAs(resident);
    await openLink(`chaikha://receipts/${receiptId}`);
    return phone;
  }

  test('is shared and saved under a safe file name made from its number', async () => {
    const phone = await openReceipt({ number: '../บร. 2570/0042 ' });
    const name = 'Receipt-บร-2570-0042.pdf';
    const expectedFile = { name, url: `file:///cache/${name}`, mimeType: 'application/pdf' };

    await pressControl('Share');
    await waitFor(() => expect(phone.fileExporter.share).toHaveBeenCalledWith(expectedFile));
    await pressControl('Save');

    expect(await screen.findByText('Receipt saved')).toBeOnTheScreen();
    expect(phone.fileExporter.saveToFiles).toHaveBeenCalledWith(expectedFile);
  });

  test('says so when its PDF is missing', async () => {
    const phone = await openReceipt({ pdfKey: 'missing-pdf' });

    await pressControl('View PDF');

    expect(await screen.findByText(/The PDF of this receipt is missing/)).toBeOnTheScreen();
    expect(phone.fileExporter.viewPdf).not.toHaveBeenCalled();
  });
});
