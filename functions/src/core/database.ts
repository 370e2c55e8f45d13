import { initializeApp } from 'firebase-admin/app';
import { type DocumentSnapshot, getFirestore } from 'firebase-admin/firestore';
import type { z } from 'zod';

export const firestore = getFirestore(initializeApp());

/** Returns null for a missing document, and throws ZodError for a malformed one. */
export function parseSnapshot<Schema extends z.ZodType>(
  schema: Schema,
  snapshot: DocumentSnapshot,
): z.output<Schema> | null {
  return snapshot.exists ? schema.parse({ ...snapshot.data(), id: snapshot.id }) : null;
}
