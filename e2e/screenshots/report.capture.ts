import { getButton } from '../support/fixtures.ts';
import { accounts, test } from './fixtures.ts';

test('timesheet', async ({ openApp, text, captureScreen }, testInfo) => {
  const page = await openApp(accounts.hr, '/timesheet');
  await page.getByText(text.timesheet.outcomes.holiday, { exact: true }).waitFor();
  await captureScreen(page, 'report-timesheet');

  await getButton(page, text.pickers.chooseUnit).click();
  await captureScreen(page, 'report-timesheet-scope');
  await page.getByRole('button', { name: text.timesheet.wholeUniversity }).click();

  const downloadPromise = page.waitForEvent('download');
  await getButton(page, text.timesheet.export).click();
  await (await downloadPromise).saveAs(testInfo.outputPath('timesheet.xlsx'));

  await page.getByRole('searchbox').fill(accounts.lecturer.email);
  await getButton(page, /Trần Thị Ánh/).click();
  await captureScreen(page, 'report-timesheet-person');
});

test('reminders and the calendar link', async ({ openApp, text, captureScreen }) => {
  const page = await openApp(accounts.lecturer, '/settings');
  const feedRow = getButton(page, new RegExp(`^${text.calendarFeed.title}`));

  await feedRow.click();
  await getButton(page, text.calendarFeed.inactive.create).click();
  await getButton(page, text.calendarFeed.revoke.action).waitFor();
  await captureScreen(page, 'report-feed-ready');

  await getButton(page, text.actions.back).click();
  await feedRow.click();
  await captureScreen(page, 'report-feed-active');
});
