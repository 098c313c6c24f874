import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Home } from '@/core/api/generated';
import { getHomeOptions } from '@/core/api/generated/@tanstack/react-query.gen';
import { useNow, useToday } from '@/core/hooks/useNow';

const OUTDATED_POLL_INTERVAL_MS = 30_000;

/** Midnight and the end of the next class both outdate Home without a push. */
function isOutdated(
  { attendance, teaching: { nextSession } }: Home,
  today: string,
  now: Date,
): boolean {
  return attendance.date < today || (nextSession !== null && new Date(nextSession.endsAt) <= now);
}

export function useHomeQuery(): UseQueryResult<Home> {
  const today = useToday();
  const now = useNow();
  return useQuery({
    ...getHomeOptions(),
    refetchInterval: ({ state: { data } }) =>
      data && isOutdated(data, today, now) ? OUTDATED_POLL_INTERVAL_MS : false,
  });
}
