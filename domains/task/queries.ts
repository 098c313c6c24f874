import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import * as api from '@/core/api/generated';
import {
  getTaskOptions,
  getTaskStatisticsOptions,
  getTaskWorkloadOptions,
  listTaskCommentsQueryKey,
  listTasksQueryKey,
} from '@/core/api/generated/@tanstack/react-query.gen';
import { type PagedQuery, usePagedQuery } from '@/core/api/paging';
import { useIdempotentBody } from '@/core/api/useIdempotentBody';

import type { TaskFilters } from './filters';

type Mutation<Variables> = UseMutationResult<unknown, Error, Variables>;

export type NewTask = api.CreateTaskData['body'];
export type TaskPatch = api.UpdateTaskData['body'];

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

export function useCreateTask(): UseMutationResult<api.TaskDetail, Error, NewTask> {
  const sendOnce = useIdempotentBody();
  return useMutation({
    mutationFn: async (task) => (await sendOnce(task, (body) => api.createTask({ body }))).data,
  });
}

export function useUpdateTask(id: string): UseMutationResult<api.TaskDetail, Error, TaskPatch> {
  const queryClient = useQueryClient();
  return useMutation({
    // Sends quick successive changes one at a time, so the last one wins.
    scope: { id: `task:${id}` },
    mutationFn: async (body) => (await api.updateTask({ path: { id }, body })).data,
    onSuccess: (task) => queryClient.setQueryData(getTaskOptions({ path: { id } }).queryKey, task),
  });
}

export function useReopenTask(id: string): Mutation<string | undefined> {
  return useMutation({
    mutationFn: (comment) => api.reopenTask({ path: { id }, body: { comment } }),
  });
}

export function useDeleteTask(id: string): Mutation<void> {
  return useMutation({ mutationFn: () => api.deleteTask({ path: { id } }) });
}

export function useCreateTaskComment(id: string): Mutation<string> {
  const sendOnce = useIdempotentBody();
  return useMutation({
    mutationFn: (text) =>
      sendOnce({ body: text }, (body) => api.createTaskComment({ path: { id }, body })),
  });
}

export function useAddTaskAttachment(id: string): Mutation<string> {
  return useMutation({
    mutationFn: (fileId) => api.addTaskAttachment({ path: { id }, body: { fileId } }),
  });
}

export function useRemoveTaskAttachment(id: string): Mutation<string> {
  return useMutation({
    mutationFn: (fileId) => api.removeTaskAttachment({ path: { id, fileId } }),
  });
}
