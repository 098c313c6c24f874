import { getButton } from '../support/fixtures.ts';
import { accounts, test } from './fixtures.ts';

test('today and history', async ({ openApp, text, captureScreen }) => {
  const page = await openApp(accounts.lecturer, '/attendance');
  const selfieButton = page.getByRole('button', { name: text.attendance.selfie.add });

  await selfieButton.click();
  await page.getByText(text.attendance.selfie.added).waitFor();
  await getButton(page, text.attendance.actions.check_in).click();
  await page.getByRole('status').waitFor();
  await captureScreen(page, 'attendance-checked-in');

  await page.getByRole('tab', { name: text.attendance.tabs.history }).click();
  await page
    .getByRole('button', { name: `· ${text.attendance.statuses.present} ·` })
    .first()
    .click();
  await captureScreen(page, 'attendance-day');
});

test('off campus with the camera denied', async ({ openApp, text, captureScreen }) => {
  const page = await openApp(accounts.lecturer, '/attendance', {
    position: 'away',
    camera: 'denied',
  });
  await page.getByRole('button', { name: text.attendance.selfie.add }).click();
  await getButton(page, text.attendance.actions.check_in).click();
  await captureScreen(page, 'attendance-refused');
});

test('location denied', async ({ openApp, text, captureScreen }) => {
  const page = await openApp(accounts.lecturer, '/attendance', { location: 'denied' });
  await getButton(page, text.actions.openSettings).waitFor();
  await captureScreen(page, 'attendance-location-denied');
});
