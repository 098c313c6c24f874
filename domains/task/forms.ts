import { t } from 'i18next';
import { z } from 'zod';

import type { Account, Person, Task, TaskPriority } from '@/core/api/generated';
import { pickChangedFields } from '@/core/changedFields';
import { shiftDate } from '@/core/dates';
import { requiredValueSchema } from '@/core/formSchemas';
import type { Formatters } from '@/core/i18n/useFormatters';

import type { NewTask, TaskPatch } from './queries';

export const TASK_PRIORITIES: TaskPriority[] = ['low', 'normal', 'high'];
export const ASSIGNEE_KINDS = ['self', 'staff', 'unit'] as const;
const DEFAULT_DEADLINE_TIME = '17:00';

export const taskFormSchema = z
  .object({
    title: z.string().trim().min(1).max(200),
    description: z.string().trim().max(5000),
    assigneeKind: z.enum(ASSIGNEE_KINDS),
    assigneeStaff: z.custom<Person | null>(),
    assigneeUnitId: z.string(),
    copyPerMember: z.boolean(),
    deadline: z.object({ date: requiredValueSchema, time: requiredValueSchema }),
    priority: z.enum(TASK_PRIORITIES),
  })
  .refine((values) => values.assigneeKind !== 'staff' || values.assigneeStaff !== null, {
    path: ['assigneeStaff'],
    error: () => t('validation.required'),
  })
  .refine((values) => values.assigneeKind !== 'unit' || values.assigneeUnitId !== '', {
    path: ['assigneeUnitId'],
    error: () => t('validation.required'),
  });

export const commentFormSchema = z.object({ body: z.string().trim().min(1).max(2000) });

export type TaskFormValues = z.infer<typeof taskFormSchema>;

export function buildDefaultValues(account: Account, today: string): TaskFormValues {
  return {
    title: '',
    description: '',
    assigneeKind: account.headedUnitIds.length > 0 ? 'staff' : 'self',
    assigneeStaff: null,
    assigneeUnitId: account.headedUnitIds[0] ?? '',
    copyPerMember: false,
    deadline: { date: shiftDate(today, 1), time: DEFAULT_DEADLINE_TIME },
    priority: 'normal',
  };
}

function getAssigneeKind(task: Task, account: Account): TaskFormValues['assigneeKind'] {
  if (task.assigneeUnitId) return 'unit';
  return task.assigneeStaffId === account.id ? 'self' : 'staff';
}

export function buildEditValues(
  task: Task,
  account: Account,
  { getLocalDate, formatTime }: Formatters,
): TaskFormValues {
  return {
    title: task.title,
    description: task.description,
    assigneeKind: getAssigneeKind(task, account),
    assigneeStaff: task.assigneeStaff,
    assigneeUnitId: task.assigneeUnitId ?? '',
    copyPerMember: false,
    deadline: { date: getLocalDate(task.deadline), time: formatTime(task.deadline) },
    priority: task.priority,
  };
}

export function canCopyPerMember(
  { assigneeKind, assigneeUnitId }: Pick<TaskFormValues, 'assigneeKind' | 'assigneeUnitId'>,
  account: Account,
): boolean {
  return assigneeKind === 'unit' && account.headedUnitIds.includes(assigneeUnitId);
}

export function buildNewTask(values: TaskFormValues, account: Account): NewTask {
  const { title, description, deadline, priority } = values;
  const assignees = {
    self: { assigneeStaffId: account.id },
    staff: { assigneeStaffId: values.assigneeStaff?.id },
    unit: { assigneeUnitId: values.assigneeUnitId },
  };
  const copyPerMember = values.copyPerMember && canCopyPerMember(values, account);
  const assignee = assignees[values.assigneeKind];
  return { title, description, deadline, priority, copyPerMember, ...assignee };
}

/** Holds only the edited fields, so it overwrites nobody's change to another field. */
export function buildTaskPatch(
  initialValues: TaskFormValues,
  values: TaskFormValues,
  account: Account,
): TaskPatch {
  return pickChangedFields(buildNewTask(initialValues, account), buildNewTask(values, account));
}
