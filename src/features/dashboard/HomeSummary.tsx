import { formatBaht, type Membership } from '@chaikha/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/api';
import { SkeletonBar, SkeletonGroup, StatusChip } from '@/components';
import { useBalance } from '@/features/bills';
import { useWaitingPackages } from '@/features/packages';
import { spacing } from '@/theme';

function BalanceChip({ home }: { home: Membership }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: balance, error } = useBalance(home);

  if (!balance && isOnline && !error) {
    return (
      <SkeletonGroup>
        <SkeletonBar width={110} height={24} />
      </SkeletonGroup>
    );
  }
  if (!balance) return <StatusChip tone="neutral" label={t('bills.balance.unavailable')} />;
  if (balance.outstandingSatang === 0) return <StatusChip tone="success" label={t('dashboard.summary.settled')} />;

  const amount = formatBaht(balance.outstandingSatang);
  if (balance.payableInvoices.length === 0)
    return <StatusChip tone="info" label={t('bills.balance.pending', { amount })} />;
  return (
    <StatusChip tone={balance.overdueSatang > 0 ? 'error' : 'warning'} label={t('dashboard.summary.due', { amount })} />
  );
}

/** A home's balance and waiting packages, in its row of the switcher. */
export function HomeSummary({ home }: { home: Membership }) {
  const { t } = useTranslation();
  const packageCount = useWaitingPackages(home).data?.length ?? 0;
  return (
    <View style={styles.chips}>
      <BalanceChip home={home} />
      {packageCount > 0 && <StatusChip tone="info" label={t('dashboard.summary.packages', { count: packageCount })} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
