import type { VehicleVisit } from '@chaikha/domain';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Card,
  HeaderOverlap,
  LabeledValue,
  Notice,
  PhotoGrid,
  QueryContent,
  RowCard,
  SectionTitle,
} from '@/components';
import { useDateFormatter } from '@/i18n';
import { HomeDetailScreen } from '@/session';
import { spacing } from '@/theme';

import { LicensePlate } from './LicensePlate';
import { useVehicleVisit } from './queries';
import { getStayDuration } from './visit-times';
import { VisitStatusChip } from './VisitStatusChip';

function VisitDetails({ visit }: { visit: VehicleVisit }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormatter();
  const durationText = getStayDuration(visit)
    .map(({ unit, count }) => t(`vehicles.duration.${unit}`, { count }))
    .join(' ');

  return (
    <>
      <HeaderOverlap>
        <Card style={styles.heading}>
          <LicensePlate plate={visit.plate} isLarge />
          <VisitStatusChip visit={visit} />
        </Card>
      </HeaderOverlap>
      <RowCard>
        <LabeledValue label={t('vehicles.detail.entry')} value={formatDayAndTime(visit.entryAt)} />
        {visit.exitAt ? (
          <LabeledValue label={t('vehicles.detail.exit')} value={formatDayAndTime(visit.exitAt)} />
        ) : null}
        {durationText ? <LabeledValue label={t('vehicles.detail.duration')} value={durationText} /> : null}
      </RowCard>
      <SectionTitle title={t('vehicles.detail.photos')} />
      <PhotoGrid photoKeys={visit.photoKeys} />
      {visit.photoKeys.length === 0 && <Notice tone="neutral" message={t('vehicles.detail.noPhoto')} />}
    </>
  );
}

export function VehicleVisitScreen() {
  const { t } = useTranslation();
  const { visitId } = useLocalSearchParams<{ visitId: string }>();
  const query = useVehicleVisit(visitId);
  return (
    <HomeDetailScreen title={t('vehicles.detail.title')} updatedAt={query.updatedAt}>
      <QueryContent query={query}>{(visit) => <VisitDetails visit={visit} />}</QueryContent>
    </HomeDetailScreen>
  );
}

const styles = StyleSheet.create({ heading: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xl } });
