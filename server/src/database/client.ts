import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PgTransactionConfig } from 'drizzle-orm/pg-core';
import { Pool, type PoolClient } from 'pg';

import type { Logger } from '../core/logger.ts';
import { CONNECTION_TIMEOUT_MS, isDatabaseUnavailable } from './connection.ts';

/** The job runners hold two of these for LISTEN. */
const POOL_SIZE = 12;
const CASING = 'snake_case';

/** The database or an open transaction. Transactions do not nest. */
export type Executor = Omit<NodePgDatabase, 'transaction'>;

export interface Database extends Executor {
  $client: Pool;
  transaction<Result>(
    callback: (transaction: Executor) => Promise<Result>,
    config?: PgTransactionConfig,
  ): Promise<Result>;
}

/**
 * Drizzle's own checkout never releases a client whose `begin` fails, and returns one whose
 * `rollback` timed out to the pool with its transaction open. The callback receives the client's
 * long-lived executor, so that prepared queries outlive the transaction.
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
      return await database.transaction(() => callback(database), config);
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
  return Object.assign(database, { transaction: createTransactionRunner(pool) });
}
