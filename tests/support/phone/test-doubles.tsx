import { randomBytes } from 'node:crypto';
import { View } from 'react-native';

import type { DateTimePickerProps, PickedPhoto } from '@/services';

import { createMemoryFileStore } from '../../../dev/client/memory-file-store';
import { createSlipJpeg } from '../images';
import { createPushDoubles } from './push-doubles';

function createStorage(validateEntry: (key: string, value?: string) => void = () => {}) {
  const items = new Map<string, string>();
  return {
    items,
    async getItem(key: string) {
      validateEntry(key);
      return items.get(key) ?? null;
    },
    async setItem(key: string, value: string) {
      validateEntry(key, value);
      items.set(key, value);
    },
    async removeItem(key: string) {
      validateEntry(key);
      items.delete(key);
    },
  };
}

/** Enforces expo-secure-store's key pattern and size limit. */
export function createSecureStorage() {
  return createStorage((key, value = '') => {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`Secure storage key "${key}" has a forbidden character.`);
    if (Buffer.byteLength(value) > 2048) throw new Error(`The secure storage value of "${key}" exceeds 2,048 bytes.`);
  });
}

/** A photo that encodes to `content`, by default a JPEG slip that no other test has used. */
export function createPickedPhoto(content: Uint8Array = createSlipJpeg()): PickedPhoto {
  return { width: 600, height: 800, encodeJpeg: async () => content, release() {} };
}

/** Pick a value with `fireEvent(screen.getByTestId('date-time-picker'), 'confirm', time)`. */
function TestDateTimePicker(props: DateTimePickerProps) {
  return <View testID="date-time-picker" {...props} />;
}

function createConnectivity() {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;
  return {
    subscribe(listener: (isConnected: boolean) => void) {
      listeners.add(listener);
      listener(isConnected);
      return () => void listeners.delete(listener);
    },
    setConnected(value: boolean) {
      isConnected = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

/** The device services, whose state persists across launches. The functions are Jest mocks, to assert on or to override. */
export function createDeviceDoubles(platform: string) {
  const restoreBrightness = jest.fn(async () => {});
  return {
    storage: createStorage(),
    secureStorage: createSecureStorage(),
    attachmentFiles: createMemoryFileStore((name) => `file:///documents/${name}`),
    cacheFiles: createMemoryFileStore((name) => `file:///cache/${name}`),
    connectivity: createConnectivity(),
    device: {
      name: 'Test phone',
      platform,
      appVersion: '1.0.0',
      locale: 'en',
      getRandomBytes: randomBytes,
    },
    photoPicker: {
      pick: jest.fn(async () => [createPickedPhoto()]),
      recoverInterruptedPick: jest.fn(async () => []),
    },
    fileExporter: {
      viewPdf: jest.fn(async () => {}),
      share: jest.fn(async () => {}),
      saveToFiles: jest.fn(async () => 'saved'),
      saveToGallery: jest.fn(async () => 'saved'),
    },
    system: {
      openUrl: jest.fn(async () => {}),
      openSettings: jest.fn(async () => {}),
      copyText: jest.fn(async () => {}),
      playHaptic: jest.fn(),
      setAppearance: jest.fn(),
    },
    brightness: { maximize: jest.fn(async () => restoreBrightness), restore: restoreBrightness },
    biometrics: {
      getEnrolledType: jest.fn(async () => null),
      authenticate: jest.fn(async () => true),
    },
    screenPrivacy: { setAppSwitcherHidden: jest.fn(async () => {}) },
    ...createPushDoubles(),
    DateTimePicker: TestDateTimePicker,
  };
}
