import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import * as api from '@/core/api/generated';
import {
  getTaskOptions,
  getTaskStatisticsOptions,
  getTaskWorkloadOptions,
  listTaskCommentsQueryKey,
  listTasksQueryKey,
} from '@/core/api/generated/@tanstack/react-query.gen';
import { type PagedQuery, usePagedQuery } from '@/core/api/paging';

import type { TaskFilters } from './filters';

export function useTasksQuery(
  { scope, status, due, assigneeId, from, to }: TaskFilters,
  search: string | undefined,
): PagedQuery<api.ListTasksResponse> {
  const query = { scope, status, due, assigneeId, from, to, search };
  return usePagedQuery({
    queryKey: listTasksQueryKey({ query }),
    fetchPage: (cursor, signal) => api.listTasks({ query: { ...query, cursor }, signal }),
    search,
  });
}

export function useTaskWorkloadQuery(scope: api.TaskScope): UseQueryResult<api.TaskWorkload> {
  return useQuery(getTaskWorkloadOptions({ query: { scope } }));
}

export function useTaskQuery(id: string): UseQueryResult<api.TaskDetail> {
  return useQuery(getTaskOptions({ path: { id } }));
}

export function useTaskCommentsQuery(id: string): PagedQuery<api.ListTaskCommentsResponse> {
  return usePagedQuery({
    queryKey: listTaskCommentsQueryKey({ path: { id } }),
    fetchPage: (cursor, signal) =>
      api.listTaskComments({ path: { id }, query: { cursor }, signal }),
  });
}

export function useTaskStatisticsQuery(
  query: api.GetTaskStatisticsData['query'],
): UseQueryResult<api.TaskStatistics> {
  return useQuery(getTaskStatisticsOptions({ query }));
}
