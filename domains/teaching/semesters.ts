import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { z } from 'zod';

import * as api from '@/core/api/generated';
import { listSemestersOptions } from '@/core/api/generated/@tanstack/react-query.gen';

export type SemesterPhase = 'upcoming' | 'current' | 'ended';

export const semesterFormSchema = z.object({
  name: z.string().trim().min(1).max(100),
  start: z.string().min(1),
  end: z.string().min(1),
});

export type SemesterFormValues = z.infer<typeof semesterFormSchema>;

export function getSemesterPhase({ start, end }: api.Semester, today: string): SemesterPhase {
  if (today < start) return 'upcoming';
  return today > end ? 'ended' : 'current';
}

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
