import type { Actor } from '../../core/actor.ts';
import type { AppContext } from '../../core/context.ts';
import { getLocalDate } from '../../core/dates.ts';
import { type Decision, requireRejectionComment } from '../../core/decision.ts';
import { ApiError } from '../../core/errors.ts';
import type { Executor } from '../../database/client.ts';
import { createEntityOnce } from '../../database/idempotency.ts';
import type { RequestRow } from '../../database/schema/request.ts';
import { attachFile } from '../file/service.ts';
import {
  substituteAcceptedKind,
  substituteRequestedKind,
} from '../notification/kinds/class-change.ts';
import {
  requestDecidedKind,
  type RequestSubject,
  requestSubmittedKind,
} from '../notification/kinds/request.ts';
import { notifyStaff, refreshStaffScreens } from '../notification/service.ts';
import { kindHandlers } from './kinds/index.ts';
import {
  acceptPendingRequest,
  closePendingRequest,
  lockRequester,
  type RequestOutcome,
} from './repository.ts';
import type { NewRequest, StaffRequest } from './schemas.ts';
import type { RequestViewRow } from './view-repository.ts';
import { getRequest, getRequestRow } from './view-service.ts';

async function getSubject(executor: Executor, request: RequestRow): Promise<RequestSubject> {
  const { kind, date } = request;
  const subject = await kindHandlers[kind].getSubject?.(executor, request);
  return subject ?? { kind, from: date, to: date };
}

async function notifyDeciders(
  transaction: Executor,
  request: RequestViewRow,
  senderId: string,
  createdAt: Date,
): Promise<void> {
  const subject = await getSubject(transaction, request);
  const requesterName = request.requester.fullName;
  const event = {
    senderId,
    recipientIds: request.eligibleApproverIds,
    refId: request.id,
    createdAt,
  };
  if (request.awaitsSubstitute && subject.classChange) {
    const parameters = { ...subject.classChange, colleagueName: requesterName };
    await notifyStaff(transaction, substituteRequestedKind, [{ ...event, parameters }]);
  } else {
    const parameters = { subject, requesterName };
    await notifyStaff(transaction, requestSubmittedKind, [{ ...event, parameters }]);
  }
}

/** Records the substitute's acceptance, which passes the request on to its approvers. */
async function acceptRequest(
  transaction: Executor,
  actor: Actor,
  id: string,
  now: Date,
): Promise<void> {
  if (!(await acceptPendingRequest(transaction, id, now))) {
    throw new ApiError('request_locked', `Request ${id} no longer awaits its substitute`);
  }
  const request = await getRequestRow(transaction, id, getLocalDate(now, actor.timeZone));
  await notifyDeciders(transaction, request, actor.staffId, now);
  const { classChange } = await getSubject(transaction, request);
  if (!classChange) return;
  await notifyStaff(transaction, substituteAcceptedKind, [
    {
      senderId: actor.staffId,
      recipientIds: [request.staffId],
      refId: id,
      parameters: { ...classChange, colleagueName: actor.fullName },
      createdAt: now,
    },
  ]);
}

/** Moves a pending request to its final status. Of concurrent calls, one succeeds. */
async function closeRequest(
  transaction: Executor,
  { id, staffId, eligibleApproverIds }: RequestViewRow,
  outcome: RequestOutcome,
): Promise<void> {
  await lockRequester(transaction, staffId);
  const request = await closePendingRequest(transaction, id, outcome);
  if (!request) throw new ApiError('request_locked', `Request ${id} is no longer pending`);
  await kindHandlers[request.kind].applyOutcome?.(transaction, request, outcome.decidedAt);
  await refreshStaffScreens(transaction, eligibleApproverIds);
}

export async function createRequest(
  context: AppContext,
  actor: Actor,
  { kind, payload, attachmentFileId = null, idempotencyKey }: NewRequest,
): Promise<StaffRequest> {
  const { staffId } = actor;
  const createdAt = context.clock.now();
  const today = getLocalDate(createdAt, actor.timeZone);
  const scope = { staffId, operation: 'createRequest', idempotencyKey };
  const requestId = await context.database.transaction((transaction) =>
    createEntityOnce(transaction, scope, async (id) => {
      await lockRequester(transaction, staffId);
      if (attachmentFileId) await attachFile(transaction, actor, attachmentFileId);
      const draft = { id, staffId, kind, payload, attachmentFileId, createdAt };
      await kindHandlers[kind].storeRequest(transaction, actor, draft);
      await notifyDeciders(
        transaction,
        await getRequestRow(transaction, id, today),
        staffId,
        createdAt,
      );
    }),
  );
  return getRequest(context, actor, requestId);
}

export async function decideRequest(
  context: AppContext,
  actor: Actor,
  id: string,
  input: Decision,
): Promise<StaffRequest> {
  const { decision } = input;
  const comment = input.comment || null;
  const decidedAt = context.clock.now();
  const today = getLocalDate(decidedAt, actor.timeZone);
  await context.database.transaction(async (transaction) => {
    const request = await getRequestRow(transaction, id, today);
    if (!request.eligibleApproverIds.includes(actor.staffId)) {
      throw new ApiError('forbidden', `The actor is not an eligible approver of request ${id}`);
    }
    if (request.awaitsSubstitute && decision === 'approved') {
      await acceptRequest(transaction, actor, id, decidedAt);
      return;
    }
    if (request.status === 'pending') requireRejectionComment(input);
    const isActingHead = !request.awaitsSubstitute && request.actingHead?.id === actor.staffId;
    await closeRequest(transaction, request, {
      status: decision,
      approverId: actor.staffId,
      onBehalfOfId: isActingHead ? request.head?.id : null,
      comment,
      decidedAt,
    });

    const subject = await getSubject(transaction, request);
    await notifyStaff(transaction, requestDecidedKind, [
      {
        senderId: actor.staffId,
        recipientIds: [request.staffId],
        refId: id,
        parameters: { subject, decision, approverName: actor.fullName, comment },
        createdAt: decidedAt,
      },
    ]);
  });
  return getRequest(context, actor, id);
}

export async function withdrawRequest(
  context: AppContext,
  actor: Actor,
  id: string,
): Promise<StaffRequest> {
  const decidedAt = context.clock.now();
  const today = getLocalDate(decidedAt, actor.timeZone);
  await context.database.transaction(async (transaction) => {
    const request = await getRequestRow(transaction, id, today);
    if (request.staffId !== actor.staffId) {
      throw new ApiError('forbidden', `Request ${id} belongs to another staff member`);
    }
    await closeRequest(transaction, request, { status: 'withdrawn', decidedAt });
  });
  return getRequest(context, actor, id);
}
