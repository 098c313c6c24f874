import { t } from 'i18next';
import { z } from 'zod';

import type { ProcessFormField } from '@/core/api/generated';
import { generateUuid } from '@/core/device/identifiers';

import { PROCESS_GROUPS } from './library';

export const MAX_FIELD_COUNT = 40;
export const MAX_STEP_COUNT = 12;
const MAX_OPTION_COUNT = 30;

export const FIELD_TYPES: ProcessFormField['type'][] = [
  'text',
  'multiline',
  'number',
  'date',
  'select',
  'boolean',
  'file',
  'staff',
];

export const DECIDERS = ['unit_head', 'office', 'hr', 'colleague'] as const;
type Decider = (typeof DECIDERS)[number];

const nameSchema = z.string().trim().min(1).max(120);
const optionsSchema = z.array(nameSchema).min(1).max(MAX_OPTION_COUNT);

const fieldSchema = z.object({
  key: z.string(),
  label: nameSchema,
  type: z.enum(FIELD_TYPES),
  required: z.boolean(),
  options: optionsSchema.optional(),
});

const stepSchema = z.object({
  name: nameSchema,
  actorRole: z.enum(['approver', 'hr_admin', 'lecturer']),
  unitScoped: z.boolean(),
  actorUnitId: z.string().nullable(),
  actorFieldKey: z.string().nullable(),
});

export const templateFormSchema = z.object({
  name: nameSchema,
  group: z.enum(PROCESS_GROUPS),
  description: z.string().trim().max(1000),
  formSchema: z.array(fieldSchema),
  steps: z.array(stepSchema).min(1, { error: () => t('process.editor.stepsRequired') }),
});

export type TemplateValues = z.infer<typeof templateFormSchema>;
export type StepDraft = z.infer<typeof stepSchema>;

export const EMPTY_TEMPLATE: TemplateValues = {
  name: '',
  group: 'proposal',
  description: '',
  formSchema: [],
  steps: [],
};

function parseOptions(optionsText: string): string[] {
  const lines = optionsText.split('\n').map((line) => line.trim());
  return [...new Set(lines.filter(Boolean))];
}

export const fieldFormSchema = fieldSchema
  .pick({ label: true, type: true, required: true })
  .extend({ optionsText: z.string() })
  .refine(
    ({ type, optionsText }) =>
      type !== 'select' || optionsSchema.safeParse(parseOptions(optionsText)).success,
    {
      path: ['optionsText'],
      error: () => t('process.field.optionsInvalid', { limit: MAX_OPTION_COUNT }),
    },
  );

type FieldFormValues = z.infer<typeof fieldFormSchema>;

export function buildFieldValues(field: ProcessFormField | undefined): FieldFormValues {
  const { label = '', type = 'text', required = true, options = [] } = field ?? {};
  return { label, type, required, optionsText: options.join('\n') };
}

/** A changed type gets a new key, so that no form puts an earlier answer into it. */
export function buildField(
  { optionsText, ...values }: FieldFormValues,
  previousField: ProcessFormField | undefined,
): ProcessFormField {
  return {
    ...values,
    key: previousField?.type === values.type ? previousField.key : `field-${generateUuid()}`,
    options: values.type === 'select' ? parseOptions(optionsText) : undefined,
  };
}

export function canNameStepActor({ type, required }: ProcessFormField): boolean {
  return type === 'staff' && required;
}

export const stepFormSchema = z
  .object({
    name: nameSchema,
    decider: z.enum(DECIDERS),
    unitScoped: z.boolean(),
    actorUnitId: z.string(),
    actorFieldKey: z.string(),
  })
  .refine(({ decider, actorUnitId }) => decider !== 'office' || actorUnitId !== '', {
    path: ['actorUnitId'],
    error: () => t('validation.required'),
  })
  .refine(({ decider, actorFieldKey }) => decider !== 'colleague' || actorFieldKey !== '', {
    path: ['actorFieldKey'],
    error: () => t('errors.template_step_field_required'),
  });

type StepFormValues = z.infer<typeof stepFormSchema>;

export function getDecider({ actorRole, unitScoped }: StepDraft): Decider {
  if (actorRole === 'approver') return unitScoped ? 'unit_head' : 'office';
  return actorRole === 'hr_admin' ? 'hr' : 'colleague';
}

export function buildStepValues(step: StepDraft | undefined): StepFormValues {
  return {
    name: step?.name ?? '',
    decider: step ? getDecider(step) : 'unit_head',
    unitScoped: step !== undefined && step.actorRole !== 'approver' && step.unitScoped,
    actorUnitId: step?.actorUnitId ?? '',
    actorFieldKey: step?.actorFieldKey ?? '',
  };
}

export function buildStep(values: StepFormValues): StepDraft {
  const { name, unitScoped, actorUnitId, actorFieldKey } = values;
  const step = { name, unitScoped, actorUnitId: null, actorFieldKey: null };
  switch (values.decider) {
    case 'unit_head':
      return { ...step, actorRole: 'approver', unitScoped: true };
    case 'office':
      return { ...step, actorRole: 'approver', unitScoped: false, actorUnitId };
    case 'hr':
      return { ...step, actorRole: 'hr_admin' };
    case 'colleague':
      return { ...step, actorRole: 'lecturer', actorFieldKey };
  }
}
