import { getInvoiceStatus, type Invoice, type InvoiceStatus } from '@chaikha/domain';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components';
import { useCurrentTime } from '@/i18n';
import type { Tone } from '@/theme';

const TONE_BY_STATUS: Record<InvoiceStatus, Tone> = {
  unpaid: 'warning',
  pending: 'info',
  paid: 'success',
  overdue: 'error',
};

export function InvoiceStatusChip({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const status = getInvoiceStatus(invoice, useCurrentTime());
  return <StatusChip label={t(`bills.invoices.status.${status}`)} tone={TONE_BY_STATUS[status]} />;
}
