import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { Services } from '@/services';

import { getPorts } from '../environment';
import { createPollingPushGateway } from '../push/polling-push-gateway';
import { connectToEmulators, DEMO_FIREBASE_OPTIONS } from './emulators';

// Each is loaded only on its own platform, because it imports modules that throw on the other.
async function createPlatformServices(): Promise<Services> {
  return Platform.OS === 'web'
    ? (await import('../browser/services')).createBrowserServices(DEMO_FIREBASE_OPTIONS)
    : (await import('@/services/phone')).createPhoneServices(DEMO_FIREBASE_OPTIONS);
}

export async function createDevelopmentServices(): Promise<Services> {
  // The emulators run on the machine that serves the bundle, at the same offset from their default ports.
  const bundleUrl = new URL(`http://${Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri}`);
  const ports = getPorts(Number(bundleUrl.port) - getPorts(0).preview);

  const services = await createPlatformServices();
  const backend = connectToEmulators(services.backend, bundleUrl.hostname, ports);
  // Only delivery is replaced: the platform's gateway still shows the alerts and reports their taps.
  return { ...services, backend, pushGateway: createPollingPushGateway(backend, services.pushGateway) };
}
