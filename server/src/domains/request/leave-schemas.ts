import { z } from 'zod';

import { personSchema } from '../../core/person.ts';
import { clockTimeSchema, createTextSchema, dateSchema } from '../../core/schemas.ts';
import { halfDayPeriodSchema } from '../attendance/schemas.ts';
import { coveredSessionSchema } from '../teaching/schedule-schemas.ts';
import { leaveCategorySchema } from './leave-type-schemas.ts';

export const reasonSchema = createTextSchema(2000);

export const leavePayloadSchema = z.object({
  leaveType: createTextSchema(40).min(1).describe("A leave type's code"),
  from: dateSchema,
  to: dateSchema,
  halfDay: z.boolean().default(false),
  halfDayPeriod: halfDayPeriodSchema.nullable().default(null),
  time: clockTimeSchema.nullable().default(null).describe('For arriving late and leaving early'),
  reason: reasonSchema.default(''),
});

export const leavePreviewQuerySchema = leavePayloadSchema
  .pick({ leaveType: true, from: true, to: true })
  .extend({ halfDayPeriod: halfDayPeriodSchema.optional(), time: clockTimeSchema.optional() });

export const balanceQuerySchema = z.object({
  year: z.coerce.number().int().min(1900).max(2099).optional().describe('Default: this year'),
});

export const leaveBalanceSchema = z
  .object({
    leaveType: z.string(),
    leaveTypeName: z.string(),
    year: z.int(),
    allowanceDays: z.number().nullable().describe('Includes adjustmentDays'),
    adjustmentDays: z.number().describe("The sum of HR's adjustments"),
    usedDays: z.number(),
    pendingDays: z.number(),
    remainingDays: z.number().nullable().describe('allowanceDays minus usedDays'),
  })
  .meta({ id: 'LeaveBalance' });

const balanceProjectionSchema = z
  .object({
    year: z.int(),
    allowanceDays: z.number(),
    usedDays: z.number(),
    pendingDays: z.number().describe('The days of the other pending requests'),
    requestedDays: z.number(),
    projectedDays: z.number().describe('The days that remain if every request is approved'),
    exceededDays: z.number(),
  })
  .meta({ id: 'BalanceProjection' });

export const leavePreviewSchema = z
  .object({
    workingDayCount: z.number().describe('0 for arriving late and leaving early'),
    coveredSessionCount: z.int().describe('The number of classes that the leave covers'),
    coveredSessions: z.array(coveredSessionSchema).describe('The earliest of those classes'),
    balances: z
      .array(balanceProjectionSchema)
      .describe('One per year, for a type with an allowance, until the request is closed'),
  })
  .meta({ id: 'LeavePreview' });

const colleagueAbsenceSchema = z
  .object({
    id: z.uuid(),
    person: personSchema,
    from: z.iso.date(),
    to: z.iso.date(),
    isApproved: z.boolean(),
  })
  .meta({ id: 'ColleagueAbsence' });

const leaveCancellationSchema = z
  .object({
    requestId: z.uuid(),
    status: z.enum(['pending', 'approved']),
    from: z.iso.date(),
    to: z.iso.date(),
  })
  .meta({ id: 'LeaveCancellation' });

export const leaveDetailsSchema = z.object({
  ...leavePreviewSchema.shape,
  leaveTypeName: z.string(),
  leaveCategory: leaveCategorySchema,
  colleagueAbsences: z
    .array(colleagueAbsenceSchema)
    .nullable()
    .describe('Overlapping leave in the unit; null unless the reader may decide'),
  cancellations: z.array(leaveCancellationSchema).describe('Ascending by `from`'),
  cancellableRange: z
    .object({ from: z.iso.date(), to: z.iso.date() })
    .nullable()
    .describe('The dates that the reader may ask to cancel'),
});

export type LeavePayload = z.infer<typeof leavePayloadSchema>;
export type LeavePreviewQuery = z.infer<typeof leavePreviewQuerySchema>;
export type LeavePreview = z.infer<typeof leavePreviewSchema>;
export type LeaveBalance = z.infer<typeof leaveBalanceSchema>;
export type BalanceProjection = z.infer<typeof balanceProjectionSchema>;
export type LeaveCancellation = z.infer<typeof leaveCancellationSchema>;
export type ColleagueAbsence = z.infer<typeof colleagueAbsenceSchema>;
