import { z } from 'zod';

import { personSchema } from '../../core/person.ts';
import { dateSchema, instantSchema } from '../../core/schemas.ts';
import { makeUpStatusEnum } from '../../database/schema/teaching.ts';
import { calendarDaySchema } from '../calendar/schemas.ts';

const sessionStatusSchema = z
  .enum(['scheduled', 'cancelled', 'held', 'on_leave', 'no_check_in', 'marked_not_held'])
  .meta({
    id: 'TeachingSessionStatus',
    description: 'The last three are the reasons why an ended session was not held',
  });

export const sessionBriefSchema = z
  .object({
    id: z.uuid(),
    course: z.string(),
    sectionCode: z.string().nullable(),
    room: z.string().describe('Empty until a room is assigned'),
    startsAt: instantSchema,
    endsAt: instantSchema,
  })
  .meta({ id: 'TeachingSessionBrief' });

export const sessionSlotSchema = sessionBriefSchema
  .pick({ room: true, startsAt: true, endsAt: true })
  .extend({ lecturer: personSchema })
  .meta({ id: 'SessionSlot' });

const linkedSessionSchema = sessionSlotSchema
  .extend({ id: z.uuid() })
  .meta({ id: 'LinkedSession' });

export const coveredSessionSchema = sessionBriefSchema
  .extend({
    staffId: z.uuid(),
    makeUpStatus: z
      .enum(makeUpStatusEnum.enumValues)
      .nullable()
      .describe('`pending` once leave cancels the session; `scheduled` once it has a replacement'),
    replacement: linkedSessionSchema.nullable(),
  })
  .meta({ id: 'CoveredSession' });

const teachingSessionSchema = coveredSessionSchema
  .extend({
    original: linkedSessionSchema.nullable().describe('The session that this one replaces'),
    semesterId: z.uuid(),
    status: sessionStatusSchema,
    held: z.boolean(),
    pendingRequestId: z.uuid().nullable().describe('The class change that awaits a decision'),
  })
  .meta({ id: 'TeachingSession' });

const allowedChangesSchema = z
  .array(z.enum(['move', 'make_up', 'substitute']).meta({ id: 'ClassChangeType' }))
  .describe('The class changes that the reader may request');

export const workloadSessionSchema = teachingSessionSchema
  .extend({ allowedChanges: allowedChangesSchema })
  .meta({ id: 'WorkloadSession' });

export const timetableEntrySchema = teachingSessionSchema
  .extend({ lecturer: personSchema })
  .meta({ id: 'TimetableEntry' });

export const sessionDetailSchema = timetableEntrySchema
  .extend({
    semesterName: z.string(),
    semesterEnd: z.iso.date(),
    heldOverride: z.boolean().nullable(),
    followingCount: z.int().describe('The number of later sessions in the same series'),
    allowedActions: z.array(z.enum(['override_held', 'edit'])),
    allowedChanges: allowedChangesSchema,
  })
  .meta({ id: 'TeachingSessionDetail' });

export const scheduleQuerySchema = z.object({
  week: dateSchema.optional().describe('Any date in the week; defaults to today'),
});

export const scheduleSchema = z
  .object({
    items: z.array(teachingSessionSchema),
    days: z.array(calendarDaySchema).describe('Monday to Sunday'),
    weekNumber: z
      .int()
      .nullable()
      .describe('Counted from the start of the semester; null between semesters'),
    pendingMakeUpCount: z.int(),
    nextSessionDate: z.iso.date().nullable().describe('The first teaching date after this week'),
  })
  .meta({ id: 'Schedule' });

export const teachingSummarySchema = z
  .object({
    nextSession: sessionBriefSchema
      .nullable()
      .describe('The session in progress, or else the next one'),
    todaySessionCount: z.int(),
    weekSessionCount: z.int(),
    pendingMakeUpCount: z.int(),
  })
  .meta({ id: 'TeachingSummary' });

export const courseLoadSchema = z
  .object({
    course: z.string(),
    plannedHours: z.number(),
    doneHours: z.number(),
    sessionCount: z.int(),
    heldCount: z.int(),
    upcomingCount: z.int(),
  })
  .meta({ id: 'CourseLoad' });

export type SessionStatus = z.infer<typeof sessionStatusSchema>;
export type LinkedSession = z.infer<typeof linkedSessionSchema>;
export type CoveredSession = z.infer<typeof coveredSessionSchema>;
export type TeachingSession = z.infer<typeof teachingSessionSchema>;
export type WorkloadSession = z.infer<typeof workloadSessionSchema>;
export type ClassChangeType = WorkloadSession['allowedChanges'][number];
export type TimetableEntry = z.infer<typeof timetableEntrySchema>;
export type SessionDetail = z.infer<typeof sessionDetailSchema>;
export type Schedule = z.infer<typeof scheduleSchema>;
export type TeachingSummary = z.infer<typeof teachingSummarySchema>;
export type CourseLoad = z.infer<typeof courseLoadSchema>;
