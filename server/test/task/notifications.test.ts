import { expect, test } from 'vitest';

import { listNotifications, postTask, setUpTaskTest } from './setup.ts';

const { server, people, insertTask } = setUpTaskTest();

async function listNotifiedNames() {
  const names = [];
  for (const [name, person] of Object.entries(people)) {
    if ((await listNotifications(person)).length > 0) names.push(name);
  }
  return names;
}

test('a new task notifies its assignee with the local deadline', async () => {
  const { body } = await postTask(people.head, { assigneeStaffId: people.lecturer.id });
  expect(await listNotifications(people.lecturer)).toMatchObject([
    {
      refType: 'task',
      refId: body.id,
      title: 'New task: Submit the syllabus',
      body: 'Nguyễn Văn Đức assigned it to you · Due 5 Mar, 17:00',
    },
  ]);
});

test('a new task is mailed to an assignee with no connected device', async () => {
  await postTask(people.head, { assigneeStaffId: people.lecturer.id });
  await server.runDelayedJobs();
  expect(server.sentMails).toMatchObject([{ to: people.lecturer.email }]);
});

test("a unit's task notifies every member except its creator", async () => {
  await postTask(people.head, { assigneeUnitId: people.head.unitId });
  expect(await listNotifiedNames()).toEqual(['lecturer', 'colleague']);
});

test("each member's notification links to their own copy", async () => {
  const { head, colleague } = people;
  await postTask(head, { assigneeUnitId: head.unitId, copyPerMember: true });
  const [task] = (await colleague.api.get('/tasks')).body.items;
  expect(await listNotifications(colleague)).toMatchObject([{ refId: task.id }]);
});

test.each([
  ['head', { priority: 'high' }, 'lecturer', /changed the priority/],
  ['head', { status: 'cancelled' }, 'lecturer', /marked it “Cancelled”/],
  ['lecturer', { status: 'done' }, 'head', /marked it “Done”/],
  ['lecturer', { progress: 70 }, 'head', /progress to 70%/],
])('%s sending %j gives %s one notification', async (sender, patch, recipient, expectedBody) => {
  const { path } = await insertTask({ status: 'in_progress' });
  await people[sender].api.patch(path, patch);
  expect(await listNotifications(people[recipient])).toMatchObject([
    { body: expect.stringMatching(expectedBody) },
  ]);
});

test('a patch that changes nothing notifies nobody', async () => {
  const { path, title, deadline } = await insertTask();
  await people.head.api.patch(path, { title, deadline, assigneeStaffId: people.lecturer.id });
  expect(await listNotifiedNames()).toEqual([]);
});

test('reassigning notifies the new and the previous assignee', async () => {
  const { path } = await insertTask();
  await people.head.api.patch(path, { assigneeStaffId: people.colleague.id });
  expect(await listNotifications(people.colleague)).toMatchObject([{ kind: 'task_assigned' }]);
  expect(await listNotifications(people.lecturer)).toMatchObject([{ kind: 'task_reassigned' }]);
});

test("a lecturer's updates to their own task notify nobody", async () => {
  const { path } = await insertTask({ creatorId: people.lecturer.id });
  await people.lecturer.api.patch(path, { progress: 50 });
  expect(await listNotifiedNames()).toEqual([]);
});

test("a head who commented on a lecturer's own task is notified of the reply", async () => {
  const { path } = await insertTask({ creatorId: people.lecturer.id });
  await people.head.api.post(`${path}/comments`, { body: 'When?' });
  await people.lecturer.api.post(`${path}/comments`, { body: 'Friday' });
  expect(await listNotifications(people.head)).toMatchObject([{ body: 'Trần Thị Ánh: Friday' }]);
});

test('reopening with a comment is one notification', async () => {
  const { path } = await insertTask({ status: 'cancelled' });
  await people.head.api.post(`${path}/reopen`, { comment: 'Needed after all' });
  expect(await listNotifications(people.lecturer)).toMatchObject([{ kind: 'task_reopened' }]);
});

test('deleting notifies the assignee with the title', async () => {
  await people.head.api.delete((await insertTask()).path);
  expect(await listNotifications(people.lecturer)).toMatchObject([
    { title: 'Task deleted: Submit the syllabus' },
  ]);
});
