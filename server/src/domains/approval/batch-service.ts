import type { Actor } from '../../core/actor.ts';
import type { AppContext } from '../../core/context.ts';
import type { Decision } from '../../core/decision.ts';
import { ApiError } from '../../core/errors.ts';
import { getStepPosition } from '../process/queue-service.ts';
import { decideStep } from '../process/transition-service.ts';
import { decideRequest } from '../request/service.ts';
import type { ApprovalResult, BatchItem } from './batch-schemas.ts';

const APPROVAL: Decision = { decision: 'approved' };

async function approveItem(
  context: AppContext,
  actor: Actor,
  { type, id }: BatchItem,
): Promise<ApprovalResult> {
  try {
    if (type === 'request') await decideRequest(context, actor, id, APPROVAL);
    else await decideStep(context, actor, await getStepPosition(context, id), APPROVAL);
    return { type, id, error: null };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const { code, message, details } = error;
    return { type, id, error: { code, message, details } };
  }
}

/** Approves each item in its own transaction, in order, so a refused item affects no other. */
export async function approveItems(
  context: AppContext,
  actor: Actor,
  items: BatchItem[],
): Promise<ApprovalResult[]> {
  const results: ApprovalResult[] = [];
  for (const item of items) results.push(await approveItem(context, actor, item));
  return results;
}
