import { and, asc, desc, eq, type SQL, sql } from 'drizzle-orm';

import type { Executor } from '../../database/client.ts';
import { definePreparedQuery } from '../../database/queries.ts';
import { staff, units } from '../../database/schema/staff.ts';
import { tasks } from '../../database/schema/task.ts';
import { matchSearchWords } from '../../database/search.ts';
import { matchDueFilter, matchPeriod, matchSenderUnits, type ScopeIds } from './conditions.ts';
import type { DueBounds, InstantRange } from './deadlines.ts';
import { assigneeJoin, listColumns, type TaskListRow, unitJoin } from './repository.ts';
import type { TaskQuery } from './schemas.ts';

/** PostgreSQL does not keep a statement with this name. */
const UNNAMED_STATEMENT = '';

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

interface ListQuery {
  execute(parameters: Record<keyof ScopeIds | 'rowCount', unknown>): Promise<TaskListRow[]>;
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

function prepareListQuery(
  executor: Executor,
  statementName: string,
  isOpen: boolean,
  filter?: SQL,
): ListQuery {
  const applyDirection = isOpen ? asc : desc;
  const sortKeys = [applyDirection(tasks.deadline), applyDirection(tasks.id)];
  const rowCount = sql.placeholder('rowCount');
  const selectFirstKeys = (source: SQL): SQL =>
    sql`${executor
      .select({ id: tasks.id, deadline: tasks.deadline })
      .from(tasks)
      .where(and(source, eq(tasks.isOpen, isOpen), filter))
      .orderBy(...sortKeys)
      .limit(rowCount)}`;

  // Reads one page per assignee from tasks_list_index and merges them, so the cost does not grow
  // with the number of tasks. The alias `tasks` lets `sortKeys` order the merged keys too.
  const pageIds = sql`
    select id from (
      select assigned.* from unnest(${sql.placeholder('assigneeIds')}::uuid[]) as scope_id
      cross join lateral ${selectFirstKeys(sql`${tasks.assigneeId} = scope_id`)} as assigned
      union ${selectFirstKeys(matchSenderUnits(sql.placeholder('unitIds')))}
    ) as tasks order by ${sql.join(sortKeys, sql`, `)} limit ${rowCount}`;

  return executor
    .select(listColumns)
    .from(tasks)
    .leftJoin(staff, assigneeJoin)
    .innerJoin(units, unitJoin)
    .where(sql`${tasks.id} = any(array(${pageIds}))`)
    .orderBy(...sortKeys)
    .prepare(statementName);
}

const prepareUnfilteredQueries = definePreparedQuery((executor) => ({
  open: prepareListQuery(executor, 'list_open_tasks', true),
  closed: prepareListQuery(executor, 'list_closed_tasks', false),
}));

/** Open tasks come by earliest deadline, and closed tasks by latest. */
export function listTasks(executor: Executor, options: TaskListOptions): Promise<TaskListRow[]> {
  const { scopeIds, isOpen, rowCount } = options;
  const filter = buildFilter(options);
  const query = filter
    ? prepareListQuery(executor, UNNAMED_STATEMENT, isOpen, filter)
    : prepareUnfilteredQueries(executor)[isOpen ? 'open' : 'closed'];
  return query.execute({ ...scopeIds, rowCount });
}
