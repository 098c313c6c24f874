import { getButton } from '../support/fixtures.ts';
import { accounts, test } from './fixtures.ts';

test('sign-in and reset', async ({ openApp, text, captureScreen }) => {
  const page = await openApp(null);

  await page.getByLabel(text.auth.email).fill('guest@example.edu');
  await page.getByLabel(text.auth.password, { exact: true }).fill('password');
  await getButton(page, text.auth.signIn).click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'account-not-linked');

  await getButton(page, text.auth.forgotPassword).click();
  await getButton(page, text.auth.reset.submit).click();
  await page.getByText(text.auth.reset.sentTitle).waitFor();
  await captureScreen(page, 'account-reset-sent');
});

test('settings', async ({ openApp, text, captureScreen }) => {
  const page = await openApp(accounts.lecturer, '/settings');

  await getButton(page, text.auth.change.title).click();
  await page.getByLabel(text.auth.change.newPassword, { exact: true }).fill('short');
  await getButton(page, text.auth.change.submit).click();
  await captureScreen(page, 'account-password-errors');
  await getButton(page, text.actions.close).click();
  await captureScreen(page, 'account-discard-dialog');
});
