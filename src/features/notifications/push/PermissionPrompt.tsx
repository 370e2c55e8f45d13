import { useTranslation } from 'react-i18next';

import { ConfirmationDialog } from '@/components';
import { useIsLocked } from '@/session';
import { promptAnswered, useClientDispatch, useClientSelector } from '@/store';

import { useAlertPermission } from '../useAlertPermission';

/** Gives the reason before the system's dialog, which iOS shows only once. */
export function PermissionPrompt() {
  const { t } = useTranslation();
  const dispatch = useClientDispatch();
  const isAnswered = useClientSelector((state) => state.answeredPrompts.notificationPermission);
  const isLocked = useIsLocked();
  const { permission, requestPermission } = useAlertPermission();
  const closePrompt = () => dispatch(promptAnswered('notificationPermission'));

  return (
    <ConfirmationDialog
      isVisible={permission === 'undetermined' && !isAnswered && !isLocked}
      icon="notifications-outline"
      title={t('notifications.prompt.title')}
      message={t('notifications.prompt.message')}
      confirmLabel={t('notifications.prompt.confirm')}
      cancelLabel={t('notifications.prompt.cancel')}
      onConfirm={() => {
        closePrompt();
        requestPermission();
      }}
      onDismiss={closePrompt}
    />
  );
}
