import { and, eq, sql } from 'drizzle-orm';

import { defineBatchedQuery } from '../../database/batched-query.ts';
import type { Executor } from '../../database/client.ts';
import { staff } from '../../database/schema/staff.ts';

/** Includes deactivated members, whose tasks stay with the unit. */
export const listMemberIds = defineBatchedQuery(
  'list_task_member_ids',
  { unitIds: 'uuid[]' },
  ({ unitIds }) =>
    sql<
      string[]
    >`to_json(array(select ${staff.id} from ${staff} where ${staff.unitId} = any(${unitIds})))`,
);

export async function listActiveMemberIds(executor: Executor, unitId: string): Promise<string[]> {
  const rows = await executor
    .select({ id: staff.id })
    .from(staff)
    .where(and(eq(staff.unitId, unitId), staff.active));
  return rows.map(({ id }) => id);
}
