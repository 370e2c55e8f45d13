import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { formatBadgeCount, IconButton } from '@/components';

import { useUnreadCount } from '../queries';

export function InboxBell() {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount();
  const unreadLabel = t('notifications.inbox.unreadLabel', { badge: formatBadgeCount(unreadCount) });
  return (
    <IconButton
      icon="notifications"
      variant="accent"
      badgeCount={unreadCount}
      accessibilityLabel={unreadCount > 0 ? unreadLabel : t('notifications.inbox.title')}
      onPress={() => router.navigate('/inbox')}
    />
  );
}
