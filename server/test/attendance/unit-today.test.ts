import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { buildLeaveBody, createLeave } from '../factories/request.ts';
import { createStaff, createUnitHead, updateUnitRow } from '../factories/staff.ts';
import { setUpUnit, submitAndApprove } from '../request/calls.ts';
import { setUpTestServer } from '../support/server.ts';
import { getIsoInstant } from '../support/time.ts';
import { sendCheckIn } from './calls.ts';

const server = setUpTestServer();
const { members, clients } = setUpUnit(server);

const TODAY = '2027-03-01';

const createMember = (values = {}) =>
  createStaff(server.database, { unitId: members.head.unitId, ...values });
const requestUnit = (api, unitId = members.head.unitId) =>
  api.get(`/attendance/unit-today?unitId=${unitId}`);
const requestMonth = (api) => api.get(`/staff/${members.lecturer.id}/attendance?month=2027-03`);
const fetchUnitToday = async () => (await clients.head.get('/attendance/unit-today')).body;

async function fetchPresence({ id } = members.lecturer) {
  return (await fetchUnitToday()).items.find(({ person }) => person.id === id)?.presence;
}

describe('unit today', () => {
  test('the counters cover every member once', async () => {
    await sendCheckIn(clients.head);
    await submitAndApprove(clients, buildLeaveBody({ from: TODAY }));
    await createMember();
    server.setTime(`${TODAY} 08:00`);
    await sendCheckIn(await server.signIn(await createMember()));
    const { counts, items } = await fetchUnitToday();
    expect(counts).toEqual({ in: 1, late: 1, away: 1, not_in: items.length - 3, not_required: 0 });
  });

  test.each([
    ['09:00', 'away'],
    ['13:05', 'not_in'],
  ])('at %s a person with the morning off is %s', async (clockTime, expectedPresence) => {
    await submitAndApprove(
      clients,
      buildLeaveBody({ from: TODAY, halfDay: true, halfDayPeriod: 'morning' }),
    );
    server.setTime(`${TODAY} ${clockTime}`);
    expect(await fetchPresence()).toBe(expectedPresence);
  });

  test('a person without classes in timetable mode is not required', async () => {
    await updateUnitRow(server.database, members.head.unitId, { attendanceMode: 'timetable' });
    expect(await fetchPresence()).toBe('not_required');
  });

  test.each([{ active: false, deactivationDate: TODAY }, { startDate: '2027-03-02' }])(
    'a person with %j is not listed',
    async (values) => {
      expect(await fetchPresence(await createMember(values))).toBeUndefined();
    },
  );

  test('the next 14 days hold approved leave, counted on working days', async () => {
    const { database } = server;
    await createLeave(database, members.lecturer, {
      status: 'approved',
      from: '2027-03-12',
      to: '2027-03-15',
    });
    await createLeave(database, members.lecturer, { from: '2027-03-03' });
    await createLeave(database, members.head, { status: 'approved', from: '2027-03-16' });
    const { upcomingLeaves, upcomingDays } = await fetchUnitToday();
    expect(upcomingLeaves).toMatchObject([
      { person: { id: members.lecturer.id }, from: '2027-03-12' },
    ]);
    expect(upcomingDays.filter(({ awayCount }) => awayCount > 0).map(({ date }) => date)).toEqual([
      '2027-03-12',
      '2027-03-15',
    ]);
  });

  test('HR sees any unit', async () => {
    expect((await requestUnit(clients.hrAdmin)).body.unit.id).toBe(members.head.unitId);
  });

  test('an unknown unit is not found', async () => {
    expect((await requestUnit(clients.hrAdmin, randomUUID())).status).toBe(404);
  });
});

describe("a person's month", () => {
  test('the head sees both times of an offline check-in, and can neither explain nor correct', async () => {
    server.setTime(`${TODAY} 09:10`);
    await sendCheckIn(clients.lecturer, { capturedAt: getIsoInstant(`${TODAY} 07:50`) });
    const { items, days, correctableDates } = (await requestMonth(clients.head)).body;
    expect(items).toMatchObject([
      {
        flags: ['offline'],
        checkIn: getIsoInstant(`${TODAY} 07:50`),
        receivedAt: getIsoInstant(`${TODAY} 09:10`),
      },
    ]);
    expect(days[0].canExplain).toBe(false);
    expect(correctableDates).toEqual([]);
  });

  test('HR can correct the days up to today', async () => {
    expect((await requestMonth(clients.hrAdmin)).body.correctableDates).toEqual([TODAY]);
  });
});

test.each([
  ['a colleague', () => createMember()],
  ["another unit's head", () => createUnitHead(server.database)],
])('%s can read neither the unit, the month nor a record', async (_name, createReader) => {
  const { body: record } = await sendCheckIn(clients.lecturer);
  const api = await server.signIn(await createReader());
  const responses = await Promise.all([
    requestUnit(api),
    requestMonth(api),
    api.get(`/attendance/${record.id}`),
  ]);
  expect(responses.map(({ status }) => status)).toEqual([403, 403, 403]);
});
