import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useErrorMessage } from '@/i18n';
import { radius, spacing, type Tone, TONES, useColors } from '@/theme';

import { AppText } from '../AppText';
import { Button } from '../controls/Button';
import { Icon, type IconName } from '../Icon';

const ICON_BY_TONE: Record<Tone, IconName> = {
  info: 'information-circle',
  neutral: 'information-circle',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  error: 'alert-circle',
};

/** On a narrower screen, or with larger text, the action goes under the message. */
const MIN_INLINE_ACTION_WIDTH = 360;

interface NoticeProps {
  tone: Tone;
  title?: string;
  message?: string;
  action?: { label: string; onPress(): unknown };
}

export function Notice({ tone, title, message, action }: NoticeProps) {
  const { foreground, background } = TONES[tone];
  const backgroundColor = useColors()[background];
  const { width, fontScale } = useWindowDimensions();
  const isActionInline = width / fontScale >= MIN_INLINE_ACTION_WIDTH;
  return (
    <View role={tone === 'error' ? 'alert' : 'status'} aria-live="polite" style={[styles.notice, { backgroundColor }]}>
      <Icon name={ICON_BY_TONE[tone]} color={foreground} />
      <View style={styles.text}>
        {title ? (
          <AppText variant="bodyStrong" color={foreground}>
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText selectable variant="caption" color={foreground}>
            {message}
          </AppText>
        ) : null}
        {action && !isActionInline && (
          <Button variant="text" {...action} style={[styles.action, styles.stackedAction]} />
        )}
      </View>
      {action && isActionInline && <Button variant="text" {...action} style={[styles.action, styles.inlineAction]} />}
    </View>
  );
}

/** Shows the translated message of `error`, and nothing when there is none. */
export function ErrorNotice({ error }: { error: unknown }) {
  const getErrorMessage = useErrorMessage();
  return error ? <Notice tone="error" message={getErrorMessage(error)} /> : null;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radius.card,
  },
  text: { flex: 1 },
  action: { marginBottom: -spacing.sm, marginHorizontal: -spacing.md },
  inlineAction: { maxWidth: '45%', marginTop: -spacing.sm },
  stackedAction: { alignSelf: 'flex-start' },
});
