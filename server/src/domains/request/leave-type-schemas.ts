import { z } from 'zod';

import { createTextSchema, idempotencyKeySchema } from '../../core/schemas.ts';
import { leaveCategoryEnum } from '../../database/schema/request.ts';

export const leaveCategorySchema = z
  .enum(leaveCategoryEnum.enumValues)
  .meta({ id: 'LeaveCategory', description: 'Only `leave` uses leave days' });

const editableFieldsSchema = z.object({
  name: createTextSchema(100).min(1),
  annualAllowanceDays: z.number().min(0).max(366).multipleOf(0.5).nullable(),
  requiresAttachment: z.boolean(),
  archived: z.boolean(),
});

export const leaveTypeSchema = editableFieldsSchema
  .extend({ id: z.uuid(), code: z.string(), category: leaveCategorySchema })
  .meta({ id: 'LeaveType' });

export const newLeaveTypeSchema = editableFieldsSchema
  .omit({ archived: true })
  .partial({ annualAllowanceDays: true, requiresAttachment: true })
  .extend({
    code: z
      .string()
      .trim()
      .regex(/^[\w-]{1,40}$/),
    category: leaveCategorySchema.optional(),
    idempotencyKey: idempotencyKeySchema.optional(),
  });

/** Stored requests depend on `code` and `category`, so neither can change. */
export const leaveTypePatchSchema = editableFieldsSchema.partial();

export type LeaveType = z.infer<typeof leaveTypeSchema>;
export type NewLeaveType = z.infer<typeof newLeaveTypeSchema>;
export type LeaveTypePatch = z.infer<typeof leaveTypePatchSchema>;
