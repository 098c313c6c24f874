import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import * as api from '@/core/api/generated';
import { listLeaveTypesOptions } from '@/core/api/generated/@tanstack/react-query.gen';
import { useIdempotentBody } from '@/core/api/useIdempotentBody';

import type { LeaveTypeValues } from './leaveTypeForm';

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
