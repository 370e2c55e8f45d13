import { DEMO_RESIDENTS } from '../../dev/seed/accounts';
import { createEstate, createResidentWithHome, FUNCTIONS_URL, joinHome, office } from '../support';
import { captureScreens, captureStates, setStoredValue, signIn } from '../support/browser';
import { buildNotification, storeNotifications, waitForPushToken } from '../support/notifications';

captureScreens('notifications', async ({ page, t, pressControl, saveScreenshot }) => {
  await setStoredValue(page, 'alert-permission', 'undetermined');
  await signIn(page, DEMO_RESIDENTS[0].email);
  await page.getByText(t('notifications.prompt.title')).waitFor();
  await saveScreenshot('notification-prompt');
  await pressControl('notifications.prompt.cancel');

  await pressControl('notifications.inbox.title');
  await saveScreenshot('inbox');

  await pressControl('notifications.inbox.openSettings');
  await saveScreenshot('notification-settings-undetermined');
  await pressControl('notifications.prompt.confirm');
  await saveScreenshot('notification-settings');
  await page.getByRole('switch').last().scrollIntoViewIfNeeded();
  await saveScreenshot('notification-settings-email');
});

captureStates('notification states', async ({ page, t, pressControl, saveScreenshot }) => {
  const resident = await createResidentWithHome();
  await page.unroute(`${FUNCTIONS_URL}/listPushes`);
  await signIn(page, resident.email);
  await pressControl('notifications.inbox.title');

  await waitForPushToken(resident.userId);
  await office.logPackage({ unitId: resident.unitId, carrier: 'Flash Express' });
  await page.getByTestId('push-banner').hover();
  await saveScreenshot('push-banner');
  await page.getByTestId('push-banner').click();
  await page.getByRole('button', { name: t('packages.showQr') }).waitFor();
  await pressControl('common.back');
  await page.getByText(t('notifications.inbox.caughtUp')).waitFor();
  await saveScreenshot('inbox-read');
});

captureStates('marking the inbox as read', async ({ page, t, pressControl, saveToastScreenshot }) => {
  const resident = await createResidentWithHome();
  await storeNotifications([buildNotification(resident)]);
  await signIn(page, resident.email);
  await pressControl('notifications.inbox.title');
  await pressControl('notifications.inbox.markAllRead');
  await saveToastScreenshot('inbox-done', t('notifications.inbox.markedAllRead'));
});

captureStates('denied alerts', async ({ page, pressControl, saveScreenshot }) => {
  await setStoredValue(page, 'alert-permission', 'denied');
  await signIn(page, (await createResidentWithHome()).email);
  await pressControl('notifications.inbox.title');
  await pressControl('notifications.inbox.openSettings');
  await saveScreenshot('notification-settings-denied');
});

captureStates('push of an ended home', async ({ page, t, saveScreenshot }) => {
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
  await saveScreenshot('push-ended-home');
});
