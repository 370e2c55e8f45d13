import { DAY_MS, MINUTE_MS } from '@chaikha/domain';
import { screen, waitFor } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

import { PAGE_SIZE } from '@/api';
import { createDocuments, createResidentWithHome, deleteDocument, office, updateDocument } from '@tests/support';
import {
  allowConsoleMessage,
  createPhone,
  getDeliveredCount,
  launchAs,
  openLink,
  pressControl,
  setAppState,
  setPhoneClock,
} from '@tests/support/phone';

const logPackage = (input: Parameters<typeof office.logPackage>[0]) =>
  office.logPackage({ ...input, isImported: true });

const waitForQrValue = (pickupToken: string) =>
  waitFor(() => expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(pickupToken));

/** Opens the QR code of the newest package, which is from DHL, with two taps from Home. */
async function openPickupScreen({ phone = createPhone(), hasOlderPackage = false } = {}) {
  const resident = await createResidentWithHome();
  const { unitId } = resident;
  const olderPackage = hasOlderPackage ? await logPackage({ unitId, arrivedAt: Date.now() - DAY_MS }) : undefined;
  const parcel = await logPackage({ unitId, carrier: 'DHL' });
  await launchAs(resident, phone);
  await pressControl(/packages? waiting/);
  await pressControl('Show QR: DHL');
  await waitForQrValue(parcel.pickupToken);
  return { phone, parcel, olderPackage };
}

