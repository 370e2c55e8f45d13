import { doc, updateDoc } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';

import type { Backend, PushGateway, SystemAlerts } from '@/services';

import type { PushPage } from './list-pushes';

const POLL_INTERVAL_MS = 2000;

/** Stands in for a push vendor's SDK: stores a push token on the device's document, and polls `listPushes`. */
export function createPollingPushGateway(
  { auth, firestore, functions }: Backend,
  alerts: SystemAlerts,
  pollIntervalMs = POLL_INTERVAL_MS,
): PushGateway {
  const listPushes = httpsCallable<{ afterTime: number | null }, PushPage>(functions, 'listPushes');
  let registration: { deviceId: string; afterTime: number } | undefined;

  async function pollOnce(handler: (payload: unknown) => void) {
    const polledRegistration = registration;
    if (!polledRegistration) return;
    const { data } = await listPushes({ afterTime: polledRegistration.afterTime });
    if (registration !== polledRegistration) return;
    polledRegistration.afterTime = data.serverTime;
    data.notifications.forEach((notification) => handler(notification));
  }

  return {
    ...alerts,

    async register(deviceId) {
      if (registration?.deviceId === deviceId) return;
      await auth.authStateReady();
      const { data } = await listPushes({ afterTime: null });
      await updateDoc(doc(firestore, 'devices', deviceId), { pushToken: `development-${deviceId}` });
      registration = { deviceId, afterTime: data.serverTime };
    },

    // The token needs no clearing: signing out deletes the device's document.
    async unregister() {
      registration = undefined;
      await alerts.dismissAllAlerts();
    },

    onReceive(handler) {
      let isPolling = false;
      const timer = setInterval(async () => {
        if (isPolling) return;
        isPolling = true;
        // A failed poll keeps its cursor, so the next one returns the same pushes.
        await Promise.allSettled([pollOnce(handler)]);
        isPolling = false;
      }, pollIntervalMs);
      return () => clearInterval(timer);
    },
  };
}
