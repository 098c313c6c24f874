import { z } from 'zod';

import { requiredValueSchema } from '@/core/formSchemas';

export const semesterFormSchema = z.object({
  name: z.string().trim().min(1).max(100),
  start: requiredValueSchema,
  end: requiredValueSchema,
});

export type SemesterFormValues = z.infer<typeof semesterFormSchema>;
