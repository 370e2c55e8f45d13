import { MINUTE_MS } from '@chaikha/domain';
import { createPhone, setPhoneClock } from '@tests/support/phone';

import { createClientStore, signedIn, signedOut } from '@/store';

import { createLockController } from './lock-controller';
import { hasLockTimedOut } from './lock-timeout';

const PIN = '482913';
const VERSION_1_RECORD =
  '{"version":1,"mode":"pin","pinHash":"$2b$06$sg.BlgiycYukkB3.NuPuV.WCHEcQ/rKzdudoIaFK1PMR6esir2VdK","failureCount":0}';

async function restoreLock(storedRecord: string | null) {
  const phone = createPhone();
  if (storedRecord) phone.secureStorage.items.set('app-lock', storedRecord);
  const { store, rehydration } = createClientStore(phone.storage);
  await rehydration;
  store.dispatch(signedIn({ userId: 'user', sessionId: 'session', deviceId: 'device' }));
  const signOut = jest.fn(async () => {});
  const lock = createLockController({ services: phone, store, signOut });
  await lock.restore();
  return { lock, phone, store, signOut };
}

describe('the stored record', () => {
  test('of version 1 opens with its PIN', async () => {
    const { lock } = await restoreLock(VERSION_1_RECORD);
    expect(lock.isLocked.get()).toBe(true);

    await lock.unlockWithPin(PIN);

    expect(lock.isLocked.get()).toBe(false);
  });

  test('holds a bcrypt hash of cost 6, not the PIN', async () => {
    const { lock, phone } = await restoreLock(null);

    await lock.setPin(PIN, 'pin');

    expect(JSON.parse(phone.secureStorage.items.get('app-lock')!)).toEqual({
      version: 1,
      mode: 'pin',
      pinHash: expect.stringMatching(/^\$2b\$06\$.{53}$/),
      failureCount: 0,
    });
  });

  test('signs out without unlocking when it is corrupt', async () => {
    const { lock, signOut } = await restoreLock('{"version":1,"mo');

    expect(lock.isLocked.get()).toBe(true);
    expect(signOut).toHaveBeenCalledWith('pin_forgotten');
  });

  test('is not written when the session ends while the PIN is being hashed', async () => {
    const { lock, phone, store } = await restoreLock(null);

    const saving = lock.setPin(PIN, 'pin');
    store.dispatch(signedOut('revoked'));
    await saving;

    expect(phone.secureStorage.items.has('app-lock')).toBe(false);
  });
});

describe('the attempt limit', () => {
  const createRecord = (failureCount: number) => JSON.stringify({ ...JSON.parse(VERSION_1_RECORD), failureCount });

  test('is reset by a correct fifth PIN', async () => {
    const { lock, signOut } = await restoreLock(createRecord(4));

    await lock.unlockWithPin(PIN);

    expect(lock.getRemainingAttemptCount()).toBe(5);
    expect(signOut).not.toHaveBeenCalled();
  });

  test('signs out at launch when the app was killed during the fifth attempt', async () => {
    const { signOut } = await restoreLock(createRecord(5));

    expect(signOut).toHaveBeenCalledWith('pin_lockout');
  });

  test('refuses the correct PIN and biometrics once it is reached', async () => {
    const { lock } = await restoreLock(createRecord(5));

    await lock.unlockWithPin(PIN);
    await lock.unlockWithBiometrics({ prompt: 'Unlock', cancel: 'Cancel' });

    expect(lock.isLocked.get()).toBe(true);
  });

  test('compares no PIN whose attempt could not be stored', async () => {
    const { lock, phone } = await restoreLock(VERSION_1_RECORD);
    jest.spyOn(phone.secureStorage, 'setItem').mockRejectedValueOnce(new Error('The keychain is unavailable.'));

    await expect(lock.unlockWithPin(PIN)).rejects.toThrow();

    expect(lock.isLocked.get()).toBe(true);
  });
});

describe('the app-switcher preview', () => {
  test('is hidden from launch while the lock is on', async () => {
    const { phone } = await restoreLock(VERSION_1_RECORD);

    expect(phone.screenPrivacy.setAppSwitcherHidden).toHaveBeenLastCalledWith(true);
  });

  test('is shown again after a sign-out', async () => {
    const { phone, store } = await restoreLock(VERSION_1_RECORD);

    store.dispatch(signedOut('requested'));

    expect(phone.screenPrivacy.setAppSwitcherHidden).toHaveBeenLastCalledWith(false);
  });
});

describe('the background timeout', () => {
  test.each([
    ['just under 5 minutes', 5 * MINUTE_MS - 1, 5 * MINUTE_MS - 1, false],
    ['5 minutes', 5 * MINUTE_MS, 5 * MINUTE_MS, true],
    ['an hour during which the phone slept', 60 * MINUTE_MS, 1000, true],
    ['a minute, with the clock set back an hour', -59 * MINUTE_MS, MINUTE_MS, true],
    ['10 minutes, with the clock set back 8', 2 * MINUTE_MS, 10 * MINUTE_MS, true],
    ['a minute, with a clock correction of a second', MINUTE_MS - 1000, MINUTE_MS, false],
  ])('after %s', (_name, wallTime, monotonicTime, expected) => {
    expect(hasLockTimedOut({ wallTime: 0, monotonicTime: 0 }, { wallTime, monotonicTime })).toBe(expected);
  });

  test('never locks while the lock is off', async () => {
    const { lock } = await restoreLock(null);

    lock.handleAppState('background');
    setPhoneClock(Date.now() + 60 * MINUTE_MS);
    lock.handleAppState('active');

    expect(lock.isLocked.get()).toBe(false);
  });

  test('does not count the time that a successful biometric prompt kept the app in the background', async () => {
    const { lock } = await restoreLock(VERSION_1_RECORD);

    lock.handleAppState('background');
    setPhoneClock(Date.now() + 6 * MINUTE_MS);
    await lock.unlockWithBiometrics({ prompt: 'Unlock', cancel: 'Cancel' });
    lock.handleAppState('active');

    expect(lock.isLocked.get()).toBe(false);
  });
});
