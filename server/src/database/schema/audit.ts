import { sql } from 'drizzle-orm';
import { bigint, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { timestampWithZone } from '../columns.ts';
import { staff } from './staff.ts';

export type AuditValue = string | number | boolean | null | (string | number)[];

export interface AuditChange {
  field: string;
  oldValue: AuditValue;
  newValue: AuditValue;
}

export const auditEntityTypes = [
  'staff',
  'unit',
  'university',
  'holiday',
  'leave_type',
  'semester',
  'teaching_session',
  'process_template',
  'staff_import',
  'timetable_import',
  'campus',
  'attendance_day',
  'leave_balance',
  'acting_head',
  'teaching_quota',
] as const;
export const auditActions = ['created', 'updated', 'deleted'] as const;

export const auditEntries = pgTable(
  'audit_entries',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    actorId: uuid()
      .notNull()
      .references(() => staff.id),
    entityType: text({ enum: auditEntityTypes }).notNull(),
    entityId: uuid(),
    /** The entity's name at the time of the change. */
    entityName: text().notNull(),
    action: text({ enum: auditActions }).notNull(),
    changes: jsonb().$type<AuditChange[]>().notNull(),
    createdAt: timestampWithZone().notNull(),
  },
  (table) => [
    index('audit_time_index').on(table.createdAt, table.id),
    index('audit_entity_type_index').on(table.entityType, table.createdAt, table.id),
    index('audit_entity_index').on(table.entityId),
    index('audit_search_index').using(
      'gin',
      sql`normalize_search_text(${table.entityName}) gin_trgm_ops`,
    ),
  ],
);

export type NewAuditRow = typeof auditEntries.$inferInsert;
