import { and, asc, desc, eq, getTableColumns, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { alias, type PgColumn } from 'drizzle-orm/pg-core';

import type { ChronologicalPageQuery } from '../../core/pagination.ts';
import type { Person } from '../../core/person.ts';
import { selectActingHeadId, selectQueueRequesterIds } from '../../database/approval-routing.ts';
import { defineBatchedQuery } from '../../database/batched-query.ts';
import type { Executor } from '../../database/client.ts';
import { selectRowCount } from '../../database/json.ts';
import { selectOptionalPerson, selectPerson } from '../../database/person.ts';
import {
  buildPageParameters,
  matchAfterCursor,
  matchOptionalValue,
  type PreparedQuery,
} from '../../database/placeholders.ts';
import { definePreparedQuery } from '../../database/queries.ts';
import { files } from '../../database/schema/file.ts';
import { type RequestRow, requests } from '../../database/schema/request.ts';
import { staff, units } from '../../database/schema/staff.ts';
import type { StoredFile } from '../file/schemas.ts';
import type { RequestQuery } from './schemas.ts';

export interface RequestViewRow extends RequestRow {
  requester: Person;
  unitId: string;
  unitName: string;
  /** The head to whom the requester's requests go now; null when they go to HR. */
  head: Person | null;
  /** Who may also decide them today, on behalf of `head`. */
  actingHead: Person | null;
  substitute: Person | null;
  /** True while the substitute, and nobody else, may decide. */
  awaitsSubstitute: boolean;
  /** Who may decide the request now. */
  eligibleApproverIds: string[];
  approver: Person | null;
  onBehalfOf: Person | null;
  attachment: StoredFile | null;
}

export interface ViewScope {
  actorId: string;
  /** The date for which acting heads are resolved. */
  today: string;
}

const head = alias(staff, 'head');
const actingHead = alias(staff, 'acting_head');
const approver = alias(staff, 'approver');
const onBehalfOf = alias(staff, 'on_behalf_of');
const substitute = alias(staff, 'substitute');
const actorId = sql.placeholder('actorId');
const today = sql.placeholder('today');

// These four expressions are the whole rule of who may decide. Access checks, queues, counts and
// notifications all read `eligibleApproverIds`.
const isDecidingHead = sql`${head.id} = ${units.headStaffId} and ${head.active}
  and not exists (select from ${units} as headed_unit where headed_unit.head_staff_id = ${staff.id})`;
const matchActingHead = (date: SQLWrapper): SQL => sql`${actingHead.id} = case
  when ${head.id} is not null then ${selectActingHeadId(units.id, staff.id, date)} end`;
const awaitsSubstitute = sql<boolean>`(${requests.substituteId} is not null and ${requests.acceptedAt} is null)`;
const eligibleApproverIds = sql<string[]>`case
  when not ${staff.active} then '{}'::uuid[]
  when ${awaitsSubstitute} then array(
    select substitute_staff.id from ${staff} as substitute_staff
    where substitute_staff.id = ${requests.substituteId} and substitute_staff.active)
  when ${head.id} is not null then array_remove(array[${head.id}, ${actingHead.id}], null)
  else array_remove(
    array(select hr.id from ${staff} as hr where hr.role = 'hr_admin' and hr.active), ${staff.id})
  end`;

function matchQueue(approverId: SQLWrapper, date: SQLWrapper): SQL {
  const substitutedStaffIds = sql`array(
    select substitute_request.staff_id from ${requests} as substitute_request
    where substitute_request.substitute_id = ${approverId} and substitute_request.status = 'pending')`;
  return sql`${requests.status} = 'pending'
    and ${requests.staffId} = any(${selectQueueRequesterIds(approverId, date)} || ${substitutedStaffIds})
    and ${approverId} = any(${eligibleApproverIds})`;
}

function defineViewQuery(
  name: string,
  condition: SQL | undefined,
  order: SQL[] = [],
): PreparedQuery<RequestViewRow> {
  return definePreparedQuery((executor) =>
    executor
      .select({
        ...getTableColumns(requests),
        requester: selectPerson(staff),
        unitId: units.id,
        unitName: units.name,
        head: selectOptionalPerson(head),
        actingHead: selectOptionalPerson(actingHead),
        substitute: selectOptionalPerson(substitute),
        awaitsSubstitute,
        eligibleApproverIds,
        approver: selectOptionalPerson(approver),
        onBehalfOf: selectOptionalPerson(onBehalfOf),
        attachment: {
          id: files.id,
          name: files.name,
          mimeType: files.mimeType,
          sizeBytes: files.sizeBytes,
        },
      })
      .from(requests)
      .innerJoin(staff, eq(staff.id, requests.staffId))
      .innerJoin(units, eq(units.id, staff.unitId))
      .leftJoin(head, isDecidingHead)
      .leftJoin(actingHead, matchActingHead(today))
      .leftJoin(approver, eq(approver.id, requests.approverId))
      .leftJoin(onBehalfOf, eq(onBehalfOf.id, requests.onBehalfOfId))
      .leftJoin(substitute, eq(substitute.id, requests.substituteId))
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
): PreparedQuery<RequestViewRow> {
  const applyDirection = direction === 'ascending' ? asc : desc;
  const isAfterCursor = matchAfterCursor(sortColumn, requests.id, direction);
  return defineViewQuery(name, and(condition, isAfterCursor), [
    applyDirection(sortColumn),
    applyDirection(requests.id),
  ]);
}

const prepareSingleQuery = defineViewQuery('find_request', eq(requests.id, sql.placeholder('id')));
const prepareOwnQuery = definePageQuery(
  'list_own_requests',
  and(
    eq(requests.staffId, actorId),
    matchOptionalValue(requests.kind, 'kind'),
    matchOptionalValue(requests.status, 'status'),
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
const prepareQueueQuery = definePageQuery(
  'list_request_queue',
  matchQueue(actorId, today),
  requests.createdAt,
  'ascending',
);

export async function findRequestView(
  executor: Executor,
  parameters: { id: string; today: string },
): Promise<RequestViewRow | undefined> {
  const [row] = await prepareSingleQuery(executor).execute({ ...parameters, limit: 1 });
  return row;
}

export function listOwnRequests(
  executor: Executor,
  scope: ViewScope,
  query: RequestQuery,
): Promise<RequestViewRow[]> {
  const { kind = null, status = null } = query;
  return prepareOwnQuery(executor).execute({
    ...scope,
    ...buildPageParameters(query),
    kind,
    status,
  });
}

export function listDecidedRequests(
  executor: Executor,
  scope: ViewScope,
  query: ChronologicalPageQuery,
): Promise<RequestViewRow[]> {
  return prepareDecidedQuery(executor).execute({ ...scope, ...buildPageParameters(query) });
}

export function listQueuedRequests(
  executor: Executor,
  scope: ViewScope,
  query: ChronologicalPageQuery,
): Promise<RequestViewRow[]> {
  return prepareQueueQuery(executor).execute({ ...scope, ...buildPageParameters(query) });
}

export const countQueuedRequests = defineBatchedQuery(
  'count_request_queue',
  { actorId: 'uuid', today: 'date' },
  (scope) =>
    selectRowCount(sql`from ${requests}
      join ${staff} on ${eq(staff.id, requests.staffId)}
      join ${units} on ${eq(units.id, staff.unitId)}
      left join ${staff} as ${head} on ${isDecidingHead}
      left join ${staff} as ${actingHead} on ${matchActingHead(scope.today)}
      where ${matchQueue(scope.actorId, scope.today)}`),
);
