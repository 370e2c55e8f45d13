import { NOTIFICATION_KIND_BY_EVENT_TYPE, type Notification } from '@chaikha/domain';

import { createDocuments, listDocuments } from './documents';
import { createId } from './ids';
import { waitUntil } from './wait';

type Recipient = Pick<Notification, 'userId' | 'projectId' | 'unitId'>;

/** An unread notification about a package that does not exist, unless `fields` say otherwise. */
export function buildNotification({ userId, projectId, unitId }: Recipient, fields: Partial<Notification> = {}) {
  const { eventType = 'package_arrived' } = fields;
  const kind = NOTIFICATION_KIND_BY_EVENT_TYPE[eventType];
  const defaults = { id: createId(), refId: createId(), title: 'Flash Express', read: false, createdAt: Date.now() };
  return { ...defaults, userId, projectId, unitId, kind, eventType, ...fields };
}

export function storeNotifications(notifications: Notification[]) {
  const documents = notifications.map((fields) => ({ ...fields, createdAt: new Date(fields.createdAt) }));
  return createDocuments('notifications', documents);
}

/** Resolves once the polling gateway has registered one of the user's devices. */
export function waitForPushToken(userId: string) {
  return waitUntil(async () => (await listDocuments('devices', { userId })).some((device) => device.pushToken));
}
