import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';

import { teachingSessions } from '../../src/database/schema/teaching.ts';
import { applyTimetableChanges } from '../../src/domains/attendance/recompute-service.ts';
import { getStaffDay } from '../../src/domains/attendance/staff-day-repository.ts';
import { createHoliday } from '../factories/calendar.ts';
import { buildLeaveBody } from '../factories/request.ts';
import { createUnit, updateUnitRow } from '../factories/staff.ts';
import { createSemester, createTeachingSession } from '../factories/teaching.ts';
import { fetchItems, setUpUnit, submitAndApprove } from '../request/calls.ts';
import { setUpTestServer } from '../support/server.ts';
import { getIsoInstant, parseCampusTime } from '../support/time.ts';
import {
  addAndRemoveHoliday,
  fetchRecord,
  fetchRecords,
  finalizeDaysAt,
  sendCheckIn,
  sendCheckOut,
} from './calls.ts';

const server = setUpTestServer();
const { members, clients } = setUpUnit(server);

const TODAY = '2027-03-01';
const SATURDAY = '2027-03-06';
let semesterId;

const switchMode = (attendanceMode) =>
  clients.hrAdmin.patch(`/units/${members.lecturer.unitId}`, { attendanceMode });
const fetchToday = async (api = clients.lecturer) => (await api.get('/home')).body.attendance;
const fetchStatus = async (date = TODAY) => (await fetchRecord(clients.lecturer, date))?.status;
const finalizeToday = () => finalizeDaysAt(server, '2027-03-02 00:15');
const updateClass = ({ id }, values) =>
  server.database.update(teachingSessions).set(values).where(eq(teachingSessions.id, id));

function createClass(startTime, endTime, { date = TODAY, ...values } = {}) {
  return createTeachingSession(server.database, {
    staffId: members.lecturer.id,
    semesterId,
    startsAt: parseCampusTime(`${date} ${startTime}`),
    endsAt: parseCampusTime(`${date} ${endTime}`),
    ...values,
  });
}

function checkInAt(clockTime) {
  server.setTime(`${TODAY} ${clockTime}`);
  return sendCheckIn(clients.lecturer);
}

function checkOutAt(clockTime) {
  server.setTime(`${TODAY} ${clockTime}`);
  return sendCheckOut(clients.lecturer);
}

beforeEach(async () => {
  await updateUnitRow(server.database, members.lecturer.unitId, { attendanceMode: 'timetable' });
  semesterId = (await createSemester(server.database)).id;
});

describe('requirement', () => {
  test.each([
    ['12:15', '12:30', 'present'],
    ['12:30', '12:30', 'present'],
    ['12:31', '12:30', 'late'],
    ['07:25', '06:45', 'late'],
  ])('a check-in at %s for a class at %s is %s', async (checkInTime, startTime, expectedStatus) => {
    await createClass(startTime, '15:00');
    expect((await checkInAt(checkInTime)).body.status).toBe(expectedStatus);
  });

  test('the day spans its uncancelled classes', async () => {
    await createClass('06:45', '09:00', { cancelled: true });
    await createClass('15:00', '17:30');
    await createClass('12:30', '14:30', { room: 'A1-305' });
    await createClass('06:45', '09:00', { date: '2027-03-02' });
    expect(await fetchToday()).toMatchObject({
      attendanceMode: 'timetable',
      lateThreshold: '12:30',
      expectedEndTime: '17:30',
      firstClass: { startTime: '12:30', room: 'A1-305' },
    });
  });

  test('a day without classes is not missing', async () => {
    await finalizeToday();
    expect(await fetchRecords(clients.lecturer)).toEqual([]);
  });

  test('a check-in on a day without classes is present without a check-out', async () => {
    await checkInAt('10:00');
    await finalizeToday();
    expect(await fetchStatus()).toBe('present');
  });

  test('a check-out before the last class ends is an early leave', async () => {
    await createClass('12:30', '14:30');
    await checkInAt('12:15');
    await checkOutAt('14:00');
    await finalizeToday();
    expect((await fetchRecord(clients.lecturer, TODAY)).missingReason).toBe('early_leave');
  });

  test('a class makes a working day required, but not a rest day', async () => {
    await createClass('08:00', '11:00');
    await createClass('08:00', '11:00', { date: SATURDAY });
    await finalizeDaysAt(server, '2027-03-08 00:15');
    expect(await fetchRecords(clients.lecturer)).toMatchObject([
      { date: TODAY, status: 'missing', expectedStartTime: '08:00', expectedEndTime: '11:00' },
    ]);
  });

  test('a class does not make a holiday required', async () => {
    await createHoliday(server.database, { date: TODAY });
    await createClass('08:00', '11:00');
    await finalizeToday();
    expect(await fetchStatus()).toBe('holiday');
  });

  test('the requirement moves to whoever teaches the class', async () => {
    await updateClass(await createClass('12:30', '14:30'), { staffId: members.head.id });
    expect((await fetchToday()).lateThreshold).toBeNull();
    expect((await fetchToday(clients.head)).lateThreshold).toBe('12:30');
  });
});

