import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { createStaff, createUnit } from '../factories/staff.ts';
import { getIsoInstant } from '../support/time.ts';
import { listTitles, postTask, setUpTaskTest } from './setup.ts';

const { server, people } = setUpTaskTest();

test('a head assigns a task to a member of their unit', async () => {
  const response = await postTask(people.head, { assigneeStaffId: people.lecturer.id });
  expect(response).toMatchObject({
    status: 201,
    body: { assigneeName: 'Trần Thị Ánh', status: 'todo', progress: 0, priority: 'normal' },
  });
});

test.each([
  ['lecturer', 'lecturer', 201],
  ['lecturer', 'colleague', 403],
  ['otherHead', 'lecturer', 403],
  ['hr', 'lecturer', 403],
])('%s assigning to %s gets %i', async (creator, assignee, expectedStatus) => {
  const response = await postTask(people[creator], { assigneeStaffId: people[assignee].id });
  expect(response.status).toBe(expectedStatus);
});

test.each([
  ['head', 201],
  ['otherHead', 201],
  ['lecturer', 403],
])('%s assigning to the unit gets %i', async (creator, expectedStatus) => {
  const response = await postTask(people[creator], { assigneeUnitId: people.head.unitId });
  expect(response.status).toBe(expectedStatus);
});

test.each([
  ['no assignee', () => ({})],
  ['two assignees', ({ id, unitId }) => ({ assigneeStaffId: id, assigneeUnitId: unitId })],
  ['copies but no unit', ({ id }) => ({ assigneeStaffId: id, copyPerMember: true })],
])('a task with %s is refused', async (_description, buildFields) => {
  const response = await postTask(people.head, buildFields(people.lecturer));
  expect(response).toMatchObject({ status: 422, body: { code: 'task_assignee_required' } });
});

test.each([
  ['an unknown person', 'assigneeStaffId', () => ({ id: randomUUID() })],
  ['an inactive person', 'assigneeStaffId', () => createStaff(server.database, { active: false })],
  ['an archived unit', 'assigneeUnitId', () => createUnit(server.database, { archived: true })],
])('%s cannot be the assignee', async (_description, field, createAssignee) => {
  const { body } = await postTask(people.head, { [field]: (await createAssignee()).id });
  expect(body).toMatchObject({ code: 'task_assignee_unavailable', details: { field } });
});

test.each([
  ['title', '  '],
  ['deadline', '2027-02-30T10:00:00Z'],
  ['deadline', 'tomorrow'],
  ['priority', 'urgent'],
])('%s = %j gets 400 naming the field', async (field, value) => {
  const response = await postTask(people.head, { assigneeStaffId: people.head.id, [field]: value });
  expect(response).toMatchObject({ status: 400, body: { details: { field } } });
});

test("a deadline given as date and time is read in the university's time zone", async () => {
  const deadline = { date: '2027-03-08', time: '06:30' };
  const { body } = await postTask(people.head, { assigneeStaffId: people.head.id, deadline });
  expect(body.deadline).toBe(getIsoInstant('2027-03-08 06:30'));
});

test('copyPerMember gives each active member a task of their own', async () => {
  const { head, lecturer, colleague } = people;
  await createStaff(server.database, { unitId: head.unitId, active: false });
  await postTask(head, { assigneeUnitId: head.unitId, copyPerMember: true });
  const { items } = (await head.api.get('/tasks?scope=unit')).body;
  expect(items.map((task) => task.assigneeStaffId).sort()).toEqual(
    [head.id, lecturer.id, colleague.id].sort(),
  );
});

test("copyPerMember is refused for another head's unit", async () => {
  const fields = { assigneeUnitId: people.head.unitId, copyPerMember: true };
  expect((await postTask(people.otherHead, fields)).status).toBe(403);
});

test('concurrent retries with one idempotencyKey create one set of copies', async () => {
  const { head } = people;
  const fields = { assigneeUnitId: head.unitId, copyPerMember: true, idempotencyKey: 'key-1' };
  const [first, second] = await Promise.all([postTask(head, fields), postTask(head, fields)]);
  expect(second.body.id).toBe(first.body.id);
  expect(await listTitles(head, 'scope=unit')).toHaveLength(3);
});
