import { screen, waitFor } from '@testing-library/react-native';

import { createTestDevice } from '@/testing/createTestDevice';
import { API_URL } from '@/testing/FakeApi';
import { buildAccount } from '@/testing/fixtures/account';
import { pressControl, renderApp } from '@/testing/renderApp';

const OPEN_COUNTS = { unexplainedDayCount: 2, pendingRequestCount: 1 };
const ENTRY = {
  ...OPEN_COUNTS,
  id: 'lecturer-2',
  fullName: 'Lê Văn Bình',
  avatarPath: null,
  staffCode: '012',
  unitName: 'Mathematics',
  outcomes: ['present', 'late', 'absent', 'incomplete', 'leave', 'holiday', null],
  requiredDays: 16.5,
  workedDays: 15.5,
  absentDays: 1,
  incompleteDays: 0,
  lateCount: 1,
  extraDays: 0,
  leaves: [{ leaveType: 'annual', leaveTypeName: 'Annual leave', dayCount: 3.5 }],
  addedHours: 0,
  overtimeHours: { working: 0, rest: 4.5, holiday: 0 },
  teachingHours: 6,
};
let device;

beforeEach(async () => {
  device = await createTestDevice();
  device.api.setReply('GET /me', buildAccount({ role: 'approver', headedUnitIds: ['unit-1'] }));
  device.api.setReply('GET /directory/units', { items: [{ id: 'unit-1', name: 'Mathematics' }] });
  device.api.setReply('GET /timesheet', { items: [ENTRY], nextCursor: null });
  device.api.setReply('GET /timesheet/summary', {
    ...OPEN_COUNTS,
    staffCount: 4,
    openStaffCount: 1,
  });
});

test('a head sees who is ready, and the totals of each person', async () => {
  await renderApp(device, '/timesheet');
  expect(await screen.findByText('3 of 4 people')).toBeOnTheScreen();
  expect(
    await screen.findByText('15.5 of 16.5 days · 3.5 away · 1 late · 1 absent'),
  ).toBeOnTheScreen();
});

test('a row opens the leave and hours of its person', async () => {
  await renderApp(device, '/timesheet');
  await pressControl(/Lê Văn Bình/);
  expect(await screen.findByText('3.5 days')).toBeOnTheScreen();
  expect(screen.getByText('4.5 h')).toBeOnTheScreen();
});

test('the workbook of the chosen month goes to the share sheet', async () => {
  const { downloadFile, shareFile } = device.services.files;
  await renderApp(device, '/timesheet');
  await pressControl('Previous month');
  await pressControl('Share Excel file');
  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  expect(downloadFile.mock.calls).toMatchObject([
    [
      'Timesheet 2027-02 Mathematics.xlsx',
      { url: `${API_URL}/timesheet/workbook?month=2027-02&unitId=unit-1` },
    ],
  ]);
});

test('a lecturer is told that they have no access', async () => {
  device.api.setReply('GET /me', buildAccount());
  await renderApp(device, '/timesheet');
  expect(await screen.findByText('You do not have access to this.')).toBeOnTheScreen();
});
