import { and, eq, inArray, isNull, sql } from 'drizzle-orm';

import type { Executor } from '../../database/client.ts';
import { createPlaceholders } from '../../database/placeholders.ts';
import { definePreparedQuery, getSingleRow } from '../../database/queries.ts';
import { type NewRequestRow, type RequestRow, requests } from '../../database/schema/request.ts';
import { staff } from '../../database/schema/staff.ts';

type SubmittedRequest = Pick<
  RequestRow,
  'id' | 'staffId' | 'kind' | 'payload' | 'date' | 'attachmentFileId' | 'createdAt'
> &
  Pick<NewRequestRow, 'substituteId'>;

export type RequestOutcome = Pick<
  NewRequestRow,
  'status' | 'approverId' | 'onBehalfOfId' | 'comment'
> & {
  decidedAt: Date;
};

const isOfRequesterAndKind = and(
  eq(requests.staffId, sql.placeholder('staffId')),
  eq(requests.kind, sql.placeholder('kind')),
);

const prepareLockQuery = definePreparedQuery((executor) =>
  executor
    .select({ id: staff.id })
    .from(staff)
    .where(eq(staff.id, sql.placeholder('staffId')))
    .for('no key update')
    .prepare('lock_requester'),
);

/** Serializes the writes to one person's requests, so a rule check holds until the commit. */
export async function lockRequester(transaction: Executor, staffId: string): Promise<void> {
  await prepareLockQuery(transaction).execute({ staffId });
}

const prepareInsert = definePreparedQuery((executor) =>
  executor
    .insert(requests)
    .values(
      createPlaceholders(
        'id',
        'staffId',
        'kind',
        'payload',
        'date',
        'attachmentFileId',
        'substituteId',
        'createdAt',
      ),
    )
    .returning()
    .prepare('insert_request'),
);

export async function insertRequest(
  executor: Executor,
  { substituteId = null, ...row }: SubmittedRequest,
): Promise<RequestRow> {
  return getSingleRow(await prepareInsert(executor).execute({ ...row, substituteId }));
}

const prepareCloseUpdate = definePreparedQuery((executor) =>
  executor
    .update(requests)
    .set(createPlaceholders('status', 'decidedAt', 'approverId', 'onBehalfOfId', 'comment'))
    .where(and(eq(requests.id, sql.placeholder('id')), eq(requests.status, 'pending')))
    .returning()
    .prepare('close_pending_request'),
);

/** Returns undefined when the request is no longer pending. */
export async function closePendingRequest(
  executor: Executor,
  id: string,
  outcome: RequestOutcome,
): Promise<RequestRow | undefined> {
  const { status, decidedAt, approverId = null, onBehalfOfId = null, comment = null } = outcome;
  const parameters = { id, status, decidedAt, approverId, onBehalfOfId, comment };
  const [row] = await prepareCloseUpdate(executor).execute(parameters);
  return row;
}

const prepareActiveQuery = definePreparedQuery((executor) =>
  executor
    .select()
    .from(requests)
    .where(
      and(
        isOfRequesterAndKind,
        eq(requests.date, sql.placeholder('date')),
        inArray(requests.status, ['pending', 'approved']),
      ),
    )
    .prepare('list_active_requests'),
);

/** Lists the pending and approved requests with the given requester, kind and date. */
export function listActiveRequests(
  executor: Executor,
  { staffId, kind, date }: Pick<RequestRow, 'staffId' | 'kind' | 'date'>,
): Promise<RequestRow[]> {
  return prepareActiveQuery(executor).execute({ staffId, kind, date });
}

const preparePendingQuery = definePreparedQuery((executor) =>
  executor
    .select()
    .from(requests)
    .where(and(isOfRequesterAndKind, sql`${requests.status} = 'pending'`))
    .prepare('list_pending_requests'),
);

export function listPendingRequests(
  executor: Executor,
  staffId: string,
  kind: RequestRow['kind'],
): Promise<RequestRow[]> {
  return preparePendingQuery(executor).execute({ staffId, kind });
}

/** Returns false when the request is no longer pending, or has already been accepted. */
export async function acceptPendingRequest(
  executor: Executor,
  id: string,
  acceptedAt: Date,
): Promise<boolean> {
  const rows = await executor
    .update(requests)
    .set({ acceptedAt })
    .where(and(eq(requests.id, id), eq(requests.status, 'pending'), isNull(requests.acceptedAt)))
    .returning({ id: requests.id });
  return rows.length > 0;
}
