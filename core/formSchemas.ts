import { t } from 'i18next';
import { z } from 'zod';

import type { Person } from './api/generated';

/** The value of a choice, date or time field, which is empty until it is picked. */
export const requiredValueSchema = z.string().min(1);

export const requiredPersonSchema = z.custom<Person | null>().pipe(z.custom<Person>(Boolean));

/** `150.000` is an amount in Vietnamese, but would be parsed as 150. */
const GROUPED_NUMBER_PATTERN = /^-?[1-9]\d{0,2}([., ]\d{3})+$/;

/** Parses a typed number. Vietnamese keypads have a decimal comma. */
export const numberTextSchema = z
  .string()
  .trim()
  .min(1)
  .refine((text) => !GROUPED_NUMBER_PATTERN.test(text), {
    error: () => t('validation.groupedNumber'),
  })
  .regex(/^-?\d+([.,]\d+)?$/)
  .transform((text) => Number(text.replace(',', '.')));
