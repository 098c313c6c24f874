import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { strToU8, zipSync } from 'fflate';
import { afterAll, expect, test } from 'vitest';

import { readXlsx } from '../../src/domains/import/spreadsheet/xlsx/reader.ts';

const TYPE_URL = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'rostra-xlsx-'));
afterAll(() => rm(temporaryDirectory, { recursive: true }));

/** Each option is XML, and each of `cells`, `rows` and `sheet` replaces more than the one before. */
function buildWorkbook({
  cells = '<c><v>1</v></c>',
  rows = `<row>${cells}</row>`,
  sheet = `<worksheet><sheetData>${rows}</sheetData></worksheet>`,
  tabs = '<sheet name="List" r:id="sheet"/>',
  sheetTarget = 'worksheets/sheet1.xml',
  properties = '',
  strings = '',
  styles = '',
}) {
  return zipSync({
    'xl/worksheets/sheet1.xml': strToU8(sheet),
    'xl/workbook.xml': strToU8(`<workbook>${properties}<sheets>${tabs}</sheets></workbook>`),
    'xl/_rels/workbook.xml.rels': strToU8(`<Relationships>
      <Relationship Id="sheet" Type="${TYPE_URL}/worksheet" Target="${sheetTarget}"/>
      <Relationship Id="chart" Type="${TYPE_URL}/chartsheet" Target="chartsheets/sheet1.xml"/>
      <Relationship Id="strings" Type="${TYPE_URL}/sharedStrings" Target="sharedStrings.xml"/>
      <Relationship Id="styles" Type="${TYPE_URL}/styles" Target="styles.xml"/>
    </Relationships>`),
    ...(strings && { 'xl/sharedStrings.xml': strToU8(`<sst>${strings}</sst>`) }),
    ...(styles && { 'xl/styles.xml': strToU8(`<styleSheet>${styles}</styleSheet>`) }),
  });
}

async function readSheets(bytes: Uint8Array) {
  const filePath = path.join(temporaryDirectory, 'list.xlsx');
  await writeFile(filePath, bytes);
  return readXlsx(filePath);
}

async function readFirstRow(options) {
  const [sheet] = await readSheets(buildWorkbook(options));
  return sheet.rows[0].cells.map(({ rawValue }) => rawValue);
}

test.each([
  ['<c><v>1.5E2</v></c>', 150],
  ['<c t="b"><v>0</v></c>', false],
  ['<c t="str"><f>A2&amp;B2</f><v>R&amp;D</v></c>', 'R&D'],
  ['<c t="inlineStr"><is><t>To&#225;n_x000D_</t></is></c>', 'Toán\r'],
  ['<c t="inlineStr"> <is> <t><![CDATA[A<B]]></t> </is> </c>', 'A<B'],
  ['<c t="d"><v>2027-03-18T07:30:00</v></c>', new Date('2027-03-18T07:30Z')],
])('the cell %s has its value', async (cells, expectedValue) => {
  expect(await readFirstRow({ cells })).toEqual([expectedValue]);
});

test.each(['<c s="1"/>', '<c><v/></c>', '<c><f>1+1</f></c>', ''])(
  'the cell %j is empty',
  async (cell) => {
    expect(await readFirstRow({ cells: `${cell}<c r="B1"><v>7</v></c>` })).toEqual([null, 7]);
  },
);

test('a failed formula has its error value', async () => {
  const cells = '<c t="e"><v>#REF!</v></c><c><v>7</v></c>';
  expect(await readFirstRow({ cells })).toEqual(['#REF!', 7]);
});

test('a shared string joins its runs without the phonetic guide', async () => {
  const strings = '<si/><si><r><t>Giải </t></r><r><t>tích</t></r><rPh><t>x</t></rPh></si>';
  expect(await readFirstRow({ strings, cells: '<c t="s"><v>1</v></c>' })).toEqual(['Giải tích']);
});

test('characters and entities that span chunks stay whole', async () => {
  const cells = `<c t="str"><v>${'ễễ&amp;'.repeat(20_000)}</v></c>`;
  expect(await readFirstRow({ cells })).toEqual(['ễễ&'.repeat(20_000)]);
});

