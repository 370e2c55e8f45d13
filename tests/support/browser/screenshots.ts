import { expect, type Page } from '@playwright/test';

import { createTranslator } from '../../../src/i18n/instance';
import { findAccessibilityViolations } from './accessibility';
import { setStoredValue, test } from './app-page';

const VARIANTS = [
  { name: 'en-light', locale: 'en', colorScheme: 'light', viewport: { width: 390, height: 844 }, fontScale: 1 },
  { name: 'th-dark', locale: 'th', colorScheme: 'dark', viewport: { width: 390, height: 844 }, fontScale: 1 },
  { name: 'th-320', locale: 'th', colorScheme: 'light', viewport: { width: 320, height: 640 }, fontScale: 1 },
  { name: 'th-large-text', locale: 'th', colorScheme: 'light', viewport: { width: 390, height: 844 }, fontScale: 2 },
] as const;

type Variant = (typeof VARIANTS)[number];

const HIDDEN_DEVELOPMENT_CONTROLS_STYLE = '[data-testid=demo-sign-in], #error-toast, #error-overlay { display: none }';
const HIDDEN_SPINNERS_STYLE = '[role=progressbar] { visibility: hidden }';
const PLACEHOLDER_SELECTOR = '[data-testid=skeleton]:visible, [data-testid=media-loading]:visible';

export interface Scenario {
  page: Page;
  /** The app's text for a translation key, in the variant's language. */
  t(key: string, values?: object): string;
  /** Presses the last visible control whose name contains the text of a translation key. */
  pressControl(key: string, role?: Parameters<Page['getByRole']>[0]): Promise<void>;
  /**
   * Saves screenshots/<variant>/<name>.png and checks the screen's accessibility. It first waits for toasts and
   * animations to end and, unless `isLoading`, for skeletons and photo placeholders too.
   */
  saveScreenshot(name: string, options?: { isLoading?: boolean }): Promise<void>;
  /** The same, while the toast with `message` is showing. */
  saveToastScreenshot(name: string, message: string): Promise<void>;
}

/** Resolves once two screenshots in a row, taken with `style`, are identical. */
async function waitUntilStable(page: Page, style?: string) {
  let previous: Buffer = Buffer.alloc(0);
  const isStable = async () => {
    const current = await page.screenshot({ style, type: 'jpeg' });
    const isSame = current.equals(previous);
    previous = current;
    return isSame;
  };
  await expect.poll(isStable, { intervals: [300] }).toBe(true);
}

/** Resolves once no skeleton or photo placeholder is visible, and animations have ended. */
export async function waitUntilLoaded(page: Page) {
  await expect(page.locator(PLACEHOLDER_SELECTOR)).toHaveCount(0);
  await waitUntilStable(page);
}

function createScenario(page: Page, variant: Variant): Scenario {
  const t = createTranslator(variant.locale).t as Scenario['t'];

  async function saveAndAuditScreen(name: string) {
    await page.screenshot({
      path: `screenshots/${variant.name}/${name}.png`,
      style: HIDDEN_DEVELOPMENT_CONTROLS_STYLE,
    });
    expect.soft(await findAccessibilityViolations(page), `Accessibility of ${name}`).toEqual([]);
  }

  return {
    page,
    t,
    pressControl: (key, role = 'button') =>
      page
        .getByRole(role, { name: t(key) })
        .last()
        .click(),

    async saveScreenshot(name, { isLoading = false } = {}) {
      await expect(page.getByTestId('toast')).toHaveCount(0);
      await (isLoading ? waitUntilStable(page, HIDDEN_SPINNERS_STYLE) : waitUntilLoaded(page));
      await saveAndAuditScreen(name);
    },

    async saveToastScreenshot(name, message) {
      await page.getByTestId('toast').filter({ hasText: message }).waitFor();
      await waitUntilLoaded(page);
      await saveAndAuditScreen(name);
    },
  };
}

function defineScenario(title: string, variant: Variant, runScenario: (scenario: Scenario) => Promise<void>) {
  test.describe(variant.name, () => {
    test.use({ locale: variant.locale, colorScheme: variant.colorScheme, viewport: variant.viewport });

    test(title, async ({ page }) => {
      await setStoredValue(page, 'font-scale', String(variant.fontScale));
      await runScenario(createScenario(page, variant));
    });
  });
}

/** Runs a scenario in English light, Thai dark, Thai at 320 px, and Thai at 200% font scale. */
export function captureScreens(title: string, runScenario: (scenario: Scenario) => Promise<void>) {
  for (const variant of VARIANTS) defineScenario(title, variant, runScenario);
}

/** Runs a scenario in English light only, for the states in LOOK.md. */
export function captureStates(title: string, runScenario: (scenario: Scenario) => Promise<void>) {
  defineScenario(title, VARIANTS[0], runScenario);
}
