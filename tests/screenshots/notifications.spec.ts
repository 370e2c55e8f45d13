import type { Page } from '@playwright/test';

import { DEMO_RESIDENTS } from '../../dev/seed/accounts';
import { createEstate, createResidentWithHome, FUNCTIONS_URL, joinHome, office } from '../support';
import { captureScreens, captureStates, signIn } from '../support/browser';
import { buildNotification, storeNotifications, waitForPushToken } from '../support/notifications';

function setAlertPermission(page: Page, permission: string) {
  return page.addInitScript((value) => localStorage.setItem('alert-permission', value), permission);
}

captureScreens('notifications', async ({ page, t, tap, capture }) => {
  await setAlertPermission(page, 'undetermined');
  await signIn(page, DEMO_RESIDENTS[0].email);
  await page.getByText(t('notifications.prompt.title')).waitFor();
  await capture('notification-prompt');
  await tap('notifications.prompt.cancel');

  await tap('notifications.inbox.title');
  await capture('inbox');

  await tap('notifications.inbox.openSettings');
  await capture('notification-settings-undetermined');
  await tap('notifications.prompt.confirm');
  await capture('notification-settings');
  await page.getByRole('switch').last().scrollIntoViewIfNeeded();
  await capture('notification-settings-email');
});

captureStates('notification states', async ({ page, t, tap, capture }) => {
  const resident = await createResidentWithHome();
  await page.unroute(`${FUNCTIONS_URL}/listPushes`);
  await signIn(page, resident.email);
  await tap('notifications.inbox.title');
  await capture('inbox-empty');

  await waitForPushToken(resident.userId);
  await office.logPackage({ unitId: resident.unitId, carrier: 'Flash Express' });
  await page.getByTestId('push-banner').hover();
  await capture('push-banner');
  await page.getByTestId('push-banner').click();
  await page.getByRole('button', { name: 'Show QR' }).waitFor();
  await tap('common.back');
  await page.getByText(t('notifications.inbox.caughtUp')).waitFor();
  await capture('inbox-read');

  await page.context().setOffline(true);
  await capture('inbox-offline');
  await tap('notifications.inbox.openSettings');
  await capture('notification-settings-offline');
});

captureStates('denied alerts', async ({ page, tap, capture }) => {
  await setAlertPermission(page, 'denied');
  await signIn(page, (await createResidentWithHome()).email);
  await tap('notifications.inbox.title');
  await tap('notifications.inbox.openSettings');
  await capture('notification-settings-denied');
});

captureStates('push of an ended home', async ({ page, t, capture }) => {
  const resident = await createResidentWithHome();
  const { projectId, unitId } = await createEstate({ name: 'Baan Lamduan', unitLabel: '88/14' });
  const membershipId = await joinHome(resident, unitId);
  await page.unroute(`${FUNCTIONS_URL}/listPushes`);
  await signIn(page, resident.email);
  await waitForPushToken(resident.userId);
  await storeNotifications([buildNotification({ ...resident, projectId, unitId })]);
  await page.getByTestId('push-banner').hover();

  await office.endMembership({ membershipId });
  await page.getByRole('button', { name: t('notifications.inbox.title'), exact: true }).waitFor();
  await page.getByTestId('push-banner').click();
  await page.getByText(t('notifications.link.endedHomeTitle')).waitFor();
  await capture('push-ended-home');
});
