import { screen, within } from '@testing-library/react-native';

import { createEstate, createResidentWithHome, joinHome, office } from '@tests/support';
import { injectFault, launchAs, pressControl, pressHardwareBack, waitForAbsence } from '@tests/support/phone';

async function createResidentWithTwoHomes() {
  const resident = await createResidentWithHome();
  const secondHome = await createEstate({ name: 'Baan Lamduan', unitLabel: '88/14' });
  await joinHome(resident, secondHome.unitId, { role: 'tenant' });
  await office.issueInvoice({ unitId: resident.unitId, total: 1500 });
  await office.issueInvoice({ unitId: secondHome.unitId, total: 820 });
  return { ...resident, secondHome };
}

test('each row shows that home’s balance and waiting packages', async () => {
  const resident = await createResidentWithTwoHomes();
  await office.logPackage({ unitId: resident.secondHome.unitId });
  await launchAs(resident);

  await pressControl(/Switch home/);

  const row = within(await screen.findByRole('radio', { name: /88\/14 · Tenant/ }));
  expect(await row.findByText('฿820.00 due')).toBeOnTheScreen();
  expect(await row.findByText('1 package')).toBeOnTheScreen();
});

test('the old home’s balance never shows under the new name while the new one is loading', async () => {
  await launchAs(await createResidentWithTwoHomes());
  await screen.findByText('฿1,500.00');
  const removeFault = injectFault('/Listen/channel', 'drop_request', Infinity);

  await pressControl(/Switch home/);
  await pressControl(/Baan Lamduan/, 'radio');

  await screen.findByRole('button', { name: 'Switch home: Baan Lamduan · 88/14' });
  expect(screen.queryByText('฿1,500.00')).toBeNull();
  removeFault();
  expect(await screen.findByText('฿820.00')).toBeOnTheScreen();
});

test('the selected home is remembered across a restart', async () => {
  const resident = await createResidentWithTwoHomes();
  const phone = await launchAs(resident);
  await pressControl(/Switch home/);
  await pressControl(/Baan Lamduan/, 'radio');
  await phone.waitForStoredText(`selectedMembershipId\\":\\"${resident.userId}`);

  await phone.launch();

  expect(await screen.findByRole('button', { name: 'Switch home: Baan Lamduan · 88/14' })).toBeOnTheScreen();
});

test('Android’s Back button closes the sheet', async () => {
  await launchAs(await createResidentWithHome());
  await pressControl(/Switch home/);
  await screen.findByText('Your homes');

  pressHardwareBack();

  await waitForAbsence('Your homes');
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});
