import type { Balance } from '@chaikha/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type QueryResult, useIsOnline } from '@/api';
import { AppText, SkeletonBar, SkeletonGroup } from '@/components';
import { useErrorMessage } from '@/i18n';
import { spacing } from '@/theme';

import { AmountText } from '../AmountCard';
import { BalanceNotes } from './BalanceNotes';

/** The balance in every state of `query`. A balance that is not known is never shown as zero. */
export function BalanceFigure({ query, isOnHero = false }: { query: QueryResult<Balance>; isOnHero?: boolean }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const heroColor = isOnHero ? 'onPrimary' : undefined;
  const captionProps = { variant: 'caption', color: heroColor ?? 'muted' } as const;
  const isLoading = !query.data && !query.error && isOnline;

  return (
    <View>
      <AppText {...captionProps}>{t('bills.balance.label')}</AppText>
      {isLoading && (
        <View style={styles.skeleton}>
          <SkeletonGroup>
            <SkeletonBar width={170} height={30} color={isOnHero ? 'headerControl' : 'track'} />
            <SkeletonBar width={120} height={12} color={isOnHero ? 'headerControl' : 'track'} />
          </SkeletonGroup>
        </View>
      )}
      {query.data && (
        <>
          <AmountText satang={query.data.outstandingSatang} color={heroColor} />
          <BalanceNotes balance={query.data} color={heroColor} />
          {query.error && <AppText {...captionProps}>{t('common.refreshFailed')}</AppText>}
        </>
      )}
      {!query.data && !isLoading && (
        <>
          <AppText variant="title" color={heroColor}>
            {t('bills.balance.unavailable')}
          </AppText>
          <AppText {...captionProps}>
            {query.error ? getErrorMessage(query.error) : t('common.offline.noCacheMessage')}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ skeleton: { paddingTop: spacing.sm, paddingBottom: 2 } });
