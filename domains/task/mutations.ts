import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import * as api from '@/core/api/generated';
import { getTaskOptions } from '@/core/api/generated/@tanstack/react-query.gen';
import { useIdempotentBody } from '@/core/api/useIdempotentBody';

type Mutation<Variables> = UseMutationResult<unknown, Error, Variables>;

export type NewTask = api.CreateTaskData['body'];
export type TaskPatch = api.UpdateTaskData['body'];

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
