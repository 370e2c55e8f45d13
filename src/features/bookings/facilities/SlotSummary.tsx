import type { Interval } from '@chaikha/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components';
import { useLocale } from '@/i18n';
import { spacing } from '@/theme';

import { formatInterval } from '../booking-format';

interface SlotSummaryProps {
  slot: Interval | null;
  /** Undefined until the unit's bookings have loaded. */
  remainingCount: number | undefined;
  maxCount: number;
}

/** The selected slot, and how many more bookings the unit may hold at the facility. */
export function SlotSummary({ slot, remainingCount, maxCount }: SlotSummaryProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <View style={styles.row}>
      <AppText variant="bodyStrong" style={styles.text}>
        {slot ? formatInterval(slot, locale, t) : t('bookings.slots.chooseTime')}
      </AppText>
      {remainingCount !== undefined && maxCount > 0 && (
        <AppText variant="caption" color="muted" style={styles.text}>
          {t('bookings.slots.remaining', { remainingCount, count: maxCount })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { flexShrink: 1 },
});
