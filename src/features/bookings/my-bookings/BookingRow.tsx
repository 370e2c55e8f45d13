import type { Booking } from '@chaikha/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, ListRow } from '@/components';
import { useDateFormatter, useLocale } from '@/i18n';
import { spacing } from '@/theme';

import { formatTimeRange, getFacilityIcon } from '../booking-format';
import { useFacilityName } from '../queries';
import { BookingStatusChip } from './BookingStatusChip';

/** In a narrower window, or with larger text, a chip beside the text would break the time range. */
const MIN_TRAILING_CHIP_WINDOW_WIDTH = 375;

export function BookingRow({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { formatDay } = useDateFormatter();
  const facilityName = useFacilityName(booking.facilityId);
  const { width, fontScale } = useWindowDimensions();
  const isChipTrailing = width / fontScale >= MIN_TRAILING_CHIP_WINDOW_WIDTH;
  const chip = <BookingStatusChip status={booking.status} />;

  return (
    <ListRow
      icon={getFacilityIcon(facilityName)}
      title={facilityName}
      titleLineCount={2}
      subtitle={t('common.dayAndTime', { day: formatDay(booking.start), time: formatTimeRange(booking, locale) })}
      trailing={isChipTrailing ? chip : undefined}
      onPress={() => router.navigate({ pathname: '/bookings/[bookingId]', params: { bookingId: booking.id } })}
    >
      {!isChipTrailing && <View style={styles.chip}>{chip}</View>}
      {booking.status === 'rejected' && booking.rejectReason ? (
        <AppText variant="caption" color="error" numberOfLines={2}>
          {booking.rejectReason}
        </AppText>
      ) : null}
    </ListRow>
  );
}

const styles = StyleSheet.create({ chip: { marginVertical: spacing.xs } });
