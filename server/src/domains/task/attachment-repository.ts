import { and, eq, getTableColumns } from 'drizzle-orm';

import type { Executor } from '../../database/client.ts';
import { type FileRow, files } from '../../database/schema/file.ts';
import { staff } from '../../database/schema/staff.ts';
import { taskAttachments } from '../../database/schema/task.ts';

export type AttachmentRow = FileRow & { uploaderName: string };

export function listAttachments(executor: Executor, taskId: string): Promise<AttachmentRow[]> {
  return executor
    .select({ ...getTableColumns(files), uploaderName: staff.fullName })
    .from(taskAttachments)
    .innerJoin(files, eq(files.id, taskAttachments.fileId))
    .innerJoin(staff, eq(staff.id, files.ownerId))
    .where(eq(taskAttachments.taskId, taskId))
    .orderBy(files.uploadedAt, files.id);
}

export async function insertAttachment(
  executor: Executor,
  taskId: string,
  fileId: string,
): Promise<void> {
  await executor.insert(taskAttachments).values({ taskId, fileId });
}

export async function deleteAttachment(
  executor: Executor,
  taskId: string,
  fileId: string,
): Promise<void> {
  await executor
    .delete(taskAttachments)
    .where(and(eq(taskAttachments.taskId, taskId), eq(taskAttachments.fileId, fileId)));
}
