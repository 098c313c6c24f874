import { listIntegers } from '../collections.ts';
import { CellError } from '../issue-log.ts';
import { type Cell, getIntegerText, requireValue } from '../spreadsheet/cell.ts';
import { isDateLike } from '../spreadsheet/dates.ts';

function createListError(cell: Cell, code: 'invalid_weeks' | 'invalid_periods'): CellError {
  // Five digits from 4 are the serial number of a date between 2009 and 2036.
  if (isDateLike(cell) || /^4\d{4}$/.test(cell.value))
    return new CellError('converted_to_date', cell);
  // With a decimal comma, "2,10" becomes the number 2.1.
  return new CellError(/^\d+\.\d+$/.test(cell.value) ? 'converted_to_number' : code, cell);
}

/** Expands `2-4, 7` to its distinct numbers, in their written order. */
export function parseNumberList(
  cell: Cell,
  errorCode: 'invalid_weeks' | 'invalid_periods',
): number[] {
  const numbers = getIntegerText(requireValue(cell))
    .replace(/ ?(->|[-–—−→]) ?/g, '-')
    .split(/[,; ]+/)
    .filter(Boolean)
    .flatMap((item) => {
      const [, first, last = first] = /^(\d{1,2})(?:-(\d{1,2}))?$/.exec(item) ?? [];
      if (first === undefined || Number(last) < Number(first))
        throw createListError(cell, errorCode);
      return listIntegers(Number(first), Number(last));
    });
  if (numbers.length === 0) throw new CellError(errorCode, cell);
  return [...new Set(numbers)];
}
