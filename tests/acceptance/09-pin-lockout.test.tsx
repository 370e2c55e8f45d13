import { screen } from '@testing-library/react-native';

import { createResidentWithHome, listDocuments } from '../support';
import { launchAs, pressControl } from '../support/phone';
import { enterPin } from '../support/phone/lock';

test('five wrong PINs sign the app out and show the sign-in screen', async () => {
  const resident = await createResidentWithHome();
  const phone = await launchAs(resident);
  await pressControl('Settings', 'tab');
  await pressControl(/App lock/);
  await pressControl(/Unlock with 6 digits/, 'radio');
  await enterPin('482913');
  await enterPin('482913');
  await screen.findByText('App lock is on');
  await phone.launch();

  for (let attemptCount = 0; attemptCount < 5; attemptCount++) await enterPin('111111');

  expect(await screen.findByText(/The PIN was wrong 5 times/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  // Only the session that createResidentWithHome opened on another device remains.
  expect(await listDocuments('sessions', { userId: resident.userId })).toMatchObject([{ id: resident.sessionId }]);
});
