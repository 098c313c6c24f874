import { useToday } from '@/core/hooks/useNow';

import { useHomeQuery } from '../home/queries';
import { type DayState, deriveDayState } from './dayState';
import { useQueuedChecks } from './queries';

/** Undefined until Home has loaded. */
export function useDayState(): DayState | undefined {
  const { data: home } = useHomeQuery();
  const queuedChecks = useQueuedChecks();
  const today = useToday();
  return home && deriveDayState(home.attendance, queuedChecks, today);
}
