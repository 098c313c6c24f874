import { and, desc, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Person } from '../../core/person.ts';
import { defineBatchedQuery } from '../../database/batched-query.ts';
import type { Executor } from '../../database/client.ts';
import { selectRowCount } from '../../database/json.ts';
import { selectOptionalPerson, selectPerson } from '../../database/person.ts';
import {
  buildPageParameters,
  createPlaceholders,
  matchAfterCursor,
  matchAnyId,
  matchOptionalValue,
} from '../../database/placeholders.ts';
import { definePreparedQuery } from '../../database/queries.ts';
import { type FileRow, files } from '../../database/schema/file.ts';
import {
  type InstanceRow,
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
    .where(matchAnyId(processInstances.id, 'instanceIds'))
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
    .where(matchAnyId(processSteps.instanceId, 'instanceIds'))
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

const prepareLockQuery = definePreparedQuery((executor) =>
  executor
    .select({ id: processInstances.id })
    .from(processInstances)
    .where(eq(processInstances.id, sql.placeholder('instanceId')))
    .for('no key update')
    .prepare('lock_process_instance'),
);

/** Makes other decisions and cancellations of the instance wait until `transaction` ends. */
export async function lockInstance(transaction: Executor, instanceId: string): Promise<void> {
  await prepareLockQuery(transaction).execute({ instanceId });
}

const prepareKeysQuery = definePreparedQuery((executor) => {
  const { id, starterId, status, createdAt } = processInstances;
  return executor
    .select({ id, createdAt })
    .from(processInstances)
    .where(
      and(
        eq(starterId, sql.placeholder('starterId')),
        matchOptionalValue(status, 'status'),
        matchAfterCursor(createdAt, id, 'descending'),
      ),
    )
    .orderBy(desc(createdAt), desc(id))
    .limit(sql.placeholder('limit'))
    .prepare('list_started_processes');
});

export function listStartedInstanceKeys(
  executor: Executor,
  starterId: string,
  query: ProcessQuery,
): Promise<Pick<InstanceRow, 'id' | 'createdAt'>[]> {
  const { status = null } = query;
  return prepareKeysQuery(executor).execute({ ...buildPageParameters(query), starterId, status });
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

const instanceProgress = createPlaceholders('currentStep', 'status', 'finishedAt');
const stepProgress = createPlaceholders(
  'state',
  'activatedAt',
  'actorId',
  'onBehalfOfId',
  'comment',
  'actedAt',
);

const prepareInstanceInsert = definePreparedQuery((executor) =>
  executor
    .insert(processInstances)
    .values({
      ...createPlaceholders('id', 'templateId', 'starterId', 'name', 'group', 'createdAt'),
      formSchema: sql.placeholder('formSchema'),
      formData: sql.placeholder('formData'),
    })
    .prepare('insert_process_instance'),
);

export async function insertInstance(
  transaction: Executor,
  instance: Omit<InstanceRow, keyof typeof instanceProgress>,
  steps: NewStepRow[],
): Promise<void> {
  await prepareInstanceInsert(transaction).execute(instance);
  await transaction.insert(processSteps).values(steps);
}

const prepareInstanceUpdate = definePreparedQuery((executor) =>
  executor
    .update(processInstances)
    .set(instanceProgress)
    .where(eq(processInstances.id, sql.placeholder('id')))
    .prepare('update_process_instance'),
);

/** Writes every column that can change. `instance` must have been read under its lock. */
export async function updateInstance(transaction: Executor, instance: InstanceRow): Promise<void> {
  await prepareInstanceUpdate(transaction).execute(instance);
}

const prepareStepUpdate = definePreparedQuery((executor) =>
  executor
    .update(processSteps)
    .set(stepProgress)
    .where(eq(processSteps.id, sql.placeholder('id')))
    .prepare('update_process_step'),
);

/** Writes every column that can change. `step` must have been read under its instance's lock. */
export async function updateStep(transaction: Executor, step: StepRow): Promise<void> {
  await prepareStepUpdate(transaction).execute(step);
}
