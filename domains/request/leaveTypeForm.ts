import { t } from 'i18next';
import { z } from 'zod';

import type { LeaveCategory } from '@/core/api/generated';
import { numberTextSchema } from '@/core/formSchemas';

export const allowanceSchema = numberTextSchema.pipe(
  z
    .number()
    .min(0)
    .max(366)
    .multipleOf(0.5, { error: () => t('request.leaveTypes.allowanceFormat') }),
);

export const leaveTypeFormSchema = z.object({
  name: z.string().trim().min(1).max(100),
  code: z
    .string()
    .trim()
    .min(1)
    .max(40)
    .regex(/^[\w-]*$/, { error: () => t('request.leaveTypes.codeFormat') }),
  category: z.custom<LeaveCategory>(),
  annualAllowanceDays: z
    .string()
    .trim()
    .transform((text) => text || null)
    .pipe(allowanceSchema.nullable()),
  requiresAttachment: z.boolean(),
  archived: z.boolean(),
});

export type LeaveTypeValues = z.output<typeof leaveTypeFormSchema>;
