import { useMutation } from '@tanstack/react-query';
import pRetry from 'p-retry';

import { getErrorReason, useApi } from '@/api';
import { useRuntime } from '@/session';

/** Deletes the account and signs out. The mutation's variable is `shouldDeleteContent`. */
export function useAccountDeletion() {
  const { callFunction } = useApi();
  const { sessionController } = useRuntime();

  // When only the response was lost, the retry is refused with session_ended, which signs out as a success does.
  const sendRequest = (shouldDeleteContent: boolean) =>
    pRetry(() => callFunction('deleteAccount', { shouldDeleteContent }), {
      retries: 1,
      shouldRetry: (error) => getErrorReason(error) === 'unreachable',
    });

  return useMutation({
    mutationFn: (shouldDeleteContent: boolean) =>
      sessionController.endSessionWith('account_deleted', () => sendRequest(shouldDeleteContent)),
  });
}
