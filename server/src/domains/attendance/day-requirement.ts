import type { AttendanceRow, DayClass } from '../../database/schema/attendance.ts';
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

/** Returns the part of the 24 hours that `leaves` do not cover, or null when none remains. */
export function getAvailableInterval(
  settings: DaySettings,
  leaves: ApprovedLeave[],
): { startTime: string; endTime: string } | null {
  const hours = subtractLeaves(
    { ...settings, lateThreshold: '00:00', workdayEndTime: null },
    leaves,
  );
  return hours && { startTime: hours.lateThreshold, endTime: hours.expectedEndTime ?? '24:00' };
}

/** Returns the span of the class time that `leaves` do not cover, or null when none remains. */
export function computeClassRequirement(
  classes: DayClass[],
  settings: DaySettings,
  leaves: ApprovedLeave[],
): DayRequirement | null {
  const available = getAvailableInterval(settings, leaves);
  if (!available) return null;
  const times = classes
    .filter(
      ({ startTime, endTime }) => startTime < available.endTime && endTime > available.startTime,
    )
    .flatMap(({ startTime, endTime }) => [startTime, endTime])
    .sort();
  const [firstTime, lastTime] = [times.at(0), times.at(-1)];
  if (!firstTime || !lastTime) return null;
  return {
    lateThreshold: firstTime > available.startTime ? firstTime : available.startTime,
    expectedEndTime: lastTime < available.endTime ? lastTime : available.endTime,
  };
}
