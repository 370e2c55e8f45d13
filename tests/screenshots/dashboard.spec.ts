import { getProjectMemberId } from '@chaikha/domain';

import { DEMO_RESIDENTS } from '../../dev/seed/accounts';
import { createResidentWithHome, deleteDocument, office } from '../support';
import { captureScreens, captureStates, signIn } from '../support/browser';

captureScreens('Home', async ({ page, t, capture }) => {
  await signIn(page, DEMO_RESIDENTS[0].email);
  await page.getByText('฿3,000.00').waitFor();
  await capture('home');

  await page.getByRole('button', { name: t('memberships.switcher.open', { home: '' }) }).click();
  await capture('home-switcher');
});

captureStates('Home states', async ({ page, t, capture }) => {
  await signIn(page, (await createResidentWithHome()).email);
  await page.getByText(t('bills.balance.settled')).waitFor();
  await capture('home-empty');

  await page.context().setOffline(true);
  await capture('home-offline');
});

captureStates('first load', async ({ page, tap, capture }) => {
  const resident = await createResidentWithHome();
  await office.issueInvoice({ unitId: resident.unitId });
  await signIn(page, resident.email);
  await page.getByText('฿1,500.00').waitFor();

  await page.route('**/Listen/channel**', (route) => route.abort());
  await tap('dashboard.shortcuts.vehicles');
  await page.getByTestId('skeleton').last().waitFor();
  await capture('list-loading', { isLoading: true });
});

captureStates('a list that fails to load', async ({ page, t, tap, capture }) => {
  const resident = await createResidentWithHome();
  await deleteDocument(`projectMembers/${getProjectMemberId(resident.userId, resident.projectId)}`);
  await signIn(page, resident.email);
  await page.getByRole('button', { name: t('common.retry') }).waitFor();
  await capture('home-error');

  await tap('dashboard.shortcuts.news');
  await capture('list-error');
});
