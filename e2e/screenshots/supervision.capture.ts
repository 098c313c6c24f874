import { getButton } from '../support/fixtures.ts';
import { accounts, test } from './fixtures.ts';

test('unit today and a correction', async ({ server, openApp, text, captureScreen }) => {
  const { unitToday, correction, flags, statuses } = text.attendance;
  server.setTime('2027-03-24 08:05');
  const page = await openApp(accounts.hr, '/unit-today');
  for (const unitName of ['Physics', 'Mathematics']) {
    await getButton(page, unitToday.changeUnit).click();
    await getButton(page, `Faculty of ${unitName}`).click();
    await page.getByRole('checkbox').first().waitFor();
    await captureScreen(page, `supervision-today-${unitName.toLowerCase()}`);
  }
  await page.getByRole('tab', { name: unitToday.tabs.upcoming }).click();
  await captureScreen(page, 'supervision-upcoming');

  await page.getByRole('tab', { name: unitToday.tabs.today }).click();
  await getButton(page, /Hoàng Gia Bảo/).click();
  const offlineDay = page.getByRole('button', { name: flags.offline }).first();
  await offlineDay.waitFor();
  await captureScreen(page, 'supervision-month');
  await offlineDay.click();
  await captureScreen(page, 'supervision-offline-day');
  await getButton(page, text.actions.close).last().click();
  await page.getByRole('button', { name: correction.label }).click();
  await captureScreen(page, 'supervision-corrected-day');
  await getButton(page, correction.change).click();
  await page.getByRole('radio', { name: statuses.missing }).click();
  await captureScreen(page, 'supervision-correction');

  const auditPage = await openApp(accounts.hr, '/admin/audit');
  await auditPage.getByRole('button', { name: text.audit.fields.isCorrected }).click();
  await captureScreen(auditPage, 'supervision-audit');
});

test('timetable mode and campuses', async ({ server, openApp, text, captureScreen }) => {
  server.setTime('2027-03-24 12:15');
  const page = await openApp(accounts.timetable);
  const checkInButton = getButton(page, text.attendance.actions.check_in);
  await checkInButton.waitFor();
  await captureScreen(page, 'timetable-mode-first-class');
  await checkInButton.click();
  await page.getByRole('status').waitFor();
  await captureScreen(page, 'timetable-mode-checked-in');

  server.setTime('2027-03-25 09:00');
  const freeDayPage = await openApp(accounts.timetable);
  await freeDayPage.getByText(text.attendance.today.notRequired).waitFor();
  await captureScreen(freeDayPage, 'timetable-mode-no-classes');

  const unitPage = await openApp(accounts.hr, '/admin/units');
  await getButton(unitPage, /Faculty of Physics/).click();
  await unitPage.getByText(text.unit.fields.campuses).waitFor();
  await captureScreen(unitPage, 'timetable-mode-unit');
  await getButton(unitPage, text.actions.edit).click();
  await unitPage.getByText(text.unit.attendanceModeHints.timetable).scrollIntoViewIfNeeded();
  await captureScreen(unitPage, 'timetable-mode-unit-form');

  const campusPage = await openApp(accounts.hr, '/admin/campuses');
  const campusRow = getButton(campusPage, /Hòa Lạc/);
  await campusRow.click();
  await captureScreen(campusPage, 'timetable-mode-campus');
});
