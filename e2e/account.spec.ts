import { createStaff, PASSWORD } from '../server/test/factories/staff.ts';
import { findLink, setPasswordFromLink, signIn } from './support/account.ts';
import { expect, getButton, test } from './support/fixtures.ts';
import { getTextbox } from './support/forms.ts';

test('an unknown e-mail is told that it has no staff record', async ({ openApp }) => {
  const page = await openApp(null);
  await signIn(page, 'guest@example.edu');
  await expect(page.getByRole('alert')).toHaveText('Account not linked to a staff record');
});

test('a forgotten password is reset through the mailed link', async ({
  server,
  openApp,
  context,
}) => {
  const lecturer = await createStaff(server.database);
  const page = await openApp(null);
  await getButton(page, 'Forgot password?').click();
  await getTextbox(page, 'University e-mail').fill(lecturer.email);
  await getButton(page, 'Send link').click();
  await expect.poll(() => server.sentMails).toHaveLength(1);
  await setPasswordFromLink(
    await context.newPage(),
    findLink(server.sentMails[0].text),
    'a new password',
  );
  await getButton(page, 'Back to sign-in').click();
  await signIn(page, lecturer.email, 'a new password');
  await expect(getButton(page, 'Check in')).toBeVisible();
});

test('changing the password signs the other device out', async ({ server, openApp }) => {
  const lecturer = await createStaff(server.database);
  const otherPage = await openApp(lecturer);
  await getButton(otherPage, 'Check in').waitFor();
  const page = await openApp(lecturer, '/settings/password');
  await page.getByLabel('Current password').fill(PASSWORD);
  await page.getByLabel('New password', { exact: true }).fill('a new password');
  await page.getByLabel('Repeat new password').fill('a new password');
  await getButton(page, 'Save password').click();
  await getButton(page, 'Check in').waitFor();
  await otherPage.reload();
  await expect(getButton(otherPage, 'Sign in')).toBeVisible();
});
