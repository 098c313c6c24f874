import { t } from 'i18next';
import { z } from 'zod';

import { numberTextSchema } from '@/core/formSchemas';

const MAX_QUOTA = 5000;

export const quotaFormSchema = z.object({
  quota: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(numberTextSchema.nullable())
    .refine((quota) => quota === null || (quota >= 1 && quota <= MAX_QUOTA), {
      error: () => t('teaching.workload.quotas.range', { limit: MAX_QUOTA }),
    }),
  isForUnit: z.boolean(),
});
