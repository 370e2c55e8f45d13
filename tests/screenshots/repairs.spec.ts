import { DEMO_RESIDENTS } from '../../dev/seed/accounts';
import { PHOTO_JPEG_PATH } from '../support';
import { captureScreens, chooseFiles, signIn } from '../support/browser';

captureScreens('repairs', async ({ page, t, pressControl, saveScreenshot }) => {
  await signIn(page, DEMO_RESIDENTS[0].email);
  await pressControl('dashboard.shortcuts.repairs');
  await saveScreenshot('repairs');

  for (const status of ['scheduled', 'done', 'declined']) {
    await pressControl(`repairs.status.${status}`);
    await saveScreenshot(`repair-${status}`);
    await pressControl('common.back');
  }

  await pressControl('repairs.request');
  await pressControl('repairs.category.plumbing', 'radio');
  await saveScreenshot('new-repair');
  await pressControl('photos.add');
  await chooseFiles(page, t('photos.gallery'), [PHOTO_JPEG_PATH, PHOTO_JPEG_PATH]);
  await page.getByRole('button', { name: t('photos.remove', { number: 2 }) }).waitFor();
  await page.getByRole('button', { name: t('photos.add') }).scrollIntoViewIfNeeded();
  await saveScreenshot('new-repair-photos');
});
