import { router } from 'expo-router';

import type { TaskFilters } from '@/domains/task/filters';

/** Shows the Tasks tab with exactly these filters, from a tab or from a screen above the tabs. */
export function openTaskList(filters: TaskFilters): void {
  const href = { pathname: '/tasks', params: filters } as const;
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
