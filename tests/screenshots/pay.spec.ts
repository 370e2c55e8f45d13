import { DEMO_RESIDENTS } from '../../dev/seed/accounts';
import { createEstate, createResidentWithHome, office, reportPayment } from '../support';
import { captureScreens, captureStates, openRoute, signIn } from '../support/browser';

const PAYEE_NAME = 'Suan Rim Nam Juristic Person';
const BANK_ACCOUNT = { payeeName: PAYEE_NAME, bankName: 'Demo Bank', accountNumber: '000-0-00000-0' };

captureScreens('Pay and fee history', async ({ page, t, pressControl, saveScreenshot }) => {
  await signIn(page, DEMO_RESIDENTS[0].email);
  await page.getByRole('button', { name: t('pay.title'), exact: true }).click();
  await saveScreenshot('pay');
  await pressControl('pay.rejectedInvoice', 'checkbox');
  await saveScreenshot('pay-invoices');
  await pressControl('common.back');

  await pressControl('common.tabs.bills', 'tab');
  await pressControl('bills.history.title');
  await saveScreenshot('fee-history');
});

captureStates('Pay states', async ({ page, t, saveScreenshot }) => {
  const { projectId, unitId } = await createEstate();
  const resident = await createResidentWithHome({ unitId });
  const invoice = await office.issueInvoice({ unitId });
  await signIn(page, resident.email);
  await page.getByRole('button', { name: t('bills.reportPayment') }).waitFor();
  await saveScreenshot('home-no-payment-account');
  await openRoute(page, '/pay');
  await page.getByText(t('pay.noAccountTitle')).waitFor();
  await saveScreenshot('pay-no-account');

  await office.updateProject({ projectId, paymentAccount: BANK_ACCOUNT });
  await page.getByText(t('pay.bankOnly')).waitFor();
  await saveScreenshot('pay-bank-only');

  const billerAccount = { ...BANK_ACCOUNT, promptPay: { type: 'biller', id: '000000000000000' } } as const;
  await office.updateProject({ projectId, paymentAccount: billerAccount });
  await page.getByText(t('pay.qrUnavailable')).waitFor();
  await saveScreenshot('pay-qr-unavailable');

  const phoneAccount = { ...BANK_ACCOUNT, promptPay: { type: 'phone', id: '0000000000' } } as const;
  await office.updateProject({ projectId, paymentAccount: phoneAccount });
  await page.getByText(t('pay.saveQr')).waitFor();
  await saveScreenshot('pay-one-invoice');

  const { reportId } = await reportPayment(resident, { invoiceIds: [invoice.id] });
  await page.getByText(t('pay.nothingDueTitle')).waitFor();

  await office.rejectPaymentReport({ reportId });
  await page.getByText(t('pay.noSelectionTitle')).waitFor();
  await saveScreenshot('pay-rejected');
});
