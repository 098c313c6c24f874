import { getButton, getVisibleText } from '../support/fixtures.ts';
import { accounts, test } from './fixtures.ts';

const getChoice = (page, name: string) => page.getByRole('radio', { name, exact: true });

test('lecturer', async ({ openApp, text: { task, actions }, captureScreen }) => {
  const page = await openApp(accounts.lecturer, '/tasks');
  await getVisibleText(page, task.list.stripTitle).waitFor();
  await captureScreen(page, 'task-list');

  await getButton(page, /Enter midterm marks/).click();
  await getChoice(page, task.statuses.done).click();
  await getVisibleText(page, task.detail.completedLate).waitFor();
  await captureScreen(page, 'task-detail-done');
  await getButton(page, actions.back).click();

  await getButton(page, task.statistics.title).click();
  await page.getByRole('heading', { name: task.statistics.byStatus }).waitFor();
  await captureScreen(page, 'task-statistics');
  await getButton(page, new RegExp(`^${task.statuses.done}:`)).click();
  await getButton(page, /Select the olympiad team/).waitFor();
  await captureScreen(page, 'task-list-filtered');

  await getButton(page, task.newTask).click();
  await getButton(page, task.form.submit).click();
  await captureScreen(page, 'task-form-error');
});

test('head', async ({ openApp, text: { task, actions, filters }, captureScreen }) => {
  const page = await openApp(accounts.head, '/tasks?scope=unit');
  await getVisibleText(page, task.list.stripTitle).waitFor();
  await captureScreen(page, 'task-list-unit', { isFullHeight: true });
  await getButton(page, filters.title).click();
  await captureScreen(page, 'task-filters');
  await getButton(page, actions.done).click();

  await page.getByRole('searchbox').fill('calculus');
  await getButton(page, /Draft the Calculus II exam/).click();
  await getVisibleText(page, /Version A is ready/).waitFor();
  await captureScreen(page, 'task-detail', { isFullHeight: true });
  await getButton(page, task.detail.moreActions).click();
  await captureScreen(page, 'task-menu');
  await getButton(page, new RegExp(`^${task.detail.cancel}`)).click();
  await getButton(page, task.detail.reopen).waitFor();
  await captureScreen(page, 'task-detail-cancelled');
  await getButton(page, actions.back).click();

  await getButton(page, task.statistics.title).click();
  await getChoice(page, task.statistics.periods.custom).click();
  await getVisibleText(page, task.statistics.byMember).waitFor();
  await captureScreen(page, 'task-statistics-unit', { isFullHeight: true });
  await getButton(page, actions.back).click();

  await getButton(page, task.newTask).click();
  await getChoice(page, task.assigneeKinds.unit).click();
  await captureScreen(page, 'task-form-unit', { isFullHeight: true });
});
