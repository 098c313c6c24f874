import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { FAKE_PUSH_CHANNEL_ID } from '@/dev/fakePush';
import { createTestDevice } from '@/testing/createTestDevice';
import { getCampusInstant } from '@/testing/fixtures/account';
import { buildHome } from '@/testing/fixtures/home';
import { buildFeed, buildNotification } from '@/testing/fixtures/notification';
import { pressControl, renderApp } from '@/testing/renderApp';

const NOTIFICATION = buildNotification();
let device;

beforeEach(async () => {
  device = await createTestDevice();
});

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const emitMessage = (message) => act(async () => device.pushChannel.emitMessage(message));

async function openHome() {
  await renderApp(device);
  await screen.findByText('Not checked in yet');
  await advanceTime(100);
}

describe('push', () => {
  test("the channel's id is registered with the server", async () => {
    await openHome();
    expect(device.api.listRequests('POST /devices')).toMatchObject([
      { body: { pushChannelId: FAKE_PUSH_CHANNEL_ID, platform: Platform.OS } },
    ]);
  });

  test('a notification that is pushed twice is presented once', async () => {
    await openHome();
    await emitMessage({ type: 'notification', notification: NOTIFICATION });
    await emitMessage({ type: 'notification', notification: NOTIFICATION });
    expect(device.services.notifications.presentNotification.mock.calls).toEqual([[NOTIFICATION]]);
  });

  test('a push refreshes the open screen', async () => {
    await openHome();
    device.api.setReply('GET /home', buildHome({ unreadNotificationCount: 1 }));
    await emitMessage({ type: 'notification', notification: NOTIFICATION });
    expect(await screen.findByRole('button', { name: 'Notifications, 1' })).toBeOnTheScreen();
  });
});

describe('polling', () => {
  async function countPresentedAfterPollInterval() {
    device.api.setReply('GET /notifications', buildFeed([NOTIFICATION]));
    await advanceTime(30_000);
    return device.services.notifications.presentNotification.mock.calls.length;
  }

  test('the feed is polled when registration fails', async () => {
    device.pushChannel.register = () => Promise.reject(new Error('Blocked by a proxy'));
    await openHome();
    expect(await countPresentedAfterPollInterval()).toBe(1);
  });

  test('the feed is polled after the channel disconnects', async () => {
    await openHome();
    await emitMessage({ type: 'disconnected' });
    expect(await countPresentedAfterPollInterval()).toBe(1);
  });

  test('the feed is not polled while the channel is connected', async () => {
    await openHome();
    expect(await countPresentedAfterPollInterval()).toBe(0);
  });

  test('a notification that was waiting when the app opened gets no banner', async () => {
    device.api.setReply('GET /notifications', buildFeed([NOTIFICATION]));
    await openHome();
    await emitMessage({ type: 'disconnected' });
    expect(await countPresentedAfterPollInterval()).toBe(0);
  });
});

describe('a tap that starts the app', () => {
  test.each([
    ['lecturer-1', '/tasks/task-1'],
    ['another-account', '/'],
  ])('on a notification of %s opens %s', async (staffId, expectedPathname) => {
    device.services.notifications.watchTaps.mockImplementation((listener) => {
      listener({ ...NOTIFICATION, staffId });
      return () => {};
    });
    const app = await renderApp(device);
    await waitFor(() => expect(device.services.notifications.watchTaps).toHaveBeenCalled());
    await advanceTime(100);
    expect(app.getPathname()).toBe(expectedPathname);
  });
});

describe('feed', () => {
  beforeEach(() => {
    const earlierNotification = buildNotification({
      id: 'notification-2',
      title: 'Leave approved',
      read: true,
      createdAt: getCampusInstant('2027-02-28 23:50'),
    });
    device.api.setReply('GET /notifications', buildFeed([NOTIFICATION, earlierNotification]));
  });

  test('rows are grouped by campus day', async () => {
    await renderApp(device, '/notifications');
    expect(await screen.findAllByRole('heading', { name: /^(Today|Yesterday)$/ })).toHaveLength(2);
  });

  test.each([
    [/^New task/, 'POST /notifications/notification-1/read'],
    ['Mark all read', 'POST /notifications/read-all'],
  ])('pressing %s sends %s', async (name, route) => {
    await renderApp(device, '/notifications');
    await pressControl(name);
    await waitFor(() => expect(device.api.listRequests(route)).toHaveLength(1));
  });
});

test('the Settings switch turns the e-mail fallback off', async () => {
  device.api.setReply('GET /notifications/preferences', { isEmailEnabled: true });
  await renderApp(device, '/settings');
  await screen.findByRole('switch', { name: 'E-mail when the app is closed', checked: true });
  await pressControl('E-mail when the app is closed', 'switch');
  await waitFor(() =>
    expect(device.api.listRequests('PUT /notifications/preferences')).toMatchObject([
      { body: { isEmailEnabled: false } },
    ]),
  );
});
