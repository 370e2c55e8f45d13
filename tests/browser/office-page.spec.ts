import { expect } from '@playwright/test';

import { createEstate, OFFICE_URL } from '../support';
import { test } from '../support/browser';

test.use({ viewport: { width: 1280, height: 800 } });

test('every section of the office page renders the demo data without an error', async ({ page }) => {
  await page.goto(OFFICE_URL);
  const sectionTitles = await page.getByRole('navigation').getByRole('link').allTextContents();
  expect(sectionTitles).toContain('Payment reports');

  for (const title of sectionTitles) {
    await page.getByRole('navigation').getByRole('link', { name: title }).click();

    await expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
    await expect(page.locator('#content .card').first()).toBeVisible();
    await expect(page.getByRole('alert')).toHaveCount(0);
  }
});

test('a home added on the office page is listed', async ({ page }) => {
  const { projectId } = await createEstate();
  await page.goto(`${OFFICE_URL}/#homes`);
  await page.getByLabel('Project').selectOption(projectId);

  await page.getByRole('button', { name: 'Add home' }).click();
  await page.getByLabel('House or unit number').fill('C-0301');
  await page.getByRole('dialog').getByRole('button', { name: 'Add home' }).click();

  await expect(page.getByRole('region', { name: 'Homes' })).toContainText('C-0301');
});

test('a form with date fields fits a narrow window', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 740 });
  await page.goto(`${OFFICE_URL}/#invoices`);

  await page.getByRole('button', { name: 'Issue invoice' }).click();

  expect(await page.getByRole('dialog').evaluate((dialog) => dialog.scrollWidth - dialog.clientWidth)).toBe(0);
});
