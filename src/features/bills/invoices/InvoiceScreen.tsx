import {
  calculateRemainingSatang,
  convertToSatang,
  formatBaht,
  getBangkokTime,
  type Invoice,
  isInvoicePayable,
} from '@chaikha/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { LabeledValue, ListRow, QueryContent, RowCard, SectionTitle } from '@/components';
import { useDateFormatter } from '@/i18n';
import { HomeDetailScreen } from '@/session';

import { AmountCard } from '../AmountCard';
import { PaymentButtons } from '../PaymentButtons';
import { useInvoice } from '../queries';
import { ReceiptLink } from '../receipts/ReceiptRow';
import { InvoiceStatusChip } from './InvoiceStatusChip';

function InvoiceDetails({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const { formatPeriod, formatFullDate } = useDateFormatter();
  const { activeReportId, receiptIds } = invoice;
  const totalSatang = convertToSatang(invoice.total);
  const isPartPaid = invoice.status !== 'paid' && invoice.paidAmount > 0;
  const dueText = t('bills.invoices.due', { date: formatFullDate(getBangkokTime(invoice.dueDate)) });

  return (
    <>
      <AmountCard
        chip={<InvoiceStatusChip invoice={invoice} />}
        satang={totalSatang}
        caption={`${formatPeriod(invoice.period)} · ${dueText}`}
      />
      {activeReportId ? (
        <RowCard>
          <ListRow
            icon="time-outline"
            title={t('bills.invoice.pendingTitle')}
            subtitle={t('bills.invoice.pendingMessage')}
            onPress={() =>
              router.navigate({ pathname: '/payment-reports/[reportId]', params: { reportId: activeReportId } })
            }
          />
        </RowCard>
      ) : null}
      <SectionTitle title={t('bills.invoice.items')} />
      <RowCard>
        {invoice.items.map((item, index) => (
          <LabeledValue key={index} label={item.desc} value={formatBaht(convertToSatang(item.amount))} />
        ))}
        <LabeledValue isStrong label={t('bills.invoice.total')} value={formatBaht(totalSatang)} />
        {isPartPaid && (
          <LabeledValue label={t('bills.invoice.paid')} value={formatBaht(convertToSatang(invoice.paidAmount))} />
        )}
        {isPartPaid && (
          <LabeledValue
            isStrong
            label={t('bills.invoice.remaining')}
            value={formatBaht(calculateRemainingSatang(invoice))}
          />
        )}
      </RowCard>
      {receiptIds?.map((receiptId) => (
        <ReceiptLink key={receiptId} receiptId={receiptId} />
      ))}
    </>
  );
}

export function InvoiceScreen() {
  const { t } = useTranslation();
  const { invoiceId } = useLocalSearchParams<{ invoiceId: string }>();
  const query = useInvoice(invoiceId);

  const footer = query.data && isInvoicePayable(query.data) && <PaymentButtons invoiceId={invoiceId} />;

  return (
    <HomeDetailScreen title={t('bills.invoice.title')} updatedAt={query.updatedAt} footer={footer}>
      <QueryContent query={query}>{(invoice) => <InvoiceDetails invoice={invoice} />}</QueryContent>
    </HomeDetailScreen>
  );
}
