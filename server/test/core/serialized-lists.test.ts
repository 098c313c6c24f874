// These responses bypass their schemas. Parsing drops an extra field and fails on a missing one.
import { beforeEach, expect, test } from 'vitest';

import { createPageSchema } from '../../src/core/pagination.ts';
import { attendancePeriodSchema } from '../../src/domains/attendance/schemas.ts';
import { taskSchema } from '../../src/domains/task/schemas.ts';
import { createAttendanceRecord } from '../factories/attendance.ts';
import { createStaff } from '../factories/staff.ts';
import { createTask } from '../factories/task.ts';
import { setUpTestServer } from '../support/server.ts';

const server = setUpTestServer();
let lecturer;
let api;

beforeEach(async () => {
  lecturer = await createStaff(server.database);
  api = await server.signIn(lecturer);
});

test('the month history has exactly the fields of its schema', async () => {
  const checkIn = new Date('2027-03-01T00:20Z');
  await createAttendanceRecord(server.database, {
    staffId: lecturer.id,
    date: '2027-03-01',
    status: 'present',
    checkIn,
    correction: {
      status: 'present',
      missingReason: null,
      reason: 'On duty',
      authorName: 'Mai',
      createdAt: checkIn.toISOString(),
    },
  });
  await createAttendanceRecord(server.database, {
    staffId: lecturer.id,
    date: '2027-03-02',
    status: 'late',
  });
  server.setTime('2027-03-03 09:00');
  await api.post('/requests', {
    kind: 'explanation',
    payload: { date: '2027-03-02', issue: 'late', reason: 'Traffic' },
  });
  const { body } = await api.get('/attendance?month=2027-03');
  expect(body.days[1].explanation).not.toBeNull();
  expect(body).toEqual(attendancePeriodSchema.parse(body));
});

test.each(['scope=unit', 'scope=unit&search=syllabus'])(
  'the task list for %s has exactly the fields of its schema',
  async (query) => {
    await createTask(server.database, {
      creatorId: lecturer.id,
      completedAt: new Date('2027-03-01'),
    });
    await createTask(server.database, { creatorId: lecturer.id, assigneeUnitId: lecturer.unitId });
    const { body } = await api.get(`/tasks?${query}`);
    expect(body.items).toHaveLength(2);
    expect(body).toEqual(createPageSchema(taskSchema).parse(body));
  },
);

test('a listed task keeps line breaks, quotes and backslashes in its text', async () => {
  const description = 'Đề cương\r\n"},{"id":\\n\u2028]';
  await createTask(server.database, { creatorId: lecturer.id, description });
  expect((await api.get('/tasks')).body.items).toMatchObject([{ description }]);
});
