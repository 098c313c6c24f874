import {
  and,
  eq,
  exists,
  gt,
  inArray,
  isNotNull,
  lt,
  not,
  notExists,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';

import { addMilliseconds, DAY_MS } from '../../core/dates.ts';
import type { Executor } from '../../database/client.ts';
import { leaveIntervals } from '../../database/schema/request.ts';
import { semesters, teachingSessions } from '../../database/schema/teaching.ts';
import type { CoveredSession } from './schedule-schemas.ts';
import {
  coveringLeave,
  isCoveringLeave,
  matchCoverage,
  sessionColumns,
} from './session-columns.ts';
import type { Interval } from './timetable-rules.ts';

type StaffInterval = Interval & { staffId: string };

const { id, staffId, course, sectionCode, room, startsAt, endsAt, cancelled, makeUpStatus } =
  teachingSessions;

const isNotMarkedHeld = sql`${teachingSessions.heldOverride} is not true`;

function matchInterval(interval: StaffInterval): SQL | undefined {
  return and(
    eq(staffId, interval.staffId),
    gt(startsAt, addMilliseconds(interval.startsAt, -DAY_MS)),
    lt(startsAt, interval.endsAt),
    gt(endsAt, interval.startsAt),
  );
}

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

/** The sessions that `leave`, which is not stored, would cover. */
export function previewCoveredSessions(
  executor: Executor,
  leave: StaffInterval & { time: string | null },
): Promise<CoveredSession[]> {
  return executor
    .select(coveredColumns)
    .from(teachingSessions)
    .where(and(matchInterval(leave), matchCoverage(leave), isAffectedByLeave))
    .orderBy(startsAt, id);
}

/** Rejected, withdrawn and cancelled leave has no interval, so it covers nothing. */
export function listCoveredSessions(
  executor: Executor,
  requestIds: string[],
): Promise<(CoveredSession & { requestId: string })[]> {
  // Implied by the overlap, but bounds the index scan.
  const startsNearLeave = sql`${startsAt} between ${leaveIntervals.startsAt} - interval '24 hours' and ${leaveIntervals.endsAt}`;
  return executor
    .select({ ...coveredColumns, requestId: leaveIntervals.requestId })
    .from(leaveIntervals)
    .innerJoin(teachingSessions, and(isCoveringLeave, startsNearLeave))
    .where(and(inArray(leaveIntervals.requestId, requestIds), isAffectedByLeave))
    .orderBy(startsAt, id);
}

/** Takes the lock of `lockSemester` on every semester with a session in `interval`. */
async function lockSemesters(transaction: Executor, interval: StaffInterval): Promise<void> {
  const semesterIds = transaction
    .select({ id: teachingSessions.semesterId })
    .from(teachingSessions)
    .where(matchInterval(interval));
  await transaction
    .select({ id: semesters.id })
    .from(semesters)
    .where(inArray(semesters.id, semesterIds))
    .orderBy(semesters.id)
    .for('no key update');
}

async function cancelSessionsOnLeave(transaction: Executor, scope: SQL | undefined): Promise<void> {
  await transaction
    .update(teachingSessions)
    .set({ cancelled: true, makeUpStatus: 'pending' })
    .where(and(scope, not(cancelled), isNotMarkedHeld, exists(coveringLeave)));
}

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
  await cancelSessionsOnLeave(transaction, matchInterval(interval));
}

/** Applies approved leave to sessions that were just placed. The caller holds the semester's lock. */
export function cancelCoveredSessionsById(transaction: Executor, ids: string[]): Promise<void> {
  return cancelSessionsOnLeave(transaction, inArray(id, ids));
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
  await cancelSessionsOnLeave(transaction, scope);
}

/** Restores the sessions in `interval` that await a make-up outside any leave. Returns their ids. */
export async function restoreUncoveredSessions(
  transaction: Executor,
  interval: StaffInterval,
): Promise<string[]> {
  await lockSemesters(transaction, interval);
  return restoreSessionsOutsideLeave(transaction, matchInterval(interval));
}