describe('leave', () => {
  test.each([
    [{ halfDay: true, halfDayPeriod: 'morning' }, '15:00', '17:00'],
    [{ halfDay: true, halfDayPeriod: 'afternoon' }, '08:00', '10:00'],
    [{ leaveType: 'arrive_late', time: '09:00' }, '09:00', '17:00'],
    [{ leaveType: 'leave_early', time: '16:00' }, '08:00', '16:00'],
    [{}, null, null],
  ])('%j leaves the classes from %s to %s', async (fields, lateThreshold, expectedEndTime) => {
    await submitAndApprove(clients, buildLeaveBody({ from: TODAY, ...fields }));
    await createClass('08:00', '10:00');
    await createClass('15:00', '17:00');
    expect(await fetchToday()).toMatchObject({ lateThreshold, expectedEndTime });
  });

  test('a morning off that covers the only class leaves nothing required', async () => {
    await createClass('08:00', '10:00');
    await submitAndApprove(
      clients,
      buildLeaveBody({ from: TODAY, halfDay: true, halfDayPeriod: 'morning' }),
    );
    await finalizeToday();
    expect(await fetchRecords(clients.lecturer)).toEqual([]);
  });

  test('a whole day off that cancels a class is leave', async () => {
    await createClass('08:00', '10:00');
    await submitAndApprove(clients, buildLeaveBody({ from: TODAY }));
    await finalizeToday();
    expect(await fetchStatus()).toBe('leave');
  });

  test('a whole day off is leave even without classes, as the balance counts it', async () => {
    await submitAndApprove(clients, buildLeaveBody({ from: TODAY }));
    await finalizeToday();
    expect(await fetchStatus()).toBe('leave');
  });
});

describe('later changes', () => {
  test('a late check-in becomes present when its class is cancelled that day', async () => {
    const earlyClass = await createClass('06:45', '09:00');
    await createClass('12:30', '14:30');
    await checkInAt('12:15');
    await updateClass(earlyClass, { cancelled: true });
    await applyTimetableChanges(server.context);
    expect(await fetchStatus()).toBe('present');
  });

  test('a day keeps the mode of its check-in', async () => {
    await createClass('12:30', '14:30');
    await checkInAt('12:15');
    await switchMode('fixed');
    await checkOutAt('14:35');
    await finalizeToday();
    expect(await fetchStatus()).toBe('present');
  });

  test.each([
    ['a switch to fixed mode', () => switchMode('fixed')],
    ['a class added to it', () => createClass('08:00', '10:00')],
    [
      'a move to a fixed unit',
      async () =>
        clients.hrAdmin.patch(`/staff/${members.lecturer.id}`, {
          unitId: (await createUnit(server.database)).id,
        }),
    ],
  ])('an ended day without classes stays not required after %s', async (_name, applyChange) => {
    await finalizeToday();
    await applyChange();
    await addAndRemoveHoliday(server, clients.hrAdmin, TODAY);
    expect(await fetchRecords(clients.lecturer)).toEqual([]);
  });

  test.each([
    ['before', '2027-03-01 07:00'],
    ['after', '2027-03-02 00:15'],
  ])(
    'cancelling leave approved %s the day ended requires its class again',
    async (_name, approvalTime) => {
      await createClass('08:00', '10:00');
      await finalizeDaysAt(server, approvalTime);
      const leave = await submitAndApprove(clients, buildLeaveBody({ from: TODAY }));
      await finalizeToday();
      await createClass('13:00', '15:00');
      await submitAndApprove(clients, {
        kind: 'leave_cancellation',
        payload: { leaveRequestId: leave.id, reason: 'Entered by mistake' },
      });
      expect(await fetchStatus()).toBe('missing');
      const [session] = await fetchItems(clients.lecturer, `/schedule?week=${TODAY}`);
      expect(session).toMatchObject({ status: 'no_check_in', held: false });
      const { classes } = await getStaffDay(server.database, members.lecturer.id, TODAY);
      expect(classes).toMatchObject([{ startTime: '08:00', endTime: '10:00' }]);
    },
  );

  test('a missing day stays missing after a switch to timetable mode', async () => {
    await switchMode('fixed');
    await finalizeToday();
    await switchMode('timetable');
    await addAndRemoveHoliday(server, clients.hrAdmin, TODAY);
    expect(await fetchStatus()).toBe('missing');
  });

  test("a queued check-in that arrives after midnight is judged by its day's classes", async () => {
    await createClass('18:00', '20:00');
    await finalizeToday();
    await sendCheckIn(clients.lecturer, { capturedAt: getIsoInstant(`${TODAY} 17:50`) });
    await sendCheckOut(clients.lecturer, { capturedAt: getIsoInstant(`${TODAY} 20:05`) });
    expect(await fetchStatus()).toBe('present');
  });
});
