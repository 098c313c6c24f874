import { z } from 'zod';

import type { ProcessAnswer, ProcessFormField, StartProcessData } from '@/core/api/generated';
import { numberTextSchema, requiredValueSchema } from '@/core/formSchemas';

/** Each value has the type that its field component holds. */
export interface AnswerValues {
  formData: Record<string, unknown>;
}

export type ParsedAnswers = Pick<StartProcessData['body'], 'formData'>;

const referenceSchema = z.object({ id: z.string() }).transform(({ id }) => id);

const ANSWER_SCHEMAS: Record<ProcessFormField['type'], z.ZodType<ProcessAnswer['value']>> = {
  text: z.string().trim().min(1).max(300),
  multiline: z.string().trim().min(1).max(5000),
  number: numberTextSchema,
  date: requiredValueSchema,
  select: requiredValueSchema,
  boolean: z.boolean(),
  file: referenceSchema,
  staff: referenceSchema,
};

function convertBlankToNull(value: unknown): unknown {
  return typeof value === 'string' && value.trim() === '' ? null : value;
}

export function buildAnswersSchema(
  fields: ProcessFormField[],
): z.ZodType<ParsedAnswers, AnswerValues> {
  const shape: Record<string, z.ZodType<ProcessAnswer['value'] | null>> = {};
  for (const { key, type, required } of fields) {
    const schema = ANSWER_SCHEMAS[type];
    shape[key] = required ? schema : z.preprocess(convertBlankToNull, schema.nullable());
  }
  return z.object({ formData: z.object(shape) });
}

function getInitialValue(field: ProcessFormField, answer: ProcessAnswer | undefined): unknown {
  switch (field.type) {
    case 'file':
      return answer?.file ?? null;
    case 'staff':
      return answer?.person ?? null;
    case 'boolean':
      return answer?.value ?? (field.required ? null : false);
    case 'select':
      return field.options?.find((option) => option === answer?.value) ?? '';
    default:
      return String(answer?.value ?? '');
  }
}

/** Reuses each of `previousAnswers` whose field still has the same key and type. */
export function buildAnswerValues(
  fields: ProcessFormField[],
  previousAnswers: ProcessAnswer[] = [],
): AnswerValues {
  const formData: AnswerValues['formData'] = {};
  for (const field of fields) {
    const answer = previousAnswers.find(
      ({ key, type }) => key === field.key && type === field.type,
    );
    formData[field.key] = getInitialValue(field, answer);
  }
  return { formData };
}
