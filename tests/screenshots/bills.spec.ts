import { DEMO_RESIDENTS } from '../../dev/seed/accounts';
import { createResidentWithHome, office, reportPayment, SLIP_JPEG_PATH } from '../support';
import { captureScreens, captureStates, chooseFiles, openRoute, signIn } from '../support/browser';

captureScreens('bills', async ({ page, t, tap, capture }) => {
  await signIn(page, DEMO_RESIDENTS[0].email);
  await tap('common.tabs.bills', 'tab');
  await page.getByText(t('bills.invoices.status.paid'), { exact: true }).first().waitFor();
  await page.getByText(t('paymentReports.summary.rejected', { count: 1 })).waitFor();
  await capture('bills-invoices');

  await tap('bills.invoices.status.overdue');
  await capture('invoice');
  await tap('common.back');

  await tap('paymentReports.title');
  await capture('payment-reports');
  await tap('paymentReports.status.rejected');
  await capture('payment-report-rejected');
  await tap('common.back');
  await tap('common.back');

  await tap('bills.receipts.tab', 'tab');
  await capture('bills-receipts');
  await page.getByTestId('query-list').getByRole('button', { name: /RC/ }).first().click();
  await capture('receipt');
  await tap('common.back');

  await page.getByRole('button', { name: t('bills.reportPayment'), exact: true }).click();
  await tap('paymentReports.form.attachSlip');
  await capture('photo-source');
  await chooseFiles(page, t('photos.gallery'), SLIP_JPEG_PATH);
  await page.getByText(t('paymentReports.form.slipAttached')).waitFor();
  await capture('report-payment');
  await tap('paymentReports.detail.viewSlip');
  await capture('photo-viewer');
  await tap('common.close');
  await tap('common.back');
  await capture('discard-dialog');
});

captureStates('bill states', async ({ page, t, tap, capture }) => {
  const resident = await createResidentWithHome();
  await signIn(page, resident.email);
  await tap('common.tabs.bills', 'tab');
  await capture('bills-empty');

  const invoice = await office.issueInvoice({ unitId: resident.unitId });
  await tap('bills.reportPayment');
  await page.getByLabel(t('paymentReports.form.amount')).fill('1.234');
  await tap('paymentReports.form.submit');
  await capture('report-payment-invalid');

  await page.goto('/');
  await page.getByText(t('paymentReports.draft.title')).waitFor();
  await capture('home-report-draft');
  await tap('common.tabs.bills', 'tab');
  await tap('paymentReports.draft.title');
  await page.getByLabel(t('paymentReports.form.amount')).fill('1,000');
  await capture('report-payment-restored');
  await tap('common.back');
  await tap('common.discard.confirm');

  await page.context().setOffline(true);
  await capture('bills-offline');
  await tap('bills.receipts.tab', 'tab');
  await capture('bills-offline-no-cache');
  await page.context().setOffline(false);

  const { reportId } = await reportPayment(resident, { invoiceIds: [invoice.id], amount: 1600 });
  await office.approvePaymentReport({ reportId });
  await openRoute(page, `/payment-reports/${reportId}`);
  await page.getByText(t('paymentReports.detail.excessMessage')).waitFor();
  await capture('payment-report-approved');

  await openRoute(page, '/invoices/deleted');
  await page.getByText(t('common.gone.title')).waitFor();
  await capture('invoice-gone');
});
