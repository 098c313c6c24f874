import type { TFunction } from 'i18next';

import type {
  AttendanceDay,
  AttendancePeriod,
  AttendanceRecord,
  DayLeave,
} from '@/core/api/generated';
import { joinMetadata } from '@/core/i18n/format';

export interface HistoryDay extends AttendanceDay {
  record: AttendanceRecord | undefined;
}

/** Lists the days that have a record, approved leave or added work, newest first. */
export function listHistoryDays({ days, items }: AttendancePeriod): HistoryDay[] {
  return days
    .map((day) => ({ ...day, record: items.find(({ date }) => date === day.date) }))
    .filter((day) => day.record !== undefined || hasApprovedRequest(day))
    .reverse();
}

export function hasApprovedRequest({ leaves, addedWorkHours }: AttendanceDay): boolean {
  return leaves.length > 0 || addedWorkHours > 0;
}

export function describeDayLeave(
  t: TFunction,
  { leaveTypeName, halfDayPeriod, time }: DayLeave,
): string {
  return joinMetadata(
    leaveTypeName,
    halfDayPeriod && t(`attendance.halfDayPeriods.${halfDayPeriod}`),
    time,
  );
}

/** HR can count a day as absent even though it has a check-in. */
export function describeMissingReason(
  t: TFunction,
  missingReason: NonNullable<AttendanceRecord['missingReason']>,
  isCorrected: boolean,
): string {
  if (isCorrected && missingReason === 'no_check_in') return t('attendance.correction.absent');
  return t(`attendance.missingReasons.${missingReason}`);
}

export function describeRecordNotes(
  t: TFunction,
  { campusName, missingReason, flags, correction }: AttendanceRecord,
): string {
  return joinMetadata(
    campusName,
    missingReason && describeMissingReason(t, missingReason, correction !== null),
    ...flags.map((flag) => t(`attendance.flags.${flag}`)),
    correction && t('attendance.correction.label'),
  );
}
