import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { type Actor, requireHrAdmin } from '../../core/actor.ts';
import type { AppContext } from '../../core/context.ts';
import { ApiError, requireFound } from '../../core/errors.ts';
import type { Executor } from '../../database/client.ts';
import type { SemesterRow, TeachingSessionRow } from '../../database/schema/teaching.ts';
import { listHolidays } from '../calendar/service.ts';
import { isActiveStaff } from '../staff/directory-service.ts';
import { lockSemester } from './semester-repository.ts';
import * as repository from './timetable-repository.ts';
import * as rules from './timetable-rules.ts';
import type {
  NewSession,
  SessionPatch,
  SessionSelection,
  TimetablePreview,
} from './timetable-schemas.ts';

const LISTED_CLASH_COUNT = 3;

type SessionUpdate = Record<'oldSession' | 'newSession', TeachingSessionRow>;

async function requireActiveLecturer(transaction: Executor, staffId: string): Promise<void> {
  if (!(await isActiveStaff(transaction, staffId))) {
    throw new ApiError(
      'session_lecturer_inactive',
      `staffId ${staffId} is not an active staff member`,
      { field: 'staffId' },
    );
  }
}

/** Checks `input` and returns the rows to insert. The first has the id `firstId`. */
export async function planCreation(
  transaction: Executor,
  input: NewSession,
  firstId: string,
  timeZone: string,
): Promise<TeachingSessionRow[]> {
  const { staffId, semesterId, course, sectionCode = null, room = '' } = input;
  const semester = requireFound(
    await lockSemester(transaction, semesterId),
    `Semester ${semesterId}`,
  );
  await requireActiveLecturer(transaction, staffId);
  const slot = rules.parseLocalSlot(input.startsAt, input.endsAt, timeZone);
  const range = { from: slot.date, to: input.repeatUntil ?? slot.date };
  rules.requireDateInSemester(range.from, semester, 'startsAt');
  rules.requireDateInSemester(range.to, semester, 'repeatUntil');

  const holidays = input.skipHolidays ? await listHolidays(transaction, range) : [];
  const dates = rules
    .listWeeklyDates(range)
    .filter((date) => !holidays.some((holiday) => holiday.date === date && !holiday.isWorkingDay));
  if (dates.length === 0) {
    throw new ApiError('session_series_empty', `No session falls in ${range.from} to ${range.to}`, {
      field: 'repeatUntil',
    });
  }
  return dates.map((date, index) => ({
    id: index === 0 ? firstId : randomUUID(),
    staffId,
    semesterId,
    course,
    sectionCode,
    room,
    ...rules.buildInterval({ ...slot, date }, timeZone),
    cancelled: false,
    makeUpStatus: null,
    originalId: null,
    heldOverride: null,
    seriesId: dates.length > 1 ? firstId : null,
    isImported: false,
  }));
}

export async function lockSelection(
  transaction: Executor,
  { id, scope }: SessionSelection,
): Promise<{ semester: SemesterRow; anchor: TeachingSessionRow; sessions: TeachingSessionRow[] }> {
  const description = `Teaching session ${id}`;
  const { semesterId } = requireFound(await repository.findSession(transaction, id), description);
  const semester = requireFound(await lockSemester(transaction, semesterId), description);
  // The previous holder of the lock may have changed or deleted the session.
  const anchor = requireFound(await repository.findSession(transaction, id), description);
  const followingSessions =
    scope === 'following' ? await repository.listFollowingSessions(transaction, anchor) : [];
  return { semester, anchor, sessions: [anchor, ...followingSessions] };
}

/** Checks `patch` and returns the selected sessions that it changes. */
export async function planUpdates(
  transaction: Executor,
  selection: SessionSelection,
  patch: SessionPatch,
  timeZone: string,
): Promise<SessionUpdate[]> {
  const { semester, anchor, sessions } = await lockSelection(transaction, selection);
  if (patch.cancelled === false && anchor.makeUpStatus === 'scheduled') {
    throw new ApiError('session_replaced', `Teaching session ${anchor.id} has a replacement`, {
      field: 'cancelled',
    });
  }
  if (patch.staffId && patch.staffId !== anchor.staffId) {
    await requireActiveLecturer(transaction, patch.staffId);
  }
  return sessions
    .map((oldSession) => ({
      oldSession,
      newSession: rules.applySessionPatch(oldSession, patch, { anchor, semester, timeZone }),
    }))
    .filter(({ oldSession, newSession }) => !isDeepStrictEqual(oldSession, newSession));
}

async function buildPreview(
  transaction: Executor,
  sessions: TeachingSessionRow[],
  now: Date,
  timeZone: string,
): Promise<TimetablePreview> {
  const clashes = await repository.listClashes(transaction, sessions, { now, timeZone });
  return {
    sessionCount: sessions.length,
    clashCount: clashes.length,
    clashes: clashes.slice(0, LISTED_CLASH_COUNT).map((session) => ({
      resource: session.staffId === sessions[0]?.staffId ? 'lecturer' : 'room',
      session,
    })),
  };
}

export function previewCreation(
  { database, clock }: AppContext,
  actor: Actor,
  input: NewSession,
): Promise<TimetablePreview> {
  requireHrAdmin(actor);
  return database.transaction(async (transaction) => {
    const sessions = await planCreation(transaction, input, randomUUID(), actor.timeZone);
    return buildPreview(transaction, sessions, clock.now(), actor.timeZone);
  });
}

export function previewUpdate(
  { database, clock }: AppContext,
  actor: Actor,
  selection: SessionSelection,
  patch: SessionPatch,
): Promise<TimetablePreview> {
  requireHrAdmin(actor);
  return database.transaction(async (transaction) => {
    const updates = await planUpdates(transaction, selection, patch, actor.timeZone);
    const sessions = updates.map(({ newSession }) => newSession);
    return buildPreview(transaction, sessions, clock.now(), actor.timeZone);
  });
}
