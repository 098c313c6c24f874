import { createLimitError, MAX_CELL_COUNT, MAX_ROW_COUNT } from '../limits.ts';
import { convertToText, type RawValue } from './text.ts';

export interface SheetRow {
  /** As the spreadsheet shows it: the first row is 1. */
  number: number;
  values: RawValue[];
}

export interface Sheet {
  name: string;
  /** Blank rows are left out. */
  rows: SheetRow[];
}

/** Accumulates the rows of a file, and enforces the limits on their number. */
export class Workbook {
  readonly sheets: Sheet[] = [];
  private rowCount = 0;
  private cellCount = 0;

  addRow(sheetName: string, row: SheetRow): void {
    const isBlank = row.values.every((value) => convertToText(value) === '');
    this.cellCount += isBlank ? 1 : row.values.length;
    if (this.cellCount > MAX_CELL_COUNT) throw createLimitError('import_too_many_cells');
    if (isBlank) return;
    this.rowCount += 1;
    if (this.rowCount > MAX_ROW_COUNT) throw createLimitError('import_too_many_rows');

    const sheet = this.sheets.at(-1);
    if (sheet?.name === sheetName) sheet.rows.push(row);
    else this.sheets.push({ name: sheetName, rows: [row] });
  }
}
