import { onSnapshot } from 'firebase/firestore';

import { buildQuery } from '@/api';

import { createArrivalDetector } from './arrival-detector';
import type { PushGateway, SystemAlerts } from './push';
import type { Backend } from './types';
import { defineUnreadNotifications } from './unread-notifications';

/** The release gateway. Without a push vendor it watches the inbox, so it delivers only while the app runs. */
export function createInboxPushGateway({ auth, firestore }: Backend, alerts: SystemAlerts): PushGateway {
  const handlers = new Set<(payload: unknown) => void>();
  let stopListener: (() => void) | undefined;

  return {
    ...alerts,

    async register() {
      await auth.authStateReady();
      if (stopListener || !auth.currentUser) return;

      const definition = defineUnreadNotifications(auth.currentUser.uid);
      const detectArrivals = createArrivalDetector(definition.limit);
      stopListener = onSnapshot(
        buildQuery(firestore, definition),
        { includeMetadataChanges: true },
        ({ docs, metadata }) => {
          if (metadata.fromCache) return;
          const rows = docs.flatMap((row) => definition.schema.safeParse({ ...row.data(), id: row.id }).data ?? []);
          for (const arrival of detectArrivals(rows)) handlers.forEach((handler) => handler(arrival));
        },
        () => (stopListener = undefined),
      );
    },

    async unregister() {
      stopListener?.();
      stopListener = undefined;
      await alerts.dismissAllAlerts();
    },

    onReceive(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}
