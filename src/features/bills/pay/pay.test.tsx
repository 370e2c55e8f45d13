import { DAY_MS, type PaymentAccount } from '@chaikha/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { anyId, billPayment } from 'promptparse/validate';
import { NativeModules } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import {
  createDocuments,
  createEstate,
  createResidentWithHome,
  listDocuments,
  office,
  reportPayment,
  SLIP_PNG,
  updateDocument,
} from '@tests/support';
import { getDeliveredCount, launchAs, pressControl } from '@tests/support/phone';
import { attachSlip } from '@tests/support/phone/flows';

// The native module rasterises the QR. The browser test decodes a real picture.
beforeEach(() => {
  NativeModules.RNSVGSvgViewModule.toDataURL = (_handle: number, _size: object, callback: (data: string) => void) =>
    callback(SLIP_PNG.toString('base64'));
});

const BANK_ACCOUNT = { payeeName: 'Suan Rim Nam', bankName: 'Demo Bank', accountNumber: '000-0-00000-0' };
const PROMPTPAY_ACCOUNT = { payeeName: 'Suan Rim Nam', promptPay: { type: 'tax_id', id: '0000000000000' } } as const;
const BILLER_ACCOUNT = { ...BANK_ACCOUNT, promptPay: { type: 'biller', id: '000000000000000' } } as const;

async function createHome(totals: number[], paymentAccount: PaymentAccount = PROMPTPAY_ACCOUNT) {
  const resident = await createResidentWithHome(await createEstate({ paymentAccount }));
  const invoices = await Promise.all(
    totals.map((total, index) =>
      office.issueInvoice({ unitId: resident.unitId, total, period: `2026-0${index + 1}`, isImported: true }),
    ),
  );
  return { resident, invoiceIds: invoices.map(({ id }) => id) };
}

async function openPay(resident: { email: string }) {
  const phone = await launchAs(resident);
  await pressControl('Pay');
  await screen.findByRole('button', { name: /I’ve paid/ });
  return phone;
}

function getQrPayload(): string {
  return screen.UNSAFE_getByType(QRCode).props.value;
}

function createRejectedReports(unitId: string, reports: { invoiceIds: string[]; createdAt: Date }[]) {
  const fields = { unitId, amount: 1500, slipKey: 'slip', status: 'rejected', isImported: true };
  return createDocuments(
    'paymentReports',
    reports.map((report) => ({ ...fields, ...report, transferAt: report.createdAt })),
  );
}

test('from Home, paying and reporting takes six taps and no typing', async () => {
  const { resident } = await createHome([1500, 242.5]);
  await launchAs(resident);

  await pressControl('Pay');
  await pressControl('Save QR');
  await screen.findByText('QR saved to your gallery');
  await pressControl(/I’ve paid/);
  await attachSlip();
  await pressControl('Submit ฿1,742.50');

  await screen.findByText('Submitted');
  expect(await listDocuments('paymentReports', { unitId: resident.unitId })).toMatchObject([
    { amount: 1742.5, periods: expect.arrayContaining(['2026-01', '2026-02']) },
  ]);
});

test('the QR is for what remains on the ticked invoices, without the pending ones', async () => {
  const { resident, invoiceIds } = await createHome([1500, 2000, 300]);
  await reportPayment(resident, { invoiceIds: [invoiceIds[0]!] });
  await updateDocument(`invoices/${invoiceIds[1]}`, { paidAmount: 499.75 });
  await openPay(resident);
  expect(anyId(getQrPayload())).toEqual({ type: 'NATID', target: '0000000000000', amount: 1800.25 });

  await pressControl(/March 2026/, 'checkbox');

  expect(anyId(getQrPayload())?.amount).toBe(1500.25);
  expect(screen.getByText(/฿1,500.00 is awaiting verification, so it isn’t included/)).toBeOnTheScreen();
});

test('Pay on an invoice ticks only that invoice', async () => {
  const { resident } = await createHome([1500, 300]);
  await launchAs(resident);
  await pressControl('Bills', 'tab');
  await pressControl(/February 2026/);
  await screen.findByText('Details');

  await pressControl('Pay');

  expect(await screen.findByRole('img', { name: /PromptPay QR for ฿300.00/ })).toBeOnTheScreen();
});

