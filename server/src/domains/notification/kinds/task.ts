import { z } from 'zod';

import type { Language } from '../../../core/language.ts';
import { type TaskStatus, taskStatusEnum } from '../../../database/schema/task.ts';
import {
  defineNotificationKind,
  formatDateTime,
  type NotificationKind,
  type Reader,
} from './definition.ts';

const editedFieldSchema = z.enum(['title', 'description', 'deadline', 'priority']);
export type EditedTaskField = z.infer<typeof editedFieldSchema>;

const FIELD_LABELS: Record<Language, Record<EditedTaskField, string>> = {
  en: { title: 'title', description: 'description', deadline: 'deadline', priority: 'priority' },
  vi: { title: 'tiêu đề', description: 'mô tả', deadline: 'hạn chót', priority: 'mức ưu tiên' },
};

const STATUS_LABELS: Record<Language, Record<TaskStatus, string>> = {
  en: { todo: 'To do', in_progress: 'In progress', done: 'Done', cancelled: 'Cancelled' },
  vi: { todo: 'Cần làm', in_progress: 'Đang làm', done: 'Hoàn thành', cancelled: 'Đã hủy' },
};

const baseSchema = z.object({ taskTitle: z.string(), senderName: z.string() });
export type TaskEventParameters = z.infer<typeof baseSchema>;

interface TaskKindDefinition<Parameters> {
  name: string;
  isMailed?: boolean;
  parametersSchema: z.ZodType<Parameters>;
  /** Precedes the task's title. */
  titlePrefix: Record<Language, string>;
  renderBodies: (parameters: Parameters, reader: Reader) => Record<Language, string>;
}

function defineTaskKind<Parameters extends TaskEventParameters>({
  name,
  isMailed = false,
  parametersSchema,
  titlePrefix,
  renderBodies,
}: TaskKindDefinition<Parameters>): NotificationKind<Parameters> {
  return defineNotificationKind({
    name,
    refType: 'task',
    isMailed,
    parametersSchema,
    renderText: (parameters, reader) => ({
      title: `${titlePrefix[reader.language]}: ${parameters.taskTitle}`,
      body: renderBodies(parameters, reader)[reader.language],
    }),
  });
}

export const taskAssignedKind = defineTaskKind({
  name: 'task_assigned',
  isMailed: true,
  parametersSchema: baseSchema.extend({ deadline: z.string(), isUnitTask: z.boolean() }),
  titlePrefix: { en: 'New task', vi: 'Công việc mới' },
  renderBodies: ({ senderName, deadline, isUnitTask }, reader) => ({
    en: `${senderName} assigned it to ${isUnitTask ? 'your unit' : 'you'} · Due ${formatDateTime(deadline, reader)}`,
    vi: `${senderName} giao cho ${isUnitTask ? 'đơn vị của bạn' : 'bạn'} · Hạn ${formatDateTime(deadline, reader)}`,
  }),
});

export const taskReassignedKind = defineTaskKind({
  name: 'task_reassigned',
  parametersSchema: baseSchema.extend({ assigneeName: z.string() }),
  titlePrefix: { en: 'Task reassigned', vi: 'Công việc được giao lại' },
  renderBodies: ({ senderName, assigneeName }) => ({
    en: `${senderName} assigned it to ${assigneeName}`,
    vi: `${senderName} đã giao cho ${assigneeName}`,
  }),
});

export const taskEditedKind = defineTaskKind({
  name: 'task_edited',
  parametersSchema: baseSchema.extend({ fields: z.array(editedFieldSchema), deadline: z.string() }),
  titlePrefix: { en: 'Task changed', vi: 'Công việc thay đổi' },
  renderBodies: ({ senderName, fields, deadline }, reader) => {
    const fieldList = fields.map((field) => FIELD_LABELS[reader.language][field]).join(', ');
    return {
      en: `${senderName} changed the ${fieldList} · Due ${formatDateTime(deadline, reader)}`,
      vi: `${senderName} đã sửa ${fieldList} · Hạn ${formatDateTime(deadline, reader)}`,
    };
  },
});

export const taskStatusChangedKind = defineTaskKind({
  name: 'task_status_changed',
  parametersSchema: baseSchema.extend({ status: z.enum(taskStatusEnum.enumValues) }),
  titlePrefix: { en: 'Task status', vi: 'Trạng thái công việc' },
  renderBodies: ({ senderName, status }) => ({
    en: `${senderName} marked it “${STATUS_LABELS.en[status]}”`,
    vi: `${senderName} đã chuyển sang “${STATUS_LABELS.vi[status]}”`,
  }),
});

export const taskProgressChangedKind = defineTaskKind({
  name: 'task_progress_changed',
  parametersSchema: baseSchema.extend({ progress: z.int() }),
  titlePrefix: { en: 'Task progress', vi: 'Tiến độ công việc' },
  renderBodies: ({ senderName, progress }) => ({
    en: `${senderName} set the progress to ${progress}%`,
    vi: `${senderName} đã cập nhật tiến độ thành ${progress}%`,
  }),
});

export const taskReopenedKind = defineTaskKind({
  name: 'task_reopened',
  isMailed: true,
  parametersSchema: baseSchema.extend({ comment: z.string() }),
  titlePrefix: { en: 'Task reopened', vi: 'Công việc được mở lại' },
  renderBodies: ({ senderName, comment }) => ({
    en: comment ? `${senderName}: ${comment}` : `${senderName} reopened it`,
    vi: comment ? `${senderName}: ${comment}` : `${senderName} đã mở lại công việc`,
  }),
});

export const taskCommentedKind = defineTaskKind({
  name: 'task_commented',
  parametersSchema: baseSchema.extend({ comment: z.string() }),
  titlePrefix: { en: 'New comment', vi: 'Bình luận mới' },
  renderBodies: ({ senderName, comment }) => ({
    en: `${senderName}: ${comment}`,
    vi: `${senderName}: ${comment}`,
  }),
});

export const taskAttachmentChangedKind = defineTaskKind({
  name: 'task_attachment_changed',
  parametersSchema: baseSchema.extend({ fileName: z.string(), isRemoved: z.boolean() }),
  titlePrefix: { en: 'Task files', vi: 'Tệp của công việc' },
  renderBodies: ({ senderName, fileName, isRemoved }) => ({
    en: `${senderName} ${isRemoved ? 'removed' : 'attached'} ${fileName}`,
    vi: `${senderName} đã ${isRemoved ? 'gỡ' : 'đính kèm'} ${fileName}`,
  }),
});

export const taskDeletedKind = defineTaskKind({
  name: 'task_deleted',
  parametersSchema: baseSchema,
  titlePrefix: { en: 'Task deleted', vi: 'Công việc đã bị xóa' },
  renderBodies: ({ senderName }) => ({
    en: `${senderName} deleted it`,
    vi: `${senderName} đã xóa công việc này`,
  }),
});

export const taskNotificationKinds: NotificationKind[] = [
  taskAssignedKind,
  taskReassignedKind,
  taskEditedKind,
  taskStatusChangedKind,
  taskProgressChangedKind,
  taskReopenedKind,
  taskCommentedKind,
  taskAttachmentChangedKind,
  taskDeletedKind,
];
