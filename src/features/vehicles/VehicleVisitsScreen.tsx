import { getDateKey, type VehicleVisit } from '@chaikha/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, QueryList, SkeletonRows } from '@/components';
import { useDateFormatter } from '@/i18n';
import { HomeDetailScreen, useHome } from '@/session';
import { spacing } from '@/theme';

import { useVehicleVisits } from './queries';
import { VehicleVisitCard } from './VehicleVisitCard';

function VehicleVisitRow({ visit, previousVisit }: { visit: VehicleVisit; previousVisit?: VehicleVisit }) {
  const { formatDay } = useDateFormatter();
  const isFirstOfDay = !previousVisit || getDateKey(previousVisit.entryAt) !== getDateKey(visit.entryAt);
  return (
    <>
      {isFirstOfDay && (
        <AppText role="heading" variant="captionStrong" color="muted" style={styles.day}>
          {formatDay(visit.entryAt)}
        </AppText>
      )}
      <VehicleVisitCard visit={visit} />
    </>
  );
}

export function VehicleVisitsScreen() {
  const { t } = useTranslation();
  const { unitLabel } = useHome();
  const query = useVehicleVisits();
  return (
    <HomeDetailScreen title={t('vehicles.title')} updatedAt={query.updatedAt}>
      <QueryList
        query={query}
        layout="separate"
        skeleton={<SkeletonRows leadingSize={44} layout="separate" />}
        renderItem={(visit, previousVisit) => <VehicleVisitRow visit={visit} previousVisit={previousVisit} />}
        empty={{
          icon: 'car-outline',
          title: t('vehicles.emptyTitle'),
          message: t('vehicles.emptyMessage', { unit: unitLabel }),
        }}
      />
    </HomeDetailScreen>
  );
}

const styles = StyleSheet.create({ day: { marginTop: spacing.xs, marginBottom: spacing.sm } });
