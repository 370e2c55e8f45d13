import { screen, waitFor } from '@testing-library/react-native';

import { createResidentWithHome, office } from '../support';
import { allowConsoleMessage, closeApp, launchAs, openLink, pressControl } from '../support/phone';

test('an unknown link says so and leads back to Home', async () => {
  await launchAs(await createResidentWithHome());

  await openLink('chaikha://no-such-page');
  await screen.findByText('This link doesn’t work');
  await pressControl('Go to Home');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

test('a screen that throws shows the error screen, and Retry recovers', async () => {
  allowConsoleMessage(/TypeError/);
  const resident = await createResidentWithHome();
  await office.issueInvoice({ unitId: resident.unitId, total: 1500 });
  const phone = await launchAs(resident);
  await phone.waitForStoredText('"total":1500');
  await closeApp();
  phone.storage.items.set(
    'query-cache',
    phone.storage.items.get('query-cache').replace('"displayName":"Mali S."', '"displayName":7'),
  );

  await phone.launch();
  await screen.findByText('Something went wrong');
  await pressControl('Retry');

  expect(await screen.findByText('฿1,500.00')).toBeOnTheScreen();
});

test('the chosen appearance also applies to the keyboard and pickers of the system', async () => {
  const phone = await launchAs(await createResidentWithHome());
  await openLink('chaikha://account');

  await pressControl(/Appearance/);
  await pressControl('Dark', 'radio');

  await waitFor(() => expect(phone.system.setAppearance).toHaveBeenLastCalledWith('dark'));
});
