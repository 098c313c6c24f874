import { Logger, parseCronItems, type RunnerOptions } from 'graphile-worker';

import type { AppContext } from './core/context.ts';
import { type JobSupervisor, startJobSupervisor } from './core/job-supervisor.ts';
import { enqueueScheduledJob, type JobHandler } from './core/jobs.ts';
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

function buildRunnerOptions(context: AppContext, handlers: JobHandler[]): RunnerOptions {
  const cronItems = handlers.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule }] : [],
  );
  return {
    ...buildWorkerOptions(context, handlers),
    concurrency: 4,
    parsedCronItems: parseCronItems(cronItems),
  };
}

export async function startWorker(context: AppContext): Promise<JobSupervisor> {
  for (const { name, schedule } of jobHandlers) {
    if (schedule) await enqueueScheduledJob(context.database, name);
  }
  const mailHandlers = jobHandlers.filter(({ sendsMail }) => sendsMail);
  const otherHandlers = jobHandlers.filter(({ sendsMail }) => !sendsMail);
  return startJobSupervisor(context, [
    buildRunnerOptions(context, otherHandlers),
    buildRunnerOptions(context, mailHandlers),
  ]);
}
