import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import * as api from '@/core/api/generated';
import { listLeaveTypesOptions } from '@/core/api/generated/@tanstack/react-query.gen';
import { useIdempotentBody } from '@/core/api/useIdempotentBody';
import { pickChangedFields } from '@/core/changedFields';

import type { LeaveTypeValues } from './leaveTypeForm';

export function useLeaveTypesQuery(): UseQueryResult<{ items: api.LeaveType[] }> {
  return useQuery(listLeaveTypesOptions());
}

/** Creates a leave type, or sends the fields that differ from `leaveType` as it was on mount. */
export function useSaveLeaveType(
  leaveType: api.LeaveType | undefined,
): UseMutationResult<unknown, Error, LeaveTypeValues> {
  const [original] = useState(leaveType);
  const sendOnce = useIdempotentBody();
  return useMutation({
    mutationFn: ({ code, category, archived, ...fields }) =>
      original
        ? api.updateLeaveType({
            path: { id: original.id },
            body: pickChangedFields(original, { ...fields, archived }),
          })
        : sendOnce({ ...fields, code, category }, (body) => api.createLeaveType({ body })),
  });
}
