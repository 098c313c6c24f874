import { expect, test } from 'vitest';

import { getMonthRange, getWeekday, listDates } from '../../src/core/dates.ts';
import { finalizeAttendanceDays } from '../../src/domains/attendance/recompute-service.ts';
import { sendCheckIn, sendCheckOut } from '../attendance/calls.ts';
import { createHoliday } from '../factories/calendar.ts';
import { buildExplanationBody, buildLeaveBody, buildOvertimeBody } from '../factories/request.ts';
import { createHrAdmin, createStaff } from '../factories/staff.ts';
import { createSemester, createTeachingSession } from '../factories/teaching.ts';
import { submitAndApprove } from '../request/calls.ts';
import { setUpTestServer } from '../support/server.ts';
import { parseCampusTime } from '../support/time.ts';
import { listDayCodes, readWorkbook } from './workbook.ts';

// March 2027 has 23 weekdays. Wednesday 10 is a holiday, which leaves 22 working days.
//
// Ánh is on time on every working day except:
//    2      late                                        worked, 1 late arrival, unexplained
//    3      no check-in                                 absent, unexplained
//    4      no check-out                                incomplete, unexplained
//    5      no check-in; HR corrects it to present      worked
//    8      annual leave in the morning, in at 12:55    0.5 leave, 0.5 worked
//    9      late; explanation with 2 hours approved     worked, 2 added hours
//    15-19  annual leave, cancelled from the 18th       3 leave, 2 worked
//    22     sick leave                                  1 leave
//    23     official business                           1 day, which uses no leave
//    31     personal leave that is still pending        worked, 1 pending request
// She also checks in on Saturday 13, which is 1 extra day.
//
//    Required   22 - 3.5 annual - 1 sick - 1 business = 16.5
//    Worked     16.5 - 1 absent - 1 incomplete = 14.5
//    History    5 leave, 2 missing, 1 late, 1 holiday, 22 - 5 - 2 - 1 + Saturday = 15 present
//    Balance    12 - 3.5 = 8.5 annual days left; 3.5 + 1 = 4.5 leave days in the semester
//    Overtime   2 hours on Thursday 11, 4.5 on Saturday 13, 3 on the holiday
//    Teaching   2-hour classes on 1, 3, 5, 16 and 18; not held on 3 (absent) or 16 (leave) = 6
//
// Bình joins on Wednesday 17 and is always on time: 3 + 5 + 3 = 11 required and worked days.

const ORDINARY_TIMES = ['07:20', '17:00'];
const ANH_TIMES_BY_DAY = {
  2: ['07:45', '17:00'],
  3: [],
  4: ['07:20'],
  5: [],
  8: ['12:55', '17:00'],
  9: ['08:10', '17:00'],
  13: ['08:00', '12:30'],
  15: [],
  16: [],
  17: [],
  22: [],
  23: [],
};

const server = setUpTestServer();

async function recordDay(api, date, [checkInTime, checkOutTime]) {
  for (const [time, sendCheck] of [
    [checkInTime, sendCheckIn],
    [checkOutTime, sendCheckOut],
  ]) {
    if (!time) continue;
    server.setTime(`${date} ${time}`);
    expect((await sendCheck(api)).status).toBeLessThan(300);
  }
}

async function recordAttendance(anhApi, binhApi) {
  for (const [index, date] of listDates(getMonthRange('2027-03')).entries()) {
    const times = getWeekday(date) <= 5 && date !== '2027-03-10' ? ORDINARY_TIMES : [];
    await recordDay(anhApi, date, ANH_TIMES_BY_DAY[index + 1] ?? times);
    if (date >= '2027-03-17') await recordDay(binhApi, date, times);
  }
  server.setTime('2027-04-01 09:00');
  await finalizeAttendanceDays(server.context);
}

