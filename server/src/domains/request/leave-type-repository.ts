import { eq, sql } from 'drizzle-orm';

import type { Executor } from '../../database/client.ts';
import { definePreparedQuery, getSingleRow } from '../../database/queries.ts';
import {
  type LeaveTypeRow,
  leaveTypes,
  type NewLeaveTypeRow,
} from '../../database/schema/request.ts';

const prepareListQuery = definePreparedQuery((executor) =>
  executor
    .select()
    .from(leaveTypes)
    .orderBy(leaveTypes.archived, leaveTypes.category, leaveTypes.sortIndex)
    .prepare('list_leave_types'),
);

export function listLeaveTypes(executor: Executor): Promise<LeaveTypeRow[]> {
  return prepareListQuery(executor).execute();
}

const prepareCodeQuery = definePreparedQuery((executor) =>
  executor
    .select()
    .from(leaveTypes)
    .where(eq(leaveTypes.code, sql.placeholder('code')))
    .prepare('find_leave_type'),
);

export async function findLeaveTypeByCode(
  executor: Executor,
  code: string,
): Promise<LeaveTypeRow | undefined> {
  const [leaveType] = await prepareCodeQuery(executor).execute({ code });
  return leaveType;
}

export async function lockLeaveType(
  transaction: Executor,
  id: string,
): Promise<LeaveTypeRow | undefined> {
  const [leaveType] = await transaction
    .select()
    .from(leaveTypes)
    .where(eq(leaveTypes.id, id))
    .for('no key update');
  return leaveType;
}

/** Skips a row whose code exists, and returns the inserted rows. */
export function insertLeaveTypes(
  executor: Executor,
  rows: NewLeaveTypeRow[],
): Promise<LeaveTypeRow[]> {
  return executor.insert(leaveTypes).values(rows).onConflictDoNothing().returning();
}

export async function updateLeaveType(
  executor: Executor,
  id: string,
  values: Partial<NewLeaveTypeRow>,
): Promise<LeaveTypeRow> {
  return getSingleRow(
    await executor.update(leaveTypes).set(values).where(eq(leaveTypes.id, id)).returning(),
  );
}
