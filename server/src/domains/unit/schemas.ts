import { z } from 'zod';

import { personSchema } from '../../core/person.ts';
import { clockTimeSchema, createTextSchema, idempotencyKeySchema } from '../../core/schemas.ts';

const unitFieldsSchema = z.object({
  name: createTextSchema(200).min(1),
  headStaffId: z.uuid().nullable(),
  campusLat: z.number().min(-90).max(90),
  campusLng: z.number().min(-180).max(180),
  radiusM: z.int().min(10).max(50_000),
  lateThreshold: clockTimeSchema,
  morningEndTime: clockTimeSchema,
  afternoonStartTime: clockTimeSchema,
  workdayEndTime: clockTimeSchema.nullable(),
});

export const newUnitSchema = unitFieldsSchema
  .partial()
  .required({ name: true, campusLat: true, campusLng: true })
  .extend({ idempotencyKey: idempotencyKeySchema.optional() });

export const unitPatchSchema = unitFieldsSchema.extend({ archived: z.boolean() }).partial();

export const unitSchema = unitFieldsSchema
  .extend({
    id: z.uuid(),
    campusLat: z.number().nullable(),
    campusLng: z.number().nullable(),
    archived: z.boolean(),
    head: personSchema.nullable(),
    activeStaffCount: z.int(),
  })
  .meta({ id: 'Unit' });

export type NewUnit = z.infer<typeof newUnitSchema>;
export type UnitPatch = z.infer<typeof unitPatchSchema>;
export type Unit = z.infer<typeof unitSchema>;
