import { screen } from '@testing-library/react-native';

import { createTestDevice } from '@/testing/createTestDevice';
import { buildAccount } from '@/testing/fixtures/account';
import { pressControl, renderApp } from '@/testing/renderApp';

const CELL = { sheet: 'Staff', row: 9, column: 'D', header: 'Born', value: '02/09/1988' };

function buildReportReply(overrides = {}) {
  const report = {
    createdCount: 1,
    updatedCount: 0,
    removedCount: 0,
    unchangedCount: 0,
    changes: [],
    newUnits: [],
    errors: [],
    errorCount: 0,
    skippedRows: [],
    skippedRowCount: 0,
    skippedSheets: [],
    ignoredColumns: [],
    questions: [],
    ...overrides,
  };
  return { status: 200, body: JSON.stringify(report) };
}

async function createAdminDevice() {
  const device = await createTestDevice();
  device.api.setReply('GET /me', buildAccount({ role: 'hr_admin' }));
  return device;
}

/** Each upload gets the next of `replies`. */
async function previewStaffFile(...replies) {
  const device = await createAdminDevice();
  const { pickFile, uploadFile } = device.services.files;
  pickFile.mockResolvedValue({ uri: 'file:///cache/1', name: 'staff.xlsx', sizeBytes: 2048 });
  for (const reply of replies) uploadFile.mockResolvedValueOnce(reply);
  await renderApp(device, '/admin/import/staff');
  await pressControl('Choose file');
  return () => uploadFile.mock.calls.map(([, { url }]) => url.split('?')[1]);
}

test('an error names its cell, and the file cannot be imported', async () => {
  const errors = [{ ...CELL, code: 'invalid_date', value: '31/02/1988' }];
  await previewStaffFile(buildReportReply({ errors, errorCount: 1 }));
  expect(await screen.findByText('Staff · row 9 · column D (Born)')).toBeOnTheScreen();
  expect(screen.getByText(/“31\/02\/1988” is not a date/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
});

test('an answer is sent with the next preview and with the import', async () => {
  const question = { ...CELL, name: 'dateOrder', choices: ['day_first'], answer: null };
  const errors = [{ ...CELL, code: 'ambiguous_date_order' }];
  const listQueries = await previewStaffFile(
    buildReportReply({ questions: [question], errors, errorCount: 1 }),
    ...Array(3).fill(buildReportReply()),
  );
  await pressControl('The day', 'radio');
  await screen.findByText('Ready to import');
  await pressControl('Import');
  await screen.findByText('Import finished');
  expect(listQueries().slice(0, 3)).toEqual([
    'dryRun=true',
    'dateOrder=day_first&dryRun=true',
    'dateOrder=day_first&dryRun=false',
  ]);
});

test('Retry previews the same file after a server failure', async () => {
  await previewStaffFile({ status: 502, body: '' }, buildReportReply());
  await pressControl('Retry');
  expect(await screen.findByText('Ready to import')).toBeOnTheScreen();
});

test('without a semester, the timetable import offers to add one', async () => {
  const device = await createAdminDevice();
  device.api.setReply('GET /semesters', { items: [] });
  await renderApp(device, '/admin/import/timetable');
  expect(await screen.findByRole('button', { name: 'Add semester' })).toBeOnTheScreen();
});
