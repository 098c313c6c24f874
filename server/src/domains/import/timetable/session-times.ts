import type { UniversityRow } from '../../../database/schema/calendar.ts';
import { forEachYielding, listIntegers } from '../collections.ts';
import { CellError, type IssueLog } from '../issue-log.ts';
import {
  type Cell,
  getIntegerText,
  memoizeParser,
  parsePositiveInteger,
} from '../spreadsheet/cell.ts';
import {
  parseClockTime,
  parseTimeRange,
  requirePositiveDuration,
  type TimeRange,
} from '../spreadsheet/times.ts';
import type { TimetableRow } from './format.ts';
import { parseNumberList } from './number-list.ts';

type PeriodRange = [first: number, last: number];

const MAX_PERIOD_NUMBER = 30;
const MAX_RUN_PERIOD_NUMBER = 19;

/** The only run of digits that is also a plausible period number. */
const AMBIGUOUS_RUN = '12';

/** The columns that can give a row's time, in order of preference. */
export const TIME_FIELDS = ['startTime', 'timeRange', 'periods', 'firstPeriod'] as const;

/** Maps each run of consecutive periods to its range: both `890` and `8910` are periods 8 to 10. */
function buildDigitRuns(): Map<string, PeriodRange> {
  const ranges = new Map<string, PeriodRange>();
  // Descending, so that `123` ends as periods 1 to 3, not 11 to 13.
  for (const first of listIntegers(1, MAX_RUN_PERIOD_NUMBER).reverse()) {
    for (const last of listIntegers(first + 1, MAX_RUN_PERIOD_NUMBER)) {
      const periodNumbers = listIntegers(first, last);
      ranges.set(periodNumbers.join(''), [first, last]);
      ranges.set(periodNumbers.map((number) => number % 10).join(''), [first, last]);
    }
  }
  return ranges;
}

const DIGIT_RUNS = buildDigitRuns();

/** Some registrars pad a run with a dash for each free period: `---456----`. */
function getRunText(cell: Cell): string {
  return getIntegerText(cell).replace(/^-*(\d+)-*$/, '$1');
}

function parsePeriodRange(cell: Cell, hasDigitRuns: boolean, log: IssueLog): PeriodRange {
  const runText = getRunText(cell);
  if (runText === '0' && hasDigitRuns) return [10, 10];
  const isPeriodNumber =
    runText === AMBIGUOUS_RUN &&
    !hasDigitRuns &&
    log.requireAnswer('periodNotation', cell) === 'number';
  const runRange = isPeriodNumber ? undefined : DIGIT_RUNS.get(runText);
  if (runRange) return runRange;

  const periodNumbers = parseNumberList({ ...cell, value: runText }, 'invalid_periods');
  const [first, last] = [Math.min(...periodNumbers), Math.max(...periodNumbers)];
  if (periodNumbers.length !== last - first + 1) throw new CellError('invalid_periods', cell);
  return [first, last];
}

function parsePeriodColumns(row: TimetableRow): PeriodRange {
  const first = parsePositiveInteger(row.getCell('firstPeriod'), MAX_PERIOD_NUMBER);
  return row.hasColumn('lastPeriod')
    ? [first, parsePositiveInteger(row.getCell('lastPeriod'), MAX_PERIOD_NUMBER)]
    : [first, first + parsePositiveInteger(row.getCell('periodCount'), MAX_PERIOD_NUMBER) - 1];
}

function convertToTimeRange(
  [first, last]: PeriodRange,
  periods: UniversityRow['periods'],
  cell: Cell,
): TimeRange {
  if (periods.length === 0) throw new CellError('period_table_missing', cell);
  const getPeriod = (periodNumber: number): TimeRange => {
    const period = periods.find(({ number }) => number === periodNumber);
    if (!period) throw new CellError('unknown_period', { ...cell, value: String(periodNumber) });
    return period;
  };
  return requirePositiveDuration({ start: getPeriod(first).start, end: getPeriod(last).end }, cell);
}

/** Returns a function that reads a row's start and end from its clock times or its periods. */
export async function createTimeReader(
  rows: TimetableRow[],
  periods: UniversityRow['periods'],
  log: IssueLog,
): Promise<(row: TimetableRow) => TimeRange> {
  let hasDigitRuns = false;
  await forEachYielding(rows, (row) => {
    if (hasDigitRuns || !row.hasColumn('periods')) return;
    const runText = getRunText(row.getCell('periods'));
    hasDigitRuns = runText !== AMBIGUOUS_RUN && DIGIT_RUNS.has(runText);
  });

  const readClockTime = memoizeParser(parseClockTime);
  const readTimeRange = memoizeParser(parseTimeRange);
  const readPeriodRange = memoizeParser((cell) => parsePeriodRange(cell, hasDigitRuns, log));
  return (row) => {
    const field = row.getPreferredField(...TIME_FIELDS);
    const cell = row.getCell(field);
    switch (field) {
      case 'startTime': {
        const endCell = row.getCell('endTime');
        const range = { start: readClockTime(cell), end: readClockTime(endCell) };
        return requirePositiveDuration(range, endCell);
      }
      case 'timeRange':
        return readTimeRange(cell);
      case 'periods':
        return convertToTimeRange(readPeriodRange(cell), periods, cell);
      case 'firstPeriod':
        return convertToTimeRange(parsePeriodColumns(row), periods, cell);
    }
  };
}
