import { getButton } from '../support/fixtures.ts';
import { accounts, test } from './fixtures.ts';

const getRow = (page, name: string) => page.getByRole('button', { name }).first();

test('acting heads', async ({ openApp, text, captureScreen }) => {
  const { actingHead } = text.approval;
  const page = await openApp(accounts.head, '/approvals');
  await getButton(page, actingHead.title).click();
  await getButton(page, actingHead.create).click();
  await getRow(page, `${actingHead.colleague}:`).click();
  await page.getByRole('dialog').getByText(accounts.lecturer.email).click();
  await captureScreen(page, 'approval-acting-form');
  await getButton(page, actingHead.submit).click();
  await getButton(page, actingHead.end.current).waitFor();
  await captureScreen(page, 'approval-acting-list');

  const actingPage = await openApp(accounts.lecturer, '/approvals');
  await getButton(actingPage, text.decision.approve).first().waitFor();
  await captureScreen(actingPage, 'approval-acting-queue');
});

test('approving several items', async ({ server, openApp, text, captureScreen }) => {
  const { batch } = text.approval;
  const page = await openApp(accounts.head, '/approve-several');
  await getButton(page, batch.selectAll).click();
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'approval-batch-selection');
  await server.database.$client.query(
    "update requests set status = 'withdrawn' where status = 'pending' and kind = 'overtime'",
  );
  await page.getByRole('button').last().click();
  await getButton(page, batch.done).waitFor();
  await captureScreen(page, 'approval-batch-results');
});

test('cancelling leave', async ({ openApp, text, captureScreen }) => {
  const { cancellation, kinds } = text.request;
  const page = await openApp(accounts.lecturer, '/requests');
  await getRow(page, kinds.leave_cancellation).click();
  await getRow(page, cancellation.original).waitFor();
  await captureScreen(page, 'approval-cancellation-detail');
  await getRow(page, cancellation.original).click();
  await getButton(page, cancellation.action).waitFor();
  await captureScreen(page, 'approval-cancellation-original');
  await getButton(page, cancellation.action).click();
  await page.getByRole('radio', { name: cancellation.scopes.partial }).click();
  await captureScreen(page, 'approval-cancellation-form');
});

test('adjusting a balance', async ({ openApp, text, captureScreen }) => {
  const { adjustment } = text.request;
  const hrPage = await openApp(accounts.hr, '/admin/staff');
  await getRow(hrPage, 'Bùi Anh Tuấn').click();
  await getRow(hrPage, adjustment.title).click();
  await getButton(hrPage, adjustment.create).waitFor();
  await captureScreen(hrPage, 'approval-balance-empty');
  await getButton(hrPage, adjustment.create).click();
  await getButton(hrPage, text.actions.save).waitFor();
  await captureScreen(hrPage, 'approval-balance-form');
});
