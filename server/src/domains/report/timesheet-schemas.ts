import { z } from 'zod';

import { createPageQuerySchema } from '../../core/pagination.ts';
import { personSchema } from '../../core/person.ts';
import { createTextSchema, monthSchema, searchSchema } from '../../core/schemas.ts';

export const timesheetQuerySchema = z.object({
  month: monthSchema,
  unitId: z.uuid().optional().describe('Omitted for the whole university'),
});

export const timesheetListQuerySchema = timesheetQuerySchema.extend({
  ...createPageQuerySchema(z.tuple([createTextSchema(1000), z.uuid()])).shape,
  search: searchSchema.optional(),
  filter: z
    .enum(['all', 'open'])
    .default('all')
    .describe('`open` keeps the staff who have an unexplained day or a pending request'),
});

const dayOutcomeSchema = z
  .enum(['present', 'late', 'absent', 'incomplete', 'leave', 'holiday'])
  .meta({
    id: 'DayOutcome',
    description: 'The attendance status, with `missing` split into `absent` and `incomplete`',
  });

const openCountsSchema = z.object({
  unexplainedDayCount: z.int().describe('Late or missing, without an explanation or a correction'),
  pendingRequestCount: z.int().describe('Of the requests that concern a date in the month'),
});

export const timesheetSummarySchema = openCountsSchema
  .extend({
    staffCount: z.int(),
    openStaffCount: z.int().describe('Staff with an unexplained day or a pending request'),
  })
  .meta({ id: 'TimesheetSummary' });

export const timesheetEntrySchema = personSchema
  .extend({
    ...openCountsSchema.shape,
    staffCode: z.string(),
    unitName: z.string(),
    outcomes: z.array(dayOutcomeSchema.nullable()).describe('One per date of the month'),
    requiredDays: z.number().describe('workedDays + absentDays + incompleteDays'),
    workedDays: z.number(),
    absentDays: z.number(),
    incompleteDays: z.number(),
    lateCount: z.int(),
    extraDays: z.number().describe('Attended although not required'),
    leaves: z.array(
      z.object({ leaveType: z.string(), leaveTypeName: z.string(), dayCount: z.number() }),
    ),
    addedHours: z.number(),
    overtimeHours: z.object({ working: z.number(), rest: z.number(), holiday: z.number() }),
    teachingHours: z.number().describe('Clock hours of the sessions that were held'),
  })
  .meta({ id: 'TimesheetEntry' });

export type TimesheetQuery = z.infer<typeof timesheetQuerySchema>;
export type TimesheetListQuery = z.infer<typeof timesheetListQuerySchema>;
export type DayOutcome = z.infer<typeof dayOutcomeSchema>;
export type TimesheetSummary = z.infer<typeof timesheetSummarySchema>;
export type TimesheetEntry = z.infer<typeof timesheetEntrySchema>;
