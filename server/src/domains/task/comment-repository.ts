import { and, desc, eq, getTableColumns, lt, type SQL } from 'drizzle-orm';

import type { Executor } from '../../database/client.ts';
import { selectPerson } from '../../database/person.ts';
import { getSingleRow } from '../../database/queries.ts';
import { staff } from '../../database/schema/staff.ts';
import { type NewTaskCommentRow, taskComments } from '../../database/schema/task.ts';
import type { CommentQuery, TaskComment } from './schemas.ts';

type CommentRow = TaskComment & { sequenceNumber: number };

function selectComments(
  executor: Executor,
  condition: SQL | undefined,
  rowCount: number,
): Promise<CommentRow[]> {
  return executor
    .select({ ...getTableColumns(taskComments), author: selectPerson(staff) })
    .from(taskComments)
    .innerJoin(staff, eq(staff.id, taskComments.authorId))
    .where(condition)
    .orderBy(desc(taskComments.sequenceNumber))
    .limit(rowCount);
}

export function listComments(
  executor: Executor,
  taskId: string,
  { cursor, limit }: CommentQuery,
): Promise<CommentRow[]> {
  const condition = and(
    eq(taskComments.taskId, taskId),
    cursor && lt(taskComments.sequenceNumber, cursor[0]),
  );
  return selectComments(executor, condition, limit + 1);
}

export async function getComment(executor: Executor, id: string): Promise<CommentRow> {
  return getSingleRow(await selectComments(executor, eq(taskComments.id, id), 1));
}

export async function insertComment(executor: Executor, values: NewTaskCommentRow): Promise<void> {
  await executor.insert(taskComments).values(values);
}

export async function hasCommented(
  executor: Executor,
  taskId: string,
  authorId: string,
): Promise<boolean> {
  const condition = and(eq(taskComments.taskId, taskId), eq(taskComments.authorId, authorId));
  return (await executor.$count(taskComments, condition)) > 0;
}
