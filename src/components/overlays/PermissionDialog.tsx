import { useTranslation } from 'react-i18next';

import { useServices } from '@/services';

import type { IconName } from '../Icon';
import { ConfirmationDialog } from './ConfirmationDialog';

interface PermissionDialogProps {
  icon: IconName;
  title: string;
  message: string;
  onDismiss(): void;
}

/** Explains a denied permission, and links to the phone's Settings. */
export function PermissionDialog(props: PermissionDialogProps) {
  const { t } = useTranslation();
  const { system } = useServices();
  return (
    <ConfirmationDialog
      {...props}
      isVisible
      confirmLabel={t('common.openSettings')}
      onConfirm={() => {
        props.onDismiss();
        void system.openSettings();
      }}
    />
  );
}
