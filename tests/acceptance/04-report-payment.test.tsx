import { screen, waitFor } from '@testing-library/react-native';

import { createResidentWithHome, getDocument, listDocuments, office } from '../support';
import { launchAs, pressControl } from '../support/phone';
import { submitPaymentReport } from '../support/phone/flows';

test('a reported payment is pending until the office approves it, then its notification leads to the receipt', async () => {
  const resident = await createResidentWithHome();
  const invoice = await office.issueInvoice({ unitId: resident.unitId, total: 1500 });
  const phone = await launchAs(resident);

  await submitPaymentReport('฿1,500.00');

  expect(await screen.findByText('Submitted')).toBeOnTheScreen();
  const [report] = await listDocuments('paymentReports', { unitId: resident.unitId });
  expect(report).toMatchObject({ status: 'submitted', amount: 1500, invoiceIds: [invoice.id] });
  expect(await getDocument(`invoices/${invoice.id}`)).toMatchObject({ status: 'pending' });

  await office.approvePaymentReport({ reportId: report.id });
  await pressControl('Back');
  await pressControl(/^Inbox/);
  await pressControl(/^Unread, Payment approved, Your transfer of ฿1,500.00/);
  await pressControl(/View receipt/);
  await pressControl('View PDF');

  await waitFor(() => expect(phone.fileExporter.viewPdf).toHaveBeenCalled());
  const pdf = await phone.cacheFiles.read(phone.fileExporter.viewPdf.mock.calls[0][0].name);
  expect(Buffer.from(pdf).subarray(0, 5).toString()).toBe('%PDF-');
  expect(await getDocument(`invoices/${invoice.id}`)).toMatchObject({ status: 'paid', paidAmount: 1500 });
});
