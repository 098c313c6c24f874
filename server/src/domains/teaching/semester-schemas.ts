import { z } from 'zod';

import { createTextSchema, dateSchema } from '../../core/schemas.ts';

export const newSemesterSchema = z.object({
  name: createTextSchema(100).min(1),
  start: dateSchema,
  end: dateSchema,
});
export const semesterPatchSchema = newSemesterSchema.partial();

export const semesterSchema = newSemesterSchema
  .extend({
    id: z.uuid(),
    isDefault: z.boolean().describe('The latest semester begun, or the earliest if none has begun'),
  })
  .meta({ id: 'Semester' });

export type Semester = z.infer<typeof semesterSchema>;
export type NewSemester = z.infer<typeof newSemesterSchema>;
