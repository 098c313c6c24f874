import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { TaskListScreen } from '@/components/task/TaskListScreen';
import { taskFiltersSchema } from '@/domains/task/filters';

export default function TasksRoute(): ReactNode {
  const filters = taskFiltersSchema.parse(useLocalSearchParams());
  return <TaskListScreen filters={filters} onChange={(change) => router.setParams(change)} />;
}
