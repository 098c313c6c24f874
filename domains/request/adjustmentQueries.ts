import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import * as api from '@/core/api/generated';
import { getLeaveStatementOptions } from '@/core/api/generated/@tanstack/react-query.gen';
import { useIdempotentBody } from '@/core/api/useIdempotentBody';

import type { AdjustmentValues } from './adjustmentForm';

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
