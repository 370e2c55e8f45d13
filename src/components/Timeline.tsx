import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import { Card } from './layout/Card';
import { IconLine } from './layout/IconLine';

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
        <IconLine key={index} icon={{ ...STEP_ICONS[state], size: 24 }}>
          <AppText variant="bodyStrong">{title}</AppText>
          {detail ? (
            <AppText variant="caption" color="muted">
              {detail}
            </AppText>
          ) : null}
        </IconLine>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.lg } });
