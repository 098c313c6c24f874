import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ClassChangeSuggestions } from '@/core/api/generated';
import { suggestClassChangesOptions } from '@/core/api/generated/@tanstack/react-query.gen';

export type LocalSlot = ClassChangeSuggestions['slots'][number];

export function useSuggestionsQuery(sessionId: string): UseQueryResult<ClassChangeSuggestions> {
  return useQuery({
    ...suggestClassChangesOptions({ path: { id: sessionId } }),
    gcTime: 0,
    meta: { isPersisted: false },
  });
}
