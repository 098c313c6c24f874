import { randomUUID } from 'node:crypto';

import type { Executor } from './client.ts';
import { getSingleRow } from './queries.ts';
import { idempotencyKeys } from './schema/idempotency.ts';

interface IdempotencyScope {
  staffId: string;
  operation: string;
  idempotencyKey: string | undefined;
}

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
    const rows = await transaction
      .insert(idempotencyKeys)
      .values({ staffId, operation, key, entityId })
      .onConflictDoUpdate({
        target: [idempotencyKeys.staffId, idempotencyKeys.operation, idempotencyKeys.key],
        set: { key },
      })
      .returning();
    const storedEntityId = getSingleRow(rows).entityId;
    if (storedEntityId !== entityId) return storedEntityId;
  }
  await createEntity(entityId);
  return entityId;
}
