import { fireEvent, screen } from '@testing-library/react-native';

import { createResidentWithHome } from '@tests/support';
import { launchAs, pressControl } from '@tests/support/phone';

test('a double tap opens a screen once', async () => {
  await launchAs(await createResidentWithHome());
  const shortcut = await screen.findByRole('button', { name: 'Vehicles' });

  fireEvent.press(shortcut);
  fireEvent.press(shortcut);
  await pressControl('Back');

  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});

test('a tab keeps its selected section while another tab is visited', async () => {
  await launchAs(await createResidentWithHome());
  await pressControl('Community', 'tab');
  await pressControl('Chat Room', 'tab');

  await pressControl('Home', 'tab');
  await pressControl('Community', 'tab');

  expect(await screen.findByRole('tab', { name: 'Chat Room' })).toBeSelected();
});
