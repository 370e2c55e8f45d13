import {
  countActiveBookings,
  type Facility,
  getBookingRefusal,
  getDateKey,
  getLastBookableDateKey,
  getSlotInterval,
  listSlots,
} from '@chaikha/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppError, useIsOnline } from '@/api';
import {
  Button,
  DetailScreen,
  ErrorNotice,
  Notice,
  QueryPlaceholder,
  ScrollContent,
  StaleDataNotice,
  TimeZoneNote,
} from '@/components';
import { useCurrentTime } from '@/i18n';

import { formatOpeningHours } from '../booking-format';
import { useActiveBookings, useBusyIntervals } from '../queries';
import { DayStrip } from './DayStrip';
import { clampDateKey, getInitialDateKey } from './slot-selection';
import { SlotGrid, SlotGridSkeleton } from './SlotGrid';
import { SlotSummary } from './SlotSummary';
import { useBookingSubmission } from './useBookingSubmission';

function LimitNotice({ facility }: { facility: Facility }) {
  const { t } = useTranslation();
  if (facility.maxActivePerUnit === 0) return <Notice tone="warning" message={t('bookings.slots.closed')} />;
  return (
    <Notice
      tone="warning"
      message={t('errors.booking_limit_reached')}
      action={{ label: t('bookings.slots.viewBookings'), onPress: () => router.navigate('/bookings') }}
    />
  );
}

export function BookingForm({ facility }: { facility: Facility }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  // useCurrentTime rounds down to the minute, and a slot that begins at that instant has already started.
  const currentTime = new Date(useCurrentTime().getTime() + 1);
  const [selection, setSelection] = useState<{ dateKey: string; start?: number }>(() => ({
    dateKey: getInitialDateKey(facility, currentTime),
  }));
  const dateKey = clampDateKey(selection.dateKey, facility, currentTime);
  const start = dateKey === selection.dateKey ? (selection.start ?? null) : null;

  const busyQuery = useBusyIntervals(facility.id, dateKey);
  const activeQuery = useActiveBookings(facility.id);
  const submission = useBookingSubmission(facility.id, activeQuery.data);

  const busyIntervals = busyQuery.data ?? [];
  const activeBookingCount = countActiveBookings(activeQuery.data ?? [], facility.id, currentTime);
  const remainingCount = Math.max(0, facility.maxActivePerUnit - activeBookingCount);
  // While a request is in flight, the resident's own booking can already appear in the listeners' data.
  const refusal =
    start === null || submission.isBusy
      ? null
      : getBookingRefusal({ facility, start, busyIntervals, activeBookingCount, currentTime });
  const isLimitReached = remainingCount === 0 && !submission.isBusy;
  const error = refusal ? new AppError(refusal) : submission.error;

  function changeSelection(nextSelection: typeof selection) {
    if (submission.isBusy) return;
    submission.reset();
    setSelection(nextSelection);
  }

  const footer = (
    <>
      {!submission.isBusy && !isLimitReached && <ErrorNotice error={error} />}
      <SlotSummary
        slot={start === null ? null : getSlotInterval(facility, start)}
        remainingCount={activeQuery.data && remainingCount}
        maxCount={facility.maxActivePerUnit}
      />
      <Button
        label={t('bookings.slots.request')}
        isLoading={submission.isBusy}
        isDisabled={!isOnline || start === null || refusal !== null}
        onPress={() => start !== null && submission.submit(start)}
      />
    </>
  );

  return (
    <DetailScreen
      title={facility.name}
      subtitle={formatOpeningHours(facility, t)}
      updatedAt={busyQuery.updatedAt}
      footer={footer}
    >
      <ScrollContent>
        {isLimitReached && <LimitNotice facility={facility} />}
        <DayStrip
          today={getDateKey(currentTime)}
          lastDateKey={getLastBookableDateKey(facility, currentTime)}
          selectedDateKey={dateKey}
          onSelect={(nextDateKey) => changeSelection({ dateKey: nextDateKey })}
        />
        <TimeZoneNote />
        <StaleDataNotice query={busyQuery} />
        {busyQuery.data ? (
          <SlotGrid
            slots={listSlots({ facility, dateKey, busyIntervals, currentTime })}
            selectedStart={start}
            onSelect={(nextStart) => changeSelection({ dateKey, start: nextStart })}
          />
        ) : (
          <QueryPlaceholder query={busyQuery} skeleton={<SlotGridSkeleton />} />
        )}
      </ScrollContent>
    </DetailScreen>
  );
}
