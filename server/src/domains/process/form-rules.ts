import { z } from 'zod';

import type { Actor } from '../../core/actor.ts';
import type { ErrorCode } from '../../core/error-codes/index.ts';
import { ApiError } from '../../core/errors.ts';
import { createTextSchema, dateSchema } from '../../core/schemas.ts';
import type {
  FormAnswers,
  FormField,
  InstanceRow,
  TemplateStep,
} from '../../database/schema/process.ts';
import type { NamedStaff } from './repository.ts';
import type { NewProcess } from './schemas.ts';

export type CompletedForm = Pick<InstanceRow, 'formSchema' | 'formData'>;

/** The answer to a `file` or `staff` field. */
export interface FormReference {
  key: string;
  id: string;
}

const MAX_NUMBER_MAGNITUDE = 1e15;

const ANSWER_SCHEMAS: Record<FormField['type'], z.ZodType<FormAnswers[string]>> = {
  text: createTextSchema(300),
  multiline: createTextSchema(5000),
  number: z.number().min(-MAX_NUMBER_MAGNITUDE).max(MAX_NUMBER_MAGNITUDE),
  date: dateSchema,
  select: createTextSchema(120),
  boolean: z.boolean(),
  file: z.uuid().toLowerCase(),
  staff: z.uuid().toLowerCase(),
};

export function createAnswerError(code: ErrorCode, key: string, reason: string): ApiError {
  const field = `formData.${key}`;
  return new ApiError(code, `${field} ${reason}`, { field });
}

function parseAnswer({ key, type, options }: FormField, value: unknown): FormAnswers[string] {
  const { success, data } = ANSWER_SCHEMAS[type].safeParse(value);
  if (!success) throw createAnswerError('answer_invalid', key, `is not a valid ${type} value`);
  if (type === 'select' && !options?.some((option) => option === data)) {
    throw createAnswerError('answer_invalid', key, 'is not one of the options');
  }
  return data;
}

/** Returns the normalized answers, without the optional fields that are null or blank. */
export function parseFormData(
  formSchema: FormField[],
  formData: NewProcess['formData'],
): FormAnswers {
  const fieldKeys = new Set(formSchema.map((field) => field.key));
  const unknownKey = Object.keys(formData).find((key) => !fieldKeys.has(key));
  if (unknownKey) {
    throw createAnswerError('answer_field_unknown', unknownKey, 'is not in formSchema');
  }

  const answers: FormAnswers = {};
  for (const field of formSchema) {
    const value = formData[field.key] ?? '';
    const isBlank = typeof value === 'string' && value.trim() === '';
    if (!isBlank) answers[field.key] = parseAnswer(field, value);
    else if (field.required) throw createAnswerError('answer_required', field.key, 'is required');
  }
  return answers;
}

export function listReferences(
  { formSchema, formData }: CompletedForm,
  type: 'file' | 'staff',
): FormReference[] {
  return formSchema.flatMap((field) => {
    const id = formData[field.key];
    return field.type === type && typeof id === 'string' ? [{ key: field.key, id }] : [];
  });
}

export function requireValidColleague(
  key: string,
  colleague: NamedStaff | undefined,
  steps: TemplateStep[],
  starter: Actor,
): void {
  if (!colleague?.active) {
    throw createAnswerError('colleague_unavailable', key, 'is not an active staff member');
  }
  for (const { unitScoped, order } of steps.filter((step) => step.actorFieldKey === key)) {
    if (colleague.person.id === starter.staffId) {
      throw createAnswerError('colleague_is_starter', key, `names the starter for step ${order}`);
    }
    if (unitScoped && colleague.unitId !== starter.unitId) {
      throw createAnswerError('colleague_outside_unit', key, `is not in unit ${starter.unitId}`);
    }
  }
}
