import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { buildNotification } from '@/testing/fixtures/notification';

import { createSystemNotifications } from './notifications';

jest.mock('expo-notifications', () => {
  let lastResponse = null;
  const requests = new Map();
  return {
    AndroidImportance: {},
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(),
    // The user taps every notification at once.
    scheduleNotificationAsync: jest.fn(async (request) => {
      requests.set(request.identifier, request);
      lastResponse = { notification: { request } };
    }),
    getAllScheduledNotificationsAsync: async () => [...requests.values()],
    cancelScheduledNotificationAsync: async (identifier) => requests.delete(identifier),
    cancelAllScheduledNotificationsAsync: async () => requests.clear(),
    dismissAllNotificationsAsync: jest.fn(),
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse: () => (lastResponse = null),
  };
});

test('a banner is shown in the foreground', async () => {
  createSystemNotifications();
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.calls[0];
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('on Android the channel exists before the permission is requested', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await createSystemNotifications().requestPermission();
  expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test('a cold-start tap is reported once, with its link', async () => {
  const notifications = createSystemNotifications();
  await notifications.presentNotification(buildNotification());
  const listener = jest.fn();
  notifications.watchTaps(listener);
  notifications.watchTaps(listener);
  expect(listener.mock.calls).toEqual([
    [{ id: 'notification-1', staffId: 'lecturer-1', refType: 'task', refId: 'task-1' }],
  ]);
});

describe('reminders', () => {
  const REMIND_AT = new Date('2027-03-01T05:15:00Z');
  let notifications;

  function buildReminder(reminderKind, refId) {
    const content = { title: 'Title', body: 'Body', remindAt: REMIND_AT };
    return { reminderKind, refId, staffId: 'lecturer-1', ...content };
  }

  beforeEach(async () => {
    notifications = createSystemNotifications();
    await notifications.clearNotifications();
  });

  test('a reminder is handed to the system with a date trigger', async () => {
    await notifications.replaceReminders('class', [buildReminder('class', 'session-1')]);
    expect(await Notifications.getAllScheduledNotificationsAsync()).toMatchObject([
      { trigger: { type: 'date', date: REMIND_AT, channelId: 'reminders' } },
    ]);
  });

  test('replacing one kind cancels its obsolete reminders and keeps the other kind', async () => {
    await notifications.replaceReminders('check_out', [buildReminder('check_out', '2027-03-01')]);
    await notifications.replaceReminders('class', [buildReminder('class', 'session-1')]);
    await notifications.replaceReminders('class', [buildReminder('class', 'session-2')]);
    expect(await Notifications.getAllScheduledNotificationsAsync()).toMatchObject([
      { identifier: 'check_out:2027-03-01' },
      { identifier: 'class:session-2' },
    ]);
  });

  test('a sign-out during scheduling leaves no reminder', async () => {
    await Promise.all([
      notifications.replaceReminders('class', [buildReminder('class', 'session-1')]),
      notifications.clearNotifications(),
    ]);
    expect(await Notifications.getAllScheduledNotificationsAsync()).toEqual([]);
  });

  test('a tap is reported with its link', async () => {
    await notifications.replaceReminders('class', [buildReminder('class', 'session-1')]);
    const listener = jest.fn();
    notifications.watchTaps(listener);
    expect(listener.mock.calls).toEqual([
      [{ reminderKind: 'class', refId: 'session-1', staffId: 'lecturer-1' }],
    ]);
  });
});
