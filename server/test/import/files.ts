import Papa from 'papaparse';
import writeXlsxFile from 'write-excel-file/node';

export function buildCsv(rows, { delimiter = ',', newline = '\n' } = {}) {
  return buildTextFile(Papa.unparse(rows, { delimiter, newline }));
}

export function buildTextFile(text: string) {
  return { name: 'list.csv', bytes: Buffer.from(text) };
}

/** A Date becomes a date cell and a number a numeric cell. */
export async function buildXlsx(rowsBySheet) {
  const sheets = Object.entries(rowsBySheet).map(([sheet, rows]) => ({
    sheet,
    dateFormat: 'dd/mm/yyyy hh:mm',
    data: rows.map((row) => row.map((value) => (value === '' ? null : value))),
  }));
  return { name: 'list.xlsx', bytes: await writeXlsxFile(sheets).toBuffer() };
}

function mapCells(rows, convertCell) {
  return rows.map((row) => row.map(convertCell));
}

/** Converts text as a spreadsheet does when it is typed. */
function inferCellType(text: string) {
  if (/^\d+$/.test(text)) return Number(text);
  if (/^\d\d:\d\d$/.test(text)) return new Date(`1899-12-30T${text}Z`);
  return /^\d{4}-\d\d-\d\d$/.test(text) ? new Date(text) : text;
}

/** Ways to save the same rows of text, all of which must give the same result. */
export const FILE_ENCODERS = Object.entries({
  CSV: (rows) => buildCsv(rows),
  'CSV with semicolons and CRLF': (rows) => buildCsv(rows, { delimiter: ';', newline: '\r\n' }),
  'CSV with tabs and CR': (rows) => buildCsv(rows, { delimiter: '\t', newline: '\r' }),
  'CSV with a BOM': (rows) => buildTextFile(`\uFEFF${Papa.unparse(rows, { quotes: true })}`),
  'CSV with decomposed accents': (rows) =>
    buildCsv(mapCells(rows, (text) => text.normalize('NFD'))),
  'CSV with stray spaces': (rows) => buildCsv(mapCells(rows, (text) => ` ${text}\u00A0\u200B`)),
  'XLSX with text cells': (rows) => buildXlsx({ List: rows }),
  'XLSX with number, date and time cells': (rows) =>
    buildXlsx({ List: mapCells(rows, inferCellType) }),
});

export function sendImport(api, kind: string, { name, bytes }, query = {}) {
  return api.uploadFile(bytes, name, `/imports/${kind}?${new URLSearchParams(query)}`);
}
