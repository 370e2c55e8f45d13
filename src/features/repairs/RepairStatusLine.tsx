import type { RepairStatus } from '@chaikha/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, StatusChip } from '@/components';
import { spacing, type Tone } from '@/theme';

const TONE_BY_STATUS: Record<RepairStatus, Tone> = {
  submitted: 'warning',
  scheduled: 'info',
  in_progress: 'info',
  done: 'success',
  declined: 'error',
  cancelled: 'neutral',
};

export function RepairStatusLine({ status, caption }: { status: RepairStatus; caption: string }) {
  const { t } = useTranslation();
  return (
    <View style={styles.line}>
      <StatusChip label={t(`repairs.status.${status}`)} tone={TONE_BY_STATUS[status]} />
      <AppText variant="caption" color="muted" style={styles.caption}>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm, marginTop: spacing.xs },
  caption: { flexShrink: 1 },
});
