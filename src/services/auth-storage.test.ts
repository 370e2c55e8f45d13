import { createSecureStorage } from '@tests/support/phone';

import { createAuthStorage } from './auth-storage';

const KEY = 'firebase:authUser:api-key:[DEFAULT]';
const LONG_VALUE = 'token'.repeat(1000);

test('stores a value over the size limit under a key with forbidden characters', async () => {
  const storage = createAuthStorage(createSecureStorage());

  await storage.setItem(KEY, LONG_VALUE);

  expect(await storage.getItem(KEY)).toBe(LONG_VALUE);
});

test('keeps the previous value when a write is interrupted', async () => {
  const secureStorage = createSecureStorage();
  const storage = createAuthStorage(secureStorage);
  await storage.setItem(KEY, LONG_VALUE);
  jest.spyOn(secureStorage, 'setItem').mockRejectedValueOnce(new Error('The app was killed.'));

  await expect(storage.setItem(KEY, 'other'.repeat(1000))).rejects.toThrow();

  expect(await storage.getItem(KEY)).toBe(LONG_VALUE);
});

test('leaves no chunk behind after an overwrite and a removal', async () => {
  const secureStorage = createSecureStorage();
  const storage = createAuthStorage(secureStorage);
  await storage.setItem(KEY, LONG_VALUE);
  await storage.setItem(KEY, 'short');

  await storage.removeItem(KEY);

  expect(secureStorage.items.size).toBe(0);
});
