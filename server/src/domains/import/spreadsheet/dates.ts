import { Info } from 'luxon';

import { addDays } from '../../../core/dates.ts';
import { dateSchema } from '../../../core/schemas.ts';
import { forEachYielding } from '../collections.ts';
import { CellError, type IssueLog } from '../issue-log.ts';
import type { Answers } from '../schemas.ts';
import { type Cell, getIntegerText, memoizeParser, requireValue } from './cell.ts';
import type { TableRow } from './table.ts';
import { foldText, SERIAL_NUMBER_EPOCH } from './text.ts';

type DateOrder = NonNullable<Answers['dateOrder']>;

/** Returns `YYYY-MM-DD`. */
export type DateParser = (cell: Cell) => string;

const MONTH_NAMES = Info.months('long', { locale: 'en' }).map(foldText);
/** A two-digit year is at most this far in the future. */
const FUTURE_YEAR_COUNT = 10;

const WEEKDAY_PREFIX_PATTERN = /^(thu (\d|[a-z]+),|chu nhat|(mon|tue|wed|thu|fri|sat|sun)[a-z]*)/;
const TIME_SUFFIX_PATTERN = /[t ]\d{1,2}:\d\d(:\d\d(\.\d+)?)?( ?[ap]m|z|[+-]\d\d:?\d\d)?$/;

/** Splits a written date into its numbers and month name, in their written order. */
function splitDate(text: string): string[] {
  const bareText = foldText(text)
    .replace(WEEKDAY_PREFIX_PATTERN, '')
    .replace(TIME_SUFFIX_PATTERN, '')
    .replace(/ngay|thang|thg|nam|(?<=\d)(st|nd|rd|th)\b/g, ' ');
  return bareText.match(/\d+|[a-z]+/g) ?? [];
}

function findMonthByName(name: string): number | undefined {
  const index = MONTH_NAMES.findIndex((month) => name.length >= 3 && month.startsWith(name));
  return index === -1 ? undefined : index + 1;
}

/** Returns the order that a date proves by having a number above 12. */
function detectDateOrder(text: string): DateOrder | undefined {
  const parts = splitDate(text).map(Number);
  const [first = NaN, second = NaN] = parts;
  if (parts.length !== 3 || first > 31 || second > 31) return undefined;
  if (first > 12 && second <= 12) return 'day_first';
  return second > 12 && first <= 12 ? 'month_first' : undefined;
}

function formatIsoDate(year: number, month: number, day: number): string {
  return [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
}

function expandYear(text: string, currentYear: number): number {
  if (text.length !== 2) return Number(text);
  const year = 2000 + Number(text);
  return year > currentYear + FUTURE_YEAR_COUNT ? year - 100 : year;
}

/** The result is not validated. `getOrder` is called only for a date that fits both orders. */
function convertToIsoDate(text: string, currentYear: number, getOrder: () => DateOrder): string {
  if (/^\d{5}$/.test(text)) return addDays(SERIAL_NUMBER_EPOCH, Number(text));
  if (/^\d{8}$/.test(text)) return text.replace(/(\d{4})(\d\d)/, '$1-$2-');

  const parts = splitDate(text);
  if (parts.length !== 3) return '';
  const [first = '', second = '', third = ''] = parts;
  const [firstMonth, secondMonth] = [findMonthByName(first), findMonthByName(second)];
  if (/^\d{4}$/.test(first)) {
    return formatIsoDate(Number(first), secondMonth ?? Number(second), Number(third));
  }
  const year = expandYear(third, currentYear);
  const dayFirstDate = formatIsoDate(year, secondMonth ?? Number(second), Number(first));
  const monthFirstDate = formatIsoDate(year, firstMonth ?? Number(first), Number(second));
  if (!isValidDate(dayFirstDate) || dayFirstDate === monthFirstDate) return monthFirstDate;
  return !isValidDate(monthFirstDate) || getOrder() === 'day_first' ? dayFirstDate : monthFirstDate;
}

function isValidDate(date: string): boolean {
  return dateSchema.safeParse(date).success;
}

/** Tells whether a spreadsheet has converted a range such as `2-9` to a date. */
export function isDateLike({ rawValue, value }: Cell): boolean {
  return (
    rawValue instanceof Date ||
    /^(\d+\/\d+(\/\d+)?|\d{4}-\d+-\d+|\d+[.-]\d+[.-]\d{4})( |$)/.test(value) ||
    /^\d+-thg/i.test(value) ||
    splitDate(value).some((part) => findMonthByName(part) !== undefined)
  );
}

/** Takes the day/month order from the file's own dates in `fields`, and asks when none shows it. */
export async function createDateParser<Field>(
  rows: TableRow<Field>[],
  fields: Field[],
  now: Date,
  log: IssueLog,
): Promise<DateParser> {
  const texts = new Set<string>();
  await forEachYielding(rows, (row) =>
    fields.forEach((field) => texts.add(row.getCell(field).value)),
  );
  const provenOrders = new Set<DateOrder>();
  await forEachYielding(texts, (text) => {
    const order = detectDateOrder(text);
    if (order) provenOrders.add(order);
  });

  function getOrder(cell: Cell): DateOrder {
    if (provenOrders.size > 1) throw new CellError('mixed_date_order', cell);
    return [...provenOrders][0] ?? log.requireAnswer('dateOrder', cell);
  }

  return memoizeParser((cell) => {
    const text = getIntegerText(requireValue(cell));
    const date = convertToIsoDate(text, now.getUTCFullYear(), () => getOrder(cell));
    if (!isValidDate(date)) throw new CellError('invalid_date', cell);
    return date;
  });
}
