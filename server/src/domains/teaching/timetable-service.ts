import { type Actor, requireHrAdmin } from '../../core/actor.ts';
import type { AppContext } from '../../core/context.ts';
import { buildPage, type Page } from '../../core/pagination.ts';
import { createEntityOnce } from '../../database/idempotency.ts';
import { detachImportedSession } from './import-repository.ts';
import { cancelCoveredSessionsById } from './leave-cover-repository.ts';
import type { SessionDetail, TimetableEntry } from './schedule-schemas.ts';
import { getSession } from './schedule-service.ts';
import { reportTimetableChange } from './timetable-change-service.ts';
import { lockSelection, planCreation, planUpdates } from './timetable-plan-service.ts';
import * as repository from './timetable-repository.ts';
import type {
  NewSession,
  SessionPatch,
  SessionSelection,
  TimetableQuery,
} from './timetable-schemas.ts';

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
