import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool } from 'pg';

import type { Logger } from '../core/logger.ts';

/** The job runners hold two of these for LISTEN. */
const POOL_SIZE = 12;

export type Database = NodePgDatabase & { $client: Pool };

/** The database or an open transaction. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: 10_000,
  });
  // Without these listeners, a dropped connection is an uncaught exception.
  const logConnectionError = (error: Error): void => {
    logger.warn(`PostgreSQL connection failed: ${error.message}`);
  };
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return drizzle({ client: pool, casing: 'snake_case' });
}
