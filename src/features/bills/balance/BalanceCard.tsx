import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card } from '@/components';
import { useHome } from '@/session';
import { spacing } from '@/theme';

import { PaymentButtons } from '../PaymentButtons';
import { useBalance } from '../queries';
import { BalanceFigure } from './BalanceFigure';

export function BalanceCard() {
  const { t } = useTranslation();
  const query = useBalance(useHome());

  return (
    <Card style={styles.card}>
      <BalanceFigure query={query} />
      {query.error && <Button variant="secondary" isCompact label={t('common.retry')} onPress={query.retry} />}
      {!query.error && !!query.data?.payableInvoices.length && <PaymentButtons isCompact />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
