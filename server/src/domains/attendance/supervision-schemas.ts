import { z } from 'zod';

import { personSchema } from '../../core/person.ts';
import {
  clockTimeSchema,
  createTextSchema,
  dateSchema,
  idParamsSchema,
} from '../../core/schemas.ts';
import { calendarDaySchema } from '../calendar/schemas.ts';
import {
  attendancePeriodSchema,
  attendanceRecordSchema,
  correctionStatusSchema,
  dayLeaveSchema,
  missingReasonSchema,
} from './schemas.ts';

export const unitTodayQuerySchema = z.object({
  unitId: z.uuid().optional().describe("Defaults to a unit that the caller heads, or HR's own"),
});

const presenceSchema = z
  .enum(['in', 'late', 'away', 'not_in', 'not_required'])
  .meta({ id: 'Presence' });

const memberTodaySchema = z
  .object({
    person: personSchema,
    presence: presenceSchema,
    lateThreshold: clockTimeSchema.nullable(),
    leaves: z.array(dayLeaveSchema),
    record: attendanceRecordSchema.nullable(),
  })
  .meta({ id: 'MemberToday' });

const upcomingLeaveSchema = dayLeaveSchema
  .extend({ person: personSchema, from: z.iso.date(), to: z.iso.date() })
  .meta({ id: 'UpcomingLeave' });

export const unitTodaySchema = calendarDaySchema
  .extend({
    unit: z.object({ id: z.uuid(), name: z.string() }),
    counts: z.object({
      in: z.int(),
      late: z.int(),
      away: z.int(),
      not_in: z.int(),
      not_required: z.int(),
    }),
    items: z.array(memberTodaySchema),
    upcomingDays: z.array(calendarDaySchema.extend({ awayCount: z.int() })),
    upcomingLeaves: z.array(upcomingLeaveSchema),
  })
  .meta({ id: 'UnitToday' });

export const staffAttendanceSchema = attendancePeriodSchema
  .extend({ person: personSchema, unitName: z.string(), correctableDates: z.array(z.iso.date()) })
  .meta({ id: 'StaffAttendance' });

export const staffDayParamsSchema = idParamsSchema.extend({ date: dateSchema });

export const correctionInputSchema = z.object({
  status: correctionStatusSchema.nullable().describe('Null removes the correction'),
  missingReason: missingReasonSchema.optional().describe('For `missing`; default `no_check_in`'),
  reason: createTextSchema(500).min(1),
});

export type Presence = z.infer<typeof presenceSchema>;
export type MemberToday = z.infer<typeof memberTodaySchema>;
export type UpcomingLeave = z.infer<typeof upcomingLeaveSchema>;
export type UnitToday = z.infer<typeof unitTodaySchema>;
export type StaffAttendance = z.infer<typeof staffAttendanceSchema>;
export type CorrectionInput = z.infer<typeof correctionInputSchema>;
