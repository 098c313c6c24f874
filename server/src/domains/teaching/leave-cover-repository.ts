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
import { semesters, teachingSessions } from '../../database/schema/teaching.ts';
import type { CoveredSession } from './schedule-schemas.ts';
import { overlappingLeave, sessionColumns } from './session-columns.ts';
import type { Interval } from './timetable-rules.ts';

export type StaffInterval = Interval & { staffId: string };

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

/** The sessions in any of `intervals`, except those that HR cancelled or that are marked held. */
export async function listCoveredSessions(
  executor: Executor,
  intervals: StaffInterval[],
): Promise<CoveredSession[]> {
  if (intervals.length === 0) return [];
  const { replacement } = sessionColumns;
  return executor
    .select({ id, staffId, course, sectionCode, room, startsAt, endsAt, makeUpStatus, replacement })
    .from(teachingSessions)
    .where(
      and(
        or(...intervals.map(matchInterval)),
        or(not(cancelled), isNotNull(makeUpStatus)),
        isNotMarkedHeld,
      ),
    )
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
    .where(and(scope, not(cancelled), isNotMarkedHeld, exists(overlappingLeave)));
}

/** Cancels the sessions in `interval` that approved leave covers. Each then awaits a make-up. */
export async function cancelCoveredSessions(
  transaction: Executor,
  interval: StaffInterval,
): Promise<void> {
  await lockSemesters(transaction, interval);
  await cancelSessionsOnLeave(transaction, matchInterval(interval));
}

/** Applies leave that was approved before an import. The caller holds the semester's lock. */
export function cancelCoveredImportedSessions(
  transaction: Executor,
  semesterId: string,
  now: Date,
): Promise<void> {
  return cancelSessionsOnLeave(
    transaction,
    and(
      eq(teachingSessions.semesterId, semesterId),
      teachingSessions.isImported,
      gt(startsAt, now),
    ),
  );
}

/** Restores the sessions in `interval` that await a make-up but are no longer covered by leave. */
export async function restoreUncoveredSessions(
  transaction: Executor,
  interval: StaffInterval,
): Promise<void> {
  await lockSemesters(transaction, interval);
  await transaction
    .update(teachingSessions)
    .set({ cancelled: false, makeUpStatus: null })
    .where(and(matchInterval(interval), eq(makeUpStatus, 'pending'), notExists(overlappingLeave)));
}
