import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import * as api from '@/core/api/generated';
import {
  getRequestOptions,
  listLeaveBalancesOptions,
  listRequestsQueryKey,
  previewLeaveOptions,
} from '@/core/api/generated/@tanstack/react-query.gen';
import { type PagedQuery, usePagedQuery } from '@/core/api/paging';
import { useIdempotentBody } from '@/core/api/useIdempotentBody';

export type NewRequest = api.CreateRequestData['body'];
export type RequestFilters = Partial<Pick<api.StaffRequest, 'kind' | 'status'>>;
export type LeavePeriod = api.PreviewLeaveData['query'];

export function useRequestsQuery(filters: RequestFilters): PagedQuery<api.RequestPage> {
  return usePagedQuery({
    queryKey: listRequestsQueryKey({ query: filters }),
    fetchPage: (cursor, signal) => api.listRequests({ query: { ...filters, cursor }, signal }),
  });
}

/** Fetches nothing without an `id`. */
export function useRequestQuery(id = ''): UseQueryResult<api.StaffRequest> {
  return useQuery({ ...getRequestOptions({ path: { id } }), enabled: id !== '' });
}

export function useLeaveBalancesQuery(): UseQueryResult<{ items: api.LeaveBalance[] }> {
  return useQuery(listLeaveBalancesOptions());
}

export function useLeavePreviewQuery(
  period: LeavePeriod,
  isEnabled: boolean,
): UseQueryResult<api.LeavePreview> {
  return useQuery({
    ...previewLeaveOptions({ query: period }),
    enabled: isEnabled,
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

export function useCreateRequest(): UseMutationResult<api.StaffRequest, Error, NewRequest> {
  const sendOnce = useIdempotentBody();
  return useMutation({
    mutationFn: async (request) =>
      (await sendOnce(request, (body) => api.createRequest({ body }))).data,
  });
}

/** Returns the function that shows a changed request on its screen without another fetch. */
export function useCacheRequest(): (response: { data: api.StaffRequest }) => void {
  const queryClient = useQueryClient();
  return ({ data }) => {
    queryClient.setQueryData(getRequestOptions({ path: { id: data.id } }).queryKey, data);
  };
}

export function useWithdrawRequest(id: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => api.withdrawRequest({ path: { id } }),
    onSuccess: useCacheRequest(),
  });
}
