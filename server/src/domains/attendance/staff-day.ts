import { getLocalDate, getLocalTime } from '../../core/dates.ts';
import type { AttendanceRow, DayClass } from '../../database/schema/attendance.ts';
import type { UnitRow } from '../../database/schema/staff.ts';
import type { CalendarDay } from '../calendar/schemas.ts';
import {
  type ApprovedLeave,
  computeClassRequirement,
  type DaySettings,
  getAvailableInterval,
  subtractLeaves,
} from './day-requirement.ts';
import type { AttendanceRecord, Campus } from './schemas.ts';
import { computeAttendanceStatus, type DayRequirement, type StatusResult } from './status.ts';

export type DayRecord = AttendanceRecord &
  Pick<AttendanceRow, 'correction' | 'dayType' | 'isScheduled' | 'checkInKey' | 'checkOutKey'>;

/** Everything that decides one person's attendance on one date. */
export interface StaffDay {
  staffId: string;
  date: string;
  timeZone: string;
  /** False before the start date or the installation date, and while deactivated. */
  isTracked: boolean;
  /** The date in the current calendar. */
  calendarDay: CalendarDay;
  /** The record's stored settings, or the current ones when there is no record. */
  settings: DaySettings;
  /** The uncancelled classes that the person teaches, in order. Null in fixed mode. */
  classes: DayClass[] | null;
  campuses: Campus[];
  record: DayRecord | null;
  leaves: ApprovedLeave[];
  isExplained: boolean;
}

type StatusColumns = StatusResult &
  Pick<AttendanceRow, 'isScheduled' | 'expectedStartTime' | 'expectedEndTime'>;
type RequirementInput = Pick<StaffDay, 'isTracked' | 'settings' | 'classes' | 'leaves'>;

export function getAttendanceMode({ classes }: StaffDay): UnitRow['attendanceMode'] {
  return classes ? 'timetable' : 'fixed';
}

function isWorkingDay({ isTracked, settings }: RequirementInput): boolean {
  return isTracked && settings.dayType === 'working';
}

export function getDayRequirement(day: RequirementInput): DayRequirement | null {
  if (!isWorkingDay(day)) return null;
  const { settings, classes, leaves } = day;
  return classes
    ? computeClassRequirement(classes, settings, leaves)
    : subtractLeaves(settings, leaves);
}

export function isOnLeaveAt(day: StaffDay, clockTime: string): boolean {
  if (!isWorkingDay(day)) return false;
  const available = getAvailableInterval(day.settings, day.leaves);
  return !available || clockTime < available.startTime || clockTime >= available.endTime;
}

/** Computes the status at `now`. `newChecks` holds a check that the record does not have yet. */
export function computeStaffDayStatus(
  day: StaffDay,
  now: Date,
  newChecks: Partial<Pick<AttendanceRow, 'checkIn' | 'checkOut'>> = {},
): StatusColumns | null {
  const checkIn = newChecks.checkIn ?? day.record?.checkIn;
  const checkOut = newChecks.checkOut ?? day.record?.checkOut;
  if (!day.isTracked && !checkIn && !day.isExplained) return null;
  const requirement = getDayRequirement(day);
  const isOnLeave = !requirement && isWorkingDay(day) && !subtractLeaves(day.settings, day.leaves);
  const result = computeAttendanceStatus({
    dayType: day.settings.dayType,
    requirement,
    checkInTime: checkIn ? getLocalTime(new Date(checkIn), day.timeZone) : null,
    checkOutTime: checkOut ? getLocalTime(new Date(checkOut), day.timeZone) : null,
    hasDayEnded: day.date < getLocalDate(now, day.timeZone),
    correction: day.record?.correction ?? null,
    isExplained: day.isExplained,
    isOnLeave,
  });
  if (!result) return null;
  // A correction to late or missing states that the day was required.
  const isLateOrMissing = result.status === 'late' || result.status === 'missing';
  return {
    ...result,
    isScheduled: requirement !== null || isOnLeave || isLateOrMissing,
    expectedStartTime: requirement?.lateThreshold ?? null,
    expectedEndTime: requirement?.expectedEndTime ?? null,
  };
}
