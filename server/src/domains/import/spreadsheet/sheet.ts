import { FifoMap } from 'toad-cache';

import { getOrInsert } from '../collections.ts';
import { createLimitError, MAX_CELL_COUNT, MAX_ROW_COUNT } from '../limits.ts';
import { convertToText, type RawValue } from './text.ts';

const CONTENT_CACHE_SIZE = 50_000;

interface CellContent {
  rawValue: RawValue;
  text: string;
}

export interface SheetRow {
  /** As the spreadsheet shows it: the first row is 1. */
  number: number;
  cells: CellContent[];
}

export interface Sheet {
  name: string;
  /** Blank rows are left out. */
  rows: SheetRow[];
}

export function createCellContent(rawValue: RawValue): CellContent {
  return { rawValue, text: convertToText(rawValue) };
}

export function listTexts({ cells }: SheetRow): string[] {
  return cells.map(({ text }) => text);
}

/** Accumulates the rows of a file, and enforces the limits on their number. */
export class Workbook {
  readonly sheets: Sheet[] = [];
  private readonly contentsByValue = new FifoMap<CellContent>(CONTENT_CACHE_SIZE);
  private readonly contentsByTimestamp = new FifoMap<CellContent>(CONTENT_CACHE_SIZE);
  private rowCount = 0;
  private cellCount = 0;

  addRow(sheetName: string, rowNumber: number, values: RawValue[]): void {
    const row = { number: rowNumber, cells: values.map((value) => this.internContent(value)) };
    const isBlank = row.cells.every(({ text }) => text === '');
    this.cellCount += isBlank ? 1 : values.length;
    if (this.cellCount > MAX_CELL_COUNT) throw createLimitError('import_too_many_cells');
    if (isBlank) return;
    this.rowCount += 1;
    if (this.rowCount > MAX_ROW_COUNT) throw createLimitError('import_too_many_rows');

    const sheet = this.sheets.at(-1);
    if (sheet?.name === sheetName) sheet.rows.push(row);
    else this.sheets.push({ name: sheetName, rows: [row] });
  }

  /** Most values recur in many rows, so each is converted and stored once. */
  private internContent(value: RawValue): CellContent {
    const createContent = (): CellContent => createCellContent(value);
    return value instanceof Date
      ? getOrInsert(this.contentsByTimestamp, value.getTime(), createContent)
      : getOrInsert(this.contentsByValue, value, createContent);
  }
}
