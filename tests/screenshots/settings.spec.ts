import { createEstate, createId, createResidentWithHome, joinHome, signInResident } from '../support';
import { captureScreens, signIn } from '../support/browser';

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

captureScreens('settings', async ({ page, t, pressControl, saveScreenshot }) => {
  await signIn(page, (await createHousehold()).email);
  await pressControl('common.tabs.settings', 'tab');
  await page.getByText(t('settings.devices.count', { total: 3 })).waitFor();
  await saveScreenshot('settings');

  await pressControl('settings.profile.editName');
  await saveScreenshot('edit-name');
  await pressControl('common.back');

  await pressControl('settings.devices.title');
  await saveScreenshot('devices');
  await page.getByRole('button', { name: t('settings.devices.signOutDevice', { name: 'iPad Air' }) }).click();
  await saveScreenshot('device-sign-out');
  await pressControl('common.cancel');
  await pressControl('common.back');

  await pressControl('settings.homes.title');
  await saveScreenshot('homes');
  await pressControl('settings.homes.selected');
  await saveScreenshot('home-details');
  await pressControl('settings.leave.action');
  await saveScreenshot('leave-home');
  await pressControl('settings.leave.cancel');
  await pressControl('common.back');
  await pressControl('common.back');

  await pressControl('settings.language.title');
  await saveScreenshot('settings-language');
  await pressControl('settings.sameAsPhone', 'radio');
  await pressControl('settings.appearance.title');
  await saveScreenshot('settings-appearance');
  await pressControl('settings.sameAsPhone', 'radio');
  await pressControl('settings.deletion.title');
  await saveScreenshot('delete-account');
  await pressControl('settings.deletion.title');
  await saveScreenshot('delete-account-confirmation');
});

captureScreens('account without a home', async ({ page, pressControl, saveScreenshot }) => {
  await signIn(page, (await signInResident()).email);
  await pressControl('memberships.join.account');
  await saveScreenshot('account');
});
