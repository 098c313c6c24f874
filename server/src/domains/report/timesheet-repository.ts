import { and, count, eq, gte, lte, or, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Executor } from '../../database/client.ts';
import { selectAvatarPath } from '../../database/person.ts';
import { matchAnyId } from '../../database/placeholders.ts';
import { definePreparedQuery, getSingleRow } from '../../database/queries.ts';
import { staff, units } from '../../database/schema/staff.ts';
import { collateAlphabetically, matchSearchWords } from '../../database/search.ts';
import { selectExplanations } from '../attendance/request-repository.ts';
import * as columns from './timesheet-columns.ts';
import type { StaffMonthRow } from './timesheet-rules.ts';
import type { TimesheetListQuery, TimesheetSummary } from './timesheet-schemas.ts';

/** A month of one unit, or of the university when `unitId` is undefined. */
export type TimesheetScope = columns.MonthParameters & { unitId: string | undefined };

/** Matches the staff who were employed on any day of the month. */
function matchScope({ unitId }: TimesheetScope): SQL | undefined {
  return and(
    unitId ? eq(staff.unitId, unitId) : undefined,
    lte(staff.startDate, columns.to),
    or(staff.active, gte(staff.deactivationDate, columns.from)),
  );
}

export async function listStaffIdsByCode(
  executor: Executor,
  scope: TimesheetScope,
): Promise<string[]> {
  const rows = await executor
    .select({ id: staff.id })
    .from(staff)
    .where(matchScope(scope))
    .orderBy(staff.staffCode)
    .execute(scope);
  return rows.map(({ id }) => id);
}

/** Returns up to `limit + 1` rows, ordered by name. */
export function listStaffPage(
  executor: Executor,
  scope: TimesheetScope,
  { search, filter, cursor, limit }: TimesheetListQuery,
): Promise<{ id: string; fullName: string }[]> {
  const sortName = collateAlphabetically(staff.fullName);
  const hasOpenItems = sql`${columns.pendingRequestCount} + ${columns.unexplainedDayCount} > 0`;
  return executor
    .select({ id: staff.id, fullName: staff.fullName })
    .from(staff)
    .where(
      and(
        matchScope(scope),
        or(
          matchSearchWords(sql`${staff.fullName} || ' ' || ${staff.email}`, search),
          matchSearchWords(staff.staffCode, search),
        ),
        filter === 'open' ? hasOpenItems : undefined,
        cursor && sql`(${sortName}, ${staff.id}) > (${cursor[0]}, ${cursor[1]})`,
      ),
    )
    .orderBy(sortName, staff.id)
    .limit(limit + 1)
    .execute(scope);
}

const prepareMonthRowsQuery = definePreparedQuery((executor) =>
  executor
    .select({
      id: staff.id,
      fullName: staff.fullName,
      avatarPath: selectAvatarPath(staff),
      staffCode: staff.staffCode,
      unitName: units.name,
      startDate: staff.startDate,
      deactivationDate: staff.deactivationDate,
      unexplainedDayCount: columns.unexplainedDayCount,
      pendingRequestCount: columns.pendingRequestCount,
      teachingHours: columns.teachingHours,
      recordsByDate: columns.recordsByDate,
      overtimes: columns.approvedOvertimes,
      explanations: selectExplanations(columns.from, columns.to),
    })
    .from(staff)
    .innerJoin(units, eq(units.id, staff.unitId))
    .where(matchAnyId(staff.id, 'staffIds'))
    .orderBy(sql`array_position(${sql.placeholder('staffIds')}::uuid[], ${staff.id})`)
    .prepare('list_timesheet_rows'),
);

/** The rows are in the order of `staffIds`. */
export function listStaffMonthRows(
  executor: Executor,
  scope: TimesheetScope,
  staffIds: string[],
): Promise<StaffMonthRow[]> {
  return prepareMonthRowsQuery(executor).execute({ ...scope, staffIds });
}

export async function getSummary(
  executor: Executor,
  scope: TimesheetScope,
): Promise<TimesheetSummary> {
  const counts = executor
    .select({
      unexplained: columns.unexplainedDayCount.as('unexplained'),
      pending: columns.pendingRequestCount.as('pending'),
    })
    .from(staff)
    // Drizzle qualifies the columns of the subqueries only in a select that has a join.
    .innerJoin(units, eq(units.id, staff.unitId))
    .where(matchScope(scope))
    // Keeps PostgreSQL from inlining the subqueries, which would run each of them twice.
    .groupBy(staff.id)
    .as('counts');
  const sumCounts = (column: SQLWrapper): SQL<number> => sql`coalesce(sum(${column}), 0)::int`;
  const rows = await executor
    .select({
      staffCount: count(),
      openStaffCount: sumCounts(sql`least(1, ${counts.unexplained} + ${counts.pending})`),
      unexplainedDayCount: sumCounts(counts.unexplained),
      pendingRequestCount: sumCounts(counts.pending),
    })
    .from(counts)
    .execute(scope);
  return getSingleRow(rows);
}
