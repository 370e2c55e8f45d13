import { useTranslation } from 'react-i18next';

import { ConfirmationDialog } from '@/components';
import { useClientSelector } from '@/store';

import { useRuntime } from './contexts';

export function SignOutDialog({ isVisible, onDismiss }: { isVisible: boolean; onDismiss(): void }) {
  const { t } = useTranslation();
  const { sessionController } = useRuntime();
  const unsentCount = useClientSelector((state) => state.outbox.length);

  return (
    <ConfirmationDialog
      isVisible={isVisible}
      icon="log-out-outline"
      title={t('auth.signOut.title')}
      message={unsentCount > 0 ? t('auth.signOut.unsentWarning', { count: unsentCount }) : t('auth.signOut.message')}
      confirmLabel={t('auth.signOut.action')}
      isDestructive
      onConfirm={() => sessionController.signOut()}
      onDismiss={onDismiss}
    />
  );
}
