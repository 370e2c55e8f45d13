import { test as baseTest, expect, type Page } from '@playwright/test';

import { FUNCTIONS_URL } from '../emulators';
import { terminateFirestoreChannels } from '../firestore-channels';

// Raised in the browser preview only, by libraries and by Chromium; none can occur on a phone.
const PREVIEW_ONLY_MESSAGES = [
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props are deprecated/,
  /`useNativeDriver` is not supported/,
  /BackHandler is not supported on web/,
  /Failed to load resource/,
  /@firebase\/firestore.*(transport errored|Could not reach)/s,
];

const allowedMessagesByPage = new WeakMap<Page, RegExp[]>();

/** Keeps errors and console messages that match `pattern` from failing the test. */
export function allowConsoleMessage(page: Page, pattern: RegExp) {
  allowedMessagesByPage.get(page)?.push(pattern);
}

/** Every test fails on an uncaught error, or on a console warning or error. */
export const test = baseTest.extend({
  page: async ({ page }, provideFixture) => {
    const allowedMessages = [...PREVIEW_ONLY_MESSAGES];
    allowedMessagesByPage.set(page, allowedMessages);
    const loggedMessages: string[] = [];
    page.on('pageerror', (error) => loggedMessages.push(String(error.stack)));
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) loggedMessages.push(message.text());
    });
    // Silences Metro's sockets, so that neither an edit nor going offline reloads the page in the middle of a test.
    await page.routeWebSocket(/\/(hot|message)/, () => {});
    // A push banner would cover the header at an arbitrary moment. A test that needs pushes removes this route.
    await page.route(`${FUNCTIONS_URL}/listPushes`, (route) => route.abort());
    const requestedUrls: string[] = [];
    page.on('request', (request) => requestedUrls.push(request.url()));

    await provideFixture(page);

    await page.close();
    await terminateFirestoreChannels(requestedUrls);
    expect(loggedMessages.filter((text) => !allowedMessages.some((pattern) => pattern.test(text)))).toEqual([]);
  },
});

/** Opens the app and signs in with the dev entry's one-tap button, as `email` instead of the demo resident. */
export async function signIn(page: Page, email: string) {
  await page.route(`${FUNCTIONS_URL}/signInForDevelopment`, (route) => {
    const { data } = route.request().postDataJSON();
    return route.continue({ postData: { data: { ...data, email } } });
  });
  await page.goto('/');
  await page.getByTestId('demo-sign-in').click();
  await expect(page.getByTestId('demo-sign-in')).toBeHidden();
}

/** Also waits for the tabs, which `openRoute` needs. */
export async function signInToHome(page: Page, email: string) {
  await signIn(page, email);
  await page.getByRole('tablist').waitFor();
}

/** Sets one of the localStorage keys that dev/browser reads. Call before the page loads. */
export async function setStoredValue(page: Page, key: string, value: string) {
  await page.addInitScript((item) => localStorage.setItem(item.key, item.value), { key, value });
}

/** Follows a link inside the running app, without loading the bundle again. */
export async function openRoute(page: Page, path: string) {
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

export async function chooseFiles(page: Page, buttonName: string, files: Parameters<Page['setInputFiles']>[1]) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles(files);
}
