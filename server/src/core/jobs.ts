import { sql } from 'drizzle-orm';
import type { z } from 'zod';

import type { Executor } from '../database/client.ts';
import { definePreparedQuery } from '../database/queries.ts';
import type { AppContext } from './context.ts';

export interface JobDefinition<Payload> {
  /** Stored with queued jobs, so renaming it needs a migration. */
  name: string;
  payloadSchema: z.ZodType<Payload>;
}

export interface JobHandler {
  name: string;
  /** When set, the job runs at start-up and then on this crontab schedule. */
  schedule?: string;
  /** Mail has workers of its own, so a hanging SMTP server delays no other job. */
  sendsMail?: boolean;
  run(context: AppContext, payload: unknown): Promise<void>;
}

export function defineJob<Payload>(
  name: string,
  payloadSchema: z.ZodType<Payload>,
): JobDefinition<Payload> {
  return { name, payloadSchema };
}

export function createJobHandler<Payload>(
  { name, payloadSchema }: JobDefinition<Payload>,
  run: (context: AppContext, payload: Payload) => Promise<void>,
): JobHandler {
  return { name, run: (context, payload) => run(context, payloadSchema.parse(payload)) };
}

interface JobOptions {
  delayMs?: number;
  /** Jobs of one queue run one at a time. */
  queueName?: string;
}

// The worker compares `run_at` with PostgreSQL's clock, so the injected one does not apply.
const prepareEnqueueQuery = definePreparedQuery((executor) =>
  executor
    .select({ id: sql`id` })
    .from(
      sql`graphile_worker.add_job(${sql.placeholder('name')}, ${sql.placeholder('payload')}::json,
        queue_name => ${sql.placeholder('queueName')},
        run_at => now() + ${sql.placeholder('delayMs')} * interval '1 millisecond')`,
    )
    .prepare('enqueue_job'),
);

/** Adds a job inside the caller's transaction, so it runs only if that transaction commits. */
export async function enqueueJob<Payload>(
  executor: Executor,
  job: JobDefinition<Payload>,
  payload: Payload,
  { delayMs = 0, queueName }: JobOptions = {},
): Promise<void> {
  await prepareEnqueueQuery(executor).execute({
    name: job.name,
    payload: JSON.stringify(payload),
    queueName,
    delayMs,
  });
}

/** Adds one job per payload in a single statement. */
export async function enqueueJobs<Payload>(
  executor: Executor,
  job: JobDefinition<Payload>,
  payloads: Payload[],
): Promise<void> {
  await executor.execute(
    sql`select count(graphile_worker.add_job(${job.name}, payload))
        from json_array_elements(${JSON.stringify(payloads)}::json) as payload`,
  );
}

/** Runs a scheduled job now. Processes that start together share one run. */
export async function enqueueScheduledJob(executor: Executor, name: string): Promise<void> {
  await executor.execute(sql`select graphile_worker.add_job(${name}, job_key => ${name})`);
}
