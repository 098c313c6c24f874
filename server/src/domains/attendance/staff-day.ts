import { getLocalDate, getLocalTime } from '../../core/dates.ts';
import type { AttendanceRow } from '../../database/schema/attendance.ts';
import type { CalendarDay } from '../calendar/schemas.ts';
import type { Campus } from './schemas.ts';
import { computeAttendanceStatus, type DayRequirement, type StatusResult } from './status.ts';

/** The settings that a record stores for its day. */
export type DaySettings = Pick<
  AttendanceRow,
  'dayType' | 'lateThreshold' | 'morningEndTime' | 'afternoonStartTime' | 'workdayEndTime'
>;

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
}

export function getDayRequirement({ isTracked, settings }: StaffDay): DayRequirement | null {
  if (!isTracked || settings.dayType !== 'working') return null;
  return { lateThreshold: settings.lateThreshold, expectedEndTime: settings.workdayEndTime };
}

/** Computes the status at `now`. `checkIn` overrides the record's, for one not yet stored. */
export function computeStaffDayStatus(
  day: StaffDay,
  now: Date,
  checkIn = day.record?.checkIn,
): StatusResult | null {
  if (!day.isTracked && !checkIn) return null;
  const checkOut = day.record?.checkOut;
  return computeAttendanceStatus({
    dayType: day.settings.dayType,
    requirement: getDayRequirement(day),
    checkInTime: checkIn ? getLocalTime(checkIn, day.timeZone) : null,
    checkOutTime: checkOut ? getLocalTime(checkOut, day.timeZone) : null,
    hasDayEnded: day.date < getLocalDate(now, day.timeZone),
  });
}
