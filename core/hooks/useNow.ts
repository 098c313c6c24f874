import { useMemo, useSyncExternalStore } from 'react';

import { useFormatters } from '../i18n/useFormatters';
import { useServices } from '../runtime';
import type { Unsubscribe } from '../services';

const MINUTE_MS = 60_000;
const POLL_INTERVAL_MS = 1000;

function subscribeToClock(listener: () => void): Unsubscribe {
  const interval = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** The current instant, truncated to the minute. The component renders again when it changes. */
export function useNow(): Date {
  const { clock } = useServices();
  const epochMinute = useSyncExternalStore(subscribeToClock, () =>
    Math.floor(clock.now().getTime() / MINUTE_MS),
  );
  return useMemo(() => new Date(epochMinute * MINUTE_MS), [epochMinute]);
}

/** Today's `YYYY-MM-DD` in the university's time zone. */
export function useToday(): string {
  return useFormatters().getLocalDate(useNow());
}
