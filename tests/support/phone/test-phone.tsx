import { render, screen } from '@testing-library/react-native';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { initializeFirestore } from 'firebase/firestore';
import { Platform } from 'react-native';

import type { Backend, PushGateway, Services, SystemAlerts } from '@/services';
import { createAuthStorage } from '@/services/auth-storage';
import { createBackend } from '@/services/backend';
import { Root } from '@/shell/Root';

import { signInWithoutCode } from '../../../dev/client/demo-sign-in';
import { connectToEmulators, DEMO_FIREBASE_OPTIONS } from '../../../dev/client/emulators';
import { LOOPBACK_HOST } from '../../../dev/environment';
import { ports } from '../emulators';
import { createId } from '../ids';
import { waitUntil } from '../wait';
import { firestoreUsage } from './firestore-usage';
import { injectFault } from './network';
import { closeApp, registerRunningApp } from './running-app';
import { prepareLaunch } from './system-events';
import { createDeviceDoubles } from './test-doubles';

interface PhoneOptions {
  /** By default the phone receives only what a test passes to `phone.push.receive`. */
  createPushGateway?(backend: Backend, alerts: SystemAlerts): PushGateway;
}

/** A phone with the real app on it, connected to the emulators. One phone's app runs at a time. */
export function createPhone({ createPushGateway }: PhoneOptions = {}) {
  const doubles = createDeviceDoubles(Platform.OS);
  // Firebase Auth files its stored user under the app's name.
  const appName = createId();
  let services: Services;
  let networkFaultRemovers: (() => void)[] = [];

  return {
    ...doubles,
    getServices: () => services,

    /** Starts the app, closing it first if it is running. */
    async launch(launchUrl = 'chaikha:///') {
      await closeApp();
      const firebaseApp = initializeApp(DEMO_FIREBASE_OPTIONS, appName);
      // xhr2 cannot stream a response. The SDK's detection of that needs an exact clock, and setPhoneClock fakes it.
      initializeFirestore(firebaseApp, { experimentalForceLongPolling: true });
      const backend = createBackend(firebaseApp, getReactNativePersistence(createAuthStorage(doubles.secureStorage)));
      const pushGateway = createPushGateway?.(backend, doubles.pushGateway) ?? doubles.pushGateway;
      services = { ...doubles, pushGateway, backend: connectToEmulators(backend, LOOPBACK_HOST, ports) };
      firestoreUsage.deliveredPaths = [];
      prepareLaunch(launchUrl);
      registerRunningApp({ firebaseApp, unmount: render(<Root services={services} />).unmount });
    },

    /** Signs in from Welcome, without the e-mailed code. */
    async signIn({ email }: { email: string }) {
      await screen.findByRole('heading', { name: 'Chaikha' });
      await signInWithoutCode(services, email);
    },

    /** Also fails the app's requests. The test's own office and database calls keep working. */
    setOnline(isOnline: boolean) {
      networkFaultRemovers.forEach((removeFault) => removeFault());
      const appUrlParts = [`${ports.auth}/`, `${ports.functions}/`, '/channel'];
      networkFaultRemovers = isOnline
        ? []
        : appUrlParts.map((urlPart) => injectFault(urlPart, 'drop_request', Infinity));
      doubles.connectivity.setConnected(isOnline);
    },

    /** Resolves once `text` is in storage, which is when it would survive a restart. */
    waitForStoredText: (text: string) =>
      waitUntil(() => [...doubles.storage.items.values()].some((value) => value.includes(text))),
  };
}

export type Phone = ReturnType<typeof createPhone>;

/** Launches a new phone signed in as `resident`, and resolves once Home is showing. */
export async function launchAs(resident: { email: string }, phone = createPhone()): Promise<Phone> {
  await phone.launch();
  await phone.signIn(resident);
  await screen.findByRole('tab', { selected: true });
  return phone;
}
