// The documents of the test file's isolated project. tests/support/documents.ts reaches the shared project instead.
import './isolated-project';

import type { DocumentData } from 'firebase-admin/firestore';

import { firestore } from '../../../functions/src/core/database';
import type { DocumentChange } from '../../../functions/src/core/trigger';
import { createId } from '../../support/ids';

export { firestore };

afterAll(() => firestore.terminate());

export async function readDocument(path: string): Promise<DocumentData | undefined> {
  return (await firestore.doc(path).get()).data();
}

export async function findDocuments(collectionPath: string, field: string, value: unknown): Promise<DocumentData[]> {
  const { docs } = await firestore.collection(collectionPath).where(field, '==', value).get();
  return docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
}

/** Runs `write` and returns the change event that it would raise for `path`. */
export async function captureChange(path: string, write: () => Promise<unknown>): Promise<DocumentChange> {
  const before = await firestore.doc(path).get();
  await write();
  return { before, after: await firestore.doc(path).get() };
}

/** Merges `fields` into the document, creating it if necessary. */
export function writeDocument(path: string, fields: DocumentData): Promise<DocumentChange> {
  return captureChange(path, () => firestore.doc(path).set(fields, { merge: true }));
}

export function removeDocument(path: string): Promise<DocumentChange> {
  return captureChange(path, () => firestore.doc(path).delete());
}

/** Returns the new document's id, its path and its creation event. */
export async function createDocument(collectionPath: string, fields: DocumentData, id = createId()) {
  const path = `${collectionPath}/${id}`;
  return { id, path, change: await writeDocument(path, fields) };
}
