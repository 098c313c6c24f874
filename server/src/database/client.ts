import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool, type PoolClient } from 'pg';

import type { Logger } from '../core/logger.ts';
import { CONNECTION_TIMEOUT_MS, isDatabaseUnavailable } from './connection.ts';

/** The job runners hold two of these for LISTEN. */
const POOL_SIZE = 12;
const CASING = 'snake_case';

export type Database = NodePgDatabase & { $client: Pool };

/** The database or an open transaction. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

/**
 * Drizzle's own checkout never releases a client whose `begin` fails, and returns one whose
 * `rollback` timed out to the pool with its transaction open.
 */
function createTransactionRunner(pool: Pool): Database['transaction'] {
  const databasesByClient = new WeakMap<PoolClient, NodePgDatabase>();
  return async (callback, config) => {
    const client = await pool.connect().catch((error: unknown) => {
      throw new DrizzleQueryError('begin', [], error instanceof Error ? error : undefined);
    });
    const database = databasesByClient.get(client) ?? drizzle({ client, casing: CASING });
    databasesByClient.set(client, database);
    let shouldDestroyClient = false;
    try {
      return await database.transaction(callback, config);
    } catch (error) {
      shouldDestroyClient = isDatabaseUnavailable(error);
      throw error;
    } finally {
      client.release(shouldDestroyClient);
    }
  };
}

/** `responseTimeoutMs` bounds how long each side waits for a peer that has stopped answering. */
export function createDatabase(
  databaseUrl: string,
  logger: Logger,
  responseTimeoutMs?: number,
): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Compiling a plan takes longer than any query here runs.
    options: '-c jit=off',
    query_timeout: responseTimeoutMs,
    idle_in_transaction_session_timeout: responseTimeoutMs,
  });
  // Without these listeners, a dropped connection is an uncaught exception.
  const logConnectionError = (error: Error): void => {
    logger.warn(`PostgreSQL connection failed: ${error.message}`);
  };
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  const database = drizzle({ client: pool, casing: CASING });
  database.transaction = createTransactionRunner(pool);
  return database;
}
