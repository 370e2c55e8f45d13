import { DEMO_RESIDENTS } from '../../dev/seed/accounts';
import { createResidentWithHome, office, PHOTO_BASE64, updateDocument } from '../support';
import { captureScreens, captureStates, openRoute, signIn } from '../support/browser';

captureScreens('packages', async ({ page, tap, capture }) => {
  await signIn(page, DEMO_RESIDENTS[0].email);
  await tap('common.tabs.packages', 'tab');
  await capture('packages-waiting');

  await page.getByRole('button', { name: /^Flash Express/ }).click();
  await capture('package');
  await tap('packages.showQr');
  await capture('pickup-qr');
  await tap('common.close');
  await tap('common.back');

  await tap('packages.status.collected', 'tab');
  await capture('packages-collected');
  await page.getByRole('button', { name: /^J&T Express/ }).click();
  await capture('package-collected');
});

captureScreens('pickup confirmation', async ({ page, t, tap, capture }) => {
  const { email, unitId } = await createResidentWithHome();
  await office.logPackage({ unitId, carrier: 'Thailand Post', isImported: true });
  const { pickupToken } = await office.logPackage({ unitId, photos: [PHOTO_BASE64], isImported: true });
  await signIn(page, email);
  await tap('common.tabs.packages', 'tab');
  await page.getByRole('button', { name: t('packages.showQrFor', { carrier: 'Flash Express' }) }).click();

  await office.collectPackage({ pickupToken });
  await page.getByText(t('packages.pickup.collectedTitle')).waitFor();
  await capture('pickup-collected');
});

captureStates('package states', async ({ page, t, tap, capture }) => {
  const { email, unitId } = await createResidentWithHome();
  await signIn(page, email);
  await tap('common.tabs.packages', 'tab');
  await capture('packages-empty');

  const carrier = 'บริษัท ไปรษณีย์ไทย จำกัด (ด่วนพิเศษ EMS เก็บเงินปลายทาง)';
  const { id } = await office.logPackage({ unitId, carrier, isImported: true });
  await page.getByRole('button', { name: t('packages.showQrFor', { carrier }) }).waitFor();
  await page.context().setOffline(true);
  await capture('packages-offline');
  await tap('packages.showQr');
  await capture('pickup-offline');
  await page.context().setOffline(false);

  await updateDocument(`packages/${id}`, { pickupToken: null, photoKeys: ['missing'] });
  await page.getByText(t('packages.pickup.noTokenTitle')).waitFor();
  await capture('pickup-no-token');

  await openRoute(page, `/packages/${id}`);
  await page.getByText(t('packages.detail.arrived')).waitFor();
  await capture('package-missing-photo');

  await openRoute(page, '/pickup/deleted');
  await page.getByText(t('common.gone.title')).waitFor();
  await capture('pickup-gone');
});
