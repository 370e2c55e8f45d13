import type { Page } from '@playwright/test';
import axeCore from 'axe-core';

declare const axe: typeof axeCore;

// These concern a web document or keyboard scrolling, and have no counterpart on a phone.
const WEB_ONLY_RULES = ['document-title', 'aria-hidden-focus', 'scrollable-region-focusable'];

/** Resolves to one line for each WCAG A or AA violation on the page. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axeCore.source);
  return page.evaluate(async (disabledRules) => {
    const { violations } = await axe.run({
      runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
      rules: Object.fromEntries(disabledRules.map((rule) => [rule, { enabled: false }])),
      resultTypes: ['violations'],
    });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(
        ({ failureSummary, html }) =>
          `${id}: ${failureSummary} ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`,
      ),
    );
  }, WEB_ONLY_RULES);
}
