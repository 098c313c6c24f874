import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { presentMissedNotifications } from '../push/presentation';
import type { Runtime } from '../runtime';

const TASK_NAME = 'pollNotifications';
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call it at module scope: the OS can start the bundle without rendering any component. */
export function registerBackgroundPoll(runtimePromise: Promise<Runtime>): void {
  defineTask(TASK_NAME, () =>
    runtimePromise.then(presentMissedNotifications).then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );
  BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(
    (error: unknown) => console.warn(`registerTaskAsync failed for ${TASK_NAME}`, error),
  );
}
