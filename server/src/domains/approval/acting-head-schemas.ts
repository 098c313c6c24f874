import { z } from 'zod';

import { createPageQuerySchema, createPageSchema } from '../../core/pagination.ts';
import { personSchema } from '../../core/person.ts';
import { dateSchema, idempotencyKeySchema } from '../../core/schemas.ts';

export const newActingHeadSchema = z.object({
  unitId: z.uuid(),
  staffId: z.uuid(),
  from: dateSchema,
  to: dateSchema.describe('Inclusive'),
  idempotencyKey: idempotencyKeySchema.optional(),
});

export const actingHeadSchema = z
  .object({
    id: z.uuid(),
    unitId: z.uuid(),
    unitName: z.string(),
    person: personSchema,
    head: personSchema.describe('On whose behalf `person` decides'),
    from: z.iso.date(),
    to: z.iso.date(),
    status: z.enum(['current', 'upcoming']),
    allowedActions: z.array(z.enum(['end'])),
  })
  .meta({ id: 'ActingHead' });

export const actingHeadQuerySchema = createPageQuerySchema(z.tuple([dateSchema, z.uuid()]));
export const actingHeadPageSchema = createPageSchema(actingHeadSchema).meta({
  id: 'ActingHeadPage',
});

export type NewActingHead = z.infer<typeof newActingHeadSchema>;
export type ActingHead = z.infer<typeof actingHeadSchema>;
export type ActingHeadQuery = z.infer<typeof actingHeadQuerySchema>;
