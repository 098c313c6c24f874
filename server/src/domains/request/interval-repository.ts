import { and, eq, gte, lte, ne, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Executor } from '../../database/client.ts';
import { selectPerson } from '../../database/person.ts';
import { createPlaceholders, matchAnyId } from '../../database/placeholders.ts';
import { definePreparedQuery, getSingleRow } from '../../database/queries.ts';
import { type LeaveIntervalRow, leaveIntervals } from '../../database/schema/request.ts';
import { staff, units } from '../../database/schema/staff.ts';
import type { TimeInterval, UnitTimes } from './leave-rules.ts';
import type { ColleagueAbsence } from './leave-schemas.ts';

/** The expression of the exclusion constraint, so its index serves the comparison. */
function matchOverlap({ startsAt, endsAt }: Record<keyof TimeInterval, unknown>): SQL {
  return sql`tstzrange(${leaveIntervals.startsAt}, ${leaveIntervals.endsAt}) && tstzrange(${startsAt}, ${endsAt})`;
}

const prepareUnitTimesQuery = definePreparedQuery((executor) =>
  executor
    .select({ morningEndTime: units.morningEndTime, afternoonStartTime: units.afternoonStartTime })
    .from(units)
    .where(eq(units.id, sql.placeholder('unitId')))
    .prepare('get_unit_times'),
);

export async function getUnitTimes(executor: Executor, unitId: string): Promise<UnitTimes> {
  return getSingleRow(await prepareUnitTimesQuery(executor).execute({ unitId }));
}

const prepareOverlapQuery = definePreparedQuery((executor) => {
  const interval = createPlaceholders('staffId', 'startsAt', 'endsAt');
  return executor
    .select({ requestId: leaveIntervals.requestId })
    .from(leaveIntervals)
    .where(and(eq(leaveIntervals.staffId, interval.staffId), matchOverlap(interval)))
    .limit(1)
    .prepare('find_overlapping_leave');
});

export async function findOverlappingRequestId(
  executor: Executor,
  staffId: string,
  interval: TimeInterval,
): Promise<string | undefined> {
  const [row] = await prepareOverlapQuery(executor).execute({ ...interval, staffId });
  return row?.requestId;
}

const prepareInsert = definePreparedQuery((executor) =>
  executor
    .insert(leaveIntervals)
    .values(
      createPlaceholders(
        'requestId',
        'staffId',
        'leaveTypeId',
        'startsAt',
        'endsAt',
        'fromDate',
        'toDate',
        'halfDayPeriod',
        'time',
      ),
    )
    .prepare('insert_leave_interval'),
);

export async function insertInterval(
  executor: Executor,
  row: Omit<LeaveIntervalRow, 'id' | 'isApproved'>,
): Promise<void> {
  await prepareInsert(executor).execute(row);
}

const isOfRequest = eq(leaveIntervals.requestId, sql.placeholder('requestId'));

const prepareApprovalUpdate = definePreparedQuery((executor) =>
  executor
    .update(leaveIntervals)
    .set({ isApproved: true })
    .where(isOfRequest)
    .returning()
    .prepare('approve_leave_intervals'),
);

export function approveIntervals(
  executor: Executor,
  requestId: string,
): Promise<LeaveIntervalRow[]> {
  return prepareApprovalUpdate(executor).execute({ requestId });
}

const prepareDelete = definePreparedQuery((executor) =>
  executor.delete(leaveIntervals).where(isOfRequest).prepare('delete_leave_intervals'),
);

export async function deleteIntervals(executor: Executor, requestId: string): Promise<void> {
  await prepareDelete(executor).execute({ requestId });
}

const prepareAbsencesQuery = definePreparedQuery((executor) => {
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
    .where(matchAnyId(requested.requestId, 'requestIds'))
    .orderBy(leaveIntervals.startsAt, leaveIntervals.id)
    .prepare('list_colleague_absences');
});

/** Lists the leave of the requesters' unit colleagues that overlaps each request. */
export async function listColleagueAbsences(
  executor: Executor,
  requestIds: string[],
): Promise<(ColleagueAbsence & { requestId: string })[]> {
  if (requestIds.length === 0) return [];
  return prepareAbsencesQuery(executor).execute({ requestIds });
}
