import { and, asc, desc, eq, lt, not, type SQL, sql } from 'drizzle-orm';

import { defineBatchedQuery } from '../../database/batched-query.ts';
import type { Executor } from '../../database/client.ts';
import { selectJsonRows } from '../../database/json.ts';
import { getSingleRow } from '../../database/queries.ts';
import { staff } from '../../database/schema/staff.ts';
import { tasks } from '../../database/schema/task.ts';
import { matchSearchWords } from '../../database/search.ts';
import { matchDueFilter, matchPeriod, matchSenderUnits, type ScopeIds } from './conditions.ts';
import type { DueBounds, InstantRange } from './deadlines.ts';
import { assigneeColumns, assigneeJoin } from './repository.ts';
import type { Task, TaskQuery } from './schemas.ts';

export interface TaskListRow extends Omit<Task, 'urgency' | 'isOverdue'> {
  isOpen: boolean;
}

export interface TaskListOptions extends Pick<
  TaskQuery,
  'status' | 'due' | 'assigneeId' | 'search' | 'cursor'
> {
  scopeIds: ScopeIds;
  bounds: DueBounds;
  period: InstantRange;
  isOpen: boolean;
  rowCount: number;
}

const listFields = {
  id: tasks.id,
  title: tasks.title,
  description: tasks.description,
  assigneeStaffId: tasks.assigneeStaffId,
  assigneeUnitId: tasks.assigneeUnitId,
  ...assigneeColumns,
  creatorId: tasks.creatorId,
  deadline: tasks.deadline,
  priority: tasks.priority,
  status: tasks.status,
  progress: tasks.progress,
  isOpen: tasks.isOpen,
  completedAt: tasks.completedAt,
  createdAt: tasks.createdAt,
  updatedAt: tasks.updatedAt,
};

function buildFilter({
  isOpen,
  status,
  due,
  bounds,
  assigneeId,
  period,
  search,
  cursor,
}: TaskListOptions): SQL | undefined {
  return and(
    status && eq(tasks.status, status),
    due && matchDueFilter(due, bounds),
    assigneeId ? eq(tasks.assigneeId, assigneeId) : undefined,
    matchPeriod(period),
    matchSearchWords(tasks.title, search),
    cursor && sql`(${tasks.deadline}, ${tasks.id}) ${isOpen ? sql`>` : sql`<`} ${cursor.slice(1)}`,
  );
}

const PAGE_PARAMETER_TYPES = {
  assigneeIds: 'uuid[]',
  unitIds: 'uuid[]',
  rowCount: 'integer',
} as const;

function selectPage(
  { assigneeIds, unitIds, rowCount }: Record<keyof typeof PAGE_PARAMETER_TYPES, SQL>,
  isOpen: boolean,
  filter?: SQL,
): SQL<TaskListRow[]> {
  const applyDirection = isOpen ? asc : desc;
  const order = sql`order by ${applyDirection(tasks.deadline)}, ${applyDirection(tasks.id)}`;
  const isInSection = isOpen ? tasks.isOpen : not(tasks.isOpen);
  const selectFirstKeys = (source: SQL): SQL => sql`(
    select ${tasks.id}, ${tasks.deadline} from ${tasks}
    where ${and(source, isInSection, filter)} ${order} limit ${rowCount})`;

  // Reads one page per assignee from tasks_list_index and merges them, so the cost does not grow
  // with the number of tasks. The alias `tasks` lets `order` sort the merged keys too.
  const pageIds = sql`
    select id from (
      select assigned.* from unnest(${assigneeIds}) as scope_id
      cross join lateral ${selectFirstKeys(sql`${tasks.assigneeId} = scope_id`)} as assigned
      union ${selectFirstKeys(matchSenderUnits(unitIds))}
    ) as tasks ${order} limit ${rowCount}`;
  return selectJsonRows(
    listFields,
    sql`from ${tasks} left join ${staff} on ${assigneeJoin}
      where ${tasks.id} = any(array(${pageIds})) ${order}`,
  );
}

const listOpenTasks = defineBatchedQuery('list_open_tasks', PAGE_PARAMETER_TYPES, (parameters) =>
  selectPage(parameters, true),
);
const listClosedTasks = defineBatchedQuery(
  'list_closed_tasks',
  PAGE_PARAMETER_TYPES,
  (parameters) => selectPage(parameters, false),
);

/** The first open tasks whose deadline is before `dueWindowEnd`. */
export const listDueTasks = defineBatchedQuery(
  'list_due_tasks',
  { ...PAGE_PARAMETER_TYPES, dueWindowEnd: 'timestamptz' },
  (parameters) => selectPage(parameters, true, lt(tasks.deadline, parameters.dueWindowEnd)),
);

/** Open tasks come by earliest deadline, and closed tasks by latest. */
export async function listTasks(
  executor: Executor,
  options: TaskListOptions,
): Promise<TaskListRow[]> {
  const { scopeIds, isOpen, rowCount } = options;
  const filter = buildFilter(options);
  if (!filter) {
    const listSection = isOpen ? listOpenTasks : listClosedTasks;
    return listSection(executor, { ...scopeIds, rowCount });
  }
  const parameters = {
    assigneeIds: sql`${sql.param(scopeIds.assigneeIds)}::uuid[]`,
    unitIds: sql`${sql.param(scopeIds.unitIds)}::uuid[]`,
    rowCount: sql`${rowCount}`,
  };
  const { rows } = await executor.execute<{ page: TaskListRow[] }>(
    sql`select ${selectPage(parameters, isOpen, filter)} as page`,
  );
  return getSingleRow(rows).page;
}
