import { HOUR_MS, MINUTE_MS } from '../../core/dates.ts';
import { ApiError } from '../../core/errors.ts';
import type { AttendanceFlag } from '../../database/schema/attendance.ts';
import { type Coordinates, findNearestCampus } from './distance.ts';
import type { Campus, CheckIn, CheckOut } from './schemas.ts';

const MAX_QUEUE_AGE_MS = 12 * HOUR_MS;
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

/** Returns the server's time for an online check, and the validated device time for a queued one. */
export function resolveCheckTime(
  capturedAt: Date | undefined,
  now: Date,
  tooOldCode: 'check_in_too_old' | 'check_out_too_old',
): Date {
  if (!capturedAt) return now;
  const ageMs = now.getTime() - capturedAt.getTime();
  if (ageMs > MAX_QUEUE_AGE_MS) {
    throw new ApiError(
      tooOldCode,
      `capturedAt ${capturedAt.toISOString()} is too old (over 12 hours)`,
    );
  }
  if (ageMs < -MAX_CLOCK_SKEW_MS) {
    throw new ApiError(
      'captured_at_in_future',
      `capturedAt ${capturedAt.toISOString()} is over 5 minutes in the future`,
    );
  }
  return capturedAt;
}

export function requireOnCampus(position: Coordinates, campuses: Campus[]): Campus {
  const campus = findNearestCampus(position, campuses);
  if (!campus) throw new ApiError('campus_not_set', 'The unit has no campusLat and campusLng');
  const { distanceM, radiusM } = campus;
  if (!campus.isInside) {
    throw new ApiError('outside_campus', `distanceM ${distanceM} exceeds radiusM ${radiusM}`, {
      distanceM,
      radiusM,
    });
  }
  return campus;
}

function listCommonFlags(input: CheckOut, campus: Campus | undefined): AttendanceFlag[] {
  const flags: AttendanceFlag[] = [];
  if (input.capturedAt) flags.push('offline');
  if (input.isMockLocation) flags.push('mock_location');
  if (campus && (input.accuracyM ?? 0) > campus.radiusM) flags.push('low_accuracy');
  return flags;
}

export function listCheckInFlags(input: CheckIn, campus: Campus): AttendanceFlag[] {
  const flags = listCommonFlags(input, campus);
  return input.isCameraDenied ? [...flags, 'camera_denied'] : flags;
}

export function listCheckOutFlags(input: CheckOut, campuses: Campus[]): AttendanceFlag[] {
  const campus = findNearestCampus(input, campuses);
  const flags = listCommonFlags(input, campus);
  return campus && !campus.isInside ? [...flags, 'off_campus_check_out'] : flags;
}
