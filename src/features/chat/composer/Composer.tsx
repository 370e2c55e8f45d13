import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, useWindowDimensions, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { CharacterCounter, IconButton } from '@/components';
import { createStyles, MAX_FONT_SCALE, size, spacing, typography, useColors } from '@/theme';

import type { ContentDraft, ContentInput } from './useContentDraft';

const MAX_INPUT_HEIGHT = 132;
const INPUT_PADDING = 10;

/** Takes the place of an icon button while its action runs. */
export function ButtonSpinner() {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common.loading')} size={22} style={useStyles().spinner} />;
}

interface ComposerProps {
  draft: ContentDraft;
  label: string;
  /** Defaults to `label`. */
  placeholder?: string;
  isSending?: boolean;
  isSendDisabled?: boolean;
  onSend(input: ContentInput): void;
  /** Shown before the field. */
  leading?: ReactNode;
  /** Shown above the field. */
  children?: ReactNode;
}

/** A growing text field with a Send button. */
export function Composer({ draft, label, placeholder = label, isSending = false, ...props }: ComposerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  // A multiline field does not always shrink when its text is cleared by the app.
  const emptyHeight = typography.button.lineHeight * fontScale + 2 * INPUT_PADDING;
  const { input } = draft;

  return (
    <View style={styles.composer}>
      {props.children}
      <CharacterCounter length={draft.text.length} />
      <View style={styles.row}>
        {props.leading}
        <TextInput
          multiline
          aria-label={label}
          placeholder={placeholder}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          value={draft.text}
          // Not readOnly, which would close the keyboard.
          onChangeText={(text) => !isSending && draft.update({ text })}
          style={[styles.input, draft.text === '' && { height: emptyHeight }]}
        />
        {isSending ? (
          <ButtonSpinner />
        ) : (
          <IconButton
            icon="arrow-up"
            variant="primary"
            accessibilityLabel={t('chat.send')}
            isDisabled={!input || props.isSendDisabled}
            onPress={() => input && props.onSend(input)}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  composer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  spinner: { width: size.touchTarget, height: size.touchTarget },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingTop: INPUT_PADDING - 1,
    paddingBottom: INPUT_PADDING - 1,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: size.touchTarget / 2,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.button.fontSize,
    lineHeight: typography.button.lineHeight,
    color: colors.text,
    backgroundColor: colors.card,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
