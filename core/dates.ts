import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getISODay } from 'date-fns/getISODay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// Calendar arithmetic on `YYYY-MM-DD`, `YYYY-MM` and `HH:mm` strings. No function involves a zone.

export const MINUTES_PER_HOUR = 60;

/** Reads the local getters, because `toISOString()` would shift the day. */
export function serializeDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function shiftDate(date: string, dayCount: number): string {
  return serializeDate(addDays(parseISO(date), dayCount));
}

export function shiftMonth(month: string, monthCount: number): string {
  return lightFormat(addMonths(parseISO(month), monthCount), 'yyyy-MM');
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function getDayOfMonth(date: string): number {
  return Number(date.slice(8));
}

/** Returns the Monday of the week of `date`. */
export function getWeekStart(date: string): string {
  return shiftDate(date, 1 - getISODay(parseISO(date)));
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: string, to: string): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from));
}

export function listDatesFrom(firstDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) => shiftDate(firstDate, index));
}

/** Returns the minutes from midnight to `clockTime`. */
export function parseMinutes(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * MINUTES_PER_HOUR + Number(clockTime.slice(3));
}
