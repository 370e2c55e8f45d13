import { convertToSatang, formatBaht } from '@chaikha/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components';
import { useDateFormatter } from '@/i18n';

import type { Rejection } from '../reports/rejections';

export function RejectionNotice({ report, invoices }: Rejection) {
  const { t } = useTranslation();
  const { formatPeriod } = useDateFormatter();
  const periods = [...new Set(invoices.map(({ period }) => formatPeriod(period)))].join(', ');
  return (
    <Notice
      tone="warning"
      title={t('pay.rejectionTitle', { amount: formatBaht(convertToSatang(report.amount)) })}
      message={t('pay.rejectionMessage', { periods })}
      action={{
        label: t('paymentReports.detail.resubmit'),
        onPress: () => router.navigate({ pathname: '/report-payment', params: { previousReportId: report.id } }),
      }}
    />
  );
}
