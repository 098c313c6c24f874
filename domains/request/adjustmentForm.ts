import { z } from 'zod';

import { requiredValueSchema } from '@/core/formSchemas';

import { allowanceSchema } from './leaveTypeForm';

export const adjustmentFormSchema = z.object({
  leaveType: requiredValueSchema,
  isDeduction: z.boolean(),
  days: allowanceSchema.pipe(z.number().min(0.5)),
  reason: z.string().trim().min(1).max(500),
});

export type AdjustmentValues = z.output<typeof adjustmentFormSchema>;
