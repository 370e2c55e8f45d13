import { expect } from '@playwright/test';

import { DEMO_INVITE_CODES } from '../../dev/seed/accounts';
import { createEmail, waitForSignInCode } from '../support';
import { captureScreens, openRoute } from '../support/browser';

captureScreens('sign-in and Join Home', async ({ page, t, tap, capture }) => {
  const email = createEmail();
  await page.goto('/');
  await page.getByText(t('auth.welcome.headline')).waitFor();
  await capture('welcome');

  await tap('auth.signIn');
  await page.getByLabel(t('auth.email.label')).fill(email);
  await capture('sign-in-email');
  await tap('privacy.title');
  await capture('privacy');
  await tap('common.back');

  await tap('auth.email.send');
  await page.getByLabel(t('auth.code.label')).fill('482');
  await capture('sign-in-code');
  await page.getByLabel(t('auth.code.label')).fill(await waitForSignInCode(email));

  await page.getByLabel(t('auth.profile.label')).fill('มะลิ');
  await capture('create-profile');
  await tap('common.continue');

  await page.getByRole('textbox', { name: t('memberships.join.label') }).fill(DEMO_INVITE_CODES.expired);
  await tap('memberships.join.submit');
  await expect(page.getByText(t('errors.invite_code_expired'))).toBeVisible();
  await capture('join-home');
  await tap('memberships.join.noCode');
  await capture('join-home-help');
  await tap('common.ok');

  await openRoute(page, '/no-such-page');
  await page.getByText(t('common.notFound.title')).waitFor();
  await capture('not-found');
});
