import { getButton, getVisibleText } from '../support/fixtures.ts';
import { accounts, test } from './fixtures.ts';

test('lecturer', async ({ openApp, text, captureScreen }) => {
  const page = await openApp(accounts.lecturer, '/processes');

  await getButton(page, /^Research project/).click();
  await getButton(page, text.process.detail.restart).waitFor();
  await captureScreen(page, 'process-rejected', { isFullHeight: true });
  await getButton(page, text.actions.back).click();

  await getButton(page, text.process.list.start).click();

  await getButton(page, /^Research project/).click();

  await getButton(page, text.process.template.start).click();
  await getButton(page, text.process.start.submit).waitFor();
  await captureScreen(page, 'process-start', { isFullHeight: true });
  await getButton(page, text.process.start.submit).click();
  await captureScreen(page, 'process-start-errors');
});

test('HR administrator', async ({ openApp, text, captureScreen }) => {
  const { editor, starters } = text.process;
  const page = await openApp(accounts.hr, '/admin/templates');
  await getButton(page, /^Conference trip/).click();

  const sheets = { field: /^Role/, step: /^Final approval/, preview: editor.preview };
  for (const [sheetName, buttonName] of Object.entries(sheets)) {
    await getButton(page, buttonName).click();
    await captureScreen(page, `process-editor-${sheetName}`);
    await getButton(page.getByRole('dialog'), text.actions.close).click();
  }

  await getButton(page, editor.archive).click();
  await getButton(page.getByRole('alertdialog'), editor.archive).click();
  await getButton(page, editor.restore).waitFor();
  await getButton(page, text.actions.close).click();
  await captureScreen(page, 'process-templates');
  await getButton(page, new RegExp(`^${starters.open}`)).click();
  await getVisibleText(page, starters.officesHint).waitFor();
  await captureScreen(page, 'process-starters');
});
