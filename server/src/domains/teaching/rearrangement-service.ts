import { randomUUID } from 'node:crypto';

import type { Actor } from '../../core/actor.ts';
import { addDays, getInstant, getLocalDate, getWeekday } from '../../core/dates.ts';
import { ApiError, requireFound } from '../../core/errors.ts';
import type { Executor } from '../../database/client.ts';
import type { SemesterRow, TeachingSessionRow } from '../../database/schema/teaching.ts';
import { getUniversity, listCalendarDays } from '../calendar/service.ts';
import { findStaffSummary, getStaffSummary } from '../staff/directory-service.ts';
import { listBusyIntervals } from './availability-repository.ts';
import { detachImportedSession } from './import-repository.ts';
import { findSessionDetail, type SessionDetailRow } from './schedule-repository.ts';
import { findSemester, lockSemester } from './semester-repository.ts';
import type { StatusParameters } from './session-columns.ts';
import { listCandidateTimes, selectNearestSlots } from './slot-rules.ts';
import { findSession, insertSessions, updateSession } from './timetable-repository.ts';
import { buildInterval, getLocalSlot, type Interval, type LocalSlot } from './timetable-rules.ts';

export { listFreeColleagues } from './availability-repository.ts';
export { findSession } from './timetable-repository.ts';

const LOOK_BEHIND_DAY_COUNT = 7;
const SEARCH_DAY_COUNT = 35;

export interface LockedSession {
  session: SessionDetailRow;
  semester: SemesterRow;
}

export function requireLecturer(actor: Actor, { id, staffId }: TeachingSessionRow): void {
  if (staffId !== actor.staffId) {
    throw new ApiError('forbidden', `Teaching session ${id} belongs to another lecturer`);
  }
}

export async function getLecturerName(executor: Executor, staffId: string): Promise<string> {
  return (await getStaffSummary(executor, staffId)).person.fullName;
}

/** Locks the session's semester, so a clash check holds until the commit. */
export async function lockSession(
  transaction: Executor,
  id: string,
  parameters: StatusParameters,
): Promise<LockedSession | undefined> {
  const unlockedSession = await findSession(transaction, id);
  const semester = unlockedSession && (await lockSemester(transaction, unlockedSession.semesterId));
  const session = await findSessionDetail(transaction, id, parameters);
  return semester && session && { session, semester };
}

/**
 * Slots from tomorrow to the end of the semester in which the lecturer, the room and the section of
 * `session` are free, and which overlap none of `reservedIntervals`.
 */
export async function suggestSlots(
  executor: Executor,
  session: TeachingSessionRow,
  reservedIntervals: Interval[],
  now: Date,
): Promise<LocalSlot[]> {
  const { timeZone, periods } = await getUniversity(executor);
  const { semesterId } = session;
  const semester = requireFound(await findSemester(executor, semesterId), `Semester ${semesterId}`);
  const original = getLocalSlot(session, timeZone);
  const tomorrow = addDays(getLocalDate(now, timeZone), 1);
  const earliestDate = addDays(original.date, -LOOK_BEHIND_DAY_COUNT);
  const from = earliestDate > tomorrow ? earliestDate : tomorrow;
  const to = addDays(from, SEARCH_DAY_COUNT);

  const dates = (await listCalendarDays(executor, { from, to }))
    .filter(
      ({ date, dayType }) =>
        dayType === 'working' ||
        // A weekend section can attend on its own weekday.
        (dayType === 'rest' && getWeekday(date) === getWeekday(original.date)),
    )
    .map(({ date }) => date)
    .filter((date) => date >= semester.start && date <= semester.end);
  const busyIntervals = await listBusyIntervals(executor, session, {
    startsAt: getInstant(from, '00:00', timeZone),
    endsAt: getInstant(addDays(to, 1), '00:00', timeZone),
  });
  const unavailableIntervals = [...busyIntervals, ...reservedIntervals];
  return selectNearestSlots(original, dates, listCandidateTimes(original, periods), (slot) => {
    const { startsAt, endsAt } = buildInterval(slot, timeZone);
    return !unavailableIntervals.some((busy) => busy.startsAt < endsAt && startsAt < busy.endsAt);
  });
}

/** `candidate` is a session with its proposed time and room. */
export async function requireFreeSlot(
  executor: Executor,
  candidate: TeachingSessionRow,
): Promise<void> {
  const [clash] = await listBusyIntervals(executor, candidate, candidate);
  if (!clash) return;
  throw new ApiError(
    `slot_${clash.reason}_clash`,
    `The slot has a ${clash.reason} clash from ${clash.startsAt.toISOString()}`,
    { field: clash.reason === 'room' ? 'payload.room' : 'payload.date' },
  );
}

/** `candidate` is a session with its proposed lecturer. */
export async function requireFreeSubstitute(
  executor: Executor,
  candidate: TeachingSessionRow,
  originalStaffId: string,
): Promise<void> {
  const { staffId } = candidate;
  const substitute = await findStaffSummary(executor, staffId);
  // The room and the section keep their time, so only the lecturer can clash.
  const lecturerBooking = { ...candidate, room: '', sectionCode: null };
  const clashes = await listBusyIntervals(executor, lecturerBooking, candidate);
  if (staffId === originalStaffId || !substitute?.active || clashes.length > 0) {
    throw new ApiError(
      'substitute_unavailable',
      `substituteId ${staffId} is the session's lecturer, inactive, teaching or on leave`,
      { field: 'payload.substituteId' },
    );
  }
}

/** Cancels `session`, inserts `candidate` as its replacement and returns the new id. */
export async function replaceSession(
  transaction: Executor,
  session: TeachingSessionRow,
  candidate: TeachingSessionRow,
): Promise<string> {
  const id = randomUUID();
  await detachImportedSession(transaction, session);
  await updateSession(transaction, session.id, { cancelled: true, makeUpStatus: 'scheduled' });
  await insertSessions(transaction, [
    {
      ...candidate,
      id,
      originalId: session.id,
      cancelled: false,
      makeUpStatus: null,
      heldOverride: null,
      seriesId: null,
      isImported: false,
    },
  ]);
  return id;
}
