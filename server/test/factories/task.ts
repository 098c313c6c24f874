import type { Executor } from '../../src/database/client.ts';
import { type NewTaskRow, tasks } from '../../src/database/schema/task.ts';
import { DEFAULT_CAMPUS_TIME, parseCampusTime } from '../support/time.ts';

/**
 * Creates a task due on 5 March at 17:00, assigned to its creator unless an assignee is given.
 * A `completedAt` makes it done.
 */
export async function createTask(
  database: Executor,
  values: Partial<NewTaskRow> & Pick<NewTaskRow, 'creatorId'>,
) {
  const createdAt = parseCampusTime(DEFAULT_CAMPUS_TIME);
  const [task] = await database
    .insert(tasks)
    .values({
      title: 'Submit the syllabus',
      assigneeStaffId: values.assigneeUnitId ? null : values.creatorId,
      deadline: parseCampusTime('2027-03-05 17:00'),
      status: values.completedAt ? 'done' : 'todo',
      progress: values.completedAt ? 100 : 0,
      createdAt,
      updatedAt: createdAt,
      ...values,
    })
    .returning();
  return task!;
}
