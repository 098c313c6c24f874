import { and, eq, lt, type SQL, sql } from 'drizzle-orm';

import { defineBatchedQuery } from '../../database/batched-query.ts';
import { selectJsonObject, selectJsonRows } from '../../database/json.ts';
import { selectPerson } from '../../database/person.ts';
import { staff } from '../../database/schema/staff.ts';
import { tasks, type TaskStatus } from '../../database/schema/task.ts';
import { collateAlphabetically } from '../../database/search.ts';
import {
  matchOverdue,
  matchPeriod,
  matchRange,
  matchScope,
  onTimeCondition,
  type SqlRange,
} from './conditions.ts';
import type { TaskCounts } from './statistics-schemas.ts';
import { BOUND_TYPES } from './task-columns.ts';

const SCOPE_TYPES = { assigneeIds: 'uuid[]', unitIds: 'uuid[]' } as const;
const PERIOD_TYPES = { start: 'timestamptz', end: 'timestamptz', now: 'timestamptz' } as const;

function countWhere(condition: SQL | undefined): SQL<number> {
  return sql`count(*) filter (where ${condition})`;
}

function countStatus(status: TaskStatus): SQL<number> {
  return countWhere(eq(tasks.status, status));
}

function selectCounts(
  period: SqlRange,
  now: SQL,
): { [Key in keyof TaskCounts]: SQL<TaskCounts[Key]> } {
  const completedInPeriod = matchRange(tasks.completedAt, period);
  const completedCount = countWhere(completedInPeriod);
  const onTimeCount = countWhere(and(completedInPeriod, onTimeCondition));
  return {
    totalCount: sql`count(${tasks.id})`,
    statusCounts: sql`json_build_object(
      'todo', ${countStatus('todo')},
      'in_progress', ${countStatus('in_progress')},
      'done', ${countStatus('done')},
      'cancelled', ${countStatus('cancelled')})`,
    overdueCount: countWhere(matchOverdue(now)),
    completedCount,
    onTimeCount,
    onTimeRate: sql`(${onTimeCount})::float8 / nullif(${completedCount}, 0)`,
  };
}

export const countPeriodTasks = defineBatchedQuery(
  'count_period_tasks',
  { ...SCOPE_TYPES, ...PERIOD_TYPES },
  ({ start, end, now, ...scopeIds }) =>
    selectJsonObject(
      selectCounts({ start, end }, now),
      sql`from ${tasks} where ${matchScope(scopeIds)} and ${matchPeriod({ start, end })}`,
    ),
);

/**
 * A deactivated member is listed only with tasks in the period. `offset 0` keeps the planner from
 * replacing the lookup per member with a scan of all tasks.
 */
export const countPeriodTasksByMember = defineBatchedQuery(
  'count_period_tasks_by_member',
  { unitIds: 'uuid[]', ...PERIOD_TYPES },
  ({ unitIds, now, ...period }) =>
    selectJsonRows(
      { person: selectPerson(staff), ...selectCounts(period, now) },
      sql`from ${staff}
        left join lateral (
          select * from ${tasks} where ${eq(tasks.assigneeId, staff.id)} and ${matchPeriod(period)}
          offset 0) as tasks on true
        where ${staff.unitId} = any(${unitIds})
        group by ${staff.id} having ${staff.active} or count(${tasks.id}) > 0
        order by ${collateAlphabetically(staff.fullName)}, ${staff.id}`,
    ),
);

/** Day `dayIndex` lasts from `dayBounds[dayIndex]` to the next bound. A day without tasks has no row. */
export const countOpenTasksByDay = defineBatchedQuery(
  'count_open_tasks_by_day',
  { ...SCOPE_TYPES, dayBounds: 'timestamptz[]' },
  ({ dayBounds, ...scopeIds }) =>
    selectJsonRows(
      {
        dayIndex: sql<number>`width_bucket(${tasks.deadline}, ${dayBounds}) - 1`,
        taskCount: sql<number>`count(*)`,
        highPriorityCount: countWhere(eq(tasks.priority, 'high')),
      },
      sql`from ${tasks} where ${matchScope(scopeIds)} and ${tasks.isOpen} group by "dayIndex"`,
    ),
);

export const countOpenTasksByStatus = defineBatchedQuery(
  'count_open_tasks_by_status',
  { ...SCOPE_TYPES, now: 'timestamptz' },
  ({ now, ...scopeIds }) =>
    selectJsonObject(
      {
        todoCount: countStatus('todo'),
        inProgressCount: countStatus('in_progress'),
        overdueCount: countWhere(matchOverdue(now)),
      },
      sql`from ${tasks} where ${matchScope(scopeIds)} and ${tasks.isOpen}`,
    ),
);

export const countOpenTasksByDeadline = defineBatchedQuery(
  'count_open_tasks_by_deadline',
  { staffId: 'uuid', ...BOUND_TYPES },
  ({ staffId, now, todayEnd, dueWindowEnd }) =>
    selectJsonObject(
      {
        openCount: sql<number>`count(*)`,
        overdueCount: countWhere(matchOverdue(now)),
        badgeCount: countWhere(lt(tasks.deadline, todayEnd)),
        dueCount: countWhere(lt(tasks.deadline, dueWindowEnd)),
      },
      sql`from ${tasks} where ${eq(tasks.assigneeId, staffId)} and ${tasks.isOpen}`,
    ),
);
