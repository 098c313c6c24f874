import type { Language } from '../../core/language.ts';
import type { CalendarDay } from '../calendar/schemas.ts';
import type { ApprovedLeave } from './day-requirement.ts';
import type { DayLeave } from './schemas.ts';

export function mapDayLeave(
  { requestId, names, halfDayPeriod, time }: ApprovedLeave,
  language: Language,
): DayLeave {
  return { requestId, leaveTypeName: names[language], halfDayPeriod, time };
}

/** Selects the leave that applies on a day. A rest day or holiday within a range uses none. */
export function mapDayLeaves(
  leaves: ApprovedLeave[],
  { date, dayType }: CalendarDay,
  language: Language,
): DayLeave[] {
  if (dayType !== 'working') return [];
  return leaves
    .filter(({ fromDate, toDate }) => fromDate <= date && date <= toDate)
    .map((leave) => mapDayLeave(leave, language));
}
