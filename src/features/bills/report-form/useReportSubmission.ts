import { convertToBaht } from '@chaikha/domain';
import { useMutation } from '@tanstack/react-query';

import { useApi } from '@/api';
import { useClientId } from '@/services';
import { useHome } from '@/session';

import { useOpenInvoices } from '../queries';
import type { ReportSubmission } from './report-values';

export function useReportSubmission() {
  const reportId = useClientId();
  const { callFunction, mediaStore } = useApi();
  const home = useHome();
  const openInvoices = useOpenInvoices(home).data ?? [];

  const mutation = useMutation({
    async mutationFn({
      amountSatang,
      transferAt,
      slipKey,
      ...report
    }: ReportSubmission & { isDuplicateConfirmed?: boolean }) {
      await callFunction('submitPaymentReport', {
        ...report,
        reportId,
        unitId: home.unitId,
        amount: convertToBaht(amountSatang),
        transferAt: new Date(transferAt).toISOString(),
        slipKey: await mediaStore.upload(slipKey, 'slip', home.id),
      });
    },
  });

  // The invoices show the commit even when the response was lost.
  const isSubmitted = mutation.isSuccess || openInvoices.some(({ activeReportId }) => activeReportId === reportId);
  return { mutation, isSubmitted };
}
