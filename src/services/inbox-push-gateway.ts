import type { Notification } from '@chaikha/domain';
import { onSnapshot } from 'firebase/firestore';

import { buildQuery } from '@/api';

import type { PushGateway, SystemAlerts } from './push';
import type { Backend } from './types';
import { defineUnreadNotifications } from './unread-notifications';

/**
 * Returns the function that takes each result of the unread query, newest first, and returns the notifications created
 * since its first result, oldest first. It needs no clock.
 */
export function createArrivalDetector(queryLimit = Infinity) {
  const seenIds = new Set<string>();
  let isFirstResult = true;
  // When a notification is read, an older one moves into a full result. That one is not an arrival.
  let cutoffTime = 0;

  return (rows: Notification[]): Notification[] => {
    const arrivals = isFirstResult ? [] : rows.filter((row) => !seenIds.has(row.id) && row.createdAt > cutoffTime);
    isFirstResult = false;
    for (const row of rows) seenIds.add(row.id);
    cutoffTime = Math.max(cutoffTime, rows[queryLimit - 1]?.createdAt ?? 0);
    return arrivals.reverse();
  };
}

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
