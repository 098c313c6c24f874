import { finalizeAttendanceDays } from '../server/src/domains/attendance/recompute-service.ts';
import { createAttendanceRecord } from '../server/test/factories/attendance.ts';
import {
  createHrAdmin,
  createStaff,
  createUnit,
  createUnitHead,
  getPositionAtDistance,
  updateUnitRow,
} from '../server/test/factories/staff.ts';
import { createSemester, createTeachingSession } from '../server/test/factories/teaching.ts';
import { parseCampusTime } from '../server/test/support/time.ts';
import { expect, getButton, getVisibleText, test } from './support/fixtures.ts';
import { getRadio, getTextbox } from './support/forms.ts';

let unitId;
let lecturer;
let hrAdmin;

test.beforeEach(async ({ server: { database } }) => {
  unitId = (await createUnit(database, { name: 'Physics' })).id;
  lecturer = await createStaff(database, { unitId, fullName: 'Ngô Thanh Mai' });
  hrAdmin = await createHrAdmin(database);
});

test('after HR switches a unit to the timetable, 12:15 for a 12:30 class is present', async ({
  server,
  openApp,
}) => {
  await createTeachingSession(server.database, {
    staffId: lecturer.id,
    semesterId: (await createSemester(server.database)).id,
    startsAt: parseCampusTime('2027-03-01 12:30'),
    room: 'A1-305',
  });
  server.setTime('2027-03-01 12:15');
  const hrPage = await openApp(hrAdmin, `/admin/units/${unitId}/edit`);
  await getRadio(hrPage, 'The timetable').click();
  await getButton(hrPage, 'Save').click();
  await expect(hrPage.getByRole('status')).toBeVisible();

  const page = await openApp(lecturer);
  await expect(getVisibleText(page, 'First class 12:30 · A1-305')).toBeVisible();
  await getButton(page, 'Check in').click();
  await expect(getVisibleText(page, /^Present$/)).toBeVisible();
});

test('a day without classes needs no check-in in timetable mode', async ({ server, openApp }) => {
  await updateUnitRow(server.database, unitId, { attendanceMode: 'timetable' });
  await expect(getVisibleText(await openApp(lecturer), 'No check-in needed today')).toBeVisible();
});

test('an offline check-in at a campus that HR added is recorded with its name', async ({
  context,
  openApp,
}) => {
  const { lat, lng } = getPositionAtDistance(1050);
  const hrPage = await openApp(hrAdmin, `/admin/units/${unitId}/edit`);
  await getButton(hrPage, 'Add campus').click();
  const sheet = hrPage.getByRole('dialog');
  await getTextbox(sheet, 'Name').fill('North campus');
  await getTextbox(sheet, 'Campus point').fill(`${lat.toFixed(6)}, ${lng}`);
  await getButton(sheet, 'Save').click();
  await expect(sheet).toBeHidden();
  await getButton(hrPage, 'Save').click();
  await expect(hrPage.getByRole('heading', { name: 'Edit unit' })).toBeHidden();

  const page = await openApp(lecturer, '/attendance', { position: 'away' });
  await expect(getVisibleText(page, 'North campus · 50 m')).toBeVisible();
  await context.setOffline(true);
  await getButton(page, 'Check in').click();
  await expect(getVisibleText(page, 'Waiting to sync')).toBeVisible();
  await context.setOffline(false);
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(getButton(page, /North campus · Recorded offline/)).toBeVisible();
});

test('a head opens a late person and sees both times of their offline check-in', async ({
  server,
  openApp,
}) => {
  await createAttendanceRecord(server.database, {
    staffId: lecturer.id,
    date: '2027-03-01',
    status: 'late',
    flags: ['offline'],
    checkIn: parseCampusTime('2027-03-01 07:50'),
    checkInReceivedAt: parseCampusTime('2027-03-01 09:10'),
  });
  server.setTime('2027-03-01 10:00');
  const page = await openApp(await createUnitHead(server.database, { unitId }), '/unit-today');
  await page.getByRole('checkbox', { name: 'Late: 1' }).click();
  await getButton(page, /Ngô Thanh Mai/).click();
  await getButton(page, /Late · 07:50/).click();
  await expect(page.getByRole('dialog')).toContainText(/Phone time.*07:50.*Check-in synced.*09:10/);
  await expect(getButton(page, 'Correct this day')).toBeHidden();
});

test('HR corrects a missing day, and the person opens the reason from their notification', async ({
  server,
  openApp,
}) => {
  server.setTime('2027-03-02 09:00');
  await finalizeAttendanceDays(server.context);
  const hrPage = await openApp(hrAdmin, '/unit-today');
  for (const name of [
    'Change unit',
    'Physics',
    /Ngô Thanh Mai/,
    /Missing · No check-in/,
    'Correct this day',
  ]) {
    await getButton(hrPage, name).click();
  }
  await getTextbox(hrPage, 'Reason').fill('Invigilated all day');
  await getButton(hrPage, 'Save').click();
  await expect(getButton(hrPage, /Present · Corrected by HR/)).toBeVisible();

  const page = await openApp(lecturer, '/notifications');
  await getButton(page, /HR marked 1 Mar as present/).click();
  await expect(page.getByRole('dialog')).toContainText('Invigilated all day');
});
