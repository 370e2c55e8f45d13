import { type LockMode, MINUTE_MS } from '@chaikha/domain';
import { screen, waitFor } from '@testing-library/react-native';
import {
  createResidentWithHome,
  office,
  type ResidentWithHome,
  updateDocument,
  waitForDocument,
  waitUntil,
} from '@tests/support';
import {
  closeApp,
  createPhone,
  launchAs,
  openLink,
  type Phone,
  pressControl,
  pressHardwareBack,
  setAppState,
  setPhoneClock,
  typeInto,
} from '@tests/support/phone';
import { enterPin } from '@tests/support/phone/lock';
import { hashSync } from 'bcryptjs';
import { Keyboard } from 'react-native';

import { LOCK_STORAGE_KEY } from '@/session';

const PIN = '482913';
const WRONG_PIN = '000000';

let resident: ResidentWithHome;
beforeAll(async () => {
  resident = await createResidentWithHome();
  await office.issueInvoice({ unitId: resident.unitId });
});

const findLockScreen = () => screen.findByRole('heading', { name: 'Enter your PIN' });
const findHomeTab = () => screen.findByRole('tab', { name: 'Home', selected: true });

/** Resolves to a signed-in phone whose app is closed and has its lock on. */
async function createLockedPhone(mode: LockMode = 'pin', owner = resident): Promise<Phone> {
  const phone = await launchAs(owner);
  await phone.waitForStoredText(owner.userId);
  await closeApp();
  const record = { version: 1, mode, pinHash: hashSync(PIN, 4), failureCount: 0 };
  await phone.secureStorage.setItem(LOCK_STORAGE_KEY, JSON.stringify(record));
  return phone;
}

async function launchUnlocked(launchUrl?: string): Promise<Phone> {
  const phone = await createLockedPhone();
  await phone.launch(launchUrl);
  await enterPin(PIN);
  await waitUntil(() => screen.queryByText('Enter your PIN') === null);
  return phone;
}

function simulateBackgroundPeriod(durationMs: number) {
  setAppState('background');
  setPhoneClock(Date.now() + durationMs);
  setAppState('active');
}

describe('the lock screen', () => {
  test('hides Home from the first frame of a launch', async () => {
    const phone = await createLockedPhone();

    await phone.launch();
    await waitFor(() => expect(screen.toJSON()).not.toBeNull(), { interval: 1 });

    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
    expect(await screen.findByText('Packages', { includeHiddenElements: true })).not.toBeVisible();
  });

  test('signs out at the fifth wrong PIN when the app is killed after each one, offline', async () => {
    const phone = await createLockedPhone();
    phone.setOnline(false);

    for (const remaining of ['4 tries', '3 tries', '2 tries', '1 try']) {
      await phone.launch();
      await typeInto('PIN', WRONG_PIN);
      await screen.findByText(`Wrong PIN. ${remaining} left.`);
    }
    await phone.launch();
    await screen.findByText('1 try left');
    await typeInto('PIN', WRONG_PIN);

    expect(await screen.findByText(/The PIN was wrong 5 times/)).toBeOnTheScreen();
  });

  test('signs out offline for a forgotten PIN, and erases the lock', async () => {
    const phone = await createLockedPhone();
    phone.setOnline(false);
    await phone.launch();

    await pressControl('Forgot PIN?');
    await pressControl('Sign out');

    expect(await screen.findByText('Sign in again, then set a new PIN in Settings.')).toBeOnTheScreen();
    await waitFor(() => expect(phone.secureStorage.items.has(LOCK_STORAGE_KEY)).toBe(false));
  });

  test('shows a link that arrived while locked only after the unlock', async () => {
    const phone = await createLockedPhone();
    await phone.launch();
    await findLockScreen();

    await openLink('chaikha://devices');
    await screen.findByText('This device', { includeHiddenElements: true });
    expect(screen.queryByText('This device')).toBeNull();
    await enterPin(PIN);

    expect(await screen.findByText('This device')).toBeOnTheScreen();
  });

  test('blocks Back for the screen that a launch link opened under it', async () => {
    const phone = await createLockedPhone();
    await phone.launch('chaikha://devices');
    await screen.findByText('This device', { includeHiddenElements: true });

    pressHardwareBack();
    await enterPin(PIN);

    expect(await screen.findByText('This device')).toBeOnTheScreen();
  });
});

