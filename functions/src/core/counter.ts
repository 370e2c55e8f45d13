import { DAY_MS } from '@chaikha/domain';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

/** A rate-limit count. A TTL policy on `expiresAt` removes the document, up to a day after it has stopped counting. */
interface Counter {
  count: number;
  expiresAt: Date;
}

/** A missing or expired counter starts again at 0 and lasts `windowMs`. */
export async function readCounter(
  transaction: Transaction,
  reference: DocumentReference,
  currentTime: Date,
  windowMs: number,
): Promise<Counter> {
  const snapshot = await transaction.get(reference);
  const expiresAt: Date | undefined = snapshot.get('expiresAt')?.toDate();
  if (expiresAt && expiresAt > currentTime) return { count: snapshot.get('count'), expiresAt };
  return { count: 0, expiresAt: new Date(currentTime.getTime() + windowMs) };
}

/** Increments a 24-hour counter, or returns false when it has reached `limit`. */
export async function consumeDailyQuota(
  transaction: Transaction,
  reference: DocumentReference,
  limit: number,
  currentTime: Date,
): Promise<boolean> {
  const counter = await readCounter(transaction, reference, currentTime, DAY_MS);
  if (counter.count >= limit) return false;
  transaction.set(reference, { ...counter, count: counter.count + 1 });
  return true;
}

export function getSecondsUntil(time: Date | number, currentTime: Date): number {
  return Math.ceil((time.valueOf() - currentTime.getTime()) / 1000);
}
