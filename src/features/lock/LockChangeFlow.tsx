import type { LockMode } from '@chaikha/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components';
import { useRuntime } from '@/session';
import { spacing } from '@/theme';

import { CurrentPinEntry } from './CurrentPinEntry';
import { PinEntry } from './PinEntry';

export type LockChange =
  { type: 'enable' | 'change_pin'; mode: Exclude<LockMode, 'off'> } | { type: 'change_mode'; mode: LockMode };

interface LockChangeFlowProps {
  change: LockChange;
  onSaved(): void;
  onCancel(): void;
}

function NewPinEntry({ onConfirmed }: { onConfirmed(pin: string): Promise<void> }) {
  const { t } = useTranslation();
  const [firstPin, setFirstPin] = useState<string | null>(null);

  async function submitPin(pin: string) {
    if (firstPin === null) {
      setFirstPin(pin);
      return null;
    }
    if (pin !== firstPin) {
      setFirstPin(null);
      return t('lock.pin.mismatch');
    }
    await onConfirmed(pin);
    return null;
  }

  return firstPin === null ? (
    <PinEntry title={t('lock.pin.choose')} hint={t('lock.pin.chooseHint')} onSubmit={submitPin} />
  ) : (
    <PinEntry title={t('lock.pin.confirm')} onSubmit={submitPin} />
  );
}

/** Asks for the current PIN if there is one, then for a new PIN if `change` needs one, and saves the change. */
export function LockChangeFlow({ change, onSaved, onCancel }: LockChangeFlowProps) {
  const { t } = useTranslation();
  const { lockController } = useRuntime();
  const insets = useSafeAreaInsets();
  const [isVerified, setIsVerified] = useState(change.type === 'enable');

  async function submitCurrentPin(pin: string) {
    if (!(await lockController.verifyPin(pin))) return false;
    if (change.type === 'change_mode') {
      await lockController.setMode(change.mode);
      onSaved();
    } else {
      setIsVerified(true);
    }
    return true;
  }

  return (
    <>
      {isVerified && change.type !== 'change_mode' ? (
        <NewPinEntry onConfirmed={(pin) => lockController.setPin(pin, change.mode).then(onSaved)} />
      ) : (
        <CurrentPinEntry title={t('lock.pin.enterCurrent')} onSubmit={submitCurrentPin} />
      )}
      <View style={[styles.closeButton, { top: insets.top + spacing.sm }]}>
        <IconButton icon="close" variant="onHeader" accessibilityLabel={t('common.close')} onPress={onCancel} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ closeButton: { position: 'absolute', left: spacing.lg } });
