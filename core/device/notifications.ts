import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';

import type { NotificationLink, SystemNotifications } from '../services';

const CHANNEL_ID = 'updates';

function isNotificationLink(data: Record<string, unknown> | undefined): data is NotificationLink {
  return typeof data?.refType === 'string';
}

export function createSystemNotifications(): SystemNotifications {
  // Without a handler, nothing is shown while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    async requestPermission() {
      // Android 13 prompts only once a channel exists.
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
          name: t('notification.title'),
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      await Notifications.requestPermissionsAsync();
    },

    isPermissionGranted: async () => (await Notifications.getPermissionsAsync()).granted,

    async presentNotification({ id, staffId, refType, refId, title, body }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { id, staffId, refType, refId } satisfies NotificationLink },
        trigger: { channelId: CHANNEL_ID },
      });
    },

    watchTaps(listener) {
      function reportTap(response: Notifications.NotificationResponse | null): void {
        if (!response) return;
        // The last response is returned on every start until it is cleared.
        Notifications.clearLastNotificationResponse();
        const { data } = response.notification.request.content;
        if (isNotificationLink(data)) listener(data);
      }
      reportTap(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      return () => subscription.remove();
    },

    async clearNotifications() {
      await Promise.all([
        Notifications.dismissAllNotificationsAsync(),
        Notifications.cancelAllScheduledNotificationsAsync(),
      ]);
    },
  };
}
