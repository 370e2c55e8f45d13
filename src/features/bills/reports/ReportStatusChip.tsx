import type { PaymentReport } from '@chaikha/domain';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components';

const TONE_BY_STATUS = { submitted: 'info', approved: 'success', rejected: 'error' } as const;

export function ReportStatusChip({ status }: Pick<PaymentReport, 'status'>) {
  const { t } = useTranslation();
  return <StatusChip label={t(`paymentReports.status.${status}`)} tone={TONE_BY_STATUS[status]} />;
}
