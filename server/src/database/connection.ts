import { DrizzleQueryError } from 'drizzle-orm';
import { Client, DatabaseError } from 'pg';

import { SetupError } from '../core/command.ts';

export const CONNECTION_TIMEOUT_MS = 10_000;

/** SQLSTATE prefixes: connection, authorization, resources, shutdown, and a read-only standby. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(080|28|53|57P|25006)/;

/** True when `error` comes from the state of PostgreSQL or the network, not from the statement. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) return false;
  const { cause } = error;
  if (cause instanceof DatabaseError) {
    return cause.severity === 'FATAL' || UNAVAILABLE_SQLSTATE_PATTERN.test(cause.code ?? '');
  }
  // pg gives its connection errors no code. Its other errors come from serializing a parameter.
  return !(cause instanceof TypeError || cause instanceof RangeError);
}

/** A long-lived connection outside the pool, for LISTEN or for session-level locks. */
export function createDedicatedClient(databaseUrl: string): Client {
  return new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: CONNECTION_TIMEOUT_MS,
  });
}

function describeConnectionFailure(client: Client, error: unknown): string {
  const address = `${client.host}:${client.port}`;
  const example = 'postgres://user:password@host:5432/database';
  return error instanceof DatabaseError || (error instanceof Error && !('code' in error))
    ? `PostgreSQL at ${address} refused user "${client.user ?? ''}" (${error.message}): set DATABASE_URL to ${example}.`
    : `PostgreSQL is unreachable at ${address}: start it, or set DATABASE_URL to ${example}.`;
}

/** Runs `callback` on a dedicated connection. A failure to connect becomes a SetupError. */
export async function runWithConnection<Result>(
  databaseUrl: string,
  callback: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client({ connectionString: databaseUrl });
  try {
    await client.connect().catch((error: unknown) => {
      throw new SetupError(describeConnectionFailure(client, error));
    });
    return await callback(client);
  } finally {
    await client.end();
  }
}
