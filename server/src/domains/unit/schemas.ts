import { z } from 'zod';

import { personSchema } from '../../core/person.ts';
import { clockTimeSchema, createTextSchema, idempotencyKeySchema } from '../../core/schemas.ts';
import { attendanceModeEnum } from '../../database/schema/staff.ts';
import { campusFieldsSchema } from './campus-schemas.ts';

const { lat, lng, radiusM } = campusFieldsSchema.shape;

export const attendanceModeSchema = z
  .enum(attendanceModeEnum.enumValues)
  .meta({ id: 'AttendanceMode' });

const unitFieldsSchema = z.object({
  name: createTextSchema(200).min(1),
  headStaffId: z.uuid().nullable(),
  campusLat: lat,
  campusLng: lng,
  radiusM,
  campusIds: z.array(z.uuid()).max(100).describe('The additional campuses that it may use'),
  attendanceMode: attendanceModeSchema,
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
  .omit({ campusIds: true })
  .extend({
    id: z.uuid(),
    campusLat: z.number().nullable(),
    campusLng: z.number().nullable(),
    campuses: z.array(z.object({ id: z.uuid(), name: z.string() })),
    archived: z.boolean(),
    head: personSchema.nullable(),
    activeStaffCount: z.int(),
  })
  .meta({ id: 'Unit' });

export type NewUnit = z.infer<typeof newUnitSchema>;
export type UnitPatch = z.infer<typeof unitPatchSchema>;
export type Unit = z.infer<typeof unitSchema>;
