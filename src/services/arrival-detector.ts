import type { Notification } from '@chaikha/domain';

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
