import { DateTime } from 'luxon';

import {
  addDays,
  countDaysBetween,
  type DateRange,
  getInstant,
  getLocalDate,
  getLocalTime,
  getWeekRange,
  listDates,
} from '../../core/dates.ts';
import { ApiError } from '../../core/errors.ts';
import type { SemesterRow, TeachingSessionRow } from '../../database/schema/teaching.ts';
import type { SessionPatch } from './timetable-schemas.ts';

const DAYS_PER_WEEK = 7;

export type Interval = Pick<TeachingSessionRow, 'startsAt' | 'endsAt'>;

/** A session's date and clock times in the university's time zone. */
export interface LocalSlot {
  date: string;
  startTime: string;
  endTime: string;
}

/** `semesters` are sorted latest first, so of overlapping ones the latest begun numbers the week. */
export function findWeekNumber(semesters: SemesterRow[], week: DateRange): number | null {
  const semester = semesters.find(({ start, end }) => start <= week.to && end >= week.from);
  if (!semester) return null;
  return countDaysBetween(getWeekRange(semester.start).from, week.from) / DAYS_PER_WEEK + 1;
}

export function listWeeklyDates(range: DateRange): string[] {
  return listDates(range).filter((_date, index) => index % DAYS_PER_WEEK === 0);
}

export function getLocalSlot({ startsAt, endsAt }: Interval, timeZone: string): LocalSlot {
  return {
    date: getLocalDate(startsAt, timeZone),
    startTime: getLocalTime(startsAt, timeZone),
    endTime: getLocalTime(endsAt, timeZone),
  };
}

function requireValidInterval(interval: Interval, timeZone: string): Interval {
  const { startsAt, endsAt } = interval;
  if (endsAt <= startsAt || getLocalDate(endsAt, timeZone) !== getLocalDate(startsAt, timeZone)) {
    throw new ApiError('session_times_invalid', 'endsAt must be after startsAt, on the same date', {
      field: 'endsAt',
    });
  }
  return interval;
}

/** Built from clock times, so a series keeps its time of day across a daylight-saving change. */
export function buildInterval({ date, startTime, endTime }: LocalSlot, timeZone: string): Interval {
  const startsAt = getInstant(date, startTime, timeZone);
  return requireValidInterval({ startsAt, endsAt: getInstant(date, endTime, timeZone) }, timeZone);
}

export function parseLocalSlot(startsAt: string, endsAt: string, timeZone: string): LocalSlot {
  const interval = {
    startsAt: DateTime.fromISO(startsAt, { zone: timeZone }).toJSDate(),
    endsAt: DateTime.fromISO(endsAt, { zone: timeZone }).toJSDate(),
  };
  return getLocalSlot(requireValidInterval(interval, timeZone), timeZone);
}

export function requireDateInSemester(
  date: string,
  { start, end }: SemesterRow,
  field: string,
): void {
  if (date < start || date > end) {
    throw new ApiError(
      'session_outside_semester',
      `${field} ${date} is outside ${start} to ${end}`,
      { field },
    );
  }
}

/**
 * Applies `patch`, which was written for `anchor`, to a session of the same series. A new date
 * moves the session by as many days as it moves `anchor`.
 */
export function applySessionPatch(
  session: TeachingSessionRow,
  { startsAt, endsAt, ...fields }: SessionPatch,
  {
    anchor,
    semester,
    timeZone,
  }: { anchor: TeachingSessionRow; semester: SemesterRow; timeZone: string },
): TeachingSessionRow {
  const patchedSession = { ...session, ...fields };
  // Restoring a replaced session would schedule its class twice.
  if (session.makeUpStatus === 'scheduled') patchedSession.cancelled = true;
  const isRearranged =
    !patchedSession.cancelled ||
    patchedSession.staffId !== session.staffId ||
    startsAt !== undefined;
  if (session.makeUpStatus === 'pending' && isRearranged) {
    Object.assign(patchedSession, { cancelled: false, makeUpStatus: null });
  }
  if (startsAt === undefined && endsAt === undefined) return patchedSession;

  const slot = parseLocalSlot(
    startsAt ?? anchor.startsAt.toISOString(),
    endsAt ?? anchor.endsAt.toISOString(),
    timeZone,
  );
  const dayOffset = countDaysBetween(getLocalDate(anchor.startsAt, timeZone), slot.date);
  const date = addDays(getLocalDate(session.startsAt, timeZone), dayOffset);
  requireDateInSemester(date, semester, 'startsAt');
  return { ...patchedSession, ...buildInterval({ ...slot, date }, timeZone) };
}
