import { z } from 'zod';

import { requiredPersonSchema, requiredValueSchema } from '@/core/formSchemas';

import { reasonSchema } from './forms';

export const rescheduleFormSchema = z.object({
  date: requiredValueSchema,
  startTime: requiredValueSchema,
  endTime: requiredValueSchema,
  room: z.string().trim().max(100),
  reason: reasonSchema,
});

export const substituteFormSchema = z.object({
  substituteId: requiredPersonSchema.transform(({ id }) => id),
  reason: reasonSchema,
});
