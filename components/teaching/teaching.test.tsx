import { screen } from '@testing-library/react-native';

import { createTestDevice } from '@/testing/createTestDevice';
import { buildAccount, getCampusInstant } from '@/testing/fixtures/account';
import { buildSchedule, buildSemester, buildTeachingSession } from '@/testing/fixtures/teaching';
import { fillField, pressControl, renderApp } from '@/testing/renderApp';

const HR_REPLIES = { 'GET /me': buildAccount({ role: 'hr_admin' }) };

async function renderRoute(url: string, replies = {}) {
  const device = await createTestDevice();
  device.api.setReply('GET /semesters', { items: [buildSemester()] });
  for (const [route, reply] of Object.entries(replies)) device.api.setReply(route, reply);
  await renderApp(device, url);
  return device;
}

test('the class in progress shows the time left', async () => {
  const session = buildTeachingSession({ startsAt: getCampusInstant('2027-03-01 07:00') });
  await renderRoute('/schedule', { 'GET /schedule': buildSchedule({ items: [session] }) });
  expect(await screen.findByText('Now · 3 h 40 min left')).toBeOnTheScreen();
});

test('an empty week leads to the week of the next class', async () => {
  await renderRoute('/schedule', {
    'GET /schedule': buildSchedule({ nextSessionDate: '2027-04-07' }),
  });
  await pressControl('Go to that week');
  expect(await screen.findByText('Week 3 · 5 Apr – 11 Apr')).toBeOnTheScreen();
});

test('Today returns from another week', async () => {
  await renderRoute('/schedule', { 'GET /schedule': buildSchedule() });
  await pressControl('Next week');
  await pressControl('Today');
  expect(await screen.findByText('Week 3 · 1 Mar – 7 Mar')).toBeOnTheScreen();
});

test('a class that was not held gives the reason', async () => {
  await renderRoute('/sessions/session-1', {
    'GET /teaching-sessions/session-1': buildTeachingSession({
      status: 'on_leave',
      allowedActions: ['override_held'],
    }),
  });
  expect(await screen.findByText('Not counted: it falls in approved leave.')).toBeOnTheScreen();
});

test('a removed class says so', async () => {
  await renderRoute('/sessions/session-1');
  expect(
    await screen.findByText('This class has been removed from the timetable.'),
  ).toBeOnTheScreen();
});

test('the overview shows the hours of each course', async () => {
  const hours = { plannedHours: 30, doneHours: 4.5 };
  await renderRoute('/semester-overview', {
    'GET /semesters/semester-1/overview': {
      ...hours,
      courses: [
        { course: 'Calculus I', ...hours, sessionCount: 20, heldCount: 3, upcomingCount: 17 },
      ],
      tasks: {
        statusCounts: { todo: 1, in_progress: 0, done: 0 },
        overdueCount: 0,
        onTimeRate: null,
      },
      workload: { unit: 'hours', quota: null, done: 4.5, upcoming: 25.5, toMakeUp: 0 },
      leaveDaysUsed: 0.5,
    },
  });
  expect(await screen.findByText('4.5 of 30 h · 3 of 20 classes')).toBeOnTheScreen();
});

test('the semester list marks the one in progress', async () => {
  await renderRoute('/admin/semesters', HR_REPLIES);
  expect(await screen.findByText('In progress')).toBeOnTheScreen();
});

test('a semester that starts on a Sunday is in week 2 on the next day', async () => {
  const semester = buildSemester({ start: '2027-02-28', end: '2027-03-14' });
  await renderRoute('/admin/semesters', { ...HR_REPLIES, 'GET /semesters': { items: [semester] } });
  expect(await screen.findByText('Week 2 of 3')).toBeOnTheScreen();
});

test('the semester form counts the weeks', async () => {
  await renderRoute('/admin/semesters/semester-1', HR_REPLIES);
  expect(await screen.findByText('19 weeks')).toBeOnTheScreen();
});

test('an empty timetable leads to the import', async () => {
  await renderRoute('/admin/timetable', {
    ...HR_REPLIES,
    'GET /teaching-sessions': { items: [], nextCursor: null },
  });
  await pressControl('Import a timetable');
  expect(await screen.findByRole('button', { name: 'Choose file' })).toBeOnTheScreen();
});

test('the timetable leads to the semester form while there is no semester', async () => {
  await renderRoute('/admin/timetable', {
    ...HR_REPLIES,
    'GET /semesters': { items: [] },
    'GET /teaching-sessions': { items: [], nextCursor: null },
  });
  await pressControl('Add semester');
  expect(await screen.findByText('New semester')).toBeOnTheScreen();
});

test('a new class requires its lecturer, course, start and end', async () => {
  await renderRoute('/admin/timetable/new', HR_REPLIES);
  await pressControl('Add class');
  expect(await screen.findAllByText('This is required.')).toHaveLength(4);
});

test('an edit sends only the changed field', async () => {
  const { api } = await renderRoute('/admin/timetable/session-1', {
    ...HR_REPLIES,
    'GET /teaching-sessions/session-1': buildTeachingSession(),
    'POST /teaching-sessions/session-1/preview': { sessionCount: 1, clashCount: 0, clashes: [] },
    'PATCH /teaching-sessions/session-1': buildTeachingSession(),
  });
  await fillField('Room', 'C3');
  await pressControl('Save');
  await screen.findByText('Timetable saved');
  expect(api.listRequests('PATCH /teaching-sessions/session-1')[0].body).toEqual({ room: 'C3' });
});

test('no free time is counted up to a cancelled class', async () => {
  const cancelledSession = buildTeachingSession({
    id: 'session-2',
    course: 'Optics',
    status: 'cancelled',
    startsAt: getCampusInstant('2027-03-01 15:00'),
    endsAt: getCampusInstant('2027-03-01 16:00'),
  });
  const items = [buildTeachingSession(), cancelledSession];
  await renderRoute('/schedule', { 'GET /schedule': buildSchedule({ items }) });
  await screen.findByText('Optics');
  expect(screen.queryByText(/free$/)).toBeNull();
});
