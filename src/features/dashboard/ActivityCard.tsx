import { useTranslation } from 'react-i18next';

import { Notice, RowCard } from '@/components';
import { BookingRow, useTodayBookings } from '@/features/bookings';
import { useWaitingPackages, WaitingPackagesRow } from '@/features/packages';
import { RepairRow, useOpenRepairs } from '@/features/repairs';
import { useHome } from '@/session';

/** What is going on at the selected home: waiting packages, today's bookings and open repairs. */
export function ActivityCard() {
  const { t } = useTranslation();
  const packagesQuery = useWaitingPackages(useHome());
  const bookingsQuery = useTodayBookings();
  const repairsQuery = useOpenRepairs();
  const failedQueries = [packagesQuery, bookingsQuery, repairsQuery].filter(({ error }) => error);

  const rows = [
    ...(packagesQuery.data?.length ? [<WaitingPackagesRow key="packages" packages={packagesQuery.data} />] : []),
    ...(bookingsQuery.data ?? []).map((booking) => <BookingRow key={booking.id} booking={booking} />),
    ...(repairsQuery.data ?? []).map((repair) => <RepairRow key={repair.id} repair={repair} />),
  ];

  return (
    <>
      {failedQueries.length > 0 && (
        <Notice
          tone="warning"
          message={t('dashboard.activityFailed')}
          action={{ label: t('common.retry'), onPress: () => failedQueries.forEach(({ retry }) => retry()) }}
        />
      )}
      {rows.length > 0 && <RowCard>{rows}</RowCard>}
    </>
  );
}
