import { defineTask } from 'expo-task-manager';

import { createTestDevice } from '@/testing/createTestDevice';
import { buildFeed, buildNotification } from '@/testing/fixtures/notification';

import { startRuntime } from '../runtime';
import { registerBackgroundPoll } from './backgroundPoll';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: async () => {},
}));

function runBackgroundTask(device) {
  registerBackgroundPoll(startRuntime(device.services));
  const [, executeTask] = defineTask.mock.calls[0];
  return executeTask();
}

test('the task presents the unread notifications', async () => {
  const device = await createTestDevice();
  device.api.setReply(
    'GET /notifications',
    buildFeed([buildNotification(), buildNotification({ id: 'notification-2', read: true })]),
  );
  await runBackgroundTask(device);
  expect(device.services.notifications.presentNotification.mock.calls).toEqual([
    [buildNotification()],
  ]);
});

test('the task reports failure when the phone is offline', async () => {
  const device = await createTestDevice();
  device.setOnline(false);
  expect(await runBackgroundTask(device)).toBe('failed');
});

test('the task sends nothing while signed out', async () => {
  const device = await createTestDevice();
  device.tokens = null;
  await runBackgroundTask(device);
  expect(device.api.listRequests('GET /notifications')).toEqual([]);
});
