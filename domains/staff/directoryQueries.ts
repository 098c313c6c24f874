import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import * as api from '@/core/api/generated';
import {
  listColleaguesQueryKey,
  listUnitNamesOptions,
} from '@/core/api/generated/@tanstack/react-query.gen';
import { type PagedQuery, usePagedQuery } from '@/core/api/paging';

export function useColleaguesQuery(
  query: api.ListColleaguesData['query'],
): PagedQuery<api.ListColleaguesResponse> {
  return usePagedQuery({
    queryKey: listColleaguesQueryKey({ query }),
    fetchPage: (cursor, signal) => api.listColleagues({ query: { ...query, cursor }, signal }),
    search: query?.search,
  });
}

export function useUnitNamesQuery(): UseQueryResult<api.ListUnitNamesResponse> {
  return useQuery(listUnitNamesOptions());
}
