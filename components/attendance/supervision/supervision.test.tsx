import { screen } from '@testing-library/react-native';

import { createTestDevice } from '@/testing/createTestDevice';
import { buildAttendancePeriod, buildAttendanceRecord } from '@/testing/fixtures/attendance';
import { pressControl, renderApp } from '@/testing/renderApp';

const YEN = { id: 'staff-1', fullName: 'Lê Hoàng Yến', avatarPath: null };
const TUAN = { id: 'staff-2', fullName: 'Bùi Anh Tuấn', avatarPath: null };
const WORKING_DAY = { dayType: 'working', holidayName: null };
const UNIT_TODAY = {
  ...WORKING_DAY,
  date: '2027-03-01',
  unit: { id: 'unit-1', name: 'Mathematics' },
  counts: { in: 1, late: 0, away: 0, not_in: 1, not_required: 0 },
  items: [
    {
      person: YEN,
      presence: 'in',
      lateThreshold: '07:30',
      leaves: [],
      record: buildAttendanceRecord(),
    },
    { person: TUAN, presence: 'not_in', lateThreshold: '12:30', leaves: [], record: null },
  ],
  upcomingDays: [{ ...WORKING_DAY, date: '2027-03-02', awayCount: 1 }],
  upcomingLeaves: [
    {
      requestId: 'request-1',
      person: YEN,
      leaveTypeName: 'Study leave',
      halfDayPeriod: 'morning',
      time: null,
      from: '2027-03-02',
      to: '2027-03-02',
    },
  ],
};

async function renderRoute(route, replies) {
  const device = await createTestDevice();
  for (const [call, reply] of Object.entries(replies)) device.api.setReply(call, reply);
  await renderApp(device, route);
  return device;
}

test('a counter filters the people', async () => {
  await renderRoute('/unit-today', { 'GET /attendance/unit-today': UNIT_TODAY });
  await pressControl('Not in: 1', 'checkbox');
  expect(await screen.findByText('Due by 12:30')).toBeOnTheScreen();
  expect(screen.queryByText(YEN.fullName)).toBeNull();
});

test('the next 14 days name the leave', async () => {
  await renderRoute('/unit-today', { 'GET /attendance/unit-today': UNIT_TODAY });
  await pressControl('Next 14 days', 'tab');
  expect(await screen.findByText('Study leave · Morning')).toBeOnTheScreen();
});

test('a correction without a reason is not sent', async () => {
  const { api } = await renderRoute('/unit-today/staff-1', {
    'GET /staff/staff-1/attendance': buildAttendancePeriod({
      person: YEN,
      unitName: 'Mathematics',
      correctableDates: ['2027-03-01'],
    }),
  });
  await pressControl(/^Monday.*Working day/);
  await pressControl('Correct this day');
  await pressControl('Save');
  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(api.listRequests('PUT /staff/staff-1/attendance/2027-03-01/correction')).toEqual([]);
});
