import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { TaskDetail } from '@/core/api/generated';

import { useTaskQuery, useUpdateTask } from './queries';

export type ProgressChange = Partial<Pick<TaskDetail, 'status' | 'progress'>>;

interface OptimisticTask {
  query: UseQueryResult<TaskDetail>;
  /** The stored task, with the changes that are still being sent. */
  task: TaskDetail | undefined;
  applyChange: (change: ProgressChange) => Promise<unknown>;
}

/** A pending change stays out of the query cache, so a failed one is never persisted. */
export function useOptimisticTask(id: string): OptimisticTask {
  const query = useTaskQuery(id);
  const { mutateAsync: updateTask } = useUpdateTask(id);
  const [pendingChange, setPendingChange] = useState<ProgressChange>({});

  function applyChange(change: ProgressChange): Promise<unknown> {
    setPendingChange((earlierChange) => ({ ...earlierChange, ...change }));
    // Of overlapping calls, only the last one's onSettled runs.
    return updateTask(change, { onSettled: () => setPendingChange({}) });
  }

  return { query, task: query.data && { ...query.data, ...pendingChange }, applyChange };
}
