import { firestore } from '../core/database';
import { computeHash } from '../core/hash';

/** Returns the server-only documents kept for a normalised address. Their ids survive a change of the hash key. */
export function getAddressRecords(email: string) {
  const addressHash = computeHash(email);
  return {
    account: firestore.doc(`signInAddresses/${addressHash}`),
    code: firestore.doc(`signInCodes/${addressHash}`),
    requestLog: firestore.doc(`signInRequests/${addressHash}`),
  };
}
