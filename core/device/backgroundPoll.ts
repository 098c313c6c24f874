import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { presentMissedNotifications } from '../push/presentation';
import { refreshClassReminders } from '../push/reminders';
import type { Runtime } from '../runtime';

const TASK_NAME = 'pollNotifications';
const MINIMUM_INTERVAL_MINUTES = 15;

async function pollServer(runtime: Runtime): Promise<void> {
  await presentMissedNotifications(runtime);
  // A class that was cancelled while the app was closed must lose its reminder.
  await refreshClassReminders(runtime);
}

/** Call it at module scope: the OS can start the bundle without rendering any component. */
export function registerBackgroundPoll(runtimePromise: Promise<Runtime>): void {
  defineTask(TASK_NAME, () =>
    runtimePromise.then(pollServer).then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );
  BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(
    (error: unknown) => console.warn(`registerTaskAsync failed for ${TASK_NAME}`, error),
  );
}
