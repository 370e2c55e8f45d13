import { type Booking, formatBangkokTime, isBookingActive, isBookingCancellable } from '@chaikha/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useApi } from '@/api';
import {
  AppText,
  Button,
  CancellationButton,
  Card,
  HeaderOverlap,
  IconTile,
  LabeledValue,
  Notice,
  QueryContent,
  ReasonCard,
  RowCard,
  TimeZoneNote,
} from '@/components';
import { useCurrentTime, useLocale } from '@/i18n';
import { HomeDetailScreen, useSession } from '@/session';
import { spacing } from '@/theme';

import { formatInterval, formatTimeRange, getFacilityIcon } from '../booking-format';
import { useBooking, useFacilityName } from '../queries';
import { BookingStatusChip } from './BookingStatusChip';

function BookingDetails({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { userId } = useSession();
  const isActive = isBookingActive(booking, useCurrentTime());
  const facilityName = useFacilityName(booking.facilityId);

  return (
    <>
      <HeaderOverlap>
        <Card style={styles.summary}>
          <IconTile icon={getFacilityIcon(facilityName)} size={56} />
          <View style={styles.summaryText}>
            <AppText selectable variant="title">
              {facilityName}
            </AppText>
            <BookingStatusChip status={booking.status} />
          </View>
        </Card>
      </HeaderOverlap>
      {booking.status === 'rejected' && <ReasonCard reason={booking.rejectReason} />}
      {isActive && booking.status === 'pending' && <Notice tone="info" message={t('bookings.detail.pendingMessage')} />}
      {isActive && booking.status === 'approved' && (
        <Notice tone="success" message={t('bookings.detail.approvedMessage')} />
      )}
      <RowCard>
        <LabeledValue
          label={t('bookings.detail.date')}
          value={formatBangkokTime(booking.start, locale, 'dddd D MMM YYYY')}
        />
        <LabeledValue label={t('bookings.detail.time')} value={formatTimeRange(booking, locale)} />
        {booking.userId ? (
          <LabeledValue
            label={t('bookings.detail.bookedBy')}
            value={t(booking.userId === userId ? 'bookings.detail.you' : 'bookings.detail.housemate')}
          />
        ) : null}
      </RowCard>
      <TimeZoneNote />
    </>
  );
}

function BookingActions({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { callFunction } = useApi();
  const { userId } = useSession();
  const isCancellable = isBookingCancellable(booking, useCurrentTime());
  const { facilityId } = booking;

  if (!isCancellable) {
    return (
      <Button
        label={t('bookings.detail.bookAgain')}
        onPress={() => router.navigate({ pathname: '/facilities/[facilityId]', params: { facilityId } })}
      />
    );
  }
  return (
    <>
      {booking.userId !== userId && (
        <AppText variant="caption" color="muted" align="center" style={styles.note}>
          {t('bookings.detail.notBooker')}
        </AppText>
      )}
      <Button
        variant="secondary"
        label={t('bookings.detail.askOffice')}
        onPress={() => router.navigate('/office-chat')}
      />
      {booking.userId === userId && (
        <CancellationButton
          icon="calendar-clear-outline"
          labels={t('bookings.cancel', { returnObjects: true, time: formatInterval(booking, locale, t) })}
          onCancel={() => callFunction('cancelBooking', { bookingId: booking.id })}
        />
      )}
    </>
  );
}

export function BookingScreen() {
  const { t } = useTranslation();
  const query = useBooking(useLocalSearchParams<{ bookingId: string }>().bookingId);
  return (
    <HomeDetailScreen
      title={t('bookings.detail.title')}
      updatedAt={query.updatedAt}
      footer={query.data && <BookingActions booking={query.data} />}
    >
      <QueryContent query={query}>{(booking) => <BookingDetails booking={booking} />}</QueryContent>
    </HomeDetailScreen>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  summaryText: { flex: 1, gap: spacing.xs },
  note: { marginBottom: spacing.xs },
});
