import { z } from 'zod';

import type { TaskDueFilter, TaskScope, TaskStatus } from '@/core/api/generated';

export const TASK_SCOPES: TaskScope[] = ['mine', 'unit'];
export const TASK_STATUSES: TaskStatus[] = ['todo', 'in_progress', 'done', 'cancelled'];
export const DUE_FILTERS: TaskDueFilter[] = ['overdue', 'today', 'next_7_days', 'later'];

export const scopeParameterSchema = z.enum(TASK_SCOPES).catch('mine');

/** Parses the URL parameters of the task list, and ignores an invalid one. */
export const taskFiltersSchema = z.object({
  scope: scopeParameterSchema,
  status: z.enum(TASK_STATUSES).optional().catch(undefined),
  due: z.enum(DUE_FILTERS).optional().catch(undefined),
  assigneeId: z.uuid().optional().catch(undefined),
  assigneeName: z.string().optional().catch(undefined),
  from: z.iso.date().optional().catch(undefined),
  to: z.iso.date().optional().catch(undefined),
});

export type TaskFilters = z.infer<typeof taskFiltersSchema>;
export type FilterChange = Partial<TaskFilters>;

/** The change that removes each filter. */
export const FILTER_RESETS = {
  status: { status: undefined },
  due: { due: undefined },
  assigneeId: { assigneeId: undefined, assigneeName: undefined },
  period: { from: undefined, to: undefined },
} satisfies Record<string, FilterChange>;

export const ALL_FILTERS_RESET: FilterChange = {
  ...FILTER_RESETS.status,
  ...FILTER_RESETS.due,
  ...FILTER_RESETS.assigneeId,
  ...FILTER_RESETS.period,
};

export function countActiveFilters({ status, due, assigneeId, from, to }: TaskFilters): number {
  return [status, due, assigneeId, from ?? to].filter(Boolean).length;
}
