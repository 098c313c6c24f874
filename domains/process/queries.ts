import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import * as api from '@/core/api/generated';
import {
  getProcessOptions,
  listProcessesQueryKey,
} from '@/core/api/generated/@tanstack/react-query.gen';
import { type PagedQuery, usePagedQuery } from '@/core/api/paging';
import { useIdempotentBody } from '@/core/api/useIdempotentBody';

type ProcessMutation<Variables> = UseMutationResult<api.ProcessInstance, Error, Variables>;

export function useProcessesQuery(
  status: api.ProcessStatus | undefined,
): PagedQuery<api.ListProcessesResponse> {
  return usePagedQuery({
    queryKey: listProcessesQueryKey({ query: { status } }),
    fetchPage: (cursor, signal) => api.listProcesses({ query: { status, cursor }, signal }),
  });
}

/** Stays idle without an `id`. */
export function useProcessQuery(id = ''): UseQueryResult<api.ProcessInstance> {
  return useQuery({ ...getProcessOptions({ path: { id } }), enabled: id !== '' });
}

/** Caches the returned process, so that its screen changes before the refetch ends. */
function useProcessMutation<Variables>(
  sendRequest: (variables: Variables) => Promise<{ data: api.ProcessInstance }>,
): ProcessMutation<Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (variables: Variables) => (await sendRequest(variables)).data,
    onSuccess: (process) =>
      queryClient.setQueryData(getProcessOptions({ path: { id: process.id } }).queryKey, process),
  });
}

export function useStartProcess(): ProcessMutation<api.StartProcessData['body']> {
  const sendOnce = useIdempotentBody();
  return useProcessMutation((input) => sendOnce(input, (body) => api.startProcess({ body })));
}

export function useDecideStep(id: string, stepNumber: number): ProcessMutation<api.Decision> {
  return useProcessMutation((body) => api.decideProcessStep({ path: { id, n: stepNumber }, body }));
}

export function useCancelProcess(id: string): ProcessMutation<void> {
  return useProcessMutation(() => api.cancelProcess({ path: { id } }));
}
