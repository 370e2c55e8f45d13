import type { Notification } from '@chaikha/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/api';
import {
  AppText,
  Button,
  DetailScreen,
  formatBadgeCount,
  IconButton,
  QueryList,
  SkeletonRows,
  useToast,
} from '@/components';
import { useSession } from '@/session';
import { size, spacing } from '@/theme';

import { findNotificationHome } from '../links';
import { NotificationOpener } from '../NotificationOpener';
import { useNotifications, useReadActions, useUnreadCount } from '../queries';
import { InboxRow } from './InboxRow';

function UnreadSummary() {
  const { t } = useTranslation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const unreadCount = useUnreadCount();
  const { markAllRead } = useReadActions();
  const handleMarkAllRead = () =>
    markAllRead().then(() => toast.showSuccess(t('notifications.inbox.markedAllRead')), toast.showError);

  return (
    <View style={styles.summary}>
      <AppText variant="section" aria-live="polite">
        {unreadCount > 0
          ? t('notifications.inbox.unreadCount', { badge: formatBadgeCount(unreadCount) })
          : t('notifications.inbox.caughtUp')}
      </AppText>
      {unreadCount > 0 && (
        <Button
          variant="text"
          icon="checkmark-done"
          label={t('notifications.inbox.markAllRead')}
          isDisabled={!isOnline}
          onPress={handleMarkAllRead}
          style={styles.markAllButton}
        />
      )}
    </View>
  );
}

export function InboxScreen() {
  const { t } = useTranslation();
  const toast = useToast();
  const { memberships } = useSession();
  const query = useNotifications();
  const { markRead } = useReadActions();
  const [openedNotification, setOpenedNotification] = useState<Notification | null>(null);
  const handleMarkRead = (notification: Notification) => void markRead([notification]).catch(toast.showError);

  // The server deletes an ended home's notifications a moment after the membership.
  const rows = query.data?.flatMap((notification) => {
    const home = findNotificationHome(notification, memberships);
    return home ? { id: notification.id, notification, home } : [];
  });

  return (
    <DetailScreen
      title={t('notifications.inbox.title')}
      updatedAt={query.updatedAt}
      headerAction={
        <IconButton
          icon="options-outline"
          variant="onHeader"
          accessibilityLabel={t('notifications.inbox.openSettings')}
          onPress={() => router.navigate('/notification-settings')}
        />
      }
    >
      <QueryList
        query={{ ...query, data: rows }}
        header={rows?.length ? <UnreadSummary /> : null}
        renderItem={({ notification, home }) => (
          <InboxRow
            notification={notification}
            home={home}
            onOpen={setOpenedNotification}
            onMarkRead={handleMarkRead}
          />
        )}
        skeleton={<SkeletonRows leadingSize={44} />}
        empty={{
          icon: 'notifications-outline',
          title: t('notifications.inbox.emptyTitle'),
          message: t('notifications.inbox.emptyMessage'),
        }}
      />
      {openedNotification && (
        <NotificationOpener payload={openedNotification} onDone={() => setOpenedNotification(null)} />
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginVertical: -spacing.sm,
  },
  markAllButton: { marginHorizontal: -spacing.md },
});
