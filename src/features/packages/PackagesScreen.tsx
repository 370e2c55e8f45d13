import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList, SegmentedTabs, SkeletonRows, TabScreen, useTabParameter } from '@/components';
import { useHome } from '@/session';

import { PackageCard } from './PackageCard';
import { useCollectedPackages, useWaitingPackages } from './queries';

const SKELETON = <SkeletonRows rowCount={3} leadingSize={72} layout="separate" />;

function WaitingList({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  const home = useHome();
  return (
    <QueryList
      query={useWaitingPackages(home)}
      layout="separate"
      header={header}
      skeleton={SKELETON}
      renderItem={(parcel) => <PackageCard parcel={parcel} />}
      empty={{
        icon: 'cube-outline',
        title: t('packages.empty.waitingTitle'),
        message: t('packages.empty.waitingMessage', { unit: home.unitLabel }),
      }}
    />
  );
}

function CollectedList({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  return (
    <QueryList
      query={useCollectedPackages()}
      layout="separate"
      header={header}
      skeleton={SKELETON}
      renderItem={(parcel) => <PackageCard parcel={parcel} />}
      empty={{
        icon: 'checkmark-done-outline',
        title: t('packages.empty.collectedTitle'),
        message: t('packages.empty.collectedMessage'),
      }}
    />
  );
}

export function PackagesScreen() {
  const { t } = useTranslation();
  const home = useHome();
  const { data: waitingPackages, updatedAt } = useWaitingPackages(home);
  const { selectedTab, selectTab } = useTabParameter(['waiting', 'collected']);
  const List = selectedTab === 'waiting' ? WaitingList : CollectedList;
  const waitingLabel = waitingPackages?.length
    ? t('packages.waitingTab', { count: waitingPackages.length })
    : t('packages.status.waiting');

  const header = (
    <SegmentedTabs
      options={[
        { value: 'waiting', label: waitingLabel },
        { value: 'collected', label: t('packages.status.collected') },
      ]}
      selectedValue={selectedTab}
      onSelect={selectTab}
    />
  );

  return (
    <TabScreen title={t('common.tabs.packages')} updatedAt={updatedAt}>
      <List key={home.id} header={header} />
    </TabScreen>
  );
}
