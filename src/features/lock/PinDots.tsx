import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';

import { createStyles, radius, size, spacing } from '@/theme';

export const PIN_LENGTH = 6;

/** Shows how many digits have been entered. It takes a hardware keyboard's input, and never opens the on-screen one. */
export function PinDots({ value, onChangeText }: { value: string; onChangeText(text: string): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <CodeField
      aria-label={t('lock.pin.label')}
      value={value}
      onChangeText={onChangeText}
      cellCount={PIN_LENGTH}
      secureTextEntry
      showSoftInputOnFocus={false}
      contextMenuHidden
      autoComplete="off"
      importantForAutofill="no"
      rootStyle={styles.row}
      textInputStyle={styles.input}
      renderCell={({ index, symbol }) => <View key={index} style={[styles.dot, symbol !== '' && styles.filledDot]} />}
    />
  );
}

const useStyles = createStyles((colors) => ({
  row: { height: size.touchTarget, alignItems: 'center', gap: spacing.lg },
  input: { color: colors.transparent },
  dot: { width: 16, height: 16, borderWidth: 2, borderColor: colors.onHeader, borderRadius: radius.full },
  filledDot: { backgroundColor: colors.onHeader },
}));
