import { formatClockTime, getDateKey, type VehicleVisit } from '@chaikha/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, RowCard, Touchable, useIsCompactLayout } from '@/components';
import { useDateFormatter } from '@/i18n';
import { breakpoint, spacing } from '@/theme';

import { LicensePlate } from './LicensePlate';
import { VisitStatusChip } from './VisitStatusChip';

export function VehicleVisitCard({ visit }: { visit: VehicleVisit }) {
  const { t } = useTranslation();
  const { formatShortDate } = useDateFormatter();
  const isLargeText = useIsCompactLayout(breakpoint.largeText);
  const { entryAt, exitAt } = visit;

  function formatExit(time: number): string {
    const isEntryDay = getDateKey(time) === getDateKey(entryAt);
    const clockTime = formatClockTime(time);
    return t('vehicles.out', { time: isEntryDay ? clockTime : `${formatShortDate(time)} ${clockTime}` });
  }

  return (
    <RowCard>
      <Touchable
        onPress={() => router.navigate({ pathname: '/vehicles/[visitId]', params: { visitId: visit.id } })}
        style={styles.row}
      >
        <View style={[styles.plate, isLargeText && styles.largeTextPlate]}>
          <LicensePlate plate={visit.plate} />
        </View>
        <View style={[styles.times, !exitAt && styles.timeAndStatus]}>
          <AppText variant="caption">{t('vehicles.in', { time: formatClockTime(entryAt) })}</AppText>
          {exitAt ? <AppText variant="caption">{formatExit(exitAt)}</AppText> : <VisitStatusChip visit={visit} />}
        </View>
        {exitAt ? <Icon name="chevron-forward" size={18} color="muted" /> : null}
      </Touchable>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  plate: { minWidth: 104, maxWidth: '48%' },
  largeTextPlate: { minWidth: 124 },
  times: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  timeAndStatus: { justifyContent: 'space-between' },
});
