import { z } from 'zod';

import { createTextSchema, idempotencyKeySchema } from '../../core/schemas.ts';

export const campusFieldsSchema = z.object({
  name: createTextSchema(100).min(1),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  radiusM: z.int().min(10).max(50_000),
});

export const newCampusSchema = campusFieldsSchema.extend({
  idempotencyKey: idempotencyKeySchema.optional(),
});

export const campusPatchSchema = campusFieldsSchema.partial();

export const additionalCampusSchema = campusFieldsSchema
  .extend({
    id: z.uuid(),
    units: z.array(z.object({ id: z.uuid(), name: z.string() })).describe('Allowed to use it'),
  })
  .meta({ id: 'AdditionalCampus' });

export type NewCampus = z.infer<typeof newCampusSchema>;
export type CampusPatch = z.infer<typeof campusPatchSchema>;
export type AdditionalCampus = z.infer<typeof additionalCampusSchema>;
