import { strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';

import {
  MAX_ROW_COUNT,
  MAX_SESSION_COUNT,
  MAX_UNPACKED_SIZE_MB,
} from '../../src/domains/import/limits.ts';
import { buildPdfBytes } from '../factories/file.ts';
import { createUnitHead } from '../factories/staff.ts';
import { buildCsv, buildTextFile, buildXlsx, sendImport } from './files.ts';
import { DATED_HEADER, setUpTimetableImport, WEEKLY_HEADER } from './timetable-fixture.ts';

const { server, state, importTimetable, previewTimetable } = setUpTimetableImport();

describe.each(['staff', 'timetable'])('the %s import', (kind) => {
  test('is refused to a unit head', async () => {
    const api = await server.signIn(await createUnitHead(server.database));
    const response = await sendImport(api, kind, buildCsv([]), { semesterId: state.semester.id });
    expect(response.status).toBe(403);
  });

  test('refuses its template to a unit head', async () => {
    const api = await server.signIn(await createUnitHead(server.database));
    expect((await api.get(`/imports/${kind}/template`)).status).toBe(403);
  });

  test.each(['en', 'vi'])('reads every column of its own %s template', async (language) => {
    const { bytes } = await state.api.sendRequest({
      url: `/imports/${kind}/template`,
      headers: { 'accept-language': language },
    });
    const { body } = await sendImport(
      state.api,
      kind,
      { name: 'template.xlsx', bytes },
      { semesterId: state.semester.id },
    );
    expect(body).toMatchObject({
      createdCount: 0,
      errors: [],
      skippedSheets: [],
      ignoredColumns: [],
    });
  });
});

test.each([
  ['list.csv', Buffer.from('Mã GV,Phòng', 'latin1'), 'import_not_utf8'],
  ['list.txt', Buffer.from('\uFEFFCourse\tRoom', 'utf16le'), 'import_not_utf8'],
  ['list.pdf', buildPdfBytes(), 'import_file_unreadable'],
  [
    'letter.docx',
    zipSync({ 'word/document.xml': strToU8('<document/>') }),
    'import_file_unreadable',
  ],
  ['empty.xlsx', Buffer.alloc(0), 'import_file_unreadable'],
])('the unreadable file %s is refused with its cause', async (name, bytes, code) => {
  expect(await importTimetable({ name, bytes })).toMatchObject({ status: 422, body: { code } });
});

test('an empty CSV file has no header', async () => {
  expect((await previewTimetable(buildTextFile(''))).errors).toMatchObject([
    { code: 'header_not_found' },
  ]);
});

test('a missing column is named', async () => {
  const report = await previewTimetable([['Spring'], WEEKLY_HEADER.slice(0, -1)]);
  expect(report.errors).toMatchObject([{ code: 'column_missing', row: 2, value: 'Weeks' }]);
});

test('an unclosed quote is an error, not the silent end of the file', async () => {
  const text = `${DATED_HEADER.join()}\nL1,"Optics,2027-03-01,8h,9h\nL2,Logic,2027-03-01,8h,9h\n`;
  const report = await previewTimetable(buildTextFile(text));
  expect(report.errors).toMatchObject([{ code: 'malformed_quotes', row: 2, column: 'B' }]);
});

test('a long file keeps its row numbers, and a frequent error hides no rare one', async () => {
  const rows = Array(3000).fill(['L9', 'Optics\r\nand waves', '2027-03-01', '08:00', '09:00']);
  const lastRow = ['L1', 'Optics', 'soon', '08:00', '09:00'];
  const report = await previewTimetable(
    buildCsv([DATED_HEADER, ...rows, lastRow], { newline: '\r\n' }),
  );
  expect(report.errorCount).toBe(3001);
  expect(report.errors.slice(100)).toMatchObject([{ code: 'invalid_date', row: 3002 }]);
});

async function buildWorkbookWithSheet(sheetXml: Uint8Array) {
  const { name, bytes } = await buildXlsx({ List: [DATED_HEADER] });
  return {
    name,
    bytes: zipSync({ ...unzipSync(bytes), 'xl/worksheets/sheet1.xml': sheetXml }, { level: 1 }),
  };
}

function buildClassRows(rowCount: number) {
  const buildRow = (_item, index) => [
    'L1,L2',
    'Optics',
    `S${index}`,
    '',
    'Mon',
    '0800-0900',
    '1-10',
  ];
  return [WEEKLY_HEADER, ...Array.from({ length: rowCount }, buildRow)];
}

const WIDE_ROWS_XML = `<worksheet><sheetData>${'<row><c r="XFD1"><v>1</v></c></row>'.repeat(200)}</sheetData></worksheet>`;
const MANY_ROWS_XML = `<worksheet><sheetData>${'<row><c><v>1</v></c></row>'.repeat(MAX_ROW_COUNT + 1)}</sheetData></worksheet>`;

test.each([
  ['file_too_large', () => buildTextFile('x'.repeat(21 * 1_048_576))],
  ['import_too_many_rows', () => buildTextFile('x\n'.repeat(MAX_ROW_COUNT + 1))],
  ['import_too_many_cells', () => buildTextFile(','.repeat(2_000_000))],
  ['import_too_many_cells', () => buildWorkbookWithSheet(strToU8(WIDE_ROWS_XML))],
  ['import_too_many_rows', () => buildWorkbookWithSheet(strToU8(MANY_ROWS_XML))],
  ['import_too_many_sessions', () => buildClassRows(MAX_SESSION_COUNT / 20 + 1)],
  [
    'import_unpacked_too_large',
    () => buildWorkbookWithSheet(new Uint8Array(MAX_UNPACKED_SIZE_MB * 1_048_576)),
  ],
])('a file over a limit gets 413 %s', async (code, buildContent) => {
  expect(await importTimetable(await buildContent())).toMatchObject({
    status: 413,
    body: { code },
  });
});
