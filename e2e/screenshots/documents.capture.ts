import { buildPdfBytes } from '../../server/test/factories/file.ts';
import { getButton } from '../support/fixtures.ts';
import { accounts, holdRequests, test } from './fixtures.ts';

test('list, viewer and upload', async ({ openApp, context, text, captureScreen }) => {
  const page = await openApp(accounts.lecturer, '/documents');
  const closeButton = getButton(page.getByRole('dialog'), text.actions.close).last();

  await page.getByRole('checkbox', { name: 'Probability and Statistics' }).click();
  await getButton(page, /^Homework marks/).waitFor({ state: 'hidden' });
  await getButton(page, /^Normal distribution/).click();
  await page.getByRole('dialog').locator('img').waitFor();
  await captureScreen(page, 'documents-image');
  await closeButton.click();

  await getButton(page, / Normal distribution\.png$/).click();
  await captureScreen(page, 'documents-actions');
  await closeButton.click();

  const fileChooserPromise = page.waitForEvent('filechooser');
  await getButton(page, text.document.uploadTitle).click();
  const file = { name: 'Bài tập tuần 6.pdf', mimeType: 'application/pdf', buffer: buildPdfBytes() };
  await (await fileChooserPromise).setFiles(file);
  await getButton(page, text.document.upload).waitFor();
  await captureScreen(page, 'documents-upload-form');

  const failRequests = await holdRequests(context, '**/files');
  await getButton(page, text.document.upload).click();
  await getButton(page, text.file.cancelUpload).waitFor();
  await captureScreen(page, 'documents-upload-progress');
  failRequests();
  await getButton(page, text.actions.retry).waitFor();
  await captureScreen(page, 'documents-upload-failed');
});
