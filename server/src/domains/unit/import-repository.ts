import type { Executor } from '../../database/client.ts';
import { splitIntoBatches } from '../../database/queries.ts';
import { type NewUnitRow, type UnitRow, units } from '../../database/schema/staff.ts';

export function listUnitNames(
  executor: Executor,
): Promise<Pick<UnitRow, 'id' | 'name' | 'archived'>[]> {
  return executor.select({ id: units.id, name: units.name, archived: units.archived }).from(units);
}

export async function insertImportedUnits(executor: Executor, rows: NewUnitRow[]): Promise<void> {
  for (const batch of splitIntoBatches(rows)) await executor.insert(units).values(batch);
}
