import { DAY_MS, getDateKey } from '@chaikha/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import {
  createResidentWithHome,
  createSlipJpeg,
  getDocument,
  listDocuments,
  office,
  reportPayment,
  type ResidentWithHome,
} from '@tests/support';
import {
  createPickedPhoto,
  injectFault,
  launchAs,
  openLink,
  pressControl,
  pressHardwareBack,
  requestedUrls,
  typeInto,
} from '@tests/support/phone';
import { attachSlip } from '@tests/support/phone/flows';

const AMOUNT_LABEL = 'Amount';

async function openForm(totals = [1500]) {
  const resident = await createResidentWithHome();
  const invoices = await Promise.all(
    totals.map((total, index) =>
      office.issueInvoice({ unitId: resident.unitId, total, period: `2026-0${index + 1}`, isImported: true }),
    ),
  );
  const phone = await launchAs(resident);
  await pressControl('Report payment');
  await screen.findByLabelText(AMOUNT_LABEL);
  return { resident, phone, invoiceIds: invoices.map(({ id }) => id) };
}

async function waitForReports({ unitId }: ResidentWithHome) {
  await screen.findByText('Submitted');
  return listDocuments('paymentReports', { unitId });
}

function expectFormKept(amountText: string) {
  expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue(amountText);
  expect(screen.getByText('Slip attached')).toBeOnTheScreen();
}

describe('input', () => {
  test('the amount is prefilled with the ticked invoices, and only those are reported', async () => {
    const { resident, invoiceIds } = await openForm([1500, 0.1, 0.2]);
    expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue('1,500.30');

    await pressControl(/January 2026/, 'checkbox');
    await attachSlip();
    await pressControl('Submit ฿0.30');

    const [report] = await waitForReports(resident);
    expect(report.amount).toBe(0.3);
    expect(report.invoiceIds.sort()).toEqual(invoiceIds.slice(1).sort());
  });

  test('a note gives the difference from what is due, also for Thai digits', async () => {
    await openForm();

    await typeInto(AMOUNT_LABEL, '๑๐๐๐');
    expect(await screen.findByText(/฿500.00 less than/)).toBeOnTheScreen();

    await typeInto(AMOUNT_LABEL, '1,500.50');
    expect(await screen.findByText(/฿0.50 more than/)).toBeOnTheScreen();
  });

  test('errors show beside their fields and clear once corrected', async () => {
    await openForm();
    await typeInto(AMOUNT_LABEL, '1.234');

    await pressControl('Submit');
    expect(await screen.findByText(/at most two decimals/)).toBeOnTheScreen();
    expect(screen.getByText('Attach the transfer slip.')).toBeOnTheScreen();

    await typeInto(AMOUNT_LABEL, '1500');
    await attachSlip();
    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.queryByText('Check the fields marked in red.')).toBeNull();
  });

  test('the date picker offers the last 90 days, and a later date is refused', async () => {
    await openForm();
    await pressControl(/^Date,/);
    const picker = screen.getByTestId('date-time-picker');
    expect(getDateKey(picker.props.minimum + 90 * DAY_MS)).toBe(getDateKey(picker.props.maximum));

    fireEvent(picker, 'confirm', picker.props.maximum + 2 * DAY_MS);
    await pressControl(/^Submit/);

    expect(await screen.findByText('The transfer time can’t be in the future.')).toBeOnTheScreen();
  });

  test('a denied camera is explained, with a link to Settings', async () => {
    const { phone } = await openForm();
    phone.photoPicker.pick.mockResolvedValue('permission_denied');

    await pressControl(/Attach slip/);
    await pressControl('Take a photo');
    await screen.findByText('Allow the camera');
    await pressControl('Open Settings');

    expect(phone.system.openSettings).toHaveBeenCalled();
  });
});

describe('changes by others', () => {
  test('an invoice that the office raises leaves the amount alone and shows the difference', async () => {
    const { invoiceIds } = await openForm();

    await office.editInvoice({ invoiceId: invoiceIds[0]!, total: 1800 });

    expect(await screen.findByText(/฿300.00 less than/)).toBeOnTheScreen();
    expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue('1,500.00');
  });

  test('an invoice that is removed meanwhile leaves the report, with an explanation', async () => {
    const { resident, invoiceIds } = await openForm([1500, 200]);
    await attachSlip();

    await office.deleteInvoice({ invoiceId: invoiceIds[1]! });
    await screen.findByText(/no longer in this report/);
    await pressControl('Submit ฿1,700.00');

    expect(await waitForReports(resident)).toMatchObject([{ invoiceIds: [invoiceIds[0]] }]);
  });
});

describe('transport faults', () => {
  test('an upload is retried twice, then the form is kept with an error', async () => {
    await openForm();
    await attachSlip();
    injectFault('kind=slip', 'drop_request', Infinity);

    await pressControl(/^Submit/);

    expect(await screen.findByText(/The photo didn’t upload/)).toBeOnTheScreen();
    expect(requestedUrls.filter((url) => url.includes('kind=slip'))).toHaveLength(3);
    expectFormKept('1,500.00');
  });

  test.each([
    ['drop_request', /couldn’t reach the server/],
    ['hang', /taking too long/],
  ] as const)('after %s the input is kept, and a retry makes one report', async (fault, expectedMessage) => {
    const { resident } = await openForm();
    await typeInto(AMOUNT_LABEL, '1200');
    await attachSlip();
    injectFault('submitPaymentReport', fault);

    await pressControl(/^Submit/);
    await screen.findByText(expectedMessage, {}, { timeout: 60_000 });
    expectFormKept('1200');
    await pressControl(/^Submit/);

    expect(await waitForReports(resident)).toMatchObject([{ amount: 1200 }]);
  });

  test('a lost response ends as success, with one report', async () => {
    const { resident } = await openForm();
    await attachSlip();
    injectFault('submitPaymentReport', 'drop_response');

    await pressControl(/^Submit/);

    expect(await waitForReports(resident)).toHaveLength(1);
  });
});