describe('in the background', () => {
  test('the content is hidden only until a return within the timeout', async () => {
    await launchUnlocked();
    await findHomeTab();

    setAppState('background');
    expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull();
    simulateBackgroundPeriod(4 * MINUTE_MS);

    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  test('a half-filled payment form survives 5 minutes in the bank app and the lock', async () => {
    await launchUnlocked('chaikha://report-payment');
    await typeInto('Amount', '742.50');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    simulateBackgroundPeriod(5 * MINUTE_MS);
    await findLockScreen();
    expect(dismissKeyboard).toHaveBeenCalled();
    await enterPin(PIN);

    expect(await screen.findByDisplayValue('742.50')).toBeOnTheScreen();
  });

  test('a clock that is set back locks the app, above an open sheet', async () => {
    await launchUnlocked();
    await pressControl(/Switch home/);
    await screen.findByText('Your homes');

    simulateBackgroundPeriod(-60 * MINUTE_MS);

    expect(await findLockScreen()).toBeOnTheScreen();
    expect(screen.queryByText('Your homes')).toBeNull();
  });
});

describe('biometric unlock', () => {
  test('prompts once at launch, and again only from its key', async () => {
    const phone = await createLockedPhone('biometric');
    phone.biometrics.getEnrolledType.mockResolvedValue('face');
    phone.biometrics.authenticate.mockResolvedValueOnce(false);
    await phone.launch();
    await waitFor(() => expect(phone.biometrics.authenticate).toHaveBeenCalled());

    simulateBackgroundPeriod(1000);
    await pressControl('Use Face ID');

    expect(await findHomeTab()).toBeOnTheScreen();
    expect(phone.biometrics.authenticate).toHaveBeenCalledTimes(2);
  });

  test('falls back to the PIN when nothing is enrolled', async () => {
    const phone = await createLockedPhone('biometric');
    await phone.launch();

    await enterPin(PIN);

    expect(await findHomeTab()).toBeOnTheScreen();
    expect(phone.biometrics.authenticate).not.toHaveBeenCalled();
  });
});

describe('the lock mode of the account', () => {
  test('is written at launch when an earlier write was lost', async () => {
    const owner = await createResidentWithHome();
    const phone = await createLockedPhone('pin', owner);

    await phone.launch();

    const user = await waitForDocument(`users/${owner.userId}`, ({ lockMode }) => lockMode !== 'off');
    expect(user.lockMode).toBe('pin');
  });

  test('is reset by a new sign-in, which has no lock', async () => {
    const owner = await createResidentWithHome();
    await updateDocument(`users/${owner.userId}`, { lockMode: 'pin' });

    await launchAs(owner);

    const user = await waitForDocument(`users/${owner.userId}`, ({ lockMode }) => lockMode !== 'pin');
    expect(user.lockMode).toBe('off');
  });
});

describe('App lock settings', () => {
  test('ask for a new PIN again when its confirmation differs', async () => {
    await launchAs(resident);
    await openLink('chaikha://app-lock');

    await pressControl(/^PIN/, 'radio');
    await enterPin(PIN);
    await enterPin(WRONG_PIN);

    expect(await screen.findByText('The PINs didn’t match. Choose it again.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a 6-digit PIN')).toBeOnTheScreen();
  });

  test('turn the biometric lock on after a trial scan and a confirmed PIN, and mirror it to the account', async () => {
    const phone = createPhone();
    phone.biometrics.getEnrolledType.mockResolvedValue('fingerprint');
    await launchAs(resident, phone);
    await openLink('chaikha://app-lock');

    await pressControl(/Touch ID, with PIN/, 'radio');
    await enterPin(PIN);
    await enterPin(PIN);

    expect(await screen.findByRole('radio', { name: /Touch ID/, checked: true })).toBeOnTheScreen();
    await waitForDocument(`users/${resident.userId}`, (user) => user.lockMode === 'biometric');
  });

  test('leave the lock off when the trial scan fails', async () => {
    const phone = createPhone();
    phone.biometrics.getEnrolledType.mockResolvedValue('face');
    phone.biometrics.authenticate.mockResolvedValue(false);
    await launchAs(resident, phone);
    await openLink('chaikha://app-lock');

    await pressControl(/Face ID, with PIN/, 'radio');

    expect(await screen.findByText(/so the lock wasn’t changed/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /Off/ })).toBeChecked();
  });

  test('replace the PIN after the current one is entered', async () => {
    const phone = await launchUnlocked('chaikha://app-lock');

    await pressControl('Change PIN');
    await enterPin(PIN);
    await screen.findByText('Choose a 6-digit PIN');
    await enterPin('135790');
    await enterPin('135790');
    await screen.findByText('Your PIN has been changed');
    await phone.launch();
    await enterPin(PIN);
    await screen.findByText('Wrong PIN. 4 tries left.');
    await enterPin('135790');

    expect(await findHomeTab()).toBeOnTheScreen();
  });

  test('turn the lock off only for the current PIN', async () => {
    const phone = await launchUnlocked('chaikha://app-lock');

    await pressControl(/Off/, 'radio');
    await enterPin(WRONG_PIN);
    await screen.findByText('Wrong PIN. 4 tries left.');
    expect(phone.secureStorage.items.has(LOCK_STORAGE_KEY)).toBe(true);
    await enterPin(PIN);

    expect(await screen.findByText('App lock is off')).toBeOnTheScreen();
    expect(phone.secureStorage.items.has(LOCK_STORAGE_KEY)).toBe(false);
  });
});
