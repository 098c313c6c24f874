import { getWeekday } from '../../core/dates.ts';
import type { CalendarDay, Holiday } from './schemas.ts';

/** Classifies `date`. An entry in HR's holiday list overrides the weekday. */
export function resolveCalendarDay(
  date: string,
  workingWeekdays: number[],
  holiday: Pick<Holiday, 'name' | 'isWorkingDay'> | null,
): CalendarDay {
  if (holiday && !holiday.isWorkingDay) {
    return { date, dayType: 'holiday', holidayName: holiday.name };
  }
  const isWorkingDay = holiday !== null || workingWeekdays.includes(getWeekday(date));
  return { date, dayType: isWorkingDay ? 'working' : 'rest', holidayName: null };
}
