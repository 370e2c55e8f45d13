import { DAY_MS } from '@chaikha/domain';
import { screen } from '@testing-library/react-native';

import { createResidentWithHome, office } from '../support';
import {
  allowConsoleMessage,
  closeApp,
  createPhone,
  injectFault,
  launchAs,
  pressControl,
  setPhoneClock,
} from '../support/phone';

const CACHE_KEY = 'query-cache';

/** Resolves to a closed app whose cache holds a balance of 1,500. */
async function prepareCachedPhone() {
  const resident = await createResidentWithHome();
  await office.issueInvoice({ unitId: resident.unitId, total: 1500 });
  const phone = await launchAs(resident);
  await phone.waitForStoredText('"total":1500');
  await closeApp();
  return { phone, resident };
}

test('Home renders from the cache while every request hangs', async () => {
  const { phone } = await prepareCachedPhone();
  injectFault('http', 'hang', Infinity);

  await phone.launch();

  expect(await screen.findByText('฿1,500.00')).toBeOnTheScreen();
});

test('a cold start with no network 30 days later shows the cached Home and when it was updated', async () => {
  const { phone } = await prepareCachedPhone();
  setPhoneClock(Date.now() + 30 * DAY_MS);
  phone.setOnline(false);

  await phone.launch();

  expect(await screen.findByText('฿1,500.00')).toBeOnTheScreen();
  expect(screen.getByText(/Last updated \d+ \w+/)).toBeOnTheScreen();
});

test('a network that carries no data counts as offline', async () => {
  const { phone } = await prepareCachedPhone();
  injectFault('/channel', 'drop_request', Infinity);

  await phone.launch();

  expect(await screen.findByText('Offline', {}, { timeout: 60_000 })).toBeOnTheScreen();
  expect(screen.getByText('฿1,500.00')).toBeOnTheScreen();
});

test('reconnecting replaces the cached balance with the current one', async () => {
  const { phone, resident } = await prepareCachedPhone();
  await office.issueInvoice({ unitId: resident.unitId, total: 200 });
  phone.setOnline(false);
  await phone.launch();
  await screen.findByText('Offline');

  phone.setOnline(true);

  expect(await screen.findByText('฿1,700.00')).toBeOnTheScreen();
});

test.each([
  ['truncated', (json: string) => json.slice(0, -40)],
  ['of another version', (json: string) => json.replace(/"version":\d+/, '"version":0')],
  ['of another user', (json: string) => json.replace(/"userId":"\w+"/, '"userId":"other"')],
])('a cache that is %s is not shown', async (_name, corruptCache) => {
  allowConsoleMessage(/query cache could not be read/);
  const { phone } = await prepareCachedPhone();
  phone.storage.items.set(CACHE_KEY, corruptCache(phone.storage.items.get(CACHE_KEY)));
  phone.setOnline(false);

  await phone.launch();

  expect(await screen.findByText('Not saved on this phone yet')).toBeOnTheScreen();
});

test('corrupt client state starts the app signed out', async () => {
  const { phone } = await prepareCachedPhone();
  phone.storage.items.set('persist:client-state', '{"session":"{');

  await phone.launch();

  expect(await screen.findByText('Your home, in one place')).toBeOnTheScreen();
});

test('with full storage the app still shows live data', async () => {
  allowConsoleMessage(/database or disk is full/);
  const resident = await createResidentWithHome();
  await office.issueInvoice({ unitId: resident.unitId, total: 1500 });
  const phone = createPhone();
  phone.storage.setItem = () => Promise.reject(new Error('database or disk is full'));

  await launchAs(resident, phone);
  await pressControl('Bills', 'tab');

  expect(await screen.findByText('Unpaid')).toBeOnTheScreen();
});
