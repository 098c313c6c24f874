import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import type { AttendancePeriod, AttendanceRecord, ExplainableDay } from '@/core/api/generated';
import {
  getAttendanceMonthOptions,
  getAttendanceRecordOptions,
  getHomeOptions,
  listExplainableDaysOptions,
} from '@/core/api/generated/@tanstack/react-query.gen';
import { useRuntime, useServices } from '@/core/runtime';

import { useAccount } from '../auth/account';
import { AttendanceQueue } from './AttendanceQueue';
import { captureCheck, type CheckRequest } from './captureCheck';
import type { NewCheck, QueuedCheck } from './queueStore';

const QUEUE_QUERY_KEY = ['attendanceQueue'];
export const CHECK_MUTATION_KEY = ['submitCheck'];

export interface CheckResult {
  check: NewCheck;
  /** Null when the check is queued. */
  record: AttendanceRecord | null;
}

export function useAttendanceMonthQuery(month: string): UseQueryResult<AttendancePeriod> {
  return useQuery(getAttendanceMonthOptions({ query: { month } }));
}

export function useAttendanceRecordQuery(id: string): UseQueryResult<AttendanceRecord> {
  return useQuery(getAttendanceRecordOptions({ path: { id } }));
}

export function useExplainableDaysQuery(): UseQueryResult<{ items: ExplainableDay[] }> {
  return useQuery({ ...listExplainableDaysOptions(), refetchOnMount: 'always' });
}

function useAttendanceQueue(): AttendanceQueue {
  const runtime = useRuntime();
  const staffId = useAccount().id;
  return useMemo(() => new AttendanceQueue(runtime, staffId), [runtime, staffId]);
}

export function useQueuedChecks(): QueuedCheck[] {
  const queue = useAttendanceQueue();
  const { data = [] } = useQuery({
    queryKey: QUEUE_QUERY_KEY,
    queryFn: () => queue.listChecks(),
    meta: { isPersisted: false },
  });
  return data;
}

/** Shows the new state at once, without waiting for Home to be fetched again. */
async function applyQueueResult(
  queryClient: QueryClient,
  record: AttendanceRecord | null | undefined,
): Promise<void> {
  queryClient.setQueryData(getHomeOptions().queryKey, (home) =>
    home && home.attendance.date === record?.date
      ? { ...home, attendance: { ...home.attendance, record } }
      : undefined,
  );
  await queryClient.invalidateQueries({ queryKey: QUEUE_QUERY_KEY });
}

export function useSubmitCheck(): UseMutationResult<CheckResult, Error, CheckRequest> {
  const services = useServices();
  const { timeZone } = useAccount();
  const queue = useAttendanceQueue();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: CHECK_MUTATION_KEY,
    mutationFn: async (request) => {
      const check = await captureCheck(services, timeZone, request);
      return { check, record: await queue.submitCheck(check) };
    },
    onSuccess: ({ record }) => applyQueueResult(queryClient, record),
  });
}

export function useSendPendingChecks(): UseMutationResult<AttendanceRecord[], Error, void> {
  const queue = useAttendanceQueue();
  const queryClient = useQueryClient();
  return useMutation({
    scope: { id: 'sendPendingChecks' },
    mutationFn: () => queue.sendPendingChecks(),
    onSuccess: (records) => applyQueueResult(queryClient, records.at(-1)),
  });
}

export function useSendPendingSelfies(): UseMutationResult<void, Error, void> {
  const queue = useAttendanceQueue();
  return useMutation({
    scope: { id: 'sendPendingSelfies' },
    mutationFn: () => queue.sendPendingSelfies(),
  });
}

export function useDismissRefusedCheck(): UseMutationResult<void, Error, QueuedCheck> {
  const queue = useAttendanceQueue();
  return useMutation({ mutationFn: (check) => queue.removeCheck(check) });
}
