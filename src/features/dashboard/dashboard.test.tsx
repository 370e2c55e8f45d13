import { getBangkokTime, getDateKey } from '@chaikha/domain';
import { screen } from '@testing-library/react-native';

import { createEstate, createResidentWithHome } from '@tests/support';
import { launchAs, setAppState, setPhoneClock } from '@tests/support/phone';

test('greets by first name and by the time of day in Bangkok', async () => {
  await launchAs(await createResidentWithHome({ displayName: 'Mali Srisuk' }));

  setPhoneClock(getBangkokTime(getDateKey(Date.now()), '13:00'));
  setAppState('active');

  expect(await screen.findByText('Good afternoon, Mali')).toBeOnTheScreen();
});

test('offers Repairs in a project that has enabled them', async () => {
  await launchAs(await createResidentWithHome(await createEstate({ isRepairEnabled: true })));

  expect(await screen.findByRole('button', { name: 'Repairs' })).toBeOnTheScreen();
});
