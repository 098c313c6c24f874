import { z } from 'zod';

import { dateSchema } from '../../core/schemas.ts';
import { leaveDetailsSchema, leavePayloadSchema, reasonSchema } from './leave-schemas.ts';

export const cancellationInputSchema = z.object({
  leaveRequestId: z.uuid(),
  from: dateSchema.optional().describe('The first date to cancel. Default: the whole leave'),
  reason: reasonSchema.default(''),
});

/** The cancelled part of the leave, resolved at submission, with the cancellation's own reason. */
export const cancellationPayloadSchema = leavePayloadSchema.extend({ leaveRequestId: z.uuid() });

export const cancellationDetailsSchema = leaveDetailsSchema
  .pick({ leaveTypeName: true, leaveCategory: true, workingDayCount: true })
  .extend({ payload: cancellationPayloadSchema });

export type CancellationInput = z.infer<typeof cancellationInputSchema>;
export type CancellationPayload = z.infer<typeof cancellationPayloadSchema>;
