import type { Actor } from '../../core/actor.ts';
import type { AppContext } from '../../core/context.ts';
import { buildPage, type ChronologicalPageQuery, type Page } from '../../core/pagination.ts';
import { countPendingSteps, listDecidedSteps, listPendingSteps } from '../process/queue-service.ts';
import {
  countQueuedRequests,
  listDecidedRequests,
  listQueuedRequests,
} from '../request/view-service.ts';
import { listCurrentActingHeads } from './acting-head-service.ts';
import type { ApprovalQueue, PastDecision, PendingApproval } from './schemas.ts';

// Every source pages by the same key, so one cursor continues the merged list.

type SortKey = Pick<PendingApproval, 'occurredAt' | 'id'>;

function compareSortKeys(first: SortKey, second: SortKey): number {
  return (
    first.occurredAt.getTime() - second.occurredAt.getTime() || (first.id < second.id ? -1 : 1)
  );
}

function getCursorKey({ occurredAt, id }: SortKey): [Date, string] {
  return [occurredAt, id];
}

export async function countPendingApprovals(context: AppContext, actor: Actor): Promise<number> {
  const [requestCount, stepCount] = await Promise.all([
    countQueuedRequests(context, actor),
    countPendingSteps(context, actor),
  ]);
  return requestCount + stepCount;
}

/** Oldest first. */
export async function listPendingApprovals(
  context: AppContext,
  actor: Actor,
  query: ChronologicalPageQuery,
): Promise<ApprovalQueue> {
  const [requests, steps, actingHeads] = await Promise.all([
    listQueuedRequests(context, actor, query),
    listPendingSteps(context, actor, query),
    listCurrentActingHeads(context, actor),
  ]);
  const items = [
    ...requests.map((request): PendingApproval => ({
      type: 'request',
      id: request.id,
      occurredAt: request.createdAt,
      request,
    })),
    ...steps.map((step): PendingApproval => ({
      type: 'process_step',
      id: step.id,
      occurredAt: step.activatedAt,
      step,
    })),
  ];
  const page = buildPage(items.sort(compareSortKeys), query.limit, getCursorKey);
  const isWholeQueue = !query.cursor && page.nextCursor === null;
  const pendingCount = isWholeQueue ? items.length : await countPendingApprovals(context, actor);
  return { ...page, pendingCount, actingHeads };
}

/** Latest first. */
export async function listPastDecisions(
  context: AppContext,
  actor: Actor,
  query: ChronologicalPageQuery,
): Promise<Page<PastDecision>> {
  const [requests, steps] = await Promise.all([
    listDecidedRequests(context, actor, query),
    listDecidedSteps(context, actor, query),
  ]);
  const items = [
    ...requests.map((request): PastDecision => ({
      type: 'request',
      id: request.id,
      occurredAt: request.decidedAt ?? request.createdAt,
      request,
    })),
    ...steps.map((step): PastDecision => ({
      type: 'process_step',
      id: step.id,
      occurredAt: step.actedAt,
      step,
    })),
  ];
  return buildPage(items.sort(compareSortKeys).reverse(), query.limit, getCursorKey);
}
