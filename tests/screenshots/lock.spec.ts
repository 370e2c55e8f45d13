import type { Page } from '@playwright/test';

import { createResidentWithHome } from '../support';
import { captureScreens, openRoute, signInToHome } from '../support/browser';

async function enterPin(page: Page, pin: string) {
  for (const digit of pin) await page.getByRole('button', { name: digit, exact: true }).click();
}

captureScreens('app lock', async ({ page, t, pressControl, saveScreenshot, saveToastScreenshot }) => {
  const resident = await createResidentWithHome();
  await signInToHome(page, resident.email);
  await openRoute(page, '/app-lock');

  // The preview's biometric prompt is a confirm dialog. Playwright dismisses the later one, on the lock screen.
  page.once('dialog', (dialog) => dialog.accept());
  await pressControl('lock.biometric.fingerprint', 'radio');
  await enterPin(page, '48');
  await saveScreenshot('app-lock-new-pin');
  await enterPin(page, '2913');
  await page.getByText(t('lock.pin.confirm')).waitFor();
  await enterPin(page, '482913');
  await saveToastScreenshot('app-lock-done', t('lock.saved.on'));
  await saveScreenshot('app-lock');

  await page.reload();
  await enterPin(page, '000000');
  await page.getByText(t('lock.pin.wrong', { count: 4 })).waitFor();
  await enterPin(page, '482');
  await saveScreenshot('lock-screen');
  await pressControl('lock.forgot.action');
  await saveScreenshot('lock-forgot-pin');
});
