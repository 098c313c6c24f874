import { type Actor, requireOwnerOrSupervisor } from '../../core/actor.ts';
import { type Clock, getToday } from '../../core/clock.ts';
import type { AppContext } from '../../core/context.ts';
import { getLocalDate } from '../../core/dates.ts';
import { requireFound } from '../../core/errors.ts';
import { buildPage, type ChronologicalPageQuery, type Page } from '../../core/pagination.ts';
import type { Executor } from '../../database/client.ts';
import { getSingleRow } from '../../database/queries.ts';
import { openFile } from '../file/service.ts';
import type { Download } from '../file/transfer.ts';
import { kindHandlers } from './kinds/index.ts';
import { mapBaseRequest } from './mappers.ts';
import type { RequestQuery, StaffRequest } from './schemas.ts';
import * as repository from './view-repository.ts';

function getViewScope(clock: Clock, { staffId, timeZone }: Actor): repository.ViewScope {
  return { actorId: staffId, today: getLocalDate(clock.now(), timeZone) };
}

async function buildResponses(
  executor: Executor,
  actor: Actor,
  rows: repository.RequestViewRow[],
): Promise<StaffRequest[]> {
  const responses: StaffRequest[] = [];
  for (const kind of new Set(rows.map((row) => row.kind))) {
    const requests = rows
      .filter((row) => row.kind === kind)
      .map((row) => mapBaseRequest(row, actor));
    responses.push(...(await kindHandlers[kind].addDetails(executor, actor, requests)));
  }
  const orderedIds = rows.map(({ id }) => id);
  return responses.sort(
    (first, second) => orderedIds.indexOf(first.id) - orderedIds.indexOf(second.id),
  );
}

/** Has no access check. */
export async function getRequestRow(
  executor: Executor,
  id: string,
  today: string,
): Promise<repository.RequestViewRow> {
  return requireFound(await repository.findRequestView(executor, { id, today }), `Request ${id}`);
}

function requireRequesterOrApprover(actor: Actor, row: repository.RequestViewRow): void {
  // An acting head is eligible for every request of the unit, but may read only those to decide.
  const pendingApproverIds = row.status === 'pending' ? row.eligibleApproverIds : [];
  if (![row.approverId, ...pendingApproverIds].includes(actor.staffId)) {
    requireOwnerOrSupervisor(actor, { id: row.staffId, unitId: row.unitId });
  }
}

async function getReadableRow(
  { database, clock }: AppContext,
  actor: Actor,
  id: string,
): Promise<repository.RequestViewRow> {
  const row = await getRequestRow(database, id, getToday(clock, actor));
  if (row.substituteId !== actor.staffId) requireRequesterOrApprover(actor, row);
  return row;
}

export async function getRequest(
  context: AppContext,
  actor: Actor,
  id: string,
): Promise<StaffRequest> {
  const row = await getReadableRow(context, actor, id);
  return getSingleRow(await buildResponses(context.database, actor, [row]));
}

export async function openAttachment(
  context: AppContext,
  actor: Actor,
  id: string,
): Promise<Download> {
  const { attachmentFileId } = await getReadableRow(context, actor, id);
  return openFile(context, requireFound(attachmentFileId, `The attachment of request ${id}`));
}

export async function listOwnRequests(
  { database, clock }: AppContext,
  actor: Actor,
  query: RequestQuery,
): Promise<Page<StaffRequest>> {
  const rows = await repository.listOwnRequests(database, getViewScope(clock, actor), query);
  const page = buildPage(rows, query.limit, ({ createdAt, id }) => [createdAt, id]);
  return { ...page, items: await buildResponses(database, actor, page.items) };
}

export function countQueuedRequests(
  { database, clock }: AppContext,
  actor: Actor,
): Promise<number> {
  return repository.countQueuedRequests(database, getViewScope(clock, actor));
}

/** Lists up to `limit + 1` requests that wait for the actor, oldest first. */
export async function listQueuedRequests(
  { database, clock }: AppContext,
  actor: Actor,
  query: ChronologicalPageQuery,
): Promise<StaffRequest[]> {
  const rows = await repository.listQueuedRequests(database, getViewScope(clock, actor), query);
  return buildResponses(database, actor, rows);
}

/** Lists up to `limit + 1` requests that the actor decided, latest decision first. */
export async function listDecidedRequests(
  { database, clock }: AppContext,
  actor: Actor,
  query: ChronologicalPageQuery,
): Promise<StaffRequest[]> {
  const rows = await repository.listDecidedRequests(database, getViewScope(clock, actor), query);
  return buildResponses(database, actor, rows);
}
