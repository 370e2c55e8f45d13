import { expect } from '@playwright/test';

import { DEMO_INVITE_CODES } from '../../dev/seed/accounts';
import { createEmail, waitForSignInCode } from '../support';
import { captureScreens, openRoute } from '../support/browser';

captureScreens('sign-in and Join Home', async ({ page, t, pressControl, saveScreenshot }) => {
  const email = createEmail();
  await page.goto('/');
  await page.getByText(t('auth.welcome.headline')).waitFor();
  await saveScreenshot('welcome');

  await pressControl('auth.signIn');
  await page.getByLabel(t('auth.email.label')).fill(email);
  await saveScreenshot('sign-in-email');
  await pressControl('privacy.title');
  await saveScreenshot('privacy');
  await pressControl('common.back');

  await pressControl('auth.email.send');
  await page.getByLabel(t('auth.code.label')).fill('482');
  await saveScreenshot('sign-in-code');
  await page.getByLabel(t('auth.code.label')).fill(await waitForSignInCode(email));

  await page.getByLabel(t('auth.profile.label')).fill('มะลิ');
  await saveScreenshot('create-profile');
  await pressControl('common.continue');

  await page.getByRole('textbox', { name: t('memberships.join.label') }).fill(DEMO_INVITE_CODES.expired);
  await pressControl('memberships.join.submit');
  await expect(page.getByText(t('errors.invite_code_expired'))).toBeVisible();
  await saveScreenshot('join-home');
  await pressControl('memberships.join.noCode');
  await saveScreenshot('join-home-help');
  await pressControl('common.ok');

  await openRoute(page, '/no-such-page');
  await page.getByText(t('common.notFound.title')).waitFor();
  await saveScreenshot('not-found');
});
