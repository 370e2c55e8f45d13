import { type Notification, notificationSchema } from '@chaikha/domain';

import type { ListDefinition } from '@/api';
import { BADGE_QUERY_LIMIT } from '@/components/CountBadge';

/** Shared by the bell and the release push gateway: Firestore reads once for all listeners of an identical query. */
export function defineUnreadNotifications(userId: string): ListDefinition<Notification> {
  return {
    scopeId: userId,
    path: 'notifications',
    name: 'unread',
    filters: [
      ['userId', '==', userId],
      ['read', '==', false],
    ],
    orderBy: ['createdAt', 'desc'],
    limit: BADGE_QUERY_LIMIT,
    schema: notificationSchema,
    isPersisted: true,
  };
}
