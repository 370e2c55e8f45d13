import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi, useIsOnline } from '@/api';
import { Button, ConfirmationDialog, ErrorNotice, useToast } from '@/components';

export function CancelRepairButton({ repairId }: { repairId: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { callFunction } = useApi();
  const { showSuccess } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  const mutation = useMutation({
    mutationFn: () => callFunction('cancelRepairRequest', { repairId }),
    onSuccess() {
      setIsConfirming(false);
      showSuccess(t('repairs.cancel.done'));
    },
  });

  function openDialog() {
    mutation.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <Button
        variant="destructiveText"
        label={t('repairs.cancel.action')}
        isDisabled={!isOnline}
        onPress={openDialog}
      />
      <ConfirmationDialog
        isVisible={isConfirming}
        icon="construct-outline"
        title={t('repairs.cancel.title')}
        message={t('repairs.cancel.message')}
        confirmLabel={t('repairs.cancel.confirm')}
        cancelLabel={t('repairs.cancel.keep')}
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
