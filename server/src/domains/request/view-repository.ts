import {
  and,
  asc,
  count,
  desc,
  eq,
  getTableColumns,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import { alias, type PgColumn } from 'drizzle-orm/pg-core';

import type { Actor } from '../../core/actor.ts';
import type { Person } from '../../core/person.ts';
import type { Executor } from '../../database/client.ts';
import { selectOptionalPerson, selectPerson } from '../../database/person.ts';
import { definePreparedQuery, getSingleRow } from '../../database/queries.ts';
import { type FileRow, files } from '../../database/schema/file.ts';
import { type RequestRow, requests } from '../../database/schema/request.ts';
import { staff, units } from '../../database/schema/staff.ts';
import type { ChronologicalPageQuery, RequestQuery } from './schemas.ts';

export interface RequestViewRow extends RequestRow {
  requester: Person;
  unitId: string;
  unitName: string;
  /** The head to whom the requester's requests go now; null when they go to HR. */
  head: Person | null;
  /** Who may decide the requester's requests now. */
  eligibleApproverIds: string[];
  approver: Person | null;
  attachment: FileRow | null;
}

interface ViewQuery {
  execute(parameters: Record<string, unknown>): Promise<RequestViewRow[]>;
}

const head = alias(staff, 'head');
const approver = alias(staff, 'approver');
const actorId = sql.placeholder('actorId');

// These two expressions are the whole rule of who may decide. Access checks, queues, counts and
// notifications all read `eligibleApproverIds`.
const isDecidingHead = sql`${head.id} = ${units.headStaffId} and ${head.active}
  and not exists (select from ${units} as headed where headed.head_staff_id = ${staff.id})`;
const eligibleApproverIds = sql<string[]>`case
  when not ${staff.active} then '{}'::uuid[]
  when ${head.id} is not null then array[${head.id}]
  else array_remove(
    array(select hr.id from ${staff} as hr where hr.role = 'hr_admin' and hr.active), ${staff.id})
  end`;

const isInQueue = sql`${requests.status} = 'pending' and ${actorId} = any(${eligibleApproverIds})`;
/** Selects the same rows for anyone but HR, and reads only their units instead of every unit. */
const isInUnitQueue = sql`${isInQueue} and ${units.headStaffId} = ${actorId}`;

function defineViewQuery(
  name: string,
  condition: SQL | undefined,
  order: SQL[] = [],
): (executor: Executor) => ViewQuery {
  return definePreparedQuery((executor) =>
    executor
      .select({
        ...getTableColumns(requests),
        requester: selectPerson(staff),
        unitId: units.id,
        unitName: units.name,
        head: selectOptionalPerson(head),
        eligibleApproverIds,
        approver: selectOptionalPerson(approver),
        attachment: files,
      })
      .from(requests)
      .innerJoin(staff, eq(staff.id, requests.staffId))
      .innerJoin(units, eq(units.id, staff.unitId))
      .leftJoin(head, isDecidingHead)
      .leftJoin(approver, eq(approver.id, requests.approverId))
      .leftJoin(files, eq(files.id, requests.attachmentFileId))
      .where(condition)
      .orderBy(...order)
      .limit(sql.placeholder('limit'))
      .prepare(name),
  );
}

function definePageQuery(
  name: string,
  condition: SQL | undefined,
  sortColumn: PgColumn,
  direction: 'ascending' | 'descending',
): (executor: Executor) => ViewQuery {
  const instant = sql.placeholder('cursorInstant');
  const id = sql.placeholder('cursorId');
  const [sort, isAfterCursor] =
    direction === 'ascending'
      ? [
          asc,
          sql`(${sortColumn}, ${requests.id}) > (coalesce(${instant}::timestamptz, '-infinity'), ${id})`,
        ]
      : [
          desc,
          sql`(${sortColumn}, ${requests.id}) < (coalesce(${instant}::timestamptz, 'infinity'), ${id})`,
        ];
  return defineViewQuery(name, and(condition, isAfterCursor), [
    sort(sortColumn),
    sort(requests.id),
  ]);
}

function defineCountQuery(
  name: string,
  condition: SQL,
): (executor: Executor) => {
  execute(parameters: Record<string, unknown>): Promise<{ rowCount: number }[]>;
} {
  return definePreparedQuery((executor) =>
    executor
      .select({ rowCount: count() })
      .from(requests)
      .innerJoin(staff, eq(staff.id, requests.staffId))
      .innerJoin(units, eq(units.id, staff.unitId))
      .leftJoin(head, isDecidingHead)
      .where(condition)
      .prepare(name),
  );
}

function matchOptionalFilter(column: SQLWrapper, name: string): SQL {
  return sql`${column} = coalesce(${sql.placeholder(name)}, ${column})`;
}

/** Asks for one row more than `limit`, as `buildPage` expects. */
function buildPageParameters(
  { staffId }: Actor,
  { cursor, limit }: ChronologicalPageQuery,
): Record<string, unknown> {
  // Without a cursor the instant is infinite and decides the comparison, so any id serves.
  const [cursorInstant, cursorId] = cursor ?? [null, staffId];
  return { actorId: staffId, cursorInstant, cursorId, limit: limit + 1 };
}

const prepareSingleQuery = defineViewQuery('find_request', eq(requests.id, sql.placeholder('id')));
const prepareOwnQuery = definePageQuery(
  'list_own_requests',
  and(
    eq(requests.staffId, actorId),
    matchOptionalFilter(requests.kind, 'kind'),
    matchOptionalFilter(requests.status, 'status'),
  ),
  requests.createdAt,
  'descending',
);
const prepareDecidedQuery = definePageQuery(
  'list_decided_requests',
  eq(requests.approverId, actorId),
  requests.decidedAt,
  'descending',
);
const prepareHrQueue = definePageQuery(
  'list_hr_request_queue',
  isInQueue,
  requests.createdAt,
  'ascending',
);
const prepareUnitQueue = definePageQuery(
  'list_unit_request_queue',
  isInUnitQueue,
  requests.createdAt,
  'ascending',
);
const prepareHrCount = defineCountQuery('count_hr_request_queue', isInQueue);
const prepareUnitCount = defineCountQuery('count_unit_request_queue', isInUnitQueue);

export async function findRequestView(
  executor: Executor,
  id: string,
): Promise<RequestViewRow | undefined> {
  const [row] = await prepareSingleQuery(executor).execute({ id, limit: 1 });
  return row;
}

export function listOwnRequests(
  executor: Executor,
  actor: Actor,
  query: RequestQuery,
): Promise<RequestViewRow[]> {
  const { kind = null, status = null } = query;
  return prepareOwnQuery(executor).execute({ ...buildPageParameters(actor, query), kind, status });
}

export function listDecidedRequests(
  executor: Executor,
  actor: Actor,
  query: ChronologicalPageQuery,
): Promise<RequestViewRow[]> {
  return prepareDecidedQuery(executor).execute(buildPageParameters(actor, query));
}

export function listQueuedRequests(
  executor: Executor,
  actor: Actor,
  query: ChronologicalPageQuery,
): Promise<RequestViewRow[]> {
  const prepareQuery = actor.role === 'hr_admin' ? prepareHrQueue : prepareUnitQueue;
  return prepareQuery(executor).execute(buildPageParameters(actor, query));
}

export async function countQueuedRequests(
  executor: Executor,
  { staffId, role, headedUnitIds }: Actor,
): Promise<number> {
  if (role !== 'hr_admin' && headedUnitIds.length === 0) return 0;
  const prepareQuery = role === 'hr_admin' ? prepareHrCount : prepareUnitCount;
  const rows = await prepareQuery(executor).execute({ actorId: staffId });
  return getSingleRow(rows).rowCount;
}
