import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { timestampWithZone } from '../columns.ts';
import { type Role, roleEnum, staff, units } from './staff.ts';

export const processGroups = ['proposal', 'professional', 'administrative'] as const;
export const processStatuses = ['in_progress', 'approved', 'rejected', 'cancelled'] as const;
export const stepStates = ['waiting', 'active', 'approved', 'rejected'] as const;
export const formFieldTypes = [
  'text',
  'multiline',
  'number',
  'date',
  'select',
  'boolean',
  'file',
  'staff',
] as const;

export interface FormField {
  key: string;
  label: string;
  type: (typeof formFieldTypes)[number];
  required: boolean;
  options?: string[];
}

/** By field key. A `file` or `staff` field holds an id; an unanswered field is absent. */
export type FormAnswers = Record<string, string | number | boolean>;

export interface TemplateStep {
  order: number;
  name: string;
  actorRole: Role;
  unitScoped: boolean;
  actorUnitId: string | null;
  actorFieldKey: string | null;
}

export const processTemplates = pgTable('process_templates', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  group: text({ enum: processGroups }).notNull(),
  description: text().notNull().default(''),
  formSchema: jsonb().$type<FormField[]>().notNull(),
  steps: jsonb().$type<TemplateStep[]>().notNull(),
  archived: boolean().notNull().default(false),
  /** The starter template that this row came from. Archiving clears it, so it can be added again. */
  starterKey: text().unique('process_templates_starter_key_unique'),
});

/** `name`, `group` and `formSchema` are copies, so a template edit changes no instance. */
export const processInstances = pgTable(
  'process_instances',
  {
    id: uuid().primaryKey().defaultRandom(),
    templateId: uuid()
      .notNull()
      .references(() => processTemplates.id),
    starterId: uuid()
      .notNull()
      .references(() => staff.id),
    name: text().notNull(),
    group: text({ enum: processGroups }).notNull(),
    formSchema: jsonb().$type<FormField[]>().notNull(),
    formData: jsonb().$type<FormAnswers>().notNull(),
    currentStep: integer().notNull().default(1),
    status: text({ enum: processStatuses }).notNull().default('in_progress'),
    createdAt: timestampWithZone().notNull(),
    finishedAt: timestampWithZone(),
  },
  (table) => [
    index('process_instances_starter_index').on(table.starterId, table.createdAt, table.id),
    index('process_instances_open_index')
      .on(table.starterId)
      .where(sql`${table.status} = 'in_progress'`),
  ],
);

export const processSteps = pgTable(
  'process_steps',
  {
    id: uuid().primaryKey().defaultRandom(),
    instanceId: uuid()
      .notNull()
      .references(() => processInstances.id),
    order: integer().notNull(),
    name: text().notNull(),
    actorRole: roleEnum().notNull(),
    unitScoped: boolean().notNull(),
    actorUnitId: uuid().references(() => units.id),
    /** The colleague that the starter named in the template step's `actorFieldKey`. */
    namedStaffId: uuid().references(() => staff.id),
    state: text({ enum: stepStates }).notNull().default('waiting'),
    activatedAt: timestampWithZone(),
    actorId: uuid().references(() => staff.id),
    /** The head, when an acting head decided it. */
    onBehalfOfId: uuid().references(() => staff.id),
    comment: text(),
    actedAt: timestampWithZone(),
  },
  (table) => {
    const isActive = sql`${table.state} = 'active'`;
    return [
      uniqueIndex('process_steps_order_unique').on(table.instanceId, table.order),
      uniqueIndex('process_steps_active_unique').on(table.instanceId).where(isActive),
      index('process_steps_actor_role_index').on(table.actorRole).where(isActive),
      index('process_steps_actor_unit_index').on(table.actorUnitId).where(isActive),
      index('process_steps_named_staff_index').on(table.namedStaffId).where(isActive),
      index('process_steps_actor_index').on(table.actorId, table.actedAt, table.id),
    ];
  },
);

export type TemplateRow = typeof processTemplates.$inferSelect;
export type NewTemplateRow = typeof processTemplates.$inferInsert;
export type InstanceRow = typeof processInstances.$inferSelect;
export type NewInstanceRow = typeof processInstances.$inferInsert;
export type StepRow = typeof processSteps.$inferSelect;
export type NewStepRow = typeof processSteps.$inferInsert;
