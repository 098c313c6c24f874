import { type DateRange, listDates } from '../../core/dates.ts';
import type { LeaveCategory } from '../../database/schema/request.ts';
import type { Holiday } from '../calendar/schemas.ts';
import { resolveCalendarDay, type WorkingWeeks } from '../calendar/working-days.ts';

// Days are counted when read, so a change to the calendar applies to every request at once.

export interface WorkCalendar extends WorkingWeeks {
  holidaysByDate: Record<string, Pick<Holiday, 'name' | 'isWorkingDay'>>;
}

export interface LeavePeriod extends DateRange {
  halfDay: boolean;
}

/** The period of a pending or approved request. */
export interface BookedLeave extends LeavePeriod {
  requestId: string;
  leaveTypeId: string;
  category: LeaveCategory;
  isApproved: boolean;
}

export function getYear(date: string): number {
  return Number(date.slice(0, 4));
}

export function getYearRange(firstYear: number, lastYear = firstYear): DateRange {
  return { from: `${firstYear}-01-01`, to: `${lastYear}-12-31` };
}

export function getCoveringYears(periods: DateRange[]): DateRange {
  const years = periods.flatMap(({ from, to }) => [getYear(from), getYear(to)]);
  return getYearRange(Math.min(...years), Math.max(...years));
}

/** Counts the working days of `period` that fall within `bounds`. */
export function countWorkingDays(
  period: LeavePeriod,
  calendar: WorkCalendar,
  bounds: DateRange = period,
): number {
  const from = period.from > bounds.from ? period.from : bounds.from;
  const to = period.to < bounds.to ? period.to : bounds.to;
  const workingDays = listDates({ from, to })
    .map((date) => resolveCalendarDay(date, calendar, calendar.holidaysByDate[date] ?? null))
    .filter(({ dayType }) => dayType === 'working');
  return workingDays.length * (period.halfDay ? 0.5 : 1);
}

export function sumWorkingDays(
  periods: LeavePeriod[],
  calendar: WorkCalendar,
  bounds: DateRange,
): number {
  return periods.reduce((sum, period) => sum + countWorkingDays(period, calendar, bounds), 0);
}
