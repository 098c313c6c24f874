import { sql } from 'drizzle-orm';
import type { z } from 'zod';

import type { Executor } from '../database/client.ts';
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

/** Adds a job inside the caller's transaction, so it runs only if that transaction commits. */
export async function enqueueJob<Payload>(
  executor: Executor,
  job: JobDefinition<Payload>,
  payload: Payload,
): Promise<void> {
  await executor.execute(
    sql`select graphile_worker.add_job(${job.name}, ${JSON.stringify(payload)}::json)`,
  );
}
