import { createResidentWithHome } from '../support';
import {
  allowConsoleMessage,
  captureScreens,
  captureStates,
  holdListeners,
  refuseListListeners,
  signIn,
} from '../support/browser';

captureScreens('session pending', async ({ page, pressControl, saveScreenshot }) => {
  await holdListeners(page, 'memberships');
  await signIn(page, (await createResidentWithHome()).email);
  await page.getByTestId('skeleton').waitFor();
  await saveScreenshot('session-loading', { isLoading: true });

  await page.context().setOffline(true);
  await saveScreenshot('session-offline');
  await pressControl('auth.signOut.action');
  await saveScreenshot('sign-out-dialog');
});

captureStates('session refused', async ({ page, t, saveScreenshot }) => {
  await refuseListListeners(page);
  await signIn(page, (await createResidentWithHome()).email);
  await page.getByText(t('common.loadFailed')).waitFor();
  await saveScreenshot('session-error');
});

captureScreens('crash', async ({ page, t, saveScreenshot }) => {
  allowConsoleMessage(page, /displayName\.split is not a function/);
  await signIn(page, (await createResidentWithHome()).email);
  await page.waitForFunction(
    () => /"displayName"/.test(localStorage['query-cache']) && /"unitLabel"/.test(localStorage['query-cache']),
  );
  await page.addInitScript(() => {
    localStorage['query-cache'] = localStorage['query-cache'].replace('"displayName":"Mali S."', '"displayName":7');
  });

  await page.reload();
  await page.getByText(t('common.crash.title')).waitFor();
  await saveScreenshot('crash');
});
