import { calculateOutstandingSatang, formatBangkokTime, getBangkokTime, type Invoice } from '@chaikha/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Card, HeaderOverlap, IconTile } from '@/components';
import { useLocale } from '@/i18n';
import { spacing } from '@/theme';

import { AmountText } from '../AmountCard';
import type { PromptPayPayee } from './promptpay';
import { PromptPayQr } from './PromptPayQr';

const MAX_LISTED_PERIOD_COUNT = 3;

interface PaymentCardProps {
  invoices: Invoice[];
  payeeName: string;
  payee: PromptPayPayee | null;
  onQrExport(): void;
}

/** What remains on `invoices`, and the QR that pays exactly that. */
export function PaymentCard({ invoices, payeeName, payee, onQrExport }: PaymentCardProps) {
  const { t } = useTranslation();
  const locale = useLocale();

  if (invoices.length === 0) {
    return (
      <HeaderOverlap>
        <Card style={[styles.card, styles.emptyCard]}>
          <IconTile icon="checkbox-outline" size={64} isRound />
          <AppText role="heading" variant="title" align="center">
            {t('pay.noSelectionTitle')}
          </AppText>
          <AppText color="muted" align="center">
            {t('pay.noSelectionMessage')}
          </AppText>
        </Card>
      </HeaderOverlap>
    );
  }

  const amountSatang = calculateOutstandingSatang(invoices);
  const periods = [...new Set(invoices.map(({ period }) => period))]
    .sort()
    .map((period) => formatBangkokTime(getBangkokTime(`${period}-01`), locale, 'MMM YYYY'));
  const periodText =
    periods.length > MAX_LISTED_PERIOD_COUNT ? `${periods[0]} – ${periods.at(-1)}` : periods.join(', ');

  return (
    <HeaderOverlap>
      <Card style={styles.card}>
        <AppText variant="caption" color="muted" align="center">
          {`${t('bills.invoiceCount', { count: invoices.length })} · ${periodText}`}
        </AppText>
        <AmountText satang={amountSatang} />
        {payee ? (
          <PromptPayQr payee={payee} payeeName={payeeName} amountSatang={amountSatang} onExport={onQrExport} />
        ) : (
          <AppText selectable color="muted" align="center">
            {t('pay.payee', { payee: payeeName })}
          </AppText>
        )}
      </Card>
    </HeaderOverlap>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  emptyCard: { gap: spacing.xs, paddingVertical: spacing.xl },
});
