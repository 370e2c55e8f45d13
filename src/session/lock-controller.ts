import { compare, hash, setRandomFallback } from 'bcryptjs';
import type { AppStateStatus } from 'react-native';

import { createObservable } from '@/api';
import type { Services } from '@/services';
import type { ClientStore } from '@/store';

import { type LockRecord, readLockRecord, writeLockRecord } from './lock-record';
import { type ClockReading, hasLockTimedOut, readClocks } from './lock-timeout';
import type { SessionController } from './session-controller';

const MAX_FAILURE_COUNT = 5;
// Hermes needs about 0.2 s at this cost. The attempt limit and the keychain protect the PIN; no cost could at 6 digits.
const BCRYPT_COST = 6;

interface Dependencies {
  services: Services;
  store: ClientStore;
  signOut: SessionController['signOut'];
}

/** Holds this phone's app lock: its stored record, the attempt limit and the background timeout. */
export function createLockController({ services, store, signOut }: Dependencies) {
  const record = createObservable<LockRecord | null>(null);
  const isLocked = createObservable(false);
  /** True in the background while the lock is on, so that no content shows before the timeout has been checked. */
  const isCovered = createObservable(false);
  let backgroundStart: ClockReading | null = null;

  setRandomFallback((byteCount) => Array.from(services.device.getRandomBytes(byteCount)));

  const isSignedIn = () => store.getState().session.identity !== null;
  const getRemainingAttemptCount = () => MAX_FAILURE_COUNT - (record.get()?.failureCount ?? MAX_FAILURE_COUNT);

  function publishRecord(nextRecord: LockRecord | null) {
    const wasEnabled = record.get() !== null;
    const isEnabled = nextRecord !== null;
    record.set(nextRecord);
    if (isEnabled !== wasEnabled) void services.screenPrivacy.setAppSwitcherHidden(isEnabled);
  }

  async function saveRecord(nextRecord: LockRecord | null) {
    // The session can end while a PIN is being hashed, and the next session must not inherit its lock.
    if (isSignedIn()) await writeLockRecord(services.secureStorage, nextRecord);
    if (isSignedIn()) publishRecord(nextRecord);
  }

  async function updateRecord(change: Partial<LockRecord>) {
    const currentRecord = record.get();
    if (currentRecord) await saveRecord({ ...currentRecord, ...change });
  }

  /** Resolves to whether `pin` is correct. The last wrong PIN resolves once it has signed the user out. */
  async function verifyPin(pin: string): Promise<boolean> {
    const currentRecord = record.get();
    if (!currentRecord || getRemainingAttemptCount() <= 0) return false;

    // Counted before the comparison, so that killing the app cannot undo a failure.
    await updateRecord({ failureCount: currentRecord.failureCount + 1 });
    const isCorrect = await compare(pin, currentRecord.pinHash);
    if (isCorrect) await updateRecord({ failureCount: 0 });
    else if (getRemainingAttemptCount() <= 0) await signOut('pin_lockout');
    return isCorrect;
  }

  function unlock() {
    // Android's biometric prompt can keep the app in the background; that time does not count after an unlock.
    backgroundStart &&= readClocks();
    isLocked.set(false);
  }

  store.subscribe(() => {
    if (isSignedIn()) return;
    publishRecord(null);
    isLocked.set(false);
  });

  return {
    record,
    isLocked,
    isCovered,
    getRemainingAttemptCount,
    verifyPin,

    /** Call once, before the first frame. */
    async restore() {
      const storedRecord = isSignedIn() ? await readLockRecord(services.secureStorage) : null;
      if (storedRecord === null) return;
      isLocked.set(true);
      if (storedRecord === 'unreadable') return void signOut('pin_forgotten');
      publishRecord(storedRecord);
      if (getRemainingAttemptCount() <= 0) void signOut('pin_lockout');
    },

    /** Ignores `inactive`, which iOS reports during a biometric prompt or a permission request. */
    handleAppState(state: AppStateStatus) {
      if (state === 'background') {
        backgroundStart ??= readClocks();
        isCovered.set(record.get() !== null);
      } else if (state === 'active') {
        if (record.get() && backgroundStart && hasLockTimedOut(backgroundStart, readClocks())) isLocked.set(true);
        backgroundStart = null;
        isCovered.set(false);
      }
    },

    async unlockWithPin(pin: string): Promise<boolean> {
      const isCorrect = await verifyPin(pin);
      if (isCorrect) unlock();
      return isCorrect;
    },

    async unlockWithBiometrics(labels: { prompt: string; cancel: string }) {
      const isRecognized = await services.biometrics.authenticate(labels);
      if (!isRecognized || getRemainingAttemptCount() <= 0) return;
      await updateRecord({ failureCount: 0 });
      unlock();
    },

    async setPin(pin: string, mode: LockRecord['mode']) {
      await saveRecord({ version: 1, mode, pinHash: await hash(pin, BCRYPT_COST), failureCount: 0 });
    },

    setMode: (mode: LockRecord['mode'] | 'off') => (mode === 'off' ? saveRecord(null) : updateRecord({ mode })),
  };
}
