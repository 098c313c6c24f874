import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FIXED_POSITIONS } from '@/dev/fixedLocation';
import { createTestDevice, PHOTO } from '@/testing/createTestDevice';
import { buildErrorReply, throwTimeout } from '@/testing/FakeApi';
import { getCampusInstant } from '@/testing/fixtures/account';
import { buildAttendanceRecord, buildAttendanceToday } from '@/testing/fixtures/attendance';
import { buildHome } from '@/testing/fixtures/home';
import { pressControl, renderApp } from '@/testing/renderApp';

const CHECK_IN_ROUTE = 'POST /attendance/checkin';
let device;

beforeEach(async () => {
  device = await createTestDevice();
  device.api.setReply(CHECK_IN_ROUTE, buildAttendanceRecord());
});

const replyCheckedIn = () =>
  device.api.setReply(
    'GET /home',
    buildHome({ attendance: buildAttendanceToday({ record: buildAttendanceRecord() }) }),
  );

async function restartApp() {
  await act(() => jest.advanceTimersByTimeAsync(1000));
  screen.unmount();
  await renderApp(device);
}

async function queueCheckIn() {
  await renderApp(device);
  await screen.findByText('Not checked in yet');
  act(() => device.setOnline(false));
  await pressControl('Check in');
  await screen.findByText('Waiting to sync');
}

describe('online', () => {
  test("the toast shows the server's time, not the phone's", async () => {
    device.api.setReply(
      CHECK_IN_ROUTE,
      buildAttendanceRecord({ checkIn: getCampusInstant('2027-03-01 08:10') }),
    );
    await renderApp(device);
    await pressControl('Check in');
    expect(await screen.findByText('Checked in at 08:10')).toBeOnTheScreen();
  });

  test('three taps and a lost response send one idempotency key', async () => {
    device.api.setReply(
      CHECK_IN_ROUTE,
      jest.fn(() => buildAttendanceRecord()).mockImplementationOnce(throwTimeout),
    );
    await renderApp(device);
    const button = await screen.findByRole('button', { name: 'Check in' });
    for (let tapIndex = 0; tapIndex < 3; tapIndex += 1) fireEvent.press(button);
    await screen.findByText('Your offline attendance was sent');
    const keys = device.api.listRequests(CHECK_IN_ROUTE).map(({ body }) => body.idempotencyKey);
    expect(keys).toEqual([keys[0], keys[0]]);
  });

  test('a cancelled check-out sends nothing', async () => {
    replyCheckedIn();
    await renderApp(device);
    await pressControl('Check out');
    await pressControl('Cancel');
    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(device.api.listRequests('POST /attendance/checkout')).toEqual([]);
  });
});

describe('location', () => {
  test.each([
    ['denied', /Allow Rostra to use your location/],
    ['approximate', /Turn on precise location/],
    ['servicesOff', /Turn on your phone’s location/],
  ])('access %s disables the button and says why', async (access, expectedText) => {
    device.locationAccess = access;
    await renderApp(device);
    await screen.findByText(expectedText);
    expect(screen.getByRole('button', { name: 'Check in' })).toBeDisabled();
  });

  test('a denied permission links to the settings', async () => {
    device.locationAccess = 'denied';
    await renderApp(device, '/attendance');
    await pressControl('Open settings');
    expect(device.services.openSettings).toHaveBeenCalled();
  });

  test('the first tap requests the permission and checks in', async () => {
    device.locationAccess = 'undetermined';
    await renderApp(device);
    await pressControl('Check in');
    expect(await screen.findByText('Checked in at 07:20')).toBeOnTheScreen();
  });

  test('accuracy beyond the radius is shown as a weak signal', async () => {
    device.position = FIXED_POSITIONS.weak;
    await renderApp(device);
    expect(await screen.findByText(/Weak signal/)).toBeOnTheScreen();
  });

  test('no position within the timeout is reported', async () => {
    device.position = null;
    await renderApp(device);
    await pressControl('Check in');
    expect(await screen.findByText(/Could not find your position/)).toBeOnTheScreen();
  });
});

describe('camera', () => {
  test.each([true, false])(
    'a check-in without a selfie sends isCameraDenied %s',
    async (isCameraDenied) => {
      device.services.camera.isPermissionDenied.mockResolvedValue(isCameraDenied);
      await renderApp(device);
      await pressControl('Check in');
      await waitFor(() =>
        expect(device.api.listRequests(CHECK_IN_ROUTE)).toMatchObject([
          { body: { isCameraDenied } },
        ]),
      );
    },
  );

  test('a selfie taken while Android killed the app is restored', async () => {
    device.services.camera.recoverPendingPhoto.mockResolvedValue(PHOTO);
    await renderApp(device, '/attendance');
    expect(await screen.findByText('Selfie added')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  test('a check-in outside the radius is refused at once', async () => {
    device.position = FIXED_POSITIONS.away;
    await renderApp(device);
    await screen.findByText('Not checked in yet');
    act(() => device.setOnline(false));
    await pressControl('Check in');
    expect(await screen.findByText(/You are 1\skm from campus/)).toBeOnTheScreen();
  });

  test('a queued check-in is sent after the app is killed and started', async () => {
    await queueCheckIn();
    screen.unmount();
    device.setOnline(true);
    await renderApp(device);
    await waitFor(() =>
      expect(device.api.listRequests(CHECK_IN_ROUTE)).toMatchObject([
        { body: { capturedAt: device.now } },
      ]),
    );
  });

  test('a check-in that is too old is reported', async () => {
    await queueCheckIn();
    device.api.setReply(CHECK_IN_ROUTE, buildErrorReply(422, 'check_in_too_old'));
    act(() => device.setOnline(true));
    expect(
      await screen.findByText('Your check-in of 1 Mar, 07:20 was not recorded'),
    ).toBeOnTheScreen();
  });

  test('a check-in that is too old defers the explanation until its day has ended', async () => {
    await queueCheckIn();
    device.api.setReply(CHECK_IN_ROUTE, buildErrorReply(422, 'check_in_too_old'));
    act(() => device.setOnline(true));
    expect(await screen.findByText(/you can explain it here tomorrow/)).toBeOnTheScreen();
  });

  test("a cold start the next day offers Check in despite yesterday's cached record", async () => {
    replyCheckedIn();
    await renderApp(device);
    await screen.findByText('In since 07:20');
    act(() => device.setOnline(false));
    device.now = getCampusInstant('2027-03-02 07:00');
    await restartApp();
    expect(await screen.findByRole('button', { name: 'Check in' })).toBeEnabled();
  });

  test('the cache survives two offline cold starts', async () => {
    await renderApp(device);
    await screen.findByText('Not checked in yet');
    act(() => device.setOnline(false));
    await restartApp();
    await restartApp();
    expect(await screen.findByText(/Offline · Last updated/)).toBeOnTheScreen();
  });
});
