import { and, desc, eq, sql } from 'drizzle-orm';

import { defineBatchedQuery } from '../../database/batched-query.ts';
import type { Executor } from '../../database/client.ts';
import { selectRowCount } from '../../database/json.ts';
import { selectPerson } from '../../database/person.ts';
import { buildPageParameters, matchAfterCursor } from '../../database/placeholders.ts';
import { definePreparedQuery } from '../../database/queries.ts';
import { processInstances, processSteps } from '../../database/schema/process.ts';
import { matchPendingSteps, starter } from './eligibility-repository.ts';
import type { DecidedStep, StepPageQuery, StepPosition } from './schemas.ts';

const isStepInstance = eq(processInstances.id, processSteps.instanceId);
const isInstanceStarter = eq(starter.id, processInstances.starterId);

export const countPendingSteps = defineBatchedQuery(
  'count_pending_process_steps',
  { staffId: 'uuid', today: 'date' },
  ({ staffId, today }) =>
    selectRowCount(sql`from ${processSteps}
      join ${processInstances} on ${isStepInstance}
      join staff as ${starter} on ${isInstanceStarter}
      where ${matchPendingSteps(staffId, today)}`),
);

const preparePendingPageQuery = definePreparedQuery((executor) => {
  const { id, instanceId, activatedAt } = processSteps;
  const isPending = matchPendingSteps(sql.placeholder('staffId'), sql.placeholder('today'));
  return executor
    .select({ id, instanceId, activatedAt: sql`${activatedAt}`.mapWith(activatedAt) })
    .from(processSteps)
    .innerJoin(processInstances, isStepInstance)
    .innerJoin(starter, isInstanceStarter)
    .where(and(isPending, matchAfterCursor(activatedAt, id, 'ascending')))
    .orderBy(activatedAt, id)
    .limit(sql.placeholder('limit'))
    .prepare('list_pending_process_steps');
});

export function listPendingSteps(
  executor: Executor,
  staffId: string,
  today: string,
  query: StepPageQuery,
): Promise<{ id: string; instanceId: string; activatedAt: Date }[]> {
  return preparePendingPageQuery(executor).execute({
    ...buildPageParameters(query),
    staffId,
    today,
  });
}

export async function findStepPosition(
  executor: Executor,
  stepId: string,
): Promise<StepPosition | undefined> {
  const [position] = await executor
    .select({ instanceId: processSteps.instanceId, stepNumber: processSteps.order })
    .from(processSteps)
    .where(eq(processSteps.id, stepId));
  return position;
}

const prepareDecidedPageQuery = definePreparedQuery((executor) => {
  const { id, actedAt } = processSteps;
  return executor
    .select({
      id,
      actedAt: sql`${actedAt}`.mapWith(actedAt),
      name: processSteps.name,
      decision: sql<DecidedStep['decision']>`${processSteps.state}`,
      comment: processSteps.comment,
      instanceId: processSteps.instanceId,
      processName: processInstances.name,
      group: processInstances.group,
      starter: selectPerson(starter),
    })
    .from(processSteps)
    .innerJoin(processInstances, isStepInstance)
    .innerJoin(starter, isInstanceStarter)
    .where(
      and(
        eq(processSteps.actorId, sql.placeholder('actorId')),
        matchAfterCursor(actedAt, id, 'descending'),
      ),
    )
    .orderBy(desc(actedAt), desc(id))
    .limit(sql.placeholder('limit'))
    .prepare('list_decided_process_steps');
});

export function listDecidedSteps(
  executor: Executor,
  actorId: string,
  query: StepPageQuery,
): Promise<DecidedStep[]> {
  return prepareDecidedPageQuery(executor).execute({ ...buildPageParameters(query), actorId });
}
