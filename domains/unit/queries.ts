import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import * as api from '@/core/api/generated';
import { getUnitOptions, listUnitsOptions } from '@/core/api/generated/@tanstack/react-query.gen';
import { useIdempotentBody } from '@/core/api/useIdempotentBody';

export function useUnitsQuery(): UseQueryResult<api.ListUnitsResponse> {
  return useQuery(listUnitsOptions());
}

export function useUnitQuery(id: string): UseQueryResult<api.Unit> {
  return useQuery(getUnitOptions({ path: { id } }));
}

export function useCreateUnit(): UseMutationResult<api.Unit, Error, api.CreateUnitData['body']> {
  const sendOnce = useIdempotentBody();
  return useMutation({
    mutationFn: async (fields) => (await sendOnce(fields, (body) => api.createUnit({ body }))).data,
  });
}

export function useUpdateUnit(
  id: string,
): UseMutationResult<api.Unit, Error, api.UpdateUnitData['body']> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body) => (await api.updateUnit({ path: { id }, body })).data,
    onSuccess: (unit) => queryClient.setQueryData(getUnitOptions({ path: { id } }).queryKey, unit),
  });
}
