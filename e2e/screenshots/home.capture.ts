import { getButton } from '../support/fixtures.ts';
import { accounts, holdRequests, test } from './fixtures.ts';

test('lecturer', async ({ openApp, context, text, captureScreen }) => {
  const page = await openApp(accounts.lecturer);
  await getButton(page, text.attendance.actions.check_in).waitFor();
  await captureScreen(page, 'home');
  await captureScreen(page, 'home-whole', { height: 1500 });

  for (const groupName of ['hr', 'processes']) {
    await getButton(page, new RegExp(`^${text.home.groups[groupName]}`)).click();
    await captureScreen(page, `home-group-${groupName}`);
    await getButton(page, text.actions.back).click();
  }

  await page.getByRole('button', { name: text.notification.title }).click();
  await page.getByRole('progressbar').waitFor({ state: 'hidden' });
  await captureScreen(page, 'home-notifications');
  await getButton(page, text.actions.back).click();

  await getButton(page, text.home.create.open).click();
  await captureScreen(page, 'home-create-menu');
  await getButton(page, text.home.create.close).click();

  await context.setOffline(true);
  await getButton(page, text.attendance.actions.check_in).click();
  await page.getByRole('status').waitFor();
  await captureScreen(page, 'home-offline');

  await page.getByRole('tab', { name: text.home.tabs.more }).click();
  await captureScreen(page, 'home-more', { height: 1500 });
});

test('loading and failed', async ({ openApp, context, text, captureScreen }) => {
  const failRequests = await holdRequests(context, '**/home');
  const page = await openApp(accounts.lecturer);
  await page.getByRole('tab', { name: text.home.tabs.more }).waitFor();
  await captureScreen(page, 'home-loading');
  failRequests();
  await getButton(page, text.actions.retry).waitFor();
  await captureScreen(page, 'home-failed');
});

for (const accountName of ['head', 'hr', 'new']) {
  test(accountName, async ({ openApp, text, captureScreen }) => {
    const page = await openApp(accounts[accountName]);
    await getButton(page, text.attendance.actions.check_in).waitFor();
    await captureScreen(page, `home-${accountName}`);
  });
}
