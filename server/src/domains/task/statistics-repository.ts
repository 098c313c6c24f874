import { and, count, eq, gt, inArray, or, type SQL, sql } from 'drizzle-orm';

import type { Executor } from '../../database/client.ts';
import { selectPerson } from '../../database/person.ts';
import { getSingleRow } from '../../database/queries.ts';
import { staff } from '../../database/schema/staff.ts';
import { tasks, type TaskStatus } from '../../database/schema/task.ts';
import { collateAlphabetically } from '../../database/search.ts';
import {
  matchOverdue,
  matchPeriod,
  matchRange,
  matchScope,
  onTimeCondition,
  type ScopeIds,
} from './conditions.ts';
import type { InstantRange } from './deadlines.ts';
import type { TaskCounts, TaskStatistics, TaskWorkload } from './statistics-schemas.ts';

type Selection<Row> = {
  [Key in keyof Row]: Row[Key] extends object ? Selection<Row[Key]> : SQL<Row[Key]>;
};

function countWhere(condition: SQL | undefined): SQL<number> {
  return sql`count(*) filter (where ${condition})`.mapWith(Number);
}

function countStatus(status: TaskStatus): SQL<number> {
  return countWhere(eq(tasks.status, status));
}

function selectCounts(period: InstantRange, now: Date): Selection<TaskCounts> {
  const completedInPeriod = matchRange(tasks.completedAt, period);
  const completedCount = countWhere(completedInPeriod);
  const onTimeCount = countWhere(and(completedInPeriod, onTimeCondition));
  return {
    totalCount: count(tasks.id),
    statusCounts: {
      todo: countStatus('todo'),
      in_progress: countStatus('in_progress'),
      done: countStatus('done'),
      cancelled: countStatus('cancelled'),
    },
    overdueCount: countWhere(matchOverdue(now)),
    completedCount,
    onTimeCount,
    onTimeRate: sql`(${onTimeCount})::float8 / nullif(${completedCount}, 0)`,
  };
}

export async function countPeriodTasks(
  executor: Executor,
  scopeIds: ScopeIds,
  period: InstantRange,
  now: Date,
): Promise<TaskCounts> {
  const rows = await executor
    .select(selectCounts(period, now))
    .from(tasks)
    .where(and(matchScope(scopeIds), matchPeriod(period)));
  return getSingleRow(rows);
}

/** A deactivated member is listed only with tasks in the period. */
export function countPeriodTasksByMember(
  executor: Executor,
  unitIds: string[],
  period: InstantRange,
  now: Date,
): Promise<TaskStatistics['members']> {
  return executor
    .select({ person: selectPerson(staff), ...selectCounts(period, now) })
    .from(staff)
    .leftJoin(tasks, and(eq(tasks.assigneeId, staff.id), matchPeriod(period)))
    .where(inArray(staff.unitId, unitIds))
    .groupBy(staff.id)
    .having(or(staff.active, gt(count(tasks.id), 0)))
    .orderBy(collateAlphabetically(staff.fullName), staff.id);
}

export async function countOpenTasks(
  executor: Executor,
  scopeIds: ScopeIds,
  now: Date,
): Promise<Omit<TaskWorkload, 'days'>> {
  const rows = await executor
    .select({
      todoCount: countStatus('todo'),
      inProgressCount: countStatus('in_progress'),
      overdueCount: countWhere(matchOverdue(now)),
    })
    .from(tasks)
    .where(and(matchScope(scopeIds), tasks.isOpen));
  return getSingleRow(rows);
}

/** Day `dayIndex` lasts from `dayBounds[dayIndex]` to the next bound. A day without tasks has no row. */
export function countOpenTasksByDay(
  executor: Executor,
  scopeIds: ScopeIds,
  dayBounds: Date[],
): Promise<{ dayIndex: number; taskCount: number; highPriorityCount: number }[]> {
  const range = { start: dayBounds[0], end: dayBounds.at(-1) };
  const dayIndex = sql<number>`width_bucket(${tasks.deadline}, ${sql.param(dayBounds)}::timestamptz[]) - 1`;
  return executor
    .select({
      dayIndex: dayIndex.as('day_index'),
      taskCount: count(),
      highPriorityCount: countWhere(eq(tasks.priority, 'high')),
    })
    .from(tasks)
    .where(and(matchScope(scopeIds), tasks.isOpen, matchRange(tasks.deadline, range)))
    .groupBy(sql`day_index`);
}
