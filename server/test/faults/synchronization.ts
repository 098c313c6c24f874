import { onTestFinished, vi } from 'vitest';

import type { TestServer } from '../support/server.ts';

export function waitUntil(condition: () => unknown) {
  return vi.waitUntil(condition, { timeout: 60_000, interval: 50 });
}

export async function queryRows({ database }: TestServer, statement: string) {
  return (await database.$client.query(statement)).rows;
}

/** Skips the delays of queued jobs, and waits for the running workers to complete them all. */
export function waitForEmptyJobQueue(server: TestServer) {
  return waitUntil(async () => {
    await server.skipJobDelays();
    // A start-up job that a newer one has replaced stays in the table with no attempts left.
    const jobs = await queryRows(
      server,
      'select from graphile_worker.jobs where attempts < max_attempts',
    );
    return jobs.length === 0;
  });
}

/** Blocks every statement on `tableName`, so that a fault strikes while one is in progress. */
export async function lockTable(server: TestServer, tableName: string) {
  const client = await server.database.$client.connect();
  onTestFinished(() => client.release(true));
  await client.query(`begin; lock table ${tableName}`);
  return {
    waitForBlockedStatement: () =>
      waitUntil(async () => {
        const { rowCount } = await client.query(
          'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
        );
        return rowCount > 0;
      }),
    unlockTable: () => client.query('rollback'),
  };
}
