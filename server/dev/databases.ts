import { escapeIdentifier } from 'pg';

import { SetupError } from '../src/core/command.ts';
import { runWithConnection } from '../src/database/connection.ts';

const DEFAULT_SERVER_URL = 'postgres://postgres@localhost:5432/postgres';

/** Development and tests connect here only to create and drop databases of their own. */
function getServerUrl(): string {
  const serverUrl = process.env.DATABASE_URL ?? DEFAULT_SERVER_URL;
  if (!URL.canParse(serverUrl)) {
    throw new SetupError(`DATABASE_URL is not a URL: use the form ${DEFAULT_SERVER_URL}.`);
  }
  return serverUrl;
}

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getServerUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function createDatabaseIfAbsent(
  databaseName: string,
  templateName = 'template0',
): Promise<void> {
  await runWithConnection(getDatabaseUrl('postgres'), async (client) => {
    const existing = await client.query('select 1 from pg_database where datname = $1', [
      databaseName,
    ]);
    if (existing.rowCount === 1) return;
    await client
      .query(
        `create database ${escapeIdentifier(databaseName)} template ${escapeIdentifier(templateName)} encoding 'UTF8'`,
      )
      .catch((error: unknown) => {
        throw new SetupError(
          `PostgreSQL did not create database ${databaseName} (${String(error)}): set DATABASE_URL to a user with CREATEDB.`,
        );
      });
  });
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runWithConnection(getDatabaseUrl('postgres'), (client) =>
    client.query(`drop database if exists ${escapeIdentifier(databaseName)} with (force)`),
  );
}
