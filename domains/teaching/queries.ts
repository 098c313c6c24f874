import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import * as api from '@/core/api/generated';
import {
  getScheduleOptions,
  getTeachingSessionOptions,
  listTeachingSessionsQueryKey,
} from '@/core/api/generated/@tanstack/react-query.gen';
import { type PagedQuery, usePagedQuery } from '@/core/api/paging';
import { useIdempotentBody } from '@/core/api/useIdempotentBody';
import { getWeekStart } from '@/core/dates';

export type NewSession = api.CreateTeachingSessionData['body'];
export type SessionUpdate = Omit<api.UpdateTeachingSessionData, 'url'>;

export function useScheduleQuery(date: string): UseQueryResult<api.Schedule> {
  // Every date of a week shares one cache entry.
  return useQuery(getScheduleOptions({ query: { week: getWeekStart(date) } }));
}

export function useSessionQuery(id: string): UseQueryResult<api.TeachingSessionDetail> {
  return useQuery(getTeachingSessionOptions({ path: { id } }));
}

export function useTimetableQuery(
  query: api.ListTeachingSessionsData['query'],
): PagedQuery<api.ListTeachingSessionsResponse> {
  return usePagedQuery({
    queryKey: listTeachingSessionsQueryKey({ query }),
    fetchPage: (cursor, signal) =>
      api.listTeachingSessions({ query: { ...query, cursor }, signal }),
    search: query?.search,
  });
}

/** A null value removes the override. */
export function useOverrideHeld(id: string): UseMutationResult<unknown, Error, boolean | null> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (held) => api.updateTeachingSession({ path: { id }, body: { held } }),
    onSuccess: ({ data }) =>
      queryClient.setQueryData(getTeachingSessionOptions({ path: { id } }).queryKey, data),
  });
}

export async function previewNewSessions(body: NewSession): Promise<api.TimetablePreview> {
  return (await api.previewNewTeachingSession({ body })).data;
}

export async function previewSessionUpdate(update: SessionUpdate): Promise<api.TimetablePreview> {
  return (await api.previewTeachingSessionUpdate(update)).data;
}

export function useCreateSessions(): UseMutationResult<unknown, Error, NewSession> {
  const sendOnce = useIdempotentBody();
  return useMutation({
    mutationFn: (session) => sendOnce(session, (body) => api.createTeachingSession({ body })),
  });
}

export function useUpdateSessions(): UseMutationResult<unknown, Error, SessionUpdate> {
  return useMutation({ mutationFn: (update) => api.updateTeachingSession(update) });
}

export function useDeleteSessions(
  id: string,
): UseMutationResult<unknown, Error, 'single' | 'following'> {
  return useMutation({
    mutationFn: (scope) => api.deleteTeachingSession({ path: { id }, query: { scope } }),
  });
}
