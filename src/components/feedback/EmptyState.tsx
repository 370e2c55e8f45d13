import { StyleSheet, View } from 'react-native';

import { radius, spacing, type Tone, TONES, useColors } from '@/theme';

import { AppText } from '../AppText';
import { Button } from '../controls/Button';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: { label: string; onPress(): unknown; isDisabled?: boolean };
}

export function EmptyState({ icon, tone = 'info', title, message, action }: EmptyStateProps) {
  const backgroundColor = useColors()[TONES[tone].background];
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        <View style={[styles.halo, { backgroundColor }]} />
        <IconTile icon={icon} tone={tone} size={112} isRound />
      </View>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="muted" align="center" style={styles.message}>
        {message}
      </AppText>
      {action && <Button variant="secondary" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: 72,
    paddingBottom: 40,
  },
  illustration: { padding: 14, marginBottom: spacing.md },
  halo: { position: 'absolute', inset: 0, borderRadius: radius.full, opacity: 0.5 },
  message: { maxWidth: 300 },
  action: { marginTop: spacing.lg, paddingHorizontal: spacing.xxl },
});
