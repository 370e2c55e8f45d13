import type { Page, Route } from '@playwright/test';

import { DEMO_RESIDENTS } from '../../dev/seed/accounts';
import {
  createEmail,
  createEstate,
  createId,
  createResidentWithHome,
  FUNCTIONS_URL,
  joinHome,
  office,
  PHOTO_JPEG_PATH,
  SLIP_JPEG_PATH,
  waitForSignInCode,
} from '../support';
import {
  allowConsoleMessage,
  captureStates,
  chooseFiles,
  openRoute,
  type Scenario,
  signIn,
  signInToHome,
} from '../support/browser';
import { createPosts } from '../support/community';

const COMMIT_URL = '**/documents:commit*';
const WRITE_URL = '**/Write/channel**';

interface Submission {
  name: string;
  /** The request that `submit` sends. */
  url: string;
  submit(): Promise<void>;
  /** Defaults to `submit`. */
  retry?(): Promise<void>;
  /** The toast that confirms success, if there is one. */
  doneMessage?: string;
}

/** The button that opens a dialog often has a similar name, so the search is limited to the dialog. */
function confirmDialog({ page, t }: Scenario, key: string) {
  return page
    .getByRole('alertdialog')
    .getByRole('button', { name: t(key), exact: true })
    .click();
}

/** Resolves to the first request to `url` that `submit` causes, which waits until the caller ends it. */
async function holdRequest(page: Page, url: string, submit: () => Promise<void>): Promise<Route> {
  const [route] = await Promise.all([
    new Promise<Route>((resolve) => page.route(url, resolve, { times: 1 })),
    submit(),
  ]);
  return route;
}

/** Saves `name`-submitting while the request is held, `name`-failed once it is dropped, and `name`-done after a retry. */
async function captureSubmission(
  { page, t, saveScreenshot, saveToastScreenshot }: Scenario,
  { name, url, submit, retry = submit, doneMessage }: Submission,
) {
  // Firestore's Lite SDK logs a dropped request.
  allowConsoleMessage(page, /RPC_ERROR HTTP error has no status|RPC 'Commit' \w+ failed/);
  const route = await holdRequest(page, url, submit);
  await saveScreenshot(`${name}-submitting`, { isLoading: true });

  await page.route(url, (repeatedRoute) => repeatedRoute.abort());
  await route.abort();
  await page.getByText(t('errors.unreachable')).waitFor();
  await saveScreenshot(`${name}-failed`);

  await page.unroute(url);
  await retry();
  if (doneMessage) await saveToastScreenshot(`${name}-done`, doneMessage);
}

captureStates('submitting a sign-in and an invite code', async (scenario) => {
  const { page, t, pressControl, saveScreenshot } = scenario;
  const email = createEmail();
  const { code } = await office.issueInviteCode({ unitId: (await createEstate()).unitId });
  await page.goto('/sign-in');
  await page.getByLabel(t('auth.email.label')).fill('mali@');
  await pressControl('auth.email.send');
  await saveScreenshot('sign-in-email-invalid');

  await page.getByLabel(t('auth.email.label')).fill(email);
  await page.context().setOffline(true);
  await saveScreenshot('sign-in-email-offline');
  await page.context().setOffline(false);
  await captureSubmission(scenario, {
    name: 'sign-in-email',
    url: `${FUNCTIONS_URL}/requestSignInCode`,
    submit: () => pressControl('auth.email.send'),
    retry: () => pressControl('common.retry'),
  });
  const signInCode = await waitForSignInCode(email);
  await page.getByLabel(t('auth.code.label')).fill(signInCode === '000000' ? '111111' : '000000');
  await page.getByRole('alert').waitFor();
  await saveScreenshot('sign-in-code-invalid');
  await captureSubmission(scenario, {
    name: 'sign-in-code',
    url: `${FUNCTIONS_URL}/verifySignInCode`,
    submit: () => page.getByLabel(t('auth.code.label')).fill(signInCode),
    retry: () => pressControl('common.retry'),
  });

  await pressControl('common.continue');
  await saveScreenshot('create-profile-invalid');
  await page.getByLabel(t('auth.profile.label')).fill('Mali');
  await page.context().setOffline(true);
  await saveScreenshot('create-profile-offline');
  await page.context().setOffline(false);
  await pressControl('common.continue');

  await page.getByRole('textbox', { name: t('memberships.join.label') }).fill(code);
  await captureSubmission(scenario, {
    name: 'join-home',
    url: `${FUNCTIONS_URL}/redeemInviteCode`,
    submit: () => pressControl('memberships.join.submit'),
    doneMessage: t('memberships.join.joined'),
  });
});

