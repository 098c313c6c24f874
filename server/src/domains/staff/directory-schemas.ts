import { z } from 'zod';

import { createPageQuerySchema } from '../../core/pagination.ts';
import { personSchema } from '../../core/person.ts';
import { createTextSchema, searchSchema } from '../../core/schemas.ts';

export const directoryQuerySchema = createPageQuerySchema(
  z.tuple([createTextSchema(200), z.uuid()]),
).extend({
  search: searchSchema.optional(),
  unitId: z.uuid().optional(),
});

/** All that colleagues may see of one another. */
export const colleagueSchema = personSchema
  .extend({ title: z.string(), email: z.string(), unitId: z.uuid(), unitName: z.string() })
  .meta({ id: 'Colleague' });

export const unitNameSchema = z.object({ id: z.uuid(), name: z.string() }).meta({ id: 'UnitName' });

export type DirectoryQuery = z.infer<typeof directoryQuerySchema>;
export type Colleague = z.infer<typeof colleagueSchema>;
export type UnitName = z.infer<typeof unitNameSchema>;
