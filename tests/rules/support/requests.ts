import {
  collection,
  deleteDoc,
  doc,
  type DocumentData,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
  where,
  type WhereFilterOp,
} from 'firebase/firestore';

import type { Actor } from './estate';

export type Filter = [field: string, operator: WhereFilterOp, value: unknown];

export function getDocumentAs(actor: Actor, path: string) {
  return getDocFromServer(doc(actor.firestore, path));
}

export function listDocumentsAs(actor: Actor, collectionPath: string, filters: Filter[] = []) {
  const constraints = filters.map((filter) => where(...filter));
  return getDocsFromServer(query(collection(actor.firestore, collectionPath), ...constraints));
}

/** A field whose value is undefined is left out. */
export function setDocumentAs(actor: Actor, path: string, data: DocumentData) {
  const definedEntries = Object.entries(data).filter(([, value]) => value !== undefined);
  return setDoc(doc(actor.firestore, path), Object.fromEntries(definedEntries));
}

export function updateDocumentAs(actor: Actor, path: string, changes: DocumentData) {
  return updateDoc(doc(actor.firestore, path), changes);
}

export function deleteDocumentAs(actor: Actor, path: string) {
  return deleteDoc(doc(actor.firestore, path));
}
