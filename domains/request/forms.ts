import { z } from 'zod';

import type {
  ExplanationIssue,
  HalfDayPeriod,
  LeaveCategory,
  StoredFile,
} from '@/core/api/generated';
import { numberTextSchema, requiredValueSchema } from '@/core/formSchemas';

import { isTimedCategory } from './leaveTypes';
import type { LeavePeriod } from './queries';

export const reasonSchema = z.string().trim().max(2000);
const attachmentIdSchema = z.custom<StoredFile | null>().transform((file) => file?.id ?? null);

export const leaveFormSchema = z.object({
  leaveType: requiredValueSchema,
  from: requiredValueSchema,
  to: requiredValueSchema,
  halfDayPeriod: z.custom<HalfDayPeriod | null>(),
  time: z.string(),
  reason: reasonSchema,
  attachmentFileId: attachmentIdSchema,
});

export const cancellationFormSchema = leaveFormSchema
  .pick({ from: true, reason: true })
  .extend({ isPartial: z.boolean() });

export const overtimeFormSchema = z.object({
  date: requiredValueSchema,
  start: requiredValueSchema,
  end: requiredValueSchema,
  description: reasonSchema.min(1),
});

const explanationFieldsSchema = z.object({
  date: requiredValueSchema,
  issue: z.custom<ExplanationIssue>(),
  reason: reasonSchema.min(1),
  attachmentFileId: attachmentIdSchema,
});
const ignoredValueSchema = z.string().transform(() => null);

export const explanationFormSchema = z.discriminatedUnion('hasAddedWork', [
  explanationFieldsSchema.extend({
    hasAddedWork: z.literal(true),
    addedWorkDate: requiredValueSchema,
    addedWorkHours: numberTextSchema,
  }),
  explanationFieldsSchema.extend({
    hasAddedWork: z.literal(false),
    addedWorkDate: ignoredValueSchema,
    addedWorkHours: ignoredValueSchema,
  }),
]);

export type LeaveFormInput = z.input<typeof leaveFormSchema>;
export type LeaveFormValues = z.output<typeof leaveFormSchema>;
export type ExplanationFormValues = z.output<typeof explanationFormSchema>;

/** Drops the values of the fields that the form hides for this category and date range. */
export function buildLeavePeriod(
  {
    leaveType = '',
    from = '',
    to = '',
    halfDayPeriod,
    time,
  }: Partial<Pick<LeaveFormInput, keyof LeavePeriod>>,
  category: LeaveCategory,
): LeavePeriod {
  if (isTimedCategory(category)) return { leaveType, from, to: from, time: time || undefined };
  return {
    leaveType,
    from,
    to,
    halfDayPeriod: from === to && halfDayPeriod ? halfDayPeriod : undefined,
  };
}
