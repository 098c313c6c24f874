import { z } from 'zod';

import { personSchema } from '../../core/person.ts';
import { clockTimeSchema, dateSchema } from '../../core/schemas.ts';

export const localSlotSchema = z.object({
  date: dateSchema,
  startTime: clockTimeSchema,
  endTime: clockTimeSchema,
});

export const substituteSuggestionSchema = z
  .object({ person: personSchema, unitName: z.string(), teachesCourse: z.boolean() })
  .meta({ id: 'SubstituteSuggestion' });

export type SubstituteSuggestion = z.infer<typeof substituteSuggestionSchema>;
