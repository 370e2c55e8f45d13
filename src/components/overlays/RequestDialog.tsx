import { useMutation } from '@tanstack/react-query';

import { ErrorNotice } from '../feedback/Notice';
import { useToast } from '../feedback/toast';
import type { IconName } from '../Icon';
import { ConfirmationDialog } from './ConfirmationDialog';

interface RequestDialogProps {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  successMessage: string;
  sendRequest(): Promise<unknown>;
  /** Defaults to `onDismiss`. */
  onDone?(): void;
  onDismiss(): void;
}

/** While mounted, confirms a destructive request and sends it. A failure stays in the dialog. */
export function RequestDialog({ successMessage, sendRequest, onDone, ...dialogProps }: RequestDialogProps) {
  const { showSuccess } = useToast();
  // A listener can unmount the dialog before the response arrives; the toast is shown in either case.
  const mutation = useMutation({ mutationFn: sendRequest, onSuccess: () => showSuccess(successMessage) });

  return (
    <ConfirmationDialog
      {...dialogProps}
      isVisible
      isDestructive
      isLoading={mutation.isPending}
      onConfirm={() => mutation.mutate(undefined, { onSuccess: onDone ?? dialogProps.onDismiss })}
    >
      <ErrorNotice error={mutation.error} />
    </ConfirmationDialog>
  );
}
