import { Logger, parseCronItems, run, type Runner, type RunnerOptions } from 'graphile-worker';

import type { AppContext } from './core/context.ts';
import type { JobHandler } from './core/jobs.ts';
import { redactError } from './core/logger.ts';
import { attendanceJobHandlers } from './domains/attendance/job-handlers.ts';
import { authJobHandlers } from './domains/auth/job-handlers.ts';
import { fileJobHandlers } from './domains/file/job-handlers.ts';

const jobHandlers: JobHandler[] = [
  ...fileJobHandlers,
  ...authJobHandlers,
  ...attendanceJobHandlers,
];

const LOG_METHODS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

export function buildWorkerOptions(context: AppContext): RunnerOptions {
  const createTask = (handler: JobHandler) => async (payload: unknown) => {
    try {
      await handler.run(context, payload);
    } catch (error) {
      // graphile-worker logs the message and stores it with the job.
      throw redactError(error);
    }
  };
  return {
    pgPool: context.database.$client,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      context.logger[LOG_METHODS[level]](message);
    }),
    taskList: Object.fromEntries(jobHandlers.map((handler) => [handler.name, createTask(handler)])),
  };
}

export async function startWorker(context: AppContext): Promise<Runner> {
  const cronItems = jobHandlers.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule }] : [],
  );
  const runner = await run({
    ...buildWorkerOptions(context),
    concurrency: 4,
    parsedCronItems: parseCronItems(cronItems),
  });
  for (const { task } of cronItems) await runner.addJob(task, {}, { jobKey: task });
  return runner;
}
