import { addMonths, formatBaht, getDateKey } from '@chaikha/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, EmptyState, HeaderOverlap, ListRow, QueryContent, RowCard, SectionTitle } from '@/components';
import { useCurrentTime, useDateFormatter } from '@/i18n';
import { HomeDetailScreen } from '@/session';
import { spacing } from '@/theme';

import { AmountText } from '../AmountCard';
import { useInvoicesInPeriods } from '../queries';
import { FeeChart } from './FeeChart';
import { calculateMonthlyFees, HISTORY_MONTH_COUNT, type MonthlyFee } from './monthly-fees';

function MonthRow({ period, invoiceCount, totalSatang, outstandingSatang }: MonthlyFee) {
  const { t } = useTranslation();
  const { formatPeriod } = useDateFormatter();
  const notes = [
    invoiceCount > 1 && t('bills.invoiceCount', { count: invoiceCount }),
    outstandingSatang > 0 && t('bills.history.outstandingAmount', { amount: formatBaht(outstandingSatang) }),
  ];

  return (
    <View accessible>
      <ListRow
        title={formatPeriod(period)}
        subtitle={notes.filter(Boolean).join(' · ')}
        accessory={
          invoiceCount > 0 ? (
            <AppText variant="bodyStrong">{formatBaht(totalSatang)}</AppText>
          ) : (
            <AppText color="muted">{t('bills.history.noInvoice')}</AppText>
          )
        }
      />
    </View>
  );
}

function FeeHistory({ fees }: { fees: MonthlyFee[] }) {
  const { t } = useTranslation();
  const billedMonthCount = fees.filter(({ invoiceCount }) => invoiceCount > 0).length;
  const totalSatang = fees.reduce((sum, fee) => sum + fee.totalSatang, 0);

  if (billedMonthCount === 0) {
    return (
      <EmptyState
        icon="bar-chart-outline"
        title={t('bills.history.emptyTitle')}
        message={t('bills.history.emptyMessage')}
      />
    );
  }

  return (
    <>
      <HeaderOverlap>
        <Card style={styles.card}>
          <View>
            <AppText variant="caption" color="muted">
              {t('bills.history.total')}
            </AppText>
            <AmountText satang={totalSatang} />
            <AppText variant="caption" color="muted">
              {t('bills.history.average', { amount: formatBaht(Math.round(totalSatang / billedMonthCount)) })}
            </AppText>
          </View>
          <FeeChart fees={fees} />
        </Card>
      </HeaderOverlap>
      <SectionTitle title={t('bills.history.months')} />
      <RowCard>
        {[...fees].reverse().map((fee) => (
          <MonthRow key={fee.period} {...fee} />
        ))}
      </RowCard>
    </>
  );
}

export function FeeHistoryScreen() {
  const { t } = useTranslation();
  const currentPeriod = getDateKey(useCurrentTime()).slice(0, 7);
  const firstPeriod = addMonths(currentPeriod, 1 - HISTORY_MONTH_COUNT);
  const query = useInvoicesInPeriods(firstPeriod, currentPeriod);

  return (
    <HomeDetailScreen title={t('bills.history.title')} updatedAt={query.updatedAt}>
      <QueryContent query={query}>
        {(invoices) => <FeeHistory fees={calculateMonthlyFees(invoices, firstPeriod)} />}
      </QueryContent>
    </HomeDetailScreen>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.lg } });
