import { expect, test } from 'vitest';

import { createHoliday } from '../factories/calendar.ts';
import {
  createHrAdmin,
  createUninvitedStaff,
  createUnit,
  createUnitHead,
} from '../factories/staff.ts';
import { createSemester, createTeachingSession } from '../factories/teaching.ts';
import { setUpTestServer } from '../support/server.ts';
import { parseCampusTime } from '../support/time.ts';

const server = setUpTestServer();

const requestSummary = async (member) => (await server.signIn(member)).get('/admin/summary');

async function listOpenSteps(hrAdmin) {
  const { body } = await requestSummary(hrAdmin);
  return body.checklist.filter(({ isDone }) => !isDone).map(({ step }) => step);
}

async function completeSetup() {
  const { id: staffId, unitId } = await createUnitHead(server.database);
  const { id: semesterId } = await createSemester(server.database);
  await createTeachingSession(server.database, {
    staffId,
    semesterId,
    startsAt: parseCampusTime('2027-03-02 07:30'),
  });
  await createHoliday(server.database, { date: '2027-04-30' });
  await createHrAdmin(server.database, { unitId });
  return createHrAdmin(server.database, { unitId });
}

test('every step is open on a new installation', async () => {
  const unit = await createUnit(server.database, { campusLat: null, campusLng: null });
  expect(
    await listOpenSteps(await createHrAdmin(server.database, { unitId: unit.id })),
  ).toHaveLength(8);
});

test('no step is open once all are done, whatever an archived unit lacks', async () => {
  const hrAdmin = await completeSetup();
  await createUnit(server.database, { archived: true });
  expect(await listOpenSteps(hrAdmin)).toEqual([]);
});

test('an uninvited member in a unit with no head reopens those steps', async () => {
  const hrAdmin = await completeSetup();
  await createUninvitedStaff(server.database);
  expect(await listOpenSteps(hrAdmin)).toEqual(['unit_heads', 'invitations']);
});

test('the summary has the figures of the Admin screen', async () => {
  await createHoliday(server.database, { date: '2027-02-08' });
  await createHoliday(server.database, { date: '2027-03-06', isWorkingDay: true });
  expect((await requestSummary(await completeSetup())).body).toMatchObject({
    accounts: { activeCount: 3 },
    unitCount: 1,
    semesterCount: 1,
    upcomingSessionCount: 1,
    nextHoliday: { date: '2027-04-30' },
  });
});

test('a unit head gets 403', async () => {
  expect((await requestSummary(await createUnitHead(server.database))).status).toBe(403);
});
