import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import * as api from '@/core/api/generated';
import { getCalendarFeedStatusOptions } from '@/core/api/generated/@tanstack/react-query.gen';

export function useCalendarFeedQuery(): UseQueryResult<api.CalendarFeedStatus> {
  return useQuery(getCalendarFeedStatusOptions());
}

/** Resolves with the URL. It is a credential, so it is never written to the cache. */
export function useCreateCalendarFeed(): UseMutationResult<string, Error, void> {
  return useMutation({ mutationFn: async () => (await api.createCalendarFeed()).data.url });
}

export function useRevokeCalendarFeed(): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.revokeCalendarFeed(),
    onSuccess: () =>
      queryClient.setQueryData(getCalendarFeedStatusOptions().queryKey, {
        createdAt: null,
        lastUsedAt: null,
      }),
  });
}
