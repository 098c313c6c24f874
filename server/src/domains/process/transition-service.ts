import type { Actor } from '../../core/actor.ts';
import { getToday } from '../../core/clock.ts';
import type { AppContext } from '../../core/context.ts';
import { type Decision, requireRejectionComment } from '../../core/decision.ts';
import { ApiError, requireFound } from '../../core/errors.ts';
import type { Executor } from '../../database/client.ts';
import { processDecidedKind, processStepActivatedKind } from '../notification/kinds/process.ts';
import { notifyStaff, refreshStaffScreens } from '../notification/service.ts';
import { isCancellable } from './access.ts';
import { getInstance, getProcess } from './read-service.ts';
import * as repository from './repository.ts';
import type { Process, StepPosition } from './schemas.ts';

interface Transition {
  instance: repository.InstanceRecord;
  actor: Actor;
  now: Date;
}

function getStep(instance: repository.InstanceRecord, stepNumber: number): repository.StepRecord {
  const step = instance.steps.find(({ order }) => order === stepNumber);
  return requireFound(step, `Step ${stepNumber} of process ${instance.id}`);
}

async function getLockedInstance(
  transaction: Executor,
  instanceId: string,
  today: string,
): Promise<repository.InstanceRecord> {
  await repository.lockInstance(transaction, instanceId);
  return getInstance(transaction, instanceId, today);
}

export async function activateStep(
  transaction: Executor,
  { instance, actor, now }: Transition,
  stepNumber: number,
): Promise<void> {
  const step = getStep(instance, stepNumber);
  await repository.updateStep(transaction, { ...step, state: 'active', activatedAt: now });
  await repository.updateInstance(transaction, { ...instance, currentStep: stepNumber });
  await notifyStaff(transaction, processStepActivatedKind, [
    {
      senderId: actor.staffId,
      recipientIds: step.eligibleIds,
      refId: instance.id,
      createdAt: now,
      parameters: {
        processName: instance.name,
        starterName: instance.starter.fullName,
        stepName: step.name,
        stepNumber,
        stepCount: instance.steps.length,
      },
    },
  ]);
}

async function finishInstance(
  transaction: Executor,
  { instance, actor, now }: Transition,
  decision: Decision['decision'],
  comment: string | null,
): Promise<void> {
  await repository.updateInstance(transaction, { ...instance, status: decision, finishedAt: now });
  await notifyStaff(transaction, processDecidedKind, [
    {
      senderId: actor.staffId,
      recipientIds: [instance.starterId],
      refId: instance.id,
      createdAt: now,
      parameters: { processName: instance.name, decision, actorName: actor.fullName, comment },
    },
  ]);
}

export async function decideStep(
  context: AppContext,
  actor: Actor,
  { instanceId, stepNumber }: StepPosition,
  input: Decision,
): Promise<Process> {
  const today = getToday(context.clock, actor);
  await context.database.transaction(async (transaction) => {
    const instance = await getLockedInstance(transaction, instanceId, today);
    const step = getStep(instance, stepNumber);
    if (!step.eligibleIds.includes(actor.staffId)) {
      throw new ApiError('forbidden', `The actor is not eligible for step ${stepNumber}`);
    }
    if (step.state !== 'active') {
      throw new ApiError('process_step_not_active', `Expected state active; it is ${step.state}`);
    }
    requireRejectionComment(input);

    const transition = { instance, actor, now: context.clock.now() };
    const comment = input.comment?.length ? input.comment : null;
    const { person, onBehalfOf } = step.assignee;
    await repository.updateStep(transaction, {
      ...step,
      state: input.decision,
      actorId: actor.staffId,
      onBehalfOfId: person?.id === actor.staffId ? (onBehalfOf?.id ?? null) : null,
      comment,
      actedAt: transition.now,
    });
    if (input.decision === 'approved' && stepNumber < instance.steps.length) {
      await activateStep(transaction, transition, stepNumber + 1);
    } else {
      await finishInstance(transaction, transition, input.decision, comment);
    }
    await refreshStaffScreens(transaction, [instance.starterId, ...step.eligibleIds]);
  });
  return getProcess(context, actor, instanceId);
}

export async function cancelProcess(
  context: AppContext,
  actor: Actor,
  instanceId: string,
): Promise<Process> {
  const today = getToday(context.clock, actor);
  await context.database.transaction(async (transaction) => {
    const instance = await getLockedInstance(transaction, instanceId, today);
    if (instance.starterId !== actor.staffId) {
      throw new ApiError('forbidden', 'Only the starter can cancel a process');
    }
    if (!isCancellable(instance)) {
      throw new ApiError(
        'process_not_cancellable',
        `Step 1 is not active: status is ${instance.status}, currentStep is ${instance.currentStep}`,
      );
    }

    const firstStep = getStep(instance, 1);
    await repository.updateStep(transaction, { ...firstStep, state: 'waiting' });
    await repository.updateInstance(transaction, {
      ...instance,
      status: 'cancelled',
      finishedAt: context.clock.now(),
    });
    await refreshStaffScreens(transaction, firstStep.eligibleIds);
  });
  return getProcess(context, actor, instanceId);
}