describe('the pickup screen', () => {
  test('pages to the QR code of another waiting package', async () => {
    const { olderPackage } = await openPickupScreen({ hasOlderPackage: true });

    await pressControl('Next package');

    await waitForQrValue(olderPackage.pickupToken);
    expect(screen.getByText('Package 2 of 2')).toBeOnTheScreen();
  });

  test('replaces the QR code with a confirmation when staff scan it', async () => {
    const { phone, parcel } = await openPickupScreen();

    await office.collectPackage({ pickupToken: parcel.pickupToken });

    expect(await screen.findByText('Package collected')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Pickup QR code')).toBeNull();
    await waitFor(() => expect(phone.brightness.restore).toHaveBeenCalledTimes(1));
  });

  test('offers the next waiting package after a collection', async () => {
    const { parcel, olderPackage } = await openPickupScreen({ hasOlderPackage: true });
    await office.collectPackage({ pickupToken: parcel.pickupToken });

    await pressControl('Show next QR (1 waiting)');

    await waitForQrValue(olderPackage.pickupToken);
  });

  test('says that a package is gone when the office deletes it', async () => {
    const { parcel } = await openPickupScreen();

    await deleteDocument(`packages/${parcel.id}`);

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});

describe('brightness', () => {
  test('is restored in the background and maximised again in the foreground', async () => {
    const { brightness } = (await openPickupScreen()).phone;
    await waitFor(() => expect(brightness.maximize).toHaveBeenCalledTimes(1));

    setAppState('background');
    await waitFor(() => expect(brightness.restore).toHaveBeenCalledTimes(1));
    setAppState('active');

    await waitFor(() => expect(brightness.maximize).toHaveBeenCalledTimes(2));
  });

  test('is restored before the next request when the screen closes while maximize is pending', async () => {
    const phone = createPhone();
    const { maximize, restore } = phone.brightness;
    let resolveMaximize: () => void;
    maximize.mockReturnValueOnce(new Promise((resolve) => (resolveMaximize = () => resolve(restore))));
    await openPickupScreen({ phone });
    await pressControl('Close');
    await pressControl('Show QR: DHL');
    await screen.findByLabelText('Pickup QR code');

    resolveMaximize();

    await waitFor(() => expect(maximize).toHaveBeenCalledTimes(2));
    expect(restore).toHaveBeenCalledTimes(1);
    expect(restore.mock.invocationCallOrder[0]).toBeLessThan(maximize.mock.invocationCallOrder[1]);
  });

  test('leaves the QR code on screen when it cannot be changed', async () => {
    allowConsoleMessage(/brightness could not be changed/);
    const phone = createPhone();
    phone.brightness.maximize.mockRejectedValue(new Error('Brightness is unavailable.'));

    await openPickupScreen({ phone });

    expect(screen.getByLabelText('Pickup QR code')).toBeOnTheScreen();
  });
});

test('a cold start without a network, 30 days later, shows the cached Home, Bills and pickup QR', async () => {
  const resident = await createResidentWithHome();
  await office.issueInvoice({ unitId: resident.unitId, total: 1742.5 });
  await office.issueInvoice({
    unitId: resident.unitId,
    period: '2024-03',
    total: 900,
    paidAmount: 900,
    status: 'paid',
  });
  const { pickupToken } = await logPackage({ unitId: resident.unitId, carrier: 'DHL' });
  const phone = await launchAs(resident);
  await pressControl('Bills', 'tab');
  await phone.waitForStoredText(pickupToken);
  await phone.waitForStoredText('"total":900');

  phone.setOnline(false);
  setPhoneClock(Date.now() + 30 * DAY_MS);
  await phone.launch();

  expect(await screen.findByText('1 package waiting')).toBeOnTheScreen();
  expect(screen.getByText('฿1,742.50')).toBeOnTheScreen();
  await pressControl('Bills', 'tab');
  expect(await screen.findByText('March 2024')).toBeOnTheScreen();
  await pressControl('Packages', 'tab');
  await pressControl('Show QR: DHL');
  await waitForQrValue(pickupToken);
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test("Home's row opens Waiting although Collected was last selected", async () => {
  const resident = await createResidentWithHome();
  await logPackage({ unitId: resident.unitId });
  await launchAs(resident);
  await pressControl('Packages', 'tab');
  await pressControl('Collected', 'tab');
  await screen.findByText('No collected packages yet');
  await pressControl('Home', 'tab');

  await pressControl(/1 package waiting/);

  expect(await screen.findByRole('tab', { name: 'Waiting · 1', selected: true })).toBeOnTheScreen();
});

test('a missing photo shows a placeholder', async () => {
  const resident = await createResidentWithHome();
  const { id } = await logPackage({ unitId: resident.unitId });
  await updateDocument(`packages/${id}`, { photoKeys: ['missing'] });
  await launchAs(resident);

  await openLink(`chaikha://packages/${id}`);

  expect(await screen.findByLabelText('Photo unavailable')).toBeOnTheScreen();
});

describe('Collected', () => {
  const createCollectedPackage = (unitId: string, carrier: string, collectedAt: number) => ({
    unitId,
    carrier,
    status: 'collected',
    arrivedAt: new Date(collectedAt - DAY_MS),
    collectedAt: new Date(collectedAt),
    isImported: true,
  });

  test('omits what the previous occupant collected', async () => {
    const moveInAt = Date.now() - DAY_MS;
    const resident = await createResidentWithHome({ moveInAt });
    await createDocuments('packages', [
      createCollectedPackage(resident.unitId, 'Before move-in', moveInAt - 1),
      createCollectedPackage(resident.unitId, 'After move-in', moveInAt),
    ]);
    await launchAs(resident);

    await openLink('chaikha://packages?tab=collected');

    expect(await screen.findByText('After move-in')).toBeOnTheScreen();
    expect(screen.queryByText('Before move-in')).toBeNull();
  });

  test('reads one page', async () => {
    const currentTime = Date.now();
    const resident = await createResidentWithHome({ moveInAt: currentTime - DAY_MS });
    await createDocuments(
      'packages',
      Array.from({ length: PAGE_SIZE + 5 }, (_, index) =>
        createCollectedPackage(resident.unitId, `Carrier ${index}`, currentTime - index * MINUTE_MS),
      ),
    );
    await launchAs(resident);

    await openLink('chaikha://packages?tab=collected');

    await screen.findByText('Carrier 0');
    expect(getDeliveredCount('packages')).toBe(PAGE_SIZE);
  });
});
