import { z } from 'zod';

import { createPageQuerySchema } from '../../core/pagination.ts';
import { personSchema } from '../../core/person.ts';
import {
  clockTimeSchema,
  createTextSchema,
  dateSchema,
  idempotencyKeySchema,
  idParamsSchema,
  instantInputSchema,
  instantSchema,
  jsonInstantSchema,
  searchSchema,
} from '../../core/schemas.ts';
import { taskPriorityEnum, taskStatusEnum } from '../../database/schema/task.ts';
import { storedFileSchema } from '../file/schemas.ts';

export const scopeSchema = z.enum(['mine', 'unit']).meta({ id: 'TaskScope' });
const statusSchema = z.enum(taskStatusEnum.enumValues).meta({ id: 'TaskStatus' });
const prioritySchema = z.enum(taskPriorityEnum.enumValues).meta({ id: 'TaskPriority' });
const dueFilterSchema = z
  .enum(['overdue', 'today', 'next_7_days', 'later'])
  .meta({ id: 'TaskDueFilter' });
const urgencySchema = z.enum([...dueFilterSchema.options, 'closed']).meta({ id: 'TaskUrgency' });
const actionSchema = z
  .enum([
    'edit',
    'delete',
    'cancel',
    'reopen',
    'change_status',
    'change_progress',
    'comment',
    'attach',
  ])
  .meta({ id: 'TaskAction' });

export const taskSchema = z
  .object({
    id: z.uuid(),
    title: z.string(),
    description: z.string(),
    assigneeStaffId: z.uuid().nullable(),
    assigneeUnitId: z.uuid().nullable(),
    assigneeName: z.string().describe('The name of the person or of the unit'),
    assigneeStaff: personSchema.nullable(),
    creatorId: z.uuid(),
    deadline: jsonInstantSchema,
    priority: prioritySchema,
    status: statusSchema,
    progress: z.int(),
    isOverdue: z.boolean(),
    urgency: urgencySchema,
    completedAt: jsonInstantSchema.nullable(),
    createdAt: jsonInstantSchema,
    updatedAt: jsonInstantSchema,
  })
  .meta({ id: 'Task' });

const attachmentSchema = storedFileSchema
  .extend({ path: z.string(), uploaderName: z.string(), isRemovable: z.boolean() })
  .meta({ id: 'TaskAttachment' });

export const taskDetailSchema = taskSchema
  .extend({
    creator: personSchema,
    isOnTime: z.boolean().nullable().describe('Null unless the task is done'),
    attachments: z.array(attachmentSchema),
    allowedActions: z.array(actionSchema),
  })
  .meta({ id: 'TaskDetail' });

const deadlineInputSchema = z
  .union([instantInputSchema, z.object({ date: dateSchema, time: clockTimeSchema })])
  .describe("An instant, or a date and clock time in the university's time zone");

const editableFieldsSchema = z.object({
  title: createTextSchema(200).min(1),
  description: createTextSchema(5000).optional(),
  assigneeStaffId: z.uuid().toLowerCase().nullish(),
  assigneeUnitId: z.uuid().toLowerCase().nullish(),
  deadline: deadlineInputSchema,
  priority: prioritySchema.optional(),
});

export const newTaskSchema = editableFieldsSchema.extend({
  copyPerMember: z
    .boolean()
    .optional()
    .describe('Creates a personal task for each member of assigneeUnitId and returns the first'),
  idempotencyKey: idempotencyKeySchema.optional(),
});

export const taskPatchSchema = editableFieldsSchema
  .extend({ status: statusSchema, progress: z.int().min(0).max(100) })
  .partial();

const commentBodySchema = createTextSchema(2000);
export const reopeningSchema = z.object({ comment: commentBodySchema.default('') });

/** Unlike an input, a stored deadline can lie just outside the supported years once in UTC. */
const cursorDeadlineSchema = z.iso
  .datetime()
  .regex(/^[12]/)
  .transform((instant) => new Date(instant));

export const taskQuerySchema = createPageQuerySchema(
  z.tuple([z.boolean(), cursorDeadlineSchema, z.uuid()]),
).extend({
  scope: scopeSchema.default('mine'),
  status: statusSchema.optional(),
  due: dueFilterSchema.optional(),
  assigneeId: z.uuid().optional().describe('A staff id or a unit id'),
  search: searchSchema.optional(),
  from: dateSchema.optional().describe('Due or completed on or after this date'),
  to: dateSchema.optional().describe('Due or completed on or before this date'),
});

export const commentSchema = z
  .object({
    id: z.uuid(),
    taskId: z.uuid(),
    authorId: z.uuid(),
    author: personSchema,
    body: z.string(),
    createdAt: instantSchema,
  })
  .meta({ id: 'TaskComment' });

export const newCommentSchema = z.object({
  body: commentBodySchema.min(1),
  idempotencyKey: idempotencyKeySchema.optional(),
});
export const commentQuerySchema = createPageQuerySchema(z.tuple([z.int()]));
export const attachmentParamsSchema = idParamsSchema.extend({ fileId: z.uuid() });

export type TaskScope = z.infer<typeof scopeSchema>;
export type DueFilter = z.infer<typeof dueFilterSchema>;
export type TaskAction = z.infer<typeof actionSchema>;
export type Task = z.infer<typeof taskSchema>;
export type TaskDetail = z.infer<typeof taskDetailSchema>;
export type NewTask = z.infer<typeof newTaskSchema>;
export type TaskPatch = z.infer<typeof taskPatchSchema>;
export type TaskQuery = z.infer<typeof taskQuerySchema>;
export type TaskComment = z.infer<typeof commentSchema>;
export type NewComment = z.infer<typeof newCommentSchema>;
export type CommentQuery = z.infer<typeof commentQuerySchema>;
