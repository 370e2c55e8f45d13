import type { Booking } from '@chaikha/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi, useIsOnline } from '@/api';
import { Button, ConfirmationDialog, ErrorNotice, useToast } from '@/components';
import { useLocale } from '@/i18n';

import { formatInterval } from '../booking-format';

export function CancelBookingButton({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const isOnline = useIsOnline();
  const { callFunction } = useApi();
  const { showSuccess } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  const mutation = useMutation({
    mutationFn: () => callFunction('cancelBooking', { bookingId: booking.id }),
    onSuccess() {
      setIsConfirming(false);
      showSuccess(t('bookings.cancel.done'));
    },
  });

  function openDialog() {
    mutation.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <Button
        variant="destructiveText"
        label={t('bookings.cancel.action')}
        isDisabled={!isOnline}
        onPress={openDialog}
      />
      <ConfirmationDialog
        isVisible={isConfirming}
        icon="calendar-clear-outline"
        title={t('bookings.cancel.title')}
        message={t('bookings.cancel.message', { time: formatInterval(booking, locale, t) })}
        confirmLabel={t('bookings.cancel.confirm')}
        cancelLabel={t('bookings.cancel.keep')}
        isDestructive
        isLoading={mutation.isPending}
        onConfirm={() => mutation.mutate()}
        onDismiss={() => setIsConfirming(false)}
      >
        <ErrorNotice error={mutation.error} />
      </ConfirmationDialog>
    </>
  );
}
