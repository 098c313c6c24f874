import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import * as api from '@/core/api/generated';
import { listCampusesOptions } from '@/core/api/generated/@tanstack/react-query.gen';
import { useIdempotentBody } from '@/core/api/useIdempotentBody';

export function useCampusesQuery(): UseQueryResult<api.ListCampusesResponse> {
  return useQuery(listCampusesOptions());
}

/** Creates a campus when `id` is undefined. */
export function useSaveCampus(
  id: string | undefined,
): UseMutationResult<api.AdditionalCampus, Error, api.CreateCampusData['body']> {
  const sendOnce = useIdempotentBody();
  return useMutation({
    mutationFn: async (fields) => {
      const response = id
        ? await api.updateCampus({ path: { id }, body: fields })
        : await sendOnce(fields, (body) => api.createCampus({ body }));
      return response.data;
    },
  });
}

export function useDeleteCampus(): UseMutationResult<unknown, Error, string> {
  return useMutation({ mutationFn: (id) => api.deleteCampus({ path: { id } }) });
}
