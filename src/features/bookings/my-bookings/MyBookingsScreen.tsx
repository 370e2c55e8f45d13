import type { Booking } from '@chaikha/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { PagedQueryResult } from '@/api';
import { QueryList, SegmentedTabs, SkeletonRows, TimeZoneNote, useTabParameter } from '@/components';
import { HomeDetailScreen } from '@/session';

import { usePastBookings, useUpcomingBookings } from '../queries';
import { BookingRow } from './BookingRow';

const TABS = ['upcoming', 'past'] as const;

function BookingList({ query }: { query: PagedQueryResult<Booking> }) {
  const { t } = useTranslation();
  const { selectedTab, selectTab } = useTabParameter(TABS);
  const bookAction = { label: t('bookings.list.book'), onPress: () => router.dismissTo('/facilities') };
  return (
    <HomeDetailScreen title={t('bookings.list.title')} updatedAt={query.updatedAt}>
      <QueryList
        query={query}
        header={
          <>
            <SegmentedTabs
              options={TABS.map((value) => ({ value, label: t(`bookings.list.${value}.tab`) }))}
              selectedValue={selectedTab}
              onSelect={selectTab}
            />
            <TimeZoneNote />
          </>
        }
        renderItem={(booking) => <BookingRow booking={booking} />}
        skeleton={<SkeletonRows leadingSize={44} />}
        empty={{
          icon: 'calendar-outline',
          title: t(`bookings.list.${selectedTab}.emptyTitle`),
          message: t(`bookings.list.${selectedTab}.emptyMessage`),
          action: selectedTab === 'upcoming' ? bookAction : undefined,
        }}
      />
    </HomeDetailScreen>
  );
}

function UpcomingBookings() {
  return <BookingList query={useUpcomingBookings()} />;
}

function PastBookings() {
  return <BookingList query={usePastBookings()} />;
}

/** Each tab is its own component, so that only the visible list is read. */
export function MyBookingsScreen() {
  return useTabParameter(TABS).selectedTab === 'upcoming' ? <UpcomingBookings /> : <PastBookings />;
}
