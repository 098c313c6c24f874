import { like } from 'drizzle-orm';

import type { Executor } from '../../database/client.ts';
import { getSingleRow } from '../../database/queries.ts';
import { type NewStaffRow, staff } from '../../database/schema/staff.ts';

export async function listStaffCodesWithPrefix(
  executor: Executor,
  prefix: string,
): Promise<string[]> {
  const rows = await executor
    .select({ staffCode: staff.staffCode })
    .from(staff)
    .where(like(staff.staffCode, `${prefix}%`));
  return rows.map((row) => row.staffCode);
}

export async function upsertHrAdmin(executor: Executor, values: NewStaffRow): Promise<string> {
  const rows = await executor
    .insert(staff)
    .values({ ...values, role: 'hr_admin' })
    .onConflictDoUpdate({
      target: staff.email,
      set: { role: 'hr_admin', active: true, deactivationDate: null },
    })
    .returning({ id: staff.id });
  return getSingleRow(rows).id;
}
