import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { timestampWithZone } from '../columns.ts';
import { files } from './file.ts';
import { staff, units } from './staff.ts';

export const taskPriorityEnum = pgEnum('task_priority', ['low', 'normal', 'high']);
export const taskStatusEnum = pgEnum('task_status', ['todo', 'in_progress', 'done', 'cancelled']);

export const tasks = pgTable(
  'tasks',
  {
    id: uuid().primaryKey().defaultRandom(),
    title: text().notNull(),
    description: text().notNull().default(''),
    assigneeStaffId: uuid().references(() => staff.id),
    assigneeUnitId: uuid().references(() => units.id),
    creatorId: uuid()
      .notNull()
      .references(() => staff.id),
    /** The units whose heads sent the task to another unit. It stays in their lists. */
    senderUnitIds: uuid().array().notNull().default([]),
    deadline: timestampWithZone().notNull(),
    priority: taskPriorityEnum().notNull().default('normal'),
    status: taskStatusEnum().notNull().default('todo'),
    progress: integer().notNull().default(0),
    /** Restored when a done task is reopened. */
    progressBeforeDone: integer().notNull().default(0),
    completedAt: timestampWithZone(),
    createdAt: timestampWithZone().notNull(),
    updatedAt: timestampWithZone().notNull(),

    // Generated, so that one index orders the tasks of a person and of a unit.
    assigneeId: uuid()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(assignee_staff_id, assignee_unit_id)`),
    isOpen: boolean()
      .notNull()
      .generatedAlwaysAs(sql`status in ('todo', 'in_progress')`),
  },
  (table) => [
    check(
      'tasks_single_assignee',
      sql`num_nonnulls(${table.assigneeStaffId}, ${table.assigneeUnitId}) = 1`,
    ),
    check('tasks_progress_range', sql`${table.progress} between 0 and 100`),
    check('tasks_completion', sql`(${table.status} = 'done') = (${table.completedAt} is not null)`),
    index('tasks_list_index').on(table.assigneeId, table.isOpen, table.deadline, table.id),
    index('tasks_completion_index').on(table.assigneeId, table.completedAt),
    index('tasks_sender_index').using('gin', table.senderUnitIds),
  ],
);

export const taskComments = pgTable(
  'task_comments',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Orders the comments, also among rows with the same `createdAt`. */
    sequenceNumber: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    taskId: uuid()
      .notNull()
      .references(() => tasks.id, { onDelete: 'cascade' }),
    authorId: uuid()
      .notNull()
      .references(() => staff.id),
    body: text().notNull(),
    createdAt: timestampWithZone().notNull(),
  },
  (table) => [index('task_comments_task_index').on(table.taskId, table.sequenceNumber)],
);

export const taskAttachments = pgTable(
  'task_attachments',
  {
    taskId: uuid()
      .notNull()
      .references(() => tasks.id, { onDelete: 'cascade' }),
    fileId: uuid()
      .notNull()
      .references(() => files.id),
  },
  (table) => [
    primaryKey({ columns: [table.taskId, table.fileId] }),
    index('task_attachments_file_index').on(table.fileId),
  ],
);

export type TaskPriority = (typeof taskPriorityEnum.enumValues)[number];
export type TaskStatus = (typeof taskStatusEnum.enumValues)[number];
export type TaskRow = typeof tasks.$inferSelect;
export type NewTaskRow = typeof tasks.$inferInsert;
export type NewTaskCommentRow = typeof taskComments.$inferInsert;
