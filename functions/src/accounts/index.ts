import { onDocumentCreated } from 'firebase-functions/firestore';

import { defineSessionCallable } from '../core/callable';
import type { ServerServices } from '../core/services';
import { deleteAccount } from './delete-account';
import { runDeletionJob } from './deletion-job';

export function createAccountFunctions({ blobStore }: ServerServices) {
  return {
    deleteAccount: defineSessionCallable('deleteAccount', deleteAccount),
    onAccountDeletionCreated: onDocumentCreated(
      { document: 'accountDeletions/{userId}', retry: true, timeoutSeconds: 540 },
      (event) => runDeletionJob(blobStore, event.params.userId),
    ),
  };
}
