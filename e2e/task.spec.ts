import { devices, notifications } from '../server/src/database/schema/notification.ts';
import { tasks } from '../server/src/database/schema/task.ts';
import { createStaff, createUnitHead } from '../server/test/factories/staff.ts';
import { createTask } from '../server/test/factories/task.ts';
import { parseCampusTime } from '../server/test/support/time.ts';
import { expect, getButton, getVisibleText, test } from './support/fixtures.ts';
import { choosePdfFile, getRadio, getTextbox, pickOption } from './support/forms.ts';

let head;
let lecturer;

test.beforeEach(async ({ server }) => {
  head = await createUnitHead(server.database, { fullName: 'Nguyễn Văn Đức' });
  lecturer = await createStaff(server.database, { unitId: head.unitId, fullName: 'Trần Thị Ánh' });
});

function assignTask(server, values = {}) {
  return createTask(server.database, {
    creatorId: head.id,
    assigneeStaffId: lecturer.id,
    ...values,
  });
}

function assignDoneTask(server, title: string, completedAt: string) {
  const deadline = parseCampusTime('2027-02-20 17:00');
  return assignTask(server, { title, deadline, completedAt: parseCampusTime(completedAt) });
}

test('acceptance check 7: a new task is pushed to the lecturer and appears in Mine', async ({
  server,
  openApp,
}) => {
  const lecturerPage = await openApp(lecturer, '/tasks');
  await getVisibleText(lecturerPage, 'No tasks yet').waitFor();
  await expect.poll(() => server.database.$count(devices)).toBe(1);

  const headPage = await openApp(head, '/tasks/new');
  await getTextbox(headPage, 'Title').fill('Submit the syllabus');
  await getButton(headPage, 'Person: Choose a person').click();
  await getButton(headPage, /^Trần Thị Ánh/).click();
  await getButton(headPage, 'Create task').click();

  await expect(
    getButton(lecturerPage, 'System notification: New task: Submit the syllabus'),
  ).toBeVisible();
  await expect(getButton(lecturerPage, /^0% Submit the syllabus/)).toBeVisible();
});

test('acceptance check 8: 2 of 3 done tasks on time read 67%', async ({ server, openApp }) => {
  await assignDoneTask(server, 'Early', '2027-02-18 10:00');
  await assignDoneTask(server, 'On the deadline', '2027-02-20 17:00');
  await assignDoneTask(server, 'Late', '2027-02-22 10:00');
  const page = await openApp(lecturer, '/tasks');
  await getButton(page, 'Statistics').click();
  await expect(page.getByRole('group', { name: 'On-time rate: 67%' })).toBeVisible();
});

test('a count in Statistics replaces the earlier filters of the list', async ({
  server,
  openApp,
}) => {
  await assignDoneTask(server, 'Finished report', '2027-02-18 10:00');
  await assignTask(server, { title: 'Late report', deadline: parseCampusTime('2027-02-20 17:00') });
  const page = await openApp(lecturer, '/tasks');
  await page.getByRole('checkbox', { name: 'Overdue: 1' }).click();
  await expect(getButton(page, /report/)).toHaveText([/Late report/]);
  await getButton(page, 'Statistics').click();
  await getButton(page, 'Done: 1').click();
  await expect(getButton(page, /report/)).toHaveText([/Finished report/]);
});

test('a head creates one copy per member', async ({ openApp }) => {
  const page = await openApp(head, '/tasks/new');
  await getTextbox(page, 'Title').fill('Hand in a syllabus');
  await getRadio(page, 'A unit').click();
  await page.getByRole('switch', { name: /One copy per member/ }).click();
  await getButton(page, 'Create task').click();
  await expect(getButton(page, /Hand in a syllabus/)).toHaveCount(2);
});

test('Unit is filtered by assignee', async ({ server, openApp }) => {
  for (const { id } of [head, lecturer]) {
    await assignTask(server, { title: 'Hand in a syllabus', assigneeStaffId: id });
  }
  const page = await openApp(head, '/tasks?scope=unit');
  await getButton(page, 'Filters').click();
  await pickOption(page, 'Assignee', lecturer.fullName);
  await getButton(page, 'Done').click();
  await expect(getButton(page, /Hand in a syllabus/)).toHaveText([/Trần Thị Ánh/]);
});

