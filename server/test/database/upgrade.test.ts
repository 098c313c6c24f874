// A file in releases/ holds sample rows as that release stored them. Never edit one.
import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { dropDatabase, getDatabaseUrl } from '../../dev/databases.ts';
import journal from '../../migrations/meta/_journal.json' with { type: 'json' };
import { runWithConnection } from '../../src/database/connection.ts';
import { migrateDatabase } from '../../src/database/migrate.ts';
import { createTestDatabase } from '../support/databases.ts';
import { TestServer } from '../support/server.ts';
import firstRelease from './releases/0.1.0.json' with { type: 'json' };

async function applyFirstMigrations(client, migrationCount: number) {
  const migrationsDirectory = await mkdtemp(path.join(tmpdir(), 'rostra-migrations-'));
  await cp(new URL('../../migrations', import.meta.url), migrationsDirectory, { recursive: true });
  await writeFile(
    path.join(migrationsDirectory, 'meta/_journal.json'),
    JSON.stringify({ ...journal, entries: journal.entries.slice(0, migrationCount) }),
  );
  await migrate(drizzle({ client }), { migrationsFolder: migrationsDirectory });
  await rm(migrationsDirectory, { recursive: true });
}

/** One statement, so that foreign keys are checked after every table is filled. */
async function insertRows(client, rowsByTable) {
  const insertions = Object.entries(rowsByTable).map(([table, [row]]) => {
    const columns = Object.keys(row).map((name) => `"${name}"`);
    return `inserted_${table} as (
      insert into ${table} (${columns}) overriding system value
      select ${columns} from json_populate_recordset(null::${table}, $1::json -> '${table}'))`;
  });
  await client.query(`with ${insertions.join(', ')} select`, [rowsByTable]);
}

describe.each([['0.1.0', firstRelease]])(
  'a database of release %s, migrated',
  (_version, { migrationCount, rowsByTable }) => {
    const server = new TestServer();

    beforeAll(async () => {
      const databaseName = await createTestDatabase();
      await runWithConnection(getDatabaseUrl(databaseName), async (client) => {
        await applyFirstMigrations(client, migrationCount);
        await insertRows(client, rowsByTable);
      });
      await migrateDatabase(getDatabaseUrl(databaseName));
      await server.startApp(databaseName);
      await dropDatabase(databaseName);
    });
    afterAll(() => server.stopApp());

    test.each(Object.keys(rowsByTable))('keeps the rows of %s', async (table) => {
      const { rows } = await server.database.$client.query(
        `select from json_populate_recordset(null::${table}, $1) as expected
       where exists (select from ${table} as stored where to_jsonb(stored) @> jsonb_strip_nulls(to_jsonb(expected)))`,
        [JSON.stringify(rowsByTable[table])],
      );
      expect(rows).toHaveLength(rowsByTable[table].length);
    });

    test.each([
      ['attendance_records', '/attendance'],
      ['requests', '/requests'],
      ['tasks', '/tasks'],
      ['process_instances', '/processes'],
    ])('serves the rows of %s at %s/:id', async (table, route) => {
      const lecturer = rowsByTable.staff.find(({ email }) => email === 'lecturer@example.edu');
      const api = await server.signIn({ id: lecturer.id, authUid: lecturer.auth_uid });
      const ids = rowsByTable[table].map(({ id }) => id);
      const responses = await Promise.all(ids.map((id) => api.get(`${route}/${id}`)));
      expect(responses.map(({ body }) => body.id)).toEqual(ids);
    });
  },
);
