import { z } from 'zod';

import {
  clockTimeSchema,
  idempotencyKeySchema,
  instantInputSchema,
  jsonInstantSchema,
  monthSchema,
} from '../../core/schemas.ts';
import {
  attendanceFlags,
  attendanceStatusEnum,
  correctionStatuses,
  missingReasonEnum,
} from '../../database/schema/attendance.ts';
import { explanationIssues, halfDayPeriodEnum } from '../../database/schema/request.ts';
import { calendarDaySchema } from '../calendar/schemas.ts';
import { attendanceModeSchema } from '../unit/schemas.ts';

export const checkOutSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  idempotencyKey: idempotencyKeySchema,
  capturedAt: instantInputSchema.optional().describe('The device time; sent only when queued'),
  accuracyM: z.number().min(0).optional(),
  isMockLocation: z.boolean().optional(),
});

export const checkInSchema = checkOutSchema.extend({ isCameraDenied: z.boolean().optional() });

export const monthQuerySchema = z.object({ month: monthSchema });

const attendanceStatusSchema = z
  .enum(attendanceStatusEnum.enumValues)
  .meta({ id: 'AttendanceStatus' });

export const missingReasonSchema = z.enum(missingReasonEnum.enumValues);
export const correctionStatusSchema = z.enum(correctionStatuses);

const correctionSchema = z
  .object({ reason: z.string(), authorName: z.string(), createdAt: z.iso.datetime() })
  .meta({ id: 'AttendanceCorrection', description: 'Present when HR has set the status' });

export const attendanceRecordSchema = z
  .object({
    id: z.uuid(),
    staffId: z.uuid(),
    date: z.iso.date(),
    status: attendanceStatusSchema,
    missingReason: missingReasonSchema.nullable(),
    correction: correctionSchema.nullable(),
    flags: z.array(z.enum(attendanceFlags).meta({ id: 'AttendanceFlag' })),
    expectedStartTime: clockTimeSchema.nullable().describe('Null when the day was not required'),
    expectedEndTime: clockTimeSchema.nullable(),
    checkIn: jsonInstantSchema.nullable(),
    checkOut: jsonInstantSchema.nullable(),
    receivedAt: jsonInstantSchema.nullable().describe('When a queued check-in reached the server'),
    checkOutReceivedAt: jsonInstantSchema.nullable(),
    campusName: z.string().nullable().describe('The additional campus of the check-in'),
    inLat: z.number().nullable(),
    inLng: z.number().nullable(),
    photoPath: z.string().nullable().describe('The API path that serves the selfie'),
  })
  .meta({ id: 'AttendanceRecord' });

const campusSchema = z
  .object({
    name: z.string().nullable().describe("Null for the unit's own campus point"),
    lat: z.number(),
    lng: z.number(),
    radiusM: z.int(),
  })
  .meta({ id: 'Campus' });

export const halfDayPeriodSchema = z
  .enum(halfDayPeriodEnum.enumValues)
  .meta({ id: 'HalfDayPeriod' });
export const explanationIssueSchema = z.enum(explanationIssues).meta({ id: 'ExplanationIssue' });

export const explainableDaySchema = attendanceRecordSchema
  .extend({ suggestedIssue: explanationIssueSchema })
  .meta({ id: 'ExplainableDay' });

export const dayLeaveSchema = z
  .object({
    requestId: z.uuid(),
    leaveTypeName: z.string(),
    halfDayPeriod: halfDayPeriodSchema.nullable(),
    time: clockTimeSchema.nullable(),
  })
  .meta({ id: 'DayLeave', description: 'Approved leave or an approved permission' });

const attendanceDaySchema = calendarDaySchema
  .extend({
    leaves: z.array(dayLeaveSchema),
    explanation: z
      .object({ requestId: z.uuid(), status: z.enum(['pending', 'approved']) })
      .nullable(),
    addedWorkHours: z.number(),
    canExplain: z.boolean(),
  })
  .meta({ id: 'AttendanceDay' });

const dayClassSchema = z
  .object({
    course: z.string(),
    room: z.string(),
    startTime: clockTimeSchema,
    endTime: clockTimeSchema,
  })
  .meta({ id: 'DayClass' });

export const attendanceTodaySchema = calendarDaySchema
  .extend({
    lateThreshold: clockTimeSchema.nullable().describe('Null when the day is not required'),
    expectedEndTime: clockTimeSchema.nullable(),
    leaves: z.array(dayLeaveSchema),
    attendanceMode: attendanceModeSchema,
    firstClass: dayClassSchema.nullable().describe('The class that sets `lateThreshold`'),
    campuses: z.array(campusSchema).describe('Where the person may check in'),
    record: attendanceRecordSchema.nullable(),
  })
  .meta({ id: 'AttendanceToday' });

export const attendancePeriodSchema = z
  .object({
    items: z.array(attendanceRecordSchema),
    days: z.array(attendanceDaySchema),
    counts: z.object({
      present: z.int(),
      late: z.int(),
      missing: z.int(),
      leave: z.int(),
      holiday: z.int(),
    }),
  })
  .meta({ id: 'AttendancePeriod' });

export type CheckIn = z.infer<typeof checkInSchema>;
export type CheckOut = z.infer<typeof checkOutSchema>;
export type Campus = z.infer<typeof campusSchema>;
export type AttendanceRecord = z.infer<typeof attendanceRecordSchema>;
export type AttendanceToday = z.infer<typeof attendanceTodaySchema>;
export type AttendancePeriod = z.infer<typeof attendancePeriodSchema>;
export type AttendanceDay = z.infer<typeof attendanceDaySchema>;
export type DayLeave = z.infer<typeof dayLeaveSchema>;
export type ExplainableDay = z.infer<typeof explainableDaySchema>;
