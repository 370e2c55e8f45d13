import { type FirebaseApp, FirebaseError } from 'firebase/app';
import {
  collection,
  deleteDoc,
  doc,
  type DocumentData,
  getCount,
  getDoc,
  getFirestore,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore/lite';

import type { ListDefinition, Row } from './definitions';
import { AppError, applyTimeout, getErrorReason } from './errors';

/** The Lite SDK reports a network failure as `unknown`. */
const TRANSIENT_CODES = [
  'unknown',
  'aborted',
  'deadline-exceeded',
  'internal',
  'resource-exhausted',
  'unauthenticated',
];

async function awaitResponse<Result>(request: Promise<Result>): Promise<Result> {
  try {
    return await applyTimeout(request);
  } catch (error) {
    throw error instanceof FirebaseError && TRANSIENT_CODES.includes(error.code) ? new AppError('unreachable') : error;
  }
}

/**
 * Firestore through the Lite SDK, which sends each operation as one request. The full SDK would hold a plain write and
 * commit it long after its failure was shown, and it stalls every listener for as long as a transaction's commit hangs.
 */
export function createRestClient(app: FirebaseApp) {
  const firestore = getFirestore(app);
  const getDocument = (path: string) => awaitResponse(getDoc(doc(firestore, path)));

  return {
    getDocument,

    /** Creates the document at `path` unless it exists, so that a retry after a lost response creates nothing twice. */
    async createDocumentOnce(path: string, fields: DocumentData) {
      try {
        await awaitResponse(setDoc(doc(firestore, path), { ...fields, createdAt: serverTimestamp() }));
      } catch (error) {
        // After an earlier attempt has committed, this write is an update, which the rules deny.
        const isDenied = getErrorReason(error) === 'permission_denied';
        if (!isDenied || !(await getDocument(path)).exists()) throw error;
      }
    },

    deleteDocument: (path: string) => awaitResponse(deleteDoc(doc(firestore, path))),

    /** Counts up to `maxCount` documents for the price of one read. */
    async countDocuments(definition: ListDefinition<Row>, maxCount: number): Promise<number> {
      const documents = query(
        collection(firestore, definition.path),
        ...definition.filters.map((filter) => where(...filter)),
        ...(definition.orderBy ? [orderBy(...definition.orderBy)] : []),
        limit(maxCount),
      );
      return (await awaitResponse(getCount(documents))).data().count;
    },
  };
}

export type RestClient = ReturnType<typeof createRestClient>;
