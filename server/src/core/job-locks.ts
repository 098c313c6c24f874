import type { Client } from 'pg';

// graphile-worker keeps the jobs of a dead worker pool locked for 4 hours. Here a live pool holds
// an advisory lock on its id, which PostgreSQL releases when the holder's connection ends.

/** Marks `poolId` as alive until `client` disconnects or stays idle for 30 seconds. */
export async function lockWorkerPool(client: Client, poolId: string): Promise<void> {
  await client.query(
    `select pg_advisory_lock(hashtextextended($1, 0)),
            set_config('idle_session_timeout', '30s', false)`,
    [poolId],
  );
}

/** Unlocks the jobs and queues of every pool that holds no advisory lock. */
export async function unlockOrphanedJobs(client: Client, ownPoolIds: string[]): Promise<void> {
  // A session can take its own advisory lock again, so `ownPoolIds` are excluded by name.
  // The minimum age covers a new pool that takes a job before it has its advisory lock.
  await client.query(
    `select graphile_worker.force_unlock_workers(array_agg(locked_by))
     from graphile_worker.jobs
     where locked_at < now() - interval '2 seconds'
       and locked_by <> all($1)
       and pg_try_advisory_xact_lock(hashtextextended(locked_by, 0))
     having count(*) > 0`,
    [ownPoolIds],
  );
}
