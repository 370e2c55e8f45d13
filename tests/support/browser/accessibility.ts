import type { Page } from '@playwright/test';
import { source as axeSource } from 'axe-core';

// These concern a web document or keyboard scrolling, and have no counterpart on a phone.
const WEB_ONLY_RULES = ['document-title', 'aria-hidden-focus', 'scrollable-region-focusable'];

/** Resolves to one line for each WCAG A or AA violation on the page. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  await page.evaluate(`if (!window.axe) { ${axeSource} }`);
  return page.evaluate(async (disabledRules) => {
    const { violations } = await (window as any).axe.run({
      runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
      rules: Object.fromEntries(disabledRules.map((rule) => [rule, { enabled: false }])),
      resultTypes: ['violations'],
    });
    return violations.flatMap(({ id, nodes }: any) =>
      nodes.map(
        (node: any) =>
          `${id}: ${node.failureSummary} ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`,
      ),
    );
  }, WEB_ONLY_RULES);
}
