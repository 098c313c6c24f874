import { ApiError } from '../../core/errors.ts';
import type { TaskRow } from '../../database/schema/task.ts';
import type { TaskPatch } from './schemas.ts';

type ProgressState = Pick<TaskRow, 'status' | 'progress' | 'progressBeforeDone' | 'completedAt'>;

function getProgressWhileOpen(task: ProgressState): number {
  return task.status === 'done' ? task.progressBeforeDone : task.progress;
}

/** Returns the state after a change of status, of progress, of both or of neither. */
export function computeProgressState(
  task: TaskRow,
  change: Pick<TaskPatch, 'status' | 'progress'>,
  now: Date,
): ProgressState {
  if (!task.isOpen && !change.status && (change.progress ?? task.progress) !== task.progress) {
    throw new ApiError('task_closed', `progress cannot change while status is ${task.status}`);
  }
  const status = change.status ?? task.status;
  const progressWhileOpen = getProgressWhileOpen(task);
  if (status === 'done') {
    const completedAt = task.completedAt ?? now;
    return { status, progress: 100, progressBeforeDone: progressWhileOpen, completedAt };
  }
  const progress = change.progress ?? (change.status === 'todo' ? 0 : progressWhileOpen);
  return {
    status: status === 'todo' && progress > 0 ? 'in_progress' : status,
    progress,
    progressBeforeDone: 0,
    completedAt: null,
  };
}

export function computeReopenedState(task: TaskRow, now: Date): ProgressState {
  if (task.isOpen) throw new ApiError('task_already_open', `status is already ${task.status}`);
  return computeProgressState(task, { status: 'todo', progress: getProgressWhileOpen(task) }, now);
}
