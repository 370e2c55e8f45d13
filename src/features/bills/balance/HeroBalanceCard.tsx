import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '@/api';
import { Button, Touchable } from '@/components';
import { useHome } from '@/session';
import { createStyles, radius, shadows, spacing } from '@/theme';

import { useBalance } from '../queries';
import { BalanceFigure } from './BalanceFigure';

export function HeroBalanceCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const query = useBalance(useHome());

  return (
    <View style={styles.card}>
      <Touchable
        accessibilityHint={t('bills.balance.view')}
        onPress={() => router.navigate('/bills')}
        style={styles.figure}
      >
        <BalanceFigure query={query} isOnHero />
      </Touchable>
      {query.error && <Button variant="onHero" isCompact label={t('common.retry')} onPress={query.retry} />}
      {!query.error && !!query.data?.payableInvoices.length && (
        <Button
          variant="onHero"
          isCompact
          label={t('bills.reportPayment')}
          isDisabled={!isOnline}
          onPress={() => router.push('/report-payment')}
        />
      )}
    </View>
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
  figure: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
}));