test('a screen opened during a submission stays open, and the report is confirmed on return', async () => {
  const { resident } = await openForm();
  await attachSlip();
  await pressControl(/^Submit/);

  await openLink('chaikha://vehicles');
  await screen.findAllByText(/awaiting verification/, { includeHiddenElements: true });
  expect(await screen.findByText('No visitor vehicles yet')).toBeOnTheScreen();

  await pressControl('Back');
  expect(await waitForReports(resident)).toHaveLength(1);
});

describe('drafts', () => {
  test('after a restart, Home leads back to the half-filled form', async () => {
    const { phone } = await openForm();
    await attachSlip();
    await typeInto(AMOUNT_LABEL, '1234.56');
    await phone.waitForStoredText('1234.56');

    await phone.launch();
    await pressControl(/Finish your payment report/);

    await screen.findByText(/that you started earlier/);
    expectFormKept('1234.56');
  });

  test('a photo taken while Android killed the app is attached to the form', async () => {
    const { phone } = await openForm();
    phone.photoPicker.pick.mockReturnValue(new Promise(() => {}));
    await pressControl(/Attach slip/);
    await pressControl('Take a photo');
    await phone.waitForStoredText('amountText');

    phone.photoPicker.recoverInterruptedPick.mockResolvedValueOnce([createPickedPhoto()]);
    await phone.launch();
    await pressControl(/Finish your payment report/);

    expect(await screen.findByText('Slip attached')).toBeOnTheScreen();
  });

  test('Start over replaces a restored draft with the prefilled form', async () => {
    const { phone } = await openForm();
    await typeInto(AMOUNT_LABEL, '1234.56');
    await phone.waitForStoredText('1234.56');
    await phone.launch();
    await pressControl('Report payment');

    await pressControl('Start over');

    expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue('1,500.00');
  });

  test('the amount from Pay wins over an earlier draft, which stays on offer', async () => {
    const { phone, invoiceIds } = await openForm();
    await typeInto(AMOUNT_LABEL, '1234.56');
    await phone.waitForStoredText('1234.56');

    await phone.launch();
    await screen.findByText('Finish your payment report');
    await openLink(`chaikha://report-payment?invoiceIds=${invoiceIds[0]}&amount=1400.00`);
    expect(await screen.findByLabelText(AMOUNT_LABEL)).toHaveDisplayValue('1400.00');

    await pressControl('Continue');
    expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue('1234.56');
  });

  test('leaving an edited form asks first, and only Discard drops the input', async () => {
    await openForm();
    await typeInto(AMOUNT_LABEL, '900');

    await pressControl('Back');
    await pressControl('Keep editing');
    expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue('900');

    pressHardwareBack();
    await pressControl('Discard');
    await pressControl('Report payment');
    expect(await screen.findByLabelText(AMOUNT_LABEL)).toHaveDisplayValue('1,500.00');
  });
});

test('Resubmit sends a new report with the rejected one’s invoices, amount and time', async () => {
  const resident = await createResidentWithHome();
  const invoice = await office.issueInvoice({ unitId: resident.unitId, isImported: true });
  await office.issueInvoice({ unitId: resident.unitId, isImported: true });
  const { reportId } = await reportPayment(resident, { invoiceIds: [invoice.id], amount: 1400 });
  await office.rejectPaymentReport({ reportId });
  const { transferAt } = (await getDocument(`paymentReports/${reportId}`))!;
  await launchAs(resident);

  await pressControl('Bills', 'tab');
  await pressControl(/1 needs your attention/);
  await pressControl(/Rejected/);
  await pressControl('Resubmit');
  await attachSlip();
  await pressControl('Submit ฿1,400.00');

  expect(await waitForReports(resident)).toContainEqual(
    expect.objectContaining({ previousReportId: reportId, invoiceIds: [invoice.id], amount: 1400, transferAt }),
  );
});

test('a slip that the home has already sent is submitted only after confirmation', async () => {
  const { resident, phone, invoiceIds } = await openForm([1500, 200]);
  const content = createSlipJpeg();
  await pressControl(/January 2026/, 'checkbox');
  const slipKey = await resident.uploadMedia({ kind: 'slip', membershipId: resident.membershipId, content });
  await reportPayment(resident, { invoiceIds: [invoiceIds[0]!], slipKey });
  phone.photoPicker.pick.mockResolvedValue([createPickedPhoto(content)]);
  await attachSlip();

  await pressControl(/^Submit/);
  await screen.findByText('Send this slip again?');
  expect(await listDocuments('paymentReports', { unitId: resident.unitId })).toHaveLength(1);
  await pressControl('Send anyway');

  await screen.findAllByText('Submitted');
  expect(await listDocuments('paymentReports', { unitId: resident.unitId })).toHaveLength(2);
});
