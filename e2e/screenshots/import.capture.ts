import { chooseCsvFile, STAFF_HEADER, TIMETABLE_HEADER } from '../import-files.ts';
import { getButton } from '../support/fixtures.ts';
import { accounts, test } from './fixtures.ts';

test('staff import', async ({ openApp, text, captureScreen }) => {
  const { spreadsheetImport: importText } = text;
  const page = await openApp(accounts.hr, '/admin/import/staff');

  await chooseCsvFile(page, text.file.choose, 'Danh sách cán bộ.csv', [
    `STT,${STAFF_HEADER}`,
    '1,CB901,Đỗ Thị Mai,02/09/1988,Khoa Địa chất,mai.do@example.edu',
    '2,CB902,Tôn Nữ Hoàng Bảo Ngọc,04/11/1991,Khoa Địa chất,ngoc.ton@example.edu',
    `3,CB903,Vũ Quốc Bảo,,Viện Khoa học và Công nghệ Môi trường,${accounts.new.email}`,
    ',,,,Người lập biểu,',
  ]);
  const dayFirstChip = page.getByRole('radio', { name: importText.choices.day_first });
  await dayFirstChip.waitFor();
  await captureScreen(page, 'import-staff-questions');

  await dayFirstChip.click();
  await getButton(page, importText.newUnits.setPoint).click();
  await page.getByRole('textbox').fill('21.0045, 105.8435');
  await captureScreen(page, 'import-staff-campus-point');
  await getButton(page, importText.newUnits.usePoint).click();
  await page.getByText(importText.statuses.ready.title).waitFor();
  await captureScreen(page, 'import-staff-ready');
  await page.getByText(importText.sections.skippedRows).scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-staff-changes');

  await getButton(page, importText.confirm).click();
  await page.getByText(importText.result.title).waitFor();
  await captureScreen(page, 'import-staff-finished');
});

test('timetable import', async ({ openApp, text, captureScreen }) => {
  const { spreadsheetImport: importText } = text;
  const page = await openApp(accounts.hr, '/admin/import/timetable');
  const semesterRow = page.getByRole('button', { name: /–.*20\d\d/ }).first();
  await semesterRow.click();
  await captureScreen(page, 'import-timetable');

  await chooseCsvFile(page, text.file.choose, 'TKB.csv', [
    TIMETABLE_HEADER,
    `701,Địa chất đại cương,2,0700-0925,2-Sep,D3-101,${accounts.lecturer.email}`,
    '702,Khoáng vật học,4,1300-1525,2-9,D5-204,TG017',
  ]);
  await page.getByRole('radio').first().waitFor();
  await captureScreen(page, 'import-timetable-errors');

  await chooseCsvFile(page, importText.chooseAnother, 'TKB.csv', [
    TIMETABLE_HEADER,
    `701,Địa chất đại cương,2,0700-0925,2-9,D3-101,${accounts.lecturer.email}`,
    `702,Khoáng vật học,4,1300-1525,2-6,D5-204,${accounts.new.email}`,
    '703,Thực tập,NULL,NULL,NULL,NULL,',
  ]);
  await page.getByText(importText.statuses.ready.title).waitFor();
  await captureScreen(page, 'import-timetable-ready');
});
