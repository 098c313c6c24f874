import { z } from 'zod';

import { numberTextSchema, requiredValueSchema } from '@/core/formSchemas';

export const QUOTA_UNITS = ['hours', 'periods'] as const;

const nameSchema = z.string().trim().min(1).max(200);

export const holidayFormSchema = z.object({
  name: nameSchema,
  isWorkingDay: z.boolean(),
  date: requiredValueSchema,
  endDate: z.string().transform((date) => date || undefined),
});

export const universityFormSchema = z.object({
  name: nameSchema,
  timeZone: requiredValueSchema,
  workingWeekdays: z.array(z.number()).min(1),
  quotaUnit: z.enum(QUOTA_UNITS),
});

export const periodFormSchema = z.object({
  number: numberTextSchema.pipe(z.int().min(1).max(30)),
  start: requiredValueSchema,
  end: requiredValueSchema,
});

export type HolidayFormOutput = z.output<typeof holidayFormSchema>;
export type UniversityFormValues = z.infer<typeof universityFormSchema>;
