import { convertToBaht } from '@chaikha/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useApi } from '@/api';
import { useSubmission } from '@/components';
import { useClientId } from '@/services';
import { useHome } from '@/session';

import { useOpenInvoices } from '../queries';
import type { ReportInput } from './report-values';

export function useReportSubmission(onSubmitted: () => void) {
  const { t } = useTranslation();
  const reportId = useClientId();
  const { callFunction, mediaStore } = useApi();
  const home = useHome();
  const openInvoices = useOpenInvoices(home).data ?? [];

  return useSubmission({
    async sendRequest({ amountSatang, transferAt, slipKey, ...report }: ReportInput) {
      await callFunction('submitPaymentReport', {
        ...report,
        reportId,
        unitId: home.unitId,
        amount: convertToBaht(amountSatang),
        transferAt: new Date(transferAt).toISOString(),
        slipKey: await mediaStore.upload(slipKey, 'slip', home.id),
      });
    },
    isCommitted: openInvoices.some(({ activeReportId }) => activeReportId === reportId),
    successMessage: t('paymentReports.form.submitted'),
    onDone() {
      onSubmitted();
      router.dismissTo('/bills');
      router.navigate('/payment-reports');
    },
  });
}
