import { EventEmitter } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import { run, type Runner, type RunnerOptions, type WorkerEvents } from 'graphile-worker';
import type { Client } from 'pg';

import { createDedicatedClient } from '../database/connection.ts';
import type { AppContext } from './context.ts';
import { lockWorkerPool, unlockOrphanedJobs } from './job-locks.ts';

const CHECK_INTERVAL_MS = 1000;
/** A job that runs longer than this after `stop` is abandoned, and another worker repeats it. */
const STOP_TIMEOUT_MS = 5000;

/** Unbatched, a failure to store a job's outcome is an unhandled rejection instead of an event. */
const BATCH_PRESET = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

export interface JobSupervisor {
  stop: () => Promise<void>;
}

/** Runners that share the connection on which their pools' advisory locks are held. */
class RunnerGroup {
  private readonly lockClient: Client;
  private readonly runners: Runner[] = [];
  private readonly poolIds: string[] = [];
  private readonly failure = new AbortController();

  constructor(databaseUrl: string) {
    this.lockClient = createDedicatedClient(databaseUrl);
    this.lockClient.on('error', (error) => this.failure.abort(error));
  }

  async startRunners(runnerOptions: RunnerOptions[]): Promise<void> {
    await this.lockClient.connect();
    for (const options of runnerOptions) {
      const events: WorkerEvents = new EventEmitter();
      const poolIdPromise = new Promise<string>((resolve) => {
        events.once('pool:create', ({ workerPool }) => resolve(workerPool.id));
      });
      // After either event, a job can be locked by this pool although no worker is running it.
      events.on('pool:fatalError', ({ error }) => this.failure.abort(error));
      events.on('worker:getJob:error', ({ error }) => this.failure.abort(error));

      this.runners.push(await run({ ...options, events, preset: BATCH_PRESET }));
      const poolId = await poolIdPromise;
      await lockWorkerPool(this.lockClient, poolId);
      this.poolIds.push(poolId);
    }
  }

  /** Rejects when the group fails or `signal` is aborted. */
  async monitorJobs(signal: AbortSignal): Promise<never> {
    for (;;) {
      this.failure.signal.throwIfAborted();
      await unlockOrphanedJobs(this.lockClient, this.poolIds);
      await setTimeout(CHECK_INTERVAL_MS, undefined, { signal });
    }
  }

  async stopRunners(): Promise<void> {
    const timer = new AbortController();
    await Promise.race([
      Promise.allSettled(this.runners.map((runner) => runner.stop())),
      setTimeout(STOP_TIMEOUT_MS, undefined, { signal: timer.signal }),
    ]);
    timer.abort();
    // Not awaited: an unreachable host never confirms the close.
    void this.lockClient.end();
  }
}

/** Starts one runner per item of `runnerOptions`, and replaces them all after a database failure. */
export async function startJobSupervisor(
  { config, logger }: AppContext,
  runnerOptions: RunnerOptions[],
): Promise<JobSupervisor> {
  const shutdown = new AbortController();
  const { signal } = shutdown;
  let group = new RunnerGroup(config.DATABASE_URL);
  await group.startRunners(runnerOptions);

  async function stopGroup(error: unknown): Promise<void> {
    if (!signal.aborted) logger.warn({ err: error }, 'Restarting the job workers');
    await group.stopRunners();
  }

  async function runReplacementGroup(): Promise<never> {
    group = new RunnerGroup(config.DATABASE_URL);
    await setTimeout(CHECK_INTERVAL_MS, undefined, { signal });
    await group.startRunners(runnerOptions);
    return group.monitorJobs(signal);
  }

  async function superviseGroups(): Promise<void> {
    await group.monitorJobs(signal).catch(stopGroup);
    while (!signal.aborted) await runReplacementGroup().catch(stopGroup);
  }

  const supervisionPromise = superviseGroups();
  return {
    async stop() {
      shutdown.abort();
      await supervisionPromise;
    },
  };
}
