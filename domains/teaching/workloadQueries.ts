import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import * as api from '@/core/api/generated';
import {
  listLecturerWorkloadsQueryKey,
  listWorkloadSessionsOptions,
} from '@/core/api/generated/@tanstack/react-query.gen';
import { type PagedQuery, usePagedQuery } from '@/core/api/paging';

export type WorkloadSessionQuery = api.ListWorkloadSessionsData['query'];

export function useWorkloadSessionsQuery(
  query: WorkloadSessionQuery,
): UseQueryResult<api.ListWorkloadSessionsResponse> {
  return useQuery(listWorkloadSessionsOptions({ query }));
}

export function useLecturerWorkloadsQuery(
  semesterId: string,
  search: string | undefined,
): PagedQuery<api.ListLecturerWorkloadsResponse> {
  const path = { id: semesterId };
  return usePagedQuery({
    queryKey: listLecturerWorkloadsQueryKey({ path, query: { search } }),
    fetchPage: (cursor, signal) =>
      api.listLecturerWorkloads({ path, query: { search, cursor }, signal }),
    search,
  });
}

export function useSetQuota(
  semesterId: string,
  staffId: string,
): UseMutationResult<unknown, Error, api.SetTeachingQuotaData['body']> {
  return useMutation({
    mutationFn: (body) => api.setTeachingQuota({ path: { id: semesterId, staffId }, body }),
  });
}
