// The Lite SDK sends each write as one request. The full SDK would hold a plain write and commit it long after its
// failure was shown, and it stalls every listener for as long as a transaction's commit hangs.
import { FirebaseError } from 'firebase/app';
import {
  deleteDoc,
  doc,
  type DocumentData,
  getDoc,
  getFirestore,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore/lite';

import { type Api, AppError, applyTimeout, getErrorReason } from '@/api';

/** The Lite SDK reports a network failure as `unknown`. */
const TRANSIENT_CODES = [
  'unknown',
  'aborted',
  'deadline-exceeded',
  'internal',
  'resource-exhausted',
  'unauthenticated',
];

function getReference(api: Api, path: string) {
  return doc(getFirestore(api.firestore.app), path);
}

async function awaitResponse<Result>(request: Promise<Result>): Promise<Result> {
  try {
    return await applyTimeout(request);
  } catch (error) {
    throw error instanceof FirebaseError && TRANSIENT_CODES.includes(error.code) ? new AppError('unreachable') : error;
  }
}

/** Creates the document at `path` unless it exists, so that a retry after a lost response creates nothing twice. */
export async function createDocumentOnce(api: Api, path: string, fields: DocumentData) {
  const reference = getReference(api, path);
  try {
    await awaitResponse(setDoc(reference, { ...fields, createdAt: serverTimestamp() }));
  } catch (error) {
    // After an earlier attempt has committed, this write is an update, which the rules deny.
    const isDenied = getErrorReason(error) === 'permission_denied';
    if (!isDenied || !(await awaitResponse(getDoc(reference))).exists()) throw error;
  }
}

/** Creates a post, comment or message once. The rules require the author's name as it is at that moment. */
export async function createContent(api: Api, path: string, fields: DocumentData & { authorId: string }) {
  const author = await awaitResponse(getDoc(getReference(api, `users/${fields.authorId}`)));
  await createDocumentOnce(api, path, { ...fields, authorName: author.get('displayName'), hidden: false });
}

export function deleteContent(api: Api, path: string) {
  return awaitResponse(deleteDoc(getReference(api, path)));
}
