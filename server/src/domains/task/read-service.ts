import type { Actor } from '../../core/actor.ts';
import type { AppContext } from '../../core/context.ts';
import { requireFound } from '../../core/errors.ts';
import { buildPage, type Page } from '../../core/pagination.ts';
import type { SerializedList } from '../../core/serializer.ts';
import type { Executor } from '../../database/client.ts';
import { canRemoveAttachment, listAllowedActions, requireAccess } from './access.ts';
import { resolveScopeIds } from './assignee-service.ts';
import { listAttachments } from './attachment-repository.ts';
import { getDueBounds, getInstantRange } from './deadlines.ts';
import * as listRepository from './list-repository.ts';
import * as repository from './repository.ts';
import type { Task, TaskDetail, TaskQuery } from './schemas.ts';

/** Lists the open tasks, then the closed ones. */
export async function listTasks(
  { database, clock }: AppContext,
  actor: Actor,
  { scope, cursor, limit, from, to, ...filters }: TaskQuery,
): Promise<SerializedList<Page<Task>>> {
  const bounds = getDueBounds(clock.now(), actor.timeZone);
  const scopeIds = await resolveScopeIds(database, actor, scope);
  const period = getInstantRange({ from, to }, actor.timeZone);

  const rows: string[] = [];
  const startsWithOpenTasks = cursor?.[0] ?? true;
  for (const isOpen of startsWithOpenTasks ? [true, false] : [false]) {
    const rowCount = limit + 1 - rows.length;
    if (rowCount === 0) break;
    const options = { ...filters, scopeIds, bounds, period, isOpen, rowCount };
    const sectionCursor = isOpen === startsWithOpenTasks ? cursor : undefined;
    rows.push(...(await listRepository.listTasks(database, { ...options, cursor: sectionCursor })));
  }
  return buildPage(rows, limit, (json) => {
    const { urgency, deadline, id } = listRepository.parseTask(json);
    return [urgency !== 'closed', deadline, id];
  });
}

/** Has no access check. */
export async function getTaskRow(
  executor: Executor,
  id: string,
): Promise<repository.TaskDetailRow> {
  return requireFound(await repository.findTask(executor, id), `Task ${id}`);
}

export async function getReadableTask(
  executor: Executor,
  actor: Actor,
  id: string,
): Promise<repository.TaskDetailRow> {
  const task = await getTaskRow(executor, id);
  requireAccess(actor, task, 'reader');
  return task;
}

export async function buildTaskDetail(
  executor: Executor,
  actor: Actor,
  task: repository.TaskDetailRow,
  now: Date,
): Promise<TaskDetail> {
  const listedTask = await listRepository.findListedTask(
    executor,
    task.id,
    getDueBounds(now, actor.timeZone),
  );
  const attachments = await listAttachments(executor, task.id);
  return {
    ...requireFound(listedTask, `Task ${task.id}`),
    creator: task.creator,
    isOnTime: task.isOnTime,
    allowedActions: listAllowedActions(actor, task),
    attachments: attachments.map((file) => ({
      ...file,
      path: `/tasks/${task.id}/attachments/${file.id}`,
      isRemovable: canRemoveAttachment(actor, task, file.ownerId),
    })),
  };
}

export async function getTask(
  { database, clock }: AppContext,
  actor: Actor,
  id: string,
): Promise<TaskDetail> {
  return buildTaskDetail(database, actor, await getReadableTask(database, actor, id), clock.now());
}
