import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { getRandomBytes } from 'expo-crypto';
import * as Device from 'expo-device';
import { Paths } from 'expo-file-system';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import * as Linking from 'expo-linking';
import { getLocales } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';
import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import { createAuthStorage } from '../auth-storage';
import { createBackend } from '../backend';
import { createInboxPushGateway } from '../inbox-push-gateway';
import type { KeyValueStorage, Services, SystemActions } from '../types';
import { biometrics } from './biometrics';
import { brightness, screenPrivacy } from './display';
import { fileExporter } from './file-exporter';
import { createFileStore } from './file-store';
import { PhoneDateTimePicker } from './PhoneDateTimePicker';
import { photoPicker } from './photo-picker';
import { createSystemAlerts } from './system-alerts';

// A token refresh may write while the phone is locked, and a backup must not carry the session to another phone.
const SECURE_STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const secureStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, SECURE_STORE_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, SECURE_STORE_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, SECURE_STORE_OPTIONS),
};

const system: SystemActions = {
  openUrl: async (url) => void (await Linking.openURL(url)),
  openSettings: Linking.openSettings,
  copyText: async (text) => void (await setStringAsync(text)),
  playHaptic: (type) =>
    void notificationAsync(type === 'success' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error),
};

export function createPhoneServices(firebaseOptions: FirebaseOptions): Services {
  // By default NetInfo polls a Google address on iOS. The session listener already shows whether our server answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const authPersistence = getReactNativePersistence(createAuthStorage(secureStorage));
  const backend = createBackend(initializeApp(firebaseOptions), authPersistence);

  return {
    backend,
    storage: AsyncStorage,
    secureStorage,
    attachmentFiles: createFileStore(Paths.document, 'attachments'),
    cacheFiles: createFileStore(Paths.cache, 'media'),
    connectivity: {
      subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
    },
    device: {
      name: Device.modelName ?? Platform.OS,
      platform: Platform.OS,
      appVersion: Constants.expoConfig?.version ?? '',
      locale: getLocales()[0].languageCode === 'th' ? 'th' : 'en',
      getRandomBytes,
    },
    photoPicker,
    fileExporter,
    system,
    brightness,
    biometrics,
    screenPrivacy,
    pushGateway: createInboxPushGateway(backend, createSystemAlerts()),
    DateTimePicker: PhoneDateTimePicker,
  };
}