captureStates('submitting a payment report', async (scenario) => {
  const { page, t, pressControl, saveScreenshot } = scenario;
  const { email, unitId } = await createResidentWithHome();
  await office.issueInvoice({ unitId });
  await office.issueInvoice({ unitId });
  await signInToHome(page, email);
  const submit = () => pressControl('paymentReports.form.submit');
  async function fillReport() {
    await openRoute(page, '/report-payment');
    await pressControl('paymentReports.form.attachSlip');
    await chooseFiles(page, t('photos.gallery'), SLIP_JPEG_PATH);
    await page.getByText(t('paymentReports.form.slipAttached')).waitFor();
  }

  await fillReport();
  await page.getByRole('checkbox').last().click();
  await captureSubmission(scenario, {
    name: 'report-payment',
    url: `${FUNCTIONS_URL}/submitPaymentReport`,
    submit,
    doneMessage: t('paymentReports.form.submitted'),
  });
  await pressControl('paymentReports.status.submitted');
  await saveScreenshot('payment-report-submitted');

  await fillReport();
  await submit();
  await page.getByText(t('paymentReports.form.duplicateTitle')).waitFor();
  await saveScreenshot('report-payment-duplicate');
});

captureStates('saving a receipt and a QR code', async (scenario) => {
  const { page, t, pressControl, saveToastScreenshot } = scenario;
  await signIn(page, DEMO_RESIDENTS[0].email);
  await pressControl('common.tabs.bills', 'tab');
  await pressControl('bills.receipts.tab', 'tab');
  await page.getByRole('button', { name: /RC/ }).first().click();
  await captureSubmission(scenario, {
    name: 'receipt',
    url: `${FUNCTIONS_URL}/media/**`,
    submit: () => pressControl('bills.receipt.save'),
    doneMessage: t('bills.receipt.saved'),
  });

  await openRoute(page, '/pay');
  await pressControl('pay.saveQr');
  await saveToastScreenshot('pay-done', t('pay.qrSaved'));
});

captureStates('submitting and cancelling a booking', async (scenario) => {
  const { page, t, pressControl } = scenario;
  const { email, projectId } = await createResidentWithHome();
  await office.createFacility({ projectId });
  await signIn(page, email);
  await pressControl('dashboard.shortcuts.book');
  await page.getByRole('button', { name: 'Badminton court' }).click();
  await page
    .getByRole('radiogroup', { name: t('bookings.slots.days') })
    .getByRole('radio')
    .nth(2)
    .click();
  await page.getByRole('radio', { name: '09:00' }).click();
  await captureSubmission(scenario, {
    name: 'facility',
    url: `${FUNCTIONS_URL}/createBooking`,
    submit: () => pressControl('bookings.slots.request'),
    doneMessage: t('bookings.slots.requested'),
  });

  await pressControl('bookings.cancel.action');
  await captureSubmission(scenario, {
    name: 'booking-cancel',
    url: `${FUNCTIONS_URL}/cancelBooking`,
    submit: () => confirmDialog(scenario, 'bookings.cancel.confirm'),
    doneMessage: t('bookings.cancel.done'),
  });
});

captureStates('submitting, cancelling and rating a repair', async (scenario) => {
  const { page, t, pressControl, saveScreenshot } = scenario;
  const { unitId } = await createEstate({ isRepairEnabled: true });
  const resident = await createResidentWithHome({ unitId });
  await signIn(page, resident.email);
  await pressControl('dashboard.shortcuts.repairs');
  await pressControl('repairs.request');
  await pressControl('repairs.form.submit');
  await saveScreenshot('new-repair-invalid');

  const request = { category: 'lift', location: 'common_area', description: 'The door of lift 2 closes too fast.' };
  await pressControl(`repairs.category.${request.category}`, 'radio');
  await pressControl(`repairs.location.${request.location}`, 'radio');
  await page.getByLabel(t('repairs.form.description')).fill(request.description);
  await captureSubmission(scenario, {
    name: 'new-repair',
    url: `${FUNCTIONS_URL}/createRepairRequest`,
    submit: () => pressControl('repairs.form.submit'),
    doneMessage: t('repairs.form.submitted'),
  });

  await pressControl('repairs.cancel.action');
  await captureSubmission(scenario, {
    name: 'repair-cancel',
    url: `${FUNCTIONS_URL}/cancelRepairRequest`,
    submit: () => confirmDialog(scenario, 'repairs.cancel.confirm'),
    doneMessage: t('repairs.cancel.done'),
  });

  const { repairId } = await resident.createRepairRequest({ ...request, repairId: createId(), unitId, photoKeys: [] });
  await office.setRepairStatus({ repairId, status: 'in_progress' });
  await office.setRepairStatus({ repairId, status: 'done' });
  await openRoute(page, `/repairs/${repairId}`);
  await captureSubmission(scenario, {
    name: 'repair-rating',
    url: `${FUNCTIONS_URL}/rateRepairRequest`,
    submit: () => page.getByRole('radio').nth(3).click(),
    doneMessage: t('repairs.rating.saved'),
  });
});

