import { eq } from 'drizzle-orm';

import type { Executor } from '../../database/client.ts';
import { getSingleRow } from '../../database/queries.ts';
import { staff, units } from '../../database/schema/staff.ts';

export async function findHrAdminUnitId(executor: Executor): Promise<string | undefined> {
  const [row] = await executor
    .select({ unitId: staff.unitId })
    .from(staff)
    .where(eq(staff.role, 'hr_admin'))
    .limit(1);
  return row?.unitId;
}

export async function upsertUnitByName(executor: Executor, name: string): Promise<string> {
  const rows = await executor
    .insert(units)
    .values({ name })
    .onConflictDoUpdate({ target: units.name, set: { name } })
    .returning({ id: units.id });
  return getSingleRow(rows).id;
}
