import type { Executor } from '../../database/client.ts';
import { findHrAdminUnitId, upsertUnitByName } from './setup-repository.ts';

/** Returns the id of the unit that a new HR administrator joins, creating it on first use. */
export async function ensureHrUnit(executor: Executor): Promise<string> {
  return (await findHrAdminUnitId(executor)) ?? upsertUnitByName(executor, 'Human Resources');
}