test('an old rejection behind many newer ones leaves its invoice unticked and offers Resubmit', async () => {
  const { resident, invoiceIds } = await createHome([1500, 300]);
  await createRejectedReports(resident.unitId, [
    { invoiceIds: [invoiceIds[0]!], createdAt: new Date(Date.now() - 400 * DAY_MS) },
    ...Array.from({ length: 8 }, () => ({ invoiceIds: ['settled-invoice'], createdAt: new Date() })),
  ]);
  await openPay(resident);

  expect(screen.getByRole('checkbox', { name: /January 2026/ })).not.toBeChecked();
  expect(anyId(getQrPayload())?.amount).toBe(300);
  expect(getDeliveredCount('paymentReports')).toBe(1);

  await pressControl('Resubmit');
  expect(await screen.findByRole('button', { name: 'Submit ฿1,500.00' })).toBeOnTheScreen();
});

test('a rejection is found among more payable invoices than one filter can name', async () => {
  const { resident, invoiceIds } = await createHome([1500]);
  const invoice = { unitId: resident.unitId, items: [], total: 100, paidAmount: 0, status: 'unpaid', isImported: true };
  await createDocuments('invoices', Array(30).fill({ ...invoice, period: '2025-01', dueDate: '2025-01-15' }));
  await createRejectedReports(resident.unitId, [{ invoiceIds, createdAt: new Date() }]);

  await openPay(resident);

  expect(anyId(getQrPayload())?.amount).toBe(3000);
});

test('the saved QR’s amount is prefilled although the invoice has changed since', async () => {
  const { resident, invoiceIds } = await createHome([1500]);
  await openPay(resident);
  await pressControl('Save QR');
  await screen.findByText('QR saved to your gallery');

  await office.editInvoice({ invoiceId: invoiceIds[0]!, total: 1800 });
  await screen.findByText(/changed since you saved the QR for ฿1,500.00/);
  await pressControl(/I’ve paid/);

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('1,500.00');
});

test('Share hands the QR to the share sheet as a PNG', async () => {
  const phone = await openPay((await createHome([1500])).resident);

  await pressControl('Share');

  const name = 'PromptPay-1500.00-THB.png';
  await waitFor(() =>
    expect(phone.fileExporter.share).toHaveBeenCalledWith(expect.objectContaining({ name, mimeType: 'image/png' })),
  );
  expect(SLIP_PNG.equals(await phone.cacheFiles.read(name))).toBe(true);
});

test('a denied gallery permission is explained, with a link to Settings', async () => {
  const phone = await openPay((await createHome([1500])).resident);
  phone.fileExporter.saveToGallery.mockResolvedValue('permission_denied');

  await pressControl('Save QR');
  await screen.findByText('Allow saving to your gallery');
  await pressControl('Open Settings');

  expect(phone.system.openSettings).toHaveBeenCalled();
});

test('a bank-only account has no QR, and Copy copies its digits', async () => {
  const phone = await openPay((await createHome([1500], BANK_ACCOUNT)).resident);

  await pressControl('Copy account number');

  expect(await screen.findByText('Account number copied')).toBeOnTheScreen();
  expect(phone.system.copyText).toHaveBeenCalledWith('0000000000');
  expect(screen.queryByText(/PromptPay/)).toBeNull();
});

test('a biller has no QR until the unit has a reference', async () => {
  const { resident } = await createHome([890], BILLER_ACCOUNT);
  await openPay(resident);
  expect(screen.getByText(/We can’t make a PromptPay QR/)).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(QRCode)).toBeNull();

  await updateDocument(`units/${resident.unitId}`, { paymentReference: '880014' });

  await screen.findByText('Reference 880014');
  expect(billPayment(getQrPayload())).toEqual({ billerId: '000000000000000', ref1: '880014', amount: 890 });
});

test('going offline hides the QR and disables Pay', async () => {
  const phone = await openPay((await createHome([1500])).resident);

  phone.setOnline(false);

  await screen.findByText('Go online to pay');
  expect(screen.UNSAFE_queryByType(QRCode)).toBeNull();
  await pressControl('Back');
  expect(await screen.findByRole('button', { name: 'Pay' })).toBeDisabled();
});

test('Pay disappears when the office removes its account', async () => {
  const { resident } = await createHome([1500]);
  await openPay(resident);

  await office.updateProject({ projectId: resident.projectId, paymentAccount: null });

  await screen.findByText('No payment details yet');
  await pressControl('Back');
  expect(await screen.findByRole('button', { name: 'Report payment' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: 'Pay' })).toBeNull();
});
