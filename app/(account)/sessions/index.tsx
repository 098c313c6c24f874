import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { WorkloadSessionsScreen } from '@/components/teaching/WorkloadSessionsScreen';
import { WORKLOAD_FIGURES } from '@/domains/teaching/workload';

export default function SessionsRoute(): ReactNode {
  const { figure, semesterId } = useLocalSearchParams<{ figure?: string; semesterId?: string }>();
  return (
    <WorkloadSessionsScreen
      figure={WORKLOAD_FIGURES.find((name) => name === figure) ?? 'upcoming'}
      semesterId={semesterId}
    />
  );
}
