import { screen, waitFor } from '@testing-library/react-native';

import { createResidentWithHome } from '../support';
import { createPhone, launchAs, pressControl } from '../support/phone';

test('a device signed out from another returns to sign-in with its cache erased, and the other stays signed in', async () => {
  const resident = await createResidentWithHome();
  const secondPhone = createPhone();
  secondPhone.device.name = 'Galaxy A55';
  await launchAs(resident, secondPhone);
  await secondPhone.waitForStoredText(resident.membershipId);
  const firstPhone = await launchAs(resident);

  await pressControl('Settings', 'tab');
  await pressControl(/Devices/);
  await pressControl('Sign out Galaxy A55');
  await pressControl('Sign out');
  await screen.findByText('Galaxy A55 has been signed out');
  await secondPhone.launch();

  expect(await screen.findByText(/This phone was signed out/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  await waitFor(() => expect([...secondPhone.storage.items.values()].join()).not.toContain(resident.userId));

  await firstPhone.launch('chaikha://devices');
  expect(await screen.findByText('This device')).toBeOnTheScreen();
});
