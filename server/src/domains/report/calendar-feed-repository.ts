import { and, between, desc, eq, gt, inArray, lte, not, sql } from 'drizzle-orm';

import type { Executor } from '../../database/client.ts';
import { definePreparedQuery } from '../../database/queries.ts';
import {
  type LeaveIntervalRow,
  leaveIntervals,
  type LeaveTypeNames,
  leaveTypes,
} from '../../database/schema/request.ts';
import { type TaskRow, tasks } from '../../database/schema/task.ts';
import { type TeachingSessionRow, teachingSessions } from '../../database/schema/teaching.ts';

const MAX_DEADLINE_COUNT = 1000;

export interface AgendaScope {
  staffId: string;
  start: Date;
  end: Date;
}

export type TaskDeadline = Pick<TaskRow, 'id' | 'title' | 'deadline'>;

export interface NamedLeave {
  interval: LeaveIntervalRow;
  names: LeaveTypeNames;
}

const prepareSessionsQuery = definePreparedQuery((executor) =>
  executor
    .select()
    .from(teachingSessions)
    .where(
      and(
        eq(teachingSessions.staffId, sql.placeholder('staffId')),
        between(teachingSessions.startsAt, sql.placeholder('start'), sql.placeholder('end')),
        not(teachingSessions.cancelled),
      ),
    )
    .orderBy(teachingSessions.startsAt, teachingSessions.id)
    .prepare('list_planned_sessions'),
);

export function listPlannedSessions(
  executor: Executor,
  { staffId, start, end }: AgendaScope,
): Promise<TeachingSessionRow[]> {
  return prepareSessionsQuery(executor).execute({ staffId, start, end });
}

/** The open tasks that are assigned to the person or to their whole unit. */
export function listTaskDeadlines(
  executor: Executor,
  { staffId, start, end }: AgendaScope,
  unitId: string,
): Promise<TaskDeadline[]> {
  return executor
    .select({ id: tasks.id, title: tasks.title, deadline: tasks.deadline })
    .from(tasks)
    .where(
      and(
        inArray(tasks.assigneeId, [staffId, unitId]),
        tasks.isOpen,
        between(tasks.deadline, start, end),
      ),
    )
    .orderBy(desc(tasks.deadline), tasks.id)
    .limit(MAX_DEADLINE_COUNT);
}

export function listApprovedLeaves(
  executor: Executor,
  { staffId, start, end }: AgendaScope,
): Promise<NamedLeave[]> {
  return executor
    .select({ interval: leaveIntervals, names: leaveTypes.names })
    .from(leaveIntervals)
    .innerJoin(leaveTypes, eq(leaveTypes.id, leaveIntervals.leaveTypeId))
    .where(
      and(
        eq(leaveIntervals.staffId, staffId),
        leaveIntervals.isApproved,
        gt(leaveIntervals.endsAt, start),
        lte(leaveIntervals.startsAt, end),
      ),
    )
    .orderBy(leaveIntervals.startsAt);
}
