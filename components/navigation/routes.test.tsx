import { screen, waitFor } from '@testing-library/react-native';
import { t } from 'i18next';

import { createTestDevice } from '@/testing/createTestDevice';
import { buildAccount } from '@/testing/fixtures/account';
import { ADMIN_REPLIES } from '@/testing/fixtures/admin';
import { buildAttendanceRecord } from '@/testing/fixtures/attendance';
import { buildTaskDetail } from '@/testing/fixtures/task';
import { buildSemester } from '@/testing/fixtures/teaching';
import { renderApp } from '@/testing/renderApp';

// Renders the routes that the tests of the domains do not reach.

const REPLIES = {
  ...ADMIN_REPLIES,
  'GET /me': buildAccount({ role: 'hr_admin' }),
  'GET /attendance/record-1': buildAttendanceRecord({ date: '2027-02-25' }),
  'GET /campuses': { items: [] },
  'GET /processes': { items: [], nextCursor: null },
  'GET /semesters': { items: [buildSemester()] },
  'GET /tasks/task-1': buildTaskDetail({ allowedActions: ['edit'] }),
};

async function renderRoute(route) {
  const device = await createTestDevice();
  for (const [apiRoute, reply] of Object.entries(REPLIES)) device.api.setReply(apiRoute, reply);
  return renderApp(device, route);
}

test.each([
  ['/more', 'settings.title'],
  ['/groups/hr', 'home.groups.hr'],
  ['/groups/work', 'home.groups.work'],
  ['/groups/lecturers', 'home.groups.lecturers'],
  ['/groups/processes', 'home.groups.processes'],
  ['/tasks/task-1/edit', 'task.fields.priority'],
  ['/admin/campuses', 'unit.campuses.emptyTitle'],
  ['/admin/leave-types/new', 'request.leaveTypes.create'],
  ['/admin/semesters/semester-1', 'actions.save'],
  ['/admin/staff/new', 'staff.personalDetails'],
  ['/admin/templates/new', 'process.editor.save'],
  ['/admin/units/new', 'unit.checkInArea'],
  ['/unknown', 'errors.not_found'],
])('%s shows the text of %s', async (route, translationKey) => {
  await renderRoute(route);
  expect(await screen.findAllByText(t(translationKey))).not.toHaveLength(0);
});

test('an attendance record opens its date in History', async () => {
  const app = await renderRoute('/attendance-records/record-1');
  await waitFor(() => expect(app.getPathname()).toBe('/attendance'));
  expect(app.getSearchParams()).toMatchObject({ tab: 'history', date: '2027-02-25' });
});

test('the password reset form starts with the e-mail from the sign-in screen', async () => {
  const device = await createTestDevice();
  device.tokens = null;
  await renderApp(device, '/reset-password?email=anh@example.edu');
  expect(await screen.findByDisplayValue('anh@example.edu')).toBeOnTheScreen();
});
