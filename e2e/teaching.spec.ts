import { randomUUID } from 'node:crypto';

import { createHrAdmin, createStaff } from '../server/test/factories/staff.ts';
import { createSemester, createTeachingSession } from '../server/test/factories/teaching.ts';
import { parseCampusTime } from '../server/test/support/time.ts';
import { expect, getButton, getVisibleText, test } from './support/fixtures.ts';
import { getRadio, getTextbox, pickDateOrTime } from './support/forms.ts';

let lecturer;
let hrAdmin;

// The lecturer teaches Calculus I on three Mondays, of which the first is past.
test.beforeEach(async ({ server: { database } }) => {
  lecturer = await createStaff(database, { fullName: 'Trần Thị Ánh' });
  hrAdmin = await createHrAdmin(database);
  const semester = await createSemester(database, { name: 'Spring' });
  const series = { staffId: lecturer.id, semesterId: semester.id, seriesId: randomUUID() };
  for (const date of ['2027-02-22', '2027-03-01', '2027-03-08']) {
    await createTeachingSession(database, {
      ...series,
      startsAt: parseCampusTime(`${date} 09:00`),
    });
  }
});

async function fillClashingSeries(page) {
  await getButton(page, 'Add class').click();
  await getButton(page, /^Lecturer:/).click();
  await getButton(page.getByRole('dialog'), /Trần Thị Ánh/).click();
  await getTextbox(page, 'Course').fill('Linear Algebra');
  await pickDateOrTime(page, 'Starts', '10:00');
  await pickDateOrTime(page, 'Ends', '11:30');
  await page.getByRole('switch', { name: 'Repeat every week' }).click();
}

test("a series saved despite a clash is on the lecturer's schedule at campus time", async ({
  openApp,
}) => {
  const hrPage = await openApp(hrAdmin, '/admin/timetable');
  await fillClashingSeries(hrPage);
  await getButton(hrPage, 'Add class').click();
  await expect(hrPage.getByRole('alertdialog')).toContainText('Trần Thị Ánh teaches Calculus I');
  await getButton(hrPage, 'Save anyway').click();
  await expect(hrPage.getByRole('status')).toHaveText('17 classes added');

  const page = await openApp(lecturer, '/schedule');
  await expect(getButton(page, /^Linear Algebra 10:00–11:30/)).toBeVisible();
});

test('the form still guards its input after a clash warning is declined', async ({ openApp }) => {
  const page = await openApp(hrAdmin, '/admin/timetable');
  await fillClashingSeries(page);
  await getButton(page, 'Add class').click();
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Close').click();
  await expect(page.getByRole('alertdialog')).toContainText('Discard your changes?');
});

test('HR changes the room of a class and all that follow', async ({ openApp }) => {
  const page = await openApp(hrAdmin, '/admin/timetable');
  await getButton(page, /^Calculus I/)
    .first()
    .click();
  await getButton(page, 'Edit').click();
  await getRadio(page, 'This and 1 later class').click();
  await getTextbox(page, 'Room').fill('C3');
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Calculus I.*C3/)).toHaveCount(2);
});

test('HR removes a class and all that follow', async ({ openApp }) => {
  const page = await openApp(hrAdmin, '/admin/timetable');
  await getButton(page, /^Calculus I/)
    .first()
    .click();
  await getButton(page, 'Remove').click();
  await getButton(page, 'Remove this and 1 later class').click();
  await expect(getVisibleText(page, 'No upcoming classes')).toBeVisible();
});

test('HR adds a semester', async ({ openApp }) => {
  const page = await openApp(hrAdmin, '/admin/semesters');
  await getButton(page, 'Add semester').click();
  await getTextbox(page, 'Name').fill('Summer');
  await pickDateOrTime(page, 'First day', '2027-07-05');
  await pickDateOrTime(page, 'Last day', '2027-08-15');
  await getButton(page, 'Add semester').click();
  await expect(getButton(page, 'Summer 5 Jul – 15 Aug 2027 Upcoming')).toBeVisible();
});

test("the picker for a future semester's last day opens on its first day", async ({ openApp }) => {
  const page = await openApp(hrAdmin, '/admin/semesters/new');
  await pickDateOrTime(page, 'First day', '2027-07-05');
  await getButton(page, /^Last day: /).click();
  await expect(page.getByRole('dialog').locator('input')).toHaveValue('2027-07-05');
});

test("the picker for a new class's end opens at its start", async ({ openApp }) => {
  const page = await openApp(hrAdmin, '/admin/timetable/new');
  await pickDateOrTime(page, 'Starts', '13:00');
  await getButton(page, /^Ends: /).click();
  await expect(page.getByRole('dialog').locator('input')).toHaveValue('13:00');
});

test('HR deletes an empty semester', async ({ server, openApp }) => {
  await createSemester(server.database, { name: 'Summer' });
  const page = await openApp(hrAdmin, '/admin/semesters');
  await getButton(page, /^Summer/).click();
  await getTextbox(page, 'Name').fill('Unsaved name');
  await getButton(page, 'Delete semester').click();
  await getButton(page, 'Delete').click();
  await expect(getButton(page, /^(Spring|Summer)/)).toHaveText([/^Spring/]);
});

test('a class marked as not held leaves the hours done', async ({ openApp }) => {
  const page = await openApp(lecturer, '/schedule');
  await getButton(page, 'Previous week').click();
  await getButton(page, /^Calculus I.*Held/).click();
  await page.getByRole('switch', { name: 'Class was held' }).click();
  await expect(page.getByRole('switch')).not.toBeChecked();
  await getButton(page, 'Back').click();
  await getButton(page, 'Overview').click();
  await expect(page.getByText('0 of 6 h · 0 of 3 classes')).toBeVisible();
});