test('the empty list shows the first task after going back to it', async ({ openApp }) => {
  const page = await openApp(lecturer, '/tasks');
  await getVisibleText(page, 'No tasks yet').waitFor();
  await getButton(page, 'New task').click();
  await getTextbox(page, 'Title').fill('Order chalk');
  await getButton(page, 'Create task').click();
  await getVisibleText(page, 'No comments yet').waitFor();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^0% Order chalk/)).toBeInViewport();
});

test('retrying a create whose response was lost adds no duplicate', async ({ server, openApp }) => {
  const page = await openApp(lecturer, '/tasks/new');
  const dropResponse = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await page.route(`${server.url}/tasks`, dropResponse, { times: 1 });
  await getTextbox(page, 'Title').fill('Order chalk');
  await getButton(page, 'Create task').click();
  await page.getByRole('alert').waitFor();
  await getButton(page, 'Create task').click();
  await expect(page.getByRole('heading', { name: 'Order chalk' })).toBeVisible();
  expect(await server.database.$count(tasks)).toBe(1);
});

test('one slider drag starts the task and sends one notification', async ({ server, openApp }) => {
  const page = await openApp(lecturer, `/tasks/${(await assignTask(server)).id}`);
  const slider = page.getByRole('slider', { name: 'Progress' });
  await slider.hover({ position: { x: 10, y: 22 } });
  const { x, y, width } = await slider.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + 22, { steps: 10 });
  await page.mouse.up();
  await expect(getRadio(page, 'In progress')).toBeChecked();
  expect(await server.database.select().from(notifications)).toMatchObject([
    { staffId: head.id, parameters: { progress: 50 } },
  ]);
});

test('the head reviews a handed-in file and reopens the task', async ({ server, openApp }) => {
  const route = `/tasks/${(await assignTask(server)).id}`;
  const page = await openApp(lecturer, route);
  await choosePdfFile(page, 'Add file', 'Đề cương.pdf');
  await getButton(page, /^Đề cương\.pdf/).waitFor();
  await getTextbox(page, 'Write a comment').fill('Ready for review');
  await getButton(page, 'Send comment').click();
  await getRadio(page, 'Done').click();

  const headPage = await openApp(head, route);
  await expect(getButton(headPage, /^Đề cương\.pdf/)).toBeVisible();
  await expect(getVisibleText(headPage, 'Ready for review')).toBeVisible();
  await getButton(headPage, 'Reopen task').click();
  await getTextbox(headPage, 'What still needs doing?').fill('Add week 9');
  await getButton(headPage.getByRole('dialog'), 'Reopen task').click();
  await expect(getRadio(page, 'To do')).toBeChecked();
});

test("an edit keeps another person's change to a different field", async ({ server, openApp }) => {
  const page = await openApp(head, `/tasks/${(await assignTask(server)).id}`);
  await getButton(page, 'Edit or reassign').click();
  await getRadio(page, 'Me').click();
  await server.database.update(tasks).set({ title: 'Renamed meanwhile' });
  await getButton(page, 'Save').click();
  await expect(page.getByRole('status')).toHaveText('Task saved');
  expect(await server.database.select().from(tasks)).toMatchObject([
    { title: 'Renamed meanwhile', assigneeStaffId: head.id },
  ]);
});

test('the notification of a deleted task opens a screen that says so', async ({
  server,
  openApp,
}) => {
  const headPage = await openApp(head, `/tasks/${(await assignTask(server)).id}`);
  await getButton(headPage, 'More actions').click();
  await getButton(headPage, 'Delete task').click();
  await getButton(headPage.getByRole('alertdialog'), 'Delete').click();
  await expect(headPage.getByRole('status')).toHaveText('Task deleted');

  const page = await openApp(lecturer, '/notifications');
  await getButton(page, /^(?!System).*Task deleted/).click();
  await expect(getVisibleText(page, 'This task has been deleted.')).toBeVisible();
});
