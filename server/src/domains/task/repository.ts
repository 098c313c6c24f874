import { eq, getTableColumns, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Person } from '../../core/person.ts';
import type { Executor } from '../../database/client.ts';
import { selectPerson } from '../../database/person.ts';
import { definePreparedQuery, splitIntoBatches } from '../../database/queries.ts';
import { staff, units } from '../../database/schema/staff.ts';
import { type NewTaskRow, type TaskRow, tasks } from '../../database/schema/task.ts';
import { onTimeCondition } from './conditions.ts';

export interface TaskDetailRow extends TaskRow {
  assigneeName: string;
  /** The assigned unit, or the assigned person's current unit. */
  unitId: string;
  headStaffId: string | null;
  creator: Person;
  isOnTime: boolean | null;
}

const creator = alias(staff, 'creator');
export const assigneeJoin = eq(staff.id, tasks.assigneeStaffId);

/** Requires `assigneeJoin`. */
export const assigneeName = sql<string>`coalesce(${staff.fullName},
    (select ${units.name} from ${units} where ${eq(units.id, tasks.assigneeUnitId)}))`;

const prepareDetailQuery = definePreparedQuery((executor) =>
  executor
    .select({
      ...getTableColumns(tasks),
      assigneeName,
      unitId: units.id,
      headStaffId: units.headStaffId,
      creator: selectPerson(creator),
      isOnTime: onTimeCondition,
    })
    .from(tasks)
    .leftJoin(staff, assigneeJoin)
    .innerJoin(units, eq(units.id, sql`coalesce(${tasks.assigneeUnitId}, ${staff.unitId})`))
    .innerJoin(creator, eq(creator.id, tasks.creatorId))
    .where(eq(tasks.id, sql.placeholder('id')))
    .prepare('find_task'),
);

export async function findTask(executor: Executor, id: string): Promise<TaskDetailRow | undefined> {
  const [task] = await prepareDetailQuery(executor).execute({ id });
  return task;
}

const prepareLockQuery = definePreparedQuery((transaction) =>
  transaction
    .select({ id: tasks.id })
    .from(tasks)
    .where(eq(tasks.id, sql.placeholder('id')))
    .for('update')
    .prepare('lock_task'),
);

/** Reads after locking, so the joins see the assignee that a concurrent writer has set. */
export async function lockTask(
  transaction: Executor,
  id: string,
): Promise<TaskDetailRow | undefined> {
  await prepareLockQuery(transaction).execute({ id });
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
