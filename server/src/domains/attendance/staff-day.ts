import { getLocalDate, getLocalTime } from '../../core/dates.ts';
import type { AttendanceRow } from '../../database/schema/attendance.ts';
import type { CalendarDay } from '../calendar/schemas.ts';
import { type ApprovedLeave, type DaySettings, subtractLeaves } from './day-requirement.ts';
import type { Campus } from './schemas.ts';
import { computeAttendanceStatus, type DayRequirement, type StatusResult } from './status.ts';

/** Everything that decides one person's attendance on one date. */
export interface StaffDay {
  staffId: string;
  date: string;
  timeZone: string;
  /** False before the start date or the installation date, and after deactivation. */
  isTracked: boolean;
  /** The date in the current calendar. */
  calendarDay: CalendarDay;
  /** The record's stored settings, or the current ones when there is no record. */
  settings: DaySettings;
  campus: Campus | null;
  record: AttendanceRow | null;
  leaves: ApprovedLeave[];
  isExplained: boolean;
}

function isWorkingDay({ isTracked, settings }: StaffDay): boolean {
  return isTracked && settings.dayType === 'working';
}

export function getDayRequirement(day: StaffDay): DayRequirement | null {
  return isWorkingDay(day) ? subtractLeaves(day.settings, day.leaves) : null;
}

/** Computes the status at `now`. `checkIn` overrides the record's, for one not yet stored. */
export function computeStaffDayStatus(
  day: StaffDay,
  now: Date,
  checkIn = day.record?.checkIn,
): StatusResult | null {
  if (!day.isTracked && !checkIn && !day.isExplained) return null;
  const requirement = getDayRequirement(day);
  const checkOut = day.record?.checkOut;
  return computeAttendanceStatus({
    dayType: day.settings.dayType,
    requirement,
    checkInTime: checkIn ? getLocalTime(checkIn, day.timeZone) : null,
    checkOutTime: checkOut ? getLocalTime(checkOut, day.timeZone) : null,
    hasDayEnded: day.date < getLocalDate(now, day.timeZone),
    isExplained: day.isExplained,
    isOnLeave: isWorkingDay(day) && requirement === null,
  });
}
