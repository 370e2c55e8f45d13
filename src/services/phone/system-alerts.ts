import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { AlertPermission, SystemAlerts } from '../push';

const CHANNEL_ID = 'inbox';

function convertPermission({ status, canAskAgain }: Notifications.NotificationPermissionsStatus): AlertPermission {
  if (status === 'granted') return 'granted';
  // Android 13 and later report `denied` before the first request, so only `canAskAgain` identifies a refusal.
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Also renames an existing channel, which keeps its name in the app's language. */
async function createChannel(name: string) {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export function createSystemAlerts(): SystemAlerts {
  // Without a handler, a notification raised in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

    async requestPermission(channelName) {
      // Android shows its permission dialog only once a channel exists.
      await createChannel(channelName);
      return convertPermission(await Notifications.requestPermissionsAsync());
    },

    async showAlert({ id, title, body, channelName, payload }) {
      await createChannel(channelName);
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: payload, sound: true },
        trigger: { channelId: CHANNEL_ID },
      });
    },

    dismissAlert: Notifications.dismissNotificationAsync,
    dismissAllAlerts: Notifications.dismissAllNotificationsAsync,

    onTap(handler) {
      function handleResponse(response: Notifications.NotificationResponse) {
        // The module keeps the last response, and the next subscriber would open it again.
        Notifications.clearLastNotificationResponse();
        handler(response.notification.request.content.data);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