captureStates('submitting and deleting a post', async (scenario) => {
  const { page, t, pressControl, saveScreenshot } = scenario;
  const resident = await createResidentWithHome();
  await signIn(page, resident.email);
  await pressControl('common.tabs.community', 'tab');
  await pressControl('community.newPost.title');
  await pressControl('community.guidelines.accept');
  await page.getByLabel(t('community.newPost.label')).fill('Mangoes from our garden, free at the lobby.');
  await pressControl('photos.add');
  await chooseFiles(page, t('photos.gallery'), [PHOTO_JPEG_PATH, PHOTO_JPEG_PATH]);
  await page.getByRole('button', { name: t('photos.remove', { number: 2 }) }).waitFor();
  await captureSubmission(scenario, {
    name: 'new-post',
    url: COMMIT_URL,
    submit: () => page.getByRole('button', { name: t('community.newPost.submit'), exact: true }).click(),
    doneMessage: t('community.newPost.published'),
  });

  await pressControl('community.comments.first');
  await saveScreenshot('post-empty');
  await page.getByLabel(t('community.comments.placeholder')).fill('Two bags are left.');
  await captureSubmission(scenario, { name: 'comment', url: COMMIT_URL, submit: () => pressControl('chat.send') });
  await page.getByRole('button', { name: t('moderation.options.comment', { name: resident.displayName }) }).waitFor();

  await page.getByRole('button', { name: t('moderation.options.post', { name: resident.displayName }) }).click();
  await pressControl('moderation.delete.post.action');
  await captureSubmission(scenario, {
    name: 'post-delete',
    url: COMMIT_URL,
    submit: () => confirmDialog(scenario, 'moderation.delete.confirm'),
    doneMessage: t('moderation.delete.post.done'),
  });
});

captureStates('sending a message', async ({ page, t, pressControl, saveScreenshot }) => {
  await signIn(page, (await createResidentWithHome()).email);
  await pressControl('dashboard.shortcuts.officeChat');
  await page.getByLabel(t('chat.placeholder'), { exact: true }).fill('The lift is stuck again.');
  await holdRequest(page, COMMIT_URL, () => pressControl('chat.send'));
  await saveScreenshot('office-chat-submitting', { isLoading: true });
});

captureStates('reporting a post', async (scenario) => {
  const { page, t, pressControl } = scenario;
  const { email, projectId } = await createResidentWithHome();
  const neighbour = await createResidentWithHome({ projectId, displayName: 'Niran P.' });
  await createPosts(neighbour, [{ text: 'Big discount on skincare, this week only!' }]);
  await signIn(page, email);
  await pressControl('common.tabs.community', 'tab');
  await page.getByRole('button', { name: t('moderation.options.post', { name: neighbour.displayName }) }).click();
  await pressControl('moderation.report.action');
  await pressControl('moderation.report.reasons.spam', 'radio');
  await captureSubmission(scenario, {
    name: 'report-content',
    url: COMMIT_URL,
    submit: () => pressControl('moderation.report.submit'),
    doneMessage: t('moderation.report.done'),
  });
});

captureStates('a name edit that times out', async ({ page, t, pressControl, saveScreenshot }) => {
  await signInToHome(page, (await createResidentWithHome()).email);
  await openRoute(page, '/edit-name');
  await page.getByLabel(t('auth.profile.label')).fill('Mali Srisuk');
  await page.route(WRITE_URL, () => {});

  await pressControl('common.save');

  await page.getByText(t('errors.timeout')).waitFor();
  await saveScreenshot('edit-name-failed');
});

captureStates('changing and deleting an account', async (scenario) => {
  const { page, t, pressControl, saveScreenshot, saveToastScreenshot } = scenario;
  const resident = await createResidentWithHome();
  const secondMembershipId = await joinHome(resident, (await createEstate({ unitLabel: '88/12' })).unitId);
  await signIn(page, resident.email);
  await pressControl('common.tabs.settings', 'tab');

  await pressControl('settings.profile.editName');
  await page.getByLabel(t('auth.profile.label')).fill('Mali Srisuk');
  const route = await holdRequest(page, WRITE_URL, () => pressControl('common.save'));
  await saveScreenshot('edit-name-submitting', { isLoading: true });
  await route.continue();
  await saveToastScreenshot('edit-name-done', t('settings.profile.saved'));

  await pressControl('settings.devices.title');
  await page.getByRole('button', { name: t('settings.devices.signOutDevice', { name: 'Test phone' }) }).click();
  await captureSubmission(scenario, {
    name: 'device-sign-out',
    url: `${FUNCTIONS_URL}/signOutDevice`,
    submit: () => confirmDialog(scenario, 'auth.signOut.action'),
    doneMessage: t('settings.devices.signedOut', { name: 'Test phone' }),
  });

  await openRoute(page, `/homes/${secondMembershipId}`);
  await pressControl('settings.leave.action');
  await captureSubmission(scenario, {
    name: 'leave-home',
    url: `${FUNCTIONS_URL}/deleteMembership`,
    submit: () => confirmDialog(scenario, 'settings.leave.confirm'),
    doneMessage: t('settings.leave.done', { unit: '88/12' }),
  });

  await openRoute(page, '/delete-account');
  await captureSubmission(scenario, {
    name: 'delete-account',
    url: `${FUNCTIONS_URL}/deleteAccount`,
    async submit() {
      await pressControl('settings.deletion.title');
      await confirmDialog(scenario, 'settings.deletion.confirm');
    },
  });
  await page.getByText(t('auth.signedOut.account_deleted')).waitFor();
  await saveScreenshot('delete-account-done');
});
