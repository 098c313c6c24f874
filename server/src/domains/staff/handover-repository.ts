import { and, count, eq, gt, min, not, sql } from 'drizzle-orm';

import type { Executor } from '../../database/client.ts';
import { processInstances } from '../../database/schema/process.ts';
import { profileChanges } from '../../database/schema/profile.ts';
import { requests } from '../../database/schema/request.ts';
import { tasks } from '../../database/schema/task.ts';
import { teachingSessions } from '../../database/schema/teaching.ts';
import type { Handover } from './schemas.ts';

const MAX_LISTED_TASK_COUNT = 20;

export async function summarizeOpenTasks(
  executor: Executor,
  staffId: string,
): Promise<Pick<Handover, 'openTasks' | 'openTaskCount'>> {
  const isOpenTask = and(eq(tasks.assigneeId, staffId), tasks.isOpen);
  return {
    openTaskCount: await executor.$count(tasks, isOpenTask),
    openTasks: await executor
      .select({ id: tasks.id, title: tasks.title, deadline: tasks.deadline })
      .from(tasks)
      .where(isOpenTask)
      .orderBy(tasks.deadline, tasks.id)
      .limit(MAX_LISTED_TASK_COUNT),
  };
}

export function listFutureCourses(
  executor: Executor,
  staffId: string,
  now: Date,
): Promise<Handover['futureCourses']> {
  const { course, startsAt, cancelled } = teachingSessions;
  return executor
    .select({
      course,
      sessionCount: count(),
      nextStartsAt: sql`min(${startsAt})`.mapWith(startsAt),
    })
    .from(teachingSessions)
    .where(and(eq(teachingSessions.staffId, staffId), gt(startsAt, now), not(cancelled)))
    .groupBy(course)
    .orderBy(min(startsAt));
}

export async function countPendingItems(executor: Executor, staffId: string): Promise<number> {
  const requestCount = await executor.$count(
    requests,
    and(eq(requests.staffId, staffId), eq(requests.status, 'pending')),
  );
  const processCount = await executor.$count(
    processInstances,
    and(eq(processInstances.starterId, staffId), eq(processInstances.status, 'in_progress')),
  );
  const profileChangeCount = await executor.$count(
    profileChanges,
    and(eq(profileChanges.staffId, staffId), eq(profileChanges.status, 'pending')),
  );
  return requestCount + processCount + profileChangeCount;
}
