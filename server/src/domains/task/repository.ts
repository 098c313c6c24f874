import { and, asc, desc, eq, getTableColumns, lt, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Person } from '../../core/person.ts';
import type { Executor } from '../../database/client.ts';
import { selectOptionalPerson, selectPerson } from '../../database/person.ts';
import { definePreparedQuery, splitIntoBatches } from '../../database/queries.ts';
import { staff, units } from '../../database/schema/staff.ts';
import { type NewTaskRow, type TaskRow, tasks } from '../../database/schema/task.ts';
import { matchSearchWords } from '../../database/search.ts';
import {
  matchDueFilter,
  matchOverdue,
  matchPeriod,
  matchSenderUnits,
  onTimeCondition,
  type ScopeIds,
} from './conditions.ts';
import type { DueBounds, InstantRange } from './deadlines.ts';
import type { TaskQuery } from './schemas.ts';
import type { TaskSummary } from './statistics-schemas.ts';

export interface TaskListRow extends TaskRow {
  assigneeName: string;
  assigneeStaff: Person | null;
}

export interface TaskDetailRow extends TaskListRow {
  /** The assigned unit, or the assigned person's current unit. */
  unitId: string;
  headStaffId: string | null;
  creator: Person;
  isOnTime: boolean | null;
}

export interface TaskListOptions extends Pick<
  TaskQuery,
  'status' | 'due' | 'assigneeId' | 'search' | 'cursor'
> {
  scopeIds: ScopeIds;
  bounds: DueBounds;
  period: InstantRange;
  isOpen: boolean;
  rowCount: number;
}

const creator = alias(staff, 'creator');
const assigneeJoin = eq(staff.id, tasks.assigneeStaffId);
const unitJoin = eq(units.id, sql`coalesce(${tasks.assigneeUnitId}, ${staff.unitId})`);
const listColumns = {
  ...getTableColumns(tasks),
  assigneeName: sql<string>`coalesce(${staff.fullName}, ${units.name})`,
  assigneeStaff: selectOptionalPerson(staff),
};

/** Open tasks come by earliest deadline, and closed tasks by latest. */
export function listTasks(executor: Executor, options: TaskListOptions): Promise<TaskListRow[]> {
  const { scopeIds, isOpen, status, due, assigneeId, cursor, rowCount } = options;
  const applyDirection = isOpen ? asc : desc;
  const sortKeys = [applyDirection(tasks.deadline), applyDirection(tasks.id)];
  const filter = and(
    eq(tasks.isOpen, isOpen),
    status && eq(tasks.status, status),
    due && matchDueFilter(due, options.bounds),
    assigneeId ? eq(tasks.assigneeId, assigneeId) : undefined,
    matchPeriod(options.period),
    matchSearchWords(tasks.title, options.search),
    cursor && sql`(${tasks.deadline}, ${tasks.id}) ${isOpen ? sql`>` : sql`<`} ${cursor.slice(1)}`,
  );
  const selectFirstKeys = (source: SQL): SQL =>
    sql`${executor
      .select({ id: tasks.id, deadline: tasks.deadline })
      .from(tasks)
      .where(and(source, filter))
      .orderBy(...sortKeys)
      .limit(rowCount)}`;

  // Reads one page per assignee from tasks_list_index and merges them, so the cost does not grow
  // with the number of tasks. The alias `tasks` lets `sortKeys` order the merged keys too.
  const pageIds = sql`
    select id from (
      select assigned.* from unnest(${sql.param(scopeIds.assigneeIds)}::uuid[]) as scope_id
      cross join lateral ${selectFirstKeys(sql`${tasks.assigneeId} = scope_id`)} as assigned
      union ${selectFirstKeys(matchSenderUnits(scopeIds.unitIds))}
    ) as tasks order by ${sql.join(sortKeys, sql`, `)} limit ${rowCount}`;

  return executor
    .select(listColumns)
    .from(tasks)
    .leftJoin(staff, assigneeJoin)
    .innerJoin(units, unitJoin)
    .where(sql`${tasks.id} in (${pageIds})`)
    .orderBy(...sortKeys);
}

const prepareSummaryQuery = definePreparedQuery((executor) => {
  const countOverAllRows = (condition: SQL = sql`true`): SQL<number> =>
    sql`count(*) filter (where ${condition}) over ()`.mapWith(Number);
  return executor
    .select({
      ...listColumns,
      counts: {
        openCount: countOverAllRows(),
        overdueCount: countOverAllRows(matchOverdue(sql.placeholder('now'))),
        badgeCount: countOverAllRows(lt(tasks.deadline, sql.placeholder('todayEnd'))),
        dueCount: countOverAllRows(lt(tasks.deadline, sql.placeholder('dueWindowEnd'))),
      },
    })
    .from(tasks)
    .leftJoin(staff, assigneeJoin)
    .innerJoin(units, unitJoin)
    .where(and(eq(tasks.assigneeId, sql.placeholder('staffId')), tasks.isOpen))
    .orderBy(tasks.deadline, tasks.id)
    .limit(sql.placeholder('rowCount'))
    .prepare('list_first_open_tasks');
});

/** Each row carries the counts over all of the person's open tasks. */
export function listFirstOpenTasks(
  executor: Executor,
  staffId: string,
  bounds: DueBounds,
  rowCount: number,
): Promise<(TaskListRow & { counts: Omit<TaskSummary, 'dueTasks'> })[]> {
  return prepareSummaryQuery(executor).execute({ staffId, rowCount, ...bounds });
}

const prepareDetailQuery = definePreparedQuery((executor) =>
  executor
    .select({
      ...listColumns,
      unitId: units.id,
      headStaffId: units.headStaffId,
      creator: selectPerson(creator),
      isOnTime: onTimeCondition,
    })
    .from(tasks)
    .leftJoin(staff, assigneeJoin)
    .innerJoin(units, unitJoin)
    .innerJoin(creator, eq(creator.id, tasks.creatorId))
    .where(eq(tasks.id, sql.placeholder('id')))
    .prepare('find_task'),
);

export async function findTask(executor: Executor, id: string): Promise<TaskDetailRow | undefined> {
  const [task] = await prepareDetailQuery(executor).execute({ id });
  return task;
}

/** Reads after locking, so the joins see the assignee that a concurrent writer has set. */
export async function lockTask(
  transaction: Executor,
  id: string,
): Promise<TaskDetailRow | undefined> {
  await transaction.select({ id: tasks.id }).from(tasks).where(eq(tasks.id, id)).for('update');
  return findTask(transaction, id);
}

export async function insertTasks(transaction: Executor, rows: NewTaskRow[]): Promise<void> {
  for (const batch of splitIntoBatches(rows)) await transaction.insert(tasks).values(batch);
}

export async function updateTask(
  executor: Executor,
  id: string,
  values: Partial<NewTaskRow>,
): Promise<void> {
  await executor.update(tasks).set(values).where(eq(tasks.id, id));
}

export async function deleteTask(executor: Executor, id: string): Promise<void> {
  await executor.delete(tasks).where(eq(tasks.id, id));
}
