import type { Executor } from '../../database/client.ts';
import { splitIntoBatches } from '../../database/queries.ts';
import { auditEntries, type NewAuditRow } from '../../database/schema/audit.ts';

export async function insertAuditEntries(executor: Executor, rows: NewAuditRow[]): Promise<void> {
  for (const batch of splitIntoBatches(rows)) await executor.insert(auditEntries).values(batch);
}
