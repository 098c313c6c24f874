import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import * as api from '@/core/api/generated';
import {
  listPastDecisionsQueryKey,
  listPendingApprovalsQueryKey,
} from '@/core/api/generated/@tanstack/react-query.gen';
import { type PagedQuery, usePagedQuery } from '@/core/api/paging';

import { useCacheRequest } from '../request/queries';

/** The API's limit for one call. */
export const MAX_BATCH_SIZE = 50;

export interface BatchResult extends api.ApprovalResult {
  item: api.PendingApproval;
}

export function useApprovalQueueQuery(): PagedQuery<api.ApprovalQueue> {
  return usePagedQuery({
    queryKey: listPendingApprovalsQueryKey(),
    fetchPage: (cursor, signal) => api.listPendingApprovals({ query: { cursor }, signal }),
  });
}

export function useDecisionHistoryQuery(): PagedQuery<api.DecisionHistory> {
  return usePagedQuery({
    queryKey: listPastDecisionsQueryKey(),
    fetchPage: (cursor, signal) => api.listPastDecisions({ query: { cursor }, signal }),
  });
}

export function useDecideRequest(
  id: string,
): UseMutationResult<unknown, Error, api.DecideRequestData['body']> {
  const queryClient = useQueryClient();
  const cacheRequest = useCacheRequest();
  return useMutation({
    mutationFn: (body: api.DecideRequestData['body']) => api.decideRequest({ path: { id }, body }),
    onSuccess: async (response) => {
      cacheRequest(response);
      // The buttons stay busy until the card has left the queue.
      await queryClient.invalidateQueries({ queryKey: listPendingApprovalsQueryKey() });
    },
  });
}

/** Each result keeps its item, because a decided item leaves the queue. */
export function useApproveItems(): UseMutationResult<BatchResult[], Error, api.PendingApproval[]> {
  return useMutation({
    mutationFn: async (items) => {
      const { data } = await api.approveItems({
        body: { items: items.map(({ type, id }) => ({ type, id })) },
      });
      return data.items.flatMap((result) =>
        items.filter(({ id }) => id === result.id).map((item) => ({ ...result, item })),
      );
    },
  });
}
