import type { Booking } from '@chaikha/domain';
import { useMutation } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi } from '@/api';
import { useToast } from '@/components';
import { useClientId } from '@/services';
import { useHome } from '@/session';

/** Requests the slot that begins at the mutation's `start`, and replaces the screen with the booking once it exists. */
export function useBookingRequest(facilityId: string, heldBookings: readonly Booking[] = []) {
  const { t } = useTranslation();
  const { unitId } = useHome();
  const { callFunction } = useApi();
  const { showSuccess } = useToast();
  const isFocused = useIsFocused();
  const idPrefix = useClientId();

  const mutation = useMutation({
    mutationFn: (start: number) =>
      callFunction('createBooking', {
        // The server accepts a repeated id only for the same start.
        bookingId: `${idPrefix}-${start}`,
        facilityId,
        unitId,
        start: new Date(start).toISOString(),
      }),
  });

  // `heldBookings` shows the commit even when the response was lost.
  const createdBookingId = mutation.data?.bookingId ?? heldBookings.find(({ id }) => id.startsWith(idPrefix))?.id;

  const openBooking = useEffectEvent((bookingId: string) => {
    showSuccess(t('bookings.slots.requested'));
    router.replace({ pathname: '/bookings/[bookingId]', params: { bookingId } });
  });
  useEffect(() => {
    // router.replace acts on the focused screen, which may be one that the resident opened in the meantime.
    if (createdBookingId && isFocused) openBooking(createdBookingId);
  }, [createdBookingId, isFocused]);

  return { mutation, isSubmitting: mutation.isPending || createdBookingId !== undefined };
}
