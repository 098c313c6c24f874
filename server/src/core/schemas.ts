import { z } from 'zod';

const SUPPORTED_YEAR_PATTERN = /^(19|20)/;
const SUPPORTED_YEAR_MESSAGE = 'Year must be from 1900 to 2099';

export const dateSchema = z.iso
  .date()
  .refine((date) => SUPPORTED_YEAR_PATTERN.test(date), SUPPORTED_YEAR_MESSAGE);
export const monthSchema = z.string().regex(/^(19|20)\d\d-(0[1-9]|1[0-2])$/, 'Expected YYYY-MM');
export const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected HH:mm');

/** An ISO 8601 instant in a request, parsed to a Date. */
export const instantInputSchema = z.iso
  .datetime({ offset: true })
  .refine((instant) => SUPPORTED_YEAR_PATTERN.test(instant), SUPPORTED_YEAR_MESSAGE)
  .transform((instant) => new Date(instant));

/** A Date in a response, serialized as ISO 8601. */
export const instantSchema = z.date();

/** An instant in a response that comes from a `JsonRow`, already as ISO 8601 text. */
export const jsonInstantSchema = z.string().meta({ format: 'date-time' });

export const emailSchema = z.string().max(254).trim().toLowerCase().pipe(z.email());
export const idempotencyKeySchema = z.string().regex(/^[\x21-\x7e]{1,128}$/);
export const idParamsSchema = z.object({ id: z.uuid() });
export const noContentSchema = z.undefined().describe('No content');

/** Trimmed, NFC-normalized text without the characters that PostgreSQL cannot store. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .normalize('NFC')
    .max(maxLength)
    .refine((text) => !/[\0\p{Surrogate}]/u.test(text), 'Contains NUL or an unpaired surrogate');
}

export const searchSchema = createTextSchema(100);

export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(itemSchema) });
}
