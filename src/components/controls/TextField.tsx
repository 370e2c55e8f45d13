import { useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { createStyles, MAX_FONT_SCALE, size, spacing, typography, useColors } from '@/theme';

import { AppText } from '../AppText';
import { Field, useFieldStyles } from './Field';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
  prefix?: string;
}

export function TextField({ label, error, prefix, ...inputProps }: TextFieldProps) {
  const colors = useColors();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={label} error={error}>
      <View style={[fieldStyles.box, isFocused && !error && fieldStyles.focusedBox, !!error && fieldStyles.invalidBox]}>
        {prefix ? (
          <AppText aria-hidden color="muted">
            {prefix}
          </AppText>
        ) : null}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, !!prefix && styles.strongInput, inputProps.multiline && styles.multilineInput]}
        />
      </View>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  // No lineHeight: iOS shifts a single-line input's text when one is set.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.button.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  strongInput: { fontFamily: typography.bodyStrong.fontFamily, fontSize: typography.section.fontSize },
  multilineInput: {
    minHeight: 140,
    maxHeight: 240,
    paddingVertical: spacing.md,
    lineHeight: typography.button.lineHeight,
    textAlignVertical: 'top',
  },
}));
