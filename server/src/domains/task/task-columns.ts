import { type SQL, sql } from 'drizzle-orm';

import type { FieldsOf } from '../../database/json.ts';
import { selectOptionalPerson } from '../../database/person.ts';
import { staff } from '../../database/schema/staff.ts';
import { tasks } from '../../database/schema/task.ts';
import { matchOverdue } from './conditions.ts';
import { assigneeName } from './repository.ts';
import type { Task } from './schemas.ts';

export const BOUND_TYPES = {
  now: 'timestamptz',
  todayEnd: 'timestamptz',
  dueWindowEnd: 'timestamptz',
} as const;

/** The fields of a `Task`. Requires `assigneeJoin`. */
export function selectTaskFields(bounds: Record<keyof typeof BOUND_TYPES, SQL>): FieldsOf<Task> {
  const isOverdue = matchOverdue(bounds.now);
  const urgency = sql<Task['urgency']>`case
    when not ${tasks.isOpen} then 'closed'
    when ${isOverdue} then 'overdue'
    when ${tasks.deadline} < ${bounds.todayEnd} then 'today'
    when ${tasks.deadline} < ${bounds.dueWindowEnd} then 'next_7_days'
    else 'later'
  end`;
  return {
    id: tasks.id,
    title: tasks.title,
    description: tasks.description,
    assigneeStaffId: tasks.assigneeStaffId,
    assigneeUnitId: tasks.assigneeUnitId,
    assigneeName,
    assigneeStaff: selectOptionalPerson(staff),
    creatorId: tasks.creatorId,
    deadline: tasks.deadline,
    priority: tasks.priority,
    status: tasks.status,
    progress: tasks.progress,
    isOverdue: sql<boolean>`${isOverdue}`,
    urgency,
    completedAt: tasks.completedAt,
    createdAt: tasks.createdAt,
    updatedAt: tasks.updatedAt,
  };
}
