import type { AttendanceRecord, AttendanceToday } from '@/core/api/generated';
import { parseMinutes } from '@/core/dates';

import { type CheckKind, isPendingCheck, type QueuedCheck } from './queueStore';

/** Today as the user should see it: the server's record, with the queued checks applied. */
export interface DayState extends Omit<AttendanceToday, 'record'> {
  record: AttendanceRecord | null;
  /** False when the server has said that the day needs no attendance. */
  isRequired: boolean;
  checkIn: string | null;
  checkOut: string | null;
  hasPendingCheck: boolean;
  nextCheck: CheckKind | null;
}

export function deriveDayState(
  attendance: AttendanceToday,
  queuedChecks: QueuedCheck[],
  today: string,
): DayState {
  // A response cached on an earlier day says nothing about today, except where the campuses are.
  const isOutdated = attendance.date < today;
  const day: AttendanceToday = isOutdated
    ? {
        campuses: attendance.campuses,
        attendanceMode: attendance.attendanceMode,
        firstClass: null,
        date: today,
        dayType: 'working',
        holidayName: null,
        lateThreshold: null,
        expectedEndTime: null,
        leaves: [],
        record: null,
      }
    : attendance;

  const pendingChecks = queuedChecks.filter(
    (check) => isPendingCheck(check) && check.date === day.date,
  );
  const findPendingTime = (kind: CheckKind): string | null =>
    pendingChecks.find((check) => check.kind === kind)?.capturedAt ?? null;
  const checkIn = day.record?.checkIn ?? findPendingTime('check_in');
  const checkOut = day.record?.checkOut ?? findPendingTime('check_out');

  let nextCheck: CheckKind | null = null;
  if (!checkIn) nextCheck = 'check_in';
  else if (!checkOut) nextCheck = 'check_out';

  return {
    ...day,
    isRequired: isOutdated || day.lateThreshold !== null,
    checkIn,
    checkOut,
    hasPendingCheck: pendingChecks.length > 0,
    nextCheck,
  };
}

/** The length of the day's progress bar for a unit that has no end time. */
const DEFAULT_WORKDAY_MINUTES = 8 * 60;

interface DayProgress {
  elapsedMinutes: number;
  fraction: number;
}

/** All arguments are `HH:mm`. */
export function computeDayProgress(
  checkInTime: string,
  currentTime: string,
  expectedEndTime: string | null,
): DayProgress {
  const elapsedMinutes = Math.max(0, parseMinutes(currentTime) - parseMinutes(checkInTime));
  const totalMinutes = expectedEndTime
    ? parseMinutes(expectedEndTime) - parseMinutes(checkInTime)
    : DEFAULT_WORKDAY_MINUTES;
  return {
    elapsedMinutes,
    fraction: totalMinutes > 0 ? Math.min(1, elapsedMinutes / totalMinutes) : 1,
  };
}
