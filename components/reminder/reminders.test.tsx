import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { refreshClassReminders } from '@/core/push/reminders';
import { startRuntime } from '@/core/runtime';
import { createTestDevice } from '@/testing/createTestDevice';
import { getCampusInstant } from '@/testing/fixtures/account';
import { buildAttendanceRecord, buildAttendanceToday } from '@/testing/fixtures/attendance';
import { buildHome } from '@/testing/fixtures/home';
import { pressControl, renderApp } from '@/testing/renderApp';

let device;

function buildClass(id, startTime) {
  const startsAt = getCampusInstant(`2027-03-01 ${startTime}`);
  return { id, course: 'Calculus I', sectionCode: 'K68', room: 'A1-305', startsAt, startTime };
}

const PLAN = {
  classes: [buildClass('imminent', '07:30'), buildClass('session-1', '12:30')],
  checkOuts: [
    { date: '2027-03-01', remindAt: getCampusInstant('2027-03-01 16:45') },
    { date: '2027-03-02', remindAt: getCampusInstant('2027-03-02 16:45') },
  ],
};

beforeEach(async () => {
  await AsyncStorage.clear();
  device = await createTestDevice();
  device.api.setReply('GET /reminders', PLAN);
});

function waitForReminders(kind, expectedTimes) {
  return waitFor(() =>
    expect(device.reminders[kind].map(({ remindAt }) => remindAt.toISOString())).toEqual(
      expectedTimes.map((time) => getCampusInstant(`2027-03-01 ${time}`)),
    ),
  );
}

describe('class reminders', () => {
  test('a class gets a reminder 15 minutes ahead, unless that time has passed', async () => {
    await renderApp(device);
    await waitForReminders('class', ['12:15']);
    expect(device.reminders.class).toMatchObject([
      { title: 'Class at 12:30', body: 'Calculus I · K68 · A1-305', refId: 'session-1' },
    ]);
  });

  test.each([
    ['30 min', 'radio', ['12:00']],
    ['Before a class', 'switch', []],
  ])('pressing %s in Settings reschedules them', async (name, role, expectedTimes) => {
    await renderApp(device, '/settings');
    await waitForReminders('class', ['12:15']);
    await pressControl(name, role);
    await waitForReminders('class', expectedTimes);
  });

  test('a class that is cancelled loses its reminder', async () => {
    await renderApp(device);
    await waitForReminders('class', ['12:15']);
    device.api.setReply('GET /reminders', { ...PLAN, classes: [] });
    await act(async () => device.pushChannel.emitMessage({ type: 'refresh' }));
    await waitForReminders('class', []);
  });

  test('they are refreshed without any component being rendered', async () => {
    await refreshClassReminders(await startRuntime(device.services));
    expect(device.reminders.class).toMatchObject([{ refId: 'session-1' }]);
  });
});

describe('check-out reminder', () => {
  async function renderCheckedIn(initialUrl) {
    const attendance = buildAttendanceToday({ record: buildAttendanceRecord() });
    device.api.setReply('GET /home', buildHome({ attendance }));
    await renderApp(device, initialUrl);
    await waitForReminders('check_out', ['16:45']);
  }

  test('a queued check-in schedules it', async () => {
    await renderApp(device);
    await waitForReminders('class', ['12:15']);
    await screen.findByText('Not checked in yet');
    expect(device.reminders.check_out).toEqual([]);
    act(() => device.setOnline(false));
    await pressControl('Check in');
    await waitForReminders('check_out', ['16:45']);
  });

  test('a queued check-out cancels it', async () => {
    await renderCheckedIn('/');
    act(() => device.setOnline(false));
    await pressControl('Check out');
    const dialog = await screen.findByLabelText(/^Check out.*\?$/);
    fireEvent.press(within(dialog).getByRole('button', { name: 'Check out' }));
    await waitForReminders('check_out', []);
  });

  test('its switch cancels it', async () => {
    await renderCheckedIn('/settings');
    await pressControl('Forgotten check-out', 'switch');
    await waitForReminders('check_out', []);
  });
});

test.each([
  ['class', 'session-1', '/sessions/session-1'],
  ['check_out', '2027-03-01', '/attendance'],
])('a tap on a %s reminder for %s opens %s', async (reminderKind, refId, expectedPathname) => {
  device.services.notifications.watchTaps.mockImplementation((listener) => {
    listener({ reminderKind, refId, staffId: 'lecturer-1' });
    return () => {};
  });
  const app = await renderApp(device);
  await waitFor(() => expect(app.getPathname()).toBe(expectedPathname));
});
