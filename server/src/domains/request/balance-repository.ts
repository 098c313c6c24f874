import { and, between, eq, getTableColumns, gte, lte, type SQL, sql } from 'drizzle-orm';

import type { DateRange } from '../../core/dates.ts';
import { defineBatchedQuery } from '../../database/batched-query.ts';
import type { Executor } from '../../database/client.ts';
import { selectJsonObject, selectJsonRow, selectRowCount } from '../../database/json.ts';
import { holidays, university } from '../../database/schema/calendar.ts';
import { leaveAdjustments } from '../../database/schema/leave-adjustment.ts';
import { leaveIntervals, leaveTypes, requests } from '../../database/schema/request.ts';
import { staff } from '../../database/schema/staff.ts';
import type { LeaveUsage } from './balance-rules.ts';
import type { BookedLeave, WorkCalendar } from './leave-days.ts';
import { ANNUAL_LEAVE_CODE } from './leave-type-presets.ts';

type UsageFields = { [Key in keyof LeaveUsage]: SQL<LeaveUsage[Key]> };

const PARAMETER_TYPES = { staffId: 'uuid', from: 'date', to: 'date' } as const;

/** Requires a join of `staff` and `university`. */
function selectUsageFields(from: SQL, to: SQL): UsageFields {
  return {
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
}

const getUsageRow = defineBatchedQuery(
  'get_leave_usage',
  PARAMETER_TYPES,
  ({ staffId, from, to }) =>
    selectJsonObject(
      selectUsageFields(from, to),
      sql`from ${staff}, ${university} where ${eq(staff.id, staffId)}`,
    ),
);

export const getSummaryRow = defineBatchedQuery(
  'get_request_summary',
  PARAMETER_TYPES,
  ({ staffId, from, to }) =>
    selectJsonObject(
      {
        ...selectUsageFields(from, to),
        annualType: selectJsonRow(
          getTableColumns(leaveTypes),
          sql`from ${leaveTypes} where ${eq(leaveTypes.code, ANNUAL_LEAVE_CODE)} and not ${leaveTypes.archived}`,
        ),
        pendingCount: selectRowCount(
          sql`from ${requests} where ${eq(requests.staffId, staffId)} and ${requests.status} = 'pending'`,
        ),
      },
      sql`from ${staff}, ${university} where ${eq(staff.id, staffId)}`,
    ),
);

export function getLeaveUsage(
  executor: Executor,
  staffId: string,
  range: DateRange,
): Promise<LeaveUsage> {
  return getUsageRow(executor, { staffId, ...range });
}

/** The keys of the result are staff ids. */
export async function listLeaveUsages(
  executor: Executor,
  staffIds: string[],
  range: DateRange,
): Promise<Map<string, LeaveUsage>> {
  const entries = [...new Set(staffIds)].map(
    async (staffId) => [staffId, await getLeaveUsage(executor, staffId, range)] as const,
  );
  return new Map(await Promise.all(entries));
}
