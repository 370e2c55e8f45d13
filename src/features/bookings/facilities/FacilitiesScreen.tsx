import type { Facility } from '@chaikha/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow, QueryList, RowCard, SectionTitle, SkeletonRows } from '@/components';
import { HomeDetailScreen } from '@/session';

import { formatOpeningHours, getFacilityIcon } from '../booking-format';
import { useFacilities } from '../queries';

function FacilityRow({ facility }: { facility: Facility }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={getFacilityIcon(facility.name)}
      title={facility.name}
      subtitle={formatOpeningHours(facility, t)}
      onPress={() => router.navigate({ pathname: '/facilities/[facilityId]', params: { facilityId: facility.id } })}
    />
  );
}

export function FacilitiesScreen() {
  const { t } = useTranslation();
  const query = useFacilities();

  const header = (
    <>
      <RowCard>
        <ListRow
          icon="calendar-outline"
          title={t('bookings.list.title')}
          subtitle={t('bookings.list.subtitle')}
          onPress={() => router.navigate('/bookings')}
        />
      </RowCard>
      {query.data?.length ? <SectionTitle title={t('bookings.facilities.listTitle')} /> : null}
    </>
  );

  return (
    <HomeDetailScreen title={t('bookings.facilities.title')} updatedAt={query.updatedAt}>
      <QueryList
        query={query}
        header={header}
        renderItem={(facility) => <FacilityRow facility={facility} />}
        skeleton={<SkeletonRows leadingSize={44} />}
        empty={{
          icon: 'tennisball-outline',
          title: t('bookings.facilities.emptyTitle'),
          message: t('bookings.facilities.emptyMessage'),
        }}
      />
    </HomeDetailScreen>
  );
}
