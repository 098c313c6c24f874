import type { Actor } from '../../core/actor.ts';
import type { AppContext } from '../../core/context.ts';
import { ApiError, requireFound } from '../../core/errors.ts';
import type { Executor } from '../../database/client.ts';
import { attachFile, detachFile, openFile } from '../file/service.ts';
import type { Download } from '../file/transfer.ts';
import { taskAttachmentChangedKind } from '../notification/kinds/task.ts';
import { canRemoveAttachment } from './access.ts';
import * as repository from './attachment-repository.ts';
import { notifyParticipants } from './notification-service.ts';
import { buildTaskDetail, getReadableTask } from './read-service.ts';
import type { TaskDetail } from './schemas.ts';
import { runWithLockedTask } from './write-service.ts';

const MAX_ATTACHMENT_COUNT = 100;

async function getAttachment(
  executor: Executor,
  taskId: string,
  fileId: string,
): Promise<repository.AttachmentRow> {
  const attachments = await repository.listAttachments(executor, taskId);
  const attachment = attachments.find(({ id }) => id === fileId);
  return requireFound(attachment, `Attachment ${fileId} of task ${taskId}`);
}

/** Attaching the same file again changes nothing, so a retry is safe. */
export function addAttachment(
  context: AppContext,
  actor: Actor,
  taskId: string,
  fileId: string,
): Promise<TaskDetail> {
  return runWithLockedTask(context, actor, taskId, 'contributor', async (write, task) => {
    const { transaction, now } = write;
    const attachments = await repository.listAttachments(transaction, taskId);
    if (!attachments.some(({ id }) => id === fileId.toLowerCase())) {
      if (attachments.length >= MAX_ATTACHMENT_COUNT) {
        const limit = MAX_ATTACHMENT_COUNT;
        throw new ApiError('task_attachment_limit', `Task ${taskId} has ${limit} files`, { limit });
      }
      const file = await attachFile(transaction, actor, fileId);
      await repository.insertAttachment(transaction, taskId, fileId);
      const parameters = { fileName: file.name, isRemoved: false };
      await notifyParticipants(write, task, taskAttachmentChangedKind, parameters);
    }
    return buildTaskDetail(transaction, actor, task, now);
  });
}

export function removeAttachment(
  context: AppContext,
  actor: Actor,
  taskId: string,
  fileId: string,
): Promise<void> {
  return runWithLockedTask(context, actor, taskId, 'contributor', async (write, task) => {
    const { transaction } = write;
    const file = await getAttachment(transaction, taskId, fileId);
    if (!canRemoveAttachment(actor, task, file.ownerId)) {
      throw new ApiError('forbidden', `Only its uploader or an editor can remove file ${fileId}`);
    }
    await repository.deleteAttachment(transaction, taskId, fileId);
    await detachFile(transaction, fileId);
    const parameters = { fileName: file.name, isRemoved: true };
    await notifyParticipants(write, task, taskAttachmentChangedKind, parameters);
  });
}

export async function openAttachment(
  context: AppContext,
  actor: Actor,
  taskId: string,
  fileId: string,
): Promise<Download> {
  await getReadableTask(context.database, actor, taskId);
  const file = await getAttachment(context.database, taskId, fileId);
  return openFile(context, file.id);
}
