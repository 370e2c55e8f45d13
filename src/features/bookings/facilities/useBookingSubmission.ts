import type { Booking } from '@chaikha/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useApi } from '@/api';
import { useSubmission } from '@/components';
import { useClientId } from '@/services';
import { useHome } from '@/session';

/** Requests the slot that begins at the submitted time, and replaces the screen with the booking once it exists. */
export function useBookingSubmission(facilityId: string, activeBookings: readonly Booking[] = []) {
  const { t } = useTranslation();
  const { unitId } = useHome();
  const { callFunction } = useApi();
  const idPrefix = useClientId();
  const listedBooking = activeBookings.find(({ id }) => id.startsWith(idPrefix));

  return useSubmission({
    sendRequest: (start: number) =>
      callFunction('createBooking', {
        // The server accepts a repeated id only for the same start.
        bookingId: `${idPrefix}-${start}`,
        facilityId,
        unitId,
        start: new Date(start).toISOString(),
      }),
    isCommitted: listedBooking !== undefined,
    successMessage: t('bookings.slots.requested'),
    onDone(result) {
      const bookingId = result?.bookingId ?? listedBooking?.id;
      if (bookingId) router.replace({ pathname: '/bookings/[bookingId]', params: { bookingId } });
    },
  });
}
