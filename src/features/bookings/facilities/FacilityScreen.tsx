import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { GoneState, QueryPlaceholder, ScrollContent } from '@/components';
import { HomeDetailScreen } from '@/session';

import { useFacility } from '../queries';
import { BookingForm } from './BookingForm';
import { SlotGridSkeleton } from './SlotGrid';

export function FacilityScreen() {
  const { t } = useTranslation();
  const query = useFacility(useLocalSearchParams<{ facilityId: string }>().facilityId);
  if (query.data) return <BookingForm key={query.data.id} facility={query.data} />;

  return (
    <HomeDetailScreen title={t('bookings.facilities.title')}>
      <ScrollContent>
        {query.data === null ? <GoneState /> : <QueryPlaceholder query={query} skeleton={<SlotGridSkeleton />} />}
      </ScrollContent>
    </HomeDetailScreen>
  );
}
