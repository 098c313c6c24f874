import { and, eq, gte, inArray, sql } from 'drizzle-orm';

import { addDays } from '../../core/dates.ts';
import type { Executor } from '../../database/client.ts';
import { matchAnyId } from '../../database/placeholders.ts';
import { definePreparedQuery } from '../../database/queries.ts';
import { leaveIntervals, type RequestRow, requests } from '../../database/schema/request.ts';
import type { LeaveCancellation } from './leave-schemas.ts';

export async function findLeaveRequest(
  executor: Executor,
  id: string,
): Promise<RequestRow | undefined> {
  const [row] = await executor
    .select()
    .from(requests)
    .where(and(eq(requests.id, id), eq(requests.kind, 'leave')));
  return row;
}

const prepareCancellationsQuery = definePreparedQuery((executor) => {
  const leaveRequestId = sql<string>`(${requests.payload} ->> 'leaveRequestId')::uuid`;
  return executor
    .select({
      leaveRequestId,
      requestId: requests.id,
      status: sql<LeaveCancellation['status']>`${requests.status}`,
      from: requests.date,
      to: sql<string>`${requests.payload} ->> 'to'`,
    })
    .from(requests)
    .where(
      and(
        matchAnyId(requests.staffId, 'staffIds'),
        // A literal: given a parameter with a rare value, PostgreSQL plans every execution anew.
        sql`${requests.kind} = 'leave_cancellation'`,
        inArray(requests.status, ['pending', 'approved']),
        matchAnyId(leaveRequestId, 'leaveIds'),
      ),
    )
    .orderBy(requests.date)
    .prepare('list_leave_cancellations');
});

/** Lists the pending and approved cancellations of `leaves`, ascending by `from`. */
export async function listCancellations(
  executor: Executor,
  leaves: Pick<RequestRow, 'id' | 'staffId' | 'status'>[],
): Promise<(LeaveCancellation & { leaveRequestId: string })[]> {
  const approvedLeaves = leaves.filter(({ status }) => status === 'approved');
  if (approvedLeaves.length === 0) return [];
  const staffIds = approvedLeaves.map(({ staffId }) => staffId);
  const leaveIds = approvedLeaves.map(({ id }) => id);
  return prepareCancellationsQuery(executor).execute({ staffIds, leaveIds });
}

/** Removes the time of a leave from `date` on. `dayStart` is the instant at which `date` begins. */
export async function truncateIntervals(
  transaction: Executor,
  leaveRequestId: string,
  date: string,
  dayStart: Date,
): Promise<void> {
  const isOwnInterval = eq(leaveIntervals.requestId, leaveRequestId);
  await transaction
    .delete(leaveIntervals)
    .where(and(isOwnInterval, gte(leaveIntervals.fromDate, date)));
  await transaction
    .update(leaveIntervals)
    .set({ toDate: addDays(date, -1), endsAt: dayStart })
    .where(and(isOwnInterval, gte(leaveIntervals.toDate, date)));
}
