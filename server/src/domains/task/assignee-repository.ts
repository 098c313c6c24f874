import { and, eq, inArray } from 'drizzle-orm';

import type { Executor } from '../../database/client.ts';
import { staff } from '../../database/schema/staff.ts';

/** Includes deactivated members, whose tasks stay with the unit. */
export async function listMemberIds(executor: Executor, unitIds: string[]): Promise<string[]> {
  const rows = await executor
    .select({ id: staff.id })
    .from(staff)
    .where(inArray(staff.unitId, unitIds));
  return rows.map(({ id }) => id);
}

export async function listActiveMemberIds(executor: Executor, unitId: string): Promise<string[]> {
  const rows = await executor
    .select({ id: staff.id })
    .from(staff)
    .where(and(eq(staff.unitId, unitId), staff.active));
  return rows.map(({ id }) => id);
}
