import type { Actor } from '../../core/actor.ts';
import type { BaseRequest } from './kinds/definition.ts';
import type { RequestViewRow } from './view-repository.ts';

function listAllowedActions(
  { staffId, status, eligibleApproverIds }: RequestViewRow,
  actor: Actor,
): BaseRequest['allowedActions'] {
  const isOwn = staffId === actor.staffId;
  if (status !== 'pending') return isOwn && status !== 'approved' ? ['copy'] : [];
  if (isOwn) return ['withdraw'];
  return eligibleApproverIds.includes(actor.staffId) ? ['decide'] : [];
}

function getWaitingFor({
  status,
  head,
  awaitsSubstitute,
  eligibleApproverIds,
}: RequestViewRow): BaseRequest['waitingFor'] {
  if (status !== 'pending') return null;
  if (eligibleApproverIds.length === 0) return 'nobody';
  if (awaitsSubstitute) return 'substitute';
  return head ? 'head' : 'hr_admin';
}

function getPendingApprover({
  head,
  actingHead,
}: RequestViewRow): Pick<BaseRequest, 'approver' | 'onBehalfOf'> {
  return { approver: actingHead ?? head, onBehalfOf: actingHead && head };
}

export function mapBaseRequest(row: RequestViewRow, actor: Actor): BaseRequest {
  const waitingFor = getWaitingFor(row);
  return {
    ...row,
    waitingFor,
    ...(waitingFor === 'head' && getPendingApprover(row)),
    allowedActions: listAllowedActions(row, actor),
  };
}
