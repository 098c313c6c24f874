import { ApiError } from '../../core/errors.ts';
import type { Unit } from './schemas.ts';

/** Each time that a mode uses must not be before the one that it is paired with. */
const TIME_FIELD_PAIRS = {
  fixed: [
    ['morningEndTime', 'lateThreshold'],
    ['afternoonStartTime', 'morningEndTime'],
    ['workdayEndTime', 'afternoonStartTime'],
  ],
  timetable: [['afternoonStartTime', 'morningEndTime']],
} as const;

export function requireConsistentUnit(unit: Unit): void {
  for (const [field, earlierField] of TIME_FIELD_PAIRS[unit.attendanceMode]) {
    const time = unit[field];
    const earliestTime = unit[earlierField];
    if (time !== null && time < earliestTime) {
      throw new ApiError(
        'unit_times_out_of_order',
        `${field} ${time} is before ${earlierField} ${earliestTime}`,
        {
          field,
          earliestTime,
        },
      );
    }
  }
  if ((unit.campusLat === null) !== (unit.campusLng === null)) {
    throw new ApiError('campus_point_incomplete', 'campusLat and campusLng must both be set');
  }
  if (unit.archived && unit.activeStaffCount > 0) {
    throw new ApiError(
      'unit_has_active_staff',
      `archived requires 0 active staff; the unit has ${unit.activeStaffCount}`,
    );
  }
}
