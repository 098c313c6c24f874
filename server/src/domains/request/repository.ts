import { and, eq, inArray, isNull } from 'drizzle-orm';

import type { Executor } from '../../database/client.ts';
import { getSingleRow } from '../../database/queries.ts';
import { type NewRequestRow, type RequestRow, requests } from '../../database/schema/request.ts';
import { staff } from '../../database/schema/staff.ts';

export type RequestOutcome = Pick<
  NewRequestRow,
  'status' | 'approverId' | 'onBehalfOfId' | 'comment'
> & {
  decidedAt: Date;
};

/** Serializes the writes to one person's requests, so a rule check holds until the commit. */
export async function lockRequester(transaction: Executor, staffId: string): Promise<void> {
  await transaction
    .select({ id: staff.id })
    .from(staff)
    .where(eq(staff.id, staffId))
    .for('no key update');
}

export async function insertRequest(executor: Executor, row: NewRequestRow): Promise<RequestRow> {
  return getSingleRow(await executor.insert(requests).values(row).returning());
}

/** Returns undefined when the request is no longer pending. */
export async function closePendingRequest(
  executor: Executor,
  id: string,
  outcome: RequestOutcome,
): Promise<RequestRow | undefined> {
  const [row] = await executor
    .update(requests)
    .set(outcome)
    .where(and(eq(requests.id, id), eq(requests.status, 'pending')))
    .returning();
  return row;
}

/** Lists the pending and approved requests with the given requester, kind and date. */
export function listActiveRequests(
  executor: Executor,
  { staffId, kind, date }: Pick<RequestRow, 'staffId' | 'kind' | 'date'>,
): Promise<RequestRow[]> {
  return executor
    .select()
    .from(requests)
    .where(
      and(
        eq(requests.staffId, staffId),
        eq(requests.kind, kind),
        eq(requests.date, date),
        inArray(requests.status, ['pending', 'approved']),
      ),
    );
}

export function listPendingRequests(
  executor: Executor,
  staffId: string,
  kind: RequestRow['kind'],
): Promise<RequestRow[]> {
  return executor
    .select()
    .from(requests)
    .where(
      and(eq(requests.staffId, staffId), eq(requests.kind, kind), eq(requests.status, 'pending')),
    );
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
