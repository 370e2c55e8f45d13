import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useIsOnline } from '@/api';

import { Button } from '../controls/Button';
import { ErrorNotice } from '../feedback/Notice';
import { useToast } from '../feedback/toast';
import type { IconName } from '../Icon';
import { ConfirmationDialog } from './ConfirmationDialog';

interface CancellationButtonProps {
  icon: IconName;
  labels: Record<'action' | 'title' | 'message' | 'confirm' | 'keep' | 'done', string>;
  onCancel(): Promise<void>;
}

/** Withdraws a request to the office after a confirmation. A failure stays in the dialog. */
export function CancellationButton({ icon, labels, onCancel }: CancellationButtonProps) {
  const isOnline = useIsOnline();
  const { showSuccess } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  const mutation = useMutation({
    mutationFn: onCancel,
    onSuccess() {
      setIsConfirming(false);
      showSuccess(labels.done);
    },
  });

  function openDialog() {
    mutation.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <Button variant="destructiveText" label={labels.action} isDisabled={!isOnline} onPress={openDialog} />
      <ConfirmationDialog
        isVisible={isConfirming}
        icon={icon}
        title={labels.title}
        message={labels.message}
        confirmLabel={labels.confirm}
        cancelLabel={labels.keep}
        isDestructive
        isLoading={mutation.isPending}
        onConfirm={() => mutation.mutate()}
        onDismiss={() => setIsConfirming(false)}
      >
        <ErrorNotice error={mutation.error} />
      </ConfirmationDialog>
    </>
  );
}
