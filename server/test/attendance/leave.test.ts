import { expect, test } from 'vitest';

import { finalizeAttendanceDays } from '../../src/domains/attendance/recompute-service.ts';
import { buildLeaveBody } from '../factories/request.ts';
import { updateUnitRow } from '../factories/staff.ts';
import { setUpUnit, submitAndApprove, submitRequest } from '../request/calls.ts';
import { setUpTestServer } from '../support/server.ts';
import { fetchDay, fetchRecord, fetchRecords, sendCheckIn, sendCheckOut } from './calls.ts';

const server = setUpTestServer();
const { members, clients } = setUpUnit(server);

const TODAY = '2027-03-01';
const MORNING = { halfDay: true, halfDayPeriod: 'morning' };
const AFTERNOON = { halfDay: true, halfDayPeriod: 'afternoon' };
const ARRIVE_AT_NINE = { leaveType: 'arrive_late', time: '09:00' };
const LEAVE_AT_THREE = { leaveType: 'leave_early', time: '15:00' };

const approveLeave = (fields = {}) =>
  submitAndApprove(clients, buildLeaveBody({ from: TODAY, ...fields }));
const fetchStatus = async (date = TODAY) => (await fetchRecord(clients.lecturer, date))?.status;

async function finalizeToday() {
  server.setTime('2027-03-02 00:15');
  await finalizeAttendanceDays(server.context);
}

test('approved future leave is in History on its working days', async () => {
  await approveLeave({ from: '2027-03-05', to: '2027-03-08' });
  expect(await fetchRecords(clients.lecturer)).toMatchObject([
    { date: '2027-03-05', status: 'leave' },
    { date: '2027-03-08', status: 'leave' },
  ]);
});

test('History names the leave type', async () => {
  await approveLeave({ leaveType: 'official_business' });
  expect((await fetchDay(clients.lecturer, TODAY)).leaves).toMatchObject([
    { leaveTypeName: 'Official business' },
  ]);
});

test('leave approved afterwards replaces a missing day', async () => {
  await finalizeToday();
  await approveLeave({ leaveType: 'sick' });
  expect(await fetchStatus()).toBe('leave');
});

test('pending leave does not excuse a day', async () => {
  await submitRequest(clients.lecturer, buildLeaveBody({ from: TODAY }));
  await finalizeToday();
  expect(await fetchStatus()).toBe('missing');
});

test('an approval that is concurrent with the day-close job leaves the day as leave', async () => {
  server.setTime('2027-03-02 00:15');
  await Promise.all([approveLeave(), finalizeAttendanceDays(server.context)]);
  expect(await fetchStatus()).toBe('leave');
});

test('two half days cover the whole day', async () => {
  await approveLeave(MORNING);
  await approveLeave({ ...AFTERNOON, leaveType: 'official_business' });
  expect(await fetchStatus()).toBe('leave');
});

test('half a day of leave without a check-in is missing', async () => {
  await approveLeave(MORNING);
  await finalizeToday();
  expect(await fetchStatus()).toBe('missing');
});

test.each([
  [MORNING, '12:55', 'present'],
  [MORNING, '13:01', 'late'],
  [ARRIVE_AT_NINE, '09:00', 'present'],
  [ARRIVE_AT_NINE, '09:01', 'late'],
  [{}, '15:00', 'present'],
])('with leave %j, a check-in at %s is %s', async (fields, time, expectedStatus) => {
  await approveLeave(fields);
  server.setTime(`${TODAY} ${time}`);
  expect((await sendCheckIn(clients.lecturer)).body.status).toBe(expectedStatus);
});

test.each([
  [AFTERNOON, '11:30', 'present'],
  [AFTERNOON, '11:29', 'missing'],
  [LEAVE_AT_THREE, '15:00', 'present'],
  [LEAVE_AT_THREE, '14:59', 'missing'],
])('with leave %j, a check-out at %s is %s', async (fields, time, expectedStatus) => {
  await updateUnitRow(server.database, members.lecturer.unitId, { workdayEndTime: '16:30' });
  await approveLeave(fields);
  await sendCheckIn(clients.lecturer);
  server.setTime(`${TODAY} ${time}`);
  await sendCheckOut(clients.lecturer);
  await finalizeToday();
  expect(await fetchStatus()).toBe(expectedStatus);
});

test('a permission approved after a late check-in makes the day present', async () => {
  server.setTime(`${TODAY} 08:40`);
  await sendCheckIn(clients.lecturer);
  await approveLeave(ARRIVE_AT_NINE);
  expect(await fetchStatus()).toBe('present');
});

test.each([
  ['2027-03-05', false, 'holiday'],
  ['2027-03-06', true, 'leave'],
])(
  'listing %s within future leave with isWorkingDay %s makes it %s',
  async (date, isWorkingDay, expectedStatus) => {
    await approveLeave({ from: '2027-03-05', to: '2027-03-08' });
    await clients.hrAdmin.post('/holidays', { date, name: 'Calendar change', isWorkingDay });
    await server.runJobs();
    expect(await fetchStatus(date)).toBe(expectedStatus);
  },
);
