import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';

import type { NotificationLink, Reminder, SystemNotifications, TapLink } from '../services';

const UPDATE_CHANNEL_ID = 'updates';
const REMINDER_CHANNEL_ID = 'reminders';

function isTapLink(data: object | undefined): data is TapLink {
  return data !== undefined && ('refType' in data || 'reminderKind' in data);
}

async function createChannel(channelId: string, name: string): Promise<void> {
  await Notifications.setNotificationChannelAsync(channelId, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function getReminderId({ reminderKind, refId }: Reminder): string {
  return `${reminderKind}:${refId}`;
}

async function writeReminders(
  kind: Reminder['reminderKind'],
  reminders: Reminder[],
): Promise<void> {
  // Scheduling under an existing identifier replaces that request, so only the others are cancelled.
  const currentIds = new Set(reminders.map(getReminderId));
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (identifier.startsWith(`${kind}:`) && !currentIds.has(identifier))
      await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  for (const reminder of reminders) {
    const { title, body, remindAt, ...link } = reminder;
    await Notifications.scheduleNotificationAsync({
      identifier: getReminderId(reminder),
      content: { title, body, sound: true, data: link },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: remindAt,
        channelId: REMINDER_CHANNEL_ID,
      },
    });
  }
}

async function removeAllNotifications(): Promise<void> {
  await Promise.all([
    Notifications.dismissAllNotificationsAsync(),
    Notifications.cancelAllScheduledNotificationsAsync(),
  ]);
}

export function createSystemNotifications(): SystemNotifications {
  let lastWrite = Promise.resolve();

  /** Writes run in order, so one still in progress cannot outlast a check-out or a sign-out. */
  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    lastWrite = lastWrite.then(write, write);
    return lastWrite;
  }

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
        await createChannel(UPDATE_CHANNEL_ID, t('notification.title'));
        await createChannel(REMINDER_CHANNEL_ID, t('reminder.title'));
      }
      await Notifications.requestPermissionsAsync();
    },

    isPermissionGranted: async () => (await Notifications.getPermissionsAsync()).granted,

    async presentNotification({ id, staffId, refType, refId, title, body }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { id, staffId, refType, refId } satisfies NotificationLink },
        trigger: { channelId: UPDATE_CHANNEL_ID },
      });
    },

    watchTaps(listener) {
      function reportTap(response: Notifications.NotificationResponse | null): void {
        if (!response) return;
        // The last response is returned on every start until it is cleared.
        Notifications.clearLastNotificationResponse();
        const { data } = response.notification.request.content;
        if (isTapLink(data)) listener(data);
      }
      reportTap(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      return () => subscription.remove();
    },

    replaceReminders: (kind, reminders) => enqueueWrite(() => writeReminders(kind, reminders)),

    clearNotifications: () => enqueueWrite(removeAllNotifications),
  };
}
