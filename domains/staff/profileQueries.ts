import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import * as api from '@/core/api/generated';
import {
  getProfileOptions,
  listPendingProfileChangesQueryKey,
} from '@/core/api/generated/@tanstack/react-query.gen';
import { type PagedQuery, usePagedQuery } from '@/core/api/paging';
import { uploadFile } from '@/core/api/transfer';
import { useIdempotentBody } from '@/core/api/useIdempotentBody';
import { useRuntime } from '@/core/runtime';
import type { LocalFile } from '@/core/services';

export function useProfileQuery(): UseQueryResult<api.Profile> {
  return useQuery(getProfileOptions());
}

/** A null photo removes the avatar. */
export function useSetAvatar(): UseMutationResult<unknown, Error, LocalFile | null> {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: async (photo) => {
      if (!photo) return api.removeAvatar();
      const { id: fileId } = await uploadFile(runtime, photo);
      return api.setAvatar({ body: { fileId } });
    },
  });
}

export function useSubmitProfileChange(): UseMutationResult<
  unknown,
  Error,
  Partial<api.ProfileValues>
> {
  const sendOnce = useIdempotentBody();
  return useMutation({
    mutationFn: (fields) => sendOnce({ fields }, (body) => api.submitProfileChange({ body })),
  });
}

export function useWithdrawProfileChange(id: string): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => api.withdrawProfileChange({ path: { id } }) });
}

export function useProfileChangeQueueQuery(): PagedQuery<api.ProfileChangeQueue> {
  return usePagedQuery({
    queryKey: listPendingProfileChangesQueryKey(),
    fetchPage: (cursor, signal) => api.listPendingProfileChanges({ query: { cursor }, signal }),
  });
}

export function useDecideProfileChange(
  id: string,
): UseMutationResult<unknown, Error, api.DecideProfileChangeData['body']> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => api.decideProfileChange({ path: { id }, body }),
    // The buttons stay busy until the card has left the queue.
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: listPendingProfileChangesQueryKey() }),
  });
}
