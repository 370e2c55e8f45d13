import { screen } from '@testing-library/react-native';

import { createResidentWithHome, office } from '../support';
import { launchAs, pressControl } from '../support/phone';

test('Bills shows 3,000 outstanding for 1,500 unpaid and 2,000 with 500 paid', async () => {
  const resident = await createResidentWithHome();
  await office.issueInvoice({ unitId: resident.unitId, total: 1500 });
  await office.issueInvoice({ unitId: resident.unitId, total: 2000, paidAmount: 500 });
  await launchAs(resident);

  await pressControl('Bills', 'tab');

  expect(await screen.findByText(/฿500.00 paid/)).toBeOnTheScreen();
  expect(screen.getByText('฿3,000.00')).toBeOnTheScreen();
});
