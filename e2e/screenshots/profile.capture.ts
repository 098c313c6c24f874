import { getButton, getVisibleText } from '../support/fixtures.ts';
import { accounts, test } from './fixtures.ts';

test('profile, photo and a pending change', async ({ openApp, text, captureScreen }) => {
  const page = await openApp(accounts.lecturer, '/profile');

  await getButton(page, text.profile.photo.change).click();
  await captureScreen(page, 'profile-photo');
  await getButton(page.getByRole('dialog'), text.actions.close).last().click();

  await getButton(page, text.profile.form.title).click();
  await page.getByRole('textbox', { name: text.profile.fields.phone }).fill('0900 000 321');
  await getButton(page, text.profile.form.submit).click();
  await getButton(page, text.profile.change.withdraw).waitFor();
  await captureScreen(page, 'profile-pending');
});

test('a rejected change', async ({ openApp, text, captureScreen }) => {
  const page = await openApp(accounts.head, '/profile');
  await getVisibleText(page, text.profile.change.reason).waitFor();
  await captureScreen(page, 'profile-rejected');
});
