import type { z } from 'zod';

import { getOrInsert } from '../collections.ts';
import { CellError } from '../issue-log.ts';
import type { CellLocation } from '../schemas.ts';
import type { SheetRow } from './sheet.ts';
import { FORMULA_ERROR_PATTERN, type RawValue } from './text.ts';

const PLACEHOLDER_PATTERN = /^(null|n\/a|\*+|[-–—]+)$/i;
const SCIENTIFIC_NOTATION_PATTERN = /^(\d)(?:[.,](\d+))?e\+(\d+)$/i;

/** Longer than any valid value. It bounds the input of the parsers' regular expressions. */
const MAX_VALUE_LENGTH = 1000;

export interface Cell extends CellLocation {
  rawValue: RawValue;
  /** The cell holds a mark such as `NULL` or `*`. Its `value` is then empty. */
  isPlaceholder: boolean;
}

function getColumnLetter(columnIndex: number): string {
  const prefix = columnIndex < 26 ? '' : getColumnLetter(Math.floor(columnIndex / 26) - 1);
  return prefix + String.fromCharCode('A'.charCodeAt(0) + (columnIndex % 26));
}

export function locateCell(sheet: string, row: SheetRow, columnIndex: number, header = ''): Cell {
  const content = row.cells[columnIndex];
  const text = content?.text.slice(0, MAX_VALUE_LENGTH) ?? '';
  const isPlaceholder = PLACEHOLDER_PATTERN.test(text);
  return {
    sheet,
    row: row.number,
    column: getColumnLetter(columnIndex),
    header,
    value: isPlaceholder ? '' : text,
    rawValue: content?.rawValue ?? null,
    isPlaceholder,
  };
}

/** Parses each distinct value once. An error is not cached, so it names every cell that has it. */
export function memoizeParser<Result>(parseCell: (cell: Cell) => Result): (cell: Cell) => Result {
  const resultsByValue = new Map<RawValue, Result>();
  return (cell) => getOrInsert(resultsByValue, cell.rawValue, () => parseCell(cell));
}

/** For a column in which a failed formula, read as empty, would erase a stored value. */
export function requireNoFormulaError(cell: Cell): Cell {
  const { rawValue } = cell;
  if (
    cell.value === '' &&
    typeof rawValue === 'string' &&
    FORMULA_ERROR_PATTERN.test(rawValue.trim())
  ) {
    throw new CellError('formula_error', { ...cell, value: rawValue.trim() });
  }
  return cell;
}

export function requireValue(cell: Cell): Cell {
  requireNoFormulaError(cell);
  if (cell.value === '') throw new CellError('value_required', cell);
  return cell;
}

/** The second parameter is the schema of the same field in the API, whose length limit applies. */
export function parseText(cell: Cell, { maxLength }: z.ZodString): string {
  if (cell.rawValue instanceof Date) throw new CellError('converted_to_date', cell);
  if (SCIENTIFIC_NOTATION_PATTERN.test(cell.value)) {
    throw new CellError('converted_to_number', cell);
  }
  if (maxLength !== null && cell.value.length > maxLength) {
    throw new CellError('value_too_long', cell, { limit: maxLength });
  }
  return cell.value;
}

/** Some exports write every number with decimals: `2.0` is 2. */
export function getIntegerText({ value }: Cell): string {
  return value.replace(/^(\d+)\.0+$/, '$1');
}

/** Undoes the number format of an all-digit code: `50,101`, `50101.0` and `5.0101E+04`. */
export function getCodeText(cell: Cell): string {
  const text = getIntegerText(cell);
  if (/^[1-9]\d{0,2}([, ]\d{3})+$/.test(text)) return text.replace(/\D/g, '');
  const [, firstDigit, decimals = '', exponent] = SCIENTIFIC_NOTATION_PATTERN.exec(text) ?? [];
  // With fewer decimals, digits were rounded away.
  return firstDigit && decimals.length === Number(exponent) ? firstDigit + decimals : text;
}

export function parseCode(cell: Cell, schema: z.ZodString): string {
  return parseText({ ...cell, value: getCodeText(cell) }, schema);
}

export function parsePositiveInteger(cell: Cell, limit: number): number {
  const text = getIntegerText(requireValue(cell));
  if (!/^\d+$/.test(text) || Number(text) < 1 || Number(text) > limit) {
    throw new CellError('invalid_number', cell, { limit });
  }
  return Number(text);
}
