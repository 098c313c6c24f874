import { getButton } from '../support/fixtures.ts';
import { accounts, test } from './fixtures.ts';

const getFirstButton = (page, name: string | RegExp) => page.getByRole('button', { name }).first();

test('my requests', async ({ openApp, text, captureScreen }) => {
  const { statuses } = text.request;
  const page = await openApp(accounts.lecturer, '/requests');
  for (const status of ['pending', 'rejected']) {
    await getFirstButton(page, statuses[status]).click();
    await page.getByRole('heading', { name: text.request.timeline.title }).waitFor();
    await captureScreen(page, `request-detail-${status}`);
    await getButton(page, text.actions.back).click();
  }
  await getButton(page, text.filters.title).click();
  await captureScreen(page, 'request-filters');
});

test('request forms', async ({ openApp, text, captureScreen }) => {
  const page = await openApp(accounts.lecturer, '/requests');
  await getButton(page, text.request.create).click();
  await captureScreen(page, 'request-kinds');
  await getFirstButton(page, text.request.kindHints.leave).click();
  await page.getByRole('radio', { name: text.dates.tomorrow }).click();
  await page.getByText(text.request.balance.requested, { exact: true }).waitFor();
  await captureScreen(page, 'request-form-leave');
  await page.getByRole('tab', { name: text.request.leave.groups.permission }).click();
  await getButton(page, text.request.submit).click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'request-form-permission');
});

test('approvals', async ({ openApp, text, captureScreen }) => {
  const page = await openApp(accounts.head, '/approvals');
  await page.getByRole('tab', { name: text.approval.tabs.history }).click();
  await getFirstButton(page, text.request.statuses.approved).waitFor();
  await captureScreen(page, 'approval-history');
});

test('attendance history with requests', async ({ openApp, text, captureScreen }) => {
  const page = await openApp(accounts.lecturer, '/attendance?tab=history');
  const explainedDay = getFirstButton(page, text.attendance.history.explanations.approved);
  await explainedDay.click();
  await captureScreen(page, 'attendance-day-explained');
});
