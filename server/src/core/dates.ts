import { DateTime } from 'luxon';
import { LruMap } from 'toad-cache';

// A date is `YYYY-MM-DD` and a clock time is `HH:mm`, so both compare correctly as strings.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_HOUR = 60;
const CONVERSION_CACHE_SIZE = 4096;

/** Both bounds are inclusive. */
export interface DateRange {
  from: string;
  to: string;
}

// A zone conversion goes through Intl and is slow, and concurrent requests repeat the same few.
const localMinuteCache = new LruMap<string>(CONVERSION_CACHE_SIZE);
const instantCache = new LruMap<number>(CONVERSION_CACHE_SIZE);

function readThroughCache<Value>(
  cache: LruMap<Value>,
  key: string,
  computeValue: () => Value,
): Value {
  const value = cache.get(key) ?? computeValue();
  cache.set(key, value);
  return value;
}

function formatLocalMinute(instant: Date, timeZone: string): string {
  return readThroughCache(
    localMinuteCache,
    `${Math.floor(instant.getTime() / MINUTE_MS)} ${timeZone}`,
    () => DateTime.fromJSDate(instant, { zone: timeZone }).toFormat('yyyy-MM-dd HH:mm'),
  );
}

export function getLocalDate(instant: Date, timeZone: string): string {
  return formatLocalMinute(instant, timeZone).slice(0, 10);
}

/** Truncates seconds: 07:30:59 gives `07:30`. */
export function getLocalTime(instant: Date, timeZone: string): string {
  return formatLocalMinute(instant, timeZone).slice(11);
}

export function getInstant(date: string, clockTime: string, timeZone: string): Date {
  const localTime = `${date}T${clockTime}`;
  return new Date(
    readThroughCache(instantCache, `${localTime} ${timeZone}`, () =>
      DateTime.fromISO(localTime, { zone: timeZone }).toMillis(),
    ),
  );
}

export function addMilliseconds(instant: Date, durationMs: number): Date {
  return new Date(instant.getTime() + durationMs);
}

/** Several times faster than slicing `toISOString()`. */
function formatUtcDate(instant: Date): string {
  const year = String(instant.getUTCFullYear()).padStart(4, '0');
  const month = String(instant.getUTCMonth() + 1).padStart(2, '0');
  const day = String(instant.getUTCDate()).padStart(2, '0');
  return `${year}-${month}-${day}`;
}

export function addDays(date: string, dayCount: number): string {
  return formatUtcDate(new Date(Date.parse(date) + dayCount * DAY_MS));
}

/** Returns the ISO weekday: 1 for Monday to 7 for Sunday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

export function getWeekRange(date: string): DateRange {
  const monday = addDays(date, 1 - getWeekday(date));
  return { from: monday, to: addDays(monday, 6) };
}

export function getMonthRange(month: string): DateRange {
  const lastDay = new Date(`${month}-01`);
  // Day 0 of a month is the last day of the month before it.
  lastDay.setUTCMonth(lastDay.getUTCMonth() + 1, 0);
  return { from: `${month}-01`, to: formatUtcDate(lastDay) };
}

export function listDates({ from, to }: DateRange): string[] {
  const dates: string[] = [];
  const lastTime = Date.parse(to);
  for (let time = Date.parse(from); time <= lastTime; time += DAY_MS) {
    dates.push(formatUtcDate(new Date(time)));
  }
  return dates;
}

export function countDaysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function parseMinutes(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * MINUTES_PER_HOUR + Number(clockTime.slice(3));
}
