import {
  and,
  eq,
  exists,
  gt,
  inArray,
  isNotNull,
  not,
  notExists,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';
import type { PgUpdate } from 'drizzle-orm/pg-core';

import type { Executor } from '../../database/client.ts';
import { createPlaceholders, matchAnyId } from '../../database/placeholders.ts';
import { definePreparedQuery } from '../../database/queries.ts';
import { leaveIntervals } from '../../database/schema/request.ts';
import { semesters, teachingSessions } from '../../database/schema/teaching.ts';
import type { CoveredSession } from './schedule-schemas.ts';
import {
  coveringLeave,
  isCoveringLeave,
  matchCoverage,
  matchSessionOverlap,
  sessionColumns,
} from './session-columns.ts';
import type { Interval } from './timetable-rules.ts';

type StaffInterval = Interval & { staffId: string };

const { id, staffId, course, sectionCode, room, startsAt, endsAt, cancelled, makeUpStatus } =
  teachingSessions;

const isNotMarkedHeld = sql`${teachingSessions.heldOverride} is not true`;

function matchInterval(interval: Record<keyof StaffInterval, unknown>): SQL {
  return sql`${staffId} = ${interval.staffId} and ${matchSessionOverlap(interval)}`;
}

const intervalPlaceholders = createPlaceholders('staffId', 'startsAt', 'endsAt');
const isInInterval = matchInterval(intervalPlaceholders);

const { replacement } = sessionColumns;
const coveredColumns = {
  id,
  staffId,
  course,
  sectionCode,
  room,
  startsAt,
  endsAt,
  makeUpStatus,
  replacement,
};
/** Excludes the sessions that HR cancelled and those that are marked held. */
const isAffectedByLeave = and(or(not(cancelled), isNotNull(makeUpStatus)), isNotMarkedHeld);

const preparePreviewQuery = definePreparedQuery((executor) => {
  const isCovered = matchCoverage({ ...intervalPlaceholders, time: sql.placeholder('time') });
  return executor
    .select(coveredColumns)
    .from(teachingSessions)
    .where(and(isInInterval, isCovered, isAffectedByLeave))
    .orderBy(startsAt, id)
    .prepare('preview_covered_sessions');
});

/** The sessions that `leave`, which is not stored, would cover. */
export function previewCoveredSessions(
  executor: Executor,
  leave: StaffInterval & { time: string | null },
): Promise<CoveredSession[]> {
  return preparePreviewQuery(executor).execute({ ...leave });
}

const prepareCoveredQuery = definePreparedQuery((executor) =>
  executor
    .select({ ...coveredColumns, requestId: leaveIntervals.requestId })
    .from(leaveIntervals)
    .innerJoin(teachingSessions, and(isCoveringLeave, matchSessionOverlap(leaveIntervals)))
    .where(and(matchAnyId(leaveIntervals.requestId, 'requestIds'), isAffectedByLeave))
    .orderBy(startsAt, id)
    .prepare('list_covered_sessions'),
);

/** Rejected, withdrawn and cancelled leave has no interval, so it covers nothing. */
export function listCoveredSessions(
  executor: Executor,
  requestIds: string[],
): Promise<(CoveredSession & { requestId: string })[]> {
  return prepareCoveredQuery(executor).execute({ requestIds });
}

const prepareLockQuery = definePreparedQuery((executor) => {
  const semesterIds = executor
    .select({ id: teachingSessions.semesterId })
    .from(teachingSessions)
    .where(isInInterval);
  return executor
    .select({ id: semesters.id })
    .from(semesters)
    .where(inArray(semesters.id, semesterIds))
    .orderBy(semesters.id)
    .for('no key update')
    .prepare('lock_interval_semesters');
});

/** Takes the lock of `lockSemester` on every semester with a session in `interval`. */
async function lockSemesters(transaction: Executor, interval: StaffInterval): Promise<void> {
  await prepareLockQuery(transaction).execute({ ...interval });
}

function buildCancellationUpdate(
  transaction: Executor,
  scope: SQL | undefined,
): PgUpdate<typeof teachingSessions> {
  return transaction
    .update(teachingSessions)
    .set({ cancelled: true, makeUpStatus: 'pending' })
    .where(and(scope, not(cancelled), isNotMarkedHeld, exists(coveringLeave)))
    .$dynamic();
}

const prepareCancellationUpdate = definePreparedQuery((executor) =>
  buildCancellationUpdate(executor, isInInterval).prepare('cancel_covered_sessions'),
);

async function restoreSessionsOutsideLeave(
  transaction: Executor,
  scope: SQL | undefined,
): Promise<string[]> {
  const sessions = await transaction
    .update(teachingSessions)
    .set({ cancelled: false, makeUpStatus: null })
    .where(and(scope, eq(makeUpStatus, 'pending'), notExists(coveringLeave)))
    .returning({ id });
  return sessions.map((session) => session.id);
}

/** Cancels the sessions in `interval` that approved leave covers. Each then awaits a make-up. */
export async function cancelCoveredSessions(
  transaction: Executor,
  interval: StaffInterval,
): Promise<void> {
  await lockSemesters(transaction, interval);
  await prepareCancellationUpdate(transaction).execute({ ...interval });
}

/** Applies approved leave to sessions that were just placed. The caller holds the semester's lock. */
export async function cancelCoveredSessionsById(
  transaction: Executor,
  ids: string[],
): Promise<void> {
  await buildCancellationUpdate(transaction, inArray(id, ids));
}

/** Reconciles a semester's imported future sessions with leave. The caller holds its lock. */
export async function applyLeaveToImportedSessions(
  transaction: Executor,
  semesterId: string,
  now: Date,
): Promise<void> {
  const scope = and(
    eq(teachingSessions.semesterId, semesterId),
    teachingSessions.isImported,
    gt(startsAt, now),
  );
  await restoreSessionsOutsideLeave(transaction, scope);
  await buildCancellationUpdate(transaction, scope);
}

/** Restores the sessions in `interval` that await a make-up outside any leave. Returns their ids. */
export async function restoreUncoveredSessions(
  transaction: Executor,
  interval: StaffInterval,
): Promise<string[]> {
  await lockSemesters(transaction, interval);
  return restoreSessionsOutsideLeave(transaction, matchInterval(interval));
}
