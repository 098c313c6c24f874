import { z } from 'zod';

import { createTextSchema, instantSchema } from '../../core/schemas.ts';
import { localSlotSchema, substituteSuggestionSchema } from '../teaching/rearrangement-schemas.ts';
import { sessionBriefSchema, sessionSlotSchema } from '../teaching/schedule-schemas.ts';
import { reasonSchema } from './leave-schemas.ts';

const commonShape = { sessionId: z.uuid().toLowerCase(), reason: reasonSchema.default('') };

export const classChangePayloadSchema = z.discriminatedUnion('type', [
  localSlotSchema.extend({
    ...commonShape,
    type: z.enum(['move', 'make_up']),
    room: createTextSchema(100),
  }),
  z.object({ ...commonShape, type: z.literal('substitute'), substituteId: z.uuid().toLowerCase() }),
]);

/** The stored payload adds the session as it was submitted, since HR may edit or delete it. */
export const storedClassChangeSchema = classChangePayloadSchema.and(
  z.object({
    session: sessionBriefSchema.extend({ startsAt: z.coerce.date(), endsAt: z.coerce.date() }),
  }),
);

export const classChangeDetailsSchema = z.object({
  course: z.string(),
  sectionCode: z.string().nullable(),
  oldSlot: sessionSlotSchema,
  newSlot: sessionSlotSchema,
  acceptedAt: instantSchema.nullable().describe('When the substitute accepted'),
});

export const classChangeSuggestionsSchema = z
  .object({
    slots: z.array(localSlotSchema).describe("Free for the session's lecturer, room and section"),
    substitutes: z.array(substituteSuggestionSchema),
  })
  .meta({ id: 'ClassChangeSuggestions' });

export type ClassChangePayload = z.infer<typeof classChangePayloadSchema>;
export type ClassChangeSuggestions = z.infer<typeof classChangeSuggestionsSchema>;
