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

/** Copies every table, and returns a function that restores those rows. */
export async function saveSnapshot(database: Database) {
  const pool = database.$client;
  const { rows: tables } = await pool.query(
    `select quote_ident(table_name) as name, string_agg(quote_ident(column_name), ', ') as columns
     from information_schema.columns
     where table_schema = 'public' and is_generated = 'NEVER' group by table_name`,
  );
  const copies = tables.map(
    ({ name, columns }) => `create table snapshot.${name} as select ${columns} from ${name}`,
  );
  await pool.query(`create schema snapshot; ${copies.join('; ')}`);

  const insertions = tables.map(
    ({ name, columns }, index) =>
      `inserted_${index} as (insert into ${name} (${columns}) overriding system value table snapshot.${name})`,
  );
  return async function restoreSnapshot() {
    await deleteAllRows(database);
    await pool.query({ name: 'restore_snapshot', text: `with ${insertions.join(', ')} select` });
  };
}
