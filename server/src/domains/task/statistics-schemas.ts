import { z } from 'zod';

import { personSchema } from '../../core/person.ts';
import { dateSchema } from '../../core/schemas.ts';
import { scopeSchema, taskSchema } from './schemas.ts';

export const workloadQuerySchema = z.object({ scope: scopeSchema.default('mine') });

export const statisticsQuerySchema = workloadQuerySchema.extend({
  from: dateSchema.optional().describe('Default: 29 days before `to`'),
  to: dateSchema.optional().describe('Default: today'),
});

export const taskCountsSchema = z
  .object({
    totalCount: z.int().describe('Tasks due or completed in the period'),
    statusCounts: z.object({
      todo: z.int(),
      in_progress: z.int(),
      done: z.int(),
      cancelled: z.int(),
    }),
    overdueCount: z.int(),
    completedCount: z.int().describe('Tasks completed in the period'),
    onTimeCount: z.int(),
    onTimeRate: z.number().nullable().describe('onTimeCount / completedCount, from 0 to 1'),
  })
  .meta({ id: 'TaskCounts' });

export const statisticsSchema = taskCountsSchema
  .extend({
    from: dateSchema,
    to: dateSchema,
    members: z
      .array(taskCountsSchema.extend({ person: personSchema }).meta({ id: 'MemberTaskCounts' }))
      .describe('Empty for scope=mine'),
  })
  .meta({ id: 'TaskStatistics' });

export const workloadSchema = z
  .object({
    todoCount: z.int(),
    inProgressCount: z.int(),
    overdueCount: z.int(),
    days: z
      .array(z.object({ date: dateSchema, taskCount: z.int(), highPriorityCount: z.int() }))
      .describe('Open tasks by deadline, for 14 days from today'),
  })
  .meta({ id: 'TaskWorkload' });

export const taskSummarySchema = z
  .object({
    openCount: z.int(),
    overdueCount: z.int(),
    badgeCount: z.int().describe('Open tasks that are overdue or due today'),
    dueCount: z.int().describe('Open tasks that are overdue or due within 7 days'),
    dueTasks: z.array(taskSchema).describe('The first of those, by deadline'),
  })
  .meta({ id: 'TaskSummary' });

export type StatisticsQuery = z.infer<typeof statisticsQuerySchema>;
export type TaskCounts = z.infer<typeof taskCountsSchema>;
export type TaskStatistics = z.infer<typeof statisticsSchema>;
export type TaskWorkload = z.infer<typeof workloadSchema>;
export type TaskSummary = z.infer<typeof taskSummarySchema>;
