import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { TaskListScreen } from '@/components/task/TaskListScreen';
import { taskFiltersSchema } from '@/domains/task/filters';
import { useListKey } from '@/domains/task/useListKey';

export default function TasksRoute(): ReactNode {
  const filters = taskFiltersSchema.parse(useLocalSearchParams());
  const listKey = useListKey(filters);
  return (
    <TaskListScreen
      key={listKey}
      filters={filters}
      onChange={(change) => router.setParams(change)}
    />
  );
}
