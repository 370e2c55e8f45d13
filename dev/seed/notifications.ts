import { NOTIFICATION_KIND_BY_EVENT_TYPE, type Notification } from '@chaikha/domain';
import type { Firestore } from 'firebase-admin/firestore';

import type { Member } from './residents';

/** Imported records send no notification, so the seed writes the inbox's history itself, with the records' times. */
export async function createNotification(
  firestore: Firestore,
  { userId, projectId, unitId }: Member,
  notification: Pick<Notification, 'eventType' | 'refId' | 'title' | 'read' | 'createdAt'>,
): Promise<void> {
  const kind = NOTIFICATION_KIND_BY_EVENT_TYPE[notification.eventType];
  await firestore.collection('notifications').add({
    ...notification,
    userId,
    projectId,
    unitId: kind === 'announcement' ? null : unitId,
    kind,
    createdAt: new Date(notification.createdAt),
  });
}
