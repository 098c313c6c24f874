import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { t } from 'i18next';
import { z } from 'zod';

import * as api from '@/core/api/generated';
import { listLeaveTypesOptions } from '@/core/api/generated/@tanstack/react-query.gen';
import { useIdempotentBody } from '@/core/api/useIdempotentBody';
import { numberTextSchema } from '@/core/formSchemas';

export const LEAVE_GROUPS = ['leave', 'permission'] as const;
export type LeaveGroup = (typeof LEAVE_GROUPS)[number];

export function getLeaveGroup(category: api.LeaveCategory): LeaveGroup {
  return category === 'leave' ? 'leave' : 'permission';
}

export function isTimedCategory(
  category: api.LeaveCategory,
): category is 'arrive_late' | 'leave_early' {
  return category === 'arrive_late' || category === 'leave_early';
}

export const allowanceSchema = numberTextSchema.pipe(
  z
    .number()
    .min(0)
    .max(366)
    .multipleOf(0.5, { error: () => t('request.leaveTypes.allowanceFormat') }),
);

export const leaveTypeFormSchema = z.object({
  name: z.string().trim().min(1).max(100),
  code: z
    .string()
    .trim()
    .min(1)
    .max(40)
    .regex(/^[\w-]*$/, { error: () => t('request.leaveTypes.codeFormat') }),
  category: z.custom<api.LeaveCategory>(),
  annualAllowanceDays: z
    .string()
    .trim()
    .transform((text) => text || null)
    .pipe(allowanceSchema.nullable()),
  requiresAttachment: z.boolean(),
  archived: z.boolean(),
});

export type LeaveTypeValues = z.output<typeof leaveTypeFormSchema>;

export function useLeaveTypesQuery(): UseQueryResult<{ items: api.LeaveType[] }> {
  return useQuery(listLeaveTypesOptions());
}

/** Creates a leave type when `id` is undefined. */
export function useSaveLeaveType(
  id: string | undefined,
): UseMutationResult<unknown, Error, LeaveTypeValues> {
  const sendOnce = useIdempotentBody();
  return useMutation({
    mutationFn: ({ code, category, archived, ...fields }) =>
      id
        ? api.updateLeaveType({ path: { id }, body: { ...fields, archived } })
        : sendOnce({ ...fields, code, category }, (body) => api.createLeaveType({ body })),
  });
}
