import type { Actor } from '../../core/actor.ts';
import { getToday } from '../../core/clock.ts';
import type { AppContext } from '../../core/context.ts';
import { requireFound } from '../../core/errors.ts';
import { buildPage, type Page } from '../../core/pagination.ts';
import type { Executor } from '../../database/client.ts';
import { getSingleRow } from '../../database/queries.ts';
import type { StoredFile } from '../file/schemas.ts';
import { openFile } from '../file/service.ts';
import type { Download } from '../file/transfer.ts';
import { listAllowedActions, requireReadAccess } from './access.ts';
import { type CompletedForm, listReferences } from './form-rules.ts';
import * as repository from './repository.ts';
import type { Answer, Process, ProcessQuery } from './schemas.ts';

function listAnswers(
  { formSchema, formData }: CompletedForm,
  files: StoredFile[],
  namedStaff: repository.NamedStaff[],
): Answer[] {
  return formSchema.flatMap(({ key, label, type }) => {
    const value = formData[key];
    if (value === undefined) return [];
    const file = files.find(({ id }) => type === 'file' && id === value);
    const colleague = namedStaff.find(({ person }) => type === 'staff' && person.id === value);
    return { key, label, type, value, file: file ?? null, person: colleague?.person ?? null };
  });
}

async function buildProcesses(
  executor: Executor,
  actor: Actor,
  instances: repository.InstanceRecord[],
): Promise<Process[]> {
  const listIds = (type: 'file' | 'staff'): string[] =>
    instances.flatMap((instance) => listReferences(instance, type)).map(({ id }) => id);
  const files = await repository.listFiles(executor, listIds('file'));
  const namedStaff = await repository.listNamedStaff(executor, listIds('staff'));
  return instances.map((instance) => ({
    ...instance,
    answers: listAnswers(instance, files, namedStaff),
    allowedActions: listAllowedActions(actor, instance),
  }));
}

/** Has no access check. */
export async function loadProcesses(
  executor: Executor,
  actor: Actor,
  instanceIds: string[],
  today: string,
): Promise<Process[]> {
  const instances = await repository.listInstances(executor, instanceIds, today);
  return buildProcesses(executor, actor, instances);
}

/** Has no access check. */
export async function getInstance(
  executor: Executor,
  instanceId: string,
  today: string,
): Promise<repository.InstanceRecord> {
  const [instance] = await repository.listInstances(executor, [instanceId], today);
  return requireFound(instance, `Process ${instanceId}`);
}

async function getReadableInstance(
  { database, clock }: AppContext,
  actor: Actor,
  instanceId: string,
): Promise<repository.InstanceRecord> {
  const today = getToday(clock, actor);
  const instance = await getInstance(database, instanceId, today);
  requireReadAccess(actor, instance);
  return instance;
}

export async function getProcess(
  context: AppContext,
  actor: Actor,
  instanceId: string,
): Promise<Process> {
  const instance = await getReadableInstance(context, actor, instanceId);
  return getSingleRow(await buildProcesses(context.database, actor, [instance]));
}

export async function listProcesses(
  { database, clock }: AppContext,
  actor: Actor,
  query: ProcessQuery,
): Promise<Page<Process>> {
  const rows = await repository.listStartedInstanceKeys(database, actor.staffId, query);
  const { items, nextCursor } = buildPage(rows, query.limit, (row) => [row.createdAt, row.id]);
  const instanceIds = items.map(({ id }) => id);
  const today = getToday(clock, actor);
  return { items: await loadProcesses(database, actor, instanceIds, today), nextCursor };
}

export function countOpenProcesses({ database }: AppContext, actor: Actor): Promise<number> {
  return repository.countOpenInstances(database, { starterId: actor.staffId });
}

export async function openProcessFile(
  context: AppContext,
  actor: Actor,
  instanceId: string,
  fileId: string,
): Promise<Download> {
  const instance = await getReadableInstance(context, actor, instanceId);
  const reference = listReferences(instance, 'file').find(({ id }) => id === fileId);
  return openFile(context, requireFound(reference, `File ${fileId} of process ${instanceId}`).id);
}
