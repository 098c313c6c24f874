import type { Actor } from '../../core/actor.ts';
import type { AttendanceCorrection } from '../../database/schema/attendance.ts';
import type { StaffDay } from './staff-day.ts';
import type { CorrectionInput } from './supervision-schemas.ts';

/** Returns the code that refuses `actor` a correction of `day`, or null when it is allowed. */
export function findCorrectionRefusal(
  actor: Actor,
  { staffId, date, isTracked }: StaffDay,
  today: string,
): 'forbidden' | 'correction_of_own_day' | 'correction_date_out_of_range' | null {
  if (actor.role !== 'hr_admin') return 'forbidden';
  if (actor.staffId === staffId) return 'correction_of_own_day';
  return isTracked && date <= today ? null : 'correction_date_out_of_range';
}

export function buildCorrection(
  { status, missingReason, reason }: CorrectionInput,
  actor: Actor,
  now: Date,
): AttendanceCorrection | null {
  if (status === null) return null;
  return {
    status,
    missingReason: status === 'missing' ? (missingReason ?? 'no_check_in') : null,
    reason,
    authorName: actor.fullName,
    createdAt: now.toISOString(),
  };
}
