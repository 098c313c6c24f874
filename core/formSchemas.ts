import { z } from 'zod';

/** Parses a typed number. Vietnamese keypads have a decimal comma. */
export const numberTextSchema = z
  .string()
  .trim()
  .min(1)
  .regex(/^-?\d+([.,]\d+)?$/)
  .transform((text) => Number(text.replace(',', '.')));
