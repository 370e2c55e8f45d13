import { View } from 'react-native';

import { createStyles, radius, spacing, type Tone, TONES, useColors } from '@/theme';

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
  const styles = useStyles();
  const backgroundColor = useColors()[TONES[tone].background];
  return (
    <View style={styles.container}>
      <View style={styles.picture}>
        <View style={[styles.halo, { backgroundColor }]} />
        <IconTile icon={icon} tone={tone} size={112} isRound />
      </View>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="muted" align="center">
        {message}
      </AppText>
      {action && <Button variant="secondary" {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createStyles(() => ({
  container: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: 56 },
  picture: { padding: 14, marginBottom: spacing.md },
  halo: { position: 'absolute', inset: 0, borderRadius: radius.full, opacity: 0.5 },
  action: { marginTop: spacing.lg, paddingHorizontal: spacing.xxl },
}));
