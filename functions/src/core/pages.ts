import type {
  DocumentData,
  DocumentSnapshot,
  Query,
  QueryDocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';

import { firestore } from './database';
import { skipIfMalformed } from './malformed-documents';

const PAGE_SIZE = 100;

/** Passes every result of `query` to `handler`, a page at a time, so that memory use does not grow with the result. */
export async function forEachPage(
  query: Query,
  handler: (documents: QueryDocumentSnapshot[]) => Promise<unknown>,
): Promise<void> {
  let pageQuery = query.limit(PAGE_SIZE);
  for (;;) {
    const { docs } = await pageQuery.get();
    if (docs.length > 0) await handler(docs);
    if (docs.length < PAGE_SIZE) return;
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }
}

/** Runs `handler` on every result of `query`, concurrently within a page. A malformed document stops no other. */
export function processEachDocument(query: Query, handler: (snapshot: DocumentSnapshot) => Promise<void>) {
  return forEachPage(query, (snapshots) =>
    Promise.all(snapshots.map((snapshot) => skipIfMalformed(snapshot.ref.path, () => handler(snapshot)))),
  );
}

/** Rereads each page in a transaction, so that `write` sees current data and skips what was deleted meanwhile. */
export function writeEachDocument(
  query: Query,
  write: (transaction: Transaction, document: DocumentSnapshot) => void,
): Promise<void> {
  return forEachPage(query, (documents) =>
    firestore.runTransaction(async (transaction) => {
      const currentDocuments = await transaction.getAll(...documents.map((document) => document.ref));
      for (const document of currentDocuments) if (document.exists) write(transaction, document);
    }),
  );
}

export function deleteEachDocument(query: Query): Promise<void> {
  return writeEachDocument(query, (transaction, document) => transaction.delete(document.ref));
}

export function updateEachDocument(query: Query, fields: DocumentData): Promise<void> {
  return writeEachDocument(query, (transaction, document) => transaction.update(document.ref, fields));
}
