import type { Actor } from '../../core/actor.ts';
import type { AppContext } from '../../core/context.ts';
import * as repository from './queue-repository.ts';
import { loadProcesses } from './read-service.ts';
import type { DecidedStep, PendingStep, StepPageQuery } from './schemas.ts';

// Both lists return up to `limit + 1` rows, so that the caller can merge them and build a page.

export function countPendingSteps({ database }: AppContext, actor: Actor): Promise<number> {
  return repository.countPendingSteps(database, actor.staffId);
}

/** Ascending by `activatedAt` and `id`. */
export async function listPendingSteps(
  { database }: AppContext,
  actor: Actor,
  query: StepPageQuery,
): Promise<PendingStep[]> {
  const steps = await repository.listPendingSteps(database, actor.staffId, query);
  const instanceIds = steps.map((step) => step.instanceId);
  const processes = await loadProcesses(database, actor, instanceIds);
  return steps.flatMap(({ id, activatedAt, instanceId }) =>
    processes
      .filter((process) => process.id === instanceId)
      .map((process) => ({ id, activatedAt, process })),
  );
}

/** Descending by `actedAt` and `id`. */
export function listDecidedSteps(
  { database }: AppContext,
  actor: Actor,
  query: StepPageQuery,
): Promise<DecidedStep[]> {
  return repository.listDecidedSteps(database, actor.staffId, query);
}
