import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';

import type { Executor } from './client.ts';
import { definePreparedQuery, getSingleRow } from './queries.ts';
import { idempotencyKeys } from './schema/idempotency.ts';

interface IdempotencyScope {
  staffId: string;
  operation: string;
  idempotencyKey: string | undefined;
}

const prepareKeyUpsert = definePreparedQuery((transaction) =>
  transaction
    .insert(idempotencyKeys)
    .values({
      staffId: sql.placeholder('staffId'),
      operation: sql.placeholder('operation'),
      key: sql.placeholder('key'),
      entityId: sql.placeholder('entityId'),
    })
    .onConflictDoUpdate({
      target: [idempotencyKeys.staffId, idempotencyKeys.operation, idempotencyKeys.key],
      set: { key: sql`excluded.key` },
    })
    .returning({ entityId: idempotencyKeys.entityId })
    .prepare('upsert_idempotency_key'),
);

/**
 * Calls `createEntity` with a new id and returns that id, unless the key has been used: then it
 * returns the first call's id. A concurrent retry waits for the first transaction to end.
 */
export async function createEntityOnce(
  transaction: Executor,
  { staffId, operation, idempotencyKey: key }: IdempotencyScope,
  createEntity: (entityId: string) => Promise<unknown>,
): Promise<string> {
  const entityId = randomUUID();
  if (key !== undefined) {
    const rows = await prepareKeyUpsert(transaction).execute({ staffId, operation, key, entityId });
    const storedEntityId = getSingleRow(rows).entityId;
    if (storedEntityId !== entityId) return storedEntityId;
  }
  await createEntity(entityId);
  return entityId;
}
