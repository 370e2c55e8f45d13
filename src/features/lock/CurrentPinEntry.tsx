import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmationDialog, OverlayHost } from '@/components';
import { useRuntime } from '@/session';

import type { IconKey } from './Keypad';
import { PinEntry } from './PinEntry';

interface CurrentPinEntryProps {
  title: string;
  extraKey?: IconKey;
  /** Resolves to whether `pin` was correct. */
  onSubmit(pin: string): Promise<boolean>;
}

/** Asks for the stored PIN, with the remaining attempts and a sign-out for a user who has forgotten it. */
export function CurrentPinEntry({ onSubmit, ...props }: CurrentPinEntryProps) {
  const { t } = useTranslation();
  const { lockController, sessionController } = useRuntime();
  const [isResetting, setIsResetting] = useState(false);
  // Failures survive a restart, so the user is warned before the next attempt.
  const [hint] = useState(() =>
    lockController.record.get()?.failureCount
      ? t('lock.pin.remaining', { count: lockController.getRemainingAttemptCount() })
      : undefined,
  );

  async function submitPin(pin: string) {
    const isCorrect = await onSubmit(pin);
    return isCorrect ? null : t('lock.pin.wrong', { count: lockController.getRemainingAttemptCount() });
  }

  return (
    <OverlayHost>
      <PinEntry {...props} hint={hint} onSubmit={submitPin}>
        <Button variant="onHeroText" label={t('lock.forgot.action')} onPress={() => setIsResetting(true)} />
      </PinEntry>
      <ConfirmationDialog
        isVisible={isResetting}
        icon="key-outline"
        title={t('lock.forgot.title')}
        message={t('lock.forgot.message')}
        confirmLabel={t('auth.signOut.action')}
        isDestructive
        onConfirm={() => sessionController.signOut('pin_forgotten')}
        onDismiss={() => setIsResetting(false)}
      />
    </OverlayHost>
  );
}
