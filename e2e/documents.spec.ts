import { readFile } from 'node:fs/promises';

import { buildPdfBytes, EXECUTABLE_BYTES } from '../server/test/factories/file.ts';
import { createStaff } from '../server/test/factories/staff.ts';
import { createSemester, createTeachingSession } from '../server/test/factories/teaching.ts';
import { parseCampusTime } from '../server/test/support/time.ts';
import { expect, getButton, test } from './support/fixtures.ts';
import { choosePdfFile, getRadio, getTextbox, pressAndConfirm } from './support/forms.ts';

const FILE_NAME = 'Đề cương Giải tích.pdf';
let page;

test.beforeEach(async ({ server, openApp }) => {
  const lecturer = await createStaff(server.database);
  await createTeachingSession(server.database, {
    staffId: lecturer.id,
    semesterId: (await createSemester(server.database)).id,
    startsAt: parseCampusTime('2027-03-02 09:00'),
  });
  page = await openApp(lecturer, '/documents');
});

function pickFile(buffer: Buffer) {
  return choosePdfFile(page, 'Upload a document', FILE_NAME, buffer);
}

async function uploadFile(buffer = buildPdfBytes()) {
  await pickFile(buffer);
  await getButton(page, 'Upload').click();
}

test('acceptance check 10: a 25 MB file is refused with a size message', async () => {
  const requestPaths = [];
  page.on('request', (request) => requestPaths.push(new URL(request.url()).pathname));
  await pickFile(buildPdfBytes(25 * 1_048_576));
  await expect(page.getByRole('alert')).toHaveText(
    'This file is larger than 20 MB. Choose a smaller one.',
  );
  expect(requestPaths).not.toContain('/files');
});

test('an executable named .pdf is refused', async () => {
  await uploadFile(EXECUTABLE_BYTES);
  await expect(page.getByRole('alert')).toContainText('Only PDF, Office and image files');
});

test('an uploaded document opens with its name and bytes', async () => {
  await uploadFile();
  const downloadPromise = page.waitForEvent('download');
  await getButton(page, /^Đề cương Giải tích\.pdf/).click();
  const download = await downloadPromise;
  expect(download.suggestedFilename()).toBe(FILE_NAME);
  expect(await readFile(await download.path())).toEqual(buildPdfBytes());
});

test('a document is renamed and moved to a course', async () => {
  await uploadFile();
  await getButton(page, `Options for ${FILE_NAME}`).click();
  await getButton(page, 'Rename or move').click();
  await getTextbox(page, 'Name').fill('Syllabus');
  await getRadio(page, 'Calculus I').click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Calculus I' })).toBeVisible();
  await expect(getButton(page, /^Syllabus\.pdf/)).toBeVisible();
});

test('deleting the last document returns to the empty state', async () => {
  await uploadFile();
  await getButton(page, `Options for ${FILE_NAME}`).click();
  await pressAndConfirm(page, 'Delete');
  await expect(page.getByText('No documents yet')).toBeVisible();
  await expect(page.getByRole('searchbox')).toBeHidden();
});

test('a cancelled upload adds no document and reports no error', async () => {
  await page.route('**/files', () => {});
  await uploadFile();
  await getButton(page, 'Cancel upload').click();
  await expect(getButton(page, 'Upload a document')).toBeEnabled();
  await expect(page.getByText('No documents yet')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});
