import { startRuntime } from '@/core/runtime';
import { createTestDevice, PHOTO } from '@/testing/createTestDevice';
import { buildErrorReply, throwTimeout } from '@/testing/FakeApi';
import { buildTokens, getCampusInstant } from '@/testing/fixtures/account';
import { buildAttendanceRecord } from '@/testing/fixtures/attendance';

import { AttendanceQueue } from './AttendanceQueue';

const CHECK_IN_ROUTE = 'POST /attendance/checkin';
const CHECK_IN = {
  kind: 'check_in',
  date: '2027-03-01',
  capturedAt: getCampusInstant('2027-03-01 07:20'),
  body: { lat: 21, lng: 105, idempotencyKey: 'key-1' },
  selfieName: null,
};
const CHECK_OUT = {
  ...CHECK_IN,
  kind: 'check_out',
  body: { ...CHECK_IN.body, idempotencyKey: 'key-2' },
};

let device;
let runtime;
let queue;

beforeEach(async () => {
  device = await createTestDevice();
  device.api.setReply(CHECK_IN_ROUTE, buildAttendanceRecord());
  runtime = await startRuntime(device.services);
  queue = new AttendanceQueue(runtime, 'lecturer-1');
});

const listSentBodies = (route = CHECK_IN_ROUTE) =>
  device.api.listRequests(route).map(({ body }) => body);

function buildProxyReply(status, body) {
  return Object.assign(buildErrorReply(status, ''), { body });
}

async function submitOffline(check) {
  device.setOnline(false);
  await queue.submitCheck(check);
  device.setOnline(true);
}

test("an online check-in is sent without the phone's time", async () => {
  await queue.submitCheck(CHECK_IN);
  expect(listSentBodies()).toEqual([CHECK_IN.body]);
});

test.each([
  ['a timeout', throwTimeout],
  ['a 500', buildErrorReply(500, 'internal_error')],
  ['a 503', buildErrorReply(503, 'service_unavailable')],
  ["a proxy's HTML 502", buildProxyReply(502, '<html><h1>502 Bad Gateway</h1></html>')],
  ["a proxy's empty 503", buildProxyReply(503, '')],
  ["a proxy's JSON 504", buildProxyReply(504, { code: 504, message: 'Upstream timeout' })],
])('after %s the check-in is sent again with its key and time', async (_description, reply) => {
  device.api.setReply(CHECK_IN_ROUTE, reply);
  await queue.submitCheck(CHECK_IN);
  await queue.sendPendingChecks();
  expect(listSentBodies()[1]).toEqual({ ...CHECK_IN.body, capturedAt: CHECK_IN.capturedAt });
});

test('a sent check leaves the queue', async () => {
  await submitOffline(CHECK_IN);
  await queue.sendPendingChecks();
  expect(await queue.listChecks()).toEqual([]);
});

test('a second offline check-in keeps the first time', async () => {
  await submitOffline(CHECK_IN);
  await submitOffline({ ...CHECK_IN, capturedAt: getCampusInstant('2027-03-01 08:00') });
  expect(await queue.listChecks()).toMatchObject([{ capturedAt: CHECK_IN.capturedAt }]);
});

test('a check-out waits behind a check-in that has no answer', async () => {
  device.api.setReply(CHECK_IN_ROUTE, throwTimeout);
  await queue.submitCheck(CHECK_IN);
  await queue.submitCheck(CHECK_OUT);
  await queue.sendPendingChecks();
  expect(listSentBodies('POST /attendance/checkout')).toEqual([]);
});

test('a refused check is not sent again', async () => {
  await submitOffline(CHECK_IN);
  device.api.setReply(CHECK_IN_ROUTE, buildErrorReply(422, 'check_in_too_old'));
  await queue.sendPendingChecks();
  await queue.sendPendingChecks();
  expect(listSentBodies()).toHaveLength(1);
});

test('a queued check is never sent while another account is signed in', async () => {
  await submitOffline(CHECK_IN);
  await runtime.session.startSession(buildTokens({ staffId: 'lecturer-2' }));
  await queue.sendPendingChecks();
  await new AttendanceQueue(runtime, 'lecturer-2').sendPendingChecks();
  expect(listSentBodies()).toEqual([]);
});

test('a queued check survives signing out', async () => {
  await submitOffline(CHECK_IN);
  await runtime.session.endSession();
  expect(await queue.listChecks()).toHaveLength(1);
});

describe('with a selfie', () => {
  beforeEach(async () => {
    device.api.setReply('PUT /attendance/record-1/photo', {});
    await device.services.files.retainFile(PHOTO, 'selfie.jpg');
    await queue.submitCheck({ ...CHECK_IN, selfieName: 'selfie.jpg' });
  });

  test('the check-in is recorded before the upload starts', () => {
    expect(listSentBodies()).toHaveLength(1);
    expect(device.services.files.uploadFile).not.toHaveBeenCalled();
  });

  test('a failed upload is retried', async () => {
    device.services.files.uploadFile.mockRejectedValueOnce(new Error('Connection lost'));
    await queue.sendPendingSelfies();
    await queue.sendPendingSelfies();
    expect(listSentBodies('PUT /attendance/record-1/photo')).toEqual([{ fileId: 'file-1' }]);
  });

  test('the retained copy is deleted once it is sent', async () => {
    await queue.sendPendingSelfies();
    expect(device.services.files.findRetainedFile('selfie.jpg')).toBeNull();
  });
});
