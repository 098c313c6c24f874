import { expect, test } from 'vitest';

import { getTeachingSummary } from '../../src/domains/teaching/schedule-service.ts';
import { createHoliday } from '../factories/calendar.ts';
import { createStaff, createUnitHead } from '../factories/staff.ts';
import { setUpTestServer } from '../support/server.ts';
import { getIsoInstant, TIME_ZONE } from '../support/time.ts';
import { setUpTeaching } from './setup.ts';

const server = setUpTestServer();
const teaching = setUpTeaching(server);
const { createSession } = teaching;

const getSchedule = async (week: string) =>
  (await teaching.lecturerApi.get(`/schedule?week=${week}`)).body;
const getSummary = () =>
  getTeachingSummary(server.context, { staffId: teaching.lecturer.id, timeZone: TIME_ZONE });

test("any date selects its Monday to Sunday in the university's time zone", async () => {
  const weekTimes = ['2027-03-08 06:00', '2027-03-14 21:00'];
  for (const campusTime of ['2027-03-07 21:00', ...weekTimes, '2027-03-15 06:00'])
    await createSession(campusTime);
  const { items } = await getSchedule('2027-03-11');
  expect(items.map(({ startsAt }) => startsAt)).toEqual(weekTimes.map(getIsoInstant));
});

test("the schedule omits a colleague's sessions", async () => {
  await createSession('2027-03-08 07:30', { staffId: (await createStaff(server.database)).id });
  expect((await getSchedule('2027-03-08')).items).toEqual([]);
});

test('the schedule names a holiday', async () => {
  await createHoliday(server.database, { date: '2027-04-30', name: 'Reunification Day' });
  expect((await getSchedule('2027-04-26')).days[4].holidayName).toBe('Reunification Day');
});

test.each([
  ['2027-02-15', 1],
  ['2027-03-14', 4],
  ['2027-07-05', null],
])('the week of %s has the number %s', async (week, expected) => {
  expect((await getSchedule(week)).weekNumber).toBe(expected);
});

test('an empty week points to the next date with an uncancelled session', async () => {
  await createSession('2027-03-16 07:30', { cancelled: true });
  await createSession('2027-04-06 06:45');
  expect((await getSchedule('2027-03-08')).nextSessionDate).toBe('2027-04-06');
});

test('a week that is not a date gets 400', async () => {
  expect((await getSchedule('2027-02-30')).code).toBe('invalid_input');
});

test("a colleague gets 403 for a lecturer's session", async () => {
  const { id } = await createSession('2027-03-08 07:30');
  const api = await server.signIn(
    await createStaff(server.database, { unitId: teaching.lecturer.unitId }),
  );
  expect((await api.get(`/teaching-sessions/${id}`)).status).toBe(403);
});

test("the unit head reads a member's session and has no actions", async () => {
  const { id } = await createSession('2027-02-22 07:30');
  const api = await server.signIn(
    await createUnitHead(server.database, { unitId: teaching.lecturer.unitId }),
  );
  expect((await api.get(`/teaching-sessions/${id}`)).body.allowedActions).toEqual([]);
});

test('the summary holds the session in progress and counts today and this week', async () => {
  await createSession('2027-03-02 07:30');
  const current = await createSession('2027-03-02 10:00');
  await createSession('2027-03-02 13:00', { cancelled: true });
  await createSession('2027-03-05 07:30');
  await createSession('2027-03-09 07:30');
  server.setTime('2027-03-02 11:00');
  expect(await getSummary()).toMatchObject({
    nextSession: { id: current.id },
    todaySessionCount: 2,
    weekSessionCount: 3,
  });
});

test('the summary finds a next session several weeks ahead', async () => {
  const { id } = await createSession('2027-04-06 07:30');
  expect(await getSummary()).toMatchObject({ nextSession: { id }, weekSessionCount: 0 });
});
