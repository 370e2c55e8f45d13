import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components';
import { useHome } from '@/session';

import { useOpenInvoices, useUnresolvedRejections } from '../queries';

export function PaymentReportsRow() {
  const { t } = useTranslation();
  const openInvoices = useOpenInvoices(useHome()).data ?? [];
  const rejectedCount = useUnresolvedRejections().data?.length ?? 0;
  const submittedCount = new Set(openInvoices.flatMap(({ activeReportId }) => activeReportId ?? [])).size;

  function getSummary(): string {
    if (rejectedCount > 0) return t('paymentReports.summary.rejected', { count: rejectedCount });
    if (submittedCount > 0) return t('paymentReports.summary.submitted', { count: submittedCount });
    return t('paymentReports.summary.none');
  }

  return (
    <ListRow
      icon="time-outline"
      tone={rejectedCount > 0 ? 'warning' : 'info'}
      title={t('paymentReports.title')}
      subtitle={getSummary()}
      onPress={() => router.navigate('/payment-reports')}
    />
  );
}
