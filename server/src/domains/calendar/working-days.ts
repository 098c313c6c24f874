import { isDeepStrictEqual } from 'node:util';

import { addDays, getWeekday } from '../../core/dates.ts';
import type { UniversityRow } from '../../database/schema/calendar.ts';
import type { CalendarDay, Holiday } from './schemas.ts';

export type WorkingWeeks = Pick<UniversityRow, 'workingWeekdays' | 'formerWorkingWeeks'>;

function isWorkingWeekday(date: string, weeks: WorkingWeeks): boolean {
  const week = weeks.formerWorkingWeeks.find(({ lastDate }) => date <= lastDate) ?? weeks;
  return week.workingWeekdays.includes(getWeekday(date));
}

/** Applies `newWeekdays` from `today` on. On the installation date, it replaces the default. */
export function changeWorkingWeek(
  { workingWeekdays, formerWorkingWeeks, attendanceStartDate }: UniversityRow,
  newWeekdays: number[],
  today: string,
): WorkingWeeks {
  const sortedWeekdays = [...new Set(newWeekdays)].sort();
  const endsCurrentWeek =
    today > attendanceStartDate && !isDeepStrictEqual(workingWeekdays, sortedWeekdays);
  const endedWeeks = endsCurrentWeek ? [{ workingWeekdays, lastDate: addDays(today, -1) }] : [];
  return {
    workingWeekdays: sortedWeekdays,
    formerWorkingWeeks: [...formerWorkingWeeks, ...endedWeeks],
  };
}

/** Classifies `date`. An entry in HR's holiday list overrides the weekday. */
export function resolveCalendarDay(
  date: string,
  weeks: WorkingWeeks,
  holiday: Pick<Holiday, 'name' | 'isWorkingDay'> | null,
): CalendarDay {
  if (holiday && !holiday.isWorkingDay) {
    return { date, dayType: 'holiday', holidayName: holiday.name };
  }
  const isWorkingDay = holiday !== null || isWorkingWeekday(date, weeks);
  return { date, dayType: isWorkingDay ? 'working' : 'rest', holidayName: null };
}
