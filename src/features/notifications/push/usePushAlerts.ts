import { getChannelPreference } from '@chaikha/domain';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api';
import { useServices } from '@/services';
import { useIsAppVisible, useSession } from '@/session';

import { findNotificationHome, pushPayloadSchema } from '../links';
import { useNotificationText } from '../useNotificationText';

/**
 * Registers this device and shows an alert for each push, except for messages of `visibleChatId`. A gateway failure
 * is not reported, because the inbox has the same notification.
 */
export function usePushAlerts(visibleChatId: string | null) {
  const { t } = useTranslation();
  const { pushGateway } = useServices();
  const { userId, deviceId, user, memberships } = useSession();
  const getText = useNotificationText();
  const isOnline = useIsOnline();
  const isAppVisible = useIsAppVisible();

  const showAlert = useEffectEvent((payload: unknown) => {
    const notification = pushPayloadSchema.safeParse(payload).data;
    if (notification?.userId !== userId || notification.refId === visibleChatId) return;
    const home = findNotificationHome(notification, memberships);
    if (!home || !getChannelPreference(user.notificationPreferences, notification.kind).isAlertEnabled) return;

    const { headline, detail, homeName } = getText(notification, home);
    const alert = {
      id: notification.id,
      title: headline,
      body: [detail, homeName].filter(Boolean).join('\n'),
      channelName: t('notifications.settings.title'),
      payload: notification,
    };
    void Promise.allSettled([pushGateway.showAlert(alert)]);
  });

  useEffect(() => pushGateway.onReceive((payload) => showAlert(payload)), [pushGateway]);

  // A registration that failed is repeated on a reconnection and on a return to the foreground.
  useEffect(() => {
    if (isOnline) void Promise.allSettled([pushGateway.register(deviceId)]);
  }, [pushGateway, deviceId, isOnline, isAppVisible]);
}
