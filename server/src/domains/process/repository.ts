import { and, desc, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Person } from '../../core/person.ts';
import { defineBatchedQuery } from '../../database/batched-query.ts';
import type { Executor } from '../../database/client.ts';
import { selectRowCount } from '../../database/json.ts';
import { selectOptionalPerson, selectPerson } from '../../database/person.ts';
import { definePreparedQuery } from '../../database/queries.ts';
import { type FileRow, files } from '../../database/schema/file.ts';
import {
  type InstanceRow,
  type NewInstanceRow,
  type NewStepRow,
  processInstances,
  processSteps,
  processTemplates,
  type StepRow,
} from '../../database/schema/process.ts';
import { staff, units } from '../../database/schema/staff.ts';
import { selectAssignee, selectEligibleIds, starter } from './eligibility-repository.ts';
import type { ProcessQuery } from './schemas.ts';
import type { StepAssignee } from './template-schemas.ts';

export interface StepRecord extends StepRow {
  actor: Person | null;
  onBehalfOf: Person | null;
  assignee: StepAssignee;
  eligibleIds: string[];
}

export interface InstanceRecord extends InstanceRow {
  starter: Person;
  starterUnitName: string;
  isTemplateArchived: boolean;
  steps: StepRecord[];
}

export interface NamedStaff {
  person: Person;
  unitId: string;
  active: boolean;
}

const stepActor = alias(staff, 'step_actor');
const onBehalfOf = alias(staff, 'on_behalf_of');

const prepareInstancesQuery = definePreparedQuery((executor) =>
  executor
    .select({
      ...getTableColumns(processInstances),
      starter: selectPerson(starter),
      starterUnitName: units.name,
      isTemplateArchived: processTemplates.archived,
    })
    .from(processInstances)
    .innerJoin(starter, eq(starter.id, processInstances.starterId))
    .innerJoin(units, eq(units.id, starter.unitId))
    .innerJoin(processTemplates, eq(processTemplates.id, processInstances.templateId))
    .where(sql`${processInstances.id} = any(${sql.placeholder('instanceIds')})`)
    .orderBy(desc(processInstances.createdAt), desc(processInstances.id))
    .prepare('list_process_instances'),
);

const prepareStepsQuery = definePreparedQuery((executor) =>
  executor
    .select({
      ...getTableColumns(processSteps),
      actor: selectOptionalPerson(stepActor),
      onBehalfOf: selectOptionalPerson(onBehalfOf),
      assignee: selectAssignee(processSteps, sql.placeholder('today')),
      eligibleIds: selectEligibleIds(processSteps, sql.placeholder('today')),
    })
    .from(processSteps)
    .innerJoin(processInstances, eq(processInstances.id, processSteps.instanceId))
    .innerJoin(starter, eq(starter.id, processInstances.starterId))
    .leftJoin(stepActor, eq(stepActor.id, processSteps.actorId))
    .leftJoin(onBehalfOf, eq(onBehalfOf.id, processSteps.onBehalfOfId))
    .where(sql`${processSteps.instanceId} = any(${sql.placeholder('instanceIds')})`)
    .orderBy(processSteps.order)
    .prepare('list_process_steps'),
);

/** Newest first. */
export async function listInstances(
  executor: Executor,
  instanceIds: string[],
  today: string,
): Promise<InstanceRecord[]> {
  if (instanceIds.length === 0) return [];
  const instances = await prepareInstancesQuery(executor).execute({ instanceIds });
  const steps = await prepareStepsQuery(executor).execute({ instanceIds, today });
  return instances.map((instance) => ({
    ...instance,
    steps: steps.filter((step) => step.instanceId === instance.id),
  }));
}

/** Makes other decisions and cancellations of the instance wait until `transaction` ends. */
export async function lockInstance(transaction: Executor, instanceId: string): Promise<void> {
  await transaction
    .select({ id: processInstances.id })
    .from(processInstances)
    .where(eq(processInstances.id, instanceId))
    .for('no key update');
}

export function listStartedInstanceKeys(
  executor: Executor,
  starterId: string,
  { status, cursor, limit }: ProcessQuery,
): Promise<Pick<InstanceRow, 'id' | 'createdAt'>[]> {
  const { id, createdAt } = processInstances;
  return executor
    .select({ id, createdAt })
    .from(processInstances)
    .where(
      and(
        eq(processInstances.starterId, starterId),
        status && eq(processInstances.status, status),
        cursor && sql`(${createdAt}, ${id}) < ${cursor}`,
      ),
    )
    .orderBy(desc(createdAt), desc(id))
    .limit(limit + 1);
}

export const countOpenInstances = defineBatchedQuery(
  'count_open_processes',
  { starterId: 'uuid' },
  ({ starterId }) =>
    selectRowCount(sql`from ${processInstances}
      where ${eq(processInstances.starterId, starterId)} and ${processInstances.status} = 'in_progress'`),
);

export async function listFiles(executor: Executor, fileIds: string[]): Promise<FileRow[]> {
  if (fileIds.length === 0) return [];
  return executor.select().from(files).where(inArray(files.id, fileIds));
}

export async function listNamedStaff(
  executor: Executor,
  staffIds: string[],
): Promise<NamedStaff[]> {
  if (staffIds.length === 0) return [];
  return executor
    .select({ person: selectPerson(staff), unitId: staff.unitId, active: staff.active })
    .from(staff)
    .where(inArray(staff.id, staffIds));
}

export async function insertInstance(
  transaction: Executor,
  instance: NewInstanceRow,
  steps: NewStepRow[],
): Promise<void> {
  await transaction.insert(processInstances).values(instance);
  await transaction.insert(processSteps).values(steps);
}

export async function updateInstance(
  transaction: Executor,
  instanceId: string,
  values: Partial<NewInstanceRow>,
): Promise<void> {
  await transaction.update(processInstances).set(values).where(eq(processInstances.id, instanceId));
}

export async function updateStep(
  transaction: Executor,
  stepId: string,
  values: Partial<NewStepRow>,
): Promise<void> {
  await transaction.update(processSteps).set(values).where(eq(processSteps.id, stepId));
}
