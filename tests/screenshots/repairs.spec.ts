import { DEMO_RESIDENTS } from '../../dev/seed/accounts';
import { createEstate, createResidentWithHome, PHOTO_JPEG_PATH } from '../support';
import { captureScreens, captureStates, chooseFiles, signIn } from '../support/browser';

captureScreens('repairs', async ({ page, t, tap, capture }) => {
  await signIn(page, DEMO_RESIDENTS[0].email);
  await tap('dashboard.shortcuts.repairs');
  await capture('repairs');

  for (const status of ['scheduled', 'done', 'declined']) {
    await tap(`repairs.status.${status}`);
    await capture(`repair-${status}`);
    await tap('common.back');
  }

  await tap('repairs.request');
  await tap('repairs.category.plumbing', 'radio');
  await capture('new-repair');
  await tap('photos.add');
  await chooseFiles(page, t('photos.gallery'), [PHOTO_JPEG_PATH, PHOTO_JPEG_PATH]);
  await page.getByRole('button', { name: t('photos.remove', { number: 2 }) }).waitFor();
  await page.getByRole('button', { name: t('photos.add') }).scrollIntoViewIfNeeded();
  await capture('new-repair-photos');
});

captureStates('repair states', async ({ page, t, tap, capture }) => {
  const { unitId } = await createEstate({ isRepairEnabled: true });
  const resident = await createResidentWithHome({ unitId });
  await signIn(page, resident.email);
  await tap('dashboard.shortcuts.repairs');
  await capture('repairs-empty');

  await tap('repairs.request');
  await tap('repairs.form.submit');
  await capture('new-repair-invalid');

  await tap('repairs.category.lift', 'radio');
  await tap('repairs.location.common_area', 'radio');
  await page.getByLabel(t('repairs.form.description')).fill('The door of lift 2 closes too fast.');
  await tap('repairs.form.submit');
  await page.getByText(t('repairs.detail.awaitingOffice')).waitFor();
  await capture('repair-submitted');

  await page.context().setOffline(true);
  await page.getByText(t('repairs.form.submitted')).waitFor({ state: 'hidden' });
  await capture('repair-offline');
});
