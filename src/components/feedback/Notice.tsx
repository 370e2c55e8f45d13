import { StyleSheet, View } from 'react-native';

import { useErrorMessage } from '@/i18n';
import { breakpoint, radius, spacing, type Tone, TONES, useColors } from '@/theme';

import { AppText } from '../AppText';
import { Button } from '../controls/Button';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { Icon, type IconName } from '../Icon';

const ICON_BY_TONE: Record<Tone, IconName> = {
  info: 'information-circle',
  neutral: 'information-circle',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  error: 'alert-circle',
};

interface NoticeProps {
  tone: Tone;
  title?: string;
  message?: string;
  action?: { label: string; onPress(): unknown };
}

export function Notice({ tone, title, message, action }: NoticeProps) {
  const { foreground, background } = TONES[tone];
  const backgroundColor = useColors()[background];
  const isActionInline = !useIsCompactLayout(breakpoint.smallPhone);
  const isError = tone === 'error';
  useAnnouncement(isError ? [title, message].filter(Boolean).join('. ') : undefined);
  return (
    <View
      role={isError ? 'alert' : 'status'}
      aria-live={isError ? undefined : 'polite'}
      style={[styles.notice, { backgroundColor }]}
    >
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
