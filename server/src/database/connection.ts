import { Client, DatabaseError } from 'pg';

import { SetupError } from '../core/command.ts';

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
