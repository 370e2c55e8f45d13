import { DEMO_RESIDENTS } from '../../dev/seed/accounts';
import { createResidentWithHome, office, reportPayment, SLIP_JPEG_PATH } from '../support';
import { captureScreens, captureStates, chooseFiles, openRoute, setStoredValue, signIn } from '../support/browser';

captureScreens('bills', async ({ page, t, pressControl, saveScreenshot }) => {
  await setStoredValue(page, 'camera-permission', 'denied');
  await signIn(page, DEMO_RESIDENTS[0].email);
  await pressControl('common.tabs.bills', 'tab');
  await page.getByText(t('bills.invoices.status.paid'), { exact: true }).first().waitFor();
  await page.getByText(t('paymentReports.summary.rejected', { count: 1 })).waitFor();
  await saveScreenshot('bills-invoices');

  await pressControl('bills.invoices.status.overdue');
  await saveScreenshot('invoice');
  await pressControl('common.back');

  await pressControl('paymentReports.title');
  await saveScreenshot('payment-reports');
  await pressControl('paymentReports.status.rejected');
  await saveScreenshot('payment-report-rejected');
  await pressControl('common.back');
  await pressControl('common.back');

  await pressControl('bills.receipts.tab', 'tab');
  const receiptRow = page.getByTestId('query-list').getByRole('button', { name: /RC/ }).first();
  await receiptRow.scrollIntoViewIfNeeded();
  await saveScreenshot('bills-receipts');
  await receiptRow.click();
  await saveScreenshot('receipt');
  await pressControl('common.back');

  await page.getByRole('button', { name: t('bills.reportPayment'), exact: true }).click();
  await pressControl('paymentReports.form.attachSlip');
  await saveScreenshot('photo-source');
  await pressControl('photos.camera');
  await saveScreenshot('camera-denied');
  await pressControl('common.cancel');
  await pressControl('paymentReports.form.attachSlip');
  await chooseFiles(page, t('photos.gallery'), SLIP_JPEG_PATH);
  await page.getByText(t('paymentReports.form.slipAttached')).waitFor();
  await saveScreenshot('report-payment');
  await pressControl('paymentReports.detail.viewSlip');
  await saveScreenshot('photo-viewer');
  await pressControl('common.close');
  await pressControl('common.back');
  await saveScreenshot('discard-dialog');
});

captureStates('bill states', async ({ page, t, pressControl, saveScreenshot }) => {
  const resident = await createResidentWithHome();
  const invoice = await office.issueInvoice({ unitId: resident.unitId });
  await signIn(page, resident.email);
  await pressControl('common.tabs.bills', 'tab');
  await pressControl('bills.reportPayment');
  await page.getByLabel(t('paymentReports.form.amount')).fill('1.234');
  await pressControl('paymentReports.form.submit');
  await saveScreenshot('report-payment-invalid');

  await page.goto('/');
  await page.getByText(t('paymentReports.draft.title')).waitFor();
  await saveScreenshot('home-report-draft');
  await pressControl('common.tabs.bills', 'tab');
  await pressControl('paymentReports.draft.title');
  await page.getByLabel(t('paymentReports.form.amount')).fill('1,000');
  await saveScreenshot('report-payment-restored');
  await pressControl('common.back');
  await pressControl('common.discard.confirm');

  const { reportId } = await reportPayment(resident, { invoiceIds: [invoice.id], amount: 1600 });
  await office.approvePaymentReport({ reportId });
  await openRoute(page, `/payment-reports/${reportId}`);
  await page.getByText(t('paymentReports.detail.excessMessage')).waitFor();
  await saveScreenshot('payment-report-approved');
});
