import type { Booking } from '@chaikha/domain';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components';

const TONE_BY_STATUS = { pending: 'warning', approved: 'success', rejected: 'error', cancelled: 'neutral' } as const;

export function BookingStatusChip({ status }: Pick<Booking, 'status'>) {
  const { t } = useTranslation();
  return <StatusChip label={t(`bookings.status.${status}`)} tone={TONE_BY_STATUS[status]} />;
}
