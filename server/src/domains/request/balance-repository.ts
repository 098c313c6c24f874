import { and, between, eq, gte, lte, sql } from 'drizzle-orm';

import type { DateRange } from '../../core/dates.ts';
import type { Executor } from '../../database/client.ts';
import { definePreparedQuery, getSingleRow } from '../../database/queries.ts';
import { holidays, university } from '../../database/schema/calendar.ts';
import { leaveIntervals, leaveTypes } from '../../database/schema/request.ts';
import { staff } from '../../database/schema/staff.ts';
import type { BookedLeave, WorkCalendar } from './leave-days.ts';

/** One person's leave that touches a date range, with the calendar that counts it. */
export interface LeaveUsage {
  leaves: BookedLeave[];
  calendar: WorkCalendar;
}

const from = sql.placeholder('from');
const to = sql.placeholder('to');

const usageColumns = {
  calendar: sql<WorkCalendar>`json_build_object(
    'workingWeekdays', ${university.workingWeekdays},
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
};

const prepareUsageQuery = definePreparedQuery((executor) =>
  executor
    .select(usageColumns)
    .from(staff)
    .innerJoin(university, eq(university.id, 1))
    .where(eq(staff.id, sql.placeholder('staffId')))
    .prepare('get_leave_usage'),
);

export async function getLeaveUsage(
  executor: Executor,
  staffId: string,
  range: DateRange,
): Promise<LeaveUsage> {
  return getSingleRow(await prepareUsageQuery(executor).execute({ staffId, ...range }));
}
