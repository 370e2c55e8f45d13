import { type Notification, notificationSchema } from '@chaikha/domain';
import type { DecodedIdToken } from 'firebase-admin/auth';
import { z } from 'zod';

import { requireSession } from '../../functions/src/core/access';
import { parseRequestData } from '../../functions/src/core/callable';
import { firestore, parseSnapshot } from '../../functions/src/core/database';

const PAGE_SIZE = 20;

const inputSchema = z.object({ afterTime: z.int().min(0).max(Date.UTC(9999, 0)).nullish() });

export interface PushPage {
  /** Oldest first. */
  notifications: Notification[];
  /** The next poll's `afterTime`: every notification up to and including this millisecond has been returned. */
  serverTime: number;
}

/** Stands in for a push vendor. A null `afterTime` starts polling from now. */
export async function listPushes(data: unknown, token: DecodedIdToken | undefined): Promise<PushPage> {
  const caller = await firestore.runTransaction((transaction) => requireSession(transaction, token), {
    readOnly: true,
  });
  const { afterTime } = parseRequestData(inputSchema, data);
  const device = await firestore.doc(`devices/${caller.deviceId}`).get();
  // The current millisecond can still receive writes.
  const lastCompleteTime = device.readTime.toMillis() - 1;
  if (typeof afterTime !== 'number' || !device.get('pushToken'))
    return { notifications: [], serverTime: lastCompleteTime };

  const getQueryUntil = (endTime: number) =>
    firestore
      .collection('notifications')
      .where('userId', '==', caller.userId)
      .where('createdAt', '>=', new Date(afterTime + 1))
      .where('createdAt', '<', new Date(endTime + 1))
      .orderBy('createdAt');

  let serverTime = lastCompleteTime;
  let page = await getQueryUntil(serverTime).limit(PAGE_SIZE).get();
  if (page.size === PAGE_SIZE) {
    // A full page is extended to the end of its last millisecond, because the cursor cannot point inside one.
    serverTime = page.docs.at(-1)?.get('createdAt').toMillis();
    page = await getQueryUntil(serverTime).get();
  }
  return { notifications: page.docs.flatMap((row) => parseSnapshot(notificationSchema, row) ?? []), serverTime };
}
