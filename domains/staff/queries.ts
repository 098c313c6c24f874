import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import * as api from '@/core/api/generated';
import {
  getAccountCountsOptions,
  getHandoverOptions,
  getStaffOptions,
  listStaffQueryKey,
} from '@/core/api/generated/@tanstack/react-query.gen';
import { type PagedQuery, usePagedQuery } from '@/core/api/paging';
import { useIdempotentBody } from '@/core/api/useIdempotentBody';

export function useStaffListQuery(
  query: api.ListStaffData['query'],
): PagedQuery<api.ListStaffResponse> {
  return usePagedQuery({
    queryKey: listStaffQueryKey({ query }),
    fetchPage: (cursor, signal) => api.listStaff({ query: { ...query, cursor }, signal }),
    search: query?.search,
  });
}

export function useAccountCountsQuery(
  unitId: string | undefined,
): UseQueryResult<api.AccountCounts> {
  return useQuery(getAccountCountsOptions({ query: { unitId } }));
}

export function useStaffQuery(id: string): UseQueryResult<api.StaffMember> {
  return useQuery(getStaffOptions({ path: { id } }));
}

export function useHandoverQuery(id: string): UseQueryResult<api.Handover> {
  return useQuery(getHandoverOptions({ path: { id } }));
}

export function useCreateStaff(): UseMutationResult<
  api.StaffMember,
  Error,
  api.CreateStaffData['body']
> {
  const sendOnce = useIdempotentBody();
  return useMutation({
    mutationFn: async (fields) =>
      (await sendOnce(fields, (body) => api.createStaff({ body }))).data,
  });
}

export function useUpdateStaff(
  id: string,
): UseMutationResult<api.StaffMember, Error, api.UpdateStaffData['body']> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body) => (await api.updateStaff({ path: { id }, body })).data,
    onSuccess: (member) =>
      queryClient.setQueryData(getStaffOptions({ path: { id } }).queryKey, member),
  });
}

export function useSendInvitations(): UseMutationResult<
  api.SendInvitationsResponse,
  Error,
  api.SendInvitationsData['body']
> {
  return useMutation({ mutationFn: async (body) => (await api.sendInvitations({ body })).data });
}
