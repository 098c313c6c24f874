import { and, eq, gte, inArray, lte, ne, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Executor } from '../../database/client.ts';
import { selectPerson } from '../../database/person.ts';
import { getSingleRow } from '../../database/queries.ts';
import {
  type LeaveIntervalRow,
  leaveIntervals,
  type NewLeaveIntervalRow,
} from '../../database/schema/request.ts';
import { staff, units } from '../../database/schema/staff.ts';
import type { TimeInterval, UnitTimes } from './leave-rules.ts';
import type { ColleagueAbsence } from './leave-schemas.ts';

/** The expression of the exclusion constraint, so its index serves the comparison. */
function matchOverlap({ startsAt, endsAt }: Record<keyof TimeInterval, unknown>): SQL {
  return sql`tstzrange(${leaveIntervals.startsAt}, ${leaveIntervals.endsAt}) && tstzrange(${startsAt}, ${endsAt})`;
}

export async function getUnitTimes(executor: Executor, unitId: string): Promise<UnitTimes> {
  return getSingleRow(await executor.select().from(units).where(eq(units.id, unitId)));
}

export async function findOverlappingRequestId(
  executor: Executor,
  staffId: string,
  interval: TimeInterval,
): Promise<string | undefined> {
  const [row] = await executor
    .select({ requestId: leaveIntervals.requestId })
    .from(leaveIntervals)
    .where(and(eq(leaveIntervals.staffId, staffId), matchOverlap(interval)))
    .limit(1);
  return row?.requestId;
}

export async function insertInterval(executor: Executor, row: NewLeaveIntervalRow): Promise<void> {
  await executor.insert(leaveIntervals).values(row);
}

export function approveIntervals(
  executor: Executor,
  requestId: string,
): Promise<LeaveIntervalRow[]> {
  return executor
    .update(leaveIntervals)
    .set({ isApproved: true })
    .where(eq(leaveIntervals.requestId, requestId))
    .returning();
}

export async function deleteIntervals(executor: Executor, requestId: string): Promise<void> {
  await executor.delete(leaveIntervals).where(eq(leaveIntervals.requestId, requestId));
}

/** Lists the leave of the requesters' unit colleagues that overlaps each request. */
export async function listColleagueAbsences(
  executor: Executor,
  requestIds: string[],
): Promise<(ColleagueAbsence & { requestId: string })[]> {
  if (requestIds.length === 0) return [];
  const requested = alias(leaveIntervals, 'requested');
  const requester = alias(staff, 'requester');
  // Implied by the overlap, but served by the B-tree index, which is cheaper to probe per colleague.
  const sharesDate = and(
    gte(leaveIntervals.toDate, requested.fromDate),
    lte(leaveIntervals.fromDate, requested.toDate),
  );
  return executor
    .select({
      requestId: requested.requestId,
      id: leaveIntervals.id,
      person: selectPerson(staff),
      from: leaveIntervals.fromDate,
      to: leaveIntervals.toDate,
      isApproved: leaveIntervals.isApproved,
    })
    .from(requested)
    .innerJoin(requester, eq(requester.id, requested.staffId))
    .innerJoin(
      staff,
      and(eq(staff.unitId, requester.unitId), ne(staff.id, requester.id), eq(staff.active, true)),
    )
    .innerJoin(
      leaveIntervals,
      and(eq(leaveIntervals.staffId, staff.id), sharesDate, matchOverlap(requested)),
    )
    .where(inArray(requested.requestId, requestIds))
    .orderBy(leaveIntervals.startsAt, leaveIntervals.id);
}
