import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import * as api from '@/core/api/generated';
import {
  getStaffAttendanceOptions,
  getUnitTodayOptions,
} from '@/core/api/generated/@tanstack/react-query.gen';

/** A check-in sends no push, so the open screen polls. */
const UNIT_TODAY_POLL_INTERVAL_MS = 60_000;

export function useUnitTodayQuery(unitId: string | undefined): UseQueryResult<api.UnitToday> {
  const isFocused = useIsFocused();
  return useQuery({
    ...getUnitTodayOptions({ query: { unitId } }),
    refetchInterval: isFocused && UNIT_TODAY_POLL_INTERVAL_MS,
  });
}

export function useStaffAttendanceQuery(
  id: string,
  month: string,
): UseQueryResult<api.StaffAttendance> {
  return useQuery(getStaffAttendanceOptions({ path: { id }, query: { month } }));
}

export function useCorrectDay(
  id: string,
  date: string,
): UseMutationResult<unknown, Error, api.CorrectAttendanceDayData['body']> {
  return useMutation({
    mutationFn: (body) => api.correctAttendanceDay({ path: { id, date }, body }),
  });
}
