import { z } from 'zod';

import { personSchema } from '../../core/person.ts';
import { createTextSchema, idempotencyKeySchema, instantSchema } from '../../core/schemas.ts';
import { leaveBalanceSchema, leavePayloadSchema } from './leave-schemas.ts';

export const newLeaveAdjustmentSchema = z.object({
  leaveType: leavePayloadSchema.shape.leaveType,
  year: z.int().min(1900).max(2099),
  days: z
    .number()
    .min(-366)
    .max(366)
    .multipleOf(0.5)
    .refine((days) => Math.abs(days) >= 0.5, 'Must not be 0')
    .describe('Negative for a deduction'),
  reason: createTextSchema(500).min(1),
  idempotencyKey: idempotencyKeySchema.optional(),
});

const leaveAdjustmentSchema = z
  .object({
    id: z.uuid(),
    leaveTypeName: z.string(),
    days: z.number(),
    reason: z.string(),
    author: personSchema,
    createdAt: instantSchema,
  })
  .meta({ id: 'LeaveAdjustment' });

export const leaveStatementSchema = z
  .object({
    person: personSchema,
    year: z.int(),
    balances: z.array(leaveBalanceSchema),
    adjustments: z.array(leaveAdjustmentSchema).describe('Latest first'),
    allowedActions: z.array(z.enum(['adjust'])),
  })
  .meta({ id: 'LeaveStatement' });

export type NewLeaveAdjustment = z.infer<typeof newLeaveAdjustmentSchema>;
export type LeaveAdjustment = z.infer<typeof leaveAdjustmentSchema>;
export type LeaveStatement = z.infer<typeof leaveStatementSchema>;
