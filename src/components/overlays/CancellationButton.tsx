import { useState } from 'react';

import { useIsOnline } from '@/api';

import { Button } from '../controls/Button';
import type { IconName } from '../Icon';
import { RequestDialog } from './RequestDialog';

interface CancellationButtonProps {
  icon: IconName;
  labels: Record<'action' | 'title' | 'message' | 'confirm' | 'keep' | 'done', string>;
  onCancel(): Promise<void>;
}

/** Withdraws a request to the office after a confirmation. */
export function CancellationButton({ icon, labels, onCancel }: CancellationButtonProps) {
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="destructiveText"
        label={labels.action}
        isDisabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <RequestDialog
          icon={icon}
          title={labels.title}
          message={labels.message}
          confirmLabel={labels.confirm}
          cancelLabel={labels.keep}
          successMessage={labels.done}
          sendRequest={onCancel}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
