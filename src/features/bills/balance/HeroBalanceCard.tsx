import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '@/api';
import { Button, Touchable, useIsCompactLayout } from '@/components';
import { useHome } from '@/session';
import { breakpoint, createStyles, radius, shadows, spacing } from '@/theme';

import { useBalance, usePaymentAccount } from '../queries';
import { DraftLink } from '../report-form/DraftLink';
import { BalanceFigure } from './BalanceFigure';

export function HeroBalanceCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isLargeText = useIsCompactLayout(breakpoint.largeText);
  const query = useBalance(useHome());
  const account = usePaymentAccount();

  function getAction() {
    if (query.error) return { label: t('common.retry'), onPress: query.retry };
    const isAccountLoading = account.data === undefined && !account.error && isOnline;
    if (!query.data?.payableInvoices.length || isAccountLoading) return null;
    if (account.data) return { label: t('pay.title'), isDisabled: !isOnline, onPress: () => router.navigate('/pay') };
    return {
      label: t('bills.reportPayment'),
      isDisabled: !isOnline,
      onPress: () => router.navigate('/report-payment'),
    };
  }
  const action = getAction();

  return (
    <>
      <View style={styles.card}>
        <Touchable
          accessibilityHint={t('bills.balance.view')}
          onPress={() => router.navigate('/bills')}
          style={[styles.figure, isLargeText && styles.fullWidthFigure]}
        >
          <BalanceFigure query={query} isOnHero />
        </Touchable>
        {action && <Button variant="onHero" isCompact {...action} style={styles.action} />}
      </View>
      <DraftLink />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 20,
    paddingVertical: spacing.lg,
    borderRadius: radius.tabBar,
    backgroundColor: colors.primary,
    boxShadow: shadows.raised,
  },
  // The figure takes the spare width, so the button grows only when a narrow screen wraps it onto its own line.
  figure: { flexGrow: 1000, flexShrink: 1, flexBasis: 176 },
  fullWidthFigure: { flexBasis: '100%' },
  action: { flexGrow: 1, minWidth: 88, paddingHorizontal: spacing.lg },
}));
