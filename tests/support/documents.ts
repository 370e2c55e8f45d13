import { initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  type DocumentData,
  getDoc,
  getDocs,
  getFirestore,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore/lite';

import { DEMO_PROJECT_ID, LOOPBACK_HOST } from '../../dev/environment';
import { ports } from './emulators';
import { createId } from './ids';
import { waitUntil } from './wait';

export { serverTimestamp } from 'firebase/firestore/lite';

// The SDK logs a warning for each denied request, which many tests expect.
setLogLevel('silent');

const BATCH_SIZE = 500;

type StoredDocument = DocumentData & { id: string };

/** Returns document operations that run with `token`'s identity. Write times as Date; they are read as Timestamp. */
export function connectDocuments(token: string) {
  const firestore = getFirestore(initializeApp({ projectId: DEMO_PROJECT_ID }, createId()));
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, ports.firestore, { mockUserToken: token });

  return {
    /** Resolves to null when the document does not exist. */
    async getDocument(path: string): Promise<StoredDocument | null> {
      const snapshot = await getDoc(doc(firestore, path));
      return snapshot.exists() ? { ...snapshot.data(), id: snapshot.id } : null;
    },

    /** Lists the documents whose fields equal those of `filters`. */
    async listDocuments(collectionPath: string, filters: DocumentData = {}): Promise<StoredDocument[]> {
      const constraints = Object.entries(filters).map(([field, value]) => where(field, '==', value));
      const { docs } = await getDocs(query(collection(firestore, collectionPath), ...constraints));
      return docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
    },

    setDocument: (path: string, data: DocumentData) => setDoc(doc(firestore, path), data),
    updateDocument: (path: string, data: DocumentData) => updateDoc(doc(firestore, path), data),
    deleteDocument: (path: string) => deleteDoc(doc(firestore, path)),

    /** Writes in batches. A record's `id` becomes its document id. Resolves to the ids in order. */
    async createDocuments(collectionPath: string, records: DocumentData[]): Promise<string[]> {
      const ids: string[] = [];
      for (let startIndex = 0; startIndex < records.length; startIndex += BATCH_SIZE) {
        const batch = writeBatch(firestore);
        for (const { id = createId(), ...data } of records.slice(startIndex, startIndex + BATCH_SIZE)) {
          batch.set(doc(firestore, collectionPath, id), data);
          ids.push(id);
        }
        await batch.commit();
      }
      return ids;
    },
  };
}

// The emulator lets the token "owner" bypass the rules.
export const { getDocument, listDocuments, setDocument, updateDocument, deleteDocument, createDocuments } =
  connectDocuments('owner');

/** Resolves to the document once it exists and satisfies `predicate`. */
export function waitForDocument(path: string, predicate: (document: StoredDocument) => unknown = () => true) {
  return waitUntil(
    async () => {
      const document = await getDocument(path);
      return document && predicate(document) ? document : null;
    },
    { description: `${path} to satisfy ${predicate}` },
  );
}

/** Resolves to the documents that match `filters` once there are at least `minCount`. */
export function waitForDocuments(collectionPath: string, filters: DocumentData, minCount = 1) {
  return waitUntil(
    async () => {
      const documents = await listDocuments(collectionPath, filters);
      return documents.length >= minCount && documents;
    },
    { description: `${minCount} of ${collectionPath} matching ${JSON.stringify(filters)}` },
  );
}

export async function waitForDeletion(path: string): Promise<void> {
  await waitUntil(async () => !(await getDocument(path)), { description: `the deletion of ${path}` });
}
