import { z } from 'zod';

import { requiredPersonSchema, requiredValueSchema } from '@/core/formSchemas';

export const actingHeadFormSchema = z.object({
  unitId: requiredValueSchema,
  staffId: requiredPersonSchema.transform(({ id }) => id),
  from: requiredValueSchema,
  to: requiredValueSchema,
});

export type ActingHeadValues = z.output<typeof actingHeadFormSchema>;
