import { calculateExcessSatang, convertToSatang, formatBaht, type PaymentReport } from '@chaikha/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api';
import { Button, Notice, QueryContent, ReasonCard, Timeline, type TimelineStep } from '@/components';
import { useDateFormatter } from '@/i18n';
import { HomeDetailScreen, useHome, useSession } from '@/session';

import { AmountCard } from '../AmountCard';
import { useBalance, usePaymentReport } from '../queries';
import { ReceiptLink } from '../receipts/ReceiptRow';
import { SlipThumbnail } from '../SlipThumbnail';
import { canResubmitReport } from './rejections';
import { ReportStatusChip } from './ReportStatusChip';

const DECISION_STEPS = {
  submitted: { state: 'waiting', titleKey: 'awaiting' },
  approved: { state: 'done', titleKey: 'approved' },
  rejected: { state: 'failed', titleKey: 'rejected' },
} as const;

function ReportDetails({ report }: { report: PaymentReport }) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { formatPeriod, formatDayAndTime } = useDateFormatter();
  const amountSatang = convertToSatang(report.amount);
  const approvedSatang = convertToSatang(report.approvedAmount ?? report.amount);
  const excessSatang = report.status === 'approved' ? calculateExcessSatang(report) : 0;
  const decision = DECISION_STEPS[report.status];

  const steps: TimelineStep[] = [
    { state: 'done', title: t('paymentReports.detail.transferred'), detail: formatDayAndTime(report.transferAt) },
    { state: 'done', title: t('paymentReports.detail.submitted'), detail: formatDayAndTime(report.createdAt) },
    {
      state: decision.state,
      title: t(`paymentReports.detail.${decision.titleKey}`),
      detail: report.decidedAt ? formatDayAndTime(report.decidedAt) : undefined,
    },
  ];

  return (
    <>
      <AmountCard
        chip={<ReportStatusChip status={report.status} />}
        satang={amountSatang}
        caption={report.periods.map(formatPeriod).join(', ')}
        // A slip shows a bank account, so housemates cannot read it.
        trailing={report.userId === userId && <SlipThumbnail slipKey={report.slipKey} />}
      />
      {report.status === 'rejected' && <ReasonCard reason={report.rejectReason} />}
      {report.status === 'approved' && approvedSatang !== amountSatang && (
        <Notice
          tone="info"
          message={t('paymentReports.detail.approvedAmount', { amount: formatBaht(approvedSatang) })}
        />
      )}
      {excessSatang > 0 && (
        <Notice
          tone="warning"
          title={t('paymentReports.detail.excessTitle', { amount: formatBaht(excessSatang) })}
          message={t('paymentReports.detail.excessMessage')}
        />
      )}
      <Timeline steps={steps} />
      {report.receiptId ? <ReceiptLink receiptId={report.receiptId} /> : null}
    </>
  );
}

function RejectionActions({ report }: { report: PaymentReport }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const payableInvoices = useBalance(useHome()).data?.payableInvoices ?? [];
  const { resubmittedAsId } = report;

  return (
    <>
      {canResubmitReport(report, payableInvoices) && (
        <Button
          label={t('paymentReports.detail.resubmit')}
          isDisabled={!isOnline}
          onPress={() => router.navigate({ pathname: '/report-payment', params: { previousReportId: report.id } })}
        />
      )}
      {resubmittedAsId ? (
        <Button
          variant="secondary"
          label={t('paymentReports.detail.viewResubmission')}
          onPress={() =>
            router.navigate({ pathname: '/payment-reports/[reportId]', params: { reportId: resubmittedAsId } })
          }
        />
      ) : null}
      <Button
        variant="text"
        label={t('paymentReports.detail.askOffice')}
        onPress={() => router.navigate('/office-chat')}
      />
    </>
  );
}

export function PaymentReportScreen() {
  const { t } = useTranslation();
  const query = usePaymentReport(useLocalSearchParams<{ reportId: string }>().reportId);
  return (
    <HomeDetailScreen
      title={t('paymentReports.detail.title')}
      updatedAt={query.updatedAt}
      footer={query.data?.status === 'rejected' && <RejectionActions report={query.data} />}
    >
      <QueryContent query={query}>{(report) => <ReportDetails report={report} />}</QueryContent>
    </HomeDetailScreen>
  );
}
