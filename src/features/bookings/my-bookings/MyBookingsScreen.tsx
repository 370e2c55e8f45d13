import type { Booking } from '@chaikha/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PagedQueryResult } from '@/api';
import { QueryList, SegmentedTabs, SkeletonRows, TimeZoneNote } from '@/components';
import { HomeDetailScreen } from '@/session';

import { usePastBookings, useUpcomingBookings } from '../queries';
import { BookingRow } from './BookingRow';

const TABS = ['upcoming', 'past'] as const;
type Tab = (typeof TABS)[number];

interface TabProps {
  onSelectTab(tab: Tab): void;
}

function BookingList({ tab, query, onSelectTab }: TabProps & { tab: Tab; query: PagedQueryResult<Booking> }) {
  const { t } = useTranslation();
  const bookAction = { label: t('bookings.list.book'), onPress: () => router.dismissTo('/facilities') };
  return (
    <HomeDetailScreen title={t('bookings.list.title')} updatedAt={query.updatedAt}>
      <QueryList
        query={query}
        header={
          <>
            <SegmentedTabs
              options={TABS.map((value) => ({ value, label: t(`bookings.list.${value}.tab`) }))}
              selectedValue={tab}
              onSelect={onSelectTab}
            />
            <TimeZoneNote />
          </>
        }
        renderItem={(booking) => <BookingRow booking={booking} />}
        skeleton={<SkeletonRows leadingSize={44} />}
        empty={{
          icon: 'calendar-outline',
          title: t(`bookings.list.${tab}.emptyTitle`),
          message: t(`bookings.list.${tab}.emptyMessage`),
          action: tab === 'upcoming' ? bookAction : undefined,
        }}
      />
    </HomeDetailScreen>
  );
}

function UpcomingBookings(props: TabProps) {
  return <BookingList {...props} tab="upcoming" query={useUpcomingBookings()} />;
}

function PastBookings(props: TabProps) {
  return <BookingList {...props} tab="past" query={usePastBookings()} />;
}

/** Each tab is its own component, so that only the visible list is read. */
export function MyBookingsScreen() {
  const [tab, setTab] = useState<Tab>('upcoming');
  return tab === 'upcoming' ? <UpcomingBookings onSelectTab={setTab} /> : <PastBookings onSelectTab={setTab} />;
}
