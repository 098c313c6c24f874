import { expect, test } from 'vitest';

import { createAttendanceRecord } from '../factories/attendance.ts';
import { createHoliday } from '../factories/calendar.ts';
import { createStaff } from '../factories/staff.ts';
import { setUpTestServer } from '../support/server.ts';
import { fetchRecords, sendCheckIn } from './calls.ts';

const server = setUpTestServer();

test('the counts cover only the requested month', async () => {
  const lecturer = await createStaff(server.database);
  for (const [date, status] of [
    ['2027-02-28', 'late'],
    ['2027-03-01', 'present'],
    ['2027-03-31', 'late'],
    ['2027-04-01', 'missing'],
  ]) {
    await createAttendanceRecord(server.database, { staffId: lecturer.id, date, status });
  }
  const api = await server.signIn(lecturer);
  const { body } = await api.get('/attendance?month=2027-03');
  expect(body.counts).toEqual({ present: 1, late: 1, missing: 0, leave: 0, holiday: 0 });
});

test("the month omits a colleague's records", async () => {
  const colleague = await createStaff(server.database);
  await sendCheckIn(await server.signIn(colleague));
  const api = await server.signIn(await createStaff(server.database, { unitId: colleague.unitId }));
  expect(await fetchRecords(api)).toEqual([]);
});

test('the month classifies each calendar day', async () => {
  await createHoliday(server.database, { date: '2027-03-05', name: 'Foundation Day' });
  const api = await server.signIn(await createStaff(server.database));
  const { body } = await api.get('/attendance?month=2027-03');
  expect(body.days.slice(3, 6)).toMatchObject([
    { date: '2027-03-04', dayType: 'working', holidayName: null },
    { date: '2027-03-05', dayType: 'holiday', holidayName: 'Foundation Day' },
    { date: '2027-03-06', dayType: 'rest', holidayName: null },
  ]);
});

test("Home returns today's record", async () => {
  const api = await server.signIn(await createStaff(server.database));
  const checkIn = await sendCheckIn(api);
  expect((await api.get('/home')).body.attendance.record).toEqual(checkIn.body);
});

test('Home has no record on the morning after a forgotten check-out', async () => {
  const api = await server.signIn(await createStaff(server.database));
  await sendCheckIn(api);
  server.setTime('2027-03-02 06:30');
  const { body } = await api.get('/home');
  expect(body.attendance).toMatchObject({
    date: '2027-03-02',
    record: null,
    lateThreshold: '07:30',
  });
});

test('Home has no late threshold on a rest day', async () => {
  const api = await server.signIn(await createStaff(server.database));
  server.setTime('2027-03-07 09:00');
  expect((await api.get('/home')).body.attendance).toMatchObject({
    dayType: 'rest',
    lateThreshold: null,
  });
});
