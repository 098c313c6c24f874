import type { AttendanceMode } from '@/core/api/generated';

/** The clock times that each mode uses, in the order of the day. */
export const TIME_FIELDS = {
  fixed: ['lateThreshold', 'morningEndTime', 'afternoonStartTime', 'workdayEndTime'],
  timetable: ['morningEndTime', 'afternoonStartTime'],
} as const satisfies Record<AttendanceMode, string[]>;
