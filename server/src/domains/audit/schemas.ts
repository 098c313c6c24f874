import { z } from 'zod';

import { createPageQuerySchema } from '../../core/pagination.ts';
import { personSchema } from '../../core/person.ts';
import { instantInputSchema, instantSchema, searchSchema } from '../../core/schemas.ts';
import { auditActions, auditEntityTypes } from '../../database/schema/audit.ts';

const entityTypeSchema = z.enum(auditEntityTypes).meta({ id: 'AuditEntityType' });

const auditValueSchema = z
  .union([
    z.string(),
    z.number(),
    z.boolean(),
    z.null(),
    z.array(z.union([z.string(), z.number()])),
  ])
  .meta({ id: 'AuditValue' });

const auditChangeSchema = z
  .object({ field: z.string(), oldValue: auditValueSchema, newValue: auditValueSchema })
  .meta({ id: 'AuditChange' });

export const auditEntrySchema = z
  .object({
    id: z.int(),
    actor: personSchema,
    entityType: entityTypeSchema,
    entityId: z.uuid().nullable(),
    entityName: z.string(),
    action: z.enum(auditActions),
    changes: z.array(auditChangeSchema),
    createdAt: instantSchema,
  })
  .meta({ id: 'AuditEntry' });

export const auditQuerySchema = createPageQuerySchema(
  z.tuple([instantInputSchema, z.int()]),
).extend({
  search: searchSchema.optional().describe('Words of entityName'),
  entityType: entityTypeSchema.optional(),
  entityId: z.uuid().optional(),
});

export type AuditEntry = z.infer<typeof auditEntrySchema>;
export type AuditQuery = z.infer<typeof auditQuerySchema>;
