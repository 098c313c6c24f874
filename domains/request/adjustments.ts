import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { t } from 'i18next';
import { z } from 'zod';

import * as api from '@/core/api/generated';
import { getLeaveStatementOptions } from '@/core/api/generated/@tanstack/react-query.gen';
import { useIdempotentBody } from '@/core/api/useIdempotentBody';

import { allowanceSchema } from './leaveTypes';

export const adjustmentFormSchema = z.object({
  leaveType: z.string().min(1),
  isDeduction: z.boolean(),
  days: allowanceSchema.pipe(z.number().min(0.5)),
  reason: z.string().trim().min(1).max(500),
});

export type AdjustmentValues = z.output<typeof adjustmentFormSchema>;

export function describeAdjustmentDays(days: number): string {
  const key = days < 0 ? 'deductedDayCount' : 'addedDayCount';
  return t(`request.adjustment.${key}`, { count: Math.abs(days) });
}

export function useLeaveStatementQuery(
  id: string,
  year: number,
): UseQueryResult<api.LeaveStatement> {
  return useQuery(getLeaveStatementOptions({ path: { id }, query: { year } }));
}

export function useAdjustLeaveBalance(
  id: string,
  year: number,
): UseMutationResult<unknown, Error, AdjustmentValues> {
  const sendOnce = useIdempotentBody();
  return useMutation({
    mutationFn: ({ isDeduction, days, ...fields }) =>
      sendOnce({ ...fields, year, days: isDeduction ? -days : days }, (body) =>
        api.adjustLeaveBalance({ path: { id }, body }),
      ),
  });
}
