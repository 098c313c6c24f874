import { openRoute } from '@/core/openRoute';
import type { TaskFilters } from '@/domains/task/filters';

/** Replaces the list's earlier filters with `filters`. */
export function openTaskList(filters: TaskFilters): void {
  openRoute({ pathname: '/tasks', params: filters });
}
