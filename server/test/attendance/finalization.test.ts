import { beforeEach, describe, expect, test } from 'vitest';

import { startWorker } from '../../src/worker.ts';
import { createHoliday } from '../factories/calendar.ts';
import { createHrAdmin, createStaff, updateStaffRow, updateUnitRow } from '../factories/staff.ts';
import { setUpTestServer } from '../support/server.ts';
import { getIsoInstant } from '../support/time.ts';
import { fetchRecord, fetchRecords, finalizeDaysAt, sendCheckIn, sendCheckOut } from './calls.ts';

const server = setUpTestServer();
let lecturer;
let api;

beforeEach(async () => {
  lecturer = await createStaff(server.database);
  await updateUnitRow(server.database, lecturer.unitId, { workdayEndTime: '16:30' });
  api = await server.signIn(lecturer);
});

async function recordFirstOfMarch(checkInTime, checkOutTime) {
  server.setTime(`2027-03-01 ${checkInTime}`);
  await sendCheckIn(api);
  if (!checkOutTime) return;
  server.setTime(`2027-03-01 ${checkOutTime}`);
  await sendCheckOut(api);
}

async function fetchRecordDates() {
  return (await fetchRecords(api)).map(({ date }) => date);
}

describe('finalizeAttendanceDays', () => {
  test.each([
    ['07:10', '16:30', 'present', null],
    ['07:10', '16:29', 'missing', 'early_leave'],
    ['07:10', null, 'missing', 'no_check_out'],
    ['07:50', null, 'late', null],
  ])('in at %s and out at %s ends as %s (%s)', async (checkIn, checkOut, status, missingReason) => {
    await recordFirstOfMarch(checkIn, checkOut);
    await finalizeDaysAt(server, '2027-03-02 00:05');
    expect(await fetchRecords(api)).toMatchObject([{ status, missingReason }]);
  });

  test('a required day without a check-in is missing', async () => {
    await finalizeDaysAt(server, '2027-03-02 00:05');
    expect(await fetchRecords(api)).toMatchObject([
      { status: 'missing', missingReason: 'no_check_in' },
    ]);
  });

  test('a day that has not ended is not written', async () => {
    await finalizeDaysAt(server, '2027-03-01 23:59');
    expect(await fetchRecords(api)).toEqual([]);
  });

  test('a holiday is written as holiday', async () => {
    await createHoliday(server.database, { date: '2027-03-01' });
    await finalizeDaysAt(server, '2027-03-02 00:05');
    expect(await fetchRecords(api)).toMatchObject([{ status: 'holiday' }]);
  });

  test('catching up after downtime writes the working days from startDate', async () => {
    await updateStaffRow(server.database, lecturer.id, { startDate: '2027-03-04' });
    await finalizeDaysAt(server, '2027-03-09 10:00');
    expect(await fetchRecordDates()).toEqual(['2027-03-04', '2027-03-05', '2027-03-08']);
  });

  test('days after deactivationDate are not written', async () => {
    await updateStaffRow(server.database, lecturer.id, { deactivationDate: '2027-03-02' });
    await finalizeDaysAt(server, '2027-03-09 10:00');
    expect(await fetchRecordDates()).toEqual(['2027-03-01', '2027-03-02']);
  });

  test('concurrent runs write each day once', async () => {
    await Promise.all([
      finalizeDaysAt(server, '2027-03-03 00:05'),
      finalizeDaysAt(server, '2027-03-03 00:05'),
    ]);
    expect(await fetchRecordDates()).toEqual(['2027-03-01', '2027-03-02']);
  });

  test("a change of the unit's times after the check-in does not change the day", async () => {
    await recordFirstOfMarch('07:20', '16:45');
    await updateUnitRow(server.database, lecturer.unitId, {
      lateThreshold: '07:00',
      workdayEndTime: '17:00',
    });
    await finalizeDaysAt(server, '2027-03-02 00:05');
    expect(await fetchRecords(api)).toMatchObject([{ status: 'present' }]);
  });

  test('the worker runs it at start-up', async ({ onTestFinished }) => {
    server.setTime('2027-03-02 00:05');
    const worker = await startWorker(server.context);
    onTestFinished(() => worker.stop());
    await expect.poll(fetchRecordDates, { timeout: 30_000 }).toEqual(['2027-03-01']);
  });
});

describe('a queued check that arrives after the day was written', () => {
  test('a check-in is accepted with its own time', async () => {
    await finalizeDaysAt(server, '2027-03-02 00:30');
    const { body } = await sendCheckIn(api, { capturedAt: getIsoInstant('2027-03-01 13:00') });
    expect(body).toMatchObject({
      checkIn: getIsoInstant('2027-03-01 13:00'),
      status: 'late',
      missingReason: null,
    });
  });

  test('a check-out turns the day from missing to present', async () => {
    await recordFirstOfMarch('07:10');
    await finalizeDaysAt(server, '2027-03-02 00:30');
    const { body } = await sendCheckOut(api, { capturedAt: getIsoInstant('2027-03-01 17:00') });
    expect(body).toMatchObject({ status: 'present', missingReason: null });
  });
});

describe('a change of the holiday list', () => {
  let hrApi;

  beforeEach(async () => {
    hrApi = await server.signIn(await createHrAdmin(server.database));
  });

  test('a new holiday replaces a missing day', async () => {
    await finalizeDaysAt(server, '2027-03-02 08:00');
    await hrApi.post('/holidays', { date: '2027-03-01', name: 'Storm closure' });
    await server.runJobs();
    expect(await fetchRecords(api)).toMatchObject([{ status: 'holiday', missingReason: null }]);
  });

  test('a new holiday turns a late day into present', async () => {
    await recordFirstOfMarch('09:00');
    await hrApi.post('/holidays', { date: '2027-03-01', name: 'Storm closure' });
    await server.runJobs();
    expect(await fetchRecords(api)).toMatchObject([{ status: 'present' }]);
  });

  test('moving a holiday recomputes both dates', async () => {
    const holiday = await createHoliday(server.database, { date: '2027-03-01' });
    await finalizeDaysAt(server, '2027-03-03 08:00');
    await hrApi.patch(`/holidays/${holiday.id}`, { date: '2027-03-02' });
    await server.runJobs();
    expect(await fetchRecords(api)).toMatchObject([{ status: 'missing' }, { status: 'holiday' }]);
  });

  test('removing a declared working day removes its missing record', async () => {
    const saturday = await createHoliday(server.database, {
      date: '2027-03-06',
      isWorkingDay: true,
    });
    await finalizeDaysAt(server, '2027-03-07 08:00');
    await hrApi.delete(`/holidays/${saturday.id}`);
    await server.runJobs();
    expect(await fetchRecord(api, '2027-03-06')).toBeUndefined();
  });
});
