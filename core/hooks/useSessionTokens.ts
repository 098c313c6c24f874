import { useSyncExternalStore } from 'react';

import type { SessionTokens } from '../api/generated';
import { useRuntime } from '../runtime';

/** Null while signed out. */
export function useSessionTokens(): SessionTokens | null {
  const { session } = useRuntime();
  return useSyncExternalStore(session.subscribe, session.getTokens);
}
