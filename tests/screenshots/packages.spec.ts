import { DEMO_RESIDENTS } from '../../dev/seed/accounts';
import { createResidentWithHome, office, PHOTO_BASE64, updateDocument } from '../support';
import { captureScreens, captureStates, openRoute, signIn, waitUntilLoaded } from '../support/browser';

captureScreens('packages', async ({ page, pressControl, saveScreenshot }) => {
  await signIn(page, DEMO_RESIDENTS[0].email);
  await pressControl('common.tabs.packages', 'tab');
  await saveScreenshot('packages-waiting');

  await page.getByRole('button', { name: /^Flash Express/ }).click();
  await saveScreenshot('package');
  await pressControl('packages.showQr');
  await saveScreenshot('pickup-qr');
  await pressControl('common.close');
  await pressControl('common.back');

  await pressControl('packages.status.collected', 'tab');
  await saveScreenshot('packages-collected');
  await page.getByRole('button', { name: /^J&T Express/ }).click();
  await saveScreenshot('package-collected');
});

captureScreens('pickup confirmation', async ({ page, t, pressControl, saveScreenshot }) => {
  const { email, unitId } = await createResidentWithHome();
  await office.logPackage({ unitId, carrier: 'Thailand Post', isImported: true });
  const { pickupToken } = await office.logPackage({ unitId, photos: [PHOTO_BASE64], isImported: true });
  await signIn(page, email);
  await pressControl('common.tabs.packages', 'tab');
  await page.getByRole('button', { name: t('packages.showQrFor', { carrier: 'Flash Express' }) }).click();
  await waitUntilLoaded(page);

  await office.collectPackage({ pickupToken });
  await page.getByText(t('packages.pickup.collectedTitle')).waitFor();
  await saveScreenshot('pickup-collected');
});

captureStates('package states', async ({ page, t, pressControl, saveScreenshot }) => {
  const { email, unitId } = await createResidentWithHome();
  const carrier = 'บริษัท ไปรษณีย์ไทย จำกัด (ด่วนพิเศษ EMS เก็บเงินปลายทาง)';
  const { id } = await office.logPackage({ unitId, carrier, isImported: true });
  await signIn(page, email);
  await pressControl('common.tabs.packages', 'tab');
  await saveScreenshot('packages-long-carrier');

  await updateDocument(`packages/${id}`, { pickupToken: null, photoKeys: ['missing'] });
  await pressControl('packages.showQr');
  await page.getByText(t('packages.pickup.noTokenTitle')).waitFor();
  await saveScreenshot('pickup-no-token');

  await openRoute(page, `/packages/${id}`);
  await page.getByText(t('packages.detail.arrived')).waitFor();
  await saveScreenshot('package-missing-photo');
});
