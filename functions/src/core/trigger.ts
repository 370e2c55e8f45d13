import { BANGKOK_TIME_ZONE } from '@chaikha/domain';
import type { DocumentSnapshot, Query } from 'firebase-admin/firestore';
import { onDocumentCreated, onDocumentDeleted, onDocumentWritten } from 'firebase-functions/firestore';
import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';
import { z } from 'zod';

import { parseSnapshot } from './database';
import { forEachPage } from './pages';

const TRIGGER_OPTIONS = { retry: true, timeoutSeconds: 540 };

export interface DocumentChange {
  before: DocumentSnapshot;
  after: DocumentSnapshot;
}

function logMalformedDocument(error: unknown, documentPath: string): void {
  if (!(error instanceof z.ZodError)) throw error;
  logger.error(`Skipped ${documentPath}: it or a document that it references is malformed.`, z.prettifyError(error));
}

/** Runs `handler`, and logs a ZodError instead of throwing it: a retry cannot repair a malformed document. */
async function skipIfMalformed(documentPath: string, handler: () => Promise<void>): Promise<void> {
  await handler().catch((error) => logMalformedDocument(error, documentPath));
}

/** Returns null for a missing document, and logs and returns null for a malformed one. */
export function parseSnapshotOrSkip<Schema extends z.ZodType>(schema: Schema, snapshot: DocumentSnapshot) {
  try {
    return parseSnapshot(schema, snapshot);
  } catch (error) {
    logMalformedDocument(error, snapshot.ref.path);
    return null;
  }
}

/** Runs `handler` on every result of `query`, concurrently within a page. A malformed document stops no other. */
export function processEachDocument(query: Query, handler: (snapshot: DocumentSnapshot) => Promise<void>) {
  return forEachPage(query, (snapshots) =>
    Promise.all(snapshots.map((snapshot) => skipIfMalformed(snapshot.ref.path, () => handler(snapshot)))),
  );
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
