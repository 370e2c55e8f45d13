import { useDraft, useHome } from '@/session';

import { getSelectedInvoices } from '../invoice-selection';
import { useBalance } from '../queries';
import type { ReportValues } from './report-values';

/** The home's one unsent payment report. A draft whose invoices have all been paid or reported counts as absent. */
export function useReportDraft() {
  const { values, save, discard } = useDraft<ReportValues>('paymentReport');
  const payableInvoices = useBalance(useHome()).data?.payableInvoices ?? [];
  const invoiceIds = values?.invoiceIds ?? [];
  const openInvoices = invoiceIds.length > 0 ? getSelectedInvoices(invoiceIds, payableInvoices) : payableInvoices;

  return {
    values: openInvoices.length > 0 ? values : undefined,
    save: (nextValues: ReportValues) => save(nextValues, nextValues.slipKey ? [nextValues.slipKey] : []),
    discard,
  };
}
