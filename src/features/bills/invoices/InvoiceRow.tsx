import { convertToSatang, formatBaht, getBangkokTime, type Invoice } from '@chaikha/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components';
import { useDateFormatter } from '@/i18n';

import { AmountColumn } from '../AmountColumn';
import { InvoiceStatusChip } from './InvoiceStatusChip';

export function InvoiceRow({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const { formatPeriod, formatShortDate } = useDateFormatter();
  const dueText = t('bills.invoices.due', { date: formatShortDate(getBangkokTime(invoice.dueDate)) });
  const paidText = t('bills.invoices.partPaid', { amount: formatBaht(convertToSatang(invoice.paidAmount)) });
  const isPartPaid = invoice.status !== 'paid' && invoice.paidAmount > 0;

  return (
    <ListRow
      title={formatPeriod(invoice.period)}
      subtitle={isPartPaid ? `${dueText} · ${paidText}` : dueText}
      accessory={
        <AmountColumn baht={invoice.total}>
          <InvoiceStatusChip invoice={invoice} />
        </AmountColumn>
      }
      onPress={() => router.navigate({ pathname: '/invoices/[invoiceId]', params: { invoiceId: invoice.id } })}
    />
  );
}
