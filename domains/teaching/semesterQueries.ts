import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import * as api from '@/core/api/generated';
import { listSemestersOptions } from '@/core/api/generated/@tanstack/react-query.gen';

import type { SemesterFormValues } from './semesterForm';

export function useSemestersQuery(): UseQueryResult<api.ListSemestersResponse> {
  return useQuery(listSemestersOptions());
}

/** Creates a semester when `id` is undefined. */
export function useSaveSemester(
  id: string | undefined,
): UseMutationResult<unknown, Error, SemesterFormValues> {
  return useMutation({
    mutationFn: (body) =>
      id ? api.updateSemester({ path: { id }, body }) : api.createSemester({ body }),
  });
}

export function useDeleteSemester(): UseMutationResult<unknown, Error, string> {
  return useMutation({ mutationFn: (id) => api.deleteSemester({ path: { id } }) });
}
