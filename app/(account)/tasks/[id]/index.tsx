import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { TaskDetailScreen } from '@/components/task/TaskDetailScreen';

export default function TaskRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TaskDetailScreen key={id} id={id} />;
}
