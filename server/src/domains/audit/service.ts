import { isDeepStrictEqual } from 'node:util';

import { type Actor, requireHrAdmin } from '../../core/actor.ts';
import type { AppContext } from '../../core/context.ts';
import { buildPage, type Page } from '../../core/pagination.ts';
import type { Executor } from '../../database/client.ts';
import type { AuditChange, AuditValue, NewAuditRow } from '../../database/schema/audit.ts';
import * as repository from './repository.ts';
import type { AuditEntry, AuditQuery } from './schemas.ts';

/** Values as a reader would want them: a unit's name, not its id. */
export type AuditSnapshot = Record<string, AuditValue>;

export interface AuditedChange extends Pick<NewAuditRow, 'entityType' | 'entityId' | 'entityName'> {
  /** Null when the entity is created. */
  oldValues: AuditSnapshot | null;
  /** Null when the entity is deleted. */
  newValues: AuditSnapshot | null;
}

function normalizeValue(value: AuditValue | undefined): AuditValue {
  return value === undefined || value === '' ? null : value;
}

function listChangedFields({ oldValues, newValues }: AuditedChange): AuditChange[] {
  return Object.keys({ ...oldValues, ...newValues })
    .map((field) => ({
      field,
      oldValue: normalizeValue(oldValues?.[field]),
      newValue: normalizeValue(newValues?.[field]),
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
  await repository.insertAuditEntries(
    transaction,
    rows.filter(({ changes }) => changes.length > 0),
  );
}

export async function listAuditEntries(
  { database }: AppContext,
  actor: Actor,
  query: AuditQuery,
): Promise<Page<AuditEntry>> {
  requireHrAdmin(actor);
  const rows = await repository.listAuditEntries(database, query);
  return buildPage(rows, query.limit, ({ createdAt, id }) => [createdAt, id]);
}
