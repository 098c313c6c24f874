import type { Actor } from '../../core/actor.ts';
import { getToday } from '../../core/clock.ts';
import type { AppContext } from '../../core/context.ts';
import { requireFound } from '../../core/errors.ts';
import * as repository from './queue-repository.ts';
import { loadProcesses } from './read-service.ts';
import type { DecidedStep, PendingStep, StepPageQuery, StepPosition } from './schemas.ts';

// Both lists return up to `limit + 1` rows, so that the caller can merge them and build a page.

export function countPendingSteps({ database, clock }: AppContext, actor: Actor): Promise<number> {
  const today = getToday(clock, actor);
  return repository.countPendingSteps(database, { staffId: actor.staffId, today });
}

/** Ascending by `activatedAt` and `id`. */
export async function listPendingSteps(
  { database, clock }: AppContext,
  actor: Actor,
  query: StepPageQuery,
): Promise<PendingStep[]> {
  const today = getToday(clock, actor);
  const steps = await repository.listPendingSteps(database, actor.staffId, today, query);
  const instanceIds = steps.map((step) => step.instanceId);
  const processes = await loadProcesses(database, actor, instanceIds, today);
  return steps.flatMap(({ id, activatedAt, instanceId }) =>
    processes
      .filter((process) => process.id === instanceId)
      .map((process) => ({ id, activatedAt, process })),
  );
}

export async function getStepPosition(
  { database }: AppContext,
  stepId: string,
): Promise<StepPosition> {
  return requireFound(await repository.findStepPosition(database, stepId), `Step ${stepId}`);
}

/** Descending by `actedAt` and `id`. */
export function listDecidedSteps(
  { database }: AppContext,
  actor: Actor,
  query: StepPageQuery,
): Promise<DecidedStep[]> {
  return repository.listDecidedSteps(database, actor.staffId, query);
}
