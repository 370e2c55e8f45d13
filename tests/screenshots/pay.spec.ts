import { DEMO_RESIDENTS } from '../../dev/seed/accounts';
import { createEstate, createResidentWithHome, office, reportPayment } from '../support';
import { captureScreens, captureStates, openRoute, signIn } from '../support/browser';

const PAYEE_NAME = 'Suan Rim Nam Juristic Person';
const BANK_ACCOUNT = { payeeName: PAYEE_NAME, bankName: 'Demo Bank', accountNumber: '000-0-00000-0' };

captureScreens('Pay and fee history', async ({ page, t, tap, capture }) => {
  await signIn(page, DEMO_RESIDENTS[0].email);
  await page.getByRole('button', { name: t('pay.title'), exact: true }).waitFor();
  await capture('pay-home');
  await page.getByRole('button', { name: t('pay.title'), exact: true }).click();
  await capture('pay');
  await tap('pay.rejectedInvoice', 'checkbox');
  await capture('pay-invoices');
  await tap('common.back');

  await tap('common.tabs.bills', 'tab');
  await tap('bills.history.title');
  await capture('fee-history');
});

captureStates('Pay states', async ({ page, t, tap, capture }) => {
  const { projectId, unitId } = await createEstate();
  const resident = await createResidentWithHome({ unitId });
  await signIn(page, resident.email);
  await page.getByText(t('bills.balance.settled')).waitFor();
  await openRoute(page, '/fee-history');
  await page.getByText(t('bills.history.emptyTitle')).waitFor();
  await capture('fee-history-empty');
  await tap('common.back');

  const invoice = await office.issueInvoice({ unitId });
  await page.getByRole('button', { name: t('bills.reportPayment') }).waitFor();
  await capture('pay-home-no-account');
  await openRoute(page, '/pay');
  await page.getByText(t('pay.noAccountTitle')).waitFor();
  await capture('pay-no-account');

  await office.updateProject({ projectId, paymentAccount: BANK_ACCOUNT });
  await page.getByText(t('pay.bankOnly')).waitFor();
  await capture('pay-bank-only');

  const billerAccount = { ...BANK_ACCOUNT, promptPay: { type: 'biller', id: '000000000000000' } } as const;
  await office.updateProject({ projectId, paymentAccount: billerAccount });
  await page.getByText(t('pay.qrUnavailable')).waitFor();
  await capture('pay-qr-unavailable');

  const phoneAccount = { ...BANK_ACCOUNT, promptPay: { type: 'phone', id: '0000000000' } } as const;
  await office.updateProject({ projectId, paymentAccount: phoneAccount });
  await page.getByText(t('pay.saveQr')).waitFor();
  await capture('pay-one-invoice');

  const { reportId } = await reportPayment(resident, { invoiceIds: [invoice.id] });
  await page.getByText(t('pay.nothingDueTitle')).waitFor();
  await capture('pay-nothing-due');

  await office.rejectPaymentReport({ reportId });
  await page.getByText(t('pay.noSelectionTitle')).waitFor();
  await capture('pay-rejected');

  await page.context().setOffline(true);
  await page.getByText(t('pay.offlineTitle')).waitFor();
  await capture('pay-offline');
  await tap('common.back');
  await capture('pay-home-offline');
});
