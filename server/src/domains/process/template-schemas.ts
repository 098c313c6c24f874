import { z } from 'zod';

import { languageSchema } from '../../core/language.ts';
import { personSchema } from '../../core/person.ts';
import { createTextSchema, idempotencyKeySchema } from '../../core/schemas.ts';
import { formFieldTypes, processGroups } from '../../database/schema/process.ts';
import { roleEnum } from '../../database/schema/staff.ts';

const MAX_STEP_COUNT = 12;
const MAX_FIELD_COUNT = 40;
const MAX_OPTION_COUNT = 30;

export const processGroupSchema = z.enum(processGroups).meta({ id: 'ProcessGroup' });
export const actorRoleSchema = z.enum(roleEnum.enumValues);

const nameSchema = createTextSchema(120).min(1);

export const fieldKeySchema = z
  .string()
  .regex(/^[A-Za-z][\w-]{0,63}$/)
  .refine((key) => key !== 'prototype' && !(key in Object.prototype), 'Reserved property name');

export const formFieldSchema = z
  .object({
    key: fieldKeySchema,
    label: nameSchema,
    type: z.enum(formFieldTypes),
    required: z.boolean().default(false),
    options: z.array(nameSchema).max(MAX_OPTION_COUNT).optional(),
  })
  .meta({ id: 'ProcessFormField' });

const stepInputSchema = z.object({
  order: z.int().min(1).max(MAX_STEP_COUNT).optional().describe('Defaults to the array position'),
  name: nameSchema,
  actorRole: actorRoleSchema,
  unitScoped: z.boolean().default(false),
  actorUnitId: z.uuid().nullish(),
  actorFieldKey: fieldKeySchema.nullish(),
});

const templateInputSchema = z.object({
  name: nameSchema,
  group: processGroupSchema,
  description: createTextSchema(1000).optional(),
  formSchema: z.array(formFieldSchema).max(MAX_FIELD_COUNT),
  steps: z.array(stepInputSchema).min(1).max(MAX_STEP_COUNT),
});

export const newTemplateSchema = templateInputSchema.extend({
  idempotencyKey: idempotencyKeySchema.optional(),
});

export const templatePatchSchema = templateInputSchema.extend({ archived: z.boolean() }).partial();

export const templateQuerySchema = z.object({
  includeArchived: z.stringbool().optional().describe('For hr_admin only'),
});

export const stepAssigneeSchema = z
  .object({
    kind: z
      .enum(['unit_head', 'office', 'colleague', 'hr', 'hr_fallback', 'nobody'])
      .describe('`hr_fallback`: the designated person is absent, deactivated or the starter'),
    unitName: z.string().nullable().describe('The unit whose head is designated'),
    person: personSchema.nullable().describe('The acting head, or the only eligible person'),
    onBehalfOf: personSchema.nullable().describe('The head, when `person` is an acting head'),
  })
  .meta({ id: 'StepAssignee' });

const templateStepSchema = z
  .object({
    order: z.int(),
    name: z.string(),
    actorRole: actorRoleSchema,
    unitScoped: z.boolean(),
    actorUnitId: z.uuid().nullable(),
    actorFieldKey: z.string().nullable(),
  })
  .meta({ id: 'ProcessTemplateStep' });

export const templateSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    group: processGroupSchema,
    description: z.string(),
    formSchema: z.array(formFieldSchema),
    steps: z.array(templateStepSchema),
    archived: z.boolean(),
  })
  .meta({ id: 'ProcessTemplate' });

/** Each step's `assignee` is who would decide it if the actor started the process now. */
export const templateDetailSchema = templateSchema
  .extend({ steps: z.array(templateStepSchema.extend({ assignee: stepAssigneeSchema })) })
  .meta({ id: 'ProcessTemplateDetail' });

const officeSchema = z
  .enum(['academicAffairs', 'research', 'finance', 'facilities', 'rectorate'])
  .meta({ id: 'ProcessOffice' });

export const starterTemplateQuerySchema = z.object({ language: languageSchema.default('en') });

export const starterTemplateSchema = z
  .object({
    key: z.string(),
    name: z.string(),
    group: processGroupSchema,
    stepNames: z.array(z.string()),
    offices: z.array(officeSchema),
    isAdded: z.boolean(),
  })
  .meta({ id: 'StarterTemplate' });

export const starterSetupSchema = z.object({
  language: languageSchema,
  officeUnitIds: z.partialRecord(officeSchema, z.uuid()),
});

export type StepInput = z.infer<typeof stepInputSchema>;
export type TemplateInput = z.infer<typeof templateInputSchema>;
export type NewTemplate = z.infer<typeof newTemplateSchema>;
export type TemplatePatch = z.infer<typeof templatePatchSchema>;
export type TemplateQuery = z.infer<typeof templateQuerySchema>;
export type StepAssignee = z.infer<typeof stepAssigneeSchema>;
export type Template = z.infer<typeof templateSchema>;
export type TemplateDetail = z.infer<typeof templateDetailSchema>;
export type Office = z.infer<typeof officeSchema>;
export type StarterTemplate = z.infer<typeof starterTemplateSchema>;
export type StarterSetup = z.infer<typeof starterSetupSchema>;
