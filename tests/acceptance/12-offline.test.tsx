import { screen } from '@testing-library/react-native';

import { createResidentWithHome, office } from '../support';
import { launchAs, pressControl } from '../support/phone';

test('offline, Bills shows the banner and the cached invoices, with Report payment disabled', async () => {
  const resident = await createResidentWithHome();
  await office.issueInvoice({ unitId: resident.unitId, total: 1500 });
  await office.issueInvoice({
    unitId: resident.unitId,
    total: 1742.5,
    paidAmount: 1742.5,
    status: 'paid',
  });
  const phone = await launchAs(resident);
  await pressControl('Bills', 'tab');
  await phone.waitForStoredText('"total":1742.5');

  phone.setOnline(false);
  await phone.launch();
  await pressControl('Bills', 'tab');

  expect(await screen.findByText('฿1,742.50')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Report payment' })).toBeDisabled();
});
