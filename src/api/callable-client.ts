import type { CallableInput, CallableName, CallableOutput } from '@chaikha/domain';
import { httpsCallable } from 'firebase/functions';

import type { Backend } from '@/services';

import { applyTimeout, convertToAppError, REQUEST_TIMEOUT_MS } from './errors';

/** Rejects with AppError. */
export type CallFunction = <Name extends CallableName>(
  name: Name,
  input: CallableInput<Name>,
) => Promise<CallableOutput<Name>>;

export function createCallableClient(backend: Backend, onSessionEnded: () => void): CallFunction {
  return async <Name extends CallableName>(name: Name, input: CallableInput<Name>) => {
    const callable = httpsCallable<CallableInput<Name>, CallableOutput<Name>>(backend.functions, name, {
      timeout: REQUEST_TIMEOUT_MS,
    });
    const sendRequest = async () => {
      await backend.auth.authStateReady();
      // When a token refresh fails, the SDK calls without a token, which the server would report as an ended session.
      await backend.auth.currentUser?.getIdToken();
      return callable(input);
    };

    try {
      // The SDK's own timeout does not cover the wait for Auth.
      return (await applyTimeout(sendRequest())).data;
    } catch (error) {
      const appError = convertToAppError(error);
      if (appError.reason === 'session_ended') onSessionEnded();
      throw appError;
    }
  };
}
