import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import * as api from '@/core/api/generated';
import { listActingHeadsQueryKey } from '@/core/api/generated/@tanstack/react-query.gen';
import { type PagedQuery, usePagedQuery } from '@/core/api/paging';
import { useIdempotentBody } from '@/core/api/useIdempotentBody';

import type { ActingHeadValues } from './actingHeadForm';

export function useActingHeadsQuery(): PagedQuery<api.ActingHeadPage> {
  return usePagedQuery({
    queryKey: listActingHeadsQueryKey(),
    fetchPage: (cursor, signal) => api.listActingHeads({ query: { cursor }, signal }),
  });
}

export function useAppointActingHead(): UseMutationResult<
  { data: api.ActingHead },
  Error,
  ActingHeadValues
> {
  const sendOnce = useIdempotentBody();
  return useMutation({
    mutationFn: (values) => sendOnce(values, (body) => api.appointActingHead({ body })),
  });
}

export function useEndActingHead(id: string): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => api.endActingHead({ path: { id } }) });
}
