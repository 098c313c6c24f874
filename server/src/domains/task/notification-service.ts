import type { Actor } from '../../core/actor.ts';
import type { Executor } from '../../database/client.ts';
import type { NotificationKind } from '../notification/kinds/definition.ts';
import * as kinds from '../notification/kinds/task.ts';
import { notifyStaff, refreshStaffScreens } from '../notification/service.ts';
import { listAssignedStaffIds } from './assignee-service.ts';
import { hasCommented } from './comment-repository.ts';
import type { TaskDetailRow } from './repository.ts';

const EDITED_FIELDS: kinds.EditedTaskField[] = ['title', 'description', 'deadline', 'priority'];

/** Who writes to a task, when, and in which transaction. */
export interface TaskWrite {
  transaction: Executor;
  actor: Actor;
  now: Date;
}

/** A unit's task also concerns its head, who may be a member of another unit. */
export async function listResponsibleIds(
  executor: Executor,
  task: TaskDetailRow,
): Promise<string[]> {
  const staffIds = await listAssignedStaffIds(executor, task);
  return task.assigneeUnitId && task.headStaffId ? [...staffIds, task.headStaffId] : staffIds;
}

function sendNotification<Parameters>(
  { transaction, actor, now }: TaskWrite,
  task: TaskDetailRow,
  recipientIds: string[],
  kind: NotificationKind<NoInfer<Parameters> & kinds.TaskEventParameters>,
  parameters: Parameters,
): Promise<void> {
  return notifyStaff(transaction, kind, [
    {
      senderId: actor.staffId,
      recipientIds,
      refId: task.id,
      parameters: { ...parameters, taskTitle: task.title, senderName: actor.fullName },
      createdAt: now,
    },
  ]);
}

/** Notifies the assignees, the creator, and the unit's head once they have commented. */
export async function notifyParticipants<Parameters>(
  write: TaskWrite,
  task: TaskDetailRow,
  kind: NotificationKind<NoInfer<Parameters> & kinds.TaskEventParameters>,
  parameters: Parameters,
): Promise<void> {
  const { transaction } = write;
  const { headStaffId } = task;
  const recipientIds = [task.creatorId, ...(await listResponsibleIds(transaction, task))];
  if (headStaffId && !recipientIds.includes(headStaffId)) {
    if (await hasCommented(transaction, task.id, headStaffId)) recipientIds.push(headStaffId);
    else await refreshStaffScreens(transaction, [headStaffId]);
  }
  await sendNotification(write, task, recipientIds, kind, parameters);
}

/** `deliveries` holds one entry for `task`, or one for each of its copies. */
export function notifyAssignment(
  { transaction, actor, now }: TaskWrite,
  task: TaskDetailRow,
  deliveries: { refId: string; recipientIds: string[] }[],
): Promise<void> {
  const event = {
    senderId: actor.staffId,
    createdAt: now,
    parameters: {
      taskTitle: task.title,
      senderName: actor.fullName,
      deadline: task.deadline.toISOString(),
      isUnitTask: task.assigneeUnitId !== null,
    },
  };
  const events = deliveries.map((delivery) => ({ ...event, ...delivery }));
  return notifyStaff(transaction, kinds.taskAssignedKind, events);
}

async function notifyReassignment(
  write: TaskWrite,
  previous: TaskDetailRow,
  task: TaskDetailRow,
): Promise<void> {
  const recipientIds = await listResponsibleIds(write.transaction, task);
  const previousIds = await listResponsibleIds(write.transaction, previous);
  const otherIds = [task.creatorId, ...previousIds].filter((id) => !recipientIds.includes(id));
  await notifyAssignment(write, task, [{ refId: task.id, recipientIds }]);
  await sendNotification(write, task, otherIds, kinds.taskReassignedKind, {
    assigneeName: task.assigneeName,
  });
}

/** Sends each person one notification, about the most significant difference. */
export async function notifyUpdate(
  write: TaskWrite,
  previous: TaskDetailRow,
  task: TaskDetailRow,
): Promise<void> {
  const { status, progress } = task;
  const fields = EDITED_FIELDS.filter((name) => task[name].valueOf() !== previous[name].valueOf());
  if (task.assigneeId !== previous.assigneeId) {
    await notifyReassignment(write, previous, task);
  } else if (fields.length > 0) {
    const deadline = task.deadline.toISOString();
    await notifyParticipants(write, task, kinds.taskEditedKind, { fields, deadline });
  } else if (progress !== previous.progress && status === 'in_progress' && previous.isOpen) {
    await notifyParticipants(write, task, kinds.taskProgressChangedKind, { progress });
  } else if (status !== previous.status) {
    await notifyParticipants(write, task, kinds.taskStatusChangedKind, { status });
  }
}
