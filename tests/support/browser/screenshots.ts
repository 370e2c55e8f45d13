import { expect, type Page } from '@playwright/test';

import { createTranslator } from '../../../src/i18n/instance';
import { findAccessibilityViolations } from './accessibility';
import { test } from './app-page';

const VARIANTS = [
  { name: 'en-light', locale: 'en', colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { name: 'th-dark', locale: 'th', colorScheme: 'dark', viewport: { width: 390, height: 844 } },
  { name: 'th-320', locale: 'th', colorScheme: 'light', viewport: { width: 320, height: 640 } },
] as const;

interface Scenario {
  page: Page;
  /** The app's text for a translation key, in the variant's language. */
  t(key: string, values?: object): string;
  /** Taps the visible control whose name contains the text of a translation key. */
  tap(key: string, role?: Parameters<Page['getByRole']>[0]): Promise<void>;
  /** Waits for loading to end, saves screenshots/<variant>/<name>.png and checks the screen's accessibility. */
  capture(name: string, options?: { isLoading?: boolean }): Promise<void>;
}

/** Saves a screenshot once two in a row are identical, which means that animations and downloads have ended. */
async function takeStableScreenshot(page: Page, path: string) {
  let previous: Buffer = Buffer.alloc(0);
  const isStable = async () => {
    const current = await page.screenshot({ path, style: '[data-testid=demo-sign-in] { display: none }' });
    const isSame = current.equals(previous);
    previous = current;
    return isSame;
  };
  await expect.poll(isStable, { intervals: [400] }).toBe(true);
}

function defineScenario(title: string, variant: (typeof VARIANTS)[number], run: (scenario: Scenario) => Promise<void>) {
  test.describe(variant.name, () => {
    test.use({ locale: variant.locale, colorScheme: variant.colorScheme, viewport: variant.viewport });

    test(title, async ({ page }) => {
      const t = createTranslator(variant.locale).t as Scenario['t'];
      await run({
        page,
        t,
        tap: (key, role = 'button') =>
          page
            .getByRole(role, { name: t(key) })
            .last()
            .click(),
        async capture(name, { isLoading = false } = {}) {
          const path = `screenshots/${variant.name}/${name}.png`;
          if (isLoading) return void (await page.screenshot({ path }));
          await expect(page.locator('[data-testid=skeleton]:visible, [data-testid=media-loading]:visible')).toHaveCount(
            0,
          );
          await takeStableScreenshot(page, path);
          expect.soft(await findAccessibilityViolations(page), `Accessibility of ${name}`).toEqual([]);
        },
      });
    });
  });
}

/** Runs `run` in English light, Thai dark, and Thai at 320 px. */
export function captureScreens(title: string, run: (scenario: Scenario) => Promise<void>) {
  for (const variant of VARIANTS) defineScenario(title, variant, run);
}

/** Runs `run` in English light only, for the empty, error, offline and gone states. */
export function captureStates(title: string, run: (scenario: Scenario) => Promise<void>) {
  defineScenario(title, VARIANTS[0], run);
}
