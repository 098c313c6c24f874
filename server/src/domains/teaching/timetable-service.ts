import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { type Actor, requireHrAdmin } from '../../core/actor.ts';
import type { AppContext } from '../../core/context.ts';
import { ApiError, requireFound } from '../../core/errors.ts';
import { buildPage, type Page } from '../../core/pagination.ts';
import type { Executor } from '../../database/client.ts';
import { createEntityOnce } from '../../database/idempotency.ts';
import type { SemesterRow, TeachingSessionRow } from '../../database/schema/teaching.ts';
import { listHolidays } from '../calendar/service.ts';
import { detachImportedSession } from './import-repository.ts';
import { cancelCoveredSessionsById } from './leave-cover-repository.ts';
import type { SessionDetail, TimetableEntry } from './schedule-schemas.ts';
import { getSession } from './schedule-service.ts';
import { lockSemester } from './semester-repository.ts';
import { reportTimetableChange } from './timetable-change-service.ts';
import * as repository from './timetable-repository.ts';
import * as rules from './timetable-rules.ts';
import type {
  NewSession,
  SessionPatch,
  SessionSelection,
  TimetablePreview,
  TimetableQuery,
} from './timetable-schemas.ts';

type SessionUpdate = Record<'oldSession' | 'newSession', TeachingSessionRow>;

async function requireActiveLecturer(transaction: Executor, staffId: string): Promise<void> {
  const lecturer = await repository.findLecturer(transaction, staffId);
  if (!lecturer?.active) {
    throw new ApiError(
      'session_lecturer_inactive',
      `staffId ${staffId} is not an active staff member`,
      { field: 'staffId' },
    );
  }
}

/** Checks `input` and returns the rows to insert. The first has the id `firstId`. */
async function planCreation(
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

async function lockSelection(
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
async function planUpdates(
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

export async function listEntries(
  { database, clock }: AppContext,
  actor: Actor,
  query: TimetableQuery,
): Promise<Page<TimetableEntry>> {
  requireHrAdmin(actor);
  const rows = await repository.listEntries(database, query, {
    now: clock.now(),
    timeZone: actor.timeZone,
  });
  return buildPage(rows, query.limit, ({ startsAt, id }) => [startsAt, id]);
}

const LISTED_CLASH_COUNT = 3;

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

/** Creates a session or a weekly series, and returns the first session. A clash does not block it. */
export async function createSessions(
  context: AppContext,
  actor: Actor,
  input: NewSession,
): Promise<SessionDetail> {
  requireHrAdmin(actor);
  const scope = {
    staffId: actor.staffId,
    operation: 'createTeachingSession',
    idempotencyKey: input.idempotencyKey,
  };
  const id = await context.database.transaction((transaction) =>
    createEntityOnce(transaction, scope, async (firstId) => {
      const sessions = await planCreation(transaction, input, firstId, actor.timeZone);
      await repository.insertSessions(transaction, sessions);
      await cancelCoveredSessionsById(
        transaction,
        sessions.map((session) => session.id),
      );
      await reportTimetableChange(transaction, actor, context.clock.now(), {
        oldSession: null,
        newSession: sessions[0] ?? null,
        sessionCount: sessions.length,
      });
    }),
  );
  return getSession(context, actor, id);
}

export async function updateSessions(
  context: AppContext,
  actor: Actor,
  selection: SessionSelection,
  patch: SessionPatch,
): Promise<SessionDetail> {
  requireHrAdmin(actor);
  await context.database.transaction(async (transaction) => {
    const updates = await planUpdates(transaction, selection, patch, actor.timeZone);
    const [firstUpdate] = updates;
    if (!firstUpdate) return;
    for (const { oldSession, newSession } of updates) {
      // An override states whether one lecturer taught at one time.
      const isSameSlot =
        oldSession.staffId === newSession.staffId &&
        oldSession.startsAt.getTime() === newSession.startsAt.getTime();
      await repository.updateSession(transaction, oldSession.id, {
        ...newSession,
        heldOverride: isSameSlot ? undefined : null,
      });
      await detachImportedSession(transaction, oldSession);
      if (!isSameSlot) await cancelCoveredSessionsById(transaction, [oldSession.id]);
    }
    await reportTimetableChange(transaction, actor, context.clock.now(), {
      ...firstUpdate,
      sessionCount: updates.length,
    });
  });
  return getSession(context, actor, selection.id);
}

export async function deleteSessions(
  { database, clock }: AppContext,
  actor: Actor,
  selection: SessionSelection,
): Promise<void> {
  requireHrAdmin(actor);
  await database.transaction(async (transaction) => {
    const { anchor, sessions } = await lockSelection(transaction, selection);
    await repository.deleteSessions(transaction, sessions);
    await reportTimetableChange(transaction, actor, clock.now(), {
      oldSession: anchor,
      newSession: null,
      sessionCount: sessions.length,
    });
  });
}
