import { teachingSessions } from '../server/src/database/schema/teaching.ts';
import { createHrAdmin, createStaff } from '../server/test/factories/staff.ts';
import { createSemester } from '../server/test/factories/teaching.ts';
import { chooseCsvFile, STAFF_HEADER, TIMETABLE_HEADER } from './import-files.ts';
import { expect, getButton, getVisibleText, test } from './support/fixtures.ts';
import { getRadio, getTextbox } from './support/forms.ts';

test('a blank staff template can be downloaded', async ({ server, openApp }) => {
  const page = await openApp(await createHrAdmin(server.database), '/admin/import/staff');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Get a blank template').click(),
  ]);
  expect(download.suggestedFilename()).toBe('Staff template.xlsx');
});

test('HR corrects a staff file, answers its questions and imports it', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createHrAdmin(server.database), '/admin/import/staff');
  const row = 'CB1,Đỗ Thị Mai,02/09/1988,Khoa Hóa học';
  await chooseCsvFile(page, 'Choose file', 'staff.csv', [STAFF_HEADER, `${row},mai`]);
  await expect(getVisibleText(page, 'staff.csv · row 2 · column E (E-mail)')).toBeVisible();
  await expect(getVisibleText(page, '“mai” is not an e-mail address.')).toBeVisible();

  await chooseCsvFile(page, 'Choose another file', 'staff.csv', [
    STAFF_HEADER,
    `${row},mai@example.edu`,
  ]);
  await getRadio(page, 'The day').click();
  await expect(getVisibleText(page, /2\sSept?\s1988/)).toBeVisible();
  await expect(getButton(page, 'Import')).toBeDisabled();
  await getButton(page, 'Set campus point').click();
  await getTextbox(page, 'Campus point').fill('21.0045, 105.8435');
  await getButton(page, 'Use this point').click();
  await getButton(page, 'Import').click();
  await expect(getVisibleText(page, '1 added')).toBeVisible();

  await getButton(page, 'Invite staff').click();
  await expect(getVisibleText(page, 'Đỗ Thị Mai')).toBeVisible();
});

test('a revised timetable removes classes only after a confirmation', async ({
  server,
  openApp,
}) => {
  await createSemester(server.database);
  await createStaff(server.database, { staffCode: 'CB1' });
  const page = await openApp(await createHrAdmin(server.database), '/admin/import/timetable');
  const buildLines = (weeks: string) => [
    TIMETABLE_HEADER,
    `701,Hóa học,3,0700-0925,${weeks},D3,CB1`,
  ];

  await chooseCsvFile(page, 'Choose file', 'spring.csv', buildLines('1-6'));
  await getButton(page, 'Import').click();
  await expect(getVisibleText(page, '6 added')).toBeVisible();

  await getButton(page, 'Import another file').click();
  await chooseCsvFile(page, 'Choose file', 'revised.csv', buildLines('2-4'));
  await getButton(page, 'Import').click();
  await expect(page.getByRole('alertdialog', { name: 'Remove 2 upcoming classes?' })).toBeVisible();
  await getButton(page, 'Import and remove').click();
  await expect(getVisibleText(page, '2 removed')).toBeVisible();
  expect(await server.database.select().from(teachingSessions)).toHaveLength(4);
});
