// Import this first. It replaces the native side of the Expo modules that the release entry uses in this test.
import { randomBytes as mockRandomBytes } from 'node:crypto';

import { createSecureStorage as mockCreateSecureStorage } from '../../support/phone/test-doubles';

const mockFileContentByUri = new Map<string, Uint8Array>();

export const fileContentByUri = mockFileContentByUri;

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock('expo-crypto', () => ({ getRandomBytes: mockRandomBytes }));

jest.mock('expo-device', () => ({ modelName: 'iPhone 17' }));

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));

jest.mock('expo-media-library', () => ({}));

jest.mock('expo-secure-store', () => {
  const { getItem, setItem, removeItem } = mockCreateSecureStorage();
  return { getItemAsync: getItem, setItemAsync: setItem, deleteItemAsync: removeItem };
});

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: async () => null,
}));

// Saves a copy of the source file instead of re-encoding it.
jest.mock('expo-image-manipulator', () => {
  function manipulate(sourceUri: string) {
    async function saveAsync() {
      mockFileContentByUri.set(`${sourceUri}.jpg`, mockFileContentByUri.get(sourceUri)!);
      return { uri: `${sourceUri}.jpg` };
    }
    return { resize: () => ({ renderAsync: async () => ({ saveAsync, release() {} }), release() {} }) };
  }
  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
});

jest.mock('expo-file-system', () => {
  const joinUri = (parts) => parts.map((part) => part.uri ?? part).join('/');

  class File {
    uri: string;
    constructor(...parts) {
      this.uri = joinUri(parts);
    }
    get name() {
      return this.uri.split('/').at(-1);
    }
    get exists() {
      return mockFileContentByUri.has(this.uri);
    }
    get size() {
      return mockFileContentByUri.get(this.uri)!.byteLength;
    }
    bytes = async () => mockFileContentByUri.get(this.uri);
    write = (content: Uint8Array) => mockFileContentByUri.set(this.uri, content);
    delete = () => mockFileContentByUri.delete(this.uri);
    moveSync(destination: File) {
      destination.write(mockFileContentByUri.get(this.uri)!);
      this.delete();
    }
  }

  class Directory {
    uri: string;
    exists = false;
    constructor(...parts) {
      this.uri = joinUri(parts);
    }
    create = () => (this.exists = true);
    list = () => [...mockFileContentByUri.keys()].filter((uri) => uri.startsWith(this.uri)).map((uri) => new File(uri));
  }

  return { File, Directory, Paths: { document: 'file:///documents', cache: 'file:///cache' } };
});

jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: async () => ({ status: 'granted', canAskAgain: true }),
  scheduleNotificationAsync: jest.fn(async () => {}),
  dismissNotificationAsync: jest.fn(async () => {}),
  dismissAllNotificationsAsync: jest.fn(async () => {}),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse: jest.fn(),
}));
