import { BANGKOK_TIME_ZONE } from '@chaikha/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { onDocumentCreated, onDocumentDeleted, onDocumentWritten } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { skipIfMalformed } from './malformed-documents';

const TRIGGER_OPTIONS = { retry: true, timeoutSeconds: 540 };

export interface DocumentChange {
  before: DocumentSnapshot;
  after: DocumentSnapshot;
}

function createEventHandler<Data>(handler: (data: Data) => Promise<void>) {
  return async ({ data, document }: { data: Data | undefined; document: string }) => {
    if (data) await skipIfMalformed(document, () => handler(data));
  };
}

export function defineCreateTrigger(document: string, handler: (snapshot: DocumentSnapshot) => Promise<void>) {
  return onDocumentCreated({ ...TRIGGER_OPTIONS, document }, createEventHandler(handler));
}

export function defineDeleteTrigger(document: string, handler: (snapshot: DocumentSnapshot) => Promise<void>) {
  return onDocumentDeleted({ ...TRIGGER_OPTIONS, document }, createEventHandler(handler));
}

export function defineWriteTrigger(document: string, handler: (change: DocumentChange) => Promise<void>) {
  return onDocumentWritten({ ...TRIGGER_OPTIONS, document }, createEventHandler(handler));
}

/** Runs `handler` every day at `clockTime` (`HH:mm`) in Bangkok. A failed run is retried, so it must be idempotent. */
export function defineDailyJob(clockTime: string, handler: (currentTime: Date) => Promise<void>) {
  return onSchedule(
    { schedule: `every day ${clockTime}`, timeZone: BANGKOK_TIME_ZONE, retryCount: 3, timeoutSeconds: 1800 },
    () => handler(new Date()),
  );
}
