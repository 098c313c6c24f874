import { and, between, eq, gte, lte, not, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { DateRange } from '../../core/dates.ts';
import type { Executor } from '../../database/client.ts';
import { definePreparedQuery, getSingleRow } from '../../database/queries.ts';
import { holidays, university } from '../../database/schema/calendar.ts';
import { leaveAdjustments } from '../../database/schema/leave-adjustment.ts';
import {
  leaveIntervals,
  type LeaveTypeRow,
  leaveTypes,
  requests,
} from '../../database/schema/request.ts';
import { staff } from '../../database/schema/staff.ts';
import type { LeaveUsage } from './balance-rules.ts';
import type { BookedLeave, WorkCalendar } from './leave-days.ts';
import { ANNUAL_LEAVE_CODE } from './leave-type-presets.ts';

const from = sql.placeholder('from');
const to = sql.placeholder('to');

const usageColumns = {
  calendar: sql<WorkCalendar>`json_build_object(
    'workingWeekdays', ${university.workingWeekdays},
    'formerWorkingWeeks', ${university.formerWorkingWeeks},
    'holidaysByDate', (
      select coalesce(json_object_agg(${holidays.date},
        json_build_object('name', ${holidays.name}, 'isWorkingDay', ${holidays.isWorkingDay})), '{}')
      from ${holidays} where ${between(holidays.date, from, to)}))`,
  leaves: sql<BookedLeave[]>`(
    select coalesce(json_agg(json_build_object(
      'requestId', ${leaveIntervals.requestId},
      'leaveTypeId', ${leaveTypes.id},
      'category', ${leaveTypes.category},
      'isApproved', ${leaveIntervals.isApproved},
      'from', ${leaveIntervals.fromDate},
      'to', ${leaveIntervals.toDate},
      'halfDay', ${leaveIntervals.halfDayPeriod} is not null)), '[]')
    from ${leaveIntervals} join ${leaveTypes} on ${eq(leaveTypes.id, leaveIntervals.leaveTypeId)}
    where ${and(
      eq(leaveIntervals.staffId, staff.id),
      gte(leaveIntervals.toDate, from),
      lte(leaveIntervals.fromDate, to),
    )})`,
  adjustments: sql<LeaveUsage['adjustments']>`(
    select coalesce(json_agg(json_build_object(
      'leaveTypeId', ${leaveAdjustments.leaveTypeId},
      'year', ${leaveAdjustments.year},
      'days', ${leaveAdjustments.days})), '[]')
    from ${leaveAdjustments} where ${eq(leaveAdjustments.staffId, staff.id)})`,
};

interface SummaryRow extends LeaveUsage {
  pendingCount: number;
  annualType: LeaveTypeRow | null;
}

const prepareUsageQuery = definePreparedQuery((executor) =>
  executor
    .select({ staffId: staff.id, ...usageColumns })
    .from(staff)
    .innerJoin(university, eq(university.id, 1))
    .where(sql`${staff.id} = any(${sql.placeholder('staffIds')}::uuid[])`)
    .prepare('list_leave_usages'),
);

const prepareSummaryQuery = definePreparedQuery((executor) => {
  const annualType = alias(leaveTypes, 'annual_type');
  return executor
    .select({
      ...usageColumns,
      annualType,
      pendingCount: sql<number>`(
        select count(*)::int from ${requests}
        where ${eq(requests.staffId, staff.id)} and ${requests.status} = 'pending')`,
    })
    .from(staff)
    .innerJoin(university, eq(university.id, 1))
    .leftJoin(annualType, and(eq(annualType.code, ANNUAL_LEAVE_CODE), not(annualType.archived)))
    .where(eq(staff.id, sql.placeholder('staffId')))
    .prepare('get_request_summary');
});

export async function getLeaveUsage(
  executor: Executor,
  staffId: string,
  range: DateRange,
): Promise<LeaveUsage> {
  return getSingleRow(await prepareUsageQuery(executor).execute({ staffIds: [staffId], ...range }));
}

/** The keys of the result are staff ids. */
export async function listLeaveUsages(
  executor: Executor,
  staffIds: string[],
  range: DateRange,
): Promise<Map<string, LeaveUsage>> {
  const rows = await prepareUsageQuery(executor).execute({ staffIds, ...range });
  return new Map(rows.map((row) => [row.staffId, row]));
}

export async function getSummaryRow(
  executor: Executor,
  staffId: string,
  range: DateRange,
): Promise<SummaryRow> {
  return getSingleRow(await prepareSummaryQuery(executor).execute({ staffId, ...range }));
}
