import { Logger, parseCronItems, run, type Runner, type RunnerOptions } from 'graphile-worker';

import type { AppContext } from './core/context.ts';
import type { JobHandler } from './core/jobs.ts';
import { redactError } from './core/logger.ts';
import { attendanceJobHandlers } from './domains/attendance/job-handlers.ts';
import { authJobHandlers } from './domains/auth/job-handlers.ts';
import { fileJobHandlers } from './domains/file/job-handlers.ts';
import { notificationJobHandlers } from './domains/notification/job-handlers.ts';

const jobHandlers: JobHandler[] = [
  ...fileJobHandlers,
  ...notificationJobHandlers,
  ...authJobHandlers,
  ...attendanceJobHandlers,
];

const LOG_METHODS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

export function buildWorkerOptions(context: AppContext, handlers = jobHandlers): RunnerOptions {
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
    taskList: Object.fromEntries(handlers.map((handler) => [handler.name, createTask(handler)])),
  };
}

async function startRunner(context: AppContext, handlers: JobHandler[]): Promise<Runner> {
  const cronItems = handlers.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule }] : [],
  );
  const runner = await run({
    ...buildWorkerOptions(context, handlers),
    concurrency: 4,
    parsedCronItems: parseCronItems(cronItems),
  });
  for (const { task } of cronItems) await runner.addJob(task, {}, { jobKey: task });
  return runner;
}

export async function startWorker(context: AppContext): Promise<Pick<Runner, 'stop'>> {
  const runners = [
    await startRunner(
      context,
      jobHandlers.filter(({ sendsMail }) => !sendsMail),
    ),
    await startRunner(
      context,
      jobHandlers.filter(({ sendsMail }) => sendsMail),
    ),
  ];
  return {
    async stop() {
      await Promise.all(runners.map((runner) => runner.stop()));
    },
  };
}
