import { and, asc, desc, eq, lt, not, type SQL, sql } from 'drizzle-orm';

import { defineBatchedQuery } from '../../database/batched-query.ts';
import type { Executor } from '../../database/client.ts';
import { selectSerializedRows } from '../../database/json.ts';
import { getSingleRow } from '../../database/queries.ts';
import { staff } from '../../database/schema/staff.ts';
import { tasks } from '../../database/schema/task.ts';
import { matchSearchWords } from '../../database/search.ts';
import { matchDueFilter, matchPeriod, matchSenderUnits, type ScopeIds } from './conditions.ts';
import type { DueBounds, InstantRange } from './deadlines.ts';
import { assigneeJoin } from './repository.ts';
import type { Task, TaskQuery } from './schemas.ts';
import { BOUND_TYPES, selectTaskFields } from './task-columns.ts';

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
  ...BOUND_TYPES,
} as const;

function selectPage(
  { assigneeIds, unitIds, rowCount, ...bounds }: Record<keyof typeof PAGE_PARAMETER_TYPES, SQL>,
  isOpen: boolean,
  filter?: SQL,
): SQL<string[]> {
  const applyDirection = isOpen ? asc : desc;
  const order = sql`order by ${applyDirection(tasks.deadline)}, ${applyDirection(tasks.id)}`;
  const isInSection = isOpen ? tasks.isOpen : not(tasks.isOpen);
  const selectFirstRows = (source: SQL): SQL => sql`(
    select * from ${tasks} where ${and(source, isInSection, filter)} ${order} limit ${rowCount})`;
  const isSentOutsideScope = sql`${matchSenderUnits(unitIds)} and ${tasks.assigneeId} <> all(${assigneeIds})`;

  // Reads one page per assignee from tasks_list_index and merges them, so the cost does not grow
  // with the number of tasks. The alias `tasks` lets `order` and the fields read the merged rows.
  const page = sql`
    select * from (
      select assigned.* from unnest(${assigneeIds}) as scope_id
      cross join lateral ${selectFirstRows(sql`${tasks.assigneeId} = scope_id`)} as assigned
      union all ${selectFirstRows(isSentOutsideScope)}
    ) as tasks ${order} limit ${rowCount}`;
  return selectSerializedRows(
    selectTaskFields(bounds),
    sql`from (${page}) as tasks left join ${staff} on ${assigneeJoin} ${order}`,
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
  PAGE_PARAMETER_TYPES,
  (parameters) => selectPage(parameters, true, lt(tasks.deadline, parameters.dueWindowEnd)),
);

/** Each item is a `Task` as JSON text. Open tasks come by earliest deadline, and closed tasks by latest. */
export async function listTasks(executor: Executor, options: TaskListOptions): Promise<string[]> {
  const { scopeIds, bounds, isOpen, rowCount } = options;
  const filter = buildFilter(options);
  if (!filter) {
    const listSection = isOpen ? listOpenTasks : listClosedTasks;
    return listSection(executor, { rowCount, ...scopeIds, ...bounds });
  }
  const parameters = {
    assigneeIds: sql`${sql.param(scopeIds.assigneeIds)}::uuid[]`,
    unitIds: sql`${sql.param(scopeIds.unitIds)}::uuid[]`,
    rowCount: sql`${rowCount}`,
    now: sql`${bounds.now}`,
    todayEnd: sql`${bounds.todayEnd}`,
    dueWindowEnd: sql`${bounds.dueWindowEnd}`,
  };
  const rows = await executor
    .select({ page: selectPage(parameters, isOpen, filter) })
    .from(sql`(select) as single_row`);
  return getSingleRow(rows).page;
}

const listTasksById = defineBatchedQuery(
  'get_listed_task',
  { id: 'uuid', ...BOUND_TYPES },
  ({ id, ...bounds }) =>
    selectSerializedRows(
      selectTaskFields(bounds),
      sql`from ${tasks} left join ${staff} on ${assigneeJoin} where ${eq(tasks.id, id)}`,
    ),
);

export function parseTask(json: string): Task {
  return JSON.parse(json) as Task;
}

export async function findListedTask(
  executor: Executor,
  id: string,
  bounds: DueBounds,
): Promise<Task | undefined> {
  const [task] = (await listTasksById(executor, { id, ...bounds })).map(parseTask);
  return task;
}
