import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { HeaderOverlap, ListRow, RowCard, ScrollContent, TabScreen } from '@/components';
import { useLockModeLabel } from '@/features/lock';
import { useBlocks } from '@/features/moderation';
import { useSession } from '@/session';

import { AccountSections } from './account/AccountSections';
import { ProfileCard } from './account/ProfileCard';
import { useDevices } from './queries';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { memberships } = useSession();
  const lockModeLabel = useLockModeLabel();
  const { data: devices, hasMore: hasMoreDevices } = useDevices();
  const { data: blocks } = useBlocks();
  const blockSummary = blocks?.length
    ? t('settings.blockedUsers.count', { count: blocks.length })
    : t('settings.blockedUsers.none');

  return (
    <TabScreen title={t('common.tabs.settings')} hasHomeControls={false}>
      <ScrollContent>
        <HeaderOverlap>
          <ProfileCard />
        </HeaderOverlap>
        <RowCard>
          <ListRow
            icon="home-outline"
            title={t('settings.homes.title')}
            subtitle={t('settings.homes.count', { count: memberships.length })}
            onPress={() => router.navigate('/homes')}
          />
          <ListRow
            icon="notifications-outline"
            title={t('notifications.settings.title')}
            subtitle={t('settings.notificationsSummary')}
            onPress={() => router.navigate('/notification-settings')}
          />
          <ListRow
            icon="lock-closed-outline"
            title={t('lock.title')}
            subtitle={lockModeLabel}
            onPress={() => router.navigate('/app-lock')}
          />
          <ListRow
            icon="phone-portrait-outline"
            title={t('settings.devices.title')}
            subtitle={
              devices && t('settings.devices.count', { total: `${devices.length}${hasMoreDevices ? '+' : ''}` })
            }
            onPress={() => router.navigate('/devices')}
          />
          <ListRow
            icon="ban-outline"
            title={t('moderation.blockedUsers.title')}
            subtitle={blocks && blockSummary}
            onPress={() => router.navigate('/blocked-users')}
          />
        </RowCard>
        <AccountSections />
      </ScrollContent>
    </TabScreen>
  );
}