const STYLED_CELL = '<c s="1"><v>46464.3125</v></c>';
const STYLED_DATE = new Date('2027-03-18T07:30Z');

function buildStyles(formatId: number, formatCode = '0') {
  return `<numFmts><numFmt numFmtId="164" formatCode="${formatCode}"/></numFmts>
    <cellStyleXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellStyleXfs>
    <cellXfs><xf numFmtId="0"/><xf numFmtId="${formatId}"/></cellXfs>`;
}

test.each([
  ['dd/mm/yyyy', STYLED_DATE],
  ['[$-42A]&quot;ngày&quot;\\ d;@', STYLED_DATE],
  ['[h]:mm', STYLED_DATE],
  ['General', 46464.3125],
  ['0 &quot;h&quot;', 46464.3125],
  ['[Red]0\\d', 46464.3125],
])('a number with the format %s is %s', async (formatCode, expectedValue) => {
  const styles = buildStyles(164, formatCode);
  expect(await readFirstRow({ styles, cells: STYLED_CELL })).toEqual([expectedValue]);
});

test('a built-in date format marks a date', async () => {
  expect(await readFirstRow({ styles: buildStyles(22), cells: STYLED_CELL })).toEqual([
    STYLED_DATE,
  ]);
});

test('a workbook can count its dates from 1904', async () => {
  const row = await readFirstRow({
    properties: '<workbookPr date1904="1"/>',
    styles: buildStyles(14),
    cells: '<c s="1"><v>45002</v></c>',
  });
  expect(row).toEqual([new Date('2027-03-18')]);
});

test('elements may have a namespace prefix, after a byte order mark', async () => {
  const sheet = '\uFEFF<x:worksheet><x:row><x:c><x:v>7</x:v></x:c></x:row></x:worksheet>';
  expect(await readFirstRow({ sheet })).toEqual([7]);
});

test("a sheet's path may be absolute, in another letter case", async () => {
  expect(await readFirstRow({ sheetTarget: '/xl/worksheets/Sheet1.xml' })).toEqual([1]);
});

test('a chart sheet is left out', async () => {
  const tabs = '<sheet name="Chart" r:id="chart"/><sheet name="Lý &amp; Hóa" r:id="sheet"/>';
  expect(await readSheets(buildWorkbook({ tabs }))).toMatchObject([{ name: 'Lý & Hóa' }]);
});

test('rows keep their numbers, also beside a stray cell in the far corner', async () => {
  const rows = `<row r="3"><c><v>1</v></c></row><row><c><v>1</v></c></row>
    <row r="90000"><c r="XFD90000"><v>1</v></c></row>`;
  const [sheet] = await readSheets(buildWorkbook({ rows }));
  expect(sheet.rows.map(({ number }) => number)).toEqual([3, 4, 90_000]);
});

test.each([
  ['truncated XML', { sheet: '<worksheet><sheetData><row><c><v>1</v></c></row>' }],
  ['a missing sheet', { sheetTarget: 'worksheets/sheet2.xml' }],
  ['a missing shared string', { cells: '<c t="s"><v>0</v></c>' }],
  ['a column after XFD', { cells: '<c r="ZZZZZZ1"><v>1</v></c>' }],
  ['an invalid row number', { rows: '<row r="x"/>' }],
  ['an oversized value', { cells: `<c><v>${'1'.repeat(2_000_000)}</v></c>` }],
])('a workbook with %s is unreadable', async (_name, options) => {
  await expect(readSheets(buildWorkbook(options))).rejects.toMatchObject({
    code: 'import_file_unreadable',
  });
});

test('a part that is larger than the archive declares is unreadable', async () => {
  const bytes = Buffer.from(buildWorkbook({ rows: '<row/>'.repeat(100_000) }));
  const unpackedSizeOffset = bytes.indexOf('PK\x01\x02') + 24;
  bytes.writeUInt32LE(100, unpackedSizeOffset);
  await expect(readSheets(bytes)).rejects.toMatchObject({ code: 'import_file_unreadable' });
});

test('a part with corrupt compressed data is unreadable', async () => {
  const bytes = buildWorkbook({}).fill(0xff, 54, 64);
  await expect(readSheets(bytes)).rejects.toMatchObject({ code: 'import_file_unreadable' });
});
