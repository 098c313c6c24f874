import { beforeEach, expect, test } from 'vitest';

import { auditEntries } from '../../src/database/schema/audit.ts';
import { createAttendanceRecord } from '../factories/attendance.ts';
import { buildExplanationBody, buildLeaveBody, createLeave } from '../factories/request.ts';
import { createUnitHead } from '../factories/staff.ts';
import { setUpTestServer } from '../support/server.ts';
import { parseCampusTime } from '../support/time.ts';
import { setUpTeaching } from './setup.ts';

const DATE = '2027-03-02';
const CHECK_IN = parseCampusTime(`${DATE} 06:30`);
const server = setUpTestServer();
const teaching = setUpTeaching(server);
let sessionUrl: string;

// 06:45 on campus is the previous date in UTC.
beforeEach(async () => {
  sessionUrl = `/teaching-sessions/${(await teaching.createSession(`${DATE} 06:45`)).id}`;
  server.setTime('2027-03-03 08:00');
});

const getSession = async () => (await teaching.lecturerApi.get(sessionUrl)).body;
const createRecord = (values) =>
  createAttendanceRecord(server.database, {
    staffId: teaching.lecturer.id,
    date: DATE,
    status: 'missing',
    ...values,
  });

async function createApprovedRequest(body) {
  const { body: request } = await teaching.lecturerApi.post('/requests', body);
  const response = await teaching.hrApi.post(`/requests/${request.id}/decision`, {
    decision: 'approved',
  });
  expect(response.status).toBe(200);
}

test.each([
  ['08:44', false],
  ['08:45', true],
])('at %s, held of a session that ends at 08:45 is %s', async (clockTime, expected) => {
  server.setTime(`${DATE} ${clockTime}`);
  expect((await getSession()).held).toBe(expected);
});

test('a cancelled session was not held', async () => {
  await teaching.hrApi.patch(sessionUrl, { cancelled: true });
  expect(await getSession()).toMatchObject({ held: false, status: 'cancelled' });
});

test('an uncancelled session during approved leave was not held', async () => {
  await createLeave(server.database, teaching.lecturer, { from: DATE, status: 'approved' });
  const { body } = await teaching.lecturerApi.get('/schedule');
  expect(body.items).toMatchObject([{ held: false, status: 'on_leave' }]);
});

test('pending leave does not affect held', async () => {
  await createLeave(server.database, teaching.lecturer, { from: DATE });
  expect((await getSession()).held).toBe(true);
});

test('an afternoon off does not affect a morning session', async () => {
  await createRecord({ status: 'present', checkIn: CHECK_IN });
  await createApprovedRequest(
    buildLeaveBody({ from: DATE, halfDay: true, halfDayPeriod: 'afternoon' }),
  );
  expect((await getSession()).held).toBe(true);
});

test('a session on an unexplained day with no check-in was not held', async () => {
  await createRecord({ missingReason: 'no_check_in' });
  expect(await getSession()).toMatchObject({ held: false, status: 'no_check_in' });
});

test('an approved explanation makes the session held', async () => {
  await createRecord({ missingReason: 'no_check_in' });
  await createApprovedRequest(buildExplanationBody({ date: DATE }));
  expect((await getSession()).held).toBe(true);
});

test('a session on a day that HR corrected to absent was not held, despite a check-in', async () => {
  await createRecord({ missingReason: 'no_check_in', checkIn: CHECK_IN });
  expect((await getSession()).held).toBe(false);
});

test('a missing check-out does not affect held', async () => {
  await createRecord({ missingReason: 'no_check_out', checkIn: CHECK_IN });
  expect((await getSession()).held).toBe(true);
});

test('the lecturer overrides a day with no check-in', async () => {
  await createRecord({ missingReason: 'no_check_in' });
  const { body } = await teaching.lecturerApi.patch(sessionUrl, { held: true });
  expect(body).toMatchObject({ held: true, heldOverride: true });
});

test('a null override restores the derived value', async () => {
  await teaching.lecturerApi.patch(sessionUrl, { held: false });
  const { body } = await teaching.lecturerApi.patch(sessionUrl, { held: null });
  expect(body).toMatchObject({ held: true, heldOverride: null });
});

test("HR's override is logged", async () => {
  await teaching.hrApi.patch(sessionUrl, { held: false });
  expect(await server.database.select().from(auditEntries)).toMatchObject([
    { changes: [{ field: 'heldOverride', newValue: false }] },
  ]);
});

test('moving a session removes its override', async () => {
  await teaching.lecturerApi.patch(sessionUrl, { held: false });
  const { body } = await teaching.hrApi.patch(sessionUrl, { startsAt: `${DATE}T07:00:00` });
  expect(body.heldOverride).toBeNull();
});

test('a session that has not ended cannot be overridden', async () => {
  server.setTime(`${DATE} 08:00`);
  expect((await teaching.lecturerApi.patch(sessionUrl, { held: true })).body.code).toBe(
    'session_held_not_applicable',
  );
});

test('the unit head gets 403 for an override', async () => {
  const api = await server.signIn(
    await createUnitHead(server.database, { unitId: teaching.lecturer.unitId }),
  );
  expect((await api.patch(sessionUrl, { held: false })).status).toBe(403);
});

test('held combined with another field gets 400', async () => {
  expect((await teaching.lecturerApi.patch(sessionUrl, { held: true, room: 'C3' })).status).toBe(
    400,
  );
});
