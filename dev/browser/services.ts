import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { browserLocalPersistence } from 'firebase/auth';

import type { Connectivity, LocalFile, Services } from '@/services';
import { createBackend } from '@/services/backend';
import { createInboxPushGateway } from '@/services/inbox-push-gateway';

import { createMemoryFileStore } from '../client/memory-file-store';
import { createBannerAlerts } from './banner-alerts';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { applyStoredFontScale } from './font-scale';
import { photoPicker } from './photo-picker';

const MIME_TYPE_BY_EXTENSION: Record<string, string> = { '.pdf': 'application/pdf', '.png': 'image/png' };

function createBlobUrl(name: string, content: Uint8Array): string {
  const type = MIME_TYPE_BY_EXTENSION[name.slice(-4)] ?? 'image/jpeg';
  return URL.createObjectURL(new Blob([new Uint8Array(content)], { type }));
}

async function downloadFile({ url, name }: LocalFile): Promise<'saved'> {
  Object.assign(document.createElement('a'), { href: url, download: name }).click();
  return 'saved';
}

const connectivity: Connectivity = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportState = () => listener(navigator.onLine);
    for (const type of ['online', 'offline']) addEventListener(type, reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};

/** Stand-ins for the phone's services. Files live in memory, so a reload drops downloads and draft photos. */
export function createBrowserServices(firebaseOptions: FirebaseOptions): Services {
  applyStoredFontScale();
  const backend = createBackend(initializeApp(firebaseOptions), browserLocalPersistence);
  return {
    backend,
    storage: AsyncStorage,
    secureStorage: AsyncStorage,
    attachmentFiles: createMemoryFileStore(createBlobUrl),
    cacheFiles: createMemoryFileStore(createBlobUrl),
    connectivity,
    device: {
      name: 'Browser preview',
      platform: 'web',
      appVersion: Constants.expoConfig?.version ?? '',
      locale: navigator.language.startsWith('th') ? 'th' : 'en',
      getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    },
    photoPicker,
    fileExporter: {
      viewPdf: async ({ url }) => void open(url),
      share: async (file) => void (await downloadFile(file)),
      saveToFiles: downloadFile,
      saveToGallery: downloadFile,
    },
    system: {
      openUrl: async (url) => void open(url),
      openSettings: async () => alert('On a phone, this opens the app’s page in Settings.'),
      copyText: (text) => navigator.clipboard.writeText(text),
      playHaptic() {},
      setAppearance() {},
    },
    brightness: { maximize: async () => async () => {} },
    biometrics: { getEnrolledType: async () => 'fingerprint', authenticate: async ({ prompt }) => confirm(prompt) },
    screenPrivacy: { setAppSwitcherHidden: async () => {} },
    pushGateway: createInboxPushGateway(backend, createBannerAlerts()),
    DateTimePicker: BrowserDateTimePicker,
  };
}
