import { expect } from '@playwright/test';

import { DEMO_RESIDENTS } from '../../dev/seed/accounts';
import { UNITS } from '../../dev/seed/projects';
import {
  createEstate,
  createId,
  createResidentWithHome,
  FUNCTIONS_URL,
  listDocuments,
  setDocument,
  updateDocument,
} from '../support';
import {
  allowConsoleMessage,
  captureStates,
  holdListeners,
  openRoute,
  refuseListListeners,
  signInToHome,
  waitUntilLoaded,
} from '../support/browser';

/** Screens that read a list. Each has an empty state. */
const LIST_SCREENS = Object.entries({
  home: '/',
  'bills-invoices': '/bills',
  'payment-reports': '/payment-reports',
  'fee-history': '/fee-history',
  pay: '/pay',
  'report-payment': '/report-payment',
  'packages-waiting': '/packages',
  'packages-collected': '/packages?tab=collected',
  feed: '/community',
  'chat-room': '/community?tab=room',
  'office-chat': '/office-chat',
  inbox: '/inbox',
  facilities: '/facilities',
  'my-bookings': '/bookings',
  repairs: '/repairs',
  vehicles: '/vehicles',
  'news-announcements': '/news',
  'news-regulations': '/news?tab=regulations',
  'blocked-users': '/blocked-users',
});

const { id: unitId, projectId } = UNITS.maliCondominium;

/** Screens that read one document. `demoFilters` finds one that the demo resident can open. */
const DOCUMENT_SCREENS = [
  { name: 'invoice', path: '/invoices', collectionId: 'invoices', demoFilters: { unitId, status: 'unpaid' } },
  { name: 'receipt', path: '/receipts', collectionId: 'receipts', demoFilters: { unitId } },
  {
    name: 'payment-report',
    path: '/payment-reports',
    collectionId: 'paymentReports',
    demoFilters: { unitId, status: 'rejected' },
  },
  { name: 'package', path: '/packages', collectionId: 'packages', demoFilters: { unitId, status: 'waiting' } },
  { name: 'pickup', path: '/pickup', collectionId: 'packages', demoFilters: { unitId, status: 'waiting' } },
  { name: 'post', path: '/posts', collectionId: 'posts', demoFilters: { projectId, commentCount: 4 } },
  {
    name: 'facility',
    path: '/facilities',
    collectionId: 'facilities',
    demoFilters: { name: 'Tennis court', projectId },
  },
  { name: 'booking', path: '/bookings', collectionId: 'bookings', demoFilters: { unitId, status: 'pending' } },
  { name: 'repair', path: '/repairs', collectionId: 'repairRequests', demoFilters: { unitId, status: 'done' } },
  { name: 'vehicle', path: '/vehicles', collectionId: 'vehicleVisits', demoFilters: { unitId } },
  { name: 'announcement', path: '/news', collectionId: 'announcements', demoFilters: { projectId } },
];

/** Screens that read the project's document. */
const PROJECT_SCREENS = Object.entries({ 'news-contacts': '/news?tab=contacts', 'new-repair': '/new-repair' });

/** Screens that read the account's own lists, which are never empty. */
function listAccountScreens(membershipId: string) {
  return Object.entries({ devices: '/devices', 'home-details': `/homes/${membershipId}` });
}

/** Screens that read nothing beyond the session, so that only Offline applies. */
const STATIC_SCREENS = Object.entries({
  settings: '/settings',
  homes: '/homes',
  'notification-settings': '/notification-settings',
  'app-lock': '/app-lock',
  'edit-name': '/edit-name',
  'delete-account': '/delete-account',
  'join-home': '/join-home',
  'new-post': '/new-post',
  account: '/account',
  privacy: '/privacy',
});

function listQueryScreens(membershipId: string) {
  const documentScreens = DOCUMENT_SCREENS.map(({ name, path }) => [name, `${path}/unread`]);
  return [...LIST_SCREENS, ...documentScreens, ...PROJECT_SCREENS, ...listAccountScreens(membershipId)];
}

async function createResidentWithoutRecords() {
  const { unitId } = await createEstate({ isRepairEnabled: true, emergencyContacts: [] });
  return createResidentWithHome({ unitId });
}

captureStates('first load', async ({ page, saveScreenshot }) => {
  const { email, membershipId } = await createResidentWithoutRecords();
  await holdListeners(page, 'invoices');
  await page.route(`${FUNCTIONS_URL}/listHomeMembers`, () => {});
  await signInToHome(page, email);

  for (const [name, path] of listQueryScreens(membershipId)) {
    await openRoute(page, path);
    await page.locator('[data-testid=skeleton]:visible').first().waitFor();
    await saveScreenshot(`${name}-loading`, { isLoading: true });
  }
});

captureStates('empty', async ({ page, pressControl, saveScreenshot }) => {
  await signInToHome(page, (await createResidentWithoutRecords()).email);

  for (const [name, path] of [...LIST_SCREENS, ['news-contacts', '/news?tab=contacts']]) {
    await openRoute(page, path);
    await saveScreenshot(`${name}-empty`);
  }
  await openRoute(page, '/bookings');
  await pressControl('bookings.list.past.tab', 'tab');
  await saveScreenshot('my-bookings-past-empty');
  await openRoute(page, '/bills');
  await pressControl('bills.receipts.tab', 'tab');
  await saveScreenshot('bills-receipts-empty');
});

