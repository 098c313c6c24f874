import { and, desc, eq, sql } from 'drizzle-orm';

import type { Executor } from '../../database/client.ts';
import { selectPerson } from '../../database/person.ts';
import { splitIntoBatches } from '../../database/queries.ts';
import { auditEntries, type NewAuditRow } from '../../database/schema/audit.ts';
import { staff } from '../../database/schema/staff.ts';
import { matchSearchWords } from '../../database/search.ts';
import type { AuditEntry, AuditQuery } from './schemas.ts';

export async function insertAuditEntries(executor: Executor, rows: NewAuditRow[]): Promise<void> {
  for (const batch of splitIntoBatches(rows)) await executor.insert(auditEntries).values(batch);
}

export function listAuditEntries(
  executor: Executor,
  { search, entityType, entityId, cursor, limit }: AuditQuery,
): Promise<AuditEntry[]> {
  return executor
    .select({
      id: auditEntries.id,
      actor: selectPerson(staff),
      entityType: auditEntries.entityType,
      entityId: auditEntries.entityId,
      entityName: auditEntries.entityName,
      action: auditEntries.action,
      changes: auditEntries.changes,
      createdAt: auditEntries.createdAt,
    })
    .from(auditEntries)
    .innerJoin(staff, eq(staff.id, auditEntries.actorId))
    .where(
      and(
        entityType && eq(auditEntries.entityType, entityType),
        entityId ? eq(auditEntries.entityId, entityId) : undefined,
        matchSearchWords(auditEntries.entityName, search),
        cursor && sql`(${auditEntries.createdAt}, ${auditEntries.id}) < ${cursor}`,
      ),
    )
    .orderBy(desc(auditEntries.createdAt), desc(auditEntries.id))
    .limit(limit + 1);
}
