import type { AttendanceRow } from '../../database/schema/attendance.ts';
import type { LeaveIntervalRow, LeaveTypeRow } from '../../database/schema/request.ts';
import type { DayRequirement } from './status.ts';

/** The settings that a record stores for its day. */
export type DaySettings = Pick<
  AttendanceRow,
  'dayType' | 'lateThreshold' | 'morningEndTime' | 'afternoonStartTime' | 'workdayEndTime'
>;

export type ApprovedLeave = Pick<LeaveTypeRow, 'category' | 'names'> &
  Pick<LeaveIntervalRow, 'requestId' | 'fromDate' | 'toDate' | 'halfDayPeriod' | 'time'>;

/** Returns the hours of a working day that `leaves` do not cover, or null when none remain. */
export function subtractLeaves(
  settings: DaySettings,
  leaves: ApprovedLeave[],
): DayRequirement | null {
  const startTimes = [settings.lateThreshold];
  const endTimes = settings.workdayEndTime ? [settings.workdayEndTime] : [];
  for (const { category, halfDayPeriod, time } of leaves) {
    if (halfDayPeriod === 'morning') startTimes.push(settings.afternoonStartTime);
    else if (halfDayPeriod === 'afternoon') endTimes.push(settings.morningEndTime);
    else if (time === null) return null;
    else if (category === 'arrive_late') startTimes.push(time);
    else endTimes.push(time);
  }
  const lateThreshold = startTimes.reduce((latest, time) => (time > latest ? time : latest));
  const expectedEndTime = endTimes.sort()[0] ?? null;
  const isCovered =
    leaves.length > 0 && expectedEndTime !== null && expectedEndTime <= lateThreshold;
  return isCovered ? null : { lateThreshold, expectedEndTime };
}
