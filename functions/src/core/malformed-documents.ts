import type { DocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import { parseSnapshot } from './database';

function logMalformedDocument(error: unknown, documentPath: string): void {
  if (!(error instanceof z.ZodError)) throw error;
  logger.error(`Skipped ${documentPath}: it or a document that it references is malformed.`, z.prettifyError(error));
}

/** Runs `handler`, and logs a ZodError instead of throwing it: a retry cannot repair a malformed document. */
export async function skipIfMalformed(documentPath: string, handler: () => Promise<void>): Promise<void> {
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
