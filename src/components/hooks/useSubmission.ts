import { useMutation } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useToast } from '../feedback/toast';

export interface SubmissionOptions<Input, Result> {
  sendRequest(input: Input): Promise<Result>;
  /** Whether a listener shows the commit, which it does even when the response was lost. */
  isCommitted?: boolean;
  successMessage?: string;
  /** Called after the commit, once the form's screen is focused. `result` is undefined without a response. */
  onDone?(result: Result | undefined): void;
}

/** Sends a form's request. The form shows `error`; if it closes before the request ends, a toast shows the outcome. */
export function useSubmission<Input = void, Result = unknown>(options: SubmissionOptions<Input, Result>) {
  const { sendRequest, isCommitted = false, successMessage, onDone } = options;
  const { showSuccess, showError } = useToast();
  const isFocused = useIsFocused();
  const wasClosedEarlyRef = useRef(false);
  const confirmSuccess = () => successMessage && showSuccess(successMessage);

  const mutation = useMutation({
    mutationFn: (input: Input) => sendRequest(input),
    onSuccess: () => wasClosedEarlyRef.current && confirmSuccess(),
    onError: (error) => wasClosedEarlyRef.current && showError(error),
  });
  const isDone = mutation.isSuccess || isCommitted;
  const isBusy = mutation.isPending || isDone;

  useEffect(() => {
    wasClosedEarlyRef.current = false;
    return () => void (wasClosedEarlyRef.current = !isDone);
  }, [isDone]);

  const finishSubmission = useEffectEvent(() => {
    confirmSuccess();
    onDone?.(mutation.data);
  });
  useEffect(() => {
    // The router acts on the focused screen, which may be one that a notification opened in the meantime.
    if (isDone && isFocused) finishSubmission();
  }, [isDone, isFocused]);

  return {
    isBusy,
    isDone,
    error: isDone ? null : mutation.error,
    submit(input: Input) {
      if (!isBusy) mutation.mutate(input);
    },
    reset: mutation.reset,
  };
}
