import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { AppText, Logo } from '@/components';
import { useErrorMessage } from '@/i18n';
import { useServices } from '@/services';
import { spacing, typography, useColors } from '@/theme';

import { type IconKey, Keypad } from './Keypad';
import { LockBackground } from './LockBackground';
import { PIN_LENGTH, PinDots } from './PinDots';

const COMPACT_WINDOW_HEIGHT = 740;

interface PinEntryProps {
  title: string;
  hint?: string;
  extraKey?: IconKey;
  /** Receives a complete PIN. Resolves to the message to show when the PIN is refused, and otherwise to null. */
  onSubmit(pin: string): Promise<string | null>;
  /** Shown under the keypad. */
  children?: ReactNode;
}

export function PinEntry({ title, hint, extraKey, onSubmit, children }: PinEntryProps) {
  const { t } = useTranslation();
  const { system } = useServices();
  const colors = useColors();
  const getErrorMessage = useErrorMessage();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const [digits, setDigits] = useState('');
  // State alone would drop a digit that is tapped before the next render.
  const digitsRef = useRef('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isSubmitting = digits.length === PIN_LENGTH;

  function storeDigits(nextDigits: string) {
    digitsRef.current = nextDigits;
    setDigits(nextDigits);
  }

  async function submitPin(pin: string) {
    const message = await onSubmit(pin).catch(getErrorMessage);
    storeDigits('');
    setErrorMessage(message);
    if (message === null) return;
    system.playHaptic('error');
    AccessibilityInfo.announceForAccessibility(message);
  }

  function changeDigits(text: string) {
    if (digitsRef.current.length === PIN_LENGTH) return;
    const nextDigits = text.replace(/\D/g, '').slice(0, PIN_LENGTH);
    storeDigits(nextDigits);
    if (nextDigits.length === PIN_LENGTH) void submitPin(nextDigits);
  }

  return (
    <LockBackground>
      <Logo size={isCompact ? 48 : 64} />
      <AppText role="heading" variant="screenTitle" color="onHeader" align="center" style={styles.title}>
        {title}
      </AppText>
      <PinDots value={digits} onChangeText={changeDigits} />
      <View style={[styles.status, !isCompact && styles.regularStatus]}>
        {isSubmitting ? (
          <ActivityIndicator aria-label={t('common.loading')} size={20} color={colors.onHeaderMuted} />
        ) : (
          <AppText color={errorMessage ? 'onHeaderWarning' : 'onHeaderMuted'} align="center">
            {errorMessage ?? hint}
          </AppText>
        )}
      </View>
      <Keypad
        keySize={isCompact ? 62 : 76}
        isDisabled={isSubmitting}
        extraKey={extraKey}
        onDigit={(digit) => changeDigits(digitsRef.current + digit)}
        onDelete={() => changeDigits(digitsRef.current.slice(0, -1))}
      />
      <View style={isCompact ? styles.compactFooter : styles.footer}>{children}</View>
    </LockBackground>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.md },
  status: { minHeight: typography.body.lineHeight, marginBottom: spacing.lg },
  regularStatus: { marginTop: spacing.xs, marginBottom: spacing.xxl },
  footer: { marginTop: spacing.lg },
  compactFooter: { marginTop: spacing.sm },
});
