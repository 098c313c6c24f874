import { isDeepStrictEqual } from 'node:util';

import type { Actor } from '../../core/actor.ts';
import type { Executor } from '../../database/client.ts';
import type { AuditChange, AuditValue, NewAuditRow } from '../../database/schema/audit.ts';
import { insertAuditEntries } from './repository.ts';

/** Values as a reader would want them: a unit's name, not its id. */
export type AuditSnapshot = Record<string, AuditValue>;

export interface AuditedChange extends Pick<NewAuditRow, 'entityType' | 'entityId' | 'entityName'> {
  /** Null when the entity is created. */
  oldValues: AuditSnapshot | null;
  /** Null when the entity is deleted. */
  newValues: AuditSnapshot | null;
}

function listChangedFields({ oldValues, newValues }: AuditedChange): AuditChange[] {
  return Object.keys({ ...oldValues, ...newValues })
    .map((field) => ({
      field,
      oldValue: oldValues?.[field] ?? null,
      newValue: newValues?.[field] ?? null,
    }))
    .filter(({ oldValue, newValue }) => !isDeepStrictEqual(oldValue, newValue));
}

function getAction({ oldValues, newValues }: AuditedChange): NewAuditRow['action'] {
  if (!oldValues) return 'created';
  return newValues ? 'updated' : 'deleted';
}

/** Logs an administrator's changes in their transaction. One that alters no field is skipped. */
export async function recordAuditEntries(
  transaction: Executor,
  actor: Actor,
  now: Date,
  auditedChanges: AuditedChange[],
): Promise<void> {
  const rows = auditedChanges.map((change) => ({
    actorId: actor.staffId,
    entityType: change.entityType,
    entityId: change.entityId,
    entityName: change.entityName,
    action: getAction(change),
    changes: listChangedFields(change),
    createdAt: now,
  }));
  await insertAuditEntries(
    transaction,
    rows.filter(({ changes }) => changes.length > 0),
  );
}
