import { getButton } from '../support/fixtures.ts';
import { accounts, test } from './fixtures.ts';

test('lecturer', async ({ openApp, context, text, captureScreen }) => {
  const page = await openApp(accounts.lecturer);
  await getButton(page, text.attendance.actions.check_in).waitFor();
  await getButton(page, text.home.create.open).click();
  await captureScreen(page, 'home-create-menu');
  await getButton(page, text.home.create.close).click();

  for (const groupName of ['work', 'lecturers', 'processes']) {
    await getButton(page, new RegExp(`^${text.home.groups[groupName]}`)).click();
    await captureScreen(page, `home-group-${groupName}`);
    await getButton(page, text.actions.back).click();
  }

  await context.setOffline(true);
  await getButton(page, text.attendance.actions.check_in).click();
  await page.getByRole('status').waitFor();
  await captureScreen(page, 'home-queued-check-in');
});

for (const accountName of ['head', 'hr']) {
  test(accountName, async ({ openApp, text, captureScreen }) => {
    const page = await openApp(accounts[accountName]);
    await getButton(page, text.attendance.actions.check_in).waitFor();
    await captureScreen(page, `home-${accountName}`, { isFullHeight: true });
    await page.getByRole('tab', { name: text.home.tabs.more }).click();
    await captureScreen(page, `home-more-${accountName}`);
  });
}
