import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import * as api from '@/core/api/generated';
import {
  getNotificationPreferencesOptions,
  listNotificationsQueryKey,
} from '@/core/api/generated/@tanstack/react-query.gen';
import { type PagedQuery, usePagedQuery } from '@/core/api/paging';
import { useServices } from '@/core/runtime';

export function useNotificationsQuery(): PagedQuery<api.NotificationFeed> {
  return usePagedQuery({
    queryKey: listNotificationsQueryKey(),
    fetchPage: (cursor, signal) => api.listNotifications({ query: { cursor }, signal }),
  });
}

export function useMarkNotificationRead(): UseMutationResult<unknown, Error, string> {
  return useMutation({ mutationFn: (id) => api.markNotificationRead({ path: { id } }) });
}

export function useMarkAllNotificationsRead(): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => api.markAllNotificationsRead() });
}

export function useNotificationPreferencesQuery(): UseQueryResult<api.NotificationPreferences> {
  return useQuery(getNotificationPreferencesOptions());
}

export function useUpdateNotificationPreferences(): UseMutationResult<
  unknown,
  Error,
  api.NotificationPreferences
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => api.updateNotificationPreferences({ body }),
    onSuccess: (_response, preferences) =>
      queryClient.setQueryData(getNotificationPreferencesOptions().queryKey, preferences),
  });
}

export function useIsNotificationPermissionMissing(): boolean {
  const { notifications } = useServices();
  const { data: isGranted } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.isPermissionGranted(),
    staleTime: 0,
    meta: { isPersisted: false },
  });
  return isGranted === false;
}
