import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';

import Papa from 'papaparse';

import { ApiError } from '../../../core/errors.ts';
import type { Upload } from '../../file/transfer.ts';
import { createIssue, type IssueLog } from '../issue-log.ts';
import { createLimitError } from '../limits.ts';
import { locateCell } from './cell.ts';
import { createCellContent, type Sheet, Workbook } from './sheet.ts';
import { convertToText } from './text.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_LENGTH = 65_536;

function decodeUtf8(bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ApiError('import_not_utf8', 'file is not UTF-8 text; save it as CSV UTF-8 or XLSX');
  }
}

/** Title rows mislead Papa's own detection, so the delimiter is the one that yields the header. */
function detectDelimiter(text: string, countHeaders: (values: string[]) => number): string {
  const headerCounts = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, CHUNK_LENGTH), { delimiter, preview: 100 });
    return Math.max(0, ...data.map((values) => countHeaders(values.map(convertToText))));
  });
  return DELIMITERS[headerCounts.indexOf(Math.max(...headerCounts))] ?? ',';
}

/** Yields whole lines with LF ends, and lets other requests run between chunks. */
async function* splitIntoChunks(text: string): AsyncGenerator<string> {
  const lineEndPattern = /\r\n?|\n|$/g;
  for (let start = 0; start < text.length; start = lineEndPattern.lastIndex) {
    lineEndPattern.lastIndex = Math.min(start + CHUNK_LENGTH, text.length);
    lineEndPattern.test(text);
    const chunk = text.slice(start, lineEndPattern.lastIndex);
    if (chunk.length > 16 * CHUNK_LENGTH) throw createLimitError('import_too_many_cells');
    yield chunk.replace(/\r\n?/g, '\n');
    await setImmediate();
  }
}

export async function readCsv(
  { temporaryPath, name }: Upload,
  countHeaders: (values: string[]) => number,
  log: IssueLog,
): Promise<Sheet[]> {
  const text = decodeUtf8(await readFile(temporaryPath));
  const workbook = new Workbook();
  const chunks = Readable.from(splitIntoChunks(text));
  let rowNumber = 0;
  await new Promise((resolve, reject) => {
    Papa.parse<string[]>(chunks, {
      delimiter: detectDelimiter(text, countHeaders),
      newline: '\n',
      step: ({ data: values, errors }) => {
        rowNumber += 1;
        if (errors.length === 0) return workbook.addRow(name, rowNumber, values);
        const row = { number: rowNumber, cells: values.map(createCellContent) };
        const cell = locateCell(name, row, values.length - 1);
        log.errors.addIssue(createIssue('malformed_quotes', cell));
      },
      complete: resolve,
      error: reject,
    });
  }).finally(() => chunks.destroy());
  return workbook.sheets;
}
