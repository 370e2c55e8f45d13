import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/components';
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
      <QueryContent query={query} skeleton={<SlotGridSkeleton />} />
    </HomeDetailScreen>
  );
}
