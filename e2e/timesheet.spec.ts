import { createAttendanceRecord } from '../server/test/factories/attendance.ts';
import { createHrAdmin, createStaff, createUnit } from '../server/test/factories/staff.ts';
import { expect, getButton, getVisibleText, test } from './support/fixtures.ts';

test("HR finds what is open in a unit's month, and shares its workbook", async ({
  server,
  openApp,
}) => {
  const { database } = server;
  const { id: unitId } = await createUnit(database, { name: 'Physics' });
  const { id: staffId } = await createStaff(database, { unitId, fullName: 'Trần Thị Ánh' });
  await createStaff(database, { unitId, fullName: 'Lê Văn Bình' });
  await createAttendanceRecord(database, { staffId, date: '2027-03-01', status: 'late' });
  const page = await openApp(await createHrAdmin(database), '/timesheet');
  await expect(page.getByText('2 of 3 people')).toBeVisible();

  await getButton(page, 'Choose a unit').click();
  await getButton(page, 'Physics').click();
  await expect(page.getByText('1 of 2 people')).toBeVisible();
  await page.getByRole('tab', { name: 'Still open' }).click();
  await expect(getButton(page, /Lê Văn Bình/)).toBeHidden();

  const downloadPromise = page.waitForEvent('download');
  await getButton(page, 'Share Excel file').click();
  expect((await downloadPromise).suggestedFilename()).toBe('Timesheet 2027-03 Physics.xlsx');

  await getButton(page, /Trần Thị Ánh/).click();
  await getButton(page, 'See each day').click();
  await expect(page).toHaveURL(new RegExp(`/unit-today/${staffId}`));
  await expect(getVisibleText(page, 'March 2027')).toBeVisible();
});
