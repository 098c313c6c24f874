import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import type { TaskFilters } from './filters';

/**
 * A React key that changes when another screen sets `filters`, and not when the list's own controls
 * do. A remounted list drops its search, scroll offset and the row sizes measured while hidden.
 */
export function useListKey(filters: TaskFilters): number {
  const isFocused = useIsFocused();
  const serializedFilters = JSON.stringify(filters);
  const [previous, setPrevious] = useState({ isFocused, serializedFilters, key: 0 });

  const haveFiltersChanged = previous.serializedFilters !== serializedFilters;
  const key = haveFiltersChanged && !previous.isFocused ? previous.key + 1 : previous.key;
  if (haveFiltersChanged || previous.isFocused !== isFocused) {
    setPrevious({ isFocused, serializedFilters, key });
  }
  return key;
}
