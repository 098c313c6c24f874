import { getButton } from '../support/fixtures.ts';
import { accounts, test } from './fixtures.ts';

const getFirstButton = (page, name: string | RegExp) => page.getByRole('button', { name }).first();

test('make-ups and class changes', async ({ openApp, text, captureScreen }) => {
  const { change, schedule, workload } = text.teaching;
  const page = await openApp(accounts.lecturer, '/schedule');
  await getButton(page, schedule.nextWeek).click();
  const movedClass = getFirstButton(page, change.states.movedTo.replace('{{date}}', ''));
  await movedClass.waitFor();
  await captureScreen(page, 'change-schedule', { isFullHeight: true });
  await movedClass.click();
  await page.getByRole('heading', { name: change.title }).waitFor();
  await captureScreen(page, 'change-class');
  await getButton(page, text.actions.back).click();

  await getFirstButton(page, change.makeUpHint).click();
  await page.getByText(change.noSlot).first().waitFor();
  await captureScreen(page, 'change-make-ups');
  for (const type of ['make_up', 'substitute']) {
    await getFirstButton(page, new RegExp(`^${change.actions[type]} ·`)).click();
    await page.getByRole('radio').nth(1).click();
    await captureScreen(page, `change-form-${type}`);
    await getButton(page, text.request.submit).click();
    await page.getByRole('heading', { name: workload.figures.toMakeUp }).waitFor();
  }
  await getButton(page, change.openRequest).last().click();
  await page.getByText(change.substituteRole).waitFor();
  await captureScreen(page, 'change-request', { isFullHeight: true });
});

test('a substitute invitation and a quota', async ({ openApp, text, captureScreen }) => {
  const { change, workload } = text.teaching;
  const page = await openApp(accounts.lecturer, '/approvals');
  await getButton(page, change.accept).waitFor();
  await captureScreen(page, 'change-invitation');

  const hrPage = await openApp(accounts.hr, '/admin/quotas');
  const lecturerRow = getFirstButton(hrPage, workload.quotas.amount.replace('{{amount}}', ''));
  await lecturerRow.click();
  await captureScreen(hrPage, 'quota-sheet');
});
