import { expect } from '@playwright/test';

import { createResidentWithHome, office } from '../support';
import { signIn, test } from '../support/browser';
import { decodeQr } from './decode-qr';

const DISPLAYS = [
  { colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { colorScheme: 'dark', viewport: { width: 320, height: 568 } },
] as const;

for (const display of DISPLAYS) {
  test.describe(`${display.colorScheme} theme at ${display.viewport.width} px`, () => {
    test.use(display);

    test('the rendered QR code decodes to the pickup token', async ({ page }) => {
      const resident = await createResidentWithHome();
      const { pickupToken } = await office.logPackage({ unitId: resident.unitId, isImported: true });
      await signIn(page, resident.email);

      await page.getByRole('button', { name: '1 package waiting' }).click();
      await page.getByRole('button', { name: 'Show QR' }).click();

      // The office's scanner sees the whole screen.
      await expect.poll(async () => decodeQr(await page.screenshot())).toMatchObject({ payload: pickupToken });
    });
  });
}
