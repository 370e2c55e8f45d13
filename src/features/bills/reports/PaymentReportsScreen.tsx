import type { PaymentReport } from '@chaikha/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow, QueryList } from '@/components';
import { useDateFormatter } from '@/i18n';
import { HomeDetailScreen } from '@/session';

import { AmountColumn } from '../AmountColumn';
import { usePaymentReports } from '../queries';
import { ReportStatusChip } from './ReportStatusChip';

function PaymentReportRow({ report }: { report: PaymentReport }) {
  const { t } = useTranslation();
  const { formatPeriod, formatDayAndTime } = useDateFormatter();
  return (
    <ListRow
      title={report.periods.map(formatPeriod).join(', ') || t('paymentReports.detail.title')}
      titleLineCount={2}
      subtitle={formatDayAndTime(report.createdAt)}
      accessory={
        <AmountColumn baht={report.amount}>
          <ReportStatusChip status={report.status} />
        </AmountColumn>
      }
      onPress={() => router.navigate({ pathname: '/payment-reports/[reportId]', params: { reportId: report.id } })}
    />
  );
}

export function PaymentReportsScreen() {
  const { t } = useTranslation();
  const query = usePaymentReports();
  return (
    <HomeDetailScreen title={t('paymentReports.title')} updatedAt={query.updatedAt}>
      <QueryList
        query={query}
        renderItem={(report) => <PaymentReportRow report={report} />}
        empty={{
          icon: 'time-outline',
          title: t('paymentReports.emptyTitle'),
          message: t('paymentReports.emptyMessage'),
        }}
      />
    </HomeDetailScreen>
  );
}
