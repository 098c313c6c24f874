import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Home } from '@/core/api/generated';
import { getHomeOptions } from '@/core/api/generated/@tanstack/react-query.gen';
import { useToday } from '@/core/hooks/useNow';

const NEW_DAY_POLL_INTERVAL_MS = 30_000;

export function useHomeQuery(): UseQueryResult<Home> {
  const today = useToday();
  return useQuery({
    ...getHomeOptions(),
    // Midnight outdates Home without any event.
    refetchInterval: ({ state: { data } }) =>
      data && data.attendance.date < today ? NEW_DAY_POLL_INTERVAL_MS : false,
  });
}
