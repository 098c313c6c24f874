import { fileURLToPath } from 'node:url';

import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type { Client } from 'pg';

import { SetupError } from '../core/command.ts';
import { runWithConnection } from './connection.ts';

const migrationConfig = {
  migrationsFolder: fileURLToPath(new URL('../../migrations', import.meta.url)),
};

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await runWithConnection(databaseUrl, async (client) => {
    // Serializes replicas that migrate at once. Closing the connection releases the lock.
    await client.query("select pg_advisory_lock(hashtext('rostra_migrations'))");
    await migrate(drizzle({ client }), migrationConfig);
    await runMigrations({ connectionString: databaseUrl });
  });
}

async function countAppliedMigrations(client: Client): Promise<number> {
  const table = await client.query(
    "select 1 from pg_tables where tablename = '__drizzle_migrations'",
  );
  if (table.rows.length === 0) return 0;
  const { rows } = await client.query('select id from drizzle.__drizzle_migrations');
  return rows.length;
}

export async function requireCurrentSchema(databaseUrl: string): Promise<void> {
  const appliedCount = await runWithConnection(databaseUrl, countAppliedMigrations);
  const expectedCount = readMigrationFiles(migrationConfig).length;
  if (appliedCount < expectedCount) {
    throw new SetupError(
      `The database has ${appliedCount} of ${expectedCount} migrations: run "npm run db:migrate".`,
    );
  }
}
