import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import * as api from '@/core/api/generated';
import { listSemestersOptions } from '@/core/api/generated/@tanstack/react-query.gen';
import { pickChangedFields } from '@/core/changedFields';

import type { SemesterFormValues } from './semesterForm';

export function useSemestersQuery(): UseQueryResult<api.ListSemestersResponse> {
  return useQuery(listSemestersOptions());
}

/** Creates a semester, or sends the fields that differ from `semester` as it was on mount. */
export function useSaveSemester(
  semester: api.Semester | undefined,
): UseMutationResult<unknown, Error, SemesterFormValues> {
  const [original] = useState(semester);
  return useMutation({
    mutationFn: (values) =>
      original
        ? api.updateSemester({
            path: { id: original.id },
            body: pickChangedFields(original, values),
          })
        : api.createSemester({ body: values }),
  });
}

export function useDeleteSemester(): UseMutationResult<unknown, Error, string> {
  return useMutation({ mutationFn: (id) => api.deleteSemester({ path: { id } }) });
}
