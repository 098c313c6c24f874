import { DAY_MS, MINUTE_MS } from '../../../core/dates.ts';
import { CellError } from '../issue-log.ts';
import { type Cell, requireValue } from './cell.ts';
import { foldText } from './text.ts';

/** Both bounds are `HH:mm`. */
export interface TimeRange {
  start: string;
  end: string;
}

/** `7:30`, `07:30:00`, `0730`, `7h30`, `7g`, `7.30`, `1:00pm`; `sa` and `ch` are AM and PM. */
const TIME_PATTERN =
  /^(?<hour>\d{1,2})(?:(?:[:.hg]|gio)?(?<minute>[0-5]\d)(?::00(?:\.0+)?|p|phut|')?|h|g|gio|(?=[a-z]))(?<meridiem>am|pm|sa|ch)?$/;

function convertToClockTime(text: string): string | undefined {
  const compactText = text.replace(/ |(?<=[apm])\./g, '');
  const { hour, minute = '00', meridiem } = TIME_PATTERN.exec(compactText)?.groups ?? {};
  if (hour === undefined || Number(hour) > (meridiem ? 12 : 23)) return undefined;
  const afternoonOffset = meridiem === 'pm' || meridiem === 'ch' ? 12 : 0;
  const hourOfDay = meridiem ? (Number(hour) % 12) + afternoonOffset : Number(hour);
  return `${String(hourOfDay).padStart(2, '0')}:${minute}`;
}

/** A spreadsheet stores a time as a fraction of a day, which is not exact to the millisecond. */
function formatTimeOfDay(timestampMs: number): string | undefined {
  if (Number.isNaN(timestampMs)) return undefined;
  const roundedMs = (Math.round(timestampMs / MINUTE_MS) * MINUTE_MS) % DAY_MS;
  // Midnight is a date without a time.
  return roundedMs === 0 ? undefined : new Date(roundedMs).toISOString().slice(11, 16);
}

function findClockTime({ rawValue, value }: Cell): string | undefined {
  if (rawValue instanceof Date) return formatTimeOfDay(rawValue.getTime());
  if (/^0[.,]\d+$/.test(value)) return formatTimeOfDay(Number(value.replace(',', '.')) * DAY_MS);
  // The number 7.25 may be 07:25 or 07:15.
  if (typeof rawValue === 'number' && !Number.isInteger(rawValue)) return undefined;
  return convertToClockTime(foldText(value).replace(/^\d+[/.-]\d+[/.-]\d+[t ]/, ''));
}

export function parseClockTime(cell: Cell): string {
  const clockTime = findClockTime(requireValue(cell));
  if (clockTime === undefined) throw new CellError('invalid_time', cell);
  return clockTime;
}

export function requirePositiveDuration(range: TimeRange, cell: Cell): TimeRange {
  if (range.end <= range.start) throw new CellError('end_before_start', cell);
  return range;
}

export function parseTimeRange(cell: Cell): TimeRange {
  const parts = foldText(requireValue(cell).value).split(/->|[-–—~→]|to|den/);
  const [start, end] = parts.map(convertToClockTime);
  if (parts.length !== 2 || !start || !end) throw new CellError('invalid_time', cell);
  // In "1:00-2:40 PM", PM applies to both times.
  const afternoonStart = /(p\.?m\.?|ch)$/i.test(cell.value) && convertToClockTime(`${parts[0]}pm`);
  const range = { start: afternoonStart && afternoonStart < end ? afternoonStart : start, end };
  return requirePositiveDuration(range, cell);
}
