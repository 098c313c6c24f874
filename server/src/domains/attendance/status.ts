import type { AttendanceStatus, MissingReason } from '../../database/schema/attendance.ts';
import type { DayType } from '../calendar/schemas.ts';

export interface DayRequirement {
  lateThreshold: string;
  expectedEndTime: string | null;
}

export interface StatusInput {
  dayType: DayType;
  /** Null when attendance is not required on the day. */
  requirement: DayRequirement | null;
  /** `HH:mm` in the university's time zone. */
  checkInTime: string | null;
  checkOutTime: string | null;
  hasDayEnded: boolean;
  /** The result that HR has set. */
  correction: StatusResult | null;
  /** Whether an explanation of the day has been approved. */
  isExplained: boolean;
  /** Whether it is a working day that approved leave wholly covers. */
  isOnLeave: boolean;
}

export interface StatusResult {
  status: AttendanceStatus;
  missingReason: MissingReason | null;
}

function findMissingReason({
  requirement,
  checkInTime,
  checkOutTime,
  hasDayEnded,
}: StatusInput): MissingReason | null {
  if (!requirement || !hasDayEnded) return null;
  if (checkInTime === null) return 'no_check_in';
  if (checkOutTime === null) return 'no_check_out';
  const { expectedEndTime } = requirement;
  return expectedEndTime !== null && checkOutTime < expectedEndTime ? 'early_leave' : null;
}

/** Applies the status rules in order of precedence. Null means that the day has no record. */
export function computeAttendanceStatus(input: StatusInput): StatusResult | null {
  const { dayType, requirement, checkInTime, correction } = input;
  if (correction) return { status: correction.status, missingReason: correction.missingReason };
  if (input.isExplained) return { status: 'present', missingReason: null };
  if (checkInTime !== null && requirement && checkInTime > requirement.lateThreshold) {
    return { status: 'late', missingReason: null };
  }
  const missingReason = findMissingReason(input);
  if (missingReason) return { status: 'missing', missingReason };
  if (checkInTime !== null) return { status: 'present', missingReason: null };
  if (dayType === 'holiday') return { status: 'holiday', missingReason: null };
  if (input.isOnLeave) return { status: 'leave', missingReason: null };
  return null;
}
