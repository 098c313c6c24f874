import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { createLeave } from '../factories/request.ts';
import { createStaff } from '../factories/staff.ts';
import { createTask } from '../factories/task.ts';
import { createSemester } from '../factories/teaching.ts';
import { setUpTestServer } from '../support/server.ts';
import { parseCampusTime } from '../support/time.ts';
import { setUpTeaching } from './setup.ts';

const server = setUpTestServer();
const teaching = setUpTeaching(server);
const { createSession } = teaching;

const getOverview = async (id = teaching.semesterId) =>
  (await teaching.lecturerApi.get(`/semesters/${id}/overview`)).body;

test('planned hours are the uncancelled sessions and done hours the held ones', async () => {
  await createSession('2027-02-22 07:30');
  await createSession('2027-02-23 07:30', { heldOverride: false });
  await createSession('2027-02-24 07:30', { cancelled: true });
  await createSession('2027-03-08 07:30', {
    course: 'Algebra',
    endsAt: parseCampusTime('2027-03-08 09:00'),
  });
  expect(await getOverview()).toMatchObject({
    plannedHours: 5.5,
    doneHours: 2,
    courses: [
      { course: 'Algebra', plannedHours: 1.5, doneHours: 0, upcomingCount: 1 },
      { course: 'Calculus I', plannedHours: 4, doneHours: 2, sessionCount: 2, heldCount: 1 },
    ],
  });
});

test('sessions of a colleague or of an overlapping semester do not count', async () => {
  await createSession('2027-02-22 07:30', { staffId: (await createStaff(server.database)).id });
  await createSession('2027-02-22 07:30', {
    semesterId: (await createSemester(server.database)).id,
  });
  expect(await getOverview()).toMatchObject({ plannedHours: 0, courses: [] });
});

test('only tasks of the semester count', async () => {
  const creatorId = teaching.lecturer.id;
  await createTask(server.database, { creatorId });
  await createTask(server.database, { creatorId, deadline: parseCampusTime('2027-06-28 00:30') });
  expect((await getOverview()).tasks.totalCount).toBe(1);
});

test("leave across the semester's end counts only its days inside", async () => {
  await createLeave(server.database, teaching.lecturer, {
    from: '2027-06-24',
    to: '2027-06-30',
    status: 'approved',
  });
  expect((await getOverview()).leaveDaysUsed).toBe(2);
});

test('an unknown semester gets 404', async () => {
  expect((await getOverview(randomUUID())).code).toBe('not_found');
});
