import { randomBytes } from 'node:crypto';

import { createDatabaseIfAbsent, getDatabaseUrl } from '../../dev/databases.ts';
import type { Database } from '../../src/database/client.ts';
import { migrateDatabase } from '../../src/database/migrate.ts';

export async function createTestDatabase(templateName?: string) {
  const databaseName = `rostra_test_${randomBytes(6).toString('hex')}`;
  await createDatabaseIfAbsent(databaseName, templateName);
  return databaseName;
}

export async function createTemplateDatabase() {
  const templateName = await createTestDatabase();
  await migrateDatabase(getDatabaseUrl(templateName));
  return templateName;
}

/** One statement, so that foreign keys are checked after every table is empty. */
export async function deleteAllRows({ $client: pool }: Database) {
  const { rows } = await pool.query("select tablename from pg_tables where schemaname = 'public'");
  const deletions = rows.map(
    ({ tablename }) => `deleted_${tablename} as (delete from "${tablename}")`,
  );
  await pool.query(`with ${deletions.join(', ')} delete from graphile_worker._private_jobs`);
}
