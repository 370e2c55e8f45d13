import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { OfficeError } from './office-error';

/** Throws `not_found` when the document does not exist. */
export function requireDocument(snapshot: DocumentSnapshot): DocumentSnapshot {
  if (!snapshot.exists) throw new OfficeError('not_found', `${snapshot.ref.path} does not exist.`);
  return snapshot;
}

export function parseDocument<Schema extends z.ZodType>(schema: Schema, snapshot: DocumentSnapshot): z.output<Schema> {
  return schema.parse({ ...requireDocument(snapshot).data(), id: snapshot.id });
}
