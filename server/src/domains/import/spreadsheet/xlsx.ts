import { fork } from 'node:child_process';
import { on } from 'node:events';

import { ApiError } from '../../../core/errors.ts';
import { createLimitError, MAX_UNPACKED_SIZE_MB } from '../limits.ts';
import { type Sheet, Workbook } from './sheet.ts';
import type { RawValue } from './text.ts';

const READER_URL = new URL('xlsx-process.js', import.meta.url);
const READER_HEAP_MB = 256;
const READER_TIMEOUT_MS = 60_000;

export type ReaderMessage =
  | { type: 'rows'; sheet: string; firstRowNumber: number; rows: RawValue[][] }
  | { type: 'unreadable'; reason: string }
  | { type: 'too_large' }
  | { type: 'end' };

/**
 * read-excel-file parses synchronously and pads a sheet to its furthest cell. In a child process
 * it can neither block the event loop nor exhaust the server's heap.
 */
export async function readXlsx(filePath: string): Promise<Sheet[]> {
  const reader = fork(READER_URL, [filePath, String(MAX_UNPACKED_SIZE_MB * 1_048_576)], {
    execArgv: [`--max-old-space-size=${READER_HEAP_MB}`, '--max-semi-space-size=4'],
    env: {},
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    timeout: READER_TIMEOUT_MS,
  });
  const events = on(reader, 'message', { close: ['close'] }) as AsyncIterable<[ReaderMessage]>;
  const workbook = new Workbook();
  try {
    for await (const [message] of events) {
      switch (message.type) {
        case 'end':
          return workbook.sheets;
        case 'too_large':
          throw createLimitError('import_unpacked_too_large');
        case 'unreadable':
          throw new ApiError('import_file_unreadable', `file is not XLSX: ${message.reason}`);
        case 'rows':
          for (const [index, values] of message.rows.entries()) {
            workbook.addRow(message.sheet, message.firstRowNumber + index, values);
          }
      }
    }
  } finally {
    reader.kill();
  }
  // The heap limit and the timeout both end the process with a signal.
  if (reader.signalCode) throw createLimitError('import_too_many_cells');
  throw new Error(`${READER_URL.pathname} exited with code ${reader.exitCode}`);
}
