import { readFile } from 'node:fs/promises';

import { ApiError } from '../../../../core/errors.ts';
import { type Sheet, Workbook } from '../sheet.ts';
import { SERIAL_NUMBER_EPOCH } from '../text.ts';
import { XmlArchive } from './archive.ts';
import { readManifest } from './manifest.ts';
import { type CellContext, readRows } from './rows.ts';
import { readSharedStrings } from './strings.ts';
import { readDateStyleIndexes } from './styles.ts';

async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  const archive = await XmlArchive.openBuffer(bytes);
  const { sheetNamesByPath, sharedStringsPath, stylesPath, isDate1904 } =
    await readManifest(archive);
  const context: CellContext = {
    sharedStrings: sharedStringsPath ? await readSharedStrings(archive, sharedStringsPath) : [],
    dateStyleIndexes: stylesPath ? await readDateStyleIndexes(archive, stylesPath) : new Set(),
    epochMs: Date.parse(isDate1904 ? '1904-01-01' : SERIAL_NUMBER_EPOCH),
  };
  const workbook = new Workbook();
  for (const [partPath, sheetName] of sheetNamesByPath) {
    await readRows(archive, partPath, context, (rowNumber, values) =>
      workbook.addRow(sheetName, rowNumber, values),
    );
  }
  return workbook.sheets;
}

/**
 * Sheets are streamed. A reader that parses a sheet whole, such as read-excel-file, blocks for
 * seconds and needs 300 MB for 100,000 rows, before any limit on rows can apply.
 */
export async function readXlsx(filePath: string): Promise<Sheet[]> {
  const bytes = await readFile(filePath);
  try {
    return await readSheets(bytes);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError('import_file_unreadable', `file is not XLSX: ${String(error)}`);
  }
}
