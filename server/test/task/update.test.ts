import { describe, expect, test } from 'vitest';

import { updateStaffRow } from '../factories/staff.ts';
import { getIsoInstant, parseCampusTime } from '../support/time.ts';
import { setUpTaskTest } from './setup.ts';

const DONE_VALUES = { completedAt: parseCampusTime('2027-02-26 10:00'), progressBeforeDone: 60 };
const { server, people, insertTask } = setUpTaskTest();

describe('status and progress', () => {
  test('done sets progress to 100 and records completedAt', async () => {
    const { path } = await insertTask();
    const { body } = await people.lecturer.api.patch(path, { status: 'done' });
    expect(body).toMatchObject({ progress: 100, completedAt: getIsoInstant('2027-03-01 07:00') });
  });

  test('repeating done keeps the first completedAt', async () => {
    const { path } = await insertTask(DONE_VALUES);
    const { body } = await people.lecturer.api.patch(path, { status: 'done' });
    expect(body.completedAt).toBe(getIsoInstant('2027-02-26 10:00'));
  });

  test('progress above 0 moves todo to in_progress', async () => {
    const { path } = await insertTask();
    const { body } = await people.lecturer.api.patch(path, { progress: 5 });
    expect(body.status).toBe('in_progress');
  });

  test('moving back to todo resets progress', async () => {
    const { path } = await insertTask({ status: 'in_progress', progress: 40 });
    const { body } = await people.lecturer.api.patch(path, { status: 'todo' });
    expect(body).toMatchObject({ status: 'todo', progress: 0 });
  });

  test('undoing done clears completedAt and restores the earlier progress', async () => {
    const { path } = await insertTask({ status: 'in_progress', progress: 40 });
    await people.lecturer.api.patch(path, { status: 'done' });
    const { body } = await people.lecturer.api.patch(path, { status: 'in_progress' });
    expect(body).toMatchObject({ progress: 40, completedAt: null });
  });

  test('the progress of a done task cannot change', async () => {
    const { path } = await insertTask(DONE_VALUES);
    const response = await people.lecturer.api.patch(path, { progress: 50 });
    expect(response).toMatchObject({ status: 409, body: { code: 'task_closed' } });
  });

  test('an assignee cannot change the status of a cancelled task', async () => {
    const { path } = await insertTask({ status: 'cancelled' });
    expect((await people.lecturer.api.patch(path, { status: 'done' })).status).toBe(409);
  });

  test.each([-1, 101, 2.5])('progress = %d gets 400', async (progress) => {
    const { path } = await insertTask();
    expect((await people.lecturer.api.patch(path, { progress })).status).toBe(400);
  });

  test("any member updates the shared status of a unit's task", async () => {
    const { path } = await insertTask({ assigneeUnitId: people.head.unitId });
    await people.colleague.api.patch(path, { status: 'done' });
    expect((await people.lecturer.api.get(path)).body.status).toBe('done');
  });
});

describe('editing', () => {
  test.each([
    ['colleague', { progress: 50 }],
    ['colleague', { status: 'done' }],
    ['lecturer', { title: 'Other' }],
    ['lecturer', { deadline: '2027-04-01T00:00:00Z' }],
    ['lecturer', { status: 'cancelled' }],
    ['otherHead', { priority: 'high' }],
    ['hr', { title: 'Other' }],
  ])('%s sending %j gets 403', async (name, patch) => {
    const { path } = await insertTask();
    expect((await people[name].api.patch(path, patch)).status).toBe(403);
  });

  test.each(['lecturer', 'head'])('%s edits a task that the lecturer created', async (name) => {
    const { path } = await insertTask({ creatorId: people.lecturer.id, description: 'Kept' });
    const { body } = await people[name].api.patch(path, { title: 'Other' });
    expect(body).toMatchObject({ title: 'Other', description: 'Kept' });
  });

  test("the right to edit follows the assignee's transfer to another unit", async () => {
    const { path } = await insertTask({ creatorId: people.lecturer.id });
    await updateStaffRow(server.database, people.lecturer.id, { unitId: people.otherHead.unitId });
    expect((await people.head.api.patch(path, { title: 'Other' })).status).toBe(403);
    expect((await people.otherHead.api.patch(path, { title: 'Other' })).status).toBe(200);
  });

  test('reassigning to a unit clears the person', async () => {
    const { path } = await insertTask();
    const { body } = await people.head.api.patch(path, { assigneeUnitId: people.head.unitId });
    expect(body).toMatchObject({ assigneeStaffId: null, assigneeUnitId: people.head.unitId });
  });

  test('a lecturer cannot reassign their own task to a colleague', async () => {
    const { path } = await insertTask({ creatorId: people.lecturer.id });
    const patch = { assigneeStaffId: people.colleague.id };
    expect((await people.lecturer.api.patch(path, patch)).status).toBe(403);
  });

  test('the only assignee cannot be removed', async () => {
    const { path } = await insertTask();
    const { body } = await people.head.api.patch(path, { assigneeStaffId: null });
    expect(body.code).toBe('task_assignee_required');
  });

  test('concurrent changes to different fields are both kept', async () => {
    const { path } = await insertTask();
    await Promise.all([
      people.head.api.patch(path, { title: 'Other' }),
      people.lecturer.api.patch(path, { progress: 70 }),
    ]);
    expect((await people.head.api.get(path)).body).toMatchObject({ title: 'Other', progress: 70 });
  });
});

describe('reopening', () => {
  test('a reopened task returns to its earlier progress', async () => {
    const { path } = await insertTask(DONE_VALUES);
    const { body } = await people.head.api.post(`${path}/reopen`, {});
    expect(body).toMatchObject({ status: 'in_progress', progress: 60, completedAt: null });
  });

  test("the head's comment is added to the task", async () => {
    const { path } = await insertTask(DONE_VALUES);
    await people.head.api.post(`${path}/reopen`, { comment: 'Add week 9' });
    const { items } = (await people.lecturer.api.get(`${path}/comments`)).body;
    expect(items).toMatchObject([{ body: 'Add week 9' }]);
  });

  test('a cancelled task without progress reopens as todo', async () => {
    const { path } = await insertTask({ status: 'cancelled' });
    expect((await people.head.api.post(`${path}/reopen`, {})).body.status).toBe('todo');
  });

  test('an open task gets 409', async () => {
    const { path } = await insertTask();
    expect((await people.head.api.post(`${path}/reopen`, {})).status).toBe(409);
  });

  test('the assignee gets 403', async () => {
    const { path } = await insertTask({ status: 'cancelled' });
    expect((await people.lecturer.api.post(`${path}/reopen`, {})).status).toBe(403);
  });
});

describe('deleting', () => {
  test('a deleted task answers 404', async () => {
    const { path } = await insertTask();
    await people.head.api.delete(path);
    expect((await people.lecturer.api.get(path)).status).toBe(404);
  });

  test.each(['lecturer', 'otherHead', 'hr'])('%s gets 403', async (name) => {
    const { path } = await insertTask();
    expect((await people[name].api.delete(path)).status).toBe(403);
  });
});
