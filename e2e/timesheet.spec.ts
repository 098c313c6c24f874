import { createAttendanceRecord } from '../server/test/factories/attendance.ts';
import { createHrAdmin, createStaff, createUnit } from '../server/test/factories/staff.ts';
import { expect, getButton, getVisibleText, test } from './support/fixtures.ts';

let page;
let lateLecturer;

test.beforeEach(async ({ server: { database }, openApp }) => {
  const { id: unitId } = await createUnit(database, { name: 'Physics' });
  lateLecturer = await createStaff(database, { unitId, fullName: 'Trần Thị Ánh' });
  await createStaff(database, { unitId, fullName: 'Lê Văn Bình' });
  await createAttendanceRecord(database, {
    staffId: lateLecturer.id,
    date: '2027-03-01',
    status: 'late',
  });
  page = await openApp(await createHrAdmin(database), '/timesheet');
  await page.getByText('2 of 3 people').waitFor();
});

async function selectUnit(name: string) {
  await getButton(page, 'Choose a unit').click();
  await getButton(page, name).click();
}

test('choosing a unit counts only its people', async () => {
  await selectUnit('Physics');
  await expect(page.getByText('1 of 2 people')).toBeVisible();
});

test('Still open lists only the person with an unexplained day', async () => {
  await page.getByRole('tab', { name: 'Still open' }).click();
  await expect(getButton(page, /Trần Thị Ánh|Lê Văn Bình/)).toHaveText([/Trần Thị Ánh/]);
});

test('the workbook is named after its month and unit', async () => {
  await selectUnit('Physics');
  const downloadPromise = page.waitForEvent('download');
  await getButton(page, 'Share Excel file').click();
  expect((await downloadPromise).suggestedFilename()).toBe('Timesheet 2027-03 Physics.xlsx');
});

test("a row leads to that person's month", async () => {
  await getButton(page, /Trần Thị Ánh/).click();
  await getButton(page, 'See each day').click();
  await expect(page).toHaveURL(new RegExp(`/unit-today/${lateLecturer.id}`));
  await expect(getVisibleText(page, 'March 2027')).toBeVisible();
});
