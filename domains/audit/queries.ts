import * as api from '@/core/api/generated';
import { listAuditEntriesQueryKey } from '@/core/api/generated/@tanstack/react-query.gen';
import { type PagedQuery, usePagedQuery } from '@/core/api/paging';

export function useAuditEntriesQuery(
  query: api.ListAuditEntriesData['query'],
): PagedQuery<api.ListAuditEntriesResponse> {
  return usePagedQuery({
    queryKey: listAuditEntriesQueryKey({ query }),
    fetchPage: (cursor, signal) => api.listAuditEntries({ query: { ...query, cursor }, signal }),
    search: query?.search,
  });
}