async function runMonth() {
  const { database } = server;
  const anh = await createStaff(database, { staffCode: '007', fullName: 'Trần Thị Ánh' });
  const { unitId } = anh;
  const binh = await createStaff(database, { unitId, staffCode: '012', startDate: '2027-03-17' });
  const anhApi = await server.signIn(anh);
  const binhApi = await server.signIn(binh);
  const hrApi = await server.signIn(await createHrAdmin(database));
  await createHoliday(database, { date: '2027-03-10' });
  const { id: semesterId } = await createSemester(database);
  for (const day of ['01', '03', '05', '16', '18']) {
    const startsAt = parseCampusTime(`2027-03-${day} 13:00`);
    await createTeachingSession(database, { staffId: anh.id, semesterId, startsAt });
  }

  const clients = { lecturer: anhApi, head: hrApi };
  const morning = { halfDay: true, halfDayPeriod: 'morning' };
  await submitAndApprove(clients, buildLeaveBody({ from: '2027-03-08', ...morning }));
  await submitAndApprove(clients, buildLeaveBody({ from: '2027-03-22', leaveType: 'sick' }));
  await submitAndApprove(
    clients,
    buildLeaveBody({ from: '2027-03-23', leaveType: 'official_business' }),
  );
  const { id: leaveRequestId } = await submitAndApprove(
    clients,
    buildLeaveBody({ from: '2027-03-15', to: '2027-03-19' }),
  );
  await submitAndApprove(clients, {
    kind: 'leave_cancellation',
    payload: { leaveRequestId, from: '2027-03-18' },
  });
  await anhApi.post('/requests', buildLeaveBody({ from: '2027-03-31', leaveType: 'personal' }));
  await submitAndApprove(
    clients,
    buildOvertimeBody({ date: '2027-03-10', start: '08:00', end: '11:00' }),
  );
  await submitAndApprove(
    clients,
    buildOvertimeBody({ date: '2027-03-11', start: '18:00', end: '20:00' }),
  );
  await submitAndApprove(
    clients,
    buildOvertimeBody({ date: '2027-03-13', start: '08:00', end: '12:30' }),
  );

  await recordAttendance(anhApi, binhApi);

  const addedWork = { addedWorkDate: '2027-03-09', addedWorkHours: 2 };
  await submitAndApprove(
    clients,
    buildExplanationBody({ date: '2027-03-09', issue: 'late', ...addedWork }),
  );
  await hrApi.put(`/staff/${anh.id}/attendance/2027-03-05/correction`, {
    status: 'present',
    reason: 'Invigilated an exam off campus',
  });
  return { anhApi, binhApi, hrApi, unitId, semesterId };
}

test('the workbook, the screen, History, the balance and the overview agree on a month', async () => {
  const { anhApi, binhApi, hrApi, unitId, semesterId } = await runMonth();

  const { sheets } = await readWorkbook(hrApi, { month: '2027-03', unitId });
  expect(sheets.Days.map((row) => listDayCodes(row).join(' '))).toEqual([
    'X L A I X · · X/AL X H X X E · AL AL AL X X · · SL OB X X X · · X X X',
    '· · · · · · · · · · · · · · · · X X X · · X X X X X · · X X X',
  ]);
  expect(sheets.Summary).toMatchObject([
    {
      'Staff code': '007',
      'Required days': 16.5,
      'Worked days': 14.5,
      'Absent days': 1,
      'Incomplete days': 1,
      'Late arrivals': 1,
      'Extra days': 1,
      'Annual leave': 3.5,
      'Sick leave': 1,
      'Personal leave': 0,
      'Official business': 1,
      'Added hours': 2,
      'Overtime hours, working days': 2,
      'Overtime hours, rest days': 4.5,
      'Overtime hours, holidays': 3,
      'Teaching hours': 6,
      'Unexplained days': 3,
      'Pending requests': 1,
    },
    { 'Staff code': '012', 'Required days': 11, 'Worked days': 11, 'Absent days': 0 },
  ]);

  const query = `month=2027-03&unitId=${unitId}`;
  expect((await hrApi.get(`/timesheet?${query}&filter=open`)).body.items).toMatchObject([
    { staffCode: '007', requiredDays: 16.5, workedDays: 14.5, teachingHours: 6 },
  ]);
  expect((await hrApi.get(`/timesheet/summary?${query}`)).body).toEqual({
    staffCount: 2,
    openStaffCount: 1,
    unexplainedDayCount: 3,
    pendingRequestCount: 1,
  });

  const { body: history } = await anhApi.get('/attendance?month=2027-03');
  expect(history.counts).toEqual({ present: 15, late: 1, missing: 2, leave: 5, holiday: 1 });
  expect(history.days.filter(({ canExplain }) => canExplain)).toHaveLength(3);
  expect(history.days.filter(({ addedWorkHours }) => addedWorkHours > 0)).toMatchObject([
    { date: '2027-03-09', addedWorkHours: 2 },
  ]);
  const { body: binhHistory } = await binhApi.get('/attendance?month=2027-03');
  expect(binhHistory.counts).toEqual({ present: 11, late: 0, missing: 0, leave: 0, holiday: 0 });

  expect((await anhApi.get('/leave-balances')).body.items).toMatchObject([
    { leaveType: 'annual', usedDays: 3.5, remainingDays: 8.5 },
    { leaveType: 'sick', usedDays: 1 },
    { leaveType: 'personal', usedDays: 0, pendingDays: 1 },
  ]);
  expect((await anhApi.get(`/semesters/${semesterId}/overview`)).body).toMatchObject({
    doneHours: 6,
    leaveDaysUsed: 4.5,
  });
});
