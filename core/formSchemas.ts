import { t } from 'i18next';
import { z } from 'zod';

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
