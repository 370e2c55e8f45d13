import { notificationSchema } from '@chaikha/domain';
import { doc, type Firestore, getDocsFromServer, writeBatch } from 'firebase/firestore';

import { applyTimeout, buildQuery, useApi, useLiveQuery, usePagedQuery } from '@/api';
import { useServices } from '@/services';
import { defineUnreadNotifications } from '@/services/unread-notifications';
import { useSession } from '@/session';

// The rules look up the session for each write, and a batch may look up 20 documents.
const BATCH_SIZE = 20;

/** Every home's notifications, newest first. */
export function useNotifications() {
  const { userId } = useSession();
  return usePagedQuery({
    scopeId: userId,
    path: 'notifications',
    name: 'all',
    filters: [['userId', '==', userId]],
    orderBy: ['createdAt', 'desc'],
    schema: notificationSchema,
    isPersisted: true,
  });
}

/** At most BADGE_QUERY_LIMIT. */
export function useUnreadCount(): number {
  return useLiveQuery(defineUnreadNotifications(useSession().userId)).data?.length ?? 0;
}

export function useUnreadChatNotifications(chatId: string) {
  const { userId } = useSession();
  return useLiveQuery({
    scopeId: userId,
    path: 'notifications',
    name: `unread:${chatId}`,
    filters: [
      ['userId', '==', userId],
      ['refId', '==', chatId],
      ['read', '==', false],
    ],
    limit: BATCH_SIZE,
    schema: notificationSchema,
  });
}

function writeReadFlags(firestore: Firestore, notifications: readonly { id: string }[]): Promise<void> {
  const batch = writeBatch(firestore);
  for (const { id } of notifications) batch.update(doc(firestore, 'notifications', id), { read: true });
  return applyTimeout(batch.commit());
}

/** Marking a notification read also removes its alert from the phone's notification centre. */
export function useReadActions() {
  const { firestore } = useApi();
  const { pushGateway } = useServices();
  const { userId } = useSession();

  /** Takes at most BATCH_SIZE notifications. */
  function markRead(notifications: readonly { id: string }[]): Promise<void> {
    void Promise.allSettled(notifications.map(({ id }) => pushGateway.dismissAlert(id)));
    return writeReadFlags(firestore, notifications);
  }

  async function markAllRead(): Promise<void> {
    void Promise.allSettled([pushGateway.dismissAllAlerts()]);
    const unreadQuery = buildQuery(firestore, { ...defineUnreadNotifications(userId), limit: BATCH_SIZE });
    let hasMore = true;
    while (hasMore) {
      const { docs } = await applyTimeout(getDocsFromServer(unreadQuery));
      await writeReadFlags(firestore, docs);
      hasMore = docs.length === BATCH_SIZE;
    }
  }

  return { markRead, markAllRead };
}
