import { randomUUID } from 'node:crypto';

import type { Actor } from '../../core/actor.ts';
import type { AppContext } from '../../core/context.ts';
import { ApiError, requireFound } from '../../core/errors.ts';
import { createEntityOnce } from '../../database/idempotency.ts';
import type { NewTaskRow } from '../../database/schema/task.ts';
import { detachFile } from '../file/service.ts';
import { taskDeletedKind, taskReopenedKind } from '../notification/kinds/task.ts';
import { type AccessLevel, listAllowedActions, requireAccess } from './access.ts';
import { resolveAssignment, splitAssignmentByMember } from './assignee-service.ts';
import { listAttachments } from './attachment-repository.ts';
import { insertComment } from './comment-repository.ts';
import { resolveDeadline } from './deadlines.ts';
import {
  listResponsibleIds,
  notifyAssignment,
  notifyParticipants,
  notifyUpdate,
  type TaskWrite,
} from './notification-service.ts';
import { buildTaskDetail, getTaskRow } from './read-service.ts';
import * as repository from './repository.ts';
import type { NewTask, TaskDetail, TaskPatch } from './schemas.ts';
import { computeProgressState, computeReopenedState } from './status.ts';

/** Runs `applyChange` in a transaction that holds the task's lock, after the access check. */
export function runWithLockedTask<Result>(
  { database, clock }: AppContext,
  actor: Actor,
  id: string,
  level: AccessLevel,
  applyChange: (write: TaskWrite, task: repository.TaskDetailRow) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (transaction) => {
    const task = requireFound(await repository.lockTask(transaction, id), `Task ${id}`);
    requireAccess(actor, task, level);
    return applyChange({ transaction, actor, now: clock.now() }, task);
  });
}

async function insertNewTasks(write: TaskWrite, firstId: string, input: NewTask): Promise<void> {
  const { transaction, actor, now } = write;
  const assignment = await resolveAssignment(transaction, actor, input);
  const assignments = input.copyPerMember
    ? await splitAssignmentByMember(transaction, actor, assignment)
    : [assignment];
  const sharedValues = {
    title: input.title,
    description: input.description,
    priority: input.priority,
    deadline: resolveDeadline(input.deadline, actor.timeZone),
    creatorId: actor.staffId,
    createdAt: now,
    updatedAt: now,
  };
  const copies = assignments.map((values, index) => ({
    ...values,
    id: index === 0 ? firstId : randomUUID(),
  }));
  const rows = copies.map((copy) => ({ ...sharedValues, ...copy }));
  await repository.insertTasks(transaction, rows);

  const task = await getTaskRow(transaction, firstId);
  const deliveries = [];
  for (const copy of copies) {
    const recipientIds = await listResponsibleIds(transaction, { ...task, ...copy });
    deliveries.push({ refId: copy.id, recipientIds });
  }
  await notifyAssignment(write, task, deliveries);
}

export function createTask(
  { database, clock }: AppContext,
  actor: Actor,
  input: NewTask,
): Promise<TaskDetail> {
  const now = clock.now();
  return database.transaction(async (transaction) => {
    const id = await createEntityOnce(
      transaction,
      { staffId: actor.staffId, operation: 'createTask', idempotencyKey: input.idempotencyKey },
      (firstId) => insertNewTasks({ transaction, actor, now }, firstId, input),
    );
    return buildTaskDetail(transaction, actor, await getTaskRow(transaction, id), now);
  });
}

async function saveTask(
  { transaction, now }: TaskWrite,
  id: string,
  values: Partial<NewTaskRow>,
): Promise<repository.TaskDetailRow> {
  await repository.updateTask(transaction, id, { ...values, updatedAt: now });
  return getTaskRow(transaction, id);
}

/** Changes only the fields in `patch`, so concurrent changes to different fields are all kept. */
export function updateTask(
  context: AppContext,
  actor: Actor,
  id: string,
  patch: TaskPatch,
): Promise<TaskDetail> {
  const { status, progress, ...edits } = patch;
  const level = Object.keys(edits).length > 0 || status === 'cancelled' ? 'editor' : 'contributor';
  return runWithLockedTask(context, actor, id, level, async (write, previous) => {
    const { transaction, now } = write;
    if (status && !listAllowedActions(actor, previous).includes('change_status')) {
      throw new ApiError('task_closed', `Task ${id} is cancelled; only an editor can reopen it`);
    }
    const isReassigned = (['assigneeStaffId', 'assigneeUnitId'] as const).some(
      (field) => edits[field] !== undefined && edits[field] !== previous[field],
    );
    const assignment = isReassigned
      ? await resolveAssignment(transaction, actor, edits, previous.senderUnitIds)
      : undefined;
    const task = await saveTask(write, id, {
      ...edits,
      ...assignment,
      ...computeProgressState(previous, { status, progress }, now),
      deadline: edits.deadline && resolveDeadline(edits.deadline, actor.timeZone),
    });
    await notifyUpdate(write, previous, task);
    return buildTaskDetail(transaction, actor, task, now);
  });
}

export function reopenTask(
  context: AppContext,
  actor: Actor,
  id: string,
  comment: string,
): Promise<TaskDetail> {
  return runWithLockedTask(context, actor, id, 'editor', async (write, previous) => {
    const { transaction, now } = write;
    const task = await saveTask(write, id, computeReopenedState(previous, now));
    if (comment) {
      const values = { taskId: id, authorId: actor.staffId, body: comment, createdAt: now };
      await insertComment(transaction, values);
    }
    await notifyParticipants(write, task, taskReopenedKind, { comment });
    return buildTaskDetail(transaction, actor, task, now);
  });
}

export function deleteTask(context: AppContext, actor: Actor, id: string): Promise<void> {
  return runWithLockedTask(context, actor, id, 'editor', async (write, task) => {
    const { transaction } = write;
    await notifyParticipants(write, task, taskDeletedKind, {});
    const attachments = await listAttachments(transaction, id);
    for (const file of attachments) await detachFile(transaction, file.id);
    await repository.deleteTask(transaction, id);
  });
}
