import { screen } from '@testing-library/react-native';

import { createResidentWithHome, office, reportPayment } from '../support';
import { launchAs, pressControl } from '../support/phone';

test('a rejected report shows the reason, leaves the invoice unpaid and offers Resubmit', async () => {
  const resident = await createResidentWithHome();
  const invoice = await office.issueInvoice({ unitId: resident.unitId });
  const { reportId } = await reportPayment(resident, { invoiceIds: [invoice.id] });
  await office.rejectPaymentReport({ reportId, rejectReason: 'The slip is too blurred to read.' });
  await launchAs(resident);

  await pressControl('Bills', 'tab');
  expect(await screen.findByText('Unpaid')).toBeOnTheScreen();
  await pressControl(/1 needs your attention/);
  await pressControl(/Rejected/);

  expect(await screen.findByText('The slip is too blurred to read.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Resubmit' })).toBeEnabled();
});
