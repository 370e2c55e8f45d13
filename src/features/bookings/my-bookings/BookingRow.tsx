import type { Booking } from '@chaikha/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppText, ListRow } from '@/components';
import { useDateFormatter, useLocale } from '@/i18n';

import { formatTimeRange, getFacilityIcon } from '../booking-format';
import { useFacilityName } from '../queries';
import { BookingStatusChip } from './BookingStatusChip';

/** In a narrower window, or with larger text, a chip beside the text would break the time range. */
const MIN_INLINE_CHIP_WIDTH = 375;

export function BookingRow({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { formatDay } = useDateFormatter();
  const facilityName = useFacilityName(booking.facilityId);

  return (
    <ListRow
      icon={getFacilityIcon(facilityName)}
      title={facilityName}
      titleLineCount={2}
      subtitle={t('common.dayAndTime', { day: formatDay(booking.start), time: formatTimeRange(booking, locale) })}
      accessory={<BookingStatusChip status={booking.status} />}
      minInlineWidth={MIN_INLINE_CHIP_WIDTH}
      onPress={() => router.navigate({ pathname: '/bookings/[bookingId]', params: { bookingId: booking.id } })}
    >
      {booking.status === 'rejected' && booking.rejectReason ? (
        <AppText variant="caption" color="error" numberOfLines={2}>
          {booking.rejectReason}
        </AppText>
      ) : null}
    </ListRow>
  );
}
