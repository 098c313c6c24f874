import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import * as api from '@/core/api/generated';
import {
  getUniversityOptions,
  listHolidaysOptions,
  listTimeZonesOptions,
} from '@/core/api/generated/@tanstack/react-query.gen';

export function useUniversityQuery(): UseQueryResult<api.University> {
  return useQuery(getUniversityOptions());
}

export function useUpdateUniversity(): UseMutationResult<
  api.University,
  Error,
  api.UpdateUniversityData['body']
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body) => (await api.updateUniversity({ body })).data,
    // The next period edit replaces the whole table, so it must start from the saved one.
    onSuccess: (university) =>
      queryClient.setQueryData(getUniversityOptions().queryKey, university),
  });
}

export function useTimeZonesQuery(): UseQueryResult<api.ListTimeZonesResponse> {
  return useQuery({ ...listTimeZonesOptions(), meta: { isPersisted: false } });
}

export function useHolidaysQuery(): UseQueryResult<api.ListHolidaysResponse> {
  return useQuery(listHolidaysOptions());
}

/** Creates a holiday, or updates the one with `id`. */
export function useSaveHoliday(
  id: string | undefined,
): UseMutationResult<unknown, Error, api.CreateHolidayData['body']> {
  return useMutation({
    mutationFn: (body) =>
      id ? api.updateHoliday({ path: { id }, body }) : api.createHoliday({ body }),
  });
}

export function useDeleteHoliday(): UseMutationResult<unknown, Error, string> {
  return useMutation({ mutationFn: (id) => api.deleteHoliday({ path: { id } }) });
}