captureStates('error of a refused list', async ({ page, t, saveScreenshot }) => {
  const { email, membershipId } = await createResidentWithoutRecords();
  await refuseListListeners(page, ['memberships']);
  await page.route(`${FUNCTIONS_URL}/listHomeMembers`, (route) => route.abort());
  await signInToHome(page, email);

  for (const [name, path] of [...LIST_SCREENS, ...listAccountScreens(membershipId)]) {
    await openRoute(page, path);
    await page
      .getByRole('button', { name: t('common.retry') })
      .first()
      .waitFor();
    await saveScreenshot(`${name}-error`);
  }
});

captureStates('error of a malformed document', async ({ page, t, saveScreenshot }) => {
  allowConsoleMessage(page, /^Malformed document/);
  const { email, unitId, projectId } = await createResidentWithoutRecords();
  await signInToHome(page, email);
  // Only the fields that the rules read.
  const fields = { unitId, projectId, status: 'waiting', hidden: false, entryAt: new Date(), createdAt: new Date() };

  for (const { name, path, collectionId } of DOCUMENT_SCREENS) {
    const id = createId();
    await setDocument(`${collectionId}/${id}`, fields);
    await openRoute(page, `${path}/${id}`);
    await page.getByRole('heading', { name: t('common.loadFailed') }).waitFor();
    await saveScreenshot(`${name}-error`);
  }

  await updateDocument(`projects/${projectId}`, { name: null });
  for (const [name, path] of PROJECT_SCREENS) {
    await openRoute(page, path);
    await page.getByRole('heading', { name: t('common.loadFailed') }).waitFor();
    await saveScreenshot(`${name}-error`);
  }
});

captureStates('error over cached content', async ({ page, t, pressControl, saveScreenshot }) => {
  await signInToHome(page, DEMO_RESIDENTS[0].email);
  await pressControl('common.tabs.community', 'tab');
  await pressControl('community.tabs.room', 'tab');
  await waitUntilLoaded(page);
  await pressControl('common.tabs.bills', 'tab');
  await waitUntilLoaded(page);
  await pressControl('bills.history.title');
  await waitUntilLoaded(page);

  await refuseListListeners(page, ['memberships']);
  // Reconnecting sends the request of every listener again.
  await page.context().setOffline(true);
  await page.context().setOffline(false);

  await expect(page.getByRole('button', { name: t('common.retry') })).toBeInViewport();
  await saveScreenshot('fee-history-error-with-cache');
  await pressControl('common.back');
  for (const tab of ['community', 'bills', 'home']) {
    await pressControl(`common.tabs.${tab}`, 'tab');
    await saveScreenshot(`${tab}-error-with-cache`);
  }
});

captureStates('offline with cached content', async ({ page, t, pressControl, saveScreenshot }) => {
  const [membership] = await listDocuments('memberships', { unitId, role: 'owner' });
  const documentScreens = await Promise.all(
    DOCUMENT_SCREENS.map(async ({ name, path, collectionId, demoFilters }) => {
      const [document] = await listDocuments(collectionId, demoFilters);
      return [name, `${path}/${document.id}`];
    }),
  );
  await signInToHome(page, DEMO_RESIDENTS[0].email);
  await pressControl('common.tabs.community', 'tab');
  await pressControl('community.newPost.title');
  await pressControl('community.guidelines.accept');

  const accountScreens = listAccountScreens(membership.id);
  for (const [name, path] of [
    ...LIST_SCREENS,
    ...documentScreens,
    ...PROJECT_SCREENS,
    ...accountScreens,
    ...STATIC_SCREENS,
  ]) {
    await openRoute(page, path);
    await waitUntilLoaded(page);
    await page.context().setOffline(true);
    await page.getByRole('status').getByText(t('common.offline.label'), { exact: true }).waitFor();
    await saveScreenshot(`${name}-offline`);
    await page.context().setOffline(false);
  }
});

captureStates('offline without a cache', async ({ page, saveScreenshot }) => {
  const { email, membershipId } = await createResidentWithoutRecords();
  await holdListeners(page, 'invoices');
  await signInToHome(page, email);
  await page.context().setOffline(true);

  for (const [name, path] of listQueryScreens(membershipId)) {
    await openRoute(page, path);
    await saveScreenshot(`${name}-offline-no-cache`);
  }
});

captureStates('gone', async ({ page, t, saveScreenshot }) => {
  await signInToHome(page, (await createResidentWithoutRecords()).email);

  for (const { name, path } of [...DOCUMENT_SCREENS, { name: 'home-details', path: '/homes' }]) {
    await openRoute(page, `${path}/deleted`);
    await page.getByRole('heading', { name: t('common.gone.title') }).waitFor();
    await saveScreenshot(`${name}-gone`);
  }
});
