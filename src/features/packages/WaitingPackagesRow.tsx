import type { Package } from '@chaikha/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components';

import { usePackageText } from './usePackageText';

export function WaitingPackagesRow({ packages }: { packages: Package[] }) {
  const { t } = useTranslation();
  const { formatInlineTime } = usePackageText();
  const time = formatInlineTime(Math.max(...packages.map(({ arrivedAt }) => arrivedAt)));
  return (
    <ListRow
      icon="cube-outline"
      tone="warning"
      title={t('packages.waitingCount', { count: packages.length })}
      subtitle={packages.length === 1 ? t('packages.arrived', { time }) : t('packages.latestArrived', { time })}
      onPress={() => router.navigate({ pathname: '/packages', params: { tab: 'waiting' } })}
    />
  );
}
