import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Card } from './layout/Card';

const STEP_ICONS = {
  done: { name: 'checkmark-circle', color: 'success' },
  waiting: { name: 'time', color: 'warning' },
  failed: { name: 'close-circle', color: 'error' },
} as const;

export interface TimelineStep {
  state: keyof typeof STEP_ICONS;
  title: string;
  detail?: string;
}

export function Timeline({ steps }: { steps: TimelineStep[] }) {
  return (
    <Card style={styles.card}>
      {steps.map(({ state, title, detail }, index) => (
        <View key={index} style={styles.step}>
          <Icon {...STEP_ICONS[state]} size={24} />
          <View style={styles.text}>
            <AppText variant="bodyStrong">{title}</AppText>
            {detail ? (
              <AppText variant="caption" color="muted">
                {detail}
              </AppText>
            ) : null}
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  step: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
