import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { StatisticsScreen } from '@/components/task/StatisticsScreen';
import { statisticsParametersSchema } from '@/domains/task/statistics';

export default function TaskStatisticsRoute(): ReactNode {
  return <StatisticsScreen defaults={statisticsParametersSchema.parse(useLocalSearchParams())} />;
}
