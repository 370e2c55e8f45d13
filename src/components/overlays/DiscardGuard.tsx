import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createObservable } from '@/api';

import { ConfirmationDialog } from './ConfirmationDialog';

/** Increases when the user keeps editing a form instead of leaving it, so that whatever waits for it to close can stop. */
export const cancelledNavigationCount = createObservable(0);

/** Asks before the user leaves an edited form. After a successful submit, render with `isEdited` false before leaving. */
export function DiscardGuard({ isEdited, onDiscard }: { isEdited: boolean; onDiscard?(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isEdited, ({ data }) => setBlockedAction(data.action));

  function handleConfirm() {
    setBlockedAction(null);
    onDiscard?.();
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  function handleDismiss() {
    setBlockedAction(null);
    cancelledNavigationCount.set(cancelledNavigationCount.get() + 1);
  }

  return (
    <ConfirmationDialog
      isVisible={blockedAction !== null}
      icon="trash-outline"
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      onConfirm={handleConfirm}
      onDismiss={handleDismiss}
    />
  );
}
