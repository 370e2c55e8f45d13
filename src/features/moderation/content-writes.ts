import {
  doc,
  type DocumentData,
  type Firestore,
  getDocFromServer,
  runTransaction,
  serverTimestamp,
  type Transaction,
} from 'firebase/firestore';

import { applyTimeout, getErrorReason } from '@/api';

// Transactions, because a plain write waits in the SDK while offline and lands long after its failure was shown.
function commitTransaction(firestore: Firestore, update: (transaction: Transaction) => Promise<unknown>) {
  return applyTimeout(runTransaction(firestore, update, { maxAttempts: 3 }));
}

/** Creates the document at `path` unless it exists, so that a retry after a lost response creates nothing twice. */
export async function createDocumentOnce(
  firestore: Firestore,
  path: string,
  getFields: (transaction: Transaction) => DocumentData | Promise<DocumentData>,
) {
  const reference = doc(firestore, path);
  try {
    await commitTransaction(firestore, async (transaction) => {
      if ((await transaction.get(reference)).exists()) return;
      transaction.set(reference, { ...(await getFields(transaction)), createdAt: serverTimestamp() });
    });
  } catch (error) {
    // An earlier attempt that commits after this one's read turns the write into an update, which the rules deny.
    const isDenied = getErrorReason(error) === 'permission_denied';
    if (!isDenied || !(await applyTimeout(getDocFromServer(reference))).exists()) throw error;
  }
}

/** Creates a post, comment or message once. The rules require the author's name as it is at that moment. */
export function createContent(firestore: Firestore, path: string, fields: DocumentData & { authorId: string }) {
  return createDocumentOnce(firestore, path, async (transaction) => {
    const author = await transaction.get(doc(firestore, 'users', fields.authorId));
    return { ...fields, authorName: author.get('displayName'), hidden: false };
  });
}

export async function deleteContent(firestore: Firestore, path: string) {
  await commitTransaction(firestore, async (transaction) => transaction.delete(doc(firestore, path)));
}
