import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestDevice } from '@/testing/createTestDevice';
import { buildErrorReply, throwTimeout } from '@/testing/FakeApi';
import { getCampusInstant } from '@/testing/fixtures/account';
import {
  buildTask,
  buildTaskDetail,
  buildTaskStatistics,
  buildTaskWorkload,
} from '@/testing/fixtures/task';
import { fillField, pressControl, renderApp } from '@/testing/renderApp';

const EMPTY_PAGE = { items: [], nextCursor: null };
const DEFAULT_REPLIES = {
  'GET /tasks': EMPTY_PAGE,
  'GET /tasks/workload': buildTaskWorkload(),
  'GET /tasks/stats': buildTaskStatistics(),
  'GET /tasks/task-1': buildTaskDetail(),
  'GET /tasks/task-1/comments': EMPTY_PAGE,
  'POST /tasks': buildTaskDetail(),
};

async function renderTasks(url: string, replies = {}) {
  const device = await createTestDevice();
  for (const [route, reply] of Object.entries({ ...DEFAULT_REPLIES, ...replies })) {
    device.api.setReply(route, reply);
  }
  await renderApp(device, url);
  return device;
}

/** Resolves with a function that refuses the pending update. */
async function renderTaskWithPendingUpdate() {
  let resolveReply;
  const replyPromise = new Promise((resolve) => (resolveReply = resolve));
  await renderTasks('/tasks/task-1', { 'PATCH /tasks/task-1': () => replyPromise });
  return async () => {
    await act(async () => resolveReply(buildErrorReply(409, 'task_closed')));
    await screen.findByText('This task is already done or cancelled.');
  };
}

test('with no tasks, the list has no search, filters or counters', async () => {
  await renderTasks('/tasks');
  await screen.findByText('No tasks yet');
  expect(screen.queryByLabelText(/Search tasks|Filters|Overdue/)).toBeNull();
});

test('a filter without results offers to clear it', async () => {
  await renderTasks('/tasks?status=done');
  await pressControl('Clear filters');
  expect(await screen.findByText('No tasks yet')).toBeOnTheScreen();
});

test('a row states progress, assignee, high priority and overdue in words', async () => {
  const task = buildTask({ progress: 40, priority: 'high', urgency: 'overdue' });
  await renderTasks('/tasks', { 'GET /tasks': { items: [task], nextCursor: null } });
  expect(await screen.findByRole('button', { name: /Submit the syllabus/ })).toHaveTextContent(
    /40%.*Trần Thị Ánh.*High priority.*Overdue.*5 Mar/,
  );
});

test('a status shows at once and rolls back when it is refused', async () => {
  const refuseUpdate = await renderTaskWithPendingUpdate();
  await pressControl('Done', 'radio');
  expect(screen.getByRole('radio', { name: 'Done' })).toBeChecked();
  await refuseUpdate();
  expect(screen.getByRole('radio', { name: 'To do' })).toBeChecked();
});

test('progress shows at once and rolls back when it is refused', async () => {
  const refuseUpdate = await renderTaskWithPendingUpdate();
  fireEvent(await screen.findByRole('slider', { name: 'Progress' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(screen.getByText('10%')).toBeOnTheScreen();
  await refuseUpdate();
  expect(screen.getByText('0%')).toBeOnTheScreen();
});

test('a comment that times out keeps its text', async () => {
  await renderTasks('/tasks/task-1', { 'POST /tasks/task-1/comments': throwTimeout });
  await fillField('Write a comment', 'Ready');
  await pressControl('Send comment');
  await screen.findByText('The server took too long to answer. Try again.');
  expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue('Ready');
});

test("a lecturer's new task is their own, with the shortcut's deadline", async () => {
  const { api } = await renderTasks('/tasks/new');
  await fillField('Title', 'Order chalk');
  await pressControl('In a week', 'radio');
  await pressControl('Create task');
  await screen.findByText('Task created');
  expect(api.listRequests('POST /tasks')[0].body).toMatchObject({
    assigneeStaffId: 'lecturer-1',
    deadline: { date: '2027-03-08', time: '17:00' },
  });
});

test('the on-time rate is a dash when nothing is done', async () => {
  await renderTasks('/tasks/statistics?scope=unit');
  expect(await screen.findByLabelText('On-time rate: —')).toBeOnTheScreen();
});

test("the Semester period requests the default semester's dates", async () => {
  const semester = { name: 'Spring', start: '2027-01-18', end: '2027-06-06', isDefault: true };
  const { api } = await renderTasks('/tasks/statistics', {
    'GET /semesters': { items: [semester] },
  });
  await pressControl('Semester', 'radio');
  await screen.findByText('On-time rate');
  expect(api.listRequests('GET /tasks/stats').at(-1).query).toMatchObject({
    from: semester.start,
    to: semester.end,
  });
});

test('a done row shows the day of completion, not the deadline', async () => {
  const completedAt = getCampusInstant('2027-02-27 10:00');
  const task = buildTask({ status: 'done', urgency: 'closed', completedAt });
  await renderTasks('/tasks', { 'GET /tasks': { items: [task], nextCursor: null } });
  expect(await screen.findByText('27 Feb')).toBeOnTheScreen();
});
