import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { getRandomBytes } from 'expo-crypto';
import * as Device from 'expo-device';
import { Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import { createAuthStorage } from '../auth-storage';
import { createBackend } from '../backend';
import { createInboxPushGateway } from '../inbox-push-gateway';
import type { Services } from '../types';
import { biometrics } from './biometrics';
import { brightness } from './brightness';
import { fileExporter } from './file-exporter';
import { createFileStore } from './file-store';
import { PhoneDateTimePicker } from './PhoneDateTimePicker';
import { photoPicker } from './photo-picker';
import { screenPrivacy } from './screen-privacy';
import { secureStorage } from './secure-storage';
import { systemActions } from './system-actions';
import { createSystemAlerts } from './system-alerts';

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
    system: systemActions,
    brightness,
    biometrics,
    screenPrivacy,
    pushGateway: createInboxPushGateway(backend, createSystemAlerts()),
    DateTimePicker: PhoneDateTimePicker,
  };
}
