import { expect, type Page } from '@playwright/test';
import jsQR from 'jsqr';
import sharp from 'sharp';

import { createResidentWithHome, office } from '../support';
import { signIn, test } from '../support/browser';

/** Decodes a picture of the whole screen, as the office's scanner sees it. Light-on-dark codes are not accepted. */
async function decodeScreen(page: Page): Promise<string | undefined> {
  const { data, info } = await sharp(await page.screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height, { inversionAttempts: 'dontInvert' })?.data;
}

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

      await expect.poll(() => decodeScreen(page)).toBe(pickupToken);
    });
  });
}
