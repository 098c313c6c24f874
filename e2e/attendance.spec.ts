import { attendanceRecords } from '../server/src/database/schema/attendance.ts';
import { finalizeAttendanceDays } from '../server/src/domains/attendance/recompute-service.ts';
import { createStaff, createUnitHead } from '../server/test/factories/staff.ts';
import { signIn, signOut } from './support/account.ts';
import { expect, getButton, getVisibleText, test } from './support/fixtures.ts';
import { getTextbox } from './support/forms.ts';

let lecturer;

test.beforeEach(async ({ server }) => {
  lecturer = await createStaff(server.database);
});

const listRecords = (server) => server.database.select().from(attendanceRecords);

test('acceptance check 1: a check-in 1 km from campus is refused with the distance', async ({
  server,
  openApp,
}) => {
  const page = await openApp(lecturer, '/', { position: 'away' });
  await getButton(page, 'Check in').click();
  await expect(page.getByRole('alert')).toHaveText(
    'You are 1 km from campus. Check in within 200 m.',
  );
  expect(await listRecords(server)).toEqual([]);
});

test('acceptance check 2: a check-in at 07:45 is late in History', async ({ server, openApp }) => {
  server.setTime('2027-03-01 07:45');
  const page = await openApp(lecturer);
  await getButton(page, 'Check in').click();
  await expect(page.getByRole('status')).toHaveText('Checked in at 07:45');
  await getButton(page, 'History').click();
  await expect(getButton(page, /1 Mar · Late · 07:45/)).toBeVisible();
});

test('acceptance check 11: an offline check-in syncs with its original time', async ({
  server,
  openApp,
  context,
}) => {
  server.setTime('2027-03-01 07:20');
  const page = await openApp(lecturer);
  await getButton(page, 'Check in').waitFor();
  await context.setOffline(true);
  await getButton(page, 'Check in').click();
  await expect(page.getByText('Waiting to sync')).toBeVisible();

  server.setTime('2027-03-01 09:00');
  await context.setOffline(false);
  await expect(page.getByRole('status')).toHaveText('Your offline attendance was sent');
  await getButton(page, 'History').click();
  await expect(getButton(page, /1 Mar · Present · 07:20 .* Recorded offline/)).toBeVisible();
});

test('an offline check-in that is too old opens a prefilled explanation', async ({
  server,
  openApp,
  context,
}) => {
  const page = await openApp(lecturer);
  await getButton(page, 'Check in').waitFor();
  await context.setOffline(true);
  await getButton(page, 'Check in').click();
  await page.getByText('Waiting to sync').waitFor();

  server.setTime('2027-03-02 06:00');
  await finalizeAttendanceDays(server.context);
  await context.setOffline(false);
  await getButton(page, 'Explain').click();
  await expect(getTextbox(page, 'Reason')).toHaveValue(/^I checked in at 07:0/);
  await getButton(page, 'Send request').click();
  await expect(getButton(page, /1 Mar · Missing check.*Pending/)).toBeVisible();
  await expect(page.getByText('was not recorded')).toHaveCount(0);
});

test('an offline cold start shows Home from the cache', async ({ openApp }) => {
  const page = await openApp(lecturer);
  await page.waitForFunction(() => atob(sessionStorage.database ?? '').includes('lateThreshold'));
  await page.goto(new URL('/?network=offline', page.url()).href);
  await expect(page.getByText(/Offline · Last updated/)).toBeVisible();
  await expect(getButton(page, 'Check in')).toBeEnabled();
});

test('a selfie taken before the check-in shows in the history', async ({ openApp }) => {
  const page = await openApp(lecturer, '/attendance');
  await getButton(page, /^Add a selfie/).click();
  await page.getByText('Selfie added').waitFor();
  await getButton(page, 'Check in').click();
  await page.getByRole('tab', { name: 'History' }).click();
  await getButton(page, /1 Mar · Present/).click();
  await expect(page.getByRole('img', { name: 'Check-in selfie' })).toHaveJSProperty(
    'naturalWidth',
    480,
  );
});

test('the plus suggests the check-out, which completes the day', async ({ openApp }) => {
  const page = await openApp(lecturer);
  await getButton(page, 'Check in').click();
  await getButton(page, 'Create').click();
  await getButton(page, /Done for the day/).click();
  await getButton(page.getByRole('alertdialog'), 'Check out').click();
  await expect(page.getByText('Done for today')).toBeVisible();
});

test("a head's queued check-in never reaches the next user of the phone", async ({
  server,
  openApp,
  context,
}) => {
  const page = await openApp(await createUnitHead(server.database));
  await getButton(page, 'Check in').waitFor();
  await context.setOffline(true);
  await getButton(page, 'Check in').click();
  await page.getByText('Waiting to sync').waitFor();
  await signOut(page);

  await context.setOffline(false);
  await signIn(page, lecturer.email);
  await getButton(page, 'Check in').waitFor();
  await context.setOffline(true);
  await expect(getVisibleText(page, 'Not checked in yet')).toBeVisible();
  expect(await listRecords(server)).toEqual([]);
});
