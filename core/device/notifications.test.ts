import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { buildNotification } from '@/testing/fixtures/notification';

import { createSystemNotifications } from './notifications';

jest.mock('expo-notifications', () => {
  let lastResponse = null;
  return {
    AndroidImportance: {},
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(),
    // The user taps every notification at once.
    scheduleNotificationAsync: jest.fn(
      async (request) => (lastResponse = { notification: { request } }),
    ),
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
