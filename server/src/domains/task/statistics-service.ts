import type { Actor } from '../../core/actor.ts';
import type { AppContext } from '../../core/context.ts';
import { addDays, type DateRange, getLocalDate, listDates } from '../../core/dates.ts';
import { ApiError } from '../../core/errors.ts';
import { getPersonalScopeIds, resolveScopeIds } from './assignee-service.ts';
import { getDayStart, getDueBounds, getInstantRange } from './deadlines.ts';
import { listDueTasks, parseTask } from './list-repository.ts';
import type { TaskScope } from './schemas.ts';
import * as repository from './statistics-repository.ts';
import type {
  StatisticsQuery,
  TaskCounts,
  TaskStatistics,
  TaskSummary,
  TaskWorkload,
} from './statistics-schemas.ts';

const DEFAULT_PERIOD_DAYS = 30;
const WORKLOAD_DAYS = 14;
const SUMMARY_TASK_COUNT = 5;

export async function getTaskStatistics(
  { database, clock }: AppContext,
  actor: Actor,
  query: StatisticsQuery,
): Promise<TaskStatistics> {
  const now = clock.now();
  const to = query.to ?? getLocalDate(now, actor.timeZone);
  const from = query.from ?? addDays(to, 1 - DEFAULT_PERIOD_DAYS);
  if (to < from) {
    throw new ApiError('invalid_input', `to ${to} is before from ${from}`, { field: 'to' });
  }
  const period = getInstantRange({ from, to }, actor.timeZone);
  const scopeIds = await resolveScopeIds(database, actor, query.scope);
  const [counts, members] = await Promise.all([
    repository.countPeriodTasks(database, { ...scopeIds, ...period, now }),
    repository.countPeriodTasksByMember(database, { unitIds: scopeIds.unitIds, ...period, now }),
  ]);
  return { ...counts, from, to, members };
}

/** Covers the tasks assigned to `staffId` personally. Has no access check. */
export function getStaffTaskStatistics(
  { database, clock }: AppContext,
  staffId: string,
  range: DateRange,
  timeZone: string,
): Promise<TaskCounts> {
  const period = getInstantRange(range, timeZone);
  return repository.countPeriodTasks(database, {
    ...getPersonalScopeIds(staffId),
    ...period,
    now: clock.now(),
  });
}

export async function getTaskWorkload(
  { database, clock }: AppContext,
  actor: Actor,
  scope: TaskScope,
): Promise<TaskWorkload> {
  const now = clock.now();
  const today = getLocalDate(now, actor.timeZone);
  const dayBounds = Array.from({ length: WORKLOAD_DAYS + 1 }, (_, dayOffset) =>
    getDayStart(today, dayOffset, actor.timeZone),
  );
  const scopeIds = await resolveScopeIds(database, actor, scope);
  const [counts, dayRows] = await Promise.all([
    repository.countOpenTasksByStatus(database, { ...scopeIds, now }),
    repository.countOpenTasksByDay(database, { ...scopeIds, dayBounds }),
  ]);
  const dates = listDates({ from: today, to: addDays(today, WORKLOAD_DAYS - 1) });
  const days = dates.map((date, index) => ({
    date,
    taskCount: 0,
    highPriorityCount: 0,
    ...dayRows.find(({ dayIndex }) => dayIndex === index),
  }));
  return { ...counts, days };
}

/** Covers the tasks assigned to the actor personally. */
export async function getTaskSummary(
  { database, clock }: AppContext,
  actor: Actor,
): Promise<TaskSummary> {
  const bounds = getDueBounds(clock.now(), actor.timeZone);
  const scopeIds = getPersonalScopeIds(actor.staffId);
  const [counts, dueTasks] = await Promise.all([
    repository.countOpenTasksByDeadline(database, { staffId: actor.staffId, ...bounds }),
    listDueTasks(database, { rowCount: SUMMARY_TASK_COUNT, ...scopeIds, ...bounds }),
  ]);
  return { dueTasks: dueTasks.map(parseTask), ...counts };
}
