import { beforeEach, describe, expect, test } from 'vitest';

import { createHoliday } from '../factories/calendar.ts';
import { createStaff, getPositionAtDistance, updateUnitRow } from '../factories/staff.ts';
import { setUpTestServer } from '../support/server.ts';
import { getIsoInstant } from '../support/time.ts';
import { fetchRecords, sendCheckIn } from './calls.ts';

const server = setUpTestServer();
let lecturer;
let api;

beforeEach(async () => {
  lecturer = await createStaff(server.database);
  api = await server.signIn(lecturer);
});

describe('status', () => {
  test.each([
    ['07:30:59', 'present'],
    ['07:31:00', 'late'],
  ])('a check-in at %s is %s', async (clockTime, expectedStatus) => {
    server.setTime(`2027-03-01 ${clockTime}`);
    const response = await sendCheckIn(api);
    expect(response).toMatchObject({ status: 201, body: { status: expectedStatus } });
  });

  test('a check-in before midnight UTC is dated by the campus calendar', async () => {
    server.setTime('2027-03-02 06:50');
    const { body } = await sendCheckIn(api);
    expect(body).toMatchObject({ date: '2027-03-02', status: 'present' });
  });

  test('an online check-in takes the server time', async () => {
    server.setTime('2027-03-01 08:10');
    const { body } = await sendCheckIn(api);
    expect(body).toMatchObject({ checkIn: getIsoInstant('2027-03-01 08:10'), receivedAt: null });
  });

  test("the unit's lateThreshold replaces 07:30", async () => {
    await updateUnitRow(server.database, lecturer.unitId, { lateThreshold: '08:00' });
    server.setTime('2027-03-01 07:45');
    expect((await sendCheckIn(api)).body.status).toBe('present');
  });

  test('a check-in on a rest day is never late', async () => {
    server.setTime('2027-03-06 10:00');
    expect((await sendCheckIn(api)).body.status).toBe('present');
  });

  test('a check-in on a holiday is never late', async () => {
    await createHoliday(server.database, { date: '2027-03-01' });
    server.setTime('2027-03-01 10:00');
    expect((await sendCheckIn(api)).body.status).toBe('present');
  });

  test('a Saturday declared a working day has a late threshold', async () => {
    await createHoliday(server.database, { date: '2027-03-06', isWorkingDay: true });
    server.setTime('2027-03-06 10:00');
    expect((await sendCheckIn(api)).body.status).toBe('late');
  });
});

describe('position', () => {
  test('a check-in 1 km away is refused with the distance', async () => {
    const response = await sendCheckIn(api, getPositionAtDistance(1000));
    expect(response).toMatchObject({
      status: 422,
      body: { code: 'outside_campus', details: { distanceM: 1000, radiusM: 200 } },
    });
  });

  test.each([
    [200, 201],
    [201, 422],
  ])('a check-in %i m away gets status %i', async (distanceM, expectedStatus) => {
    const response = await sendCheckIn(api, getPositionAtDistance(distanceM));
    expect(response.status).toBe(expectedStatus);
  });

  test('a unit without a campus point refuses check-in', async () => {
    await updateUnitRow(server.database, lecturer.unitId, { campusLat: null, campusLng: null });
    expect((await sendCheckIn(api)).body.code).toBe('campus_not_set');
  });
});

describe('flags', () => {
  test.each([
    [{}, []],
    [{ isCameraDenied: true }, ['camera_denied']],
    [{ isMockLocation: true }, ['mock_location']],
    [{ accuracyM: 201 }, ['low_accuracy']],
    [{ capturedAt: getIsoInstant('2027-03-01 06:59') }, ['offline']],
  ])('%o gives flags %o and leaves the day present', async (fields, expectedFlags) => {
    const { body } = await sendCheckIn(api, fields);
    expect(body).toMatchObject({ flags: expectedFlags, status: 'present' });
  });
});

describe('repetition', () => {
  test('a second check-in on one day is refused', async () => {
    await sendCheckIn(api);
    expect(await sendCheckIn(api)).toMatchObject({
      status: 422,
      body: { code: 'already_checked_in' },
    });
  });

  test('a repeated idempotencyKey returns the first result, even a day later', async () => {
    const firstResponse = await sendCheckIn(api, { idempotencyKey: 'tap-1' });
    server.setTime('2027-03-02 08:00');
    const retry = await sendCheckIn(api, {
      idempotencyKey: 'tap-1',
      capturedAt: getIsoInstant('2027-03-01 06:59'),
    });
    expect(retry.body).toEqual(firstResponse.body);
  });

  test("another person's idempotencyKey does not return their record", async () => {
    const colleague = await createStaff(server.database);
    await sendCheckIn(await server.signIn(colleague), { idempotencyKey: 'tap-1' });
    const { body } = await sendCheckIn(api, { idempotencyKey: 'tap-1' });
    expect(body.staffId).toBe(lecturer.id);
  });

  test('50 concurrent check-ins leave one record', async () => {
    const responses = await Promise.all(Array.from({ length: 50 }, () => sendCheckIn(api)));
    expect(responses.map(({ status }) => status).sort()).toEqual([201, ...Array(49).fill(422)]);
    expect(await fetchRecords(api)).toHaveLength(1);
  });

  test('50 concurrent retries of one check-in all return its record', async () => {
    const responses = await Promise.all(
      Array.from({ length: 50 }, () => sendCheckIn(api, { idempotencyKey: 'tap-1' })),
    );
    const [record] = await fetchRecords(api);
    expect(responses.map(({ body }) => body)).toEqual(Array(50).fill(record));
  });
});

describe('a queued check-in', () => {
  test('keeps capturedAt and stores receivedAt', async () => {
    server.setTime('2027-03-01 09:00');
    const { body } = await sendCheckIn(api, { capturedAt: '2027-03-01T07:20:00+07:00' });
    expect(body).toMatchObject({
      status: 'present',
      checkIn: getIsoInstant('2027-03-01 07:20'),
      receivedAt: getIsoInstant('2027-03-01 09:00'),
    });
  });

  test.each(['2027-03-01 08:00:00', '2027-03-01 20:05:00'])(
    'captured at %s is accepted at 20:00',
    async (campusTime) => {
      server.setTime('2027-03-01 20:00');
      const response = await sendCheckIn(api, { capturedAt: getIsoInstant(campusTime) });
      expect(response.status).toBe(201);
    },
  );

  test.each([
    ['2027-03-01 07:59:59', 'check_in_too_old'],
    ['2027-03-01 20:05:01', 'captured_at_in_future'],
  ])('captured at %s is refused at 20:00 with %s', async (campusTime, code) => {
    server.setTime('2027-03-01 20:00');
    const response = await sendCheckIn(api, { capturedAt: getIsoInstant(campusTime) });
    expect(response).toMatchObject({ status: 422, body: { code } });
  });
});
