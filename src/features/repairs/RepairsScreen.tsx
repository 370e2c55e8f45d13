import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api';
import { Button, QueryList, SkeletonRows } from '@/components';
import { HomeDetailScreen } from '@/session';

import { useRepairs } from './queries';
import { RepairGate } from './RepairGate';
import { RepairRow } from './RepairRow';

function RepairList() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useRepairs();

  const footer = (
    <Button
      icon="add"
      label={t('repairs.request')}
      isDisabled={!isOnline}
      onPress={() => router.navigate('/new-repair')}
    />
  );

  return (
    <HomeDetailScreen title={t('repairs.title')} updatedAt={query.updatedAt} footer={footer}>
      <QueryList
        query={query}
        renderItem={(repair) => <RepairRow repair={repair} />}
        skeleton={<SkeletonRows leadingSize={44} />}
        empty={{ icon: 'construct-outline', title: t('repairs.emptyTitle'), message: t('repairs.emptyMessage') }}
      />
    </HomeDetailScreen>
  );
}

export function RepairsScreen() {
  return (
    <RepairGate>
      <RepairList />
    </RepairGate>
  );
}
