import type { VehicleVisit } from '@chaikha/domain';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components';
import { useCurrentTime } from '@/i18n';

import { getVisitStatus } from './visit-times';

export function VisitStatusChip({ visit }: { visit: VehicleVisit }) {
  const { t } = useTranslation();
  const status = getVisitStatus(visit, useCurrentTime());
  return <StatusChip tone={status === 'inside' ? 'info' : 'neutral'} label={t(`vehicles.status.${status}`)} />;
}
