import { defineSessionCallable } from '../core/callable';
import type { ServerServices } from '../core/services';
import { defineCreateTrigger } from '../core/trigger';
import { deleteAccount } from './delete-account';
import { runDeletionJob } from './deletion-job';

export function createAccountFunctions({ blobStore }: ServerServices) {
  return {
    deleteAccount: defineSessionCallable('deleteAccount', deleteAccount),
    onAccountDeletionCreated: defineCreateTrigger('accountDeletions/{userId}', (job) =>
      runDeletionJob(blobStore, job.id),
    ),
  };
}
