import { and, eq, getTableColumns, lt, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Person } from '../../core/person.ts';
import type { Executor } from '../../database/client.ts';
import { selectOptionalPerson, selectPerson } from '../../database/person.ts';
import { definePreparedQuery, splitIntoBatches } from '../../database/queries.ts';
import { staff, units } from '../../database/schema/staff.ts';
import { type NewTaskRow, type TaskRow, tasks } from '../../database/schema/task.ts';
import { matchOverdue, onTimeCondition } from './conditions.ts';
import type { DueBounds } from './deadlines.ts';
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

const creator = alias(staff, 'creator');
export const assigneeJoin = eq(staff.id, tasks.assigneeStaffId);
export const unitJoin = eq(units.id, sql`coalesce(${tasks.assigneeUnitId}, ${staff.unitId})`);
export const listColumns = {
  ...getTableColumns(tasks),
  assigneeName: sql<string>`coalesce(${staff.fullName}, ${units.name})`,
  assigneeStaff: selectOptionalPerson(staff),
};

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
