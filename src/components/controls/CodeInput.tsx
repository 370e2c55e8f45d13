import { type TextInputProps, View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';

import { createStyles, radius, spacing } from '@/theme';

import { AppText } from '../AppText';
import { useFieldStyles } from './Field';

interface CodeInputProps extends Pick<TextInputProps, 'keyboardType' | 'autoComplete' | 'onSubmitEditing'> {
  label: string;
  length: number;
  value: string;
  /** Receives the raw text, which may be longer than `length` when a code is pasted with separators. */
  onChangeText(text: string): void;
  isInvalid: boolean;
}

export function CodeInput({ label, length, isInvalid, ...inputProps }: CodeInputProps) {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  return (
    <CodeField
      {...inputProps}
      aria-label={label}
      autoFocus
      cellCount={length}
      // The library's defaults truncate a pasted code with separators, and hide Paste on Android.
      maxLength={undefined}
      caretHidden={false}
      rootStyle={styles.row}
      textInputStyle={styles.input}
      renderCell={({ index, symbol, isFocused }) => (
        <View
          key={index}
          aria-hidden
          style={[
            fieldStyles.box,
            styles.cell,
            index === length / 2 && styles.groupStart,
            isFocused && !isInvalid && fieldStyles.focusedBox,
            isInvalid && fieldStyles.invalidBox,
          ]}
        >
          <AppText variant="title" maxFontSizeMultiplier={1.3}>
            {symbol}
          </AppText>
        </View>
      )}
    />
  );
}

const useStyles = createStyles((colors) => ({
  input: { color: colors.transparent },
  row: { justifyContent: 'center', gap: 5 },
  cell: { flex: 1, maxWidth: 60, justifyContent: 'center', paddingHorizontal: 0, borderRadius: radius.tile },
  groupStart: { marginLeft: spacing.sm },
}));
