import { z } from 'zod';

import type { KeyValueStorage } from '@/services';

import { LOCK_STORAGE_KEY } from './session-controller';

/** Every later release must still read each earlier version, or an update would sign its users out. */
const lockRecordSchema = z.object({
  version: z.literal(1),
  mode: z.enum(['pin', 'biometric']),
  pinHash: z.string(),
  /** The number of PINs entered since the last correct one. */
  failureCount: z.int().min(0),
});

export type LockRecord = z.infer<typeof lockRecordSchema>;

/** Resolves to null when the lock is off. */
export async function readLockRecord(secureStorage: KeyValueStorage): Promise<LockRecord | 'unreadable' | null> {
  try {
    const json = await secureStorage.getItem(LOCK_STORAGE_KEY);
    return json === null ? null : lockRecordSchema.parse(JSON.parse(json));
  } catch {
    return 'unreadable';
  }
}

export function writeLockRecord(secureStorage: KeyValueStorage, record: LockRecord | null): Promise<void> {
  return record
    ? secureStorage.setItem(LOCK_STORAGE_KEY, JSON.stringify(record))
    : secureStorage.removeItem(LOCK_STORAGE_KEY);
}
