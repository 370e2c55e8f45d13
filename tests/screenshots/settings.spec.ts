import { createEstate, createId, createResidentWithHome, FUNCTIONS_URL, joinHome, signInResident } from '../support';
import { captureScreens, captureStates, openRoute, signIn } from '../support/browser';

async function createHousehold() {
  const estate = await createEstate({ name: 'Suan Rim Nam', unitLabel: 'A-1203' });
  const village = await createEstate({ name: 'หมู่บ้านชายคาร่มเย็น บางนา-วงแหวน', unitLabel: '88/12' });
  const device = { installationId: createId(), name: 'iPad Air', platform: 'ios' };
  const resident = await createResidentWithHome({ ...estate, role: 'owner', device });
  await Promise.all([
    joinHome(resident, village.unitId, { role: 'tenant' }),
    signInResident({ ...resident, device: { installationId: createId(), name: 'Galaxy A55', platform: 'android' } }),
    createResidentWithHome({ ...estate, role: 'tenant', displayName: 'อนันต์ ศรีสุขสวัสดิ์วงศ์' }),
  ]);
  return resident;
}

captureScreens('settings', async ({ page, t, tap, capture }) => {
  await signIn(page, (await createHousehold()).email);
  await tap('common.tabs.settings', 'tab');
  await page.getByText(t('settings.devices.count', { total: 3 })).waitFor();
  await capture('settings');

  await tap('settings.profile.editName');
  await capture('edit-name');
  await tap('common.back');

  await tap('settings.devices.title');
  await capture('devices');
  await page.getByRole('button', { name: t('settings.devices.signOutDevice', { name: 'iPad Air' }) }).click();
  await capture('device-sign-out');
  await tap('common.cancel');
  await tap('common.back');

  await tap('settings.homes.title');
  await capture('homes');
  await tap('settings.homes.selected');
  await capture('home-details');
  await tap('settings.leave.action');
  await capture('leave-home');
  await tap('settings.leave.cancel');
  await tap('common.back');
  await tap('common.back');

  await tap('settings.language.title');
  await capture('settings-language');
  await tap('settings.sameAsPhone', 'radio');
  await tap('settings.deletion.title');
  await capture('delete-account');
  await tap('settings.deletion.title');
  await capture('delete-account-confirmation');
});

captureScreens('account without a home', async ({ page, tap, capture }) => {
  await signIn(page, (await signInResident()).email);
  await tap('memberships.join.account');
  await capture('account');
});

captureStates('settings states', async ({ page, t, tap, capture }) => {
  const resident = await createHousehold();
  await signIn(page, resident.email);
  await tap('common.tabs.settings', 'tab');
  await page.getByText(t('settings.devices.count', { total: 3 })).waitFor();

  await page.route(`${FUNCTIONS_URL}/listHomeMembers`, (route) => route.abort());
  await openRoute(page, `/homes/${resident.membershipId}`);
  await page.getByText(t('common.loadFailed')).waitFor();
  await capture('home-details-error');

  await openRoute(page, '/homes/ended');
  await page.getByText(t('common.gone.title')).waitFor();
  await capture('home-details-gone');

  await page.context().setOffline(true);
  await openRoute(page, '/devices');
  await page.getByText(t('settings.devices.current')).waitFor();
  await capture('devices-offline');
});
